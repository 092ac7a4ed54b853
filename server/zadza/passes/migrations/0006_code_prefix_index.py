from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("accounts", "0005_restrictions_and_company_details"),
        ("passes", "0005_debt_reference"),
    ]

    operations = [
        migrations.RemoveIndex(
            model_name="coderevocation",
            name="revocations_by_short_code",
        ),
        migrations.RemoveField(
            model_name="reservation",
            name="text_hash",
        ),
        migrations.AlterField(
            model_name="reservation",
            name="code_key",
            field=models.CharField(max_length=32),
        ),
        migrations.AddIndex(
            model_name="coderevocation",
            index=models.Index(
                fields=["short_code"],
                name="revocations_by_code_prefix",
                opclasses=["varchar_pattern_ops"],
            ),
        ),
    ]

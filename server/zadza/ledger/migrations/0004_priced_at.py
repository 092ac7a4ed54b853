from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [
        ("ledger", "0003_more_entry_kinds"),
    ]

    operations = [
        migrations.AddField(
            model_name="ledgerentry",
            name="priced_at",
            field=models.DateTimeField(null=True),
        ),
    ]

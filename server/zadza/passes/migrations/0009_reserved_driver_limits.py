from django.db import migrations, models


class Migration(migrations.Migration):
    dependencies = [("passes", "0008_keep_session_id")]

    operations = [
        migrations.AddField(
            model_name="reservation",
            name="daily_limit_litres",
            field=models.DecimalField(decimal_places=1, max_digits=12, null=True),
        ),
        migrations.AddField(
            model_name="reservation",
            name="fill_limit_litres",
            field=models.DecimalField(decimal_places=1, max_digits=12, null=True),
        ),
    ]

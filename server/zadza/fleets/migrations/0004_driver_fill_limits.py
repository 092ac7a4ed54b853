from django.db import migrations, models

# An existing fill gets its driver's current limits, which bounded its corrections until now.
COPY_LIMITS_SQL = """
    UPDATE fleets_driverfill AS fill
    SET fill_limit_litres = driver.fill_limit_litres, daily_limit_litres = driver.daily_limit_litres
    FROM fleets_recipient AS driver
    WHERE driver.id = fill.recipient_id
"""


class Migration(migrations.Migration):
    dependencies = [("fleets", "0003_backfill_people_and_driver_fills")]

    operations = [
        migrations.AddField(
            model_name="driverfill",
            name="fill_limit_litres",
            field=models.DecimalField(decimal_places=1, max_digits=12, null=True),
        ),
        migrations.AddField(
            model_name="driverfill",
            name="daily_limit_litres",
            field=models.DecimalField(decimal_places=1, max_digits=12, null=True),
        ),
        migrations.RunSQL(COPY_LIMITS_SQL, migrations.RunSQL.noop),
    ]

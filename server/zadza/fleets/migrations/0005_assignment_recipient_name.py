from django.db import migrations, models

# The Activity entry of an assignment has the name of its time.
COPY_NAMES = """
UPDATE fleets_assignment assignment
SET recipient_name = COALESCE(
    (
        SELECT MIN(details ->> 'personName') FROM activity_activityentry
        WHERE ref_id = assignment.fuel_pass_id AND type = 'assign'
    ),
    (SELECT name FROM fleets_recipient WHERE id = assignment.recipient_id)
)
"""


class Migration(migrations.Migration):
    dependencies = [
        ("activity", "0001_initial"),
        ("fleets", "0004_driver_fill_limits"),
    ]

    operations = [
        migrations.AddField(
            model_name="assignment",
            name="recipient_name",
            field=models.CharField(db_default="", max_length=60),
        ),
        migrations.RunSQL(COPY_NAMES, migrations.RunSQL.noop),
    ]

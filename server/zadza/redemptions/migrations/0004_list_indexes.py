from django.contrib.postgres.operations import AddIndexConcurrently
from django.db import migrations, models


class Migration(migrations.Migration):
    atomic = False

    dependencies = [
        ("accounts", "0004_list_indexes"),
        ("passes", "0002_list_indexes"),
        ("redemptions", "0003_owner_suspended_reason"),
        ("stations", "0001_initial"),
    ]

    operations = [
        AddIndexConcurrently(
            model_name="redemption",
            index=models.Index(fields=["synced_at"], name="redemptions_by_sync_time"),
        ),
        AddIndexConcurrently(
            model_name="redemption",
            index=models.Index(
                condition=models.Q(("status", "reversed")),
                fields=["synced_at"],
                name="reversed_redemptions",
            ),
        ),
    ]

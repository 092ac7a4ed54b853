from django.contrib.postgres.operations import AddIndexConcurrently
from django.db import migrations, models


class Migration(migrations.Migration):
    atomic = False

    dependencies = [
        ("accounts", "0004_list_indexes"),
        ("passes", "0001_initial"),
    ]

    operations = [
        AddIndexConcurrently(
            model_name="debt",
            index=models.Index(fields=["created_at"], name="debts_by_creation_time"),
        ),
        AddIndexConcurrently(
            model_name="fuelpass",
            index=models.Index(fields=["created_at"], name="passes_by_creation_time"),
        ),
        AddIndexConcurrently(
            model_name="fuelpass",
            index=models.Index(
                condition=models.Q(("status", "active"), _negated=True),
                fields=["status", "created_at"],
                name="inactive_passes",
            ),
        ),
    ]

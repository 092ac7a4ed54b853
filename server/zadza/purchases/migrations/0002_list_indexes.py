from django.contrib.postgres.operations import AddIndexConcurrently
from django.db import migrations, models


class Migration(migrations.Migration):
    atomic = False

    dependencies = [
        ("accounts", "0004_list_indexes"),
        ("passes", "0002_list_indexes"),
        ("purchases", "0001_initial"),
    ]

    operations = [
        AddIndexConcurrently(
            model_name="purchase",
            index=models.Index(fields=["created_at"], name="purchases_by_creation_time"),
        ),
        AddIndexConcurrently(
            model_name="purchase",
            index=models.Index(
                condition=models.Q(("status__in", ["failed", "expired"])),
                fields=["status", "created_at"],
                name="unsuccessful_purchases",
            ),
        ),
    ]

from django.contrib.postgres.operations import AddIndexConcurrently
from django.db import migrations, models


class Migration(migrations.Migration):
    atomic = False

    dependencies = [
        ("accounts", "0004_list_indexes"),
        ("ledger", "0001_initial"),
    ]

    operations = [
        AddIndexConcurrently(
            model_name="ledgerentry",
            index=models.Index(
                condition=models.Q(("kind__in", ["sale", "redemption"]), _negated=True),
                fields=["kind", "id"],
                name="rare_entries_by_kind",
            ),
        ),
    ]

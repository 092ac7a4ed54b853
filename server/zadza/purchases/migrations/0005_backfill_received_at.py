from typing import Any

from django.db import migrations
from django.db.models.functions import Coalesce


def backfill_received_at(apps: Any, schema_editor: Any) -> None:
    """A payment that bought no pass was found by its purchase's last query."""
    purchases = apps.get_model("purchases", "Purchase").objects
    purchases.filter(received_amount__isnull=False, received_at=None).update(
        received_at=Coalesce("paid_at", "queried_at", "created_at")
    )


class Migration(migrations.Migration):
    dependencies = [("purchases", "0004_purchase_sender_session")]

    operations = [migrations.RunPython(backfill_received_at, migrations.RunPython.noop)]

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import F, OuterRef, Subquery
from django.utils import timezone


def derive_payouts_and_costs(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Every redemption that was payable stays payable in full, and uses no allowance."""
    redemptions = apps.get_model("redemptions", "Redemption").objects
    debits = apps.get_model("ledger", "LedgerEntry").objects.filter(
        kind="redemption", reference_id=OuterRef("id")
    )
    redemptions.filter(status="accepted").update(
        payable_litres=F("litres"), cost=-Subquery(debits.values("cost")[:1])
    )
    redemptions.filter(
        status="rejected_conflict", resolution__in=["charged", "written_off"]
    ).update(payable_litres=F("litres"), hold_decision="paid")


def date_inactive_stations(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    stations = apps.get_model("stations", "Station").objects
    stations.filter(active=False).update(deactivated_at=timezone.now())


class Migration(migrations.Migration):
    dependencies = [
        ("ledger", "0003_more_entry_kinds"),
        ("redemptions", "0005_single_use_codes_and_payouts"),
    ]

    operations = [
        migrations.RunPython(derive_payouts_and_costs, migrations.RunPython.noop),
        migrations.RunPython(date_inactive_stations, migrations.RunPython.noop),
    ]

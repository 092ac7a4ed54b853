from datetime import timedelta

from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import Q
from django.utils import timezone

from zadza.passes.revocation_format import fingerprint_code


def end_static_codes(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    apps.get_model("passes", "FuelPass").objects.update(static_code_until=timezone.now())


def extend_expiry_to_end_of_day(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    passes = apps.get_model("passes", "FuelPass").objects.filter(
        status__in=["active", "pending_transfer", "consumed"]
    )
    for day_start in list(passes.datetimes("expires_at", "day")):
        day_end = day_start + timedelta(days=1, seconds=-1)
        passes.filter(expires_at__range=(day_start, day_end)).update(expires_at=day_end)


def list_recent_revocations(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """A closed pass is left out if it can be reopened under the same code."""
    entry_model = apps.get_model("passes", "RevocationListEntry")
    revocations = apps.get_model("passes", "CodeRevocation").objects.filter(
        ~Q(reason="closed") | Q(fuel_pass__status__in=["merged", "split", "void"]),
        revoked_at__gt=timezone.now() - timedelta(hours=72),
    )
    entry_model.objects.bulk_create(
        entry_model(
            fingerprint=fingerprint_code(row.fuel_pass_id, row.code_version),
            revoked_at=row.revoked_at,
        )
        for row in revocations.order_by("id")
    )


class Migration(migrations.Migration):
    dependencies = [("passes", "0006_code_prefix_index")]

    operations = [
        migrations.RunPython(end_static_codes, migrations.RunPython.noop),
        migrations.RunPython(extend_expiry_to_end_of_day, migrations.RunPython.noop),
        migrations.RunPython(list_recent_revocations, migrations.RunPython.noop),
    ]

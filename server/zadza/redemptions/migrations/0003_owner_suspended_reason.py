from django.apps.registry import Apps
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def relabel_suspension_conflicts(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    """Without an earlier request by the owner, only a suspension can have replaced the code."""
    owner_requests = apps.get_model("passes", "CodeRevocation").objects.filter(
        reason="owner_request",
        fuel_pass=models.OuterRef("fuel_pass"),
        owner=models.OuterRef("owner"),
        revoked_at__lt=models.OuterRef("redeemed_at"),
    )
    apps.get_model("redemptions", "Redemption").objects.filter(
        ~models.Exists(owner_requests), conflict_reason="code_replaced"
    ).update(conflict_reason="owner_suspended")


class Migration(migrations.Migration):
    dependencies = [
        ("redemptions", "0002_announcement_outbox"),
    ]

    operations = [
        migrations.AlterField(
            model_name="redemption",
            name="conflict_reason",
            field=models.CharField(
                blank=True,
                choices=[
                    ("invalid_item", "The device sent an unreadable record"),
                    ("invalid_token", "The code was not a valid Zadza code"),
                    ("outside_validity", "The code was not valid offline at that time"),
                    ("attendant_removed", "The attendant was not linked to the station"),
                    ("code_replaced", "The owner had replaced the code"),
                    ("owner_suspended", "Zadza had suspended the owner’s account"),
                    ("own_pass", "The pass belongs to the attendant"),
                    ("over_offline_cap", "The fill was over the offline limit"),
                    ("refused_online", "The pass could not cover a fill that was started online"),
                    ("litres_unavailable", "The pass no longer had the litres"),
                ],
                max_length=20,
            ),
        ),
        migrations.RunPython(relabel_suspension_conflicts, migrations.RunPython.noop),
    ]

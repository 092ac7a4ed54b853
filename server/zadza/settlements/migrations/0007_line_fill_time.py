import django.db.models.deletion
from django.apps.registry import Apps
from django.db import migrations, models
from django.db.backends.base.schema import BaseDatabaseSchemaEditor
from django.db.models import OuterRef, Subquery


def copy_fill_times(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    fills = apps.get_model("redemptions", "Redemption").objects.filter(id=OuterRef("redemption_id"))
    lines = apps.get_model("settlements", "StatementLine").objects
    lines.update(redeemed_at=Subquery(fills.values("redeemed_at")))


class Migration(migrations.Migration):
    dependencies = [("settlements", "0006_former_commission")]

    operations = [
        migrations.AddField("statementline", "redeemed_at", models.DateTimeField(null=True)),
        migrations.RunPython(copy_fill_times, migrations.RunPython.noop),
        migrations.AlterField("statementline", "redeemed_at", models.DateTimeField()),
        migrations.AddIndex(
            "statementline",
            models.Index(fields=["statement", "redeemed_at"], name="lines_by_fill_time"),
        ),
        migrations.AlterField(
            "statementline",
            "statement",
            models.ForeignKey(
                db_index=False,
                on_delete=django.db.models.deletion.PROTECT,
                related_name="lines",
                to="settlements.stationstatement",
            ),
        ),
    ]

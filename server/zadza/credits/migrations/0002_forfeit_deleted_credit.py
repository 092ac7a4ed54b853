from django.apps.registry import Apps
from django.db import migrations
from django.db.backends.base.schema import BaseDatabaseSchemaEditor


def forfeit_deleted_credit(apps: Apps, schema_editor: BaseDatabaseSchemaEditor) -> None:
    credits = apps.get_model("credits", "Credit").objects.filter(user__phone=None, balance__gt=0)
    for credit in credits.select_for_update(of=["self"]):
        apps.get_model("ledger", "LedgerEntry").objects.create(
            kind="credit_forfeit",
            user_id=credit.user_id,
            reference_id=credit.user_id,
            credit=-credit.balance,
        )
        credit.balance = 0
        credit.save()


class Migration(migrations.Migration):
    dependencies = [
        ("credits", "0001_initial"),
        ("ledger", "0001_initial"),
    ]

    operations = [migrations.RunPython(forfeit_deleted_credit, migrations.RunPython.noop)]

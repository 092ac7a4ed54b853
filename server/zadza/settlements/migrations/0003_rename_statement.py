from functools import partial
from typing import Any

from django.db import migrations


def rename_permissions(apps: Any, schema_editor: Any, *, old_name: str, new_name: str) -> None:
    """Django renames the content type, which log entries refer to, but not the permissions."""
    permissions = apps.get_model("auth", "Permission").objects
    for action in ["add", "change", "delete", "view"]:
        permissions.filter(
            content_type__app_label="settlements", codename=f"{action}_{old_name}"
        ).update(codename=f"{action}_{new_name}")


class Migration(migrations.Migration):
    dependencies = [
        ("auth", "0012_alter_user_first_name_max_length"),
        ("contenttypes", "0002_remove_content_type_name"),
        ("settlements", "0002_carry_forward"),
    ]

    operations = [
        migrations.RenameModel(old_name="Statement", new_name="StationStatement"),
        migrations.AlterModelOptions(
            name="stationstatement", options={"verbose_name": "statement"}
        ),
        migrations.RunPython(
            partial(rename_permissions, old_name="statement", new_name="stationstatement"),
            partial(rename_permissions, old_name="stationstatement", new_name="statement"),
        ),
    ]

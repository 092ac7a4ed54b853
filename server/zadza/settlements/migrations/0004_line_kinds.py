from typing import Any

from django.db import migrations, models


def set_line_kinds(apps: Any, schema_editor: Any) -> None:
    lines = apps.get_model("settlements", "StatementLine").objects
    lines.filter(is_reversal=True).update(kind="reversal")


class Migration(migrations.Migration):
    dependencies = [("settlements", "0003_rename_statement")]

    operations = [
        migrations.AddField(
            model_name="statementline",
            name="kind",
            field=models.CharField(
                choices=[("fill", "Fill"), ("adjustment", "Adjustment"), ("reversal", "Reversal")],
                default="fill",
                max_length=10,
            ),
            preserve_default=False,
        ),
        migrations.RunPython(set_line_kinds),
    ]

from typing import Any

from django.db import migrations


def copy_codes(apps: Any, schema_editor: Any) -> None:
    """Give each request its own row. Only the newest one's code was stored."""
    sms_code_model = apps.get_model("accounts", "SmsCode")
    for record in apps.get_model("accounts", "OneTimeCode").objects.iterator():
        for request_time in record.request_times:
            code_hash = record.code_hash if request_time == record.sent_at else ""
            sms_code_model.objects.create(
                phone=record.phone,
                destination="local" if record.phone.startswith("+263") else "foreign",
                purpose="sign_in",
                code_hash=code_hash,
                wrong_attempt_count=record.attempt_count,
                is_used=not code_hash,
                created_at=request_time,
            )


class Migration(migrations.Migration):
    dependencies = [("accounts", "0006_takeover_protection")]

    operations = [migrations.RunPython(copy_codes), migrations.DeleteModel("OneTimeCode")]

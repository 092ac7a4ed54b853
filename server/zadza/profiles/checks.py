from typing import Any

from django.conf import settings
from django.core import checks


def check_support_settings(**kwargs: Any) -> list[checks.CheckMessage]:
    contacts = settings.SUPPORT_CONTACTS
    messages_by_value = [
        (contacts["terms_url"], "Set TERMS_URL: Welcome and Buy link to it."),
        (contacts["privacy_policy_url"], "Set PRIVACY_POLICY_URL: both app stores require it."),
        (
            contacts["phone"] or contacts["email"],
            "Set SUPPORT_PHONE or SUPPORT_EMAIL: only support can reopen a frozen account.",
        ),
    ]
    return [
        checks.Warning(message, id=f"profiles.W{number:03d}")
        for number, (value, message) in enumerate(messages_by_value, start=1)
        if not value
    ]

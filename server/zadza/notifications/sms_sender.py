from typing import Protocol

from django.conf import settings
from django.utils.module_loading import import_string


class SmsSender(Protocol):
    def send(self, *, phone: str, text: str, validity_minutes: int | None = None) -> None:
        """Hand one message to the gateway, or raise SmsError."""


def get_sms_sender() -> SmsSender:
    return import_string(settings.SMS_SENDER)()

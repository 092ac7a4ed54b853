from datetime import timedelta
from http import HTTPStatus
from math import ceil
from smtplib import SMTPDataError, SMTPRecipientsRefused
from typing import Protocol

from anymail.exceptions import AnymailError, AnymailRecipientsRefused
from anymail.message import AnymailMessage
from django.conf import settings
from django.utils import timezone
from django.utils.module_loading import import_string

from zadza.notifications.errors import (
    MessageRefusedError,
    PermanentDeliveryError,
    TemporaryDeliveryError,
)
from zadza.notifications.models import Channel, OutboxMessage

# With these, a mail provider's API refuses one message and not the account.
MESSAGE_REFUSAL_STATUSES = [
    HTTPStatus.BAD_REQUEST,
    HTTPStatus.REQUEST_ENTITY_TOO_LARGE,
    HTTPStatus.UNPROCESSABLE_ENTITY,
]


class SmsSender(Protocol):
    def send(self, *, phone: str, text: str, validity_minutes: int) -> None:
        """Hand one message to the gateway, or raise DeliveryError."""


def send_message(message: OutboxMessage) -> None:
    """Hand `message` to its channel's gateway, or raise DeliveryError."""
    if message.channel == Channel.SMS:
        _send_sms(message)
    else:
        _send_mail(message)


def _send_sms(message: OutboxMessage) -> None:
    sender: SmsSender = import_string(settings.SMS_SENDER)()
    validity_minutes = ceil((message.expires_at - timezone.now()) / timedelta(minutes=1))
    sender.send(phone=message.recipient, text=message.text, validity_minutes=validity_minutes)


def _send_mail(message: OutboxMessage) -> None:
    mail = AnymailMessage(subject=message.subject, body=message.text, to=[message.recipient])
    if message.attachment_name:
        mail.attach(message.attachment_name, bytes(message.attachment_content))
    try:
        mail.send()
    except ValueError:
        raise PermanentDeliveryError("The address is malformed") from None
    except (AnymailError, OSError) as error:
        # A refused message is retried too, because greylisting reports itself that way.
        error_class = MessageRefusedError if _is_message_refusal(error) else TemporaryDeliveryError
        raise error_class(type(error).__name__) from None


def _is_message_refusal(error: Exception) -> bool:
    if isinstance(error, SMTPRecipientsRefused | SMTPDataError | AnymailRecipientsRefused):
        return True
    return isinstance(error, AnymailError) and error.status_code in MESSAGE_REFUSAL_STATUSES

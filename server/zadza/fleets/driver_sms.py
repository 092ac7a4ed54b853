"""The SMS that drivers get, each in their own language. Callers hold the owner's lock."""

from datetime import timedelta
from decimal import Decimal
from typing import Any

from django.dispatch import receiver
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.crockford import format_code
from zadza.common.localization import SmsText
from zadza.common.quantities import format_litres
from zadza.common.rate_limits import require_window_capacity
from zadza.fleets.models import CodeMessage, Recipient
from zadza.notifications.models import Priority
from zadza.notifications.sms import queue_sms
from zadza.passes.debit_returns import driver_pass_restored
from zadza.passes.debt_recovery import driver_pass_debited
from zadza.passes.models import FuelPass
from zadza.transfers.notifications import format_sms_name

WINDOW = timedelta(hours=24)
MAX_CODES_PER_OWNER = 300
MAX_CODES_PER_NUMBER = 10

CODE_SMS = SmsText(
    "Zadza: {litres} {grade} from {name}. Code {code}. Works only at connected Zadza "
    "stations, until {date}. Keep it private."
)
# It names no actor: a chargeback or the return of a transfer also revokes a driver pass.
REVOCATION_SMS = SmsText(
    "Zadza: {litres} {grade} from {name} was taken back. Code {code} no longer works."
)
DEBIT_SMS = SmsText(
    "Zadza: {taken} {grade} was taken off your code from {name}, for a charge on their account. "
    "{litres} left."
)
RESTORATION_SMS = SmsText(
    "Zadza: {restored} {grade} was put back on your code from {name}. {litres} left. Code {code}."
)


class CodeSender:
    """Sends codes within one transaction. Past a limit it raises, so no code goes unsent."""

    def __init__(self, owner: User) -> None:
        self.owner = owner
        messages = CodeMessage.objects.filter(owner=owner)
        messages.filter(created_at__lte=timezone.now() - WINDOW).delete()
        self.recent_messages = list(messages)

    def send_code(self, fuel_pass: FuelPass, recipient: Recipient) -> None:
        phone = fuel_pass.driver_phone
        require_window_capacity(
            (message.created_at for message in self.recent_messages),
            max_count=MAX_CODES_PER_OWNER,
            window=WINDOW,
            code="driver_sms_limit",
            message=f"You can text {MAX_CODES_PER_OWNER} codes a day. Try again tomorrow.",
        )
        require_window_capacity(
            (message.created_at for message in self.recent_messages if message.phone == phone),
            max_count=MAX_CODES_PER_NUMBER,
            window=WINDOW,
            code="driver_number_sms_limit",
            message=f"One number can get {MAX_CODES_PER_NUMBER} codes a day. Try again tomorrow.",
        )
        self.recent_messages.append(CodeMessage.objects.create(owner=self.owner, phone=phone))
        _queue_driver_sms(CODE_SMS, self.owner, fuel_pass, recipient)


def send_revocation_notice(owner: User, fuel_pass: FuelPass, recipient: Recipient) -> None:
    """It needs no limit of its own: each notice follows one code that was counted."""
    _queue_driver_sms(REVOCATION_SMS, owner, fuel_pass, recipient)


@receiver(driver_pass_debited)
def send_debit_notice(fuel_pass: FuelPass, litres: Decimal, **_: Any) -> None:
    """A holder has no app, and would otherwise learn of the lower balance at the pump."""
    recipient = Recipient.objects.get(assignments__fuel_pass=fuel_pass)
    _queue_driver_sms(DEBIT_SMS, fuel_pass.owner, fuel_pass, recipient, taken=format_litres(litres))


@receiver(driver_pass_restored)
def send_restoration_notice(fuel_pass: FuelPass, litres: Decimal, **_: Any) -> None:
    """It repeats the code, which a holder who was told "0 L left" may have deleted."""
    recipient = Recipient.objects.get(assignments__fuel_pass=fuel_pass)
    _queue_driver_sms(
        RESTORATION_SMS, fuel_pass.owner, fuel_pass, recipient, restored=format_litres(litres)
    )


def _queue_driver_sms(
    template: SmsText, owner: User, fuel_pass: FuelPass, recipient: Recipient, **values: str
) -> None:
    """All have one priority, so that a backlog is not reordered to end with an old balance."""
    text = template.render(
        recipient.sms_language,
        name=format_sms_name(owner),
        litres=format_litres(fuel_pass.remaining_litres),
        grade=fuel_pass.get_grade_display(),
        code=format_code(fuel_pass.short_code),
        date=f"{timezone.localtime(fuel_pass.expires_at):%d/%m/%Y}",
        **values,
    )
    queue_sms(phone=fuel_pass.driver_phone, text=text, priority=Priority.DRIVER_CODE)

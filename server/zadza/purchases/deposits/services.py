import unicodedata
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user, lock_users
from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.crockford import normalize_code
from zadza.common.errors import ConflictError
from zadza.common.localization import SmsText
from zadza.common.locks import lock_key
from zadza.common.quantities import format_money
from zadza.credits.services import change_credit, lock_credit
from zadza.ledger.models import EntryKind
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.passes.debt_recovery import recover_debts
from zadza.purchases.models import BankDeposit, DepositReference

CONFIRMED_SMS = SmsText("Zadza: we received your bank transfer and added {amount} to your Credit.")
REVERSED_SMS = SmsText(
    "Zadza: we added a bank transfer of {amount} to your Credit by mistake, and have taken it back."
)


def get_deposit_reference(user_id: UUID) -> DepositReference:
    """The reference is assigned at first use and never changes."""
    return DepositReference.objects.get_or_create(user_id=user_id)[0]


def find_depositor(reference_text: str) -> User | None:
    """Return the user whose reference is `reference_text`, as a bank statement may print it."""
    reference = DepositReference.objects.filter(code=normalize_code(reference_text)).first()
    return reference.user if reference else None


def normalize_bank_reference(text: str) -> str:
    return "".join(filter(str.isalnum, unicodedata.normalize("NFKC", text))).upper()


def list_confirmed_deposits() -> QuerySet[BankDeposit]:
    return BankDeposit.objects.filter(reversed_at=None)


def require_new_deposit(*, user_id: UUID, bank_reference: str) -> User:
    """Lock the user and the normalized `bank_reference`, and refuse one that is confirmed."""
    user = lock_existing_user(user_id)
    lock_key(f"deposit:{bank_reference}")
    if deposit := list_confirmed_deposits().filter(bank_reference=bank_reference).first():
        raise ConflictError(
            "deposit_confirmed",
            f"This deposit was already confirmed, for {format_money(deposit.amount)}.",
        )
    return user


@transaction.atomic
def confirm_deposit(deposit: BankDeposit) -> BankDeposit:
    """Save the unsaved `deposit` and add its amount to the user's credit."""
    deposit.bank_reference = normalize_bank_reference(deposit.bank_reference)
    deposit.user = require_new_deposit(
        user_id=deposit.user_id, bank_reference=deposit.bank_reference
    )
    deposit.save(force_insert=True)
    _post_deposit(deposit, deposit.amount, CONFIRMED_SMS)
    recover_debts(deposit.user_id)
    return deposit


@transaction.atomic
def reverse_deposit(deposit: BankDeposit) -> None:
    """Undo a mistaken confirmation, so that the deposit can be confirmed again."""
    lock_users(deposit.user_id)
    deposit.refresh_from_db()
    if deposit.reversed_at:
        raise ConflictError("deposit_reversed", "This deposit is already reversed.")
    balance = lock_credit(deposit.user_id).balance
    if balance < deposit.amount:
        raise ConflictError(
            "insufficient_credit",
            f"The customer has only {format_money(balance)} of credit left. "
            "Decline any open payout of it. Support can refund the passes that it bought.",
        )
    deposit.reversed_at = timezone.now()
    deposit.save(update_fields=["reversed_at"])
    _post_deposit(deposit, -deposit.amount, REVERSED_SMS)


def _post_deposit(deposit: BankDeposit, amount: Decimal, sms: SmsText) -> None:
    user = deposit.user
    change_credit(
        user_id=user.id, amount=amount, kind=EntryKind.BANK_DEPOSIT, reference_id=deposit.id
    )
    ActivityEntry.objects.create(
        user=user,
        type=ActivityType.DEPOSIT,
        ref_id=deposit.id,
        amount=amount,
        details={"reference": deposit.bank_reference},
    )
    queue_sms(phone=user.phone, text=sms.render(user.language, amount=format_money(deposit.amount)))
    publish_event(user.id, EventType.PASSES)

"""Pays credit out to the wallet of the account's own number.

Finance approves a payout before sending the money, so the customer cannot cancel one that is
being sent. The user's lock guards every change.
"""

from collections.abc import Collection
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user, lock_users
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.errors import ConflictError, NotFoundError
from zadza.common.localization import SmsText
from zadza.common.quantities import format_money
from zadza.credits.services import change_credit, lock_credit
from zadza.ledger.models import EntryKind
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.passes.debt_recovery import recover_debts
from zadza.passes.debts import has_debt, require_no_debt
from zadza.passes.offline_tokens import TOKEN_LIFETIME
from zadza.purchases.fields import WALLET_COUNTRY_CODE
from zadza.support.models import OPEN_PAYOUT_STATUSES, Payout, PayoutStatus

MIN_PAYOUT_AMOUNT = Decimal(1)

PAID_SMS = SmsText("Zadza: we paid {amount} of your Credit to your wallet. Reference: {reference}.")
DECLINED_SMS = SmsText(
    "Zadza: we could not pay out {amount}, so it went back to your Credit. Contact us "
    "from Help in the app."
)


def list_open_payouts(user_id: UUID) -> QuerySet[Payout]:
    return Payout.objects.filter(user_id=user_id, status__in=OPEN_PAYOUT_STATUSES)


@transaction.atomic
def request_payout(*, user_id: UUID, amount: Decimal, method: str) -> Payout:
    user = lock_existing_user(user_id)
    wallet_phone = user.phone or ""
    if not wallet_phone.startswith(WALLET_COUNTRY_CODE):
        raise ConflictError("payout_number_foreign", "A wallet needs a Zimbabwean mobile number.")
    require_no_debt(user_id)
    if list_open_payouts(user_id).exists():
        raise ConflictError(
            "payout_in_progress", "You have a payout on its way. Wait for it first."
        )
    if amount > lock_credit(user_id).balance:
        raise ConflictError("insufficient_credit", "You don’t have that much credit.")
    payout = Payout.objects.create(
        user=user,
        amount=amount,
        method=method,
        wallet_phone=wallet_phone,
        payable_from=timezone.now() + TOKEN_LIFETIME,
    )
    change_credit(user_id=user_id, amount=-amount, kind=EntryKind.PAYOUT, reference_id=payout.id)
    _record_activity(payout, amount)
    publish_event(user_id, EventType.SUPPORT)
    return payout


@transaction.atomic
def cancel_payout(*, user_id: UUID, payout_id: UUID) -> Payout:
    if not Payout.objects.filter(id=payout_id, user_id=user_id).exists():
        raise NotFoundError("payout_not_found", "We couldn’t find that payout.")
    payout = _lock_payout(payout_id, [PayoutStatus.WAITING])
    _return_credit(payout, PayoutStatus.CANCELLED)
    return payout


def find_approval_obstacle(payout: Payout) -> str | None:
    """Return why a waiting payout cannot be approved now, in an operator's words."""
    if has_debt(payout.user_id):
        return "The customer owes litres. Decline the payout, so that the credit repays them."
    if payout.user.is_suspended:
        return "The account is suspended or frozen."
    if payout.user.phone != payout.wallet_phone:
        return "The account’s number changed after the request. Decline the payout."
    if timezone.now() < payout.payable_from:
        return "The customer’s offline codes from before the request can still be spent."
    return None


@transaction.atomic
def approve_payout(payout_id: UUID) -> None:
    payout = _lock_payout(payout_id, [PayoutStatus.WAITING])
    if obstacle := find_approval_obstacle(payout):
        raise ConflictError("payout_not_payable", obstacle)
    _save_status(payout, PayoutStatus.APPROVED)


@transaction.atomic
def mark_payout_paid(payout_id: UUID, *, reference: str) -> None:
    payout = _lock_payout(payout_id, [PayoutStatus.APPROVED])
    payout.payment_reference = reference
    _save_status(payout, PayoutStatus.PAID)
    _queue_payout_sms(payout, PAID_SMS)


@transaction.atomic
def decline_payout(payout_id: UUID) -> None:
    payout = _lock_payout(payout_id, OPEN_PAYOUT_STATUSES)
    _return_credit(payout, PayoutStatus.DECLINED)
    _queue_payout_sms(payout, DECLINED_SMS)


def _lock_payout(payout_id: UUID, expected_statuses: Collection[str]) -> Payout:
    lock_users(Payout.objects.get(id=payout_id).user_id)
    payout = Payout.objects.select_related("user").get(id=payout_id)
    if payout.status not in expected_statuses:
        raise ConflictError("payout_changed", f"This payout is already {payout.status}.")
    return payout


def _return_credit(payout: Payout, status: PayoutStatus) -> None:
    _save_status(payout, status)
    change_credit(
        user_id=payout.user_id,
        amount=payout.amount,
        kind=EntryKind.PAYOUT_RELEASE,
        reference_id=payout.id,
    )
    _record_activity(payout, -payout.amount)
    recover_debts(payout.user_id)


def _save_status(payout: Payout, status: PayoutStatus) -> None:
    payout.status = status
    payout.closed_at = None if status in OPEN_PAYOUT_STATUSES else timezone.now()
    payout.save()
    entries = ActivityEntry.objects.filter(ref_id=payout.id, type=ActivityType.PAYOUT)
    entries.update(details=_build_details(payout))
    publish_event(payout.user_id, EventType.SUPPORT)


def _record_activity(payout: Payout, amount: Decimal) -> None:
    """A negative `amount` went back to the credit."""
    ActivityEntry.objects.create(
        user_id=payout.user_id,
        type=ActivityType.PAYOUT,
        ref_id=payout.id,
        amount=amount,
        details=_build_details(payout),
    )


def _build_details(payout: Payout) -> dict[str, str]:
    return {"method": payout.method, "reason": payout.status}


def _queue_payout_sms(payout: Payout, sms_text: SmsText) -> None:
    text = sms_text.render(
        payout.user.language, amount=format_money(payout.amount), reference=payout.payment_reference
    )
    queue_sms(phone=payout.user.phone, text=text)

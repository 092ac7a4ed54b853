"""Money that arrived but bought no pass: it was late, did not match, or needs a review."""

from decimal import Decimal

from django.db import transaction

from zadza.activity.models import ActivityEntry, ActivityType, RefundReason
from zadza.common.errors import ConflictError, DomainError
from zadza.common.localization import SmsText
from zadza.common.quantities import format_money, round_money
from zadza.credits.services import change_credit
from zadza.ledger.models import EntryKind
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.passes.debt_recovery import recover_debts
from zadza.purchases.locks import lock_purchase
from zadza.purchases.models import Purchase
from zadza.purchases.providers.base import FailureCode
from zadza.purchases.reconciliation.closing import fail_purchase
from zadza.purchases.reconciliation.completion import complete_purchase

CREDITED_SMS = SmsText(
    "Zadza: your payment for order {reference} did not buy a pass, so we added {amount} "
    "to your Credit."
)
APPROVED_SMS = SmsText(
    "Zadza: we have checked your payment for order {reference}. The order is complete."
)
REJECTED_SMS = SmsText(
    "Zadza: we could not accept your payment for order {reference}. Any money that was taken "
    "goes back to the account that paid."
)


def record_unmatched_payment(purchase: Purchase) -> None:
    """Credit dollars to the buyer. Another currency, or a deleted buyer, needs an operator."""
    is_dollars = purchase.received_currency == purchase.currency
    if purchase.received_amount and is_dollars and not purchase.user.is_deleted:
        _credit_buyer(purchase, purchase.received_amount)
        purchase.save()
    else:
        hold_for_review(purchase)


def hold_for_review(purchase: Purchase) -> None:
    """Leave the payment to an operator. A pending purchase keeps its price and its credit."""
    purchase.needs_review = True
    purchase.save()
    publish_event(purchase.user_id, EventType.PURCHASE, purchaseId=purchase.id)


@transaction.atomic
def approve_review(purchase: Purchase) -> Purchase:
    """Create the pass of a pending purchase whose payment an operator has verified."""
    purchase = _lock_review(purchase)
    if not purchase.is_pending:
        raise ConflictError("purchase_closed", "This order has ended. Credit the payment instead.")
    purchase.received_amount = purchase.charge_amount
    purchase.received_currency = purchase.currency
    purchase.fee_amount = round_money(purchase.charge_amount * purchase.fee_rate)
    complete_purchase(purchase)
    _notify_buyer(purchase, APPROVED_SMS)
    return purchase


@transaction.atomic
def resolve_review(purchase: Purchase, *, credit_amount: Decimal) -> Purchase:
    """Close a review. `credit_amount` is in dollars, and is 0 if the money was returned."""
    purchase = _lock_review(purchase)
    _require_creditable(purchase, credit_amount)
    if purchase.is_pending:
        fail_purchase(purchase, FailureCode.NOT_APPROVED)
    if credit_amount:
        _credit_buyer(purchase, credit_amount)
    else:
        _notify_buyer(purchase, REJECTED_SMS)
    purchase.save()
    return purchase


def _require_creditable(purchase: Purchase, credit_amount: Decimal) -> None:
    if credit_amount < 0:
        raise DomainError("invalid_input", "The credit can’t be negative.")
    if credit_amount and purchase.user.is_deleted:
        raise ConflictError("account_deleted", "A deleted account can’t receive credit.")
    is_dollars = purchase.received_currency == purchase.currency
    max_amount = (is_dollars and purchase.received_amount) or purchase.charge_amount
    if credit_amount > max_amount:
        raise DomainError(
            "invalid_input",
            f"The credit can’t be more than {format_money(max_amount)}.",
        )


def _lock_review(purchase: Purchase) -> Purchase:
    """Lock the purchase and clear `needs_review` on the returned instance."""
    purchase = lock_purchase(purchase)
    if not purchase.needs_review:
        raise ConflictError("review_closed", "This payment doesn’t need a review.")
    purchase.needs_review = False
    return purchase


def _credit_buyer(purchase: Purchase, amount: Decimal) -> None:
    buyer = purchase.user
    purchase.credited_amount = amount
    change_credit(
        user_id=buyer.id, amount=amount, kind=EntryKind.LATE_PAYMENT, reference_id=purchase.id
    )
    ActivityEntry.objects.create(
        user=buyer,
        type=ActivityType.REFUND,
        ref_id=purchase.id,
        grade=purchase.grade,
        amount=amount,
        details={"reason": RefundReason.LATE_PAYMENT, "reference": purchase.reference},
    )
    recover_debts(buyer.id)
    _notify_buyer(purchase, CREDITED_SMS)


def _notify_buyer(purchase: Purchase, sms_text: SmsText) -> None:
    buyer = purchase.user
    text = sms_text.render(
        buyer.language, reference=purchase.reference, amount=format_money(purchase.credited_amount)
    )
    queue_sms(phone=buyer.phone, text=text)
    publish_event(buyer.id, EventType.PURCHASE, purchaseId=purchase.id)

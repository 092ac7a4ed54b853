"""Money that arrived but bought no pass: it was late, or had the wrong amount or currency."""

from decimal import Decimal

from django.db import transaction

from zadza.activity.models import ActivityEntry, ActivityType, RefundReason
from zadza.common.errors import ConflictError, DomainError
from zadza.common.quantities import format_money
from zadza.credits.services import change_credit
from zadza.ledger.models import EntryKind
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import SmsTemplate, queue_sms
from zadza.purchases.locks import lock_purchase
from zadza.purchases.models import Purchase

CREDITED_SMS = SmsTemplate(
    en="Zadza: your payment for order {reference} did not buy a pass, so we added {amount} "
    "to your Credit. Spend it in Buy.",
    sn="Zadza: mari yawabhadhara paodha {reference} haina kutenga pasi, saka taisa {amount} "
    "muKiredhiti yako. Ishandise kutenga.",
    nd="Zadza: imali oyibhadalele i-oda {reference} kayithenganga ipasi, ngakho sifake {amount} "
    "kuKhredithi yakho. Isebenzise ukuthenga.",
)


def record_unmatched_payment(purchase: Purchase) -> None:
    """Credit dollars to the buyer. Another currency, or a deleted buyer, needs an operator."""
    is_dollars = purchase.received_currency == purchase.currency
    if purchase.received_amount and is_dollars and not purchase.user.is_deleted:
        _credit_buyer(purchase, purchase.received_amount)
    else:
        purchase.needs_review = True
    purchase.save()


@transaction.atomic
def resolve_review(purchase: Purchase, *, credit_amount: Decimal) -> Purchase:
    """Close a review. `credit_amount` is in dollars, and is 0 if the money was returned."""
    purchase = lock_purchase(purchase)
    if not purchase.needs_review:
        raise ConflictError("review_closed", "This payment doesn’t need a review.")
    if credit_amount < 0:
        raise DomainError("invalid_input", "The credit can’t be negative.")
    if credit_amount and purchase.user.is_deleted:
        raise ConflictError("account_deleted", "A deleted account can’t receive credit.")
    if credit_amount:
        _credit_buyer(purchase, credit_amount)
    purchase.needs_review = False
    purchase.save()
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
        details={"reason": RefundReason.LATE_PAYMENT},
    )
    text = CREDITED_SMS.render(
        buyer.language, reference=purchase.reference, amount=format_money(amount)
    )
    queue_sms(phone=buyer.phone, text=text)
    publish_event(buyer.id, EventType.PURCHASE, purchaseId=purchase.id)

from dataclasses import dataclass, replace
from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import Q
from django.utils import timezone

from zadza.accounts.locks import lock_existing_user
from zadza.common.errors import ConflictError, DomainError
from zadza.common.quantities import ZERO, format_money, round_money
from zadza.common.task_queue import enqueue_after_commit
from zadza.credits.services import change_credit, get_credit_balance
from zadza.fleets.deliveries import reserve_delivery
from zadza.ledger.models import EntryKind
from zadza.purchases.models import PaymentFee, PaymentMethod, Purchase, PurchaseStatus
from zadza.purchases.ordering.limits import (
    MIN_ORDER_LITRES,
    require_payment_capacity,
    require_within_limits,
)
from zadza.purchases.reconciliation.completion import complete_purchase
from zadza.purchases.selectors import get_saved_method, list_offered_methods
from zadza.purchases.tasks import check_purchase
from zadza.stations.prices import get_sale_price

MAX_ORDER_LITRES = 1000
MAX_BULK_ORDER_LITRES = 50_000
# A closed purchase this old, like a card checkout, no longer prompts the buyer to pay.
UNCONFIRMED_PERIOD = timedelta(minutes=30)


@dataclass(frozen=True, kw_only=True)
class Order:
    """`expected_amount` and `expected_credit_amount` are the figures that the buyer was shown."""

    grade: str
    litres: int
    method: str = ""
    wallet_phone: str = ""
    saved_card_id: UUID | None = None
    save_method: bool = False
    use_credit: bool = False
    recipient_id: UUID | None = None
    # A restricted session can send only its allowance to a recipient.
    session_id: UUID | None = None
    expected_amount: Decimal | None = None
    expected_credit_amount: Decimal | None = None
    # The buyer was warned that an earlier payment can still go through.
    accept_unconfirmed: bool = False


@transaction.atomic
def create_purchase(*, user_id: UUID, order: Order, retry_of: Purchase | None = None) -> Purchase:
    """Reserve credit, then complete the purchase or queue its request to the provider."""
    lock_existing_user(user_id)
    purchase = _build_purchase(user_id, order, get_sale_price(order.grade))
    purchase.retry_of = retry_of
    _require_expected_amounts(purchase, order)
    require_within_limits(user_id, grade=order.grade, litres=order.litres)
    if purchase.charge_amount:
        require_payment_capacity(user_id)
        _assign_method(purchase, order)
    if not order.accept_unconfirmed:
        _require_no_unconfirmed_payment(user_id, retry_of)
    if order.recipient_id:
        _assign_recipient(purchase, order.recipient_id, order.session_id)
    _submit_purchase(purchase)
    return purchase


@transaction.atomic
def create_bulk_order(*, user_id: UUID, order: Order) -> list[Purchase]:
    """Pay from credit for over MAX_ORDER_LITRES, as several purchases at one price, or for none."""
    lock_existing_user(user_id)
    order = replace(order, use_credit=True)
    price = get_sale_price(order.grade)
    whole_order = _build_purchase(user_id, order, price)
    _require_expected_amounts(whole_order, order)
    require_within_limits(user_id, grade=order.grade, litres=order.litres)
    if whole_order.charge_amount:
        raise ConflictError(
            "insufficient_credit",
            f"Add {format_money(whole_order.charge_amount)} to your credit for this order.",
            details={"missingAmount": f"{whole_order.charge_amount:.2f}"},
        )
    if not order.accept_unconfirmed:
        _require_no_unconfirmed_payment(user_id)
    purchases = [
        _build_purchase(user_id, replace(order, litres=litres), price)
        for litres in split_order_litres(order.litres)
    ]
    # Every reservation precedes the first sale, whose debt recovery can take credit.
    for purchase in purchases:
        _reserve_credit(purchase)
    for purchase in purchases:
        complete_purchase(purchase)
    return purchases


def split_order_litres(litres: int) -> list[int]:
    """Split into valid orders. All but the last are multiples of 100 L, which cost whole cents."""
    portions = []
    while litres > MAX_ORDER_LITRES:
        is_rest_valid = litres - MAX_ORDER_LITRES >= MIN_ORDER_LITRES
        portions.append(MAX_ORDER_LITRES if is_rest_valid else MAX_ORDER_LITRES - 100)
        litres -= portions[-1]
    return [*portions, litres]


def _build_purchase(user_id: UUID, order: Order, price: Decimal) -> Purchase:
    amount = round_money(price * order.litres)
    return Purchase(
        user_id=user_id,
        grade=order.grade,
        litres=order.litres,
        price_per_litre=price,
        amount=amount,
        credit_amount=min(get_credit_balance(user_id), amount) if order.use_credit else ZERO,
    )


def _reserve_credit(purchase: Purchase) -> None:
    change_credit(
        user_id=purchase.user_id,
        amount=-purchase.credit_amount,
        kind=EntryKind.CREDIT_RESERVATION,
        reference_id=purchase.id,
    )


def _submit_purchase(purchase: Purchase) -> None:
    _reserve_credit(purchase)
    if not purchase.charge_amount:
        complete_purchase(purchase)
        return
    purchase.next_check_at = purchase.created_at
    purchase.save()
    enqueue_after_commit(check_purchase, str(purchase.id))


def _require_expected_amounts(purchase: Purchase, order: Order) -> None:
    details = {
        "amount": f"{purchase.amount:.2f}",
        "creditAmount": f"{purchase.credit_amount:.2f}",
        "pricePerLitre": f"{purchase.price_per_litre:.4f}",
    }
    if order.expected_amount not in {None, purchase.amount}:
        message = f"The price has changed. The total is now {format_money(purchase.amount)}."
        raise ConflictError("price_changed", message, details=details)
    if order.expected_credit_amount not in {None, purchase.credit_amount}:
        message = "Your credit has changed. Check the amount and pay again."
        raise ConflictError("credit_changed", message, details=details)


def _require_no_unconfirmed_payment(user_id: UUID, retry_of: Purchase | None = None) -> None:
    is_recent = Q(created_at__gt=timezone.now() - UNCONFIRMED_PERIOD)
    purchases = Purchase.objects.filter(
        is_recent | Q(status=PurchaseStatus.PENDING), user_id=user_id
    ).order_by("-created_at")
    for purchase in [retry_of, *purchases]:
        if purchase and purchase.can_still_be_paid:
            raise ConflictError(
                "earlier_payment_unconfirmed",
                "Your earlier payment could still go through. If it does, you’ll have paid twice.",
                details={"purchaseId": str(purchase.id), "isPending": purchase.is_pending},
            )


def _assign_method(purchase: Purchase, order: Order) -> None:
    if not order.method:
        raise _build_field_error("method", "Choose how to pay.")
    if order.method not in {item.method for item in list_offered_methods() if not item.is_paused}:
        raise ConflictError(
            "method_unavailable",
            f"{PaymentMethod(order.method).label} isn’t available right now. Pay another way.",
        )
    purchase.method = order.method
    if fee := PaymentFee.objects.filter(method=order.method).first():
        purchase.fee_rate = fee.percent / 100
    purchase.save_method = order.save_method
    if order.method != PaymentMethod.CARD:
        if not order.wallet_phone:
            raise _build_field_error("walletPhone", "Enter the mobile number of your wallet.")
        purchase.wallet_phone = order.wallet_phone
    elif order.saved_card_id:
        purchase.saved_card = get_saved_method(purchase.user_id, order.saved_card_id)


def _assign_recipient(purchase: Purchase, recipient_id: UUID, session_id: UUID | None) -> None:
    recipient = reserve_delivery(
        owner_id=purchase.user_id,
        recipient_id=recipient_id,
        litres=Decimal(purchase.litres),
        session_id=session_id,
    )
    purchase.recipient_id = recipient.id
    purchase.recipient_name = recipient.name
    purchase.delivery_method = recipient.delivery_method
    purchase.sender_session_id = session_id


def _build_field_error(field_name: str, message: str) -> DomainError:
    return DomainError("invalid_input", message, fields={field_name: message})

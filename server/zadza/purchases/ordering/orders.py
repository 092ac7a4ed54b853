from dataclasses import dataclass
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from zadza.accounts.locks import lock_existing_user
from zadza.common.errors import ConflictError, DomainError
from zadza.common.quantities import ZERO, format_money, round_money
from zadza.common.task_queue import enqueue_after_commit
from zadza.credits.services import change_credit, get_credit_balance
from zadza.ledger.models import EntryKind
from zadza.purchases.models import PaymentMethod, Purchase
from zadza.purchases.reconciliation.completion import complete_purchase
from zadza.purchases.selectors import get_saved_method, list_offered_methods
from zadza.purchases.tasks import check_purchase
from zadza.stations.prices import get_sale_price

MIN_ORDER_LITRES = 5
MAX_ORDER_LITRES = 1000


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
    expected_amount: Decimal | None = None
    expected_credit_amount: Decimal | None = None


@transaction.atomic
def create_purchase(*, user_id: UUID, order: Order, retry_of: Purchase | None = None) -> Purchase:
    """Reserve credit, then complete the purchase or queue its request to the provider."""
    lock_existing_user(user_id)
    price = get_sale_price(order.grade)
    amount = round_money(price * order.litres)
    purchase = Purchase(
        user_id=user_id,
        grade=order.grade,
        litres=order.litres,
        price_per_litre=price,
        amount=amount,
        credit_amount=min(get_credit_balance(user_id), amount) if order.use_credit else ZERO,
        retry_of=retry_of,
    )
    _require_expected_amounts(purchase, order)
    change_credit(
        user_id=user_id,
        amount=-purchase.credit_amount,
        kind=EntryKind.CREDIT_RESERVATION,
        reference_id=purchase.id,
    )
    if not purchase.charge_amount:
        complete_purchase(purchase)
        return purchase
    _assign_method(purchase, order)
    purchase.next_check_at = purchase.created_at
    purchase.save()
    enqueue_after_commit(check_purchase, str(purchase.id))
    return purchase


def _require_expected_amounts(purchase: Purchase, order: Order) -> None:
    if order.expected_amount not in {None, purchase.amount}:
        raise ConflictError(
            "price_changed",
            f"The price has changed. The total is now {format_money(purchase.amount)}.",
            details={
                "amount": f"{purchase.amount:.2f}",
                "pricePerLitre": f"{purchase.price_per_litre:.4f}",
            },
        )
    if order.expected_credit_amount not in {None, purchase.credit_amount}:
        raise ConflictError(
            "credit_changed", "Your credit has changed. Check the amount and pay again."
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
    purchase.save_method = order.save_method
    if order.method != PaymentMethod.CARD:
        if not order.wallet_phone:
            raise _build_field_error("walletPhone", "Enter the mobile number of your wallet.")
        purchase.wallet_phone = order.wallet_phone
    elif order.saved_card_id:
        purchase.saved_card = get_saved_method(purchase.user_id, order.saved_card_id)


def _build_field_error(field_name: str, message: str) -> DomainError:
    return DomainError("invalid_input", message, fields={field_name: message})

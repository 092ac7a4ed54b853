"""Recovers what a reversed payment became: unused fuel, used fuel or credit."""

from collections import defaultdict
from decimal import ROUND_DOWN, Decimal
from uuid import UUID

from django.db import transaction

from zadza.accounts.locks import lock_users
from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.errors import ConflictError
from zadza.common.localization import SmsText
from zadza.common.quantities import ZERO, calculate_cost_share, format_litres, format_money
from zadza.credits.services import change_credit, forfeit_credit, lock_credit
from zadza.ledger.models import EntryKind
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.passes.debt_recovery import LITRE_STEP
from zadza.passes.debts import create_debt
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.stations.prices import list_current_prices
from zadza.support.debt_collection import decline_waiting_payout
from zadza.support.models import Chargeback
from zadza.support.tracing import Origin, lock_holdings, remove_holding, trace_refunded_litres
from zadza.transfers.debt_collection import collect_debts

BUYER_SMS = SmsText(
    "Zadza: your payment for order {reference} was reversed, so we are taking back its "
    "{litres} of {grade}. See Activity in the app."
)
CREDIT_SMS = SmsText(
    "Zadza: your payment for order {reference} was reversed, so we are taking {amount} back "
    "from your Credit. See Activity in the app."
)
CREDIT_OWED_SMS = SmsText(
    "Zadza: your payment for order {reference} was reversed. Your Credit did not cover it, so "
    "we charged you {litres} of {grade}. See Activity in the app."
)
HOLDER_SMS = SmsText(
    "Zadza: we took back {litres} of {grade} that you were sent, because the payment for "
    "it was reversed."
)


def can_charge_back(purchase: Purchase) -> bool:
    has_payment = _get_reversed_amount(purchase) > 0
    return has_payment and not Chargeback.objects.filter(purchase=purchase).exists()


def get_purchase_origin(purchase: Purchase) -> Origin:
    assert purchase.fuel_pass_id, "purchase must be paid"
    return Origin(purchase.fuel_pass_id, Decimal(purchase.litres), purchase.created_at)


@transaction.atomic
def record_chargeback(purchase_id: UUID) -> Chargeback:
    """Void a payment's unused litres, make its used litres a debt, and debit what became credit."""
    purchase = Purchase.objects.get(id=purchase_id)
    _require_chargeable(purchase)
    if purchase.status == PurchaseStatus.PAID:
        chargeback = _reverse_sale(purchase)
    else:
        chargeback = _reverse_credited_payment(purchase)
    collect_debts(purchase.user_id)
    if purchase.user.is_deleted:
        forfeit_credit(user_id=purchase.user_id, reference_id=purchase.id)
    publish_event(purchase.user_id, EventType.PURCHASE, purchaseId=purchase.id)
    return chargeback


def _get_reversed_amount(purchase: Purchase) -> Decimal:
    is_paid = purchase.status == PurchaseStatus.PAID
    return purchase.charge_amount if is_paid else purchase.credited_amount


def _require_chargeable(purchase: Purchase) -> None:
    if not can_charge_back(purchase):
        raise ConflictError("chargeback_refused", "This purchase has no payment to charge back.")


def _reverse_credited_payment(purchase: Purchase) -> Chargeback:
    lock_users(purchase.user_id)
    _require_chargeable(purchase)
    chargeback = _charge_buyer(purchase, credit_change=-purchase.credited_amount)
    _notify_credit_reversal(chargeback)
    return chargeback


def _reverse_sale(purchase: Purchase) -> Chargeback:
    origin = get_purchase_origin(purchase)
    holdings = lock_holdings(origin, purchase.user_id)
    _require_chargeable(purchase)
    # Read before the removals, which can return a fraction of another purchase's litres.
    refunded_litres_by_pass = trace_refunded_litres(origin)
    refunded_litres = sum(refunded_litres_by_pass.values(), ZERO)
    for pass_id, litres in refunded_litres_by_pass.items():
        _mark_refund_charged_back(purchase.user_id, pass_id, _calculate_cost(purchase, litres))
    litres_by_holder: dict[User, Decimal] = defaultdict(Decimal)
    for holding in holdings:
        remove_holding(holding, kind=EntryKind.CHARGEBACK, reference_id=purchase.id)
        litres_by_holder[holding.fuel_pass.owner] += holding.litres
    voided_litres = sum(litres_by_holder.values(), ZERO)
    credit_change = purchase.credit_amount - _calculate_cost(purchase, refunded_litres)
    chargeback = _charge_buyer(
        purchase,
        credit_change=credit_change,
        voided_litres=voided_litres,
        used_litres=origin.litres - voided_litres - refunded_litres,
    )
    buyer_litres = litres_by_holder.pop(purchase.user, ZERO)
    if refunded_litres == origin.litres:
        _notify_credit_reversal(chargeback)
    else:
        _notify_fuel_reversal(chargeback, buyer_litres, returned_credit=max(credit_change, ZERO))
    for holder, litres in litres_by_holder.items():
        _record_activity(holder, purchase, litres=litres, details={"reason": "received"})
        _queue_reversal_sms(holder, purchase, HOLDER_SMS, litres)
    return chargeback


def _calculate_cost(purchase: Purchase, litres: Decimal) -> Decimal:
    total_litres = Decimal(purchase.litres)
    return calculate_cost_share(purchase.amount, litres=litres, total_litres=total_litres)


def _mark_refund_charged_back(buyer_id: UUID, pass_id: UUID, amount: Decimal) -> None:
    """Take `amount` out of the buyer's total of refunds. Another holder keeps their refund."""
    entries = ActivityEntry.objects.filter(user=buyer_id, type=ActivityType.REFUND, ref_id=pass_id)
    if entry := entries.last():
        total = Decimal(entry.details.get("chargedBackAmount", ZERO)) + amount
        entry.details["chargedBackAmount"] = f"{min(total, entry.amount or ZERO):.2f}"
        entry.save(update_fields=["details"])


def _charge_buyer(
    purchase: Purchase,
    *,
    credit_change: Decimal,
    voided_litres: Decimal = ZERO,
    used_litres: Decimal = ZERO,
) -> Chargeback:
    """Apply the signed `credit_change`. What the credit lacks is owed as litres of equal value."""
    buyer_id, kind = purchase.user_id, EntryKind.CHARGEBACK
    if lock_credit(buyer_id).balance + credit_change < 0:
        decline_waiting_payout(buyer_id)
    applied_change = max(credit_change, -lock_credit(buyer_id).balance)
    change_credit(user_id=buyer_id, amount=applied_change, kind=kind, reference_id=purchase.id)
    owed_litres = used_litres + _convert_to_litres(applied_change - credit_change, purchase.grade)
    if owed_litres:
        create_debt(
            owner_id=buyer_id,
            reference_id=purchase.id,
            grade=purchase.grade,
            litres=owed_litres,
            kind=kind,
        )
    return Chargeback.objects.create(
        purchase=purchase,
        voided_litres=voided_litres,
        owed_litres=owed_litres,
        debited_amount=max(-applied_change, ZERO),
    )


def _convert_to_litres(amount: Decimal, grade: str) -> Decimal:
    """Use today's price, and round down so that the litres are never worth more than `amount`."""
    price = next(row.price_per_litre for row in list_current_prices() if row.grade == grade)
    return (amount / price).quantize(LITRE_STEP, ROUND_DOWN)


def _notify_credit_reversal(chargeback: Chargeback) -> None:
    purchase = chargeback.purchase
    if chargeback.owed_litres:
        _record_buyer_activity(chargeback, reason="credit_owed")
        _queue_reversal_sms(purchase.user, purchase, CREDIT_OWED_SMS, chargeback.owed_litres)
    else:
        _record_buyer_activity(chargeback, reason="credit")
        _queue_reversal_sms(purchase.user, purchase, CREDIT_SMS, amount=chargeback.debited_amount)


def _notify_fuel_reversal(
    chargeback: Chargeback, voided_litres: Decimal, *, returned_credit: Decimal
) -> None:
    """`voided_litres` is the part that the buyer still held."""
    purchase = chargeback.purchase
    _record_buyer_activity(
        chargeback,
        reason="owed" if chargeback.owed_litres else "unused",
        voided_litres=voided_litres,
        returned_credit=returned_credit,
    )
    _queue_reversal_sms(purchase.user, purchase, BUYER_SMS, Decimal(purchase.litres))


def _record_buyer_activity(
    chargeback: Chargeback,
    *,
    reason: str,
    voided_litres: Decimal = ZERO,
    returned_credit: Decimal = ZERO,
) -> None:
    _record_activity(
        chargeback.purchase.user,
        chargeback.purchase,
        litres=voided_litres + chargeback.owed_litres,
        amount=chargeback.debited_amount,
        details={
            "reason": reason,
            "reference": chargeback.purchase.reference,
            "owedLitres": f"{chargeback.owed_litres:.1f}",
            "returnedCredit": f"{returned_credit:.2f}",
        },
    )


def _record_activity(
    user: User,
    purchase: Purchase,
    *,
    litres: Decimal,
    details: dict[str, str],
    amount: Decimal = ZERO,
) -> None:
    ActivityEntry.objects.create(
        user=user,
        type=ActivityType.CHARGEBACK,
        ref_id=purchase.id,
        grade=purchase.grade,
        litres=None if amount and not litres else litres,
        amount=amount or None,
        details=details,
    )
    publish_event(user.id, EventType.PASSES)


def _queue_reversal_sms(
    user: User,
    purchase: Purchase,
    sms_text: SmsText,
    litres: Decimal = ZERO,
    amount: Decimal = ZERO,
) -> None:
    text = sms_text.render(
        user.language,
        reference=purchase.reference,
        amount=format_money(amount),
        litres=format_litres(litres),
        grade=purchase.get_grade_display(),
    )
    queue_sms(phone=user.phone, text=text)

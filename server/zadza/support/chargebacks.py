from collections import defaultdict
from decimal import Decimal
from uuid import UUID

from django.db import transaction

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.errors import ConflictError
from zadza.common.localization import SmsText
from zadza.common.quantities import ZERO, format_litres
from zadza.credits.services import change_credit, forfeit_credit
from zadza.ledger.models import EntryKind
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.passes.debts import create_debt
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.support.models import Chargeback
from zadza.support.tracing import Origin, lock_holdings, remove_holding
from zadza.transfers.debt_collection import collect_debts

BUYER_SMS = SmsText(
    "Zadza: your payment for order {reference} was reversed, so we are taking back its "
    "{litres} of {grade}. See Activity in the app."
)
HOLDER_SMS = SmsText(
    "Zadza: we took back {litres} of {grade} that you were sent, because the payment for "
    "it was reversed."
)


def can_charge_back(purchase: Purchase) -> bool:
    is_paid_by_provider = purchase.status == PurchaseStatus.PAID and purchase.charge_amount > 0
    return is_paid_by_provider and not Chargeback.objects.filter(purchase=purchase).exists()


def get_purchase_origin(purchase: Purchase) -> Origin:
    assert purchase.fuel_pass_id, "purchase must be paid"
    return Origin(purchase.fuel_pass_id, Decimal(purchase.litres), purchase.created_at)


@transaction.atomic
def record_chargeback(purchase_id: UUID) -> Chargeback:
    """Undo a purchase: void its unused litres, make the rest a debt, and return its credit part."""
    purchase = Purchase.objects.get(id=purchase_id)
    _require_chargeable(purchase)
    holdings = lock_holdings(get_purchase_origin(purchase), purchase.user_id)
    _require_chargeable(purchase)

    litres_by_holder: dict[User, Decimal] = defaultdict(Decimal)
    for holding in holdings:
        remove_holding(holding, kind=EntryKind.CHARGEBACK, reference_id=purchase.id)
        litres_by_holder[holding.fuel_pass.owner] += holding.litres
    voided_litres = sum(litres_by_holder.values(), ZERO)
    chargeback = Chargeback.objects.create(
        purchase=purchase, voided_litres=voided_litres, owed_litres=purchase.litres - voided_litres
    )
    _charge_buyer(chargeback, litres_by_holder.pop(purchase.user, ZERO))
    for holder, litres in litres_by_holder.items():
        _notify_user(holder, purchase, litres, HOLDER_SMS, {"reason": "received"})
    return chargeback


def _require_chargeable(purchase: Purchase) -> None:
    if not can_charge_back(purchase):
        raise ConflictError("chargeback_refused", "This purchase has no payment to charge back.")


def _charge_buyer(chargeback: Chargeback, voided_litres: Decimal) -> None:
    """`voided_litres` is the part that the buyer still held."""
    purchase, buyer = chargeback.purchase, chargeback.purchase.user
    kind = EntryKind.CHARGEBACK
    if chargeback.owed_litres:
        create_debt(
            owner_id=buyer.id,
            reference_id=purchase.id,
            grade=purchase.grade,
            litres=chargeback.owed_litres,
            kind=kind,
        )
    change_credit(
        user_id=buyer.id, amount=purchase.credit_amount, kind=kind, reference_id=purchase.id
    )
    details = {
        "reason": "owed" if chargeback.owed_litres else "unused",
        "reference": purchase.reference,
        "owedLitres": f"{chargeback.owed_litres:.1f}",
        "returnedCredit": f"{purchase.credit_amount:.2f}",
    }
    _notify_user(buyer, purchase, voided_litres + chargeback.owed_litres, BUYER_SMS, details)
    collect_debts(buyer.id)
    if buyer.is_deleted:
        forfeit_credit(user_id=buyer.id, reference_id=purchase.id)


def _notify_user(
    user: User, purchase: Purchase, litres: Decimal, sms_text: SmsText, details: dict[str, str]
) -> None:
    ActivityEntry.objects.create(
        user=user,
        type=ActivityType.CHARGEBACK,
        ref_id=purchase.id,
        grade=purchase.grade,
        litres=litres,
        details=details,
    )
    text = sms_text.render(
        user.language,
        reference=purchase.reference,
        litres=format_litres(Decimal(purchase.litres) if user == purchase.user else litres),
        grade=purchase.get_grade_display(),
    )
    queue_sms(phone=user.phone, text=text)
    publish_event(user.id, EventType.PASSES)

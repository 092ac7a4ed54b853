"""Litres that an owner owes. Callers hold the owner's lock, unless noted."""

from datetime import timedelta
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import Q, QuerySet, Sum
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.activity.models import ActivityEntry, ActivityType, RefundReason
from zadza.common.errors import ConflictError
from zadza.common.localization import SmsText
from zadza.common.quantities import ZERO, format_litres
from zadza.credits.services import change_credit, forfeit_credit, lock_credit
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.passes.balances import consume_if_spent, create_pass
from zadza.passes.models import Debt, FuelPass

# Litres that come back after their pass has expired stay usable for this long.
EXPIRED_PASS_GRACE_PERIOD = timedelta(days=30)

WRITE_OFF_SMS = SmsText(
    "Zadza: we wrote off the {litres} of {grade} that you owed. You do not have to pay it."
)


def list_outstanding_debts(owner_id: UUID) -> QuerySet[Debt]:
    return Debt.objects.filter(owner_id=owner_id, outstanding_litres__gt=0)


def sum_debts_by_grade(owner_id: UUID) -> list[dict[str, object]]:
    totals = list_outstanding_debts(owner_id).values_list("grade").order_by("grade")
    return [
        {"grade": grade, "litres": litres}
        for grade, litres in totals.annotate(total=Sum("outstanding_litres"))
    ]


def has_debt(owner_id: UUID) -> bool:
    return list_outstanding_debts(owner_id).exists()


def require_no_debt(owner_id: UUID) -> None:
    if has_debt(owner_id):
        raise ConflictError("debt_outstanding", "You owe litres. Pay them in Buy first.")


def create_debt(
    *,
    owner_id: UUID,
    reference_id: UUID,
    grade: str,
    litres: Decimal,
    kind: EntryKind = EntryKind.REDEMPTION,
) -> Debt:
    """Record a debt, or reopen the cancelled one of a corrected fill. Then call `collect_debts`."""
    debt, _ = Debt.objects.update_or_create(
        reference_id=reference_id,
        defaults={
            "owner_id": owner_id,
            "grade": grade,
            "litres": litres,
            "outstanding_litres": ZERO,
        },
    )
    change_debt(debt, litres, kind=kind)
    return debt


def change_debt(
    debt: Debt, litres: Decimal, *, kind: EntryKind, written_off_litres: Decimal = ZERO
) -> None:
    """Add the signed `litres` to what is outstanding."""
    debt.outstanding_litres += litres
    debt.save(update_fields=["outstanding_litres"])
    LedgerEntry.objects.create(
        kind=kind,
        user_id=debt.owner_id,
        reference_id=debt.reference_id,
        grade=debt.grade,
        owed_litres=litres,
        written_off_litres=written_off_litres,
    )


def refund_overpayment(debt: Debt, amount: Decimal) -> None:
    """Give the owner `amount` of credit, by which a payment exceeded the litres that it settled."""
    if not amount:
        return
    change_credit(
        user_id=debt.owner_id,
        amount=amount,
        kind=EntryKind.DEBT_PAYMENT,
        reference_id=debt.reference_id,
    )
    ActivityEntry.objects.create(
        user_id=debt.owner_id,
        type=ActivityType.REFUND,
        ref_id=debt.reference_id,
        grade=debt.grade,
        amount=amount,
        details={"reason": RefundReason.DEBT_OVERPAYMENT},
    )


def cancel_debt(debt: Debt) -> None:
    """Drop the debt of a reversed redemption, and return the credit and other grades it took.

    The caller returns the litres that were recovered in the debt's own grade.
    """
    _return_payments(debt)
    change_debt(debt, -debt.outstanding_litres, kind=EntryKind.REVERSAL)


@transaction.atomic
def write_off_debt(debt_id: UUID) -> Debt:
    """An operator forgives what remains of a debt. This takes the owner's lock itself."""
    lock_users(Debt.objects.get(id=debt_id).owner_id)
    debt = Debt.objects.get(id=debt_id)
    litres = debt.outstanding_litres
    if not litres:
        raise ConflictError("debt_settled", "Nothing is owed on this debt.")
    change_debt(debt, -litres, kind=EntryKind.DEBT_WRITE_OFF, written_off_litres=litres)
    ActivityEntry.objects.create(
        user_id=debt.owner_id,
        type=ActivityType.DEBT_WRITE_OFF,
        ref_id=debt.reference_id,
        grade=debt.grade,
        litres=litres,
    )
    text = WRITE_OFF_SMS.render(
        debt.owner.language, litres=format_litres(litres), grade=debt.get_grade_display()
    )
    queue_sms(phone=debt.owner.phone, text=text)
    publish_event(debt.owner_id, EventType.PASSES)
    return debt


def _return_payments(debt: Debt) -> None:
    kind = EntryKind.DEBT_PAYMENT
    payments = LedgerEntry.objects.filter(reference_id=debt.reference_id, kind=kind)
    # Each return ends with the entry that makes its litres owed again.
    if previous_return := payments.filter(owed_litres__gt=0).order_by("id").last():
        payments = payments.filter(id__gt=previous_return.id)
    totals = payments.aggregate(
        litres=Sum("owed_litres"), credit=Sum("credit", filter=Q(credit__lt=0), default=ZERO)
    )
    if not totals["litres"]:
        return
    for payment in list(payments.exclude(pass_id=None)):
        _return_paid_litres(debt, payment)
    change_credit(
        user_id=debt.owner_id, amount=-totals["credit"], kind=kind, reference_id=debt.reference_id
    )
    _cancel_overpayment_refunds(debt)
    change_debt(debt, -totals["litres"], kind=kind)
    if debt.owner.is_deleted:
        forfeit_credit(user_id=debt.owner_id, reference_id=debt.reference_id)


def _cancel_overpayment_refunds(debt: Debt) -> None:
    """Undo `refund_overpayment`, unless the owner has already spent that credit."""
    refunds = ActivityEntry.objects.filter(
        ref_id=debt.reference_id, details__reason=RefundReason.DEBT_OVERPAYMENT
    )
    amount = refunds.aggregate(amount=Sum("amount", default=ZERO))["amount"]
    if amount <= lock_credit(debt.owner_id).balance:
        change_credit(
            user_id=debt.owner_id,
            amount=-amount,
            kind=EntryKind.DEBT_PAYMENT,
            reference_id=debt.reference_id,
        )
        refunds.delete()


def _return_paid_litres(debt: Debt, payment: LedgerEntry) -> None:
    now = timezone.now()
    source = FuelPass.objects.get(id=str(payment.pass_id))
    expires_at = source.expires_at if source.expires_at > now else now + EXPIRED_PASS_GRACE_PERIOD
    new_pass = create_pass(
        owner_id=debt.owner_id,
        grade=payment.grade,
        litres=-payment.litres,
        cost=-payment.cost,
        expires_at=now if debt.owner.is_deleted else expires_at,
        parent_ids=[source.id],
        kind=EntryKind.DEBT_PAYMENT,
        reference_id=debt.reference_id,
    )
    if new_pass.is_usable:
        consume_if_spent(new_pass)

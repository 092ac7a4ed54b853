"""Litres that an owner owes. Callers hold the owner's lock, unless noted."""

from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.db.models import QuerySet, Sum
from django.utils import timezone

from zadza.accounts.locks import lock_users
from zadza.activity.models import ActivityEntry, ActivityType, RefundReason
from zadza.common.errors import ConflictError
from zadza.common.localization import SmsText
from zadza.common.quantities import ZERO, format_litres
from zadza.credits.services import change_credit
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.passes.models import Debt

WRITE_OFF_SMS = SmsText(
    "Zadza: we wrote off the {litres} of {grade} that you owed. You do not have to pay it."
)


def list_outstanding_debts(owner_id: UUID) -> QuerySet[Debt]:
    return Debt.objects.filter(owner_id=owner_id, outstanding_litres__gt=0)


def list_collectable_debts(owner_id: UUID) -> QuerySet[Debt]:
    """A debt is deferred, and so left out, while the pass of its fill is reserved."""
    deferred_debts = Debt.objects.filter(
        owner_id=owner_id,
        fuel_pass__owner_id=owner_id,
        fuel_pass__reservation__expires_at__gt=timezone.now(),
    )
    return list_outstanding_debts(owner_id).exclude(id__in=deferred_debts)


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
    pass_id: UUID | None = None,
    filled_at: datetime | None = None,
    kind: EntryKind = EntryKind.REDEMPTION,
) -> Debt:
    """Record a debt, or reopen the cancelled one of a corrected fill. Then call `collect_debts`."""
    debt, _ = Debt.objects.update_or_create(
        reference_id=reference_id,
        defaults={
            "owner_id": owner_id,
            "fuel_pass_id": pass_id,
            "filled_at": filled_at,
            "grade": grade,
            "litres": litres,
            "outstanding_litres": ZERO,
        },
    )
    change_debt(debt, litres, kind=kind)
    return debt


def change_debt(
    debt: Debt,
    litres: Decimal,
    *,
    kind: EntryKind,
    written_off_litres: Decimal = ZERO,
    priced_at: datetime | None = None,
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
        priced_at=priced_at,
    )


def refund_overpayment(debt: Debt, amount: Decimal, *, grade: str) -> None:
    """Give the owner `amount` of credit, by which a payment in `grade` exceeded what it settled."""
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
        grade=grade,
        amount=amount,
        details={"reason": RefundReason.DEBT_OVERPAYMENT},
    )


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

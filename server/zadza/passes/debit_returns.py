"""Returns what a fill or its debt took from an owner. Callers hold the owner's lock."""

from datetime import timedelta
from decimal import Decimal
from functools import partial

from django.db.models import Q, Sum
from django.dispatch import Signal
from django.utils import timezone

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, RefundReason
from zadza.common.quantities import ZERO, calculate_cost_share
from zadza.credits.services import change_credit, forfeit_credit, lock_credit
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.balances import consume_if_spent, create_pass, restore_fraction, restore_litres
from zadza.passes.debts import change_debt
from zadza.passes.expiry import reopen_expired_pass
from zadza.passes.models import Debt, FuelPass, PassStatus

# Litres that come back after their pass has expired stay usable for this long.
EXPIRED_PASS_GRACE_PERIOD = timedelta(days=30)

# Sent with an assigned `fuel_pass` and the `litres` that a cancelled debt returned to it.
driver_pass_restored = Signal()


def cancel_debt(debt: Debt) -> None:
    """Drop the debt of a reversed redemption, and return the credit and other grades it took.

    The caller returns the litres that were recovered in the debt's own grade.
    """
    _return_payments(debt)
    change_debt(debt, -debt.outstanding_litres, kind=EntryKind.REVERSAL)


def return_debit(
    debit: LedgerEntry,
    owner: User,
    *,
    kind: EntryKind,
    cost_deduction: Decimal = ZERO,
    recharged_litres: Decimal = ZERO,
) -> FuelPass:
    """Put the litres back on their pass if it is still the owner's, or else on a new one.

    If the pass has expired, they go on a new pass with a grace period, except for the
    `recharged_litres` that the caller debits again and any that were taken after the expiry.
    Return the pass that has the `recharged_litres`.
    """
    [source] = FuelPass.objects.filter(id__in=[debit.pass_id]).lock_rows()
    litres, cost = -debit.litres, -debit.cost - cost_deduction
    restored_litres = litres
    if source.expires_at <= timezone.now() and not owner.is_deleted:
        restored_litres = min(litres, recharged_litres + _sum_debits_after_expiry(debit, source))
    restored_cost = calculate_cost_share(cost, litres=restored_litres, total_litres=litres)
    create_replacement = partial(
        create_pass,
        owner_id=owner.id,
        grade=debit.grade,
        parent_ids=[source.id],
        kind=kind,
        reference_id=debit.reference_id,
    )
    passes = []
    if restored_litres and _is_restorable(source, owner):
        if source.status == PassStatus.EXPIRED:
            reopen_expired_pass(source)
        elif source.status == PassStatus.CONSUMED:
            restore_fraction(source)
        restore_litres(
            source, restored_litres, restored_cost, kind=kind, reference_id=debit.reference_id
        )
        passes.append(source)
    elif restored_litres:
        expires_at = timezone.now() if owner.is_deleted else source.expires_at
        passes.append(
            create_replacement(litres=restored_litres, cost=restored_cost, expires_at=expires_at)
        )
    if restored_litres < litres:
        grace_pass = create_replacement(
            litres=litres - restored_litres,
            cost=cost - restored_cost,
            expires_at=timezone.now() + EXPIRED_PASS_GRACE_PERIOD,
        )
        passes.append(grace_pass)
    for fuel_pass in passes:
        if fuel_pass.is_usable:
            consume_if_spent(fuel_pass)
        if debit.kind != EntryKind.REDEMPTION and fuel_pass.is_assigned and fuel_pass.is_usable:
            driver_pass_restored.send(FuelPass, fuel_pass=fuel_pass, litres=litres)
    return passes[0]


def _is_restorable(fuel_pass: FuelPass, owner: User) -> bool:
    restorable_statuses = (PassStatus.ACTIVE, PassStatus.CONSUMED, PassStatus.EXPIRED)
    is_owned = not owner.is_deleted and fuel_pass.owner_id == owner.id
    return is_owned and fuel_pass.status in restorable_statuses


def _sum_debits_after_expiry(debit: LedgerEntry, source: FuelPass) -> Decimal:
    """Return the net litres that the redemption of `debit` took after `source.expires_at`."""
    entries = LedgerEntry.objects.filter(
        reference_id=debit.reference_id, pass_id=source.id, created_at__gte=source.expires_at
    )
    return max(-entries.aggregate(litres=Sum("litres", default=ZERO))["litres"], ZERO)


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
    debits = list(payments.exclude(pass_id=None).order_by("id"))
    overpayments = list(payments.filter(credit__gt=0).order_by("id"))
    change_credit(
        user_id=debt.owner_id, amount=-totals["credit"], kind=kind, reference_id=debt.reference_id
    )
    # Credit that is already spent lowers the cost of the litres, so no refund returns it twice.
    spent_amount = _cancel_overpayment_refunds(debt, overpayments)
    for debit in debits:
        deduction = min(spent_amount, -debit.cost)
        return_debit(debit, debt.owner, kind=kind, cost_deduction=deduction)
        spent_amount -= deduction
    change_debt(debt, -totals["litres"], kind=kind)
    if debt.owner.is_deleted:
        forfeit_credit(user_id=debt.owner_id, reference_id=debt.reference_id)


def _cancel_overpayment_refunds(debt: Debt, overpayments: list[LedgerEntry]) -> Decimal:
    """Undo `refund_overpayment`, or return the amount if the owner has already spent it."""
    amount = sum((entry.credit for entry in overpayments), ZERO)
    if not amount or amount > lock_credit(debt.owner_id).balance:
        return amount
    change_credit(
        user_id=debt.owner_id,
        amount=-amount,
        kind=EntryKind.DEBT_PAYMENT,
        reference_id=debt.reference_id,
    )
    ActivityEntry.objects.filter(
        ref_id=debt.reference_id,
        details__reason=RefundReason.DEBT_OVERPAYMENT,
        at__gte=overpayments[0].created_at,
    ).delete()
    return ZERO

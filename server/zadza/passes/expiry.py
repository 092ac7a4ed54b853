from collections import defaultdict
from collections.abc import Sequence
from datetime import date, timedelta
from decimal import Decimal
from functools import partial

from django.db.models import Q, Sum
from django.utils import timezone

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.batches import process_in_batches
from zadza.common.localization import SmsText
from zadza.common.quantities import ZERO, format_litres
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.models import Priority
from zadza.notifications.sms import queue_sms
from zadza.passes.balances import close_pass, restore_litres
from zadza.passes.models import FuelPass, PassStatus

REMINDER_DAYS = [7, 30]

REMINDER_SMS = SmsText("Zadza: {litres} of your {grade} expires on {date}. Use it before then.")


def expire_due_passes() -> None:
    due_passes = FuelPass.objects.filter(status=PassStatus.ACTIVE, expires_at__lte=timezone.now())
    process_in_batches(due_passes.filter_unreserved().order_by("expires_at"), _expire_batch)


def _expire_batch(passes: Sequence[FuelPass]) -> None:
    for fuel_pass in passes:
        expire_pass(fuel_pass)


def expire_pass(fuel_pass: FuelPass) -> None:
    litres, _ = close_pass(
        fuel_pass, PassStatus.EXPIRED, kind=EntryKind.EXPIRY, reference_id=fuel_pass.id
    )
    ActivityEntry.objects.create(
        user_id=fuel_pass.owner_id,
        type=ActivityType.EXPIRY,
        ref_id=fuel_pass.id,
        grade=fuel_pass.grade,
        litres=litres,
        at=fuel_pass.expires_at,
    )
    publish_event(fuel_pass.owner_id, EventType.PASSES)


def sum_expired_balance(fuel_pass: FuelPass) -> tuple[Decimal, Decimal]:
    """Return the litres and cost that the pass held when it expired."""
    entries = LedgerEntry.objects.filter(pass_id=fuel_pass.id, kind=EntryKind.EXPIRY)
    totals = entries.aggregate(litres=Sum("litres", default=ZERO), cost=Sum("cost", default=ZERO))
    return -totals["litres"], -totals["cost"]


def reopen_expired_pass(fuel_pass: FuelPass) -> None:
    """Undo `expire_pass`, for an offline redemption from before the expiry."""
    litres, cost = sum_expired_balance(fuel_pass)
    restore_litres(fuel_pass, litres, cost, kind=EntryKind.EXPIRY, reference_id=fuel_pass.id)
    ActivityEntry.objects.filter(type=ActivityType.EXPIRY, ref_id=fuel_pass.id).delete()


def send_due_reminders() -> None:
    """Remind each owner once at 30 days and once at 7. The nearer reminder goes first."""
    for days in REMINDER_DAYS:
        due_passes = FuelPass.objects.filter_usable().filter(
            Q(reminder_days=None) | Q(reminder_days__gt=days),
            expires_at__lte=timezone.now() + timedelta(days=days),
        )
        due_passes = due_passes.select_related("owner").order_by("owner_id", "expires_at")
        process_in_batches(due_passes, partial(_remind_batch, days=days))


def _remind_batch(passes: Sequence[FuelPass], *, days: int) -> None:
    """The portions of a split or bulk send expire together, and share one message."""
    FuelPass.objects.filter(id__in=[row.id for row in passes]).update(reminder_days=days)
    litres_by_reminder: dict[tuple[User, str, date], Decimal] = defaultdict(Decimal)
    for row in passes:
        reminder = (row.owner, row.get_grade_display(), timezone.localdate(row.expires_at))
        litres_by_reminder[reminder] += row.remaining_litres
    for (owner, grade, expiry_date), litres in litres_by_reminder.items():
        text = REMINDER_SMS.render(
            owner.language,
            grade=grade,
            litres=format_litres(litres),
            date=f"{expiry_date:%d/%m/%Y}",
        )
        queue_sms(phone=owner.phone, text=text, priority=Priority.BULK)

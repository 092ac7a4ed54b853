from collections.abc import Callable
from datetime import timedelta
from functools import partial

from django.db import transaction
from django.db.models import Q, Sum
from django.utils import timezone

from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.quantities import format_litres
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import SmsTemplate, queue_sms
from zadza.passes.balances import close_pass, restore_litres
from zadza.passes.models import FuelPass, FuelPassQuerySet, PassStatus

BATCH_SIZE = 200
REMINDER_DAYS = [7, 30]

REMINDER_SMS = SmsTemplate(
    en="Zadza: your {grade} pass with {litres} left expires on {date}. Use it before then.",
    sn="Zadza: pasi yako ye{grade} ine {litres} inopera musi wa{date}. Ishandise isati yapera.",
    nd="Zadza: ipasi yakho ye{grade} ele-{litres} iphela mhlaka {date}. Isebenzise ingakapheli.",
)


def expire_due_passes() -> None:
    due_passes = FuelPass.objects.filter(status=PassStatus.ACTIVE, expires_at__lte=timezone.now())
    _process_in_batches(due_passes, expire_pass)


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


def reopen_expired_pass(fuel_pass: FuelPass) -> None:
    """Undo `expire_pass`, for an offline redemption from before the expiry."""
    expired = LedgerEntry.objects.filter(pass_id=fuel_pass.id, kind=EntryKind.EXPIRY).aggregate(
        litres=Sum("litres"), cost=Sum("cost")
    )
    restore_litres(
        fuel_pass,
        -expired["litres"],
        -expired["cost"],
        kind=EntryKind.EXPIRY,
        reference_id=fuel_pass.id,
    )
    ActivityEntry.objects.filter(type=ActivityType.EXPIRY, ref_id=fuel_pass.id).delete()


def send_due_reminders() -> None:
    """Remind each owner once at 30 days and once at 7. The nearer reminder goes first."""
    for days in REMINDER_DAYS:
        due_passes = FuelPass.objects.filter_usable().filter(
            Q(reminder_days=None) | Q(reminder_days__gt=days),
            expires_at__lte=timezone.now() + timedelta(days=days),
        )
        _process_in_batches(due_passes.select_related("owner"), partial(_send_reminder, days=days))


def _send_reminder(fuel_pass: FuelPass, *, days: int) -> None:
    fuel_pass.reminder_days = days
    fuel_pass.save(update_fields=["reminder_days"])
    text = REMINDER_SMS.render(
        fuel_pass.owner.language,
        grade=fuel_pass.get_grade_display(),
        litres=format_litres(fuel_pass.remaining_litres),
        date=f"{timezone.localtime(fuel_pass.expires_at):%d/%m/%Y}",
    )
    queue_sms(phone=fuel_pass.owner.phone, text=text)


def _process_in_batches(passes: FuelPassQuerySet, process: Callable[[FuelPass], None]) -> None:
    """Call `process`, which must take a pass out of `passes`, until none is left.

    Locked rows are skipped, so concurrent runs share the work and never wait for a user.
    """
    lockable_passes = passes.select_for_update(no_key=True, skip_locked=True, of=["self"])
    while True:
        with transaction.atomic():
            batch = list(lockable_passes.order_by("expires_at")[:BATCH_SIZE])
            for fuel_pass in batch:
                process(fuel_pass)
        if len(batch) < BATCH_SIZE:
            return

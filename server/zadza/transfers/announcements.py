"""The activity entries, SMS and live events of a transfer."""

from textwrap import shorten

from django.utils import timezone

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.localization import SmsText
from zadza.common.quantities import format_litres
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.transfers.models import Transfer, TransferStatus
from zadza.transfers.sms_limits import has_outcome_sms_capacity

MAX_SMS_NAME_LENGTH = 30

# The link comes last, where no punctuation can join it.
INVITATION_SMS = SmsText("Zadza: {name} sent you {litres} of {grade}. Claim it by {date}: {url}")
OUTCOME_SMS = {
    TransferStatus.CLAIMED: SmsText("Zadza: {name} claimed the {litres} of {grade} that you sent."),
    TransferStatus.DECLINED: SmsText(
        "Zadza: {name} declined your {litres} of {grade}. It is back in your passes."
    ),
    TransferStatus.EXPIRED: SmsText(
        "Zadza: nobody claimed your {litres} of {grade} in time. It is back in your passes."
    ),
}


def announce_transfer(transfer: Transfer) -> None:
    # No counterparty until the claim: it would tell a sender whose account a number is.
    _record_activity(transfer, transfer.sender, ActivityType.SEND)
    addressee = _find_addressee(transfer)
    if transfer.to_phone:
        text = INVITATION_SMS.render(
            (addressee or transfer.sender).language,
            date=f"{timezone.localtime(transfer.expires_at):%d/%m}",
            url=transfer.claim_url,
            **_build_sms_values(transfer, transfer.sender),
        )
        queue_sms(phone=transfer.to_phone, text=text)
    _publish_events(transfer, addressee)


def announce_outcome(transfer: Transfer) -> None:
    sender, recipient = transfer.sender, transfer.recipient
    if recipient and transfer.status == TransferStatus.CLAIMED:
        _record_activity(transfer, recipient, ActivityType.RECEIVE, counterparty=sender)
        send_entry = ActivityEntry.objects.filter(type=ActivityType.SEND, ref_id=transfer.id)
        send_entry.update(counterparty=recipient)
    else:
        _record_activity(
            transfer, sender, ActivityType.RETURN, counterparty=recipient, reason=transfer.status
        )
    template = OUTCOME_SMS.get(transfer.current_status)
    if template and has_outcome_sms_capacity(sender.id):
        text = template.render(sender.language, **_build_sms_values(transfer, recipient))
        queue_sms(phone=sender.phone, text=text)
    _publish_events(transfer, recipient or _find_addressee(transfer))


def _find_addressee(transfer: Transfer) -> User | None:
    return User.objects.filter(phone=transfer.to_phone).first() if transfer.to_phone else None


def _record_activity(
    transfer: Transfer,
    user: User,
    activity_type: ActivityType,
    *,
    counterparty: User | None = None,
    **details: str,
) -> None:
    ActivityEntry.objects.create(
        user=user,
        type=activity_type,
        ref_id=transfer.id,
        grade=transfer.fuel_pass.grade,
        litres=transfer.litres,
        counterparty=counterparty,
        details=details,
    )


def _build_sms_values(transfer: Transfer, person: User | None) -> dict[str, str]:
    return {
        "name": format_sms_name(person) if person else "",
        "litres": format_litres(transfer.litres),
        "grade": transfer.fuel_pass.get_grade_display(),
    }


def format_sms_name(user: User) -> str:
    name = shorten(user.display_name, MAX_SMS_NAME_LENGTH, placeholder="")
    return name or user.phone or ""


def _publish_events(transfer: Transfer, other_user: User | None) -> None:
    for user in filter(None, [transfer.sender, other_user]):
        publish_event(user.id, EventType.TRANSFER, transferId=transfer.id)

"""The SMS and live events of a transfer."""

from textwrap import shorten

from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.localization import SmsText
from zadza.common.quantities import format_litres
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.sms import queue_sms
from zadza.transfers.models import EndReason, Transfer, TransferStatus
from zadza.transfers.sms_limits import has_outcome_sms_capacity

MAX_SMS_NAME_LENGTH = 30

# The link comes last, where no punctuation can join it.
INVITATION_SMS = SmsText("Zadza: {name} sent you {litres} of {grade}. Claim it by {date}: {url}")
SMS_BY_STATUS = {
    TransferStatus.CLAIMED: SmsText("Zadza: {name} claimed the {litres} of {grade} that you sent."),
    TransferStatus.DECLINED: SmsText(
        "Zadza: {name} declined your {litres} of {grade}. It is back in your passes."
    ),
    TransferStatus.EXPIRED: SmsText(
        "Zadza: nobody claimed your {litres} of {grade}. It is back in your passes."
    ),
}
SMS_BY_END_REASON: dict[str, SmsText] = {
    EndReason.DEBT: SmsText(
        "Zadza: we cancelled the {litres} of {grade} that you were sending, to pay litres "
        "that you owe. See Activity in the app."
    ),
    EndReason.PASS_EXPIRED: SmsText(
        "Zadza: nobody claimed your {litres} of {grade}, and the pass has now expired."
    ),
    EndReason.RECIPIENT_DELETED: SmsText(
        "Zadza: the person you sent {litres} of {grade} to has closed their account. It is "
        "back in your passes."
    ),
    EndReason.SUPPORT: SmsText(
        "Zadza: support cancelled the {litres} of {grade} that you were sending. See Activity in "
        "the app."
    ),
}
LINK_DECLINED_SMS = SmsText(
    "Zadza: your link for {litres} of {grade} was declined. It is back in your passes."
)


def notify_send(transfer: Transfer) -> None:
    addressee = _find_addressee(transfer)
    if transfer.to_phone:
        text = INVITATION_SMS.render(
            addressee.language if addressee else transfer.language or transfer.sender.language,
            date=f"{timezone.localtime(transfer.expires_at):%d/%m %H:%M}",
            url=transfer.claim_url,
            **_build_sms_values(transfer, transfer.sender),
        )
        queue_sms(phone=transfer.to_phone, text=text)
    _publish_events(transfer, addressee)


def notify_outcome(transfer: Transfer) -> None:
    sender = transfer.sender
    sms = _choose_outcome_sms(transfer)
    if sms and has_outcome_sms_capacity(sender.id):
        values = _build_sms_values(transfer, transfer.disclosed_recipient)
        queue_sms(phone=sender.phone, text=sms.render(sender.language, **values))
    _publish_events(transfer, transfer.recipient or _find_addressee(transfer))


def format_sms_name(user: User) -> str:
    name = shorten(user.display_name, MAX_SMS_NAME_LENGTH, placeholder="")
    return name or user.phone or ""


def _choose_outcome_sms(transfer: Transfer) -> SmsText | None:
    if transfer.current_end_reason:
        return SMS_BY_END_REASON[transfer.current_end_reason]
    if transfer.recipient and not transfer.disclosed_recipient:
        return LINK_DECLINED_SMS
    return SMS_BY_STATUS.get(transfer.current_status)


def _find_addressee(transfer: Transfer) -> User | None:
    return User.objects.filter(phone=transfer.to_phone).first() if transfer.to_phone else None


def _build_sms_values(transfer: Transfer, person: User | None) -> dict[str, str]:
    return {
        "name": format_sms_name(person) if person else "",
        "litres": format_litres(transfer.litres),
        "grade": transfer.fuel_pass.get_grade_display(),
    }


def _publish_events(transfer: Transfer, other_user: User | None) -> None:
    for user in filter(None, [transfer.sender, other_user]):
        publish_event(user.id, EventType.TRANSFER, transferId=transfer.id)

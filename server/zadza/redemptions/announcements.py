"""Tells owners, attendants and stations about new redemptions, outside the request."""

from collections import defaultdict
from collections.abc import Sequence

from django.template.loader import render_to_string

from zadza.accounts.models import User
from zadza.common.batches import process_in_batches
from zadza.common.quantities import ZERO, format_litres
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.mail import queue_mail
from zadza.notifications.sms import SmsTemplate, queue_sms
from zadza.redemptions.models import Redemption, RedemptionStatus, Resolution
from zadza.stations.models import Station

RECEIPT_SMS = SmsTemplate(
    en="Zadza: {litres} {grade} filled at {station}. {balance} left on this pass.",
    sn="Zadza: {litres} ye{grade} yadirwa pa{station}. Pasi iyi yasara ne{balance}.",
    nd="Zadza: kuthelwe {litres} ye{grade} e{station}. Kusele {balance} kule ipasi.",
)
DEBT_SMS = SmsTemplate(
    en="Zadza: your pass could not cover {litres} {grade} filled at {station}. "
    "We take it from your other {grade} passes.",
    sn="Zadza: pasi yako haina kukwana {litres} ye{grade} yakadirwa pa{station}. "
    "Tichaibvisa pane mamwe mapasi ako e{grade}.",
    nd="Zadza: ipasi yakho ayenelanga {litres} ye{grade} ethelwe e{station}. "
    "Sizayithatha kwamanye amapasi akho e{grade}.",
)
CHARGE_SMS = SmsTemplate(
    en="Zadza: after a review, we charged you for {litres} {grade} filled at {station}.",
    sn="Zadza: mushure mekuongorora, takubvisira {litres} ye{grade} yakadirwa pa{station}.",
    nd="Zadza: ngemva kokuhlola, sikudonsele {litres} ye{grade} ethelwe e{station}.",
)


def send_charge_sms(redemption: Redemption, owner: User) -> None:
    queue_sms(phone=owner.phone, text=_render_sms(CHARGE_SMS, redemption, owner.language))


def send_announcements() -> None:
    redemptions = Redemption.objects.filter(is_announced=False).order_by("synced_at")
    process_in_batches(redemptions.select_related("owner", "station", "fuel_pass"), _announce_batch)


def _announce_batch(redemptions: Sequence[Redemption]) -> None:
    Redemption.objects.filter(id__in=[row.id for row in redemptions]).update(is_announced=True)
    conflicts_by_station = defaultdict(list)
    for redemption in sorted(redemptions, key=lambda row: row.redeemed_at):
        if redemption.status == RedemptionStatus.REJECTED_CONFLICT:
            conflicts_by_station[redemption.station].append(redemption)
            publish_event(redemption.attendant_id, EventType.CONFLICT, redemptionId=redemption.id)
        if redemption.owner:
            _notify_owner(redemption, redemption.owner)
            _notify_driver(redemption, redemption.owner.language)
    for station, conflicts in conflicts_by_station.items():
        _mail_conflicts(station, conflicts)


def _render_sms(template: SmsTemplate, redemption: Redemption, language: str) -> str:
    return template.render(
        language,
        litres=format_litres(redemption.litres),
        grade=redemption.get_grade_display(),
        station=redemption.station.name,
        balance=format_litres(redemption.remaining_litres or ZERO),
    )


def _notify_owner(redemption: Redemption, owner: User) -> None:
    ids = {"redemptionId": redemption.id, "passId": redemption.fuel_pass_id}
    if redemption.status == RedemptionStatus.ACCEPTED:
        publish_event(owner.id, EventType.REDEMPTION, **ids)
        if owner.sms_receipts:
            queue_sms(phone=owner.phone, text=_render_sms(RECEIPT_SMS, redemption, owner.language))
    elif redemption.resolution == Resolution.CHARGED:
        publish_event(owner.id, EventType.CONFLICT, **ids)
        queue_sms(phone=owner.phone, text=_render_sms(DEBT_SMS, redemption, owner.language))


def _notify_driver(redemption: Redemption, language: str) -> None:
    """A driver has no other way to see the balance, so the owner's `sms_receipts` is ignored."""
    fuel_pass = redemption.fuel_pass
    if fuel_pass and fuel_pass.is_assigned and redemption.status == RedemptionStatus.ACCEPTED:
        queue_sms(phone=fuel_pass.driver_phone, text=_render_sms(RECEIPT_SMS, redemption, language))


def _mail_conflicts(station: Station, conflicts: Sequence[Redemption]) -> None:
    queue_mail(
        to=station.contact_email,
        subject=f"Zadza: conflicting fills at {station.name}",
        body=render_to_string(
            "redemptions/conflict_mail.txt", {"station": station, "conflicts": conflicts}
        ),
    )

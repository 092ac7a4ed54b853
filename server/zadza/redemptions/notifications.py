"""Tells owners, code holders, attendants and stations about redemptions."""

from collections import defaultdict
from collections.abc import Sequence
from decimal import Decimal

from django.template.loader import render_to_string

from zadza.accounts.models import User
from zadza.common.crockford import format_code
from zadza.common.localization import SmsText
from zadza.common.quantities import ZERO, format_litres, format_money
from zadza.fleets.driver_fills import find_code_holder
from zadza.fleets.models import Recipient
from zadza.notifications.events import EventType, publish_event
from zadza.notifications.mail import queue_mail
from zadza.notifications.models import Priority
from zadza.notifications.sms import queue_sms, queue_sms_batch
from zadza.passes.models import Debt, FuelPass
from zadza.redemptions.models import ConflictReason, Redemption, RedemptionMode, RedemptionStatus
from zadza.stations.models import Station

RECEIPT_SMS = SmsText("Zadza: {litres} {grade} filled at {station}. {balance} left on this pass.")
HOLDER_USE_SMS = SmsText("Zadza: {name} used {litres} {grade} at {station}. {balance} left.")
SAVING_SMS = SmsText("Pump {value}, cost {cost}: {difference} saved.")
LOSS_SMS = SmsText("Pump {value}, cost {cost}: {difference} more.")
NEXT_CODE_SMS = SmsText("Next code {code}.")
SHORTFALL_SMS = SmsText("Zadza: your pass could not cover {litres} {grade} filled at {station}.")
IN_USE_SMS = SmsText(
    "Zadza: a fill of {litres} {grade} at {station} reached us "
    "while your pass was in use at another pump."
)
CHARGE_SMS = SmsText(
    "Zadza: after a review, we charged you for {litres} {grade} filled at {station}."
)
OWED_SMS = SmsText("You still owe {litres}.")
SETTLED_SMS = SmsText("Your passes or credit paid for it.")
CORRECTION_SMS = SmsText(
    "Zadza: the {grade} fill at {station} was corrected from {previous} to {litres}."
)
REVERSAL_SMS = SmsText(
    "Zadza: the fill of {litres} {grade} at {station} was reversed, and is not charged."
)
BALANCE_SMS = SmsText("{balance} left on this pass.")


def notify_of_new_redemptions(redemptions: Sequence[Redemption]) -> None:
    owner_messages = []
    conflicts_by_station = defaultdict(list)
    for redemption in redemptions:
        if redemption.status == RedemptionStatus.REJECTED_CONFLICT:
            conflicts_by_station[redemption.station].append(redemption)
            publish_event(redemption.attendant_id, EventType.CONFLICT, redemptionId=redemption.id)
        owner = redemption.charged_owner
        if owner is None:
            continue
        ids = {"redemptionId": redemption.id, "passId": redemption.fuel_pass_id}
        fuel_pass = redemption.fuel_pass
        holder = find_code_holder(fuel_pass) if fuel_pass else None
        if redemption.status == RedemptionStatus.REJECTED_CONFLICT:
            publish_event(owner.id, EventType.CONFLICT, **ids)
            is_in_use = redemption.conflict_reason == ConflictReason.PASS_IN_USE
            template = IN_USE_SMS if is_in_use else SHORTFALL_SMS
            owner_messages.append((owner.phone, _render_debt(template, redemption, owner)))
            if holder and fuel_pass and is_in_use:
                text = _render_text(IN_USE_SMS, redemption, holder.sms_language)
                _send_holder_sms(holder, text, fuel_pass)
            continue
        publish_event(owner.id, EventType.REDEMPTION, **ids)
        balance = redemption.remaining_litres or ZERO
        if owner.sms_receipts:
            owner_messages.append(
                (owner.phone, _render_receipt(redemption, owner, holder, balance))
            )
        if holder and fuel_pass:
            text = _render_text(
                RECEIPT_SMS, redemption, holder.sms_language, balance=format_litres(balance)
            )
            _send_holder_sms(holder, text, fuel_pass)
    queue_sms_batch(owner_messages)
    for station, conflicts in conflicts_by_station.items():
        _mail_conflicts(station, conflicts)


def notify_of_charge(redemption: Redemption, owner: User) -> None:
    publish_event(owner.id, EventType.PASSES)
    queue_sms(phone=owner.phone, text=_render_debt(CHARGE_SMS, redemption, owner))


def notify_of_reversal(redemption: Redemption, owner: User | None, *, was_accepted: bool) -> None:
    """`owner` is whom the redemption had charged."""
    _notify_of_change(REVERSAL_SMS, redemption, owner, was_accepted=was_accepted)


def notify_of_correction(
    redemption: Redemption, previous_litres: Decimal, *, was_accepted: bool
) -> None:
    _notify_of_change(
        CORRECTION_SMS,
        redemption,
        redemption.charged_owner,
        was_accepted=was_accepted,
        previous=format_litres(previous_litres),
    )


def _notify_of_change(
    template: SmsText,
    redemption: Redemption,
    owner: User | None,
    *,
    was_accepted: bool,
    **values: str,
) -> None:
    """Text whoever got the receipt. A debt is texted even to an owner who wants no receipts."""
    publish_event(redemption.attendant_id, EventType.CONFLICT, redemptionId=redemption.id)
    if owner is None:
        return
    publish_event(owner.id, EventType.PASSES)
    text = _render_text(template, redemption, owner.language, **values)
    if redemption.status == RedemptionStatus.REJECTED_CONFLICT:
        queue_sms(phone=owner.phone, text=_render_debt(template, redemption, owner, **values))
    elif owner.sms_receipts or not was_accepted:
        queue_sms(phone=owner.phone, text=text)

    holder = Recipient.objects.filter(fills__redemption=redemption).first()
    is_online = redemption.mode == RedemptionMode.ONLINE
    if holder and (is_online or was_accepted or redemption.status == RedemptionStatus.ACCEPTED):
        fuel_pass = FuelPass.objects.get(redemptions=redemption)
        text = _render_text(template, redemption, holder.sms_language, **values)
        if fuel_pass.is_assigned:
            balance = format_litres(fuel_pass.remaining_litres if fuel_pass.is_usable else ZERO)
            text += " " + BALANCE_SMS.render(holder.sms_language, balance=balance)
        _send_holder_sms(holder, text, fuel_pass)


def _send_holder_sms(holder: Recipient, text: str, fuel_pass: FuelPass) -> None:
    """The holder has no other way to get the next code, so `sms_receipts` does not apply."""
    if fuel_pass.is_assigned and fuel_pass.is_usable:
        text += " " + NEXT_CODE_SMS.render(
            holder.sms_language, code=format_code(fuel_pass.short_code)
        )
    queue_sms(phone=holder.phone, text=text, priority=Priority.DRIVER_CODE)


def _render_text(template: SmsText, redemption: Redemption, language: str, **values: str) -> str:
    return template.render(
        language,
        litres=format_litres(redemption.litres),
        grade=redemption.get_grade_display(),
        station=redemption.station.name,
        **values,
    )


def _render_receipt(
    redemption: Redemption, owner: User, holder: Recipient | None, balance: Decimal
) -> str:
    template, values = (HOLDER_USE_SMS, {"name": holder.name}) if holder else (RECEIPT_SMS, {})
    text = _render_text(
        template, redemption, owner.language, balance=format_litres(balance), **values
    )
    pump_value, cost = redemption.pump_value or ZERO, redemption.cost or ZERO
    comparison = (SAVING_SMS if pump_value >= cost else LOSS_SMS).render(
        owner.language,
        value=format_money(pump_value),
        cost=format_money(cost),
        difference=format_money(abs(pump_value - cost)),
    )
    return f"{text} {comparison}"


def _render_debt(template: SmsText, redemption: Redemption, owner: User, **values: str) -> str:
    owed_litres = Debt.objects.get(reference_id=redemption.id).outstanding_litres
    outcome = (OWED_SMS if owed_litres else SETTLED_SMS).render(
        owner.language, litres=format_litres(owed_litres)
    )
    return f"{_render_text(template, redemption, owner.language, **values)} {outcome}"


def _mail_conflicts(station: Station, conflicts: Sequence[Redemption]) -> None:
    queue_mail(
        to=station.contact_email,
        subject=f"Zadza: conflicting fills at {station.name}",
        body=render_to_string(
            "redemptions/conflict_mail.txt", {"station": station, "conflicts": conflicts}
        ),
    )

"""A connected station's look-up, and a fill that is recorded at once."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.common.errors import ConflictError
from zadza.common.quantities import MIN_LITRES
from zadza.fleets.driver_fills import DriverTerms
from zadza.passes.models import FuelPass, Reservation
from zadza.passes.reservations import RESERVATION_LIFETIME, delete_reservation, set_reservation
from zadza.redemptions.code_facts import CodeFacts, lock_code_facts
from zadza.redemptions.code_reader import normalize_pass_code, read_pass_code
from zadza.redemptions.limits import LimitSource
from zadza.redemptions.models import Redemption, RedemptionMode
from zadza.redemptions.online_rules import find_online_refusal
from zadza.redemptions.pass_codes import hash_code_text
from zadza.redemptions.recording import RedemptionWriter, build_redemption
from zadza.redemptions.selectors import list_used_ids
from zadza.redemptions.station_attendants import StationAttendant
from zadza.stations.prices import find_price


@dataclass(frozen=True)
class Lookup:
    fuel_pass: FuelPass
    available_litres: Decimal
    limited_by: LimitSource
    driver_terms: DriverTerms | None
    price_per_litre: Decimal | None
    reserved_until: datetime

    @property
    def requires_odometer(self) -> bool:
        return self.driver_terms is not None and self.driver_terms.requires_odometer


def look_up_pass(
    attendant: StationAttendant, *, pass_code: str, redemption_id: UUID | None = None
) -> Lookup:
    """Verify a code, and reserve its pass for the attendant."""
    code = read_pass_code(pass_code, attendant.user_id)
    with transaction.atomic():
        facts = lock_code_facts(code, attendant.user_id, at=timezone.now())
        require_fillable(facts, attendant)
        reservation = _reserve_pass(facts, attendant, redemption_id)
    balance_limit = (facts.fuel_pass.remaining_litres, LimitSource.BALANCE)
    available_litres, limited_by = min([balance_limit, *facts.limits.list_limits()])
    return Lookup(
        fuel_pass=facts.fuel_pass,
        available_litres=available_litres,
        limited_by=limited_by,
        driver_terms=facts.limits.driver_terms,
        price_per_litre=find_price(facts.fuel_pass.grade, reservation.created_at),
        reserved_until=reservation.expires_at,
    )


def require_fillable(facts: CodeFacts, attendant: StationAttendant) -> None:
    now = timezone.now()
    if refusal := find_online_refusal(facts, attendant, litres=MIN_LITRES, filled_at=None, now=now):
        raise refusal


def redeem_online(
    attendant: StationAttendant,
    *,
    id: UUID,
    pass_code: str,
    litres: Decimal,
    odometer_km: int | None = None,
) -> Redemption:
    """Record a redemption, or return the one that already has this `id`."""
    if list_used_ids([id]):
        return _get_repeated_redemption(attendant, id, pass_code, litres)
    code = read_pass_code(pass_code, attendant.user_id)
    with transaction.atomic():
        facts = lock_code_facts(code, attendant.user_id, at=timezone.now())
        # A simultaneous repeat can have committed while this request waited for the locks.
        if list_used_ids([id]):
            return _get_repeated_redemption(attendant, id, pass_code, litres)
        now = timezone.now()
        if refusal := find_online_refusal(facts, attendant, litres=litres, filled_at=now, now=now):
            raise refusal
        driver_terms = facts.limits.driver_terms
        if driver_terms and driver_terms.requires_odometer and odometer_km is None:
            raise ConflictError("odometer_required", "Enter the vehicle’s odometer reading.")

        redemption = build_redemption(
            attendant,
            facts,
            id=id,
            litres=litres,
            mode=RedemptionMode.ONLINE,
            redeemed_at=now,
            now=now,
        )
        redemption.price_per_litre = find_price(redemption.grade, now)
        writer = RedemptionWriter()
        writer.accept(redemption, facts, odometer_km=odometer_km)
        writer.finish()
    return redemption


def _reserve_pass(
    facts: CodeFacts, attendant: StationAttendant, redemption_id: UUID | None
) -> Reservation:
    if facts.reservation:
        delete_reservation(facts.reservation, facts.fuel_pass)
    code, driver_terms = facts.code, facts.limits.driver_terms
    reservation = Reservation.objects.create(
        redemption_id=redemption_id,
        fuel_pass=facts.fuel_pass,
        attendant=attendant.user,
        station=attendant.station,
        expires_at=timezone.now() + RESERVATION_LIFETIME,
        fill_limit_litres=driver_terms.fill_limit_litres if driver_terms else None,
        daily_limit_litres=driver_terms.daily_limit_litres if driver_terms else None,
        code_key=code.key,
        code_version=code.code_version,
        shown_at=code.shown_at,
        limit_litres=code.limit_litres,
        minute=code.minute,
        session_id=facts.session_id,
    )
    if not _is_reserved_for_newer_code(facts):
        set_reservation(facts.fuel_pass, reservation)
    return reservation


def _is_reserved_for_newer_code(facts: CodeFacts) -> bool:
    """A delayed look-up can arrive after the attendant's next one, and is then cancelled."""
    reservation, shown_at = facts.fuel_pass.current_reservation, facts.code.shown_at
    if reservation is None or reservation.shown_at is None or shown_at is None:
        return False
    return reservation.shown_at > shown_at


def _get_repeated_redemption(
    attendant: StationAttendant, redemption_id: UUID, pass_code: str, litres: Decimal
) -> Redemption:
    """A redemption from before codes were single-use has an empty `code_key`."""
    stored = Redemption.objects.select_related("station").filter(id=redemption_id).first()
    if (
        stored
        and stored.attendant_id == attendant.user_id
        and stored.code_key in ("", hash_code_text(normalize_pass_code(pass_code)))
        and (stored.litres == litres or stored.corrected_at is not None)
    ):
        return stored
    raise ConflictError("redemption_id_reused", "This id belongs to another fill.")

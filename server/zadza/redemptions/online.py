from decimal import Decimal
from uuid import UUID

from django.db import IntegrityError, transaction
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.errors import ConflictError, DomainError, ForbiddenError, NotFoundError
from zadza.common.quantities import format_litres
from zadza.common.rate_limits import RateLimit
from zadza.passes.guards import require_usable
from zadza.passes.models import FuelPass, FuelPassQuerySet
from zadza.redemptions.models import Redemption, RedemptionMode
from zadza.redemptions.pass_codes import PassCode, parse_pass_code
from zadza.redemptions.recording import RedemptionWriter
from zadza.stations.attendants import get_attendant_station
from zadza.stations.prices import find_price

FAILED_LOOKUP_LIMIT = RateLimit(
    "failed_lookups",
    max_count=10,
    window_seconds=600,
    code="too_many_lookups",
    message="Too many unknown codes. Scan the QR code, or wait a few minutes.",
)

# Each selected column adds to the cost of a redemption, so this selects only those that it reads.
_PASSES_TO_DEBIT = FuelPass.objects.select_for_update(no_key=True).only(
    "owner",
    "grade",
    "status",
    "remaining_litres",
    "remaining_cost",
    "short_code",
    "code_version",
    "expires_at",
)


def look_up_pass(*, attendant: User, pass_code: str) -> FuelPass:
    get_attendant_station(attendant)
    code = parse_pass_code(pass_code)
    fuel_pass = _get_code_pass(FuelPass.objects.all(), code, attendant.id)
    require_redeemable(fuel_pass, code.code_version, attendant.id)
    return fuel_pass


def redeem_online(*, attendant: User, id: UUID, pass_code: str, litres: Decimal) -> Redemption:
    """Record a redemption, or return the one that already has this `id`."""
    try:
        return _create_redemption(attendant, id, parse_pass_code(pass_code), litres)
    except (DomainError, IntegrityError):
        # Looking for a repeat only now saves a query on every first request.
        stored = Redemption.objects.select_related("fuel_pass", "station").filter(id=id).first()
        if stored is None:
            raise
    if not _is_same_request(stored, attendant, pass_code, litres):
        raise ConflictError("redemption_id_reused", "This id belongs to another fill.")
    return stored


def require_redeemable(fuel_pass: FuelPass, code_version: int | None, attendant_id: UUID) -> None:
    """`code_version` is None if `fuel_pass` was selected by its current short code."""
    if code_version not in (None, fuel_pass.code_version):
        raise ConflictError(
            "pass_code_replaced", "This code was replaced. Ask the customer to refresh their pass."
        )
    require_usable(fuel_pass)
    if fuel_pass.owner_id == attendant_id:
        raise ForbiddenError("own_pass", "You can’t record a fill on your own pass.")


def require_litres(fuel_pass: FuelPass, litres: Decimal) -> None:
    if litres > fuel_pass.remaining_litres:
        raise ConflictError(
            "insufficient_litres",
            f"This pass has only {format_litres(fuel_pass.remaining_litres)} left.",
            details={"remainingLitres": str(fuel_pass.remaining_litres)},
        )


@transaction.atomic
def _create_redemption(
    attendant: User, redemption_id: UUID, code: PassCode, litres: Decimal
) -> Redemption:
    station = get_attendant_station(attendant)
    fuel_pass = _get_code_pass(_PASSES_TO_DEBIT, code, attendant.id)
    require_redeemable(fuel_pass, code.code_version, attendant.id)
    require_litres(fuel_pass, litres)
    now = timezone.now()
    redemption = Redemption(
        id=redemption_id,
        fuel_pass=fuel_pass,
        owner_id=fuel_pass.owner_id,
        grade=fuel_pass.grade,
        price_per_litre=find_price(fuel_pass.grade, now),
        station=station,
        attendant=attendant,
        litres=litres,
        mode=RedemptionMode.ONLINE,
        redeemed_at=now,
        synced_at=now,
        changed_at=now,
    )
    writer = RedemptionWriter()
    writer.accept(redemption, fuel_pass)
    writer.save()
    return redemption


def _get_code_pass(passes: FuelPassQuerySet, code: PassCode, attendant_id: UUID) -> FuelPass:
    """A signed token cannot be guessed, so only short codes are throttled."""
    if code.short_code:
        FAILED_LOOKUP_LIMIT.require_capacity(attendant_id)
    try:
        return passes.get(code.build_pass_filter())
    except FuelPass.DoesNotExist:
        FAILED_LOOKUP_LIMIT.consume(attendant_id)
        raise NotFoundError("pass_code_unknown", "No pass has that code.") from None


def _is_same_request(stored: Redemption, attendant: User, pass_code: str, litres: Decimal) -> bool:
    code = parse_pass_code(pass_code)
    # A short code that matches no pass any more was replaced after the first request.
    other_passes = FuelPass.objects.filter(code.build_pass_filter())
    if stored.fuel_pass_id:
        other_passes = other_passes.exclude(id=stored.fuel_pass_id)
    is_same_redemption = stored.attendant_id == attendant.id and stored.litres == litres
    return is_same_redemption and not other_passes.exists()

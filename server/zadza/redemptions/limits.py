"""What limits one fill, apart from the pass's balance."""

from dataclasses import dataclass
from datetime import datetime
from decimal import Decimal

from django.db import models

from zadza.accounts.models import Restriction
from zadza.accounts.restrictions import adjust_allowance_usage, calculate_allowance
from zadza.common.errors import ConflictError, DomainError, ForbiddenError
from zadza.common.quantities import format_litres
from zadza.fleets.driver_fills import DriverTerms
from zadza.redemptions.models import Redemption


class LimitSource(models.TextChoices):
    BALANCE = "balance"
    OWNER_CAP = "owner_cap"
    DRIVER_LIMIT = "driver_limit"
    RESTRICTED_SESSION = "restricted_session"


@dataclass(frozen=True)
class FillLimits:
    owner_cap: Decimal | None = None
    driver_terms: DriverTerms | None = None
    restriction: Restriction | None = None
    # What the restricted session can still use.
    session_allowance: Decimal | None = None

    def list_limits(self) -> list[tuple[Decimal, LimitSource]]:
        limits = [
            (self.owner_cap, LimitSource.OWNER_CAP),
            (self.driver_terms.max_litres if self.driver_terms else None, LimitSource.DRIVER_LIMIT),
            (self.session_allowance, LimitSource.RESTRICTED_SESSION),
        ]
        return [(litres, source) for litres, source in limits if litres is not None]

    def find_refusal(self, litres: Decimal) -> DomainError | None:
        for max_litres, source in sorted(self.list_limits()):
            if litres > max_litres:
                return self._build_refusal(source, max_litres)
        return None

    def _build_refusal(self, source: LimitSource, max_litres: Decimal) -> DomainError:
        if self.restriction and source == LimitSource.RESTRICTED_SESSION:
            return ForbiddenError(
                "restricted_allowance_exceeded",
                f"The customer’s new sign-in can use only {format_litres(max_litres)} more.",
                details={
                    "remainingLitres": f"{max_litres:.1f}",
                    "restrictedUntil": self.restriction.ends_at,
                },
            )
        code = "over_owner_cap"
        if self.driver_terms and source == LimitSource.DRIVER_LIMIT:
            is_daily_limit = max_litres == self.driver_terms.remaining_daily_litres
            code = "driver_daily_limit" if is_daily_limit else "driver_fill_limit"
        return ConflictError(
            code,
            f"The owner’s limit allows {format_litres(max_litres)} on this code now.",
            details={"maxLitres": f"{max_litres:.1f}"},
        )


def load_fill_limits(
    *,
    owner_cap: Decimal | None,
    driver_terms: DriverTerms | None,
    restriction: Restriction | None,
    at: datetime,
) -> FillLimits:
    """The caller holds the owner's lock, which makes the session's figure exact."""
    if restriction and restriction.ends_at <= at:
        restriction = None
    return FillLimits(
        owner_cap=owner_cap,
        driver_terms=driver_terms,
        restriction=restriction,
        session_allowance=calculate_allowance(restriction, at=at) if restriction else None,
    )


def adjust_session_usage(redemption: Redemption, litres: Decimal) -> None:
    """Count a change of the litres charged for `redemption` against its session's allowance."""
    adjust_allowance_usage(redemption.session_id, litres, used_at=redemption.redeemed_at)

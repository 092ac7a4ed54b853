from datetime import datetime, timedelta
from decimal import Decimal

from django.db.models import Exists, OuterRef
from django.utils import timezone

from zadza.common.choices import Grade
from zadza.common.errors import ConflictError
from zadza.stations.models import Price, SalesPause

PRICE_HISTORY_PERIOD = timedelta(days=183)


def list_current_prices() -> list[Price]:
    """Return the price in effect for each grade, annotated with `on_sale`."""
    prices = (
        Price.objects.filter(effective_from__lte=timezone.now())
        .annotate(on_sale=~Exists(SalesPause.objects.filter(grade=OuterRef("grade"))))
        .order_by("grade", "-effective_from")
        .distinct("grade")
    )
    return sorted(prices, key=lambda price: Grade.values.index(price.grade))


def get_sale_price(grade: str) -> Decimal:
    """Return the price at which `grade` can be bought now."""
    price = find_price(grade, timezone.now())
    if price is None or SalesPause.objects.filter(grade=grade).exists():
        raise ConflictError("grade_not_on_sale", f"{Grade(grade).label} isn’t on sale right now.")
    return price


def find_price(grade: str, time: datetime) -> Decimal | None:
    """Return the price of `grade` in effect at `time`."""
    prices = Price.objects.filter(grade=grade, effective_from__lte=time)
    return prices.order_by("-effective_from").values_list("price_per_litre", flat=True).first()


def find_next_rise(grade: str, *, before: datetime) -> datetime | None:
    """Return when a scheduled price first exceeds the current one, if that is by `before`."""
    now = timezone.now()
    rises = Price.objects.filter(
        grade=grade,
        effective_from__range=(now, before),
        price_per_litre__gt=find_price(grade, now) or 0,
    )
    return rises.order_by("effective_from").values_list("effective_from", flat=True).first()


def list_recent_prices() -> list[Price]:
    """Return each price in effect during the last PRICE_HISTORY_PERIOD, oldest first."""
    now = timezone.now()
    earlier_replacements = Price.objects.filter(
        grade=OuterRef("grade"),
        effective_from__gt=OuterRef("effective_from"),
        effective_from__lte=now - PRICE_HISTORY_PERIOD,
    )
    prices = Price.objects.filter(~Exists(earlier_replacements), effective_from__lte=now)
    return list(prices.order_by("effective_from"))


class PriceHistory:
    """Finds the prices of many redemptions with one query."""

    def __init__(self) -> None:
        self._rows = list(
            Price.objects.order_by("-effective_from").values_list(
                "grade", "effective_from", "price_per_litre"
            )
        )

    def find_redemption_price(self, grade: str, time: datetime) -> Decimal | None:
        """Return the price in effect at `time`, or the first price if a slow clock predates it."""
        price = None
        for row_grade, effective_from, row_price in self._rows:
            if row_grade == grade:
                price = row_price
                if effective_from <= time:
                    break
        return price

"""Half a year of price changes, with one fall, that ends at today's prices."""

from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from dev.demo_data.stations import PRICES, PRICES_EFFECTIVE_FROM
from zadza.stations.models import Price

FIRST_DIFFERENCE = Decimal("-0.17")
# Days ago, and the difference from today's price.
CHANGES = [(160, "-0.12"), (131, "-0.06"), (101, "-0.13"), (68, "-0.09"), (39, "-0.05"), (12, "0")]


def create_price_history() -> None:
    midnight = timezone.localtime().replace(hour=0, minute=0, second=0, microsecond=0)
    differences = {PRICES_EFFECTIVE_FROM: FIRST_DIFFERENCE} | {
        midnight - timedelta(days=days_ago): Decimal(difference) for days_ago, difference in CHANGES
    }
    Price.objects.bulk_create(
        Price(grade=grade, price_per_litre=Decimal(price) + difference, effective_from=start_time)
        for grade, price in PRICES.items()
        for start_time, difference in differences.items()
    )

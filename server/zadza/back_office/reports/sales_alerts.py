"""A spike in sales can mean a leaked price rise, a wrong price or stolen wallets."""

from itertools import dropwhile

from django.db import transaction
from django.utils import timezone

from zadza.back_office.metrics import DailySales, sum_daily_sales
from zadza.back_office.models import SalesAlert
from zadza.back_office.presentation import format_amount
from zadza.common.quantities import ZERO
from zadza.notifications.mail import alert_operators

UNUSUAL_SALES_FACTOR = 3


def describe_unusual_sales(sales: DailySales) -> str | None:
    """Compare today with the average of the earlier days, from the first one that had a sale."""
    *earlier_totals, today_total = (sum(amounts.values(), ZERO) for amounts in sales.values())
    usual_totals = list(dropwhile(lambda total: not total, earlier_totals))
    if not usual_totals:
        return None
    usual_total = sum(usual_totals, ZERO) / len(usual_totals)
    if today_total <= UNUSUAL_SALES_FACTOR * usual_total:
        return None
    return (
        f"Today’s sales are {format_amount(today_total)}, more than {UNUSUAL_SALES_FACTOR} times "
        f"the usual {format_amount(usual_total)} a day. Check the prices and the latest purchases."
    )


@transaction.atomic
def alert_on_unusual_sales() -> None:
    description = describe_unusual_sales(sum_daily_sales())
    if description is None:
        return
    _, is_first_alert = SalesAlert.objects.get_or_create(day=timezone.localdate())
    if is_first_alert:
        alert_operators(subject="Unusual sales today", body=description)

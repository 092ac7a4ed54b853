"""A month is the `date` of its first day, and runs from midnight to midnight in Africa/Harare."""

from datetime import date, datetime

from django.utils import timezone


def get_current_month() -> date:
    return timezone.localdate().replace(day=1)


def add_months(month: date, month_count: int) -> date:
    year, month_index = divmod(month.year * 12 + month.month - 1 + month_count, 12)
    return date(year, month_index + 1, 1)


def get_month_start(month: date) -> datetime:
    return datetime(month.year, month.month, 1, tzinfo=timezone.get_default_timezone())

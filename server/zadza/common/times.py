import re
from datetime import date, datetime, time, timedelta

from django.utils import timezone

from zadza.common.typed_text import normalize_typed_text

_TIME_PATTERN = re.compile(
    r"([0-9]{1,2})(?:[:.h]?([0-9]{2})(?::[0-9]{2})?)?\s*(?:([ap])\.?m\.?|hrs|h)?", re.IGNORECASE
)
# A spreadsheet stores 06:00 as 0.25, which is what a cell without a time format gives.
_DAY_FRACTION_PATTERN = re.compile(r"0\.[0-9]+")


def get_day_start(day: date) -> datetime:
    """Return the midnight in Africa/Harare at which `day` begins."""
    return timezone.make_aware(datetime.combine(day, time.min))


def get_week_start(moment: datetime) -> date:
    """Return the Monday of the Africa/Harare week that contains `moment`."""
    day = timezone.localdate(moment)
    return day - timedelta(days=day.weekday())


def parse_time_of_day(text: str) -> time:
    """Parse `06:00`, `0600`, `6am` or `24:00`, which is midnight.

    Raise ValueError with a message for the user.
    """
    message = "Enter a time such as 06:00, 6am or 24:00."
    normalized_text = normalize_typed_text(text)
    match = _TIME_PATTERN.fullmatch(normalized_text)
    if match is None or _DAY_FRACTION_PATTERN.fullmatch(normalized_text):
        raise ValueError(message)
    hour, minute, meridiem = int(match[1]), int(match[2] or 0), (match[3] or "").lower()
    if minute > 59 or (hour, minute) > (24, 0) or (meridiem and not 1 <= hour <= 12):
        raise ValueError(message)
    if meridiem:
        return time(hour % 12 + (12 if meridiem == "p" else 0), minute)
    if match[2] is None and 1 <= hour <= 12:
        raise ValueError(f"Enter {hour}am or {hour}pm.")
    return time(hour % 24, minute)

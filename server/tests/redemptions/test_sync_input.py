"""Items that must not stop the jobs that read them later, or bypass a limit."""

from datetime import timedelta
from decimal import Decimal

from django.utils import timezone

from tests.factories import buy_pass
from tests.helpers import build_sync_item, issue_token, reload_instance, sync_redemptions
from zadza.redemptions.announcements import send_announcements
from zadza.redemptions.online import FAILED_LOOKUP_LIMIT
from zadza.settlements.closing import close_finished_weeks
from zadza.settlements.models import StationStatement
from zadza.stations.models import Price


def test_redemption_dated_before_the_first_price_is_settled(user, attendant, clock):
    Price.objects.update(effective_from=timezone.now())
    earlier_time = timezone.now() - timedelta(minutes=2)
    token = issue_token(buy_pass(user))
    sync_redemptions(attendant, build_sync_item(token, 5, redeemedAt=earlier_time.isoformat()))
    clock.shift(timedelta(weeks=1))

    close_finished_weeks()

    assert StationStatement.objects.get().amount == Decimal("8.00")


def test_time_beyond_the_calendar_does_not_stop_announcements(attendant, fuel_pass):
    item = build_sync_item(issue_token(fuel_pass), 5, redeemedAt="9999-12-31T23:59:59Z")

    [result] = sync_redemptions(attendant, item)
    send_announcements()

    assert result["conflictReason"] == "invalid_item"


def test_unknown_short_codes_in_a_batch_are_throttled(attendant, fuel_pass, clock):
    clock.move_to(timezone.now(), tick=False)
    guesses = [f"{index:010d}" for index in range(FAILED_LOOKUP_LIMIT.max_count)]
    items = [build_sync_item(code, 5, mode="online") for code in [*guesses, fuel_pass.short_code]]

    result = sync_redemptions(attendant, *items)[-1]

    assert (result["conflictReason"], result["passId"]) == ("invalid_token", None)
    assert reload_instance(fuel_pass).remaining_litres == 20

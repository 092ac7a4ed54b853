from uuid import uuid4

import pytest
from django.utils import timezone

from dev.fixtures import record_fill
from tests.factories import StationFactory
from tests.helpers import (
    build_sync_item,
    create_client,
    get_error,
    issue_pass_code,
    sync_redemptions,
)
from zadza.redemptions.conflicts import resolve_conflict
from zadza.settlements.closing import WEEK, close_finished_weeks
from zadza.stations.managers import add_manager


@pytest.fixture
def conflict_id(attendant, fuel_pass):
    """25 L on a 20 L pass, which is over its offline cap."""
    [result] = sync_redemptions(attendant, build_sync_item(issue_pass_code(fuel_pass), 25))
    return result["id"]


def test_statement_shows_what_is_due_and_when(call_station, statement):
    [row] = call_station("get", "statements").json()["results"]

    assert (row["state"], row["amountDue"], row["dueOn"]) == ("due", "12.40", str(statement.due_on))


def test_statement_that_totals_zero_is_not_due(call_station, statement):
    statement.brought_forward_amount = -statement.amount_due
    statement.save()

    [row] = call_station("get", "statements").json()["results"]

    assert row["state"] == "nothing_due"


def test_line_shows_its_value_and_commission(call_station, statement):
    [line] = call_station("get", f"statements/{statement.id}/lines").json()["results"]

    assert (line["litres"], line["amount"], line["commission"]) == ("8.0", "12.80", "0.40")


def test_line_has_the_time_of_its_fill(statement):
    line = statement.lines.get()

    assert line.redeemed_at == line.redemption.redeemed_at


def test_lines_are_in_the_order_of_dispensing(call_station, attendant, fuel_pass, statement):
    earlier_fill = record_fill(attendant, fuel_pass, 3)
    fill_time = earlier_fill.redeemed_at - 2 * WEEK
    statement.lines.create(
        redemption=earlier_fill, redeemed_at=fill_time, kind="fill", litres=3, amount="4.80"
    )

    page = call_station("get", f"statements/{statement.id}/lines").json()

    assert [line["litres"] for line in page["results"]] == ["3.0", "8.0"]


def test_repeated_query_returns_its_case(call_station, statement):
    request = ("post", f"statement-lines/{statement.lines.get().id}/cases", {"description": "18 L"})
    headers = {"Idempotency-Key": "lost-response"}

    case = call_station(*request, headers=headers).json()

    assert call_station(*request, headers=headers).json()["id"] == case["id"]


def test_queried_line_leads_to_its_case(call_station, statement):
    path = f"statement-lines/{statement.lines.get().id}/cases"

    case = call_station("post", path, {"description": "It was 18 L."}).json()

    [line] = call_station("get", f"statements/{statement.id}/lines").json()["results"]
    assert line["caseId"] == case["id"]


def test_statement_is_not_found_through_another_managed_station(manager, statement):
    other_station = StationFactory()
    add_manager(station_id=other_station.id, user_id=manager.id)
    client, prefix = create_client(manager), f"/managed-stations/{other_station.id}"
    case_path = f"{prefix}/statement-lines/{statement.lines.get().id}/cases"

    responses = [
        client.get(f"{prefix}/statements/{statement.id}"),
        client.get(f"{prefix}/statements/{statement.id}/lines"),
        client.get(f"{prefix}/held-fills", {"statementId": statement.id}),
        client.post(case_path, {"description": "Not mine"}),
    ]

    assert [response.status_code for response in responses] == [404] * 4


@pytest.mark.parametrize(
    ("resolution", "expected_outcome"),
    [(None, "waiting"), ("written_off", "approved"), ("declined", "declined")],
)
def test_held_fill_shows_its_outcome(call_station, conflict_id, resolution, expected_outcome):
    if resolution:
        resolve_conflict(conflict_id, resolution)

    [fill] = call_station("get", "held-fills").json()["results"]

    assert fill["outcome"] == expected_outcome


def test_statement_counts_the_held_fills_of_its_week(call_station, conflict_id, statement):
    assert call_station("get", f"statements/{statement.id}").json()["heldFillCount"] == 1


def test_statement_lists_the_earlier_held_fill_that_it_pays(
    call_station, station, conflict_id, statement, clock
):
    resolve_conflict(conflict_id, "written_off")
    clock.move_to(timezone.now() + WEEK)
    close_finished_weeks()
    next_statement = station.statements.latest("week_start")

    page = call_station("get", "held-fills", {"statementId": next_statement.id}).json()

    assert [fill["id"] for fill in page["results"]] == [conflict_id]


def test_no_response_identifies_the_customer(call_station, user, fuel_pass, conflict_id, statement):
    user.display_name = "Anesu"
    user.save()
    day = timezone.localdate() - WEEK
    paths = ["staff", "held-fills", f"statements/{statement.id}/lines", f"sales?day={day}"]

    text = "".join(call_station("get", path).text for path in paths)

    identifiers = [str(user.id), user.phone, user.display_name, str(fuel_pass.id)]
    assert conflict_id in text
    assert [identifier for identifier in identifiers if identifier in text] == []


def test_unknown_statement_has_the_error_format_in_debug_mode(call_station, settings):
    settings.DEBUG = True

    assert get_error(call_station("get", f"statements/{uuid4()}")) == (404, "not_found")

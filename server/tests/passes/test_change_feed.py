from datetime import timedelta
from uuid import uuid4

import pytest
from django.utils import timezone

from dev.fixtures import record_fill
from dev.pass_codes import SimulatedPhone
from tests.factories import buy_pass, create_attendant
from tests.helpers import issue_pass_code, post_lookup
from tests.redemptions.helpers import build_offline_item, send_pass, sync_outcomes
from tests.transfers.helpers import create_transfer
from zadza.passes import change_feed
from zadza.passes.codes import request_new_code
from zadza.passes.models import FuelPass


def get_changes(client, cursor=None):
    return client.get("/passes/changes", {"cursor": cursor} if cursor else {})


def list_changed_ids(client, cursor):
    return {row["id"] for row in get_changes(client, cursor).json()["results"]}


@pytest.fixture
def later_pass(user, fuel_pass):
    return buy_pass(user)


@pytest.fixture
def cursor(client, later_pass):
    return get_changes(client).json()["cursor"]


def test_first_request_asks_for_the_whole_list(client):
    assert get_changes(client).json()["isComplete"] is False


def test_only_the_first_pass_of_a_grade_is_sent_unchanged(client, fuel_pass, cursor):
    assert list_changed_ids(client, cursor) == {str(fuel_pass.id)}


@pytest.mark.parametrize(
    "change_pass",
    [
        lambda row: record_fill(create_attendant(), row, 20),
        lambda row: sync_outcomes(create_attendant(), build_offline_item(row, "5")),
        lambda row: post_lookup(create_attendant(), issue_pass_code(row)),
        lambda row: request_new_code(owner_id=row.owner_id, pass_id=row.id),
        create_transfer,
    ],
)
def test_changed_pass_is_sent(client, later_pass, cursor, change_pass):
    change_pass(later_pass)

    assert str(later_pass.id) in list_changed_ids(client, cursor)


def test_claimed_pass_is_removed(client, later_pass, cursor):
    send_pass(later_pass)

    assert get_changes(client, cursor).json()["removedIds"] == [str(later_pass.id)]


def test_too_many_changes_ask_for_the_whole_list(user, client, cursor, monkeypatch):
    monkeypatch.setattr(change_feed, "MAX_CHANGE_COUNT", 1)
    buy_pass(user)
    buy_pass(user)

    assert get_changes(client, cursor).json()["isComplete"] is False


def test_refresh_with_nothing_new_is_under_3_kb_with_600_passes(user, client):
    SimulatedPhone(user.sessions.get())
    expires_at = timezone.now() + timedelta(days=30)
    FuelPass.objects.bulk_create(
        FuelPass(
            owner=user, grade=grade, original_litres=20, remaining_litres=20, expires_at=expires_at
        )
        for grade in ["diesel", "blend", "unleaded"] * 200
    )

    response = get_changes(client, get_changes(client).json()["cursor"])

    assert [bool(row["offlineToken"]) for row in response.json()["results"]] == [True] * 3
    assert len(response.content) < 3000


def test_passes_can_be_fetched_by_id(client, later_pass):
    rows = client.get("/passes", {"ids": f"{later_pass.id},{uuid4()}"}).json()["results"]

    assert [row["id"] for row in rows] == [str(later_pass.id)]

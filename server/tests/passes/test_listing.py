from datetime import UTC, datetime, timedelta
from decimal import Decimal

from django.utils import timezone

from dev.fixtures import grant_credit
from dev.pass_codes import SimulatedPhone
from tests.factories import UserFactory, buy_pass
from tests.helpers import create_client, get_error, issue_pass_code, post_redemption
from tests.redemptions.helpers import read_claims, send_pass
from zadza.passes import views


def list_ids(client, **query):
    return [row["id"] for row in client.get("/passes", query).json()["results"]]


def test_pass_lasts_until_the_harare_day_ends_twelve_months_later(user, clock):
    clock.move_to(datetime(2028, 2, 29, 10, tzinfo=UTC), tick=False)

    assert buy_pass(user).expires_at == datetime(2029, 2, 28, 21, 59, 59, tzinfo=UTC)


def test_wallet_with_only_credit_is_new(user, client):
    grant_credit(user, Decimal("5.00"))

    assert client.get("/passes/changes").json()["isNewWallet"] is True


def test_wallet_is_not_new_after_its_only_pass_was_given_away(client, fuel_pass):
    send_pass(fuel_pass)

    assert client.get("/passes/changes").json()["isNewWallet"] is False


def test_status_filter_separates_current_and_past_passes(user, client, attendant, fuel_pass):
    active_pass = buy_pass(user)
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)

    assert list_ids(client, status="active,pending_transfer") == [str(active_pass.id)]
    assert list_ids(client, status="consumed") == [str(fuel_pass.id)]


def test_overdue_pass_is_listed_as_expired_without_codes(user, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at)

    [row] = create_client(user).get("/passes", {"status": "expired"}).json()["results"]

    assert (row["status"], row["shortCode"], row["offlineToken"]) == ("expired", None, None)


def test_pages_hold_each_pass_once_when_times_are_equal(user, client, clock, monkeypatch):
    monkeypatch.setattr(views.PassListView, "page_size", 2)
    clock.move_to(timezone.now(), tick=False)
    expected_ids = sorted(str(buy_pass(user).id) for _ in range(3))

    cursor = client.get("/passes").json()["next"]

    assert sorted(list_ids(client) + list_ids(client, cursor=cursor)) == expected_ids


def test_unreadable_cursor_is_refused(client):
    assert get_error(client.get("/passes", {"cursor": "abc"})) == (400, "invalid_cursor")


def test_another_users_pass_is_not_found(client):
    other_pass = buy_pass(UserFactory())

    assert get_error(client.get(f"/passes/{other_pass.id}")) == (404, "pass_not_found")


def test_pass_cap_is_the_lesser_of_the_balance_and_60(user, client, fuel_pass):
    SimulatedPhone(user.sessions.get())
    buy_pass(user, litres=61)

    rows = client.get("/passes").json()["results"]

    assert [row["offlineCapLitres"] for row in rows] == ["60.0", "20.0"]


def test_owner_cap_sums_the_active_litres_of_the_grade(user, fuel_pass):
    buy_pass(user, litres=100)
    buy_pass(user, litres=50, grade="diesel")

    assert read_claims(fuel_pass).owner_cap == 120


def test_owner_cap_is_at_most_600(user):
    assert read_claims(buy_pass(user, litres=1000)).owner_cap == 600


def test_token_lasts_72_hours(fuel_pass):
    claims = read_claims(fuel_pass)

    assert claims.expires_at == (claims.issued_at + timedelta(hours=72)).replace(microsecond=0)


def test_token_expires_with_its_pass(fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(hours=1))

    claims = read_claims(fuel_pass)

    assert claims.expires_at == fuel_pass.expires_at.replace(microsecond=0)

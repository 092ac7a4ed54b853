"""A restricted session's phone can use 60 L in all."""

from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from tests.accounts.helpers import create_restricted_client, get_security_status
from tests.factories import buy_pass, create_attendant
from tests.helpers import (
    build_sync_item,
    get_error,
    issue_pass_code,
    post_lookup,
    post_redemption,
    sync_redemptions,
)
from tests.redemptions.helpers import get_short_code, show_code, sync_outcomes
from zadza.accounts.devices import approve_session
from zadza.accounts.models import Restriction
from zadza.accounts.restrictions import get_remaining_allowance
from zadza.accounts.sessions import end_sessions
from zadza.accounts.tasks import delete_expired_sign_in_records
from zadza.redemptions.reversals import reverse_redemption


@pytest.fixture(autouse=True)
def _restrict_session(user, phone):
    ends_at = timezone.now() + timedelta(hours=24)
    Restriction.objects.create(user=user, session=phone.session, reason="passkey", ends_at=ends_at)


@pytest.fixture
def large_pass(user):
    return buy_pass(user, 500)


def test_lookup_reports_what_is_left_of_the_allowance(attendant, phone, large_pass):
    post_redemption(attendant, show_code(phone, large_pass), 45)

    body = post_lookup(attendant, show_code(phone, large_pass)).json()

    assert (body["availableLitres"], body["limitedBy"]) == ("15.0", "restricted_session")


def test_typed_code_cannot_exceed_the_allowance(client, attendant, large_pass):
    response = post_redemption(attendant, get_short_code(client, large_pass), 61)

    assert get_error(response) == (403, "restricted_allowance_exceeded")


def test_offline_fills_at_two_stations_share_the_allowance(attendant, phone, large_pass):
    first_item, second_item = (build_sync_item(show_code(phone, large_pass), 40) for _ in range(2))
    sync_redemptions(attendant, first_item)

    assert sync_outcomes(create_attendant(), second_item) == ["over_limit"]


def test_offline_caps_sum_to_the_allowance(user, client):
    for grade in ("diesel", "blend", "unleaded"):
        buy_pass(user, 50, grade)

    rows = client.get("/passes").json()["results"]

    assert sum(Decimal(row["offlineCapLitres"]) for row in rows) == 60


def test_correction_cannot_exceed_the_allowance(attendant, device, phone, large_pass):
    redemption_id = post_redemption(attendant, show_code(phone, large_pass), 45).json()["id"]

    responses = [
        device.post(f"/redemptions/{redemption_id}/correct", {"litres": litres})
        for litres in (61, 60)
    ]

    assert [response.status_code for response in responses] == [403, 200]


def test_reversal_returns_the_allowance(attendant, phone, large_pass):
    reverse_redemption(post_redemption(attendant, show_code(phone, large_pass), 45).json()["id"])

    assert get_remaining_allowance(phone.session.id) == 60


def test_owners_other_phone_is_not_limited(attendant, large_pass):
    assert post_redemption(attendant, issue_pass_code(large_pass), 100).status_code == 201


def test_driver_codes_are_withheld(client, driver_pass):
    body = client.get(f"/passes/{driver_pass.id}").json()

    assert (body["shortCode"], body["offlineToken"]) == (None, None)


def test_fill_after_a_sign_out_counts_against_the_next_session(user, attendant, phone, large_pass):
    code = show_code(phone, large_pass)
    post_lookup(attendant, code)
    end_sessions(user.id, "signed_out")
    post_redemption(attendant, code, 45)

    restriction = get_security_status(create_restricted_client(user))["restriction"]

    assert restriction["remainingLitres"] == "15.0"


class TestLateSync:
    """The phone showed its codes for two offline fills of 40 L while it was restricted."""

    @pytest.fixture
    def second_item(self, attendant, phone, large_pass):
        items = [build_sync_item(show_code(phone, large_pass), 40) for _ in range(2)]
        sync_redemptions(attendant, items[0])
        return items[1]

    def test_limit_holds_after_a_sign_out(self, user, second_item):
        end_sessions(user.id, "signed_out")

        assert sync_outcomes(create_attendant(), second_item) == ["over_limit"]

    def test_limit_holds_after_the_restriction_ends(self, second_item, clock):
        clock.shift(timedelta(hours=25))
        delete_expired_sign_in_records()

        assert sync_outcomes(create_attendant(), second_item) == ["over_limit"]

    def test_approval_lifts_the_limit(self, user, phone, second_item):
        approve_session(user.id, phone.session.id)

        assert sync_outcomes(create_attendant(), second_item) == ["accepted"]

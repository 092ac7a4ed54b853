from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from django.utils import timezone

from tests.factories import buy_pass
from tests.helpers import (
    assert_ledger_balances,
    create_client,
    get_error,
    reload_instance,
    sum_usable_litres,
)
from tests.transfers.helpers import create_transfer, post_action, post_transfer
from zadza.passes.debts import create_debt
from zadza.passes.models import FuelPass
from zadza.transfers import sms_limits
from zadza.transfers.models import Transfer


def test_whole_pass_is_held_without_a_split(client, fuel_pass):
    response = post_transfer(client, fuel_pass, "20")

    assert (response.status_code, response.json()["passId"]) == (201, str(fuel_pass.id))
    assert reload_instance(fuel_pass).status == "pending_transfer"


def test_partial_send_splits_the_pass(client, user, fuel_pass):
    body = post_transfer(client, fuel_pass, "5,5").json()

    sent_pass = FuelPass.objects.get(id=body["passId"])
    assert (sent_pass.remaining_litres, sent_pass.parent_ids) == (5.5, [fuel_pass.id])
    assert sum_usable_litres(user) == 14.5
    assert_ledger_balances()


def test_claim_url_is_on_the_public_address(client, fuel_pass, settings):
    body = post_transfer(client, fuel_pass, "20").json()

    assert body["claimUrl"] == f"{settings.PUBLIC_URL}/claim/{body['claimToken']}"


def test_number_is_read_as_people_type_it(client, fuel_pass):
    body = post_transfer(client, fuel_pass, "20", toPhone="077 123-4567").json()

    assert body["toPhone"] == "+263771234567"


@pytest.mark.parametrize(
    ("litres", "fields", "expected_error"),
    [
        ("0.9", {}, (400, "transfer_too_small")),
        ("20.1", {}, (409, "transfer_exceeds_balance")),
        ("19.1", {}, (409, "remainder_too_small")),
        ("12.55", {}, (400, "invalid_input")),
        ("5", {"toPhone": "077 12"}, (400, "invalid_input")),
        ("5", {"toPhone": ""}, (400, "invalid_input")),
    ],
)
def test_bad_input_changes_nothing(client, fuel_pass, litres, fields, expected_error):
    response = post_transfer(client, fuel_pass, litres, **fields)

    assert get_error(response) == expected_error
    assert reload_instance(fuel_pass).status == "active"


def test_send_to_own_number_changes_nothing(client, user, fuel_pass):
    response = post_transfer(client, fuel_pass, "5", toPhone=user.phone)

    assert get_error(response) == (400, "transfer_to_self")
    assert reload_instance(fuel_pass).status == "active"


def test_another_users_pass_is_not_found(recipient, fuel_pass):
    response = post_transfer(create_client(recipient), fuel_pass, "5")

    assert get_error(response) == (404, "pass_not_found")


@pytest.mark.usefixtures("link_transfer")
def test_pass_in_transfer_cannot_be_sent_again(client, fuel_pass):
    assert get_error(post_transfer(client, fuel_pass, "20")) == (409, "pass_pending_transfer")


def test_driver_pass_cannot_be_sent(client, fuel_pass):
    FuelPass.objects.filter(id=fuel_pass.id).update(driver_phone="+263771234567")

    assert get_error(post_transfer(client, fuel_pass, "20")) == (409, "pass_assigned")


def test_owner_with_a_debt_cannot_send(client, user, fuel_pass):
    create_debt(owner_id=user.id, reference_id=uuid4(), grade="diesel", litres=Decimal(5))

    response = post_transfer(client, fuel_pass, "5")

    assert get_error(response) == (409, "debt_outstanding")


def test_repeated_idempotency_key_sends_once(client, fuel_pass):
    body = {"passId": str(fuel_pass.id), "litres": "5"}

    first, second = (client.post("/transfers", body, HTTP_IDEMPOTENCY_KEY="key") for _ in range(2))

    assert first.json() == second.json()
    assert Transfer.objects.count() == 1


def test_transfer_lasts_seven_days(link_transfer):
    assert link_transfer.expires_at - link_transfer.created_at == timedelta(days=7)


def test_transfer_ends_when_its_pass_expires(fuel_pass):
    expires_at = timezone.now() + timedelta(days=2)
    FuelPass.objects.filter(id=fuel_pass.id).update(expires_at=expires_at)

    assert create_transfer(fuel_pass).expires_at == expires_at


def test_returned_pass_cannot_be_refunded(client, user, fuel_pass, link_transfer):
    post_action(user, link_transfer, "cancel")

    assert get_error(client.post(f"/passes/{fuel_pass.id}/refund")) == (409, "pass_not_refundable")


@pytest.mark.usefixtures("sms_transfer")
class TestSmsLimits:
    def test_sms_per_sender_are_limited(self, client, user, monkeypatch):
        monkeypatch.setattr(sms_limits, "MAX_SMS_PER_SENDER", 1)

        response = post_transfer(client, buy_pass(user), "5", toPhone="0771234567")

        assert get_error(response) == (429, "transfer_sms_limit")

    def test_sms_per_number_are_limited(self, client, user, recipient, monkeypatch):
        monkeypatch.setattr(sms_limits, "MAX_SMS_PER_NUMBER", 1)

        response = post_transfer(client, buy_pass(user), "5", toPhone=recipient.phone)

        assert get_error(response) == (429, "transfer_sms_limit")

    def test_link_is_allowed_at_the_limit(self, client, user, monkeypatch):
        monkeypatch.setattr(sms_limits, "MAX_SMS_PER_SENDER", 1)

        assert post_transfer(client, buy_pass(user), "5").status_code == 201

    def test_limit_resets_after_a_day(self, client, user, clock, monkeypatch):
        monkeypatch.setattr(sms_limits, "MAX_SMS_PER_SENDER", 1)
        clock.shift(timedelta(hours=24, seconds=1))

        assert post_transfer(client, buy_pass(user), "5", toPhone="0771234567").status_code == 201

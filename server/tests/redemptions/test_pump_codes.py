"""The customer scans the attendant's code to offer a pass."""

from datetime import timedelta

import pytest

from tests.factories import UserFactory, buy_pass, create_attendant
from tests.helpers import create_client, get_error, issue_pass_code, post_lookup, post_redemption


@pytest.fixture
def pump_code_id(device):
    return device.post("/attendant/pump-codes").json()["id"]


def offer_code(client, pump_code_id, pass_code):
    return client.post(f"/pump-codes/{pump_code_id}/offer", {"passCode": pass_code})


def test_customer_sees_the_station(client, pump_code_id):
    body = client.get(f"/pump-codes/{pump_code_id}").json()

    assert body["stationName"] == "Avondale Service Station"


def test_offered_code_pays_for_a_fill(client, attendant, device, fuel_pass, pump_code_id):
    offer_code(client, pump_code_id, issue_pass_code(fuel_pass))

    pass_code = device.get(f"/attendant/pump-codes/{pump_code_id}").json()["passCode"]

    assert post_redemption(attendant, pass_code, 8).status_code == 201


def test_offer_can_be_repeated(client, fuel_pass, pump_code_id):
    pass_code = issue_pass_code(fuel_pass)
    offer_code(client, pump_code_id, pass_code)

    assert offer_code(client, pump_code_id, pass_code).status_code == 200


def test_pump_code_takes_one_offer(client, fuel_pass, pump_code_id):
    offer_code(client, pump_code_id, issue_pass_code(fuel_pass))

    response = offer_code(client, pump_code_id, issue_pass_code(fuel_pass))

    assert get_error(response) == (409, "pump_code_used")


def test_another_owners_code_cannot_be_offered(client, pump_code_id):
    response = offer_code(client, pump_code_id, issue_pass_code(buy_pass(UserFactory())))

    assert get_error(response) == (404, "pass_not_found")


def test_customer_is_told_why_a_pass_cannot_be_used(client, fuel_pass, pump_code_id):
    post_lookup(create_attendant(), issue_pass_code(fuel_pass))

    response = offer_code(client, pump_code_id, issue_pass_code(fuel_pass))

    assert get_error(response) == (409, "pass_in_use")


def test_colleague_cannot_read_the_offer(colleague, pump_code_id):
    response = create_client(colleague).get(f"/attendant/pump-codes/{pump_code_id}")

    assert response.status_code == 404


def test_pump_code_lasts_10_minutes(client, pump_code_id, clock):
    clock.shift(timedelta(minutes=10))

    assert get_error(client.get(f"/pump-codes/{pump_code_id}")) == (404, "pump_code_unknown")

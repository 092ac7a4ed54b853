import pytest

from tests.accounts.helpers import create_restricted_client
from tests.factories import buy_pass
from tests.fleets.helpers import RecipientFactory, resend_code, send_batch
from tests.helpers import get_error
from tests.transfers.helpers import post_transfer


@pytest.mark.parametrize("kind", ["driver_pass", "gift"])
def test_sends_and_batches_share_60_litres(user, kind):
    passes = [buy_pass(user, 40), buy_pass(user, 40)]
    client = create_restricted_client(user)
    post_transfer(client, passes[0], "40")

    response = send_batch(client, {RecipientFactory(owner=user): 21}, kind)

    assert get_error(response) == (403, "restricted_allowance_exceeded")


def test_send_over_60_litres_is_refused(user):
    response = post_transfer(create_restricted_client(user), buy_pass(user, 100), "60.1")

    assert get_error(response) == (403, "restricted_allowance_exceeded")


def test_earlier_link_is_withheld(user, link_transfer):
    client = create_restricted_client(user)

    assert client.get("/transfers/outgoing").json()["results"] == []
    response = client.get(f"/passes/{link_transfer.fuel_pass_id}/transfer")
    assert get_error(response) == (403, "session_restricted")


@pytest.mark.usefixtures("fuel_pass")
def test_drivers_code_is_withheld(user, client):
    recipient = RecipientFactory(owner=user)
    send_batch(client, {recipient: 20})
    restricted_client = create_restricted_client(user)

    [listed_pass] = restricted_client.get(f"/drivers/{recipient.id}").json()["passes"]

    assert listed_pass["shortCode"] is None
    response = resend_code(restricted_client, recipient.assignments.get().fuel_pass)
    assert get_error(response) == (403, "session_restricted")

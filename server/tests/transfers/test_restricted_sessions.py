from decimal import Decimal

import pytest

from tests.accounts.helpers import create_restricted_client, get_security_status, get_session_id
from tests.factories import UserFactory, buy_pass
from tests.fleets.helpers import RecipientFactory, resend_code, send_batch
from tests.helpers import create_client, get_error
from tests.transfers.helpers import post_transfer
from zadza.common.errors import ForbiddenError
from zadza.transfers.sending import send_fuel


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


def test_sign_out_during_a_send_does_not_lift_the_limit(user):
    client = create_restricted_client(user)
    session_id = get_session_id(client)
    pass_id = buy_pass(user, 100).id
    client.post("/auth/sign-out")

    with pytest.raises(ForbiddenError, match="only 60 L"):
        send_fuel(sender_id=user.id, pass_id=pass_id, litres=Decimal(100), session_id=session_id)


@pytest.mark.parametrize(
    ("action", "expected_litres"), [("cancel", "60.0"), ("decline", "60.0"), ("claim", "20.0")]
)
def test_only_a_claimed_send_stays_counted(user, action, expected_litres):
    client = create_restricted_client(user)
    token = post_transfer(client, buy_pass(user, 40), "40").json()["claimToken"]
    acting_client = client if action == "cancel" else create_client(UserFactory())

    assert acting_client.post(f"/transfers/{token}/{action}").status_code == 200
    assert get_security_status(client)["restriction"]["remainingLitres"] == expected_litres


def test_owners_later_link_is_withheld(user, client):
    restricted_client = create_restricted_client(user)
    post_transfer(client, buy_pass(user, 200), "200")
    post_transfer(restricted_client, buy_pass(user, 20), "20")

    transfers = restricted_client.get("/transfers/outgoing").json()["results"]

    assert [transfer["litres"] for transfer in transfers] == ["20.0"]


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


class TestDriversLimit:
    @pytest.fixture
    def driver(self, user):
        return RecipientFactory(owner=user, daily_limit_litres=20)

    def test_it_cannot_be_edited(self, user, driver):
        body = {"name": driver.name, "phone": driver.phone, "dailyLimitLitres": None}

        response = create_restricted_client(user).put(f"/recipients/{driver.id}", body)

        assert get_error(response) == (403, "session_restricted")

    def test_it_cannot_be_imported(self, user, driver):
        body = {"text": f"Name,Phone,Daily limit\n{driver.name},{driver.phone},500"}

        response = create_restricted_client(user).post("/recipients/import", body)

        assert get_error(response) == (403, "session_restricted")

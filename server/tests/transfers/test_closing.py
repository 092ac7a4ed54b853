from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import UserFactory, buy_pass
from tests.helpers import assert_ledger_balances, get_error, reload_instance, sum_usable_litres
from tests.transfers.helpers import create_transfer, post_action
from zadza.accounts.models import User
from zadza.passes.expiry import expire_due_passes
from zadza.passes.models import FuelPass
from zadza.transfers import closing
from zadza.transfers.closing import expire_due_transfers

SEVEN_DAYS = timedelta(days=7)


def test_claim_moves_the_litres_to_the_recipient(user, recipient, fuel_pass):
    transfer = create_transfer(fuel_pass, litres=5)

    response = post_action(recipient, transfer, "claim")

    assert response.json()["status"] == "claimed"
    assert (sum_usable_litres(user), sum_usable_litres(recipient)) == (15, 5)
    assert_ledger_balances()


def test_claimed_pass_keeps_its_expiry(recipient, fuel_pass, sms_transfer, clock):
    clock.shift(timedelta(days=6))

    post_action(recipient, sms_transfer, "claim")

    assert FuelPass.objects.get(owner=recipient).expires_at == fuel_pass.expires_at


def test_decline_returns_the_pass(user, recipient, sms_transfer):
    assert post_action(recipient, sms_transfer, "decline").json()["status"] == "declined"
    assert sum_usable_litres(user) == 20


def test_cancel_returns_the_pass(user, sms_transfer):
    assert post_action(user, sms_transfer, "cancel").json()["status"] == "cancelled"
    assert sum_usable_litres(user) == 20


def test_returned_pass_can_be_sent_again(user, recipient, fuel_pass, link_transfer):
    post_action(user, link_transfer, "cancel")

    assert post_action(recipient, create_transfer(fuel_pass), "claim").status_code == 200


@pytest.mark.parametrize("action", ["claim", "decline"])
class TestRecipientGuards:
    def test_session_is_required(self, link_transfer, action):
        assert post_action(None, link_transfer, action).status_code == 401

    def test_get_is_not_allowed(self, client, link_transfer, action):
        assert client.get(f"/transfers/{link_transfer.claim_token}/{action}").status_code == 405

    def test_another_number_is_refused(self, sms_transfer, action):
        response = post_action(UserFactory(), sms_transfer, action)

        assert get_error(response) == (403, "transfer_wrong_number")

    def test_sender_is_refused(self, user, link_transfer, action):
        assert get_error(post_action(user, link_transfer, action)) == (403, "own_transfer")

    def test_overdue_transfer_is_refused_before_the_job(
        self, recipient, link_transfer, clock, action
    ):
        clock.shift(SEVEN_DAYS)

        assert get_error(post_action(recipient, link_transfer, action)) == (409, "transfer_expired")


def test_only_the_sender_can_cancel(recipient, sms_transfer):
    assert get_error(post_action(recipient, sms_transfer, "cancel")) == (404, "transfer_not_found")


@pytest.mark.parametrize("second_action", ["claim", "decline", "cancel"])
@pytest.mark.parametrize(
    ("first_action", "status"),
    [("claim", "claimed"), ("decline", "declined"), ("cancel", "cancelled")],
)
def test_transfer_closes_once(user, recipient, link_transfer, first_action, status, second_action):
    actors = {"claim": recipient, "decline": recipient, "cancel": user}
    post_action(actors[first_action], link_transfer, first_action)

    response = post_action(actors[second_action], link_transfer, second_action)

    assert get_error(response) == (409, f"transfer_{status}")


def test_fuel_from_a_suspended_sender_cannot_be_claimed(user, recipient, link_transfer):
    User.objects.filter(id=user.id).update(is_suspended=True)

    assert get_error(post_action(recipient, link_transfer, "claim")) == (409, "transfer_on_hold")


def test_job_returns_a_transfer_after_seven_days(user, link_transfer, clock):
    clock.shift(SEVEN_DAYS)

    expire_due_transfers()

    assert (reload_instance(link_transfer).status, sum_usable_litres(user)) == ("expired", 20)


def test_job_leaves_a_younger_transfer(link_transfer, clock):
    clock.shift(SEVEN_DAYS - timedelta(minutes=1))

    expire_due_transfers()

    assert reload_instance(link_transfer).status == "pending"


def test_job_processes_every_batch(user, clock, monkeypatch):
    monkeypatch.setattr(closing, "EXPIRY_BATCH_SIZE", 2)
    for _ in range(5):
        create_transfer(buy_pass(user))
    clock.shift(SEVEN_DAYS)

    expire_due_transfers()

    assert sum_usable_litres(user) == 100


def test_cancel_of_an_overdue_transfer_expires_it(user, link_transfer, clock):
    clock.shift(SEVEN_DAYS)

    assert post_action(user, link_transfer, "cancel").json()["status"] == "expired"
    assert sum_usable_litres(user) == 20


def test_pass_that_expires_in_transfer_expires_for_its_sender(user, fuel_pass, clock):
    FuelPass.objects.filter(id=fuel_pass.id).update(expires_at=timezone.now() + timedelta(days=1))
    create_transfer(fuel_pass)
    clock.shift(timedelta(days=1))

    expire_due_transfers()
    expire_due_passes()

    assert (reload_instance(fuel_pass).status, reload_instance(fuel_pass).owner) == (
        "expired",
        user,
    )
    assert_ledger_balances()

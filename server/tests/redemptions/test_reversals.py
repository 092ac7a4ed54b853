from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import UserFactory, buy_pass, create_attendant
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    create_client,
    get_error,
    issue_pass_code,
    post_redemption,
    reload_instance,
    sum_usable_litres,
    sync_redemptions,
)
from tests.redemptions.helpers import build_reversal
from zadza.common.errors import ConflictError
from zadza.credits.services import get_credit_balance
from zadza.passes.debts import has_debt
from zadza.passes.models import FuelPass
from zadza.redemptions.reversals import reverse_redemption


def record_redemption(attendant, fuel_pass, litres):
    return post_redemption(attendant, issue_pass_code(fuel_pass), litres).json()["id"]


def post_reversal(attendant, redemption_id):
    return create_client(attendant).post(f"/redemptions/{redemption_id}/reverse")


def test_reversal_returns_litres_and_cost_to_the_same_pass(attendant, fuel_pass):
    response = post_reversal(attendant, record_redemption(attendant, fuel_pass, 8))

    assert response.json()["status"] == "reversed"
    fuel_pass.refresh_from_db()
    assert (fuel_pass.remaining_litres, fuel_pass.remaining_cost) == (20, 32)
    assert_ledger_balances()


def test_reopened_pass_keeps_its_code(attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)
    post_reversal(attendant, record_redemption(attendant, fuel_pass, 20))

    assert post_redemption(attendant, pass_code, 2).status_code == 201


def test_second_reversal_changes_nothing(attendant, fuel_pass):
    redemption_id = record_redemption(attendant, fuel_pass, 8)
    record_redemption(attendant, fuel_pass, 8)

    post_reversal(attendant, redemption_id)
    post_reversal(attendant, redemption_id)

    assert reload_instance(fuel_pass).remaining_litres == 12


def test_litres_of_a_split_pass_return_on_a_new_pass(client, attendant, fuel_pass):
    redemption_id = record_redemption(attendant, fuel_pass, 8)
    client.post(f"/passes/{fuel_pass.id}/split", {"portions": ["6", "6"]})

    post_reversal(attendant, redemption_id)

    assert FuelPass.objects.get(remaining_litres=8).expires_at == fuel_pass.expires_at
    assert_ledger_balances()


def test_litres_of_a_claimed_pass_return_to_the_sender(user, client, attendant, fuel_pass):
    redemption_id = record_redemption(attendant, fuel_pass, 8)
    transfer = client.post("/transfers", {"passId": fuel_pass.id, "litres": "12"}).json()
    recipient = UserFactory()
    create_client(recipient).post(f"/transfers/{transfer['claimToken']}/claim")

    post_reversal(attendant, redemption_id)

    assert (sum_usable_litres(user), sum_usable_litres(recipient)) == (8, 12)
    assert_ledger_balances()


def test_litres_of_an_expired_pass_return_usable(user, attendant, fuel_pass, clock):
    redemption_id = record_redemption(attendant, fuel_pass, 8)
    clock.move_to(fuel_pass.expires_at)

    reverse_redemption(redemption_id)

    assert sum_usable_litres(user) == 8


def test_attendant_cannot_reverse_after_15_minutes(attendant, fuel_pass, clock):
    redemption_id = record_redemption(attendant, fuel_pass, 8)
    clock.shift(timedelta(minutes=16))

    assert get_error(post_reversal(attendant, redemption_id)) == (409, "reversal_period_over")


def test_attendant_cannot_reverse_a_colleagues_redemption(attendant, fuel_pass):
    redemption_id = record_redemption(attendant, fuel_pass, 8)

    assert post_reversal(create_attendant(attendant.station), redemption_id).status_code == 404


def test_redemption_reversed_while_queued_charges_nothing(attendant, fuel_pass):
    item = build_sync_item(issue_pass_code(fuel_pass), 8, reversedAt=timezone.now().isoformat())

    [result] = sync_redemptions(attendant, item)

    assert (result["status"], reload_instance(fuel_pass).remaining_litres) == ("reversed", 20)


def test_queued_reversal_undoes_a_redemption_that_was_already_recorded(attendant, fuel_pass):
    item = build_sync_item(issue_pass_code(fuel_pass), 8)
    sync_redemptions(attendant, item)

    [result] = sync_redemptions(attendant, build_reversal(item))

    assert (result["status"], reload_instance(fuel_pass).remaining_litres) == ("reversed", 20)


def test_reversing_a_debt_cancels_it_and_returns_what_was_recovered(user, attendant, fuel_pass):
    item = build_sync_item(issue_pass_code(fuel_pass), 15)
    record_redemption(create_attendant(), fuel_pass, 20)
    sync_redemptions(attendant, item)
    buy_pass(user, litres=10)

    post_reversal(attendant, item["id"])

    assert (has_debt(user.id), sum_usable_litres(user)) == (False, 10)
    assert_ledger_balances()


def test_queued_reversal_frees_its_litres_for_the_next_item(attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)
    mistyped_item = build_sync_item(pass_code, 18)
    sync_redemptions(attendant, mistyped_item)
    reversed_item = build_reversal(mistyped_item)

    results = sync_redemptions(attendant, reversed_item, build_sync_item(pass_code, 8))

    assert [result["status"] for result in results] == ["reversed", "accepted"]
    assert reload_instance(fuel_pass).remaining_litres == 12


def test_queued_reversal_after_15_minutes_changes_nothing(attendant, fuel_pass, clock):
    item = build_sync_item(issue_pass_code(fuel_pass), 8)
    sync_redemptions(attendant, item)
    clock.shift(timedelta(minutes=16))

    [result] = sync_redemptions(attendant, build_reversal(item))

    assert result["status"] == "accepted"


def test_recovered_litres_return_with_their_own_expiry(user, attendant, fuel_pass, clock):
    item = build_sync_item(issue_pass_code(fuel_pass), 15)
    record_redemption(create_attendant(), fuel_pass, 20)
    sync_redemptions(attendant, item)
    clock.shift(timedelta(days=300))
    later_pass = buy_pass(user, litres=15)

    reverse_redemption(item["id"])

    assert FuelPass.objects.filter_usable().get().expires_at == later_pass.expires_at


def test_reversal_takes_a_returned_fraction_back(user, attendant, fuel_pass):
    post_reversal(attendant, record_redemption(attendant, fuel_pass, "19.5"))

    assert (reload_instance(fuel_pass).remaining_litres, get_credit_balance(user.id)) == (20, 0)
    assert not user.activity.filter(type="refund").exists()
    assert_ledger_balances()


def test_operator_is_told_that_a_fill_is_already_reversed(attendant, fuel_pass):
    redemption_id = record_redemption(attendant, fuel_pass, 8)
    reverse_redemption(redemption_id)

    with pytest.raises(ConflictError, match="already reversed"):
        reverse_redemption(redemption_id)

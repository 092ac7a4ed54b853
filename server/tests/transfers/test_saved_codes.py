"""What a code that the sender saved, or showed at an offline station, can do after a send."""

import pytest

from tests.factories import UserFactory, buy_pass
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    issue_pass_code,
    post_redemption,
    sum_usable_litres,
    sync_redemptions,
)
from tests.transfers.helpers import create_transfer, post_action
from zadza.passes.debts import sum_debts_by_grade


def sum_owed_litres(user):
    return sum(debt["litres"] for debt in sum_debts_by_grade(user.id))


def send_and_claim(fuel_pass, recipient, litres=None):
    post_action(recipient, create_transfer(fuel_pass, litres=litres), "claim")


def test_pass_in_transfer_cannot_be_redeemed(attendant, fuel_pass):
    saved_code = issue_pass_code(fuel_pass)
    create_transfer(fuel_pass)

    assert post_redemption(attendant, saved_code, 5).status_code == 409


def test_sender_cannot_read_the_new_code(client, fuel_pass, link_transfer):
    body = client.get(f"/passes/{fuel_pass.id}").json()

    assert (body["shortCode"], body["offlineToken"]) == (None, None)


def test_saved_code_fails_online_after_a_claim(attendant, recipient, fuel_pass):
    saved_code = issue_pass_code(fuel_pass)
    send_and_claim(fuel_pass, recipient)

    assert post_redemption(attendant, saved_code, 5).status_code == 409
    assert sum_usable_litres(recipient) == 20


@pytest.mark.parametrize(("mode", "expected_debt"), [("offline", 8), ("online", 0)])
def test_saved_code_never_debits_the_recipient_by_sync(
    user, attendant, recipient, fuel_pass, mode, expected_debt
):
    saved_token = issue_pass_code(fuel_pass)
    send_and_claim(fuel_pass, recipient)

    [result] = sync_redemptions(attendant, build_sync_item(saved_token, 8, mode=mode))

    assert result["status"] == "rejected_conflict"
    assert (sum_usable_litres(recipient), sum_owed_litres(user)) == (20, expected_debt)
    assert_ledger_balances()


def test_recipients_code_redeems(attendant, recipient, fuel_pass):
    send_and_claim(fuel_pass, recipient)

    assert post_redemption(attendant, issue_pass_code(fuel_pass), 5).status_code == 201


def test_offline_redemption_before_a_partial_send_is_charged_once(
    user, attendant, recipient, fuel_pass
):
    offline_redemption = build_sync_item(issue_pass_code(fuel_pass), 8)
    send_and_claim(fuel_pass, recipient, litres=5)

    sync_redemptions(attendant, offline_redemption)
    sync_redemptions(attendant, offline_redemption)

    assert (sum_usable_litres(user), sum_owed_litres(user)) == (7, 0)
    assert sum_usable_litres(recipient) == 5
    assert_ledger_balances()


def test_offline_redemption_before_a_whole_send_is_owed_once(user, attendant, recipient, fuel_pass):
    offline_redemption = build_sync_item(issue_pass_code(fuel_pass), 8)
    transfer = create_transfer(fuel_pass)

    post_action(recipient, transfer, "claim")
    sync_redemptions(attendant, offline_redemption)
    sync_redemptions(attendant, offline_redemption)

    assert (sum_owed_litres(user), sum_usable_litres(recipient)) == (8, 20)
    assert_ledger_balances()


def test_pending_send_is_cancelled_to_repay_the_senders_debt(user, attendant, fuel_pass):
    offline_redemption = build_sync_item(issue_pass_code(fuel_pass), 8)
    create_transfer(fuel_pass)

    sync_redemptions(attendant, offline_redemption)

    assert (sum_usable_litres(user), sum_owed_litres(user)) == (12, 0)
    assert_ledger_balances()


def test_claimed_pass_repays_the_recipients_debt(attendant, recipient, link_transfer):
    recipients_pass = buy_pass(recipient)
    offline_redemption = build_sync_item(issue_pass_code(recipients_pass), 8)
    send_and_claim(recipients_pass, UserFactory())
    sync_redemptions(attendant, offline_redemption)

    post_action(recipient, link_transfer, "claim")

    assert (sum_usable_litres(recipient), sum_owed_litres(recipient)) == (12, 0)
    assert_ledger_balances()

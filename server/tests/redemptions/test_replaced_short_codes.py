"""An attendant reports an online fill whose typed code was replaced while the pump ran."""

from datetime import timedelta

import pytest
from django.utils import timezone

from tests.factories import UserFactory
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    create_client,
    get_error,
    post_redemption,
    reload_instance,
    sum_usable_litres,
    sync_redemptions,
)
from tests.transfers.helpers import create_transfer, post_action
from zadza.passes.codes import replace_code, request_new_code
from zadza.redemptions import sync as sync_module
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import Redemption, Resolution
from zadza.redemptions.online import FAILED_LOOKUP_LIMIT
from zadza.redemptions.sync_state import lock_sync_state


@pytest.fixture
def replaced_code(user, fuel_pass):
    request_new_code(owner_id=user.id, pass_id=fuel_pass.id)
    return fuel_pass.short_code


def sync_fill(attendant, short_code, mode="online"):
    [result] = sync_redemptions(attendant, build_sync_item(short_code, 5, mode=mode))
    return Redemption.objects.get(id=result["id"])


def send_pass(fuel_pass):
    """Transfer the whole pass to a new user, and return that user."""
    recipient = UserFactory()
    post_action(recipient, create_transfer(reload_instance(fuel_pass)), "claim")
    return recipient


@pytest.mark.parametrize("reason", ["driver_change", "owner_request", "suspension", "transfer"])
def test_the_conflict_names_the_pass_owner_and_grade(attendant, user, fuel_pass, reason):
    replace_code(reload_instance(fuel_pass), reason)

    redemption = sync_fill(attendant, fuel_pass.short_code)

    assert redemption.conflict_reason == "refused_online"
    assert (redemption.fuel_pass, redemption.owner) == (fuel_pass, user)
    assert redemption.grade == "unleaded"


def test_nobody_is_charged_before_an_operator_decides(attendant, user, replaced_code):
    assert sync_fill(attendant, replaced_code).is_open_conflict
    assert sum_usable_litres(user) == 20


def test_an_operator_can_charge_the_owner(attendant, user, replaced_code):
    resolve_conflict(sync_fill(attendant, replaced_code).id, Resolution.CHARGED)

    assert sum_usable_litres(user) == 15
    assert_ledger_balances()


def test_the_sender_is_charged_and_not_the_recipient(attendant, user, fuel_pass):
    recipient = send_pass(fuel_pass)

    resolve_conflict(sync_fill(attendant, fuel_pass.short_code).id, Resolution.CHARGED)

    assert user.debts.get().outstanding_litres == 5
    assert sum_usable_litres(recipient) == 20
    assert_ledger_balances()


def test_each_code_names_the_owner_who_held_it(attendant, user, fuel_pass):
    recipient = send_pass(fuel_pass)
    short_codes = [fuel_pass.short_code, reload_instance(fuel_pass).short_code]
    send_pass(fuel_pass)

    assert [sync_fill(attendant, code).owner for code in short_codes] == [user, recipient]


def test_a_transfer_during_the_sync_names_the_sender(attendant, user, fuel_pass, monkeypatch):
    def send_pass_then_lock(*args):
        send_pass(fuel_pass)
        return lock_sync_state(*args)

    monkeypatch.setattr(sync_module, "lock_sync_state", send_pass_then_lock)

    redemption = sync_fill(attendant, fuel_pass.short_code)

    assert (redemption.conflict_reason, redemption.owner) == ("refused_online", user)


@pytest.mark.parametrize(
    ("age_hours", "expected_reason"), [(71, "refused_online"), (73, "invalid_token")]
)
def test_a_code_is_resolved_for_72_hours(
    attendant, fuel_pass, replaced_code, age_hours, expected_reason
):
    fuel_pass.revocations.update(revoked_at=timezone.now() - timedelta(hours=age_hours))

    assert sync_fill(attendant, replaced_code).conflict_reason == expected_reason


def test_an_item_marked_offline_names_nobody(attendant, replaced_code):
    assert sync_fill(attendant, replaced_code, mode="offline").owner is None


def test_a_replaced_code_is_not_a_failed_lookup(attendant, user, replaced_code):
    for _ in range(FAILED_LOOKUP_LIMIT.max_count):
        sync_fill(attendant, replaced_code)

    assert sync_fill(attendant, replaced_code).owner == user


def test_a_throttled_attendant_resolves_no_code(attendant, replaced_code, clock):
    clock.move_to(timezone.now(), tick=False)
    for index in range(FAILED_LOOKUP_LIMIT.max_count):
        sync_fill(attendant, f"{index:010d}")

    assert sync_fill(attendant, replaced_code).owner is None


def test_a_lookup_refuses_the_code(attendant, replaced_code):
    response = create_client(attendant).post("/redemptions/lookup", {"passCode": replaced_code})

    assert get_error(response) == (404, "pass_code_unknown")


def test_an_online_fill_refuses_the_code(attendant, replaced_code):
    assert get_error(post_redemption(attendant, replaced_code, 5)) == (404, "pass_code_unknown")


def test_the_revocation_list_omits_the_code(attendant, fuel_pass, replaced_code):
    body = create_client(attendant).get("/attendant/revocations").text

    assert str(fuel_pass.id) in body
    assert replaced_code not in body

"""Redemptions that reach an owner after the account was deleted or suspended."""

import pytest

from tests.factories import create_attendant
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    get_error,
    issue_token,
    redeem,
    reload,
    sum_usable_litres,
    sync,
)
from zadza.accounts.sessions import set_suspension
from zadza.common.errors import ConflictError
from zadza.passes.codes import replace_all_codes
from zadza.passes.expiry import expire_due_passes
from zadza.passes.models import Debt
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import IS_OPEN_CONFLICT, Redemption, Resolution
from zadza.redemptions.reversals import reverse_redemption


def suspend_account(user):
    set_suspension(user.id, is_suspended=True)
    replace_all_codes(user.id)


@pytest.fixture
def deleted_owner_conflict(client, attendant, fuel_pass):
    """15 L dispensed offline, and synced after the owner emptied the pass and left."""
    item = build_sync_item(issue_token(fuel_pass), 15)
    redeem(create_attendant(), fuel_pass.short_code, 20)
    client.delete("/me")
    sync(attendant, item)
    return Redemption.objects.get(id=item["id"])


def test_deleted_owners_conflict_goes_to_an_operator(deleted_owner_conflict):
    assert Redemption.objects.get(IS_OPEN_CONFLICT) == deleted_owner_conflict
    assert not Debt.objects.exists()


def test_operator_cannot_charge_a_deleted_owner(deleted_owner_conflict):
    with pytest.raises(ConflictError, match="deleted"):
        resolve_conflict(deleted_owner_conflict.id, Resolution.CHARGED)


def test_reversal_gives_a_deleted_owner_no_usable_pass(user, client, attendant, fuel_pass):
    redemption_id = redeem(attendant, fuel_pass.short_code, 20).json()["id"]
    client.delete("/me")

    reverse_redemption(redemption_id)
    expire_due_passes()

    assert sum_usable_litres(user) == 0
    assert_ledger_balances()


def test_suspension_protects_the_owner_from_later_offline_redemptions(user, attendant, fuel_pass):
    token = issue_token(fuel_pass)
    earlier_item = build_sync_item(token, 5)
    suspend_account(user)

    results = sync(attendant, earlier_item, build_sync_item(token, 5))

    assert [result["conflictReason"] for result in results] == ["", "code_replaced"]
    assert reload(fuel_pass).remaining_litres == 15


def test_reversal_does_not_restore_a_suspended_owners_code(user, attendant, fuel_pass):
    redemption_id = redeem(attendant, fuel_pass.short_code, 20).json()["id"]
    suspend_account(user)

    reverse_redemption(redemption_id)

    assert get_error(redeem(attendant, fuel_pass.short_code, 5)) == (404, "pass_code_unknown")
    assert reload(fuel_pass).remaining_litres == 20

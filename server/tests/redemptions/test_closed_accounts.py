"""Redemptions that reach an owner after the account was deleted or suspended."""

from datetime import timedelta
from decimal import Decimal
from importlib import import_module

import pytest
from django.apps import apps

from dev.fixtures import grant_credit
from tests.factories import buy_pass, create_attendant
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    get_error,
    issue_pass_code,
    issue_voucher,
    post_redemption,
    reload_instance,
    sum_usable_litres,
    sync_redemptions,
)
from zadza.accounts.models import User
from zadza.accounts.sessions import set_suspension
from zadza.common.errors import ConflictError
from zadza.credits.services import get_credit_balance
from zadza.ledger.models import EntryKind
from zadza.passes.codes import replace_all_codes, request_new_code
from zadza.passes.expiry import expire_due_passes
from zadza.passes.models import Debt
from zadza.profiles.deletion import delete_account
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.corrections import correct_redemption
from zadza.redemptions.models import IS_OPEN_CONFLICT, Redemption, Resolution
from zadza.redemptions.reversals import reverse_redemption


def suspend_account(user):
    set_suspension(user.id, is_suspended=True)
    replace_all_codes(user.id)


@pytest.fixture
def deleted_owner_conflict(client, attendant, fuel_pass):
    """15 L dispensed offline, and synced after the owner emptied the pass and left."""
    item = build_sync_item(issue_pass_code(fuel_pass), 15)
    post_redemption(create_attendant(), issue_pass_code(fuel_pass), 20)
    client.delete("/me")
    sync_redemptions(attendant, item)
    return Redemption.objects.get(id=item["id"])


def test_deleted_owners_conflict_goes_to_an_operator(deleted_owner_conflict):
    assert Redemption.objects.get(IS_OPEN_CONFLICT) == deleted_owner_conflict
    assert not Debt.objects.exists()


def test_operator_cannot_charge_a_deleted_owner(deleted_owner_conflict):
    with pytest.raises(ConflictError, match="deleted"):
        resolve_conflict(deleted_owner_conflict.id, Resolution.CHARGED)


def test_correction_refusal_names_the_deleted_account(client, attendant, fuel_pass):
    redemption_id = post_redemption(attendant, issue_pass_code(fuel_pass), 20).json()["id"]
    client.delete("/me")

    with pytest.raises(ConflictError, match="account is deleted"):
        correct_redemption(redemption_id, Decimal(25))


def test_reversal_gives_a_deleted_owner_no_usable_pass(user, client, attendant, fuel_pass):
    redemption_id = post_redemption(attendant, issue_pass_code(fuel_pass), 20).json()["id"]
    client.delete("/me")

    reverse_redemption(redemption_id)
    expire_due_passes()

    assert sum_usable_litres(user) == 0
    assert_ledger_balances()


@pytest.mark.parametrize("has_expiry_job_run", [False, True])
def test_fraction_of_a_deleted_owner_is_forfeited_in_the_ledger(
    user, attendant, fuel_pass, clock, has_expiry_job_run
):
    clock.move_to(fuel_pass.expires_at - timedelta(hours=1))
    item = build_sync_item(issue_pass_code(fuel_pass), "19.5")
    clock.shift(timedelta(hours=2))
    if has_expiry_job_run:
        expire_due_passes()
    delete_account(user.id, confirmed_credit=0)

    [result] = sync_redemptions(attendant, item)

    assert result["status"] == "accepted"
    assert get_credit_balance(user.id) == 0
    assert user.ledger_entries.get(kind=EntryKind.CREDIT_FORFEIT).credit == Decimal("-0.80")
    assert_ledger_balances()


def test_migration_forfeits_credit_that_a_deleted_account_holds(user, attendant):
    grant_credit(user, 5)
    grant_credit(attendant, 5)
    User.objects.filter(id=user.id).update(phone=None)
    migration = import_module("zadza.credits.migrations.0002_forfeit_deleted_credit")

    migration.forfeit_deleted_credit(apps, None)

    assert (get_credit_balance(user.id), get_credit_balance(attendant.id)) == (0, 5)
    assert_ledger_balances()


def test_suspension_protects_the_owner_from_later_offline_redemptions(user, attendant, fuel_pass):
    code = issue_pass_code(fuel_pass)
    earlier_item = build_sync_item(issue_pass_code(fuel_pass), 5)
    suspend_account(user)

    results = sync_redemptions(attendant, earlier_item, build_sync_item(code, 5))

    assert [result["conflictReason"] for result in results] == ["", "owner_suspended"]
    assert reload_instance(fuel_pass).remaining_litres == 15


def test_code_that_the_owner_replaced_before_a_suspension_keeps_its_reason(
    user, attendant, fuel_pass
):
    code = issue_pass_code(fuel_pass)
    request_new_code(owner_id=user.id, pass_id=fuel_pass.id)
    suspend_account(user)

    [result] = sync_redemptions(attendant, build_sync_item(code, 5))

    assert result["conflictReason"] == "code_replaced"


def test_migration_relabels_only_the_conflicts_of_a_suspension(user, attendant, fuel_pass):
    replaced_code, suspended_code = issue_pass_code(fuel_pass), issue_pass_code(buy_pass(user))
    request_new_code(owner_id=user.id, pass_id=fuel_pass.id)
    suspend_account(user)
    sync_redemptions(
        attendant, build_sync_item(replaced_code, 5), build_sync_item(suspended_code, 6)
    )
    Redemption.objects.update(conflict_reason="code_replaced")
    migration = import_module("zadza.redemptions.migrations.0003_owner_suspended_reason")

    migration.relabel_suspension_conflicts(apps, None)

    reasons = dict(Redemption.objects.values_list("litres", "conflict_reason"))
    assert reasons == {5: "code_replaced", 6: "owner_suspended"}


def test_reversal_does_not_restore_a_suspended_owners_voucher(user, attendant, driver_pass):
    voucher = issue_voucher(driver_pass)
    redemption_id = post_redemption(attendant, voucher, 20).json()["id"]
    suspend_account(user)

    reverse_redemption(redemption_id)

    assert get_error(post_redemption(attendant, voucher, 5)) == (409, "owner_suspended")


def test_deletion_erases_the_owners_labels(user, client, attendant, fuel_pass):
    client.patch(f"/passes/{fuel_pass.id}", {"label": "Hilux"})
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)

    delete_account(user.id, confirmed_credit=0)

    assert (user.passes.get().label, Redemption.objects.get().pass_label) == ("", "")
    assert "passLabel" not in user.activity.get(type="redeem").details


def test_deletion_erases_an_attendants_name_from_receipts(user, attendant, fuel_pass):
    post_redemption(attendant, issue_pass_code(fuel_pass), 8)

    delete_account(attendant.id, confirmed_credit=0)

    assert "attendantName" not in user.activity.get(type="redeem").details

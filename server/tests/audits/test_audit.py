import pytest
from django.core.management import CommandError, call_command

from dev.fixtures import grant_credit
from tests.helpers import issue_pass_code, post_redemption
from zadza.accounts.models import User
from zadza.audits.models import LedgerAudit
from zadza.credits.models import Credit
from zadza.ledger.models import EntryKind, ImmutableEntryError, LedgerEntry
from zadza.passes.models import FuelPass
from zadza.purchases.models import Purchase
from zadza.redemptions.models import Redemption


def test_clean_audit_is_recorded(fuel_pass):
    call_command("audit_ledger")

    assert LedgerAudit.objects.get().differences == []


@pytest.mark.parametrize(
    ("model", "change", "expected_message"),
    [
        (FuelPass, {"remaining_litres": "12.1"}, "pass litres"),
        (FuelPass, {"remaining_cost": "19.21"}, "pass cost"),
        (FuelPass, {"status": "consumed"}, "closed pass litres"),
        (Credit, {"balance": "5.01"}, "credit of"),
        (Purchase, {"status": "failed"}, "purchase litres"),
        (Purchase, {"credited_amount": "1.00"}, "purchase late payment"),
        (Redemption, {"litres": "8.1"}, "redemption litres"),
        (Redemption, {"payable_litres": "7.9"}, "payable litres"),
    ],
)
def test_edited_row_fails_the_audit(user, attendant, fuel_pass, model, change, expected_message):
    post_redemption(attendant, issue_pass_code(fuel_pass), 8)
    grant_credit(user, 5)
    model.objects.update(**change)

    with pytest.raises(CommandError, match=expected_message):
        call_command("audit_ledger")


def test_credit_of_a_deleted_account_fails_the_audit(user):
    grant_credit(user, 5)
    User.objects.update(phone=None)

    with pytest.raises(CommandError, match="deleted account credit"):
        call_command("audit_ledger")


def test_litres_from_nowhere_fail_the_audit(user, fuel_pass):
    LedgerEntry.objects.create(kind=EntryKind.SPLIT, reference_id=user.id, grade="diesel", litres=1)

    with pytest.raises(CommandError, match="diesel: sold"):
        call_command("audit_ledger")


@pytest.mark.parametrize(
    "change_entry",
    [
        lambda: LedgerEntry.objects.get().save(),
        lambda: LedgerEntry.objects.get().delete(),
        lambda: LedgerEntry.objects.update(litres=1),
        lambda: LedgerEntry.objects.all().delete(),
    ],
)
def test_entries_are_immutable(fuel_pass, change_entry):
    with pytest.raises(ImmutableEntryError):
        change_entry()

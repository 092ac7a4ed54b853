"""An attendant gains nothing by the id or the colleague that an item names."""

from decimal import Decimal
from uuid import uuid4

import pytest

from dev.fixtures import record_fill
from tests.factories import UserFactory, buy_pass
from tests.helpers import get_error, issue_pass_code, post_redemption, sync_redemptions
from tests.redemptions.helpers import (
    build_correction,
    build_offline_item,
    build_reversal,
    sync_outcomes,
)
from zadza.common.errors import ConflictError
from zadza.passes.debts import has_debt
from zadza.redemptions.models import SyncRecord
from zadza.redemptions.reversals import reverse_redemption
from zadza.redemptions.sync_records import record_as_conflict
from zadza.support.chargebacks import record_chargeback


@pytest.fixture
def item_with_purchase_id(fuel_pass):
    return build_offline_item(fuel_pass, 5, id=str(fuel_pass.purchase.id))


def test_synced_fill_cannot_take_a_purchases_id(attendant, item_with_purchase_id):
    assert sync_outcomes(attendant, item_with_purchase_id) == ["invalid_item"]


def test_online_fill_cannot_take_a_purchases_id(attendant, fuel_pass):
    response = post_redemption(attendant, issue_pass_code(fuel_pass), 5, fuel_pass.purchase.id)

    assert get_error(response) == (409, "redemption_id_reused")


def test_reviewed_item_cannot_take_a_purchases_id(attendant, item_with_purchase_id):
    sync_redemptions(attendant, item_with_purchase_id)

    with pytest.raises(ConflictError):
        record_as_conflict(SyncRecord.objects.get().id, Decimal(5))


def test_reversal_cannot_cancel_a_chargebacks_debt(user, attendant, fuel_pass):
    record_fill(attendant, fuel_pass, 20)
    record_chargeback(fuel_pass.purchase.id)
    item = build_offline_item(buy_pass(UserFactory(), 5), 5, id=str(fuel_pass.purchase.id))

    sync_redemptions(attendant, item)
    sync_redemptions(attendant, build_reversal(item))

    assert has_debt(user.id)


def test_fill_that_support_reversed_cannot_be_synced_under_a_new_id(attendant, fuel_pass):
    item = build_offline_item(fuel_pass, 15)
    sync_redemptions(attendant, item)
    reverse_redemption(item["id"])

    assert sync_outcomes(attendant, {**item, "id": str(uuid4())}) == ["code_used"]


@pytest.mark.parametrize("build_change", [build_reversal, lambda item: build_correction(item, 1)])
def test_attendant_cannot_change_a_colleagues_fill_of_their_own_pass(
    attendant, colleague, build_change
):
    item = build_offline_item(buy_pass(attendant, 20), 15, attendantId=str(colleague.id))
    sync_redemptions(colleague, item)

    [result] = sync_redemptions(attendant, build_change(item))

    assert (result["payableLitres"], result["changeRefusal"]) == ("15.0", "own_pass")

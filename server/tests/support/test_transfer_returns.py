from decimal import Decimal

import pytest

from dev.fixtures import record_fill
from tests.factories import buy_pass
from tests.helpers import reload_instance, sum_usable_litres
from tests.sms import list_sms
from tests.support.helpers import merge_all_passes, start_transfer, transfer_to_new_user
from zadza.common.errors import ConflictError
from zadza.support.transfer_returns import return_stolen_transfer


@pytest.fixture
def stolen_pass(transfer):
    return reload_instance(transfer.fuel_pass)


def test_the_unused_litres_return_with_their_cost(user, attendant, transfer, stolen_pass):
    record_fill(attendant, stolen_pass, 8)

    return_stolen_transfer(transfer.id)

    balance = user.passes.filter_usable().values_list("remaining_litres", "remaining_cost").get()
    assert balance == (12, Decimal("19.20"))


def test_the_thief_keeps_the_litres_that_they_bought(user, transfer):
    buy_pass(transfer.recipient, 30)
    merge_all_passes(transfer.recipient)

    return_stolen_transfer(transfer.id)

    assert (sum_usable_litres(user), sum_usable_litres(transfer.recipient)) == (20, 30)


def test_litres_that_the_thief_sent_on_return_too(user, transfer, stolen_pass):
    accomplice = transfer_to_new_user(stolen_pass, 15).recipient

    return_stolen_transfer(transfer.id)

    assert (sum_usable_litres(user), sum_usable_litres(accomplice)) == (20, 0)


def test_litres_that_the_thief_is_sending_return_too(user, transfer, stolen_pass):
    start_transfer(stolen_pass, 15)

    return_stolen_transfer(transfer.id)

    assert sum_usable_litres(user) == 20


def test_returned_litres_do_not_go_back_to_the_thief(transfer, stolen_pass):
    later_transfer = transfer_to_new_user(stolen_pass, 15)
    return_stolen_transfer(transfer.id)

    with pytest.raises(ConflictError, match="Nobody else holds"):
        return_stolen_transfer(later_transfer.id)


def test_both_parties_get_an_sms(user, transfer):
    return_stolen_transfer(transfer.id)

    assert "we returned 20 L of Unleaded" in list_sms(user.phone)[-1]
    assert "we took back 20 L of Unleaded" in list_sms(transfer.recipient.phone)[-1]


def test_a_transfer_is_returned_once(transfer):
    buy_pass(transfer.recipient, 30)
    merge_all_passes(transfer.recipient)
    return_stolen_transfer(transfer.id)

    with pytest.raises(ConflictError, match="once"):
        return_stolen_transfer(transfer.id)


def test_a_transfer_with_nothing_left_is_refused(attendant, transfer, stolen_pass):
    record_fill(attendant, stolen_pass, 20)

    with pytest.raises(ConflictError, match="Nobody else holds"):
        return_stolen_transfer(transfer.id)

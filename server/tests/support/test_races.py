"""Support's operations against each other, and against the holder of the fuel."""

from contextlib import suppress
from functools import partial

from tests.helpers import (
    issue_pass_code,
    post_redemption,
    reload_instance,
    run_concurrently,
    sum_usable_litres,
    transactional,
)
from zadza.common.errors import ConflictError
from zadza.purchases.models import Purchase
from zadza.support.chargebacks import record_chargeback
from zadza.support.transfer_returns import return_stolen_transfer


def call_unless_refused(operation, record_id):
    with suppress(ConflictError):
        operation(record_id)


@transactional
def test_two_returns_and_a_fill_share_the_stolen_litres(user, attendant, transfer):
    code = issue_pass_code(reload_instance(transfer.fuel_pass))
    return_transfer = partial(call_unless_refused, return_stolen_transfer, transfer.id)

    fill_response, *_ = run_concurrently(
        lambda: post_redemption(attendant, code, 8), return_transfer, return_transfer
    )

    assert sum_usable_litres(user) == (12 if fill_response.status_code == 201 else 20)


@transactional
def test_a_chargeback_voids_litres_that_are_being_returned(user, transfer):
    purchase = Purchase.objects.get()

    run_concurrently(
        partial(call_unless_refused, return_stolen_transfer, transfer.id),
        partial(record_chargeback, purchase.id),
    )

    assert (sum_usable_litres(user), sum_usable_litres(transfer.recipient)) == (0, 0)

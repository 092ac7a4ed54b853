"""Two operators submit forms at the same time."""

import time
from functools import partial

import pytest
from django.contrib.admin.models import LogEntry
from django.db.models.signals import pre_save
from django.utils import timezone

from tests.back_office.helpers import open_operation, run_operation
from tests.factories import UserFactory
from tests.helpers import build_sync_item, run_concurrently, sync_redemptions, transactional
from zadza.purchases.deposits.services import get_deposit_reference
from zadza.purchases.models import BankDeposit
from zadza.redemptions.models import Redemption, SyncRecord
from zadza.support.models import Payout

pytestmark = transactional


@pytest.fixture
def delay_saves():
    """Return a function that delays each later save of a model, so that two requests overlap."""

    def sleep_before_save(**kwargs):
        time.sleep(0.3)

    models = []

    def connect_model(model):
        models.append(model)
        pre_save.connect(sleep_before_save, model)

    yield connect_model
    for model in models:
        pre_save.disconnect(sleep_before_save, model)


def post_deposit(operator, customer_reference):
    form = {
        "customer_reference": customer_reference,
        "amount": "100",
        "bank_reference": "FT2601",
        "received_on": "01/01/2026",
    }
    return operator.post("/admin/purchases/bankdeposit/add/", form)


def list_status_codes(responses):
    return sorted(response.status_code for response in responses)


def test_one_of_two_corrections_is_applied(support, administrator, redemption, delay_saves):
    submit_first = open_operation(support, redemption, "correct")
    submit_second = open_operation(administrator, redemption, "correct")
    delay_saves(Redemption)

    run_concurrently(partial(submit_first, litres="9"), partial(submit_second, litres="10"))

    assert LogEntry.objects.count() == 1


def test_a_payout_is_not_declined_during_its_approval(finance, administrator, payout, delay_saves):
    Payout.objects.update(payable_from=timezone.now())
    submit_approval = open_operation(finance, payout, "approve")
    submit_decline = open_operation(administrator, payout, "decline")
    delay_saves(Payout)

    def submit_later_decline():
        time.sleep(0.15)
        return submit_decline()

    responses = run_concurrently(submit_approval, submit_later_decline)

    assert list_status_codes(responses) == [200, 302]


def test_a_bank_transaction_is_confirmed_for_one_of_two_customers(
    finance, administrator, delay_saves
):
    references = [get_deposit_reference(user.id).code for user in UserFactory.create_batch(2)]
    delay_saves(BankDeposit)

    responses = run_concurrently(
        partial(post_deposit, finance, references[0]),
        partial(post_deposit, administrator, references[1]),
    )

    assert list_status_codes(responses) == [200, 302]


def test_one_of_two_invalid_items_with_the_same_id_becomes_a_conflict(
    finance, administrator, attendant, delay_saves
):
    item = build_sync_item("CODE", "many")
    sync_redemptions(attendant, item, {**item, "litres": "few"})
    records = list(SyncRecord.objects.all())
    delay_saves(Redemption)

    responses = run_concurrently(
        partial(run_operation, finance, records[0], "record_conflict", litres="12"),
        partial(run_operation, administrator, records[1], "record_conflict", litres="15"),
    )

    assert list_status_codes(responses) == [200, 302]

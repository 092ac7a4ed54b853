from decimal import Decimal
from functools import partial
from uuid import uuid4

import pytest

from dev.fake_services.wallets import APPROVING_WALLET, DECLINING_WALLET, LATE_WALLET
from dev.fixtures import grant_credit
from tests.helpers import reload_instance, run_concurrently, transactional
from tests.purchases.drivers import QUERY_PATHS, build_order
from zadza.common.errors import ConflictError
from zadza.passes.debts import create_debt, has_debt
from zadza.purchases.models import Purchase
from zadza.purchases.providers.base import FailureCode, PaymentResult, PaymentState, build_failure
from zadza.purchases.reconciliation.closing import expire_due_purchases
from zadza.purchases.reconciliation.results import apply_result
from zadza.purchases.reconciliation.unmatched_payments import resolve_review
from zadza.purchases.tasks import check_purchase

PAID_RESULT = PaymentResult(PaymentState.PAID, amount=Decimal(32), currency="USD")


def order_without_task(buyer):
    """Order without running the commit hooks, as when the broker loses the task."""
    return Purchase.objects.get(id=buyer.client.post("/purchases", build_order()).json()["id"])


@pytest.mark.parametrize(
    ("wallet", "expected_status"), [(APPROVING_WALLET, "paid"), (DECLINING_WALLET, "failed")]
)
def test_demo_wallet_settles_by_itself(buyer, wallet, expected_status):
    purchase = buyer.place_order(walletPhone=wallet)

    buyer.run_jobs_after(seconds=3)

    assert reload_instance(purchase).status == expected_status


def test_late_demo_wallet_pays_after_expiry(buyer):
    buyer.place_order(walletPhone=LATE_WALLET)

    buyer.run_jobs_after(minutes=10)
    buyer.run_jobs_after(minutes=2)

    assert buyer.get_holdings() == (0, "32.00")


def test_purchase_whose_task_was_lost_is_started_by_the_next_run(buyer):
    order_without_task(buyer)

    buyer.run_jobs_after(seconds=15)

    assert len(buyer.services.ecocash.charges) == 1


def test_polling_completes_a_purchase_while_no_job_runs(buyer):
    purchase = order_without_task(buyer)
    buyer.advance_time(seconds=6)
    buyer.fetch_purchase(purchase)
    buyer.approve_charge(purchase)
    buyer.advance_time(seconds=10)

    assert buyer.fetch_purchase(purchase)["status"] == "paid"


def test_expired_purchase_is_never_started(buyer):
    order_without_task(buyer)

    buyer.run_jobs_after(minutes=10)

    assert buyer.provider_server.requests == []


def test_innbucks_code_is_queried_every_30_seconds_however_often_the_app_polls(buyer):
    purchase = buyer.place_order("innbucks")

    for _ in range(13):
        buyer.run_jobs_after(seconds=5)
        buyer.fetch_purchase(purchase)

    assert buyer.count_requests(QUERY_PATHS["innbucks"]) == 2


def test_expiry_is_enforced_on_reading_without_the_job(buyer):
    purchase = buyer.place_order()

    buyer.advance_time(minutes=10)

    assert buyer.fetch_purchase(purchase)["status"] == "expired"


def test_expiry_is_enforced_on_payment_without_the_job(buyer):
    purchase = buyer.place_order()
    buyer.advance_time(minutes=70)

    apply_result(purchase, PAID_RESULT)

    assert buyer.get_holdings() == (0, "32.00")


def test_expired_purchase_is_queried_for_48_hours(buyer):
    purchase = buyer.place_order()
    buyer.run_jobs_after(hours=47)
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(hours=1)

    assert buyer.get_holdings() == (0, "32.00")


def test_queries_stop_48_hours_after_expiry(buyer):
    buyer.place_order()
    buyer.run_jobs_after(hours=48, minutes=10)

    buyer.run_jobs_after(hours=2)

    assert buyer.count_requests(QUERY_PATHS["ecocash"]) == 1


def test_card_payment_after_a_decline_goes_to_credit(buyer):
    purchase = buyer.place_order("card")
    buyer.decline_charge(purchase)
    buyer.run_jobs_after(seconds=30)
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(minutes=1)

    assert buyer.get_holdings() == (0, "32.00")


def test_late_payment_and_reserved_credit_both_return(buyer):
    grant_credit(buyer.user, Decimal("4.80"))
    buyer.place_order(walletPhone=LATE_WALLET, useCredit=True)

    buyer.run_jobs_after(minutes=10)
    buyer.run_jobs_after(minutes=2)

    assert buyer.get_holdings() == (0, "32.00")


def test_late_failure_does_not_undo_a_payment(buyer):
    purchase = apply_result(buyer.place_order(), PAID_RESULT)

    assert apply_result(purchase, build_failure(FailureCode.DECLINED)).status == "paid"


class TestAnotherCurrency:
    @pytest.fixture
    def purchase(self, buyer):
        purchase = buyer.place_order()
        buyer.get_charge(purchase).currency = "ZWG"
        buyer.approve_charge(purchase)
        buyer.run_jobs_after(seconds=30)
        return reload_instance(purchase)

    def test_payment_goes_to_an_operator(self, buyer, purchase):
        assert (purchase.needs_review, purchase.received_currency) == (True, "ZWG")
        assert buyer.get_holdings() == (0, "0.00")

    def test_operator_credits_it_once(self, buyer, purchase):
        resolve_review(purchase, credit_amount=Decimal("1.20"))

        with pytest.raises(ConflictError):
            resolve_review(purchase, credit_amount=Decimal("1.20"))
        assert buyer.get_holdings() == (0, "1.20")


@transactional
class TestRaces:
    def test_concurrent_tasks_send_one_charge(self, buyer):
        purchase = buyer.place_order()
        Purchase.objects.update(started_at=None, next_check_at=purchase.created_at)
        buyer.provider_server.requests.clear()

        run_concurrently(*[partial(check_purchase, str(purchase.id))] * 3)

        assert len(buyer.provider_server.requests) == 1

    def test_concurrent_results_create_one_pass(self, buyer):
        run_concurrently(*[partial(apply_result, buyer.place_order(), PAID_RESULT)] * 3)

        assert buyer.get_holdings() == (1, "0.00")

    def test_late_result_and_two_expiry_jobs_return_each_cent_once(self, buyer):
        grant_credit(buyer.user, Decimal(5))
        purchase = buyer.place_order(useCredit=True)
        result = PaymentResult(PaymentState.PAID, amount=Decimal(27), currency="USD")
        buyer.advance_time(minutes=70)

        run_concurrently(
            partial(apply_result, purchase, result), expire_due_purchases, expire_due_purchases
        )

        assert buyer.get_holdings() == (0, "32.00")


def test_released_credit_pays_a_debt(buyer):
    grant_credit(buyer.user, Decimal(10))
    buyer.decline_charge(buyer.place_order(useCredit=True))
    create_debt(owner_id=buyer.user.id, reference_id=uuid4(), grade="diesel", litres=Decimal(5))

    buyer.run_jobs_after(seconds=30)

    assert not has_debt(buyer.user.id)


def test_repaid_litres_exclude_the_fraction_that_became_credit(buyer):
    create_debt(
        owner_id=buyer.user.id, reference_id=uuid4(), grade="unleaded", litres=Decimal("7.5")
    )
    purchase = buyer.place_order(litres=8)
    buyer.approve_charge(purchase)

    buyer.run_jobs_after(seconds=3)

    assert buyer.fetch_purchase(purchase)["repaidLitres"] == "7.5"

from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from django.utils import timezone

from dev.fixtures import grant_credit, record_fill
from tests.factories import buy_pass
from tests.helpers import get_error, reload_instance, run_concurrently, transactional
from tests.sms import list_sms
from zadza.accounts.models import Restriction, User
from zadza.common.errors import ConflictError
from zadza.credits.services import get_credit_balance
from zadza.passes.debts import create_debt, has_debt
from zadza.passes.offline_tokens import TOKEN_LIFETIME
from zadza.passes.sales import refund_pass
from zadza.support.chargebacks import record_chargeback
from zadza.support.models import Payout
from zadza.support.payouts import approve_payout, decline_payout, mark_payout_paid


def post_payout(client, amount="32.00"):
    return client.post("/payouts", {"amount": amount, "method": "ecocash"})


@pytest.fixture
def _credit(clock, user, fuel_pass):
    """32.00 from a refund."""
    refund_pass(owner_id=user.id, pass_id=fuel_pass.id)


@pytest.fixture
def payout(_credit, client):
    return Payout.objects.get(id=post_payout(client).json()["id"])


@pytest.fixture
def due_payout(payout, clock):
    clock.shift(TOKEN_LIFETIME)
    return payout


def incur_debt(user, attendant):
    """10 L, from the chargeback of fuel that was used."""
    used_pass = buy_pass(user, 10)
    record_fill(attendant, used_pass, 10)
    record_chargeback(used_pass.purchase.id)


def test_a_request_sets_the_credit_aside_for_the_accounts_own_number(user, payout):
    assert (get_credit_balance(user.id), payout.wallet_phone) == (0, user.phone)


@pytest.mark.usefixtures("_credit")
@pytest.mark.parametrize(
    ("amount", "expected_error"),
    [("32.01", (409, "insufficient_credit")), ("0.99", (400, "invalid_input"))],
)
def test_an_amount_out_of_range_is_refused(client, amount, expected_error):
    assert get_error(post_payout(client, amount)) == expected_error


@pytest.mark.usefixtures("_credit")
def test_a_restricted_session_cannot_request_a_payout(user, client):
    ends_at = timezone.now() + timedelta(hours=1)
    Restriction.objects.create(user=user, session=user.sessions.get(), ends_at=ends_at)

    assert get_error(post_payout(client)) == (403, "session_restricted")


@pytest.mark.usefixtures("_credit")
def test_a_foreign_number_has_no_wallet_to_pay(user, client):
    User.objects.filter(id=user.id).update(phone="+447400123456")

    assert get_error(post_payout(client)) == (409, "payout_number_foreign")


@transactional
@pytest.mark.usefixtures("_credit")
def test_concurrent_requests_set_the_credit_aside_once(client):
    responses = run_concurrently(*[lambda: post_payout(client, "10.00")] * 3)

    assert sorted(response.status_code for response in responses) == [201, 409, 409]


def test_cancelling_returns_the_credit(client, user, payout):
    client.post(f"/payouts/{payout.id}/cancel")

    assert get_credit_balance(user.id) == 32


def test_a_payout_waits_until_earlier_offline_tokens_have_expired(payout, clock):
    clock.shift(TOKEN_LIFETIME - timedelta(minutes=1))

    with pytest.raises(ConflictError, match="offline codes"):
        approve_payout(payout.id)


def test_a_debtors_payout_cannot_be_approved(user, due_payout):
    create_debt(owner_id=user.id, reference_id=uuid4(), grade="diesel", litres=Decimal(1))

    with pytest.raises(ConflictError, match="owes litres"):
        approve_payout(due_payout.id)


@pytest.mark.parametrize(
    ("changes", "expected_message"),
    [({"is_suspended": True}, "suspended"), ({"phone": "+263779999999"}, "number changed")],
)
def test_a_changed_accounts_payout_cannot_be_approved(user, due_payout, changes, expected_message):
    User.objects.filter(id=user.id).update(**changes)

    with pytest.raises(ConflictError, match=expected_message):
        approve_payout(due_payout.id)


def test_a_new_debt_is_paid_from_a_waiting_payout(user, attendant, payout):
    incur_debt(user, attendant)

    assert (has_debt(user.id), get_credit_balance(user.id)) == (False, Decimal("16.00"))


def test_a_debt_that_other_credit_covers_leaves_the_payout_waiting(user, attendant, payout):
    grant_credit(user, Decimal(16))

    incur_debt(user, attendant)

    assert reload_instance(payout).status == "waiting"


def test_a_new_debt_leaves_an_approved_payout(user, attendant, due_payout):
    approve_payout(due_payout.id)

    incur_debt(user, attendant)

    assert reload_instance(due_payout).status == "approved"


def test_an_approved_payout_cannot_be_cancelled(client, due_payout):
    approve_payout(due_payout.id)

    assert get_error(client.post(f"/payouts/{due_payout.id}/cancel")) == (409, "payout_changed")


def test_a_payout_is_not_paid_without_approval(due_payout):
    with pytest.raises(ConflictError):
        mark_payout_paid(due_payout.id, reference="MP1")


def test_the_customer_gets_the_payments_reference(user, due_payout):
    approve_payout(due_payout.id)

    mark_payout_paid(due_payout.id, reference="MP1")

    assert list_sms(user.phone) == [
        "Zadza: we paid $32.00 of your Credit to your wallet. Reference: MP1."
    ]


def test_a_paid_payout_cannot_be_declined(due_payout):
    approve_payout(due_payout.id)
    mark_payout_paid(due_payout.id, reference="MP1")

    with pytest.raises(ConflictError, match="already paid"):
        decline_payout(due_payout.id)


def test_an_open_payout_blocks_account_deletion(client, payout):
    [blocker] = client.get("/me/deletion-check").json()["blockers"]

    assert (blocker["type"], blocker["amount"]) == ("payout", str(payout.amount))
    assert get_error(client.delete("/me")) == (409, "deletion_blocked")

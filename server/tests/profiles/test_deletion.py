from datetime import timedelta
from decimal import Decimal

import pytest
from django.utils import timezone

from dev.fixtures import grant_credit
from tests.factories import UserFactory, buy_pass
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    create_client,
    get_error,
    issue_pass_code,
    post_redemption,
    reload_instance,
    run_concurrently,
    sync_redemptions,
    transactional,
)
from tests.purchases.drivers import build_order
from zadza.accounts.models import User
from zadza.common.errors import ForbiddenError
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.models import FuelPass
from zadza.purchases.models import Purchase
from zadza.purchases.ordering.orders import Order, create_purchase
from zadza.stations.models import AttendantAssignment

BLOCKED = (409, "deletion_blocked")


def list_blockers(client):
    blockers = client.get("/me/deletion-check").json()["blockers"]
    return [(blocker["type"], blocker["id"], blocker["litres"]) for blocker in blockers]


def send_link(client, fuel_pass):
    return client.post("/transfers", {"passId": fuel_pass.id, "litres": "20"}).json()


def test_active_pass_blocks_deletion(client, fuel_pass):
    assert list_blockers(client) == [("pass", str(fuel_pass.id), "20.0")]
    assert get_error(client.delete("/me")) == BLOCKED


def test_driver_pass_blocks_deletion(client, fuel_pass):
    FuelPass.objects.update(driver_phone="+263771234567")

    assert list_blockers(client) == [("driver_pass", str(fuel_pass.id), "20.0")]
    assert get_error(client.delete("/me")) == BLOCKED


def test_pending_transfer_blocks_deletion(client, fuel_pass):
    send_link(client, fuel_pass)

    assert list_blockers(client) == [("transfer", str(fuel_pass.id), "20.0")]
    assert get_error(client.delete("/me")) == BLOCKED


def test_pending_purchase_blocks_deletion(client, provider_server):
    purchase = client.post("/purchases", build_order()).json()

    assert list_blockers(client) == [("purchase", purchase["id"], "20.0")]
    assert get_error(client.delete("/me")) == BLOCKED


def test_debt_blocks_deletion(client, fuel_pass, attendant):
    offline_item = build_sync_item(issue_pass_code(fuel_pass), 5)
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)
    sync_redemptions(attendant, offline_item)

    assert list_blockers(client) == [("debt", None, "5.0")]
    assert get_error(client.delete("/me")) == BLOCKED


def test_pass_past_its_expiry_does_not_block_deletion(user, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at)

    assert create_client(user).delete("/me").status_code == 204


@pytest.mark.parametrize("query", ["", "?confirmedCredit=4.79", "?confirmedCredit=5.00"])
def test_credit_must_be_confirmed_exactly(user, client, query):
    grant_credit(user, Decimal("4.80"))

    assert get_error(client.delete(f"/me{query}")) == (409, "credit_not_confirmed")
    assert client.get("/me").json()["creditBalance"] == "4.80"


def test_confirmed_credit_is_forfeited_through_the_ledger(user, client):
    grant_credit(user, Decimal("4.80"))

    client.delete("/me?confirmedCredit=4.80")

    assert LedgerEntry.objects.get(kind=EntryKind.CREDIT_FORFEIT).credit == Decimal("-4.80")
    assert_ledger_balances()


def test_credit_reserved_by_an_overdue_purchase_is_shown(user, client, provider_server, clock):
    grant_credit(user, Decimal("4.80"))
    client.post("/purchases", build_order(useCredit=True))
    clock.shift(timedelta(minutes=10))

    assert client.get("/me/deletion-check").json()["creditBalance"] == "4.80"


def test_check_warns_of_a_payment_that_can_still_arrive(client, provider_server):
    purchase_id = client.post("/purchases", build_order()).json()["id"]
    Purchase.objects.update(status="expired", next_check_at=timezone.now())

    [purchase] = client.get("/me/deletion-check").json()["unsettledPurchases"]

    assert purchase["id"] == purchase_id


def test_check_warns_of_fuel_waiting_to_be_claimed(user, client):
    sender = UserFactory()
    body = {"passId": buy_pass(sender).id, "litres": "12", "toPhone": user.phone}
    create_client(sender).post("/transfers", body)

    [transfer] = client.get("/me/deletion-check").json()["incomingTransfers"]

    assert (transfer["grade"], transfer["litres"]) == ("unleaded", "12.0")


def test_repeated_deletion_says_that_the_account_is_deleted(client):
    client.delete("/me")

    assert client.delete("/me").json()["details"] == {"reason": "account_deleted"}


def test_deletion_revokes_every_session(user, client):
    other_client = create_client(user)

    client.delete("/me")

    assert other_client.get("/me").status_code == 401


def test_deletion_ends_the_station_assignment(attendant):
    create_client(attendant).delete("/me")

    assert reload_instance(attendant).station is None
    assert AttendantAssignment.objects.get(user=attendant).ended_at is not None


def test_number_is_free_for_a_new_account(user, client):
    client.delete("/me")

    assert not User.objects.filter(phone=user.phone).exists()


def test_order_that_waited_for_the_deletion_is_refused(user, client, provider_server):
    client.delete("/me")

    with pytest.raises(ForbiddenError):
        create_purchase(user_id=user.id, order=Order(grade="diesel", litres=20, method="card"))


@transactional
def test_claim_and_deletion_exclude_each_other(client):
    sender = UserFactory()
    claim_token = send_link(create_client(sender), buy_pass(sender))["claimToken"]

    responses = run_concurrently(
        lambda: client.post(f"/transfers/{claim_token}/claim"), lambda: client.delete("/me")
    )

    assert [response.status_code < 300 for response in responses].count(True) == 1

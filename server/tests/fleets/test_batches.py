from datetime import timedelta
from decimal import Decimal
from uuid import uuid4

import pytest
from django.db import transaction

from tests.factories import UserFactory, buy_pass
from tests.fleets.helpers import (
    RecipientFactory,
    build_batch_body,
    count_queries,
    list_own_balances,
    revoke_pass,
    send_batch,
)
from tests.helpers import (
    assert_ledger_balances,
    create_client,
    get_error,
    issue_pass_code,
    post_redemption,
    reload_instance,
    run_concurrently,
    sum_usable_litres,
    transactional,
)
from zadza.fleets import driver_sms
from zadza.fleets.models import Batch
from zadza.notifications.models import OutboxMessage
from zadza.passes.debts import create_debt
from zadza.passes.models import FuelPass
from zadza.transfers.models import Transfer

each_kind = pytest.mark.parametrize("kind", ["driver_pass", "gift"])


def create_rows(owner, row_count, litres):
    return dict.fromkeys(RecipientFactory.create_batch(row_count, owner=owner), litres)


def list_outcomes(client, batch_id):
    outcomes = client.get(f"/batches/{batch_id}").json()["outcomes"]
    return [(row["litres"], row["status"]) for row in outcomes]


@each_kind
def test_100_recipients_share_one_pass(client, user, kind):
    buy_pass(user, 1000)

    batch = send_batch(client, create_rows(user, 100, "7.7"), kind).json()

    assert (batch["recipientCount"], batch["litres"]) == (100, "770.0")
    assert list_own_balances(client) == ["230.0"]
    assert_ledger_balances()


def test_101_recipients_are_refused(client, user):
    response = send_batch(client, dict.fromkeys(RecipientFactory.build_batch(101, owner=user), 1))

    assert response.json()["message"] == "Choose up to 100 recipients at a time."


def test_earliest_expiry_is_used_first(client, user, recipient, clock):
    later_pass = buy_pass(user, 30)
    clock.shift(timedelta(days=-10))
    buy_pass(user, 30)

    send_batch(client, {recipient: 20})

    assert reload_instance(later_pass).remaining_litres == 30


def test_row_from_two_sources_gets_one_pass_with_the_earlier_expiry(client, user, recipient, clock):
    sources = [buy_pass(user, 15)]
    clock.shift(timedelta(days=10))
    sources.append(buy_pass(user, 15))

    send_batch(client, {recipient: 20})

    passes = FuelPass.objects.filter(driver_phone=recipient.phone).order_by("expires_at")
    assert list(passes.values_list("remaining_litres", "expires_at")) == [
        (20, sources[0].expires_at)
    ]


def test_remainder_keeps_its_own_expiry(client, user, recipient, clock):
    buy_pass(user, 15)
    clock.shift(timedelta(days=10))
    later_pass = buy_pass(user, 15)

    send_batch(client, {recipient: 20})

    remainder = user.passes.filter_usable().get(driver_phone="")
    assert (remainder.remaining_litres, remainder.expires_at) == (10, later_pass.expires_at)
    assert_ledger_balances()


@pytest.mark.usefixtures("driver_pass")
def test_other_grades_and_driver_passes_are_not_sources(client, user, recipient):
    buy_pass(user, 100, grade="diesel")

    response = send_batch(client, {recipient: 31})

    assert response.json()["details"] == {"availableLitres": "30.0"}


@each_kind
@pytest.mark.usefixtures("fuel_pass")
def test_invalid_row_is_named_and_nothing_is_sent(client, user, recipient, kind):
    response = send_batch(client, {**create_rows(user, 2, 5), recipient: "0.5"}, kind)

    assert response.json()["message"] == "Farai Chikore: Give each recipient at least 1 L."
    assert response.json()["details"] == {"rowIndex": 2}
    assert list_own_balances(client) == ["20.0"]


def test_refusal_of_the_last_row_undoes_the_earlier_rows(client, user, fuel_pass, monkeypatch):
    monkeypatch.setattr(driver_sms, "MAX_CODES_PER_OWNER", 2)

    response = send_batch(client, create_rows(user, 3, 5))

    assert get_error(response) == (429, "driver_sms_limit")
    assert (reload_instance(fuel_pass).remaining_litres, Batch.objects.count()) == (20, 0)
    assert not OutboxMessage.objects.exists()


@pytest.mark.usefixtures("fuel_pass")
def test_repeated_recipient_is_refused(client, recipient):
    body = build_batch_body({recipient: 5})

    response = client.post("/batches", body | {"rows": body["rows"] * 2})

    assert get_error(response) == (400, "batch_recipient_repeated")


@pytest.mark.usefixtures("fuel_pass")
def test_another_owners_recipient_is_not_named(client):
    response = send_batch(client, create_rows(UserFactory(), 1, 5))

    assert response.json()["message"] == "Row 1: This recipient is not in your list."


@each_kind
@pytest.mark.usefixtures("fuel_pass")
def test_debt_blocks_a_batch(client, user, recipient, kind):
    with transaction.atomic():
        create_debt(owner_id=user.id, reference_id=uuid4(), grade="diesel", litres=Decimal(5))

    assert get_error(send_batch(client, {recipient: 5}, kind)) == (409, "debt_outstanding")


@pytest.mark.usefixtures("fuel_pass")
def test_repeated_key_sends_once(client, recipient):
    responses = [send_batch(client, {recipient: 5}, key="batch-1") for _ in range(2)]

    assert responses[0].json() == responses[1].json()
    assert list_own_balances(client) == ["15.0"]


@transactional
@pytest.mark.usefixtures("fuel_pass")
def test_concurrent_batches_cannot_share_litres(user, recipient):
    def send_most_litres():
        return send_batch(create_client(user), {recipient: 15}).status_code

    assert sorted(run_concurrently(send_most_litres, send_most_litres)) == [201, 409]
    assert_ledger_balances()


@pytest.mark.usefixtures("fuel_pass")
def test_gift_belongs_to_the_recipient_who_claims_it(client, recipient):
    send_batch(client, {recipient: 5}, "gift")
    claimant = UserFactory(phone=recipient.phone)

    create_client(claimant).post(f"/transfers/{Transfer.objects.get().claim_token}/claim")

    assert sum_usable_litres(claimant) == 5


@pytest.mark.usefixtures("fuel_pass")
def test_gift_batch_shows_each_status(client, user, recipient):
    batch = send_batch(client, {recipient: 5, **create_rows(user, 1, 6)}, "gift").json()

    client.post(f"/transfers/{Transfer.objects.get(litres=5).claim_token}/cancel")

    assert list_outcomes(client, batch["id"]) == [("5.0", "cancelled"), ("6.0", "pending")]


@pytest.mark.usefixtures("fuel_pass")
def test_driver_batch_shows_each_status(client, user, attendant):
    batch = send_batch(client, create_rows(user, 3, 5)).json()
    passes = FuelPass.objects.exclude(driver_phone="").order_by("driver_phone")

    post_redemption(attendant, issue_pass_code(passes[0]), 5)
    revoke_pass(client, passes[1])

    statuses = [status for _, status in list_outcomes(client, batch["id"])]
    assert statuses == ["consumed", "revoked", "active"]


@pytest.mark.usefixtures("driver_pass")
def test_another_owners_batch_is_not_found():
    response = create_client(UserFactory()).get(f"/batches/{Batch.objects.get().id}")

    assert get_error(response) == (404, "batch_not_found")


@each_kind
@pytest.mark.usefixtures("fuel_pass")
def test_batch_detail_has_a_constant_query_count(client, user, kind):
    batches = [send_batch(client, create_rows(user, count, 1), kind).json() for count in (1, 9)]

    query_counts = {count_queries(client, f"/batches/{batch['id']}") for batch in batches}

    assert len(query_counts) == 1


@each_kind
@pytest.mark.usefixtures("fuel_pass")
def test_batch_keeps_the_name_of_its_time(client, recipient, kind):
    batch = send_batch(client, {recipient: 5}, kind).json()

    client.patch(f"/recipients/{recipient.id}", {"name": "Nomsa Dube"})

    [outcome] = client.get(f"/batches/{batch['id']}").json()["outcomes"]
    assert (outcome["name"], outcome["recipient"]["name"]) == ("Farai Chikore", "Nomsa Dube")

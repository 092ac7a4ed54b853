from datetime import UTC, datetime, timedelta

import pytest
from django.utils import timezone

from tests.activity.factories import EntryFactory
from tests.factories import UserFactory, buy_pass
from tests.helpers import get_error, issue_pass_code, post_redemption
from zadza.activity.models import ActivityEntry, ActivityType
from zadza.redemptions.reversals import reverse_redemption


def list_entries(client, **query):
    return client.get("/activity", query).json()["results"]


def list_ids(client, **query):
    return [int(entry["id"]) for entry in list_entries(client, **query)]


def test_purchase_and_redemption_are_listed_newest_first(client, fuel_pass, attendant):
    post_redemption(attendant, issue_pass_code(fuel_pass), 8)

    assert [entry["summary"] for entry in list_entries(client)] == [
        "Filled 8 L Unleaded at Avondale Service Station",
        "Bought 20 L Unleaded for $32.00",
    ]


def test_redemption_receipt_names_the_station_litres_and_balance(client, fuel_pass, attendant):
    redemption = post_redemption(attendant, issue_pass_code(fuel_pass), 8).json()

    [entry] = list_entries(client, refId=redemption["id"], type="redeem")

    assert entry["litres"] == "8.0"
    assert entry["details"]["stationName"] == "Avondale Service Station"
    assert entry["details"]["remainingLitres"] == "12.0"


def test_only_the_reversed_redemption_is_marked(client, fuel_pass, attendant):
    reverse_redemption(post_redemption(attendant, issue_pass_code(fuel_pass), 8).json()["id"])

    assert [entry["type"] for entry in list_entries(client) if entry["isReversed"]] == ["redeem"]


@pytest.mark.parametrize("activity_type", ActivityType.values)
def test_every_type_has_a_summary(client, user, activity_type):
    EntryFactory(user=user, type=activity_type, amount=12)

    expected_quantity = "$12.00" if activity_type in ("deposit", "payout") else "8 L Unleaded"
    assert expected_quantity in list_entries(client)[0]["summary"]


def test_send_names_its_recipient(client, user):
    EntryFactory(user=user, type="send", counterparty=UserFactory(display_name="Farai {0}"))

    [entry] = list_entries(client)

    assert entry["counterpartyName"] == "Farai {0}"
    assert entry["summary"] == "Sent 8 L Unleaded to Farai {0}"


def test_send_is_pending_until_it_has_an_outcome(client, user):
    EntryFactory(user=user, type="send")

    assert list_entries(client)[0]["sendStatus"] == "pending"


def test_send_with_a_recipient_is_claimed(client, user):
    EntryFactory(user=user, type="send", counterparty=UserFactory())

    assert list_entries(client)[0]["sendStatus"] == "claimed"


def test_returned_send_has_the_reason_as_its_status(client, user):
    send = EntryFactory(user=user, type="send")
    EntryFactory(user=user, type="return", ref_id=send.ref_id, details={"reason": "expired"})

    assert list_entries(client, type="send")[0]["sendStatus"] == "expired"


def test_filter_by_several_types(client, user):
    send, _, receive = (EntryFactory(user=user, type=name) for name in ("send", "split", "receive"))

    assert list_ids(client, type="send,receive") == [receive.id, send.id]


def test_filter_by_grade(client, user):
    diesel_entry, _ = (EntryFactory(user=user, grade=grade) for grade in ("diesel", "blend"))

    assert list_ids(client, grade="diesel") == [diesel_entry.id]


def test_month_starts_at_midnight_in_harare(client, user):
    midnight = datetime(2026, 12, 31, 22, tzinfo=UTC)
    december_entry = EntryFactory(user=user, at=midnight - timedelta(microseconds=1))
    january_entry = EntryFactory(user=user, at=midnight)

    assert list_ids(client, month="2026-12") == [december_entry.id]
    assert list_ids(client, month="2027-01") == [january_entry.id]


@pytest.mark.parametrize(
    "query", [{"type": "fill"}, {"grade": "petrol"}, {"month": "2027-13"}, {"month": "0000-01"}]
)
def test_invalid_filter_is_refused(client, query):
    assert get_error(client.get("/activity", query)) == (400, "invalid_input")


def test_list_omits_another_users_entries(client):
    buy_pass(UserFactory())

    assert list_entries(client) == []


def test_owner_reads_an_entry_by_id(client, user):
    entry = EntryFactory(user=user)

    assert client.get(f"/activity/{entry.id}").json()["refId"] == str(entry.ref_id)


def test_another_users_entry_is_not_found(client):
    entry = EntryFactory(user=UserFactory())

    assert get_error(client.get(f"/activity/{entry.id}")) == (404, "activity_not_found")


def test_pages_list_entries_of_the_same_time_once_each(client, user):
    entries = EntryFactory.create_batch(35, user=user, at=timezone.now())

    cursor = client.get("/activity").json()["next"]

    expected_ids = [entry.id for entry in reversed(entries)]
    assert list_ids(client) + list_ids(client, cursor=cursor) == expected_ids


@pytest.mark.parametrize("entry_count", [1, 10_000])
def test_query_count_is_constant(client, user, django_assert_num_queries, entry_count):
    entries = EntryFactory.build_batch(entry_count, user=user, counterparty=UserFactory())
    ActivityEntry.objects.bulk_create(entries)

    for path in ("/activity", "/activity/totals"):
        # One query for the session and one for the list.
        with django_assert_num_queries(2):
            assert client.get(path).status_code == 200

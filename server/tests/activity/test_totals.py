from datetime import UTC, datetime, timedelta
from uuid import uuid4

from tests.activity.factories import EntryFactory
from tests.factories import UserFactory, buy_pass
from tests.helpers import build_sync_item, issue_token, post_redemption, sync_redemptions
from zadza.passes.sales import refund_pass
from zadza.redemptions.reversals import reverse_redemption

JANUARY_START = datetime(2026, 12, 31, 22, tzinfo=UTC)
ONE_SECOND = timedelta(seconds=1)
NO_TOTALS = ("0.00", "0.0", "0.0")


def list_totals(client, **query):
    """Return `(spent, bought, used)` for each month, oldest first."""
    rows = client.get("/activity/totals", query).json()["results"]
    return [(row["spent"], row["litresBought"], row["litresUsed"]) for row in rows]


def test_six_months_end_with_the_requested_one(client):
    rows = client.get("/activity/totals", {"lastMonth": "2027-02"}).json()["results"]

    expected_months = ["2026-09", "2026-10", "2026-11", "2026-12", "2027-01", "2027-02"]
    assert [row["month"] for row in rows] == expected_months


def test_current_month_sums_purchases_and_redemptions(client, fuel_pass, attendant):
    post_redemption(attendant, fuel_pass.short_code, "8.5")

    assert list_totals(client)[-1] == ("32.00", "20.0", "8.5")


def test_totals_follow_the_grade_filter(client, user, fuel_pass):
    buy_pass(user, 10, "diesel")

    assert list_totals(client, grade="diesel")[-1] == ("15.20", "10.0", "0.0")


def test_another_users_purchase_is_not_counted(client):
    buy_pass(UserFactory())

    assert list_totals(client)[-1] == NO_TOTALS


def test_month_starts_at_midnight_in_harare(client, user):
    EntryFactory(user=user, litres=3, at=JANUARY_START - ONE_SECOND)
    EntryFactory(user=user, litres=5, at=JANUARY_START)

    december, january = list_totals(client, lastMonth="2027-01")[-2:]

    assert (december[2], january[2]) == ("3.0", "5.0")


def test_reversed_redemption_is_not_counted(client, fuel_pass, attendant):
    reverse_redemption(post_redemption(attendant, fuel_pass.short_code, 8).json()["id"])

    assert list_totals(client)[-1] == ("32.00", "20.0", "0.0")


def test_reversal_in_a_later_month_corrects_the_month_of_the_redemption(client, user):
    redemption = EntryFactory(user=user, at=JANUARY_START - ONE_SECOND)
    EntryFactory(user=user, type="reversal", ref_id=redemption.ref_id, at=JANUARY_START)

    assert list_totals(client, lastMonth="2027-01")[-2:] == [NO_TOTALS, NO_TOTALS]


def test_refund_cancels_its_purchase(client, user, fuel_pass):
    buy_pass(user, 10)
    refund_pass(owner_id=user.id, pass_id=fuel_pass.id)

    assert list_totals(client)[-1] == ("16.00", "10.0", "0.0")


def test_refund_on_the_next_day_corrects_the_month_of_the_purchase(client, user):
    pass_id = uuid4()
    sale = {"user": user, "litres": 20, "amount": 32}
    purchase_time = JANUARY_START - ONE_SECOND
    EntryFactory(**sale, type="purchase", details={"passId": str(pass_id)}, at=purchase_time)
    EntryFactory(
        **sale, type="refund", ref_id=pass_id, details={"reason": "buyer"}, at=JANUARY_START
    )

    assert list_totals(client, lastMonth="2026-12")[-1] == NO_TOTALS


def test_refund_without_a_purchase_leaves_no_negative_total(client, user):
    EntryFactory(user=user, type="refund", amount=12, details={"reason": "operator"})

    assert list_totals(client)[-1] == NO_TOTALS


def test_late_payment_does_not_reduce_spending(client, user, fuel_pass):
    details = {"reason": "late_payment"}
    EntryFactory(user=user, type="refund", litres=None, amount=12, details=details)

    assert list_totals(client)[-1] == ("32.00", "20.0", "0.0")


def test_recovered_debt_counts_as_used_once(client, user, fuel_pass, attendant):
    token = issue_token(fuel_pass)
    post_redemption(attendant, fuel_pass.short_code, 20)
    sync_redemptions(attendant, build_sync_item(token, 5))
    buy_pass(user, 10)

    assert list_totals(client)[-1] == ("48.00", "30.0", "25.0")

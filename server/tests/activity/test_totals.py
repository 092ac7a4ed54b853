from datetime import UTC, datetime, timedelta

from tests.activity.factories import EntryFactory
from tests.factories import UserFactory, buy_pass
from tests.helpers import build_sync_item, issue_pass_code, post_redemption, sync_redemptions
from zadza.passes.sales import refund_pass
from zadza.redemptions.reversals import reverse_redemption
from zadza.support.chargebacks import record_chargeback

JANUARY_START = datetime(2026, 12, 31, 22, tzinfo=UTC)
ONE_SECOND = timedelta(seconds=1)
NO_TOTALS = ("0.00", "0.0", "0.0")


def list_totals(client, **query):
    """Return `(spent, bought, used)` for each month, oldest first."""
    rows = client.get("/activity/totals", query).json()["results"]
    return [(row["spent"], row["litresBought"], row["litresUsed"]) for row in rows]


def get_current_totals(client):
    return client.get("/activity/totals").json()["results"][-1]


def test_six_months_end_with_the_requested_one(client):
    rows = client.get("/activity/totals", {"lastMonth": "2027-02"}).json()["results"]

    expected_months = ["2026-09", "2026-10", "2026-11", "2026-12", "2027-01", "2027-02"]
    assert [row["month"] for row in rows] == expected_months


def test_current_month_sums_purchases_and_redemptions(client, fuel_pass, attendant):
    post_redemption(attendant, issue_pass_code(fuel_pass), "8.5")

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
    reverse_redemption(post_redemption(attendant, issue_pass_code(fuel_pass), 8).json()["id"])

    assert list_totals(client)[-1] == ("32.00", "20.0", "0.0")


def test_reversal_in_a_later_month_corrects_the_month_of_the_redemption(client, user):
    redemption = EntryFactory(user=user, at=JANUARY_START - ONE_SECOND)
    EntryFactory(user=user, type="reversal", ref_id=redemption.ref_id, at=JANUARY_START)

    assert list_totals(client, lastMonth="2027-01")[-2:] == [NO_TOTALS, NO_TOTALS]


def test_charged_back_purchase_is_not_counted(client, user, fuel_pass):
    buy_pass(user, 10)

    record_chargeback(fuel_pass.purchase.id)

    assert list_totals(client)[-1] == ("16.00", "10.0", "0.0")


def test_refund_is_its_own_figure(client, user, fuel_pass):
    refund_pass(owner_id=user.id, pass_id=fuel_pass.id)

    totals = get_current_totals(client)

    assert (totals["spent"], totals["refunded"]) == ("32.00", "32.00")


def test_charged_back_part_of_a_refund_is_not_counted(client, user):
    details = {"reason": "operator", "chargedBackAmount": "32.00"}
    EntryFactory(user=user, type="refund", litres=30, amount=48, details=details)

    assert get_current_totals(client)["refunded"] == "16.00"


def test_fraction_of_an_earlier_pass_leaves_the_purchases_whole(client, user):
    buy_pass(user, 10)
    details = {"reason": "fraction"}
    EntryFactory(user=user, type="refund", litres="0.7", amount="1.06", details=details)

    totals = get_current_totals(client)

    assert (totals["spent"], totals["litresBought"], totals["refunded"]) == (
        "16.00",
        "10.0",
        "1.06",
    )


def test_late_payment_is_not_a_refund(client, user):
    details = {"reason": "late_payment"}
    EntryFactory(user=user, type="refund", litres=None, amount=12, details=details)

    assert get_current_totals(client)["refunded"] == "0.00"


def test_recovered_debt_counts_as_used_once(client, user, fuel_pass, attendant):
    token = issue_pass_code(fuel_pass)
    post_redemption(attendant, issue_pass_code(fuel_pass), 20)
    sync_redemptions(attendant, build_sync_item(token, 5))
    buy_pass(user, 10)

    assert list_totals(client)[-1] == ("48.00", "30.0", "25.0")

from decimal import Decimal
from uuid import uuid4

from django.db.models import Count, Sum
from django.utils import timezone

from tests.helpers import assert_ledger_balances, create_client, sum_usable_litres
from tests.release.stored_data import (
    ATTENDANT_PHONE,
    ISSUED,
    MOTORIST_PHONE,
    list_queued_sync_items,
    read_session_token,
    read_stored_value,
)
from zadza.accounts.models import User
from zadza.ledger.models import LedgerEntry
from zadza.passes.models import Debt, FuelPass
from zadza.redemptions.reversals import reverse_redemption
from zadza.settlements.models import StatementLine, StationStatement

FLEET_OWNER_NUMBER = "+263771000003"
DEBTOR_NUMBER = "+263771000021"
RECIPIENT_NUMBER = "+263771000022"
CUSTOMER_NUMBER = "+263771000023"
PASS_FIELDS = ("id", "grade", "status", "originalLitres", "remainingLitres", "remainingCost")


def create_stored_client(phone):
    client = create_client()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {read_session_token(phone)}")
    return client


def create_new_client(phone_number):
    return create_client(User.objects.get(phone=phone_number))


def sync_stored_queue():
    body = {"redemptions": list_queued_sync_items()}
    return create_stored_client(ATTENDANT_PHONE).post("/redemptions/sync", body).json()["results"]


def redeem_driver_pass(pass_code):
    body = {"id": str(uuid4()), "passCode": pass_code, "litres": "10"}
    return create_stored_client(ATTENDANT_PHONE).post("/redemptions", body)


def test_ledger_balances():
    assert_ledger_balances()


def test_ledger_keeps_every_entry():
    assert LedgerEntry.objects.count() == 49


def test_stored_session_opens_its_account():
    user = create_stored_client(MOTORIST_PHONE).get("/me").json()

    assert (user["displayName"], user["creditBalance"]) == ("Tariro Moyo", "7.60")


def test_passes_match_the_phone_cache():
    client = create_stored_client(MOTORIST_PHONE)
    cached_passes = read_stored_value(MOTORIST_PHONE, "cache.getCurrentPasses")["value"]

    passes = [client.get(f"/passes/{cached['id']}").json() for cached in cached_passes]

    assert len(passes) == 6
    assert [[row[field] for field in PASS_FIELDS] for row in passes] == [
        [row[field] for field in PASS_FIELDS] for row in cached_passes
    ]


def test_activity_keeps_every_entry():
    entries = create_stored_client(MOTORIST_PHONE).get("/activity").json()["results"]

    assert len(entries) == 27


def test_savings_include_released_fills():
    savings = create_stored_client(MOTORIST_PHONE).get("/me").json()["savings"]

    assert savings == {"fillCount": 10, "pumpValue": "321.32", "cost": "321.32", "saved": "0.00"}


def test_pending_transfer_can_be_claimed():
    create_new_client(RECIPIENT_NUMBER).post(f"/transfers/{ISSUED['claimToken']}/claim")

    assert sum_usable_litres(User.objects.get(phone=RECIPIENT_NUMBER)) == 5 + 7


def test_debt_is_still_owed():
    [debt] = create_new_client(DEBTOR_NUMBER).get("/me").json()["debts"]

    assert (debt["grade"], debt["litres"]) == ("diesel", "7.0")


def test_drivers_keep_their_litres():
    drivers = create_new_client(FLEET_OWNER_NUMBER).get("/drivers").json()["results"]

    assert {driver["name"]: driver["leftLitres"] for driver in drivers} == {
        "Farai Chikore": "7.5",
        "Nomsa Dube": "0.0",
        "Simba Mutasa": "25.0",
        "Tendai Gumbo": "40.0",
    }


def test_drivers_keep_their_fills_and_last_send():
    drivers = create_new_client(FLEET_OWNER_NUMBER).get("/drivers").json()["results"]

    [driver] = [row for row in drivers if row["name"] == "Farai Chikore"]
    assert (driver["usedLitres"], driver["isDriver"]) == ("32.5", True)
    assert (driver["lastSend"]["grade"], driver["lastSend"]["litres"]) == ("diesel", "40.0")


def test_printed_voucher_pays_for_a_fill():
    assert redeem_driver_pass(ISSUED["voucherText"]).json()["remainingLitres"] == "30.0"


def test_driver_short_code_pays_for_a_fill():
    assert redeem_driver_pass(ISSUED["driverShortCode"]).json()["remainingLitres"] == "30.0"


def test_station_statements_keep_their_totals():
    totals = StationStatement.objects.aggregate(Count("id"), Sum("litres"), Sum("amount"))

    assert list(totals.values()) == [6, Decimal("205.5"), Decimal("321.32")]


def test_activity_statement_still_opens():
    path = f"/statements/{ISSUED['activityStatementId']}"

    assert create_stored_client(MOTORIST_PHONE).get(path).json()["month"] == "2027-01"


def test_queued_fills_sync():
    assert [result["status"] for result in sync_stored_queue()] == [
        "accepted",
        "reversed",
        "accepted",
    ]


def test_queued_fills_are_debited_once():
    sync_stored_queue()
    sync_stored_queue()

    assert sum_usable_litres(User.objects.get(phone=CUSTOMER_NUMBER)) == 36 - 15
    assert_ledger_balances()


def test_open_passes_last_until_their_harare_day_ends():
    expiry_times = FuelPass.objects.filter(status="active").values_list("expires_at", flat=True)

    assert {f"{timezone.localtime(time):%H:%M:%S}" for time in expiry_times} == {"23:59:59"}


def test_listed_movements_explain_each_balance():
    client = create_stored_client(MOTORIST_PHONE)

    for fuel_pass in client.get("/passes").json()["results"]:
        movements = client.get(f"/passes/{fuel_pass['id']}/movements").json()["results"]
        total_litres = sum(Decimal(movement["litres"]) for movement in movements)
        assert total_litres == Decimal(fuel_pass["remainingLitres"])


def test_released_debt_can_be_reversed():
    debt = Debt.objects.get(owner__phone=DEBTOR_NUMBER)

    reverse_redemption(debt.reference_id)

    assert create_new_client(DEBTOR_NUMBER).get("/me").json()["debts"] == []
    assert_ledger_balances()


def test_statement_lines_have_the_times_of_their_fills():
    times = StatementLine.objects.values_list("redeemed_at", "redemption__redeemed_at")

    assert {line_time == fill_time for line_time, fill_time in times} == {True}

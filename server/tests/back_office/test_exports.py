import csv
import tracemalloc
from datetime import UTC, datetime
from io import StringIO
from uuid import uuid4

import pytest
from django.contrib.admin.models import LogEntry
from django.utils import timezone

from tests.back_office.helpers import read_page
from zadza.back_office.presentation import build_list_url
from zadza.common.spreadsheets import ROWS_PER_CHUNK
from zadza.ledger.models import LedgerEntry
from zadza.purchases.models import Purchase
from zadza.redemptions.models import Redemption
from zadza.settlements.models import StationStatement
from zadza.support.chargebacks import record_chargeback

JANUARY = {"first_day": "01/01/2026", "last_day": "31/01/2026"}


def request_export(client, model, **filters):
    return client.get(f"{build_list_url(model)}export/", filters)


def read_export(client, model, **filters):
    text = request_export(client, model, **filters).getvalue().decode("utf-8-sig")
    return list(csv.DictReader(StringIO(text)))


def create_entries(times, **fields):
    LedgerEntry.objects.bulk_create(
        LedgerEntry(**{"kind": "sale", "reference_id": uuid4(), "created_at": time, **fields})
        for time in times
    )


def measure_peak_memory(client):
    response = request_export(client, LedgerEntry)
    tracemalloc.start()
    for _ in response.streaming_content:
        pass
    _, peak_bytes = tracemalloc.get_traced_memory()
    tracemalloc.stop()
    return peak_bytes


def test_a_purchase_has_the_references_that_its_provider_knows(finance, fuel_pass):
    Purchase.objects.update(provider_ref="MP270110.1432.A12345")

    [row] = read_export(finance, Purchase)

    assert row["Reference"] == Purchase.objects.get().reference
    assert (row["Provider’s reference"], row["Amount (USD)"]) == ("MP270110.1432.A12345", "32.00")


def test_a_purchase_says_when_its_provider_took_the_payment_back(finance, fuel_pass):
    chargeback = record_chargeback(Purchase.objects.get().id)

    [row] = read_export(finance, Purchase)

    assert row["Charged back"] == f"{timezone.localtime(chargeback.created_at):%Y-%m-%d %H:%M:%S}"


def test_a_fill_has_the_reference_that_its_station_knows(finance, redemption):
    [row] = read_export(finance, Redemption)

    assert (row["Reference"], row["Station"]) == (redemption.reference, redemption.station.name)
    assert (row["Payable litres"], row["Pump value (USD)"]) == ("8.0", "12.80")


def test_the_ledger_keeps_signs(finance, redemption):
    assert [row["Litres"] for row in read_export(finance, LedgerEntry)] == ["20.0", "-8.0"]


def test_a_statement_is_found_by_its_first_day(finance, statement):
    day = f"{statement.week_start:%d/%m/%Y}"

    [row] = read_export(finance, StationStatement, first_day=day, last_day=day)

    assert (row["First day"], row["Amount (USD)"]) == (str(statement.week_start), "12.80")


def test_a_range_includes_both_harare_days_whole(finance):
    create_entries(
        datetime(*parts, tzinfo=UTC)
        for parts in [
            (2025, 12, 31, 21, 59, 59),
            (2025, 12, 31, 22),
            (2026, 1, 31, 21, 59, 59),
            (2026, 1, 31, 22),
        ]
    )

    times = [row["Time"] for row in read_export(finance, LedgerEntry, **JANUARY)]

    assert times == ["2026-01-01 00:00:00", "2026-01-31 23:59:59"]


def test_the_lists_other_filters_apply(finance, redemption):
    assert [row["Entry"] for row in read_export(finance, LedgerEntry, kind="sale")] == ["Purchase"]


def test_the_list_confirms_its_range_in_words(finance):
    url = build_list_url(LedgerEntry, first_day="04/02/2026", last_day="2026-03-01")

    assert "4 Feb 2026 to 1 Mar 2026" in read_page(finance, url)


@pytest.mark.parametrize(
    ("filters", "expected_error"),
    [
        ({"first_day": "01/31/2026"}, "with the day first"),
        ({"last_day": "31/12/9999"}, "Enter a year"),
        ({"first_day": "02/01/2026", "last_day": "01/01/2026"}, "before the first day"),
    ],
)
def test_a_bad_range_is_explained_and_exports_nothing(finance, filters, expected_error):
    assert expected_error in read_page(finance, build_list_url(LedgerEntry, **filters))
    assert request_export(finance, LedgerEntry, **filters).status_code == 404


def test_an_export_is_logged(finance):
    read_export(finance, LedgerEntry, **JANUARY)

    assert LogEntry.objects.get().change_message == "Exported ledger: 1 Jan 2026 to 31 Jan 2026."


def test_support_cannot_export(support):
    assert request_export(support, Purchase).status_code == 403


def test_memory_stays_flat_at_ten_times_the_rows(finance):
    times = [datetime(2026, 1, 1, tzinfo=UTC)] * 2 * ROWS_PER_CHUNK
    create_entries(times)
    usual_peak_bytes = measure_peak_memory(finance)
    create_entries(times * 9)

    assert measure_peak_memory(finance) < 1.5 * usual_peak_bytes

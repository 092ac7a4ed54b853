import csv
from datetime import UTC, datetime, timedelta
from io import StringIO

import pytest
from django.core.files.base import ContentFile
from django.core.files.storage import default_storage

from tests.activity.factories import EntryFactory
from tests.factories import UserFactory
from tests.helpers import create_client, get_error
from zadza.activity.models import Statement
from zadza.activity.tasks import delete_old_statements
from zadza.common.durable_tasks import retry_durable_tasks

MARCH_START = datetime(2025, 2, 28, 22, tzinfo=UTC)


@pytest.fixture
def write_statement(client, django_capture_on_commit_callbacks):
    """Requests March 2025, runs the job and returns the statement's path."""

    def request_and_run_job():
        with django_capture_on_commit_callbacks(execute=True):
            response = client.post("/statements", {"month": "2025-03"})
        return f"/statements/{response.json()['id']}"

    return request_and_run_job


def download_sections(client, path):
    """Return the text of the table and of the footer."""
    return client.get(f"{path}/file").content.decode("utf-8-sig").split("\r\n\r\n")


def download_rows(client, path):
    return list(csv.DictReader(StringIO(download_sections(client, path)[0])))


def test_job_makes_the_statement_ready(client, write_statement):
    assert client.get(write_statement()).json()["isReady"] is True


def test_row_describes_a_redemption(client, user, write_statement):
    details = {"stationName": "Avondale", "pumpValue": "13.60", "cost": "12.80", "passLabel": "Fit"}
    entry = EntryFactory(user=user, details=details, at=MARCH_START)

    assert download_rows(client, write_statement()) == [
        {
            "Time (Harare)": "2025-03-01 00:00:00",
            "Type": "Fill",
            "Description": "Filled 8 L Unleaded at Avondale",
            "Station or person": "Avondale",
            "Grade": "Unleaded",
            "Litres in": "",
            "Litres out": "8.0",
            "Paid (USD)": "",
            "To Credit (USD)": "",
            "Reference": entry.reference,
            "From Credit (USD)": "",
            "Pump value (USD)": "13.60",
            "Cost (USD)": "12.80",
            "Pass label": "Fit",
            "Receipt number": entry.receipt_number,
        }
    ]


def test_footer_names_both_parties(client, user, write_statement, settings):
    settings.SELLER = {"name": "Zadza Fuel", "address": "", "tax_number": "T-1"}
    user.company_name, user.company_address, user.tax_number = "Moyo Haulage", "1 Mutare Rd", "T-2"
    user.save()

    _, footer = download_sections(client, write_statement())

    assert footer.splitlines() == [
        f"Statement number,S-202503-{user.id.hex[:8].upper()}",
        "Seller,Zadza Fuel",
        "Seller's tax number,T-1",
        "Customer,Moyo Haulage",
        "Customer's address,1 Mutare Rd",
        "Customer's tax number,T-2",
        "This statement is not a fiscal tax invoice.",
    ]


def test_debt_paid_with_another_grade_moves_both_grades(client, user, write_statement):
    details = {"source": "other_grade", "owedGrade": "diesel", "settledLitres": "8.4"}
    EntryFactory(user=user, type="debt_recovery", details=details, at=MARCH_START)

    rows = download_rows(client, write_statement())

    assert [(row["Grade"], row["Litres in"], row["Litres out"]) for row in rows] == [
        ("Unleaded", "", "8.0"),
        ("Diesel", "8.4", ""),
    ]


@pytest.mark.parametrize(
    ("entry_type", "amount", "expected_cells"),
    [
        ("deposit", 50, ("50.00", "")),
        ("deposit", -50, ("", "50.00")),
        ("payout", 50, ("", "50.00")),
        ("payout", -50, ("50.00", "")),
    ],
)
def test_credit_moves_in_the_direction_of_its_entry(
    client, user, write_statement, entry_type, amount, expected_cells
):
    EntryFactory(user=user, type=entry_type, litres=None, amount=amount, at=MARCH_START)

    [row] = download_rows(client, write_statement())

    assert (row["To Credit (USD)"], row["From Credit (USD)"]) == expected_cells


def test_chargeback_that_took_no_litres_names_none(client, user, write_statement):
    EntryFactory(user=user, type="chargeback", litres=0, details={}, at=MARCH_START)

    [row] = download_rows(client, write_statement())

    assert row["Description"] == "A payment was charged back"


def test_statement_omits_other_months_and_users(client, user, write_statement):
    EntryFactory(user=user, at=MARCH_START - timedelta(seconds=1))
    EntryFactory(user=user, at=MARCH_START + timedelta(days=31))
    EntryFactory(user=UserFactory(), at=MARCH_START)

    assert download_rows(client, write_statement()) == []


def test_name_that_starts_like_a_formula_stays_text(client, user, write_statement):
    sender = UserFactory(display_name="=SUM(A1:A9)")
    EntryFactory(user=user, type="receive", counterparty=sender, details={}, at=MARCH_START)

    [row] = download_rows(client, write_statement())

    assert row["Station or person"] == "'=SUM(A1:A9)"


@pytest.mark.parametrize("suffix", ["", "/file"])
def test_another_user_cannot_read_a_statement(write_statement, suffix):
    response = create_client(UserFactory()).get(write_statement() + suffix)

    assert get_error(response) == (404, "statement_not_found")


def test_download_needs_a_session(write_statement):
    assert create_client().get(f"{write_statement()}/file").status_code == 401


def test_download_before_the_job_is_refused(client):
    statement_id = client.post("/statements", {"month": "2025-03"}).json()["id"]

    assert get_error(client.get(f"/statements/{statement_id}/file")) == (409, "statement_not_ready")


def test_future_month_is_refused(client):
    assert get_error(client.post("/statements", {"month": "2099-01"})) == (400, "invalid_input")


def test_old_statement_is_deleted_with_its_file(write_statement, clock):
    write_statement()
    file_name = Statement.objects.get().file.name
    clock.shift(timedelta(hours=1, seconds=1))

    delete_old_statements()

    assert not Statement.objects.exists()
    assert not default_storage.exists(file_name)


def test_statement_whose_job_was_lost_is_still_written(client, django_capture_on_commit_callbacks):
    statement_id = client.post("/statements", {"month": "2025-03"}).json()["id"]

    with django_capture_on_commit_callbacks(execute=True):
        retry_durable_tasks()

    assert client.get(f"/statements/{statement_id}").json()["isReady"] is True


def test_file_of_an_interrupted_job_is_deleted(client, clock):
    statement_id = client.post("/statements", {"month": "2025-03"}).json()["id"]
    file_name = default_storage.save(f"activity-statements/{statement_id}.csv", ContentFile(b""))
    clock.shift(timedelta(hours=1, seconds=1))

    delete_old_statements()

    assert not default_storage.exists(file_name)

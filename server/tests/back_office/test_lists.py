from datetime import date
from decimal import Decimal
from uuid import uuid4

import pytest
from django.db import connection
from django.test.utils import CaptureQueriesContext

from tests.back_office.helpers import read_page
from tests.factories import UserFactory, buy_pass
from zadza.back_office.admin.base import BaseAdmin
from zadza.back_office.admin.pagination import CappedPaginator
from zadza.back_office.labels import ENTRY_KIND_LABELS, PASS_STATUS_LABELS
from zadza.back_office.models import Customer
from zadza.back_office.presentation import build_list_url
from zadza.ledger.models import EntryKind, LedgerEntry
from zadza.passes.models import FuelPass, PassStatus
from zadza.purchases.deposits.services import confirm_deposit
from zadza.purchases.models import BankDeposit, Purchase
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import Redemption, Resolution


@pytest.fixture
def five_customers(db, monkeypatch):
    """Two customers fill a page."""
    monkeypatch.setattr(BaseAdmin, "list_per_page", 2)
    UserFactory.create_batch(5)


def list_rows(client, model, **filters):
    return list(client.get(build_list_url(model, **filters)).context["cl"].result_list)


@pytest.mark.parametrize("model", [Customer, FuelPass, Purchase, Redemption, LedgerEntry])
def test_a_list_never_counts_the_whole_table(support, redemption, model):
    with CaptureQueriesContext(connection) as queries:
        read_page(support, build_list_url(model))

    [count_query] = [query["sql"] for query in queries if "COUNT(" in query["sql"]]
    assert f"LIMIT {CappedPaginator.max_count}" in count_query


def test_a_page_names_its_rows(support, five_customers):
    assert "3 to 4 of 5" in read_page(support, build_list_url(Customer, p=2))


def test_the_next_page_keeps_the_filter(support, five_customers):
    Customer.objects.update(is_suspended=True)

    page = read_page(support, build_list_url(Customer, state="suspended"))

    assert 'href="?p=2&amp;state=suspended">Next' in page


def test_a_capped_list_says_that_older_rows_exist(support, five_customers, monkeypatch):
    monkeypatch.setattr(CappedPaginator, "max_count", 4)

    assert "1 to 2 of the newest 4" in read_page(support, build_list_url(Customer))


def test_a_customers_list_has_only_their_rows(support, user, fuel_pass):
    buy_pass(UserFactory())

    assert list_rows(support, FuelPass, owner=user.id) == [fuel_pass]


def test_a_customers_list_names_the_customer(support, user):
    assert "Owner: Tariro Moyo" in read_page(support, build_list_url(FuelPass, owner=user.id))


def test_an_unknown_customers_list_is_empty(support, fuel_pass):
    assert "No passes match" in read_page(support, build_list_url(FuelPass, owner=uuid4()))


def test_a_malformed_id_leads_to_the_whole_list(support):
    response = support.get(build_list_url(FuelPass, owner="malformed"), follow=True)

    assert "No passes yet" in response.text


def test_the_ledger_is_filtered_by_kind(support, redemption):
    assert [row.kind for row in list_rows(support, LedgerEntry, kind="sale")] == ["sale"]


@pytest.mark.parametrize(
    ("labels", "choices"), [(PASS_STATUS_LABELS, PassStatus), (ENTRY_KIND_LABELS, EntryKind)]
)
def test_every_stored_value_has_a_label(labels, choices):
    assert set(labels) == set(choices)


def test_a_customer_without_a_name_is_shown_by_a_formatted_number(support, prices):
    buy_pass(UserFactory(phone="+263789425992", display_name=""))

    assert "+263 78 942 5992" in read_page(support, build_list_url(FuelPass))


def test_the_ledger_shows_litres_that_were_written_off(support, conflict):
    resolve_conflict(conflict.id, Resolution.WRITTEN_OFF)

    assert "25.0 L" in read_page(support, build_list_url(LedgerEntry))


def test_the_ledger_filter_names_a_bank_deposit(finance, user):
    deposit = BankDeposit(
        user=user, amount=Decimal(100), bank_reference="FT2601", received_on=date(2026, 1, 1)
    )
    confirm_deposit(deposit)

    page = read_page(finance, build_list_url(LedgerEntry, reference_id=deposit.id))

    assert "Deposit FT2601" in page

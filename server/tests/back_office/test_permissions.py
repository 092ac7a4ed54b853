import pytest
from django.contrib import admin
from django.contrib.admin.models import LogEntry

from tests.back_office.helpers import build_operation_url, read_page, run_operation
from zadza.audits.services import run_audit
from zadza.back_office.log import log_sign_in_change
from zadza.back_office.models import Operator
from zadza.back_office.presentation import build_list_url, build_record_url
from zadza.profiles.scheduled_changes import schedule_number_change
from zadza.purchases.models import BankDeposit, PaymentFee, PaymentMethodPause
from zadza.redemptions.conflicts import resolve_conflict
from zadza.redemptions.models import Resolution
from zadza.stations.attendants import create_invite
from zadza.stations.models import SalesPause


@pytest.mark.parametrize(
    ("role", "record_name", "operation"),
    [
        ("finance", "fuel_pass", "refund"),
        ("finance", "redemption", "reverse"),
        ("finance", "user", "suspend"),
        ("finance", "attendant", "remove_from_station"),
        ("finance", "transfer", "return_stolen"),
        ("support", "purchase", "charge_back"),
        ("support", "payout", "approve"),
        ("support", "payout", "mark_paid"),
        ("support", "payout", "decline"),
        ("support", "conflict", "resolve"),
        ("support", "conflict", "reverse"),
        ("support", "conflict", "correct"),
        ("support", "conflict", "decide"),
        ("support", "invalid_record", "dismiss"),
        ("support", "invalid_record", "record_conflict"),
        ("finance", "redemption", "correct"),
        ("support", "statement", "mark_paid"),
        ("support", "statement", "download"),
    ],
)
def test_a_role_cannot_run_the_other_roles_operation(request, role, record_name, operation):
    client, record = request.getfixturevalue(role), request.getfixturevalue(record_name)

    assert run_operation(client, record, operation).status_code == 403


@pytest.mark.parametrize(
    ("role", "path"),
    [
        ("support", "settlements/stationstatement/"),
        ("support", "back_office/stationterms/"),
        ("support", "month-end/"),
        ("support", "stations/price/add/"),
        ("support", "stations/salespause/add/"),
        ("support", "back_office/operator/"),
        ("finance", "stations/station/add/"),
        ("finance", "back_office/operator/"),
    ],
)
def test_a_role_cannot_open_the_other_roles_page(request, role, path):
    assert request.getfixturevalue(role).get(f"/admin/{path}").status_code == 403


def test_a_page_offers_the_roles_operations(support, attendant):
    page = read_page(support, build_record_url(attendant))

    assert build_operation_url(attendant, "suspend") in page


def test_a_page_hides_another_roles_operations(support, conflict):
    page = read_page(support, build_record_url(conflict))

    assert build_operation_url(conflict, "resolve") not in page


def test_the_log_names_an_operator_without_a_link_for_finance(finance, support):
    log_sign_in_change(support.operator, "Change password.")

    page = read_page(finance, build_list_url(LogEntry))

    assert "Change password." in page
    assert build_record_url(Operator(pk=support.operator.pk)) not in page


def test_the_log_links_to_an_operator_for_an_administrator(administrator, support):
    log_sign_in_change(support.operator, "Change password.")

    page = read_page(administrator, build_list_url(LogEntry))

    assert build_record_url(Operator(pk=support.operator.pk)) in page


def test_a_fact_does_not_link_to_a_record_that_the_role_cannot_open(support, case, statement):
    case.statement_line = statement.lines.get()
    case.save()

    page = read_page(support, build_record_url(case))

    assert "<dt>Statement</dt>" in page
    assert build_record_url(statement) not in page


def test_a_table_does_not_link_to_a_record_that_the_role_cannot_open(finance, user):
    change = schedule_number_change(user.id, "+263712345678")

    page = read_page(finance, build_record_url(user))

    assert str(change) in page
    assert build_record_url(change) not in page


def test_finance_cannot_read_invite_codes(finance, attendant):
    invite = create_invite(attendant.station)

    assert invite.code[:5] not in read_page(finance, build_record_url(attendant.station))


def test_no_page_shows_a_short_code(administrator, fuel_pass):
    assert fuel_pass.short_code not in read_page(administrator, build_record_url(fuel_pass))


@pytest.mark.parametrize("record_name", ["fuel_pass", "redemption", "user", "statement"])
@pytest.mark.parametrize("view", ["change", "delete"])
def test_not_even_an_administrator_can_edit_a_balance(request, administrator, record_name, view):
    record = request.getfixturevalue(record_name)

    assert run_operation(administrator, record, view, post="yes").status_code == 403


@pytest.mark.usefixtures("case", "invalid_record", "transfer", "payout")
def test_every_list_and_record_page_renders(administrator, statement, conflict, user):
    resolve_conflict(conflict.id, Resolution.CHARGED)
    run_operation(administrator, user, "suspend")
    SalesPause.objects.create(grade="diesel")
    PaymentMethodPause.objects.create(method="card")
    PaymentFee.objects.create(method="card", percent=2)
    BankDeposit.objects.create(user=user, amount=5, bank_reference="FT01", received_on="2027-01-04")
    schedule_number_change(user.id, "+263712345678")
    run_audit()

    for model in admin.site._registry:
        [record, *_] = administrator.get(build_list_url(model)).context["cl"].result_list
        assert "Zadza" in read_page(administrator, build_record_url(record))

from uuid import uuid4

from tests.back_office.helpers import build_operation_url, read_page, run_operation
from tests.helpers import build_sync_item, sync
from zadza.back_office.presentation import build_record_url
from zadza.redemptions.models import Redemption


def test_a_record_shows_what_operators_did_to_it(support, fuel_pass):
    run_operation(support, fuel_pass, "refund")

    assert "Refund pass. Reason: Case 114." in read_page(support, build_record_url(fuel_pass))


def test_a_missing_record_is_not_found(support):
    assert support.get(f"/admin/passes/fuelpass/{uuid4()}/change/").status_code == 404


def test_a_role_that_cannot_edit_a_station_gets_no_form(finance, attendant):
    assert 'name="_save"' not in read_page(finance, build_record_url(attendant.station))


def test_an_unreadable_code_offers_no_owner_to_charge(finance, attendant):
    sync(attendant, build_sync_item("unreadable", "5"))

    page = read_page(finance, build_operation_url(Redemption.objects.get(), "resolve"))

    assert "Charge the owner" not in page


def test_the_log_shows_a_customers_current_name(administrator, user):
    run_operation(administrator, user, "suspend")

    assert ">Tariro Moyo</a>" in read_page(administrator, "/admin/admin/logentry/")

from uuid import uuid4

from tests.back_office.helpers import build_operation_url, read_page, run_operation
from tests.helpers import build_sync_item, sync_redemptions
from zadza.back_office.presentation import build_record_url
from zadza.redemptions.models import Redemption
from zadza.stations.models import SalesPause
from zadza.support.models import Payout


def test_a_record_shows_what_operators_did_to_it(support, fuel_pass):
    run_operation(support, fuel_pass, "refund")

    assert "Refund pass. Reason: Case 114." in read_page(support, build_record_url(fuel_pass))


def test_a_missing_record_is_not_found(support):
    assert support.get(f"/admin/passes/fuelpass/{uuid4()}/change/").status_code == 404


def test_a_role_that_cannot_edit_a_station_gets_no_form(finance, attendant):
    assert 'name="_save"' not in read_page(finance, build_record_url(attendant.station))


def test_an_unreadable_code_offers_no_owner_to_charge(finance, attendant):
    sync_redemptions(attendant, build_sync_item("unreadable", "5"))

    page = read_page(finance, build_operation_url(Redemption.objects.get(), "resolve"))

    assert "Charge the owner" not in page


def test_the_log_shows_a_customers_current_name(administrator, user):
    run_operation(administrator, user, "suspend")

    assert ">Tariro Moyo</a>" in read_page(administrator, "/admin/admin/logentry/")


def test_the_log_does_not_link_to_a_pause_that_has_ended(finance):
    finance.post("/admin/stations/salespause/add/", {"grade": "diesel"})
    pause = SalesPause.objects.get()
    run_operation(finance, pause, "delete", post="yes")

    assert build_record_url(pause) not in read_page(finance, "/admin/admin/logentry/")


def test_the_log_names_a_deletion_as_its_button_does(finance):
    run_operation(finance, SalesPause.objects.create(grade="diesel"), "delete", post="yes")

    assert "Resume." in read_page(finance, "/admin/admin/logentry/")


def test_the_title_of_a_payout_groups_thousands(finance, payout):
    Payout.objects.update(amount=1000)

    assert "Payout of $1,000.00" in read_page(finance, build_record_url(payout))

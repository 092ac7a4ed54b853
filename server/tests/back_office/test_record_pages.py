from datetime import UTC, datetime
from uuid import uuid4

from django.contrib.admin.models import LogEntry

from tests.back_office.helpers import build_operation_url, read_page, run_operation
from tests.factories import UserFactory
from tests.helpers import build_sync_item, issue_pass_code, sync_redemptions
from tests.transfers.helpers import create_transfer
from zadza.accounts.models import Session
from zadza.back_office.presentation import build_record_url
from zadza.profiles.freezing import freeze_account
from zadza.purchases.models import PurchaseLimit
from zadza.purchases.ordering.limits import LIMIT_FIELDS
from zadza.redemptions.models import Redemption
from zadza.stations.models import SalesPause
from zadza.support.models import Payout
from zadza.transfers.erasure import erase_transfer_data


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


def test_a_devices_last_use_is_a_harare_day_without_a_time(support, user):
    Session.objects.create(user=user)
    user.sessions.update(renewed_at=datetime(2027, 1, 4, 22, 30, tzinfo=UTC))

    tables = support.get(build_record_url(user)).context["tables"]

    device_table = next(table for table in tables if table.title == "Devices")
    assert dict(device_table.labelled_rows[0])["Last used"] == "5 Jan 2027"


def test_a_transfer_to_an_erased_number_is_not_shown_as_a_link(support, fuel_pass):
    recipient = UserFactory()
    transfer = create_transfer(fuel_pass, to_phone=recipient.phone)
    erase_transfer_data(recipient)

    facts = support.get(build_record_url(transfer)).context["facts"]

    assert facts["To"] == "An erased number"


def test_the_log_names_the_customer_whose_limits_were_raised_by_id_only(finance, user):
    limits = dict.fromkeys(LIMIT_FIELDS, 9000)

    finance.post("/admin/purchases/purchaselimit/add/", {"phone": user.phone, **limits})

    assert LogEntry.objects.get().object_repr == f"Buying limits for customer {user.id}"


def test_the_log_names_the_customer_whose_raised_limits_ended(finance, user):
    limit = PurchaseLimit.objects.create(user=user)

    finance.post(build_record_url(limit, "delete"), {"post": "yes"})

    assert LogEntry.objects.get().object_repr == f"Buying limits for customer {user.id}"


def test_a_number_change_is_announced_as_due_and_not_as_certain(support, user):
    phones = {"new_phone": "0779999999", "repeated_phone": "0779999999"}

    run_operation(support, user, "change_number", **phones)

    assert "The number is due to change on" in read_page(support, build_record_url(user))


def test_a_customers_freeze_is_not_shown_as_zadzas_suspension(finance, attendant, fuel_pass):
    pass_code = issue_pass_code(fuel_pass)
    freeze_account(fuel_pass.owner_id)
    sync_redemptions(attendant, build_sync_item(pass_code, "5", mode="online"))

    facts = finance.get(build_record_url(Redemption.objects.get())).context["facts"]

    assert facts["Last code change"].startswith("The owner’s account was suspended or frozen")

"""An operation's explanation promises nothing about a pump's phone that is offline."""

from tests.back_office.helpers import build_operation_url, read_page


def test_removal_warns_of_later_offline_fills(support, attendant):
    page = read_page(support, build_operation_url(attendant, "remove_from_station"))

    assert "any that it records offline from now on become conflicts" in page


def test_suspension_stops_codes_once_pumps_connect(support, user):
    page = read_page(support, build_operation_url(user, "suspend"))

    assert "pumps refuse saved and shared codes once they connect" in page


def test_refund_warns_of_an_offline_pump(support, fuel_pass):
    page = read_page(support, build_operation_url(fuel_pass, "refund"))

    assert "An offline pump may still accept a code from before" in page

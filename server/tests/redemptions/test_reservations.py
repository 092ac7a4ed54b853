from datetime import timedelta
from uuid import uuid4

import pytest

from tests.factories import buy_pass, create_attendant
from tests.helpers import (
    assert_ledger_balances,
    build_sync_item,
    create_client,
    get_error,
    issue_pass_code,
    post_lookup,
    post_redemption,
    reload_instance,
    sync_redemptions,
)
from tests.redemptions.helpers import build_offline_item, sync_outcomes
from tests.sms import list_sms
from tests.transfers.helpers import post_transfer
from zadza.passes.debts import has_debt
from zadza.passes.expiry import expire_due_passes
from zadza.passes.models import Reservation
from zadza.passes.reservations import release_lapsed_reservations
from zadza.passes.tasks import delete_expired_code_records


@pytest.fixture
def fill(attendant, fuel_pass):
    """The body of a 20 L fill whose look-up has reserved `fuel_pass`."""
    body = {"id": str(uuid4()), "passCode": issue_pass_code(fuel_pass)}
    post_lookup(attendant, body["passCode"], id=body["id"])
    return {**body, "litres": "20"}


def post_refund(client, fuel_pass):
    return client.post(f"/passes/{fuel_pass.id}/refund")


@pytest.mark.parametrize(
    "move_litres",
    [
        post_refund,
        lambda client, row: post_transfer(client, row, "20"),
        lambda client, row: client.post(f"/passes/{row.id}/split", {"portions": ["10", "10"]}),
        lambda client, row: client.post(
            "/passes/merge", {"passIds": [row.id, buy_pass(row.owner).id]}
        ),
    ],
)
def test_owner_cannot_move_reserved_litres(client, fuel_pass, fill, move_litres):
    body = move_litres(client, fuel_pass).json()

    assert (body["code"], body["details"]["stationName"]) == (
        "pass_in_use",
        "Avondale Service Station",
    )


def test_owner_sees_the_station(client, fuel_pass, fill):
    reservation = client.get(f"/passes/{fuel_pass.id}").json()["reservation"]

    assert reservation["stationName"] == "Avondale Service Station"


def test_another_station_cannot_fill(fuel_pass, fill):
    response = post_redemption(create_attendant(), issue_pass_code(fuel_pass), 5)

    assert get_error(response) == (409, "pass_in_use")


def test_newer_code_at_the_same_station_takes_the_reservation_over(
    colleague, device, fuel_pass, fill, clock
):
    clock.shift(timedelta(seconds=10))

    assert post_lookup(colleague, issue_pass_code(fuel_pass)).status_code == 200
    assert get_error(device.post("/redemptions", fill)) == (409, "pass_in_use")


def test_same_code_does_not_take_the_reservation_over(colleague, fill):
    assert get_error(post_lookup(colleague, fill["passCode"])) == (409, "pass_in_use")


def test_lookup_can_be_repeated(attendant, fill):
    assert post_lookup(attendant, fill["passCode"], id=fill["id"]).status_code == 200


def test_fill_ends_the_reservation(client, device, fuel_pass, fill):
    device.post("/redemptions", {**fill, "litres": "5"})

    assert post_transfer(client, fuel_pass, "15").status_code == 201


def test_fill_marked_offline_ends_its_own_reservation(attendant, fuel_pass, fill):
    outcomes = sync_outcomes(attendant, build_sync_item(fill["passCode"], 5))

    assert (outcomes, reload_instance(fuel_pass).reservation) == (["accepted"], None)


def test_earlier_queued_fill_keeps_the_newer_reservation(attendant, fuel_pass, fill):
    post_lookup(attendant, issue_pass_code(fuel_pass))

    outcomes = sync_outcomes(attendant, build_sync_item(fill["passCode"], 5, mode="online"))

    assert outcomes == ["accepted"]
    assert reload_instance(fuel_pass).current_reservation


def test_cancelling_a_delayed_lookup_keeps_the_newer_reservation(
    attendant, device, fuel_pass, clock
):
    delayed_id, older_code = str(uuid4()), issue_pass_code(fuel_pass)
    clock.shift(timedelta(seconds=10))
    post_lookup(attendant, issue_pass_code(fuel_pass))
    post_lookup(attendant, older_code, id=delayed_id)

    device.delete(f"/reservations/{delayed_id}")

    assert reload_instance(fuel_pass).current_reservation


def test_cancelling_ends_the_reservation(client, device, fuel_pass, fill):
    device.delete(f"/reservations/{fill['id']}")

    assert post_refund(client, fuel_pass).status_code == 200


def test_another_attendant_cannot_cancel_it(colleague, fuel_pass, fill):
    create_client(colleague).delete(f"/reservations/{fill['id']}")

    assert reload_instance(fuel_pass).current_reservation


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 409), (15, 200)])
def test_reservation_lasts_15_minutes(client, fuel_pass, fill, clock, age_minutes, expected_status):
    clock.shift(timedelta(minutes=age_minutes))

    assert post_refund(client, fuel_pass).status_code == expected_status


@pytest.mark.parametrize(("age_minutes", "expected_status"), [(14, 201), (16, 409)])
def test_accepted_code_is_valid_for_the_whole_reservation(
    device, fill, clock, age_minutes, expected_status
):
    clock.shift(timedelta(minutes=age_minutes))

    assert device.post("/redemptions", fill).status_code == expected_status


def test_accepted_code_survives_a_sign_out(user, device, fill):
    user.sessions.all().delete()

    assert device.post("/redemptions", fill).status_code == 201


def test_reserved_pass_does_not_expire_during_its_fill(attendant, fuel_pass, clock):
    clock.move_to(fuel_pass.expires_at - timedelta(minutes=1))
    pass_code = issue_pass_code(fuel_pass)
    post_lookup(attendant, pass_code)
    clock.shift(timedelta(minutes=5))
    expire_due_passes()

    assert post_redemption(attendant, pass_code, 20).status_code == 201


def test_offline_fill_from_elsewhere_cannot_take_reserved_litres(device, fuel_pass, fill):
    sync_redemptions(create_attendant(), build_offline_item(fuel_pass, 15))

    assert device.post("/redemptions", fill).status_code == 201
    assert_ledger_balances()


@pytest.mark.parametrize(("mode", "expected_resolution"), [("offline", "charged"), ("online", "")])
def test_conflict_names_the_reservation(fuel_pass, fill, mode, expected_resolution):
    [result] = sync_redemptions(create_attendant(), build_offline_item(fuel_pass, 15, mode=mode))

    assert (result["conflictReason"], result["resolution"]) == ("pass_in_use", expected_resolution)


def test_deferred_debts_sms_names_the_reservation(user, fuel_pass, fill):
    sync_redemptions(create_attendant(), build_offline_item(fuel_pass, 15))

    assert "while your pass was in use at another pump" in list_sms(user.phone)[-1]


def test_receipt_has_the_balance_after_the_deferred_debt(user, device, fuel_pass, fill):
    sync_redemptions(create_attendant(), build_offline_item(fuel_pass, 12))

    device.post("/redemptions", {**fill, "litres": "5"})

    assert " 3 L left on this pass." in list_sms(user.phone)[-1]


def test_result_has_the_balance_after_the_deferred_debt(user, device, fuel_pass, fill):
    sync_redemptions(create_attendant(), build_offline_item(fuel_pass, 12))

    result = device.post("/redemptions", {**fill, "litres": "5"}).json()

    assert result["remainingLitres"] == "3.0"
    assert user.activity.get(type="redeem").details["remainingLitres"] == "3.0"


def test_correction_has_the_balance_after_the_debt_that_it_paid(device, fuel_pass, fill):
    sync_redemptions(create_attendant(), build_offline_item(fuel_pass, 12))
    device.post("/redemptions", {**fill, "litres": "15"})

    result = device.post(f"/redemptions/{fill['id']}/correct", {"litres": "5"}).json()

    assert result["remainingLitres"] == "3.0"


@pytest.mark.parametrize("ending", ["fill", "cancel", "lapse"])
def test_deferred_debt_is_recovered_when_the_reservation_ends(
    user, device, fuel_pass, fill, clock, ending
):
    sync_redemptions(create_attendant(), build_offline_item(fuel_pass, 15))

    if ending == "fill":
        device.post("/redemptions", {**fill, "litres": "5"})
    elif ending == "cancel":
        device.delete(f"/reservations/{fill['id']}")
    else:
        clock.shift(timedelta(minutes=15))
        release_lapsed_reservations()

    assert not has_debt(user.id)


def test_old_reservations_are_deleted(fill, clock):
    clock.shift(timedelta(days=31))

    delete_expired_code_records()

    assert not Reservation.objects.exists()

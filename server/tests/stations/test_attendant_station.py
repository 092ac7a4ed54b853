from datetime import timedelta

from tests.factories import StationFactory, create_attendant
from tests.helpers import (
    build_sync_item,
    create_client,
    get_error,
    issue_pass_code,
    post_redemption,
    reload_instance,
    run_concurrently,
    sync_redemptions,
    transactional,
)


def update_stock(attendant, grade, in_stock):
    body = {"grade": grade, "inStock": in_stock}
    return create_client(attendant).put("/attendant/stock", body)


def leave_station(attendant):
    return create_client(attendant).post("/attendant/leave")


def test_stock_lists_the_grades_of_the_attendants_station(db):
    attendant = create_attendant(StationFactory(grades=["blend"]))

    assert create_client(attendant).get("/attendant/stock").json() == {"grades": ["blend"]}


def test_marking_a_grade_out_of_stock_keeps_the_others(attendant):
    update_stock(attendant, "blend", False)

    assert reload_instance(attendant.station).grades == ["diesel", "unleaded"]


def test_marking_a_grade_in_stock_twice_lists_it_once(db):
    attendant = create_attendant(StationFactory(grades=["unleaded"]))

    update_stock(attendant, "diesel", True)
    response = update_stock(attendant, "diesel", True)

    assert response.json() == {"grades": ["diesel", "unleaded"]}


def test_stock_change_records_its_time(attendant, clock):
    previous_time = attendant.station.grades_updated_at
    clock.shift(timedelta(hours=1))

    update_stock(attendant, "blend", False)

    assert reload_instance(attendant.station).grades_updated_at - previous_time > timedelta(
        minutes=59
    )


@transactional
def test_concurrent_stock_changes_both_apply(attendant):
    colleague = create_attendant(attendant.station)

    run_concurrently(
        lambda: update_stock(attendant, "diesel", False),
        lambda: update_stock(colleague, "blend", False),
    )

    assert reload_instance(attendant.station).grades == ["unleaded"]


def test_stock_change_refuses_an_unknown_grade(attendant):
    assert get_error(update_stock(attendant, "paraffin", False)) == (400, "invalid_input")


def test_stock_change_requires_both_fields(attendant):
    response = create_client(attendant).put("/attendant/stock", {"grade": "blend"})

    assert get_error(response) == (400, "invalid_input")


def test_motorist_cannot_change_stock(user):
    assert get_error(update_stock(user, "diesel", False)) == (403, "not_attendant")


def test_leaving_makes_the_user_a_motorist(attendant):
    user = leave_station(attendant).json()

    assert (user["role"], user["stationId"]) == ("motorist", None)


def test_leaving_twice_succeeds(attendant):
    leave_station(attendant)

    assert leave_station(attendant).status_code == 200


def test_attendant_can_leave_an_inactive_station(db):
    attendant = create_attendant(StationFactory(active=False))

    leave_station(attendant)

    assert reload_instance(attendant).station is None


def test_attendant_who_left_cannot_redeem(attendant, fuel_pass):
    leave_station(attendant)

    assert get_error(post_redemption(attendant, issue_pass_code(fuel_pass), 5)) == (
        403,
        "not_attendant",
    )


def test_redemption_recorded_before_leaving_still_syncs(attendant, fuel_pass):
    item = build_sync_item(issue_pass_code(fuel_pass), 5)
    leave_station(attendant)

    assert sync_redemptions(attendant, item)[0]["status"] == "accepted"

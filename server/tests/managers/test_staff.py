from tests.accounts.helpers import create_restricted_client
from tests.factories import UserFactory, create_attendant
from tests.helpers import create_client, get_error, reload_instance
from zadza.managers.staff import MAX_OPEN_INVITE_COUNT
from zadza.stations.attendants import create_invite
from zadza.stations.managers import remove_manager


def link_new_attendant(invite_code):
    return create_client(UserFactory()).post("/attendant/link", {"inviteCode": invite_code})


def test_invite_links_an_attendant(call_station, station):
    invite = call_station("post", "invites").json()

    assert link_new_attendant(invite["code"]).json()["stationId"] == str(station.id)


def test_repeated_invite_request_creates_one_code(call_station, station):
    for _ in range(2):
        call_station("post", "invites", headers={"Idempotency-Key": "invite"})

    assert station.invites.count() == 1


def test_restricted_session_reads_no_invite_code(manager, station):
    create_invite(station)

    response = create_restricted_client(manager).get(f"/managed-stations/{station.id}/staff")

    assert response.json()["invites"] == []


def test_unused_invites_are_limited(call_station, station):
    for _ in range(MAX_OPEN_INVITE_COUNT):
        create_invite(station)

    assert get_error(call_station("post", "invites")) == (409, "too_many_invites")


def test_inactive_station_refuses_an_invite_with_the_managers_code(call_station, station):
    station.active = False
    station.save()

    assert get_error(call_station("post", "invites")) == (409, "managed_station_inactive")


def test_cancelled_invite_links_nobody(call_station, station):
    invite = create_invite(station)

    call_station("delete", f"invites/{invite.id}")

    assert get_error(link_new_attendant(invite.code)) == (409, "invite_expired")


def test_used_invite_is_not_reported_as_cancelled(call_station, station):
    invite = create_invite(station)
    link_new_attendant(invite.code)

    response = call_station("delete", f"invites/{invite.id}")

    assert get_error(response) == (409, "invite_not_cancellable")


def test_removed_managers_invite_links_nobody(call_station, station, manager):
    invite = call_station("post", "invites").json()

    remove_manager(station_id=station.id, user_id=manager.id)

    assert get_error(link_new_attendant(invite["code"])) == (409, "invite_expired")


def test_attendant_is_removed(call_station, attendant):
    call_station("delete", f"attendants/{attendant.id}")

    assert reload_instance(attendant).station is None


def test_another_stations_attendant_is_not_removed(call_station):
    other_attendant = create_attendant()

    call_station("delete", f"attendants/{other_attendant.id}")

    assert reload_instance(other_attendant).station is not None


def test_each_phone_that_synced_is_listed(call_station, attendant):
    for _ in range(2):
        create_client(attendant).get("/attendant/offline-settings")

    [member] = call_station("get", "staff").json()["attendants"]

    assert len(member["devices"]) == 2

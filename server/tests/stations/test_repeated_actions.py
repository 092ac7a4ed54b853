"""An attendant's app repeats a request whose response was lost."""

from tests.factories import StationFactory
from tests.helpers import build_deadline, create_client, get_error, reload_instance
from zadza.stations.attendants import LINK_ATTEMPT_LIMIT, create_invite, link_attendant

HEADERS = {"Idempotency-Key": "repeated-action"}


def test_repeated_link_returns_the_station(client):
    invite = create_invite(StationFactory())
    client.post("/attendant/link", {"inviteCode": invite.code})

    response = client.post("/attendant/link", {"inviteCode": invite.code})

    assert (response.status_code, response.json()["stationId"]) == (200, str(invite.station_id))


def test_repeated_link_is_answered_past_the_attempt_limit(client):
    body = {"inviteCode": create_invite(StationFactory()).code}
    for _ in range(LINK_ATTEMPT_LIMIT.max_count):
        client.post("/attendant/link", body)

    assert client.post("/attendant/link", body).status_code == 200


def test_link_is_not_started_after_its_deadline(client):
    body = {"inviteCode": create_invite(StationFactory()).code}
    headers = {"Action-Deadline": build_deadline(seconds=-1)}

    response = client.post("/attendant/link", body, headers=headers)

    assert get_error(response) == (409, "action_expired")


def test_repeated_leave_does_not_end_a_later_assignment(attendant):
    client = create_client(attendant)
    client.post("/attendant/leave", headers=HEADERS)
    invite = create_invite(StationFactory())
    link_attendant(user_id=attendant.id, invite_code=invite.code)

    client.post("/attendant/leave", headers=HEADERS)

    assert reload_instance(attendant).station_id == invite.station_id


def test_repeated_stock_change_does_not_undo_a_later_one(attendant):
    client = create_client(attendant)
    client.put("/attendant/stock", {"grade": "diesel", "inStock": False}, headers=HEADERS)
    client.put("/attendant/stock", {"grade": "diesel", "inStock": True})

    client.put("/attendant/stock", {"grade": "diesel", "inStock": False}, headers=HEADERS)

    assert "diesel" in reload_instance(attendant.station).grades

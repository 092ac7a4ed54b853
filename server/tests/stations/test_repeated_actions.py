"""An attendant's app repeats a request whose response was lost."""

from tests.factories import StationFactory
from tests.helpers import create_client, reload_instance
from zadza.stations.attendants import create_invite, link_attendant

HEADERS = {"Idempotency-Key": "repeated-action"}


def test_repeated_link_returns_the_station(client):
    invite = create_invite(StationFactory())
    client.post("/attendant/link", {"inviteCode": invite.code})

    response = client.post("/attendant/link", {"inviteCode": invite.code})

    assert (response.status_code, response.json()["stationId"]) == (200, str(invite.station_id))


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

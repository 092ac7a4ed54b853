from datetime import timedelta

import pytest

from tests.factories import StationFactory, UserFactory
from tests.helpers import create_client, get_error, run_concurrently, transactional
from zadza.stations.attendants import create_invite


@pytest.fixture
def invite(db):
    return create_invite(StationFactory())


def link(user, code):
    return create_client(user).post("/attendant/link", {"inviteCode": code})


def test_invite_links_the_account_to_its_station(user, invite):
    body = link(user, f"{invite.code[:5]}-{invite.code[5:]}".lower()).json()

    assert (body["role"], body["stationId"]) == ("attendant", str(invite.station_id))


def test_unknown_invite_is_refused(user):
    assert get_error(link(user, "AAAAAAAAAA")) == (400, "invite_not_found")


def test_invite_expires_after_7_days(user, invite, clock):
    clock.shift(timedelta(days=7))

    assert get_error(link(user, invite.code)) == (409, "invite_expired")


@transactional
def test_invite_admits_one_of_two_users(invite):
    first_user, second_user = UserFactory(), UserFactory()

    responses = run_concurrently(
        lambda: link(first_user, invite.code), lambda: link(second_user, invite.code)
    )

    assert sorted(response.status_code for response in responses) == [200, 409]

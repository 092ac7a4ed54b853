from datetime import timedelta

from tests.helpers import create_client
from zadza.accounts.sessions import find_session, set_suspension, start_session


def get_profile(token):
    return create_client().get("/me", headers={"Authorization": f"Bearer {token}"})


def test_unreadable_token_is_refused(db):
    assert get_profile("not.a.token").status_code == 401


def test_sign_out_revokes_the_token_at_once(client):
    client.post("/auth/sign-out")

    assert client.get("/me").status_code == 401


def test_suspension_revokes_the_token_at_once(user, client):
    set_suspension(user.id, is_suspended=True)

    assert client.get("/me").status_code == 401


def test_unused_token_expires_after_90_days(client, clock):
    clock.shift(timedelta(days=90, seconds=1))

    assert client.get("/me").status_code == 401


def test_use_renews_the_token(client, clock):
    clock.shift(timedelta(days=80))
    renewed_token = client.get("/me")["Renewed-Token"]
    clock.shift(timedelta(days=80))

    assert get_profile(renewed_token).status_code == 200


def test_session_that_started_during_deletion_is_refused(user, client):
    client.delete("/me")

    assert create_client(user).get("/me").status_code == 401


def test_session_loads_its_user_and_station_in_one_query(attendant, django_assert_num_queries):
    token = start_session(attendant)

    with django_assert_num_queries(1):
        user = find_session(token).user
        actual = (user.phone, user.station.id, user.station.name, user.station.active)

    assert actual == (attendant.phone, attendant.station.id, attendant.station.name, True)

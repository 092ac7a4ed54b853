from tests.factories import UserFactory
from tests.helpers import create_client, get_error


def list_sessions(client):
    return client.get("/me/sessions").json()["results"]


def test_list_has_the_users_sessions_and_marks_the_current_one(user, client):
    create_client(user)
    create_client(UserFactory())

    assert [session["isCurrent"] for session in list_sessions(client)] == [False, True]


def test_revoked_session_is_refused_at_once(user, client):
    other_client = create_client(user)

    client.delete(f"/me/sessions/{list_sessions(client)[0]['id']}")

    assert get_error(other_client.get("/me")) == (401, "session_expired")
    assert client.get("/me").status_code == 200


def test_session_of_another_user_is_not_found(client):
    [session] = list_sessions(create_client(UserFactory()))

    assert client.delete(f"/me/sessions/{session['id']}").status_code == 404

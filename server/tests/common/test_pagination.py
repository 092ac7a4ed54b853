from base64 import b64encode

from tests.helpers import get_error


def test_cursor_whose_position_is_not_a_time_is_refused(client):
    cursor = b64encode(b"p=yesterday").decode()

    assert get_error(client.get("/activity", {"cursor": cursor})) == (400, "invalid_cursor")

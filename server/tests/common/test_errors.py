from datetime import timedelta

import pytest
from django.utils import timezone

from tests.helpers import get_error


def post_raw(client, body):
    return client.post("/passes/merge", body, content_type="application/json")


@pytest.mark.parametrize(
    ("body", "expected_error"),
    [
        (b'{"passIds": [', (400, "malformed_json")),
        (b"\xff\xfe\xfd", (400, "malformed_json")),
        (b"[]", (400, "invalid_input")),
        (b"null", (400, "invalid_input")),
        (b"[" * 11 + b"]" * 11, (400, "json_too_deep")),
        (b"[" * 100_000, (400, "json_too_deep")),
        (b" " * (256 * 1024 + 1), (413, "body_too_large")),
    ],
    ids=["truncated", "binary", "array", "null", "nested", "very nested", "large"],
)
def test_bad_body_gets_a_specific_refusal(client, body, expected_error):
    assert get_error(post_raw(client, body)) == expected_error


def test_invalid_field_is_named_by_its_path(client, fuel_pass):
    response = client.post(f"/passes/{fuel_pass.id}/split", {"portions": ["10", "9.95"]})

    message = "Litres can have only one decimal place, such as 12.5."
    assert response.json() == {
        "code": "invalid_input",
        "message": message,
        "fields": {"portions.1": message},
    }


def test_missing_field_is_named_in_the_message(client):
    assert client.post("/passes/merge", {}).json()["message"] == "passIds: This field is required."


def test_unknown_route_has_the_same_format(client):
    assert get_error(client.get("/passes/not-an-id")) == (404, "not_found")


def test_request_rate_is_limited_for_each_user(client, settings, clock):
    clock.move_to(timezone.now().replace(second=20) + timedelta(minutes=1), tick=False)
    settings.USER_REQUESTS_PER_MINUTE = 2

    responses = [client.get("/me") for _ in range(3)]

    assert [response.status_code for response in responses] == [200, 200, 429]
    assert responses[2]["Retry-After"] == "40"

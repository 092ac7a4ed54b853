from django.utils import timezone

from tests.helpers import create_client
from tests.sms import list_sms
from zadza.accounts.models import Restriction, Session
from zadza.accounts.restrictions import RESTRICTION_DURATION
from zadza.accounts.sessions import issue_token


def create_token_client(token):
    client = create_client()
    client.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")
    client.token = token
    return client


def create_restricted_client(user):
    session = Session.objects.create(user=user)
    ends_at = timezone.now() + RESTRICTION_DURATION
    Restriction.objects.create(user=user, session=session, reason="other_session", ends_at=ends_at)
    return create_token_client(issue_token(session))


def request_code(phone):
    return create_client().post("/auth/otp/request", {"phone": phone})


def read_code(phone):
    return next(text[:6] for text in reversed(list_sms(phone)) if text[:6].isdigit())


def receive_code(phone):
    request_code(phone)
    return read_code(phone)


def get_wrong_code(code):
    return "000000" if code != "000000" else "111111"


def verify_code(phone, code, **fields):
    return create_client().post("/auth/otp/verify", {"phone": phone, "code": code, **fields})


def sign_in_by_sms(user, **fields):
    """Return the client of a new session."""
    response = verify_code(user.phone, receive_code(user.phone), **fields)
    return create_token_client(response.json()["token"])


def get_security_status(client):
    return client.get("/me").json()["security"]


def get_session_id(client):
    sessions = client.get("/me/sessions").json()["results"]
    return next(session["id"] for session in sessions if session["isCurrent"])


def get_end_reason(client):
    response = client.get("/me")
    assert response.status_code == 401
    return response.json()["details"]["reason"]

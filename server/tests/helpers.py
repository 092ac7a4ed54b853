from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Barrier
from uuid import uuid4

import pytest
from django.db import connection
from django.utils import timezone
from rest_framework.test import APIClient

from dev.pass_codes import issue_live_code
from zadza.accounts.models import Session
from zadza.accounts.sessions import start_session
from zadza.audits.comparisons import find_differences
from zadza.passes.models import FuelPass
from zadza.passes.offline_tokens import issue_voucher_token


def create_client(user=None):
    client = APIClient()
    client.default_format = "json"
    if user:
        client.credentials(HTTP_AUTHORIZATION=f"Bearer {start_session(user)}")
    return client


def get_error(response):
    """Return `(status, code)` of a refusal."""
    return response.status_code, response.json().get("code")


def build_deadline(**offset):
    """Return the Action-Deadline header's value for now plus `timedelta(**offset)`."""
    return str(int((timezone.now() + timedelta(**offset)).timestamp() * 1000))


def convert_to_full_width(text):
    return "".join(chr(ord(char) + 0xFEE0) if char != " " else "\u3000" for char in text)


def reload_instance(instance):
    return type(instance).objects.get(pk=instance.pk)


def issue_pass_code(fuel_pass, limit=None):
    """Return a new QR text from a phone of the owner, or a driver's current short code."""
    current_pass = reload_instance(fuel_pass)
    if current_pass.is_assigned:
        return current_pass.short_code
    session = Session.objects.create(user_id=current_pass.owner_id)
    return issue_live_code(session, current_pass, limit=limit)


def issue_voucher(driver_pass):
    return issue_voucher_token(reload_instance(driver_pass)).text


def post_lookup(attendant, pass_code, **fields):
    return create_client(attendant).post("/redemptions/lookup", {"passCode": pass_code, **fields})


def post_redemption(attendant, pass_code, litres, redemption_id=None):
    body = {"id": str(redemption_id or uuid4()), "passCode": pass_code, "litres": str(litres)}
    return create_client(attendant).post("/redemptions", body)


def build_sync_item(pass_code, litres, **overrides):
    return {
        "id": str(uuid4()),
        "passCode": pass_code,
        "litres": str(litres),
        "redeemedAt": timezone.now().isoformat(),
        **overrides,
    }


def sync_redemptions(attendant, *items):
    """Sync `items` and return their results."""
    response = create_client(attendant).post("/redemptions/sync", {"redemptions": items})
    assert response.status_code == 200, response.json()
    return response.json()["results"]


def sum_usable_litres(owner):
    passes = FuelPass.objects.filter(owner=owner).filter_usable()
    return sum(fuel_pass.remaining_litres for fuel_pass in passes)


def assert_ledger_balances():
    assert find_differences() == []


def run_concurrently(*functions):
    """Start `functions` together, each on its own connection. Mark the test `transactional`."""
    barrier = Barrier(len(functions))

    def run_function(function):
        try:
            connection.ensure_connection()
            barrier.wait()
            return function()
        finally:
            connection.close()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_function, functions))


# Commits for real: needed by threads, and for mail, jobs and events, which start after commit.
transactional = pytest.mark.django_db(transaction=True)

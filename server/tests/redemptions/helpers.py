from dataclasses import replace

from django.utils import timezone

from tests.factories import UserFactory
from tests.helpers import build_sync_item, issue_pass_code, reload_instance, sync_redemptions
from tests.transfers.helpers import create_transfer, post_action
from zadza.passes.live_code_format import decode_live_code
from zadza.passes.signing_keys import load_private_key
from zadza.passes.token_format import encode_token
from zadza.redemptions.models import Redemption


def read_claims(fuel_pass):
    return decode_live_code(issue_pass_code(fuel_pass)).token.claims


def issue_version_1_token(fuel_pass):
    _, private_key = load_private_key()
    return encode_token(replace(read_claims(fuel_pass), device_key=None), private_key)


def get_short_code(client, fuel_pass):
    return client.get(f"/passes/{fuel_pass.id}").json()["shortCode"]


def show_code(phone, fuel_pass):
    return phone.show_code(phone.fetch_token(fuel_pass))


def build_offline_item(fuel_pass, litres, **overrides):
    return build_sync_item(issue_pass_code(fuel_pass), litres, **overrides)


def build_reversal(item):
    return {**item, "reversedAt": timezone.now().isoformat()}


def build_correction(item, litres):
    return {**item, "litres": str(litres), "correctedAt": timezone.now().isoformat()}


def get_outcome(result):
    return result["conflictReason"] or result["status"]


def sync_outcomes(attendant, *items):
    return [get_outcome(result) for result in sync_redemptions(attendant, *items)]


def sync_from(device, item):
    return device.post("/redemptions/sync", {"redemptions": [item]}).json()["results"][0]


def load_redemption(item):
    return Redemption.objects.get(id=item["id"])


def set_terms(recipient, **terms):
    type(recipient).objects.filter(id=recipient.id).update(**terms)


def send_pass(fuel_pass):
    """Transfer the whole pass to a new user, and return that user."""
    recipient = UserFactory()
    post_action(recipient, create_transfer(reload_instance(fuel_pass)), "claim")
    return recipient

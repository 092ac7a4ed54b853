from django.conf import settings

from dev.authenticator import Authenticator
from tests.helpers import create_client


def create_authenticator():
    return Authenticator(settings.PASSKEY_ORIGINS[0])


def create_registration(client, authenticator, label="Pixel 8"):
    options = client.post("/me/passkeys/options").json()["options"]
    return {"credential": authenticator.create_credential(options), "label": label}


def register_passkey(client, authenticator, label="Pixel 8"):
    return client.post("/me/passkeys", create_registration(client, authenticator, label))


def create_assertion(authenticator):
    options = create_client().post("/auth/passkeys/options").json()["options"]
    return authenticator.get_assertion(options)


def sign_in_with_passkey(authenticator):
    body = {"credential": create_assertion(authenticator)}
    return create_client().post("/auth/passkeys/verify", body)

from tests.helpers import create_client

SUBJECT = "001234.abcdef"


def request_nonce():
    return create_client().post("/auth/social/nonce").json()["nonce"]


def get_credential(identity_provider, provider, subject=SUBJECT):
    credential = identity_provider.issue_credential(provider, subject, request_nonce())
    return {"provider": provider, **credential}


def sign_in(credential):
    return create_client().post("/auth/social/verify", credential)


def link(client, identity_provider, provider, subject=SUBJECT):
    return client.post("/me/identities", get_credential(identity_provider, provider, subject))

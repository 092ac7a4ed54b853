import pytest

from dev.fake_services.identity_credentials import build_sign_in_providers
from tests.accounts.authenticator import create_authenticator, register_passkey


@pytest.fixture
def identity_provider(db, provider_server, settings):
    settings.SIGN_IN_PROVIDERS = build_sign_in_providers(provider_server.url)
    return provider_server.services.identity


@pytest.fixture
def authenticator(client):
    """An authenticator whose passkey belongs to `user`."""
    authenticator = create_authenticator()
    assert register_passkey(client, authenticator).status_code == 201
    return authenticator

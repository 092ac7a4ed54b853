import pytest

from dev.fake_services.identity_credentials import build_sign_in_providers


@pytest.fixture
def identity_provider(db, provider_server, settings):
    settings.SIGN_IN_PROVIDERS = build_sign_in_providers(provider_server.url)
    return provider_server.services.identity

import pytest

from zadza.accounts.sessions import start_session


@pytest.fixture
def token(user):
    return start_session(user)

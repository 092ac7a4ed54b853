import pytest
from django.db import connection

from tests.production.processes import build_environment


@pytest.fixture(scope="module")
def environment(django_db_setup):
    return build_environment(connection.settings_dict["NAME"])

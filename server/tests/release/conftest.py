from datetime import datetime, timedelta

import psycopg
import pytest
import time_machine
from django.core.management import call_command
from django.db import connection

from tests.release.stored_data import FIXTURE_DIRECTORY, ISSUED

UPGRADE_TIME = datetime.fromisoformat(ISSUED["capturedAt"]) + timedelta(minutes=2)


def execute_sql(database_name, statements):
    parameters = {**connection.get_connection_params(), "dbname": database_name}
    with psycopg.connect(**parameters, autocommit=True) as client:
        client.execute(statements)


def select_database(name):
    connection.close()
    connection.settings_dict["NAME"] = name


@pytest.fixture(scope="module")
def _upgraded_database(django_db_setup, django_db_blocker):
    """Restore the released dump into a separate database, migrate it and connect to it."""
    test_name = connection.settings_dict["NAME"]
    release_name = f"{test_name}_release"
    drop_statement = f'DROP DATABASE IF EXISTS "{release_name}" WITH (FORCE)'
    execute_sql(test_name, drop_statement)
    execute_sql(test_name, f'CREATE DATABASE "{release_name}"')
    execute_sql(release_name, (FIXTURE_DIRECTORY / "database.sql").read_text())
    with django_db_blocker.unblock(), time_machine.travel(UPGRADE_TIME):
        select_database(release_name)
        try:
            call_command("migrate", verbosity=0)
            yield
        finally:
            select_database(test_name)
            execute_sql(test_name, drop_statement)


@pytest.fixture(autouse=True)
def _use_upgraded_database(_upgraded_database, db):
    """Run each test in a transaction on the upgraded database."""

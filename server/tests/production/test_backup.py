import subprocess

import pytest
from django.db import connection

from dev.demo_data.accounts import create_accounts
from dev.demo_data.stations import create_stations
from tests.helpers import transactional
from tests.production.processes import build_database_url, build_environment, run_management_command
from zadza.ledger.models import LedgerEntry
from zadza.settlements.closing import close_finished_weeks


def run_tool(*command):
    return subprocess.run(command, check=True, capture_output=True, text=True).stdout


@pytest.fixture
def new_database_name(environment):
    name = f"{connection.settings_dict['NAME']}_restored"
    server_option = f"--maintenance-db={environment['DATABASE_URL']}"
    run_tool("dropdb", server_option, "--if-exists", name)
    run_tool("createdb", server_option, name)
    yield name
    run_tool("dropdb", server_option, name)


@transactional
def test_a_dump_restored_into_a_new_database_passes_the_audit(
    prices, environment, new_database_name, tmp_path
):
    create_stations()
    create_accounts()
    close_finished_weeks()
    dump_path, new_url = tmp_path / "zadza.dump", build_database_url(new_database_name)

    run_tool("pg_dump", "--format=custom", f"--file={dump_path}", environment["DATABASE_URL"])
    run_tool("pg_restore", "--no-owner", "--single-transaction", f"--dbname={new_url}", dump_path)

    audit = run_management_command(build_environment(new_database_name), "audit_ledger")
    entry_count = run_tool("psql", "-tAc", "SELECT count(*) FROM ledger_ledgerentry", new_url)
    assert audit.returncode == 0, audit.stderr
    assert int(entry_count) == LedgerEntry.objects.count() > 0

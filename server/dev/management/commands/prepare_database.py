from typing import Any

import psycopg
from django.conf import settings
from django.core.management import call_command
from django.core.management.base import BaseCommand, CommandError, CommandParser
from django.db import connection, transaction
from psycopg import sql
from redis import RedisError

from dev.demo_data.accounts import create_accounts
from dev.demo_data.fleet import create_fleet
from dev.demo_data.operators import create_operators
from dev.demo_data.payment_fees import create_payment_fees
from dev.demo_data.price_history import create_price_history
from dev.demo_data.settlements import create_statements
from dev.demo_data.station_trade import create_station_trade
from dev.demo_data.stations import create_stations
from zadza.audits.services import run_audit
from zadza.common.redis_client import get_redis_client
from zadza.stations.models import Station


class Command(BaseCommand):
    help = "Creates the development database if it is absent, migrates it and loads demo data."
    requires_system_checks: list[str] = []

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("--reset", action="store_true", help="Drop the database first.")
        parser.add_argument("--empty", action="store_true", help="Load no demo data.")

    def handle(self, *args: Any, **options: Any) -> None:
        _prepare_redis(reset=options["reset"])
        _create_database(reset=options["reset"])
        call_command("migrate", verbosity=0)
        if not options["empty"] and not Station.objects.exists():
            with transaction.atomic():
                create_price_history()
                create_stations()
                create_accounts()
                create_fleet()
                create_station_trade()
                create_operators()
                create_statements()
                create_payment_fees()
                run_audit()


def _prepare_redis(*, reset: bool) -> None:
    client = get_redis_client()
    try:
        client.ping()
    except RedisError:
        raise CommandError("Redis is unreachable: start it, or set REDIS_URL.") from None
    if reset:
        for key in client.scan_iter(f"{settings.REDIS_KEY_PREFIX}*"):
            client.delete(key)


def _create_database(*, reset: bool) -> None:
    parameters = connection.get_connection_params()
    name = parameters["dbname"]
    try:
        server = psycopg.connect(**{**parameters, "dbname": "postgres"}, autocommit=True)
    except psycopg.OperationalError as error:
        reason = str(error).splitlines()[0]
        raise CommandError(
            f"PostgreSQL is unreachable: start it, or set DATABASE_URL ({reason})."
        ) from None
    with server:
        identifier = sql.Identifier(name)
        if reset:
            server.execute(sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)").format(identifier))
        if not server.execute("SELECT FROM pg_database WHERE datname = %s", [name]).rowcount:
            server.execute(sql.SQL("CREATE DATABASE {}").format(identifier))

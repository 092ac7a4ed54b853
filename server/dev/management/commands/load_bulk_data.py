from typing import Any

from django.core.management.base import BaseCommand, CommandParser
from django.db import connection

from dev.bulk_data import load_bulk_data
from zadza.stations.models import Station


class Command(BaseCommand):
    help = "Fills an empty database with passes and fills for the benchmarks."

    def add_arguments(self, parser: CommandParser) -> None:
        parser.add_argument("pass_count", type=int, help="A multiple of 1,000, up to 1,000,000.")

    def handle(self, *args: Any, **options: Any) -> None:
        if Station.objects.exists():
            return
        load_bulk_data(options["pass_count"])
        with connection.cursor() as cursor:
            cursor.execute("VACUUM ANALYZE")

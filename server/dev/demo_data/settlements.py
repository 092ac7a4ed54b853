from datetime import date
from decimal import Decimal
from typing import cast

import time_machine
from django.contrib.auth.models import User
from django.utils import timezone

from zadza.settlements.closing import close_finished_weeks
from zadza.settlements.models import IS_AWAITING_PAYMENT, StationStatement
from zadza.settlements.payments import mark_statement_paid
from zadza.stations.models import Station


def create_statements() -> None:
    """Give each station terms, close the finished weeks, and pay the statements that fell due."""
    for index, station in enumerate(Station.objects.order_by("name")):
        station.commission_per_litre = Decimal("0.03")
        station.bank_name = "Demo Bank"
        station.bank_account_name = station.name
        station.bank_account_number = f"00112233{index:02d}"
        station.save()
    close_finished_weeks()
    operator = User.objects.get(username="finance")
    due_statements = StationStatement.objects.filter(
        IS_AWAITING_PAYMENT, due_on__lt=timezone.localdate()
    )
    for index, statement in enumerate(due_statements.order_by("week_start")):
        with time_machine.travel(cast(date, statement.due_on)):
            mark_statement_paid(
                statement.id, reference=f"RTGS-{2000 + index}", operator_id=operator.pk
            )

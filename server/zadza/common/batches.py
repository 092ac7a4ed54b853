from collections.abc import Callable, Sequence
from typing import TypeVar

from django.db import transaction
from django.db.models import Model, QuerySet

BATCH_SIZE = 200

Row = TypeVar("Row", bound=Model)


def process_in_batches(rows: QuerySet[Row], process: Callable[[Sequence[Row]], None]) -> None:
    """Call `process`, which must take its locked rows out of `rows`, until none is left.

    Each batch is one transaction. Rows that another transaction holds are skipped, so concurrent
    runs share the work and never wait for a user.
    """
    lockable_rows = rows.select_for_update(no_key=True, skip_locked=True, of=["self"])
    while True:
        with transaction.atomic():
            batch = list(lockable_rows[:BATCH_SIZE])
            process(batch)
        if len(batch) < BATCH_SIZE:
            return

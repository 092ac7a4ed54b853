"""Reads from the ledger how a debt was paid, so that a correction can repeat the payments."""

from datetime import datetime
from decimal import Decimal
from itertools import groupby, pairwise
from typing import NamedTuple
from uuid import UUID

from django.db import models

from zadza.common.quantities import ZERO
from zadza.ledger.models import EntryKind, LedgerEntry


class RecoverySource(models.TextChoices):
    PASS = "pass"
    CREDIT = "credit"
    OTHER_GRADE = "other_grade"


class Instalment(NamedTuple):
    """The `litres` of a debt that credit or another grade paid at the prices of `priced_at`."""

    source: RecoverySource
    litres: Decimal
    priced_at: datetime


def list_instalments(reference_id: UUID) -> list[Instalment]:
    """Return a debt's latest payments by value, then any earlier ones for litres beyond those."""
    entries = LedgerEntry.objects.filter(reference_id=reference_id, kind=EntryKind.DEBT_PAYMENT)
    instalments: list[Instalment] = []
    returned_instalments: list[Instalment] = []
    # The entry that settles litres is followed by the debit that paid for them.
    for entry, debit in pairwise(entries.order_by("id")):
        if entry.owed_litres > 0:  # A correction returned all the payments.
            instalments, returned_instalments = [], instalments + returned_instalments
        elif entry.owed_litres < 0:
            source = RecoverySource.OTHER_GRADE if debit.pass_id else RecoverySource.CREDIT
            litres = -entry.owed_litres
            instalments.append(Instalment(source, litres, entry.priced_at or entry.created_at))
            returned_instalments = _skip_litres(returned_instalments, litres)
    # Each instalment is rounded up, so the parts of one that a correction divided are joined.
    groups = groupby(instalments + returned_instalments, lambda row: (row.source, row.priced_at))
    return [
        Instalment(source, sum((row.litres for row in rows), ZERO), priced_at)
        for (source, priced_at), rows in groups
    ]


def _skip_litres(instalments: list[Instalment], litres: Decimal) -> list[Instalment]:
    """Return `instalments` without their first `litres`."""
    remaining_instalments = []
    for instalment in instalments:
        if instalment.litres > litres:
            remaining_instalments.append(instalment._replace(litres=instalment.litres - litres))
        litres = max(litres - instalment.litres, ZERO)
    return remaining_instalments


def list_other_grade_pass_ids(reference_id: UUID) -> list[UUID]:
    """Return the passes of other grades that have paid for a debt, in the order of payment."""
    entries = LedgerEntry.objects.filter(reference_id=reference_id, kind=EntryKind.DEBT_PAYMENT)
    return [entry.pass_id for entry in entries.order_by("id") if entry.pass_id and entry.litres < 0]


def calculate_peak_pass_litres(reference_id: UUID) -> Decimal:
    """Return the most litres that passes of a fill's grade have paid since its last instalment."""
    kinds = [EntryKind.REDEMPTION, EntryKind.DEBT_RECOVERY, EntryKind.REVERSAL]
    paid_litres = peak_litres = ZERO
    for entry in LedgerEntry.objects.filter(reference_id=reference_id).order_by("id"):
        if entry.kind in kinds:
            paid_litres -= entry.litres
            peak_litres = max(peak_litres, paid_litres)
        elif entry.kind == EntryKind.DEBT_PAYMENT and entry.owed_litres < 0:
            # An instalment replaces the litres that passes paid before and no longer have.
            peak_litres = paid_litres
    return peak_litres

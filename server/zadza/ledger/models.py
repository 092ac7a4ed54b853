from typing import Any, NoReturn

from django.db import models
from django.utils import timezone

from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.common.quantities import ZERO


class EntryKind(models.TextChoices):
    SALE = "sale"
    REDEMPTION = "redemption"
    REVERSAL = "reversal"
    SPLIT = "split"
    MERGE = "merge"
    TRANSFER = "transfer"
    EXPIRY = "expiry"
    REFUND = "refund"
    FRACTION_RETURN = "fraction_return"
    DEBT_RECOVERY = "debt_recovery"
    DEBT_PAYMENT = "debt_payment"
    DEBT_WRITE_OFF = "debt_write_off"
    CREDIT_RESERVATION = "credit_reservation"
    CREDIT_RELEASE = "credit_release"
    LATE_PAYMENT = "late_payment"
    CREDIT_FORFEIT = "credit_forfeit"
    BANK_DEPOSIT = "bank_deposit"
    CHARGEBACK = "chargeback"
    TRANSFER_RETURN = "transfer_return"
    PAYOUT = "payout"
    PAYOUT_RELEASE = "payout_release"


class ImmutableEntryError(Exception):
    def __init__(self) -> None:
        super().__init__("Ledger entries are immutable: append a correcting entry instead.")


class LedgerQuerySet(models.QuerySet):
    def update(self, **kwargs: Any) -> NoReturn:
        raise ImmutableEntryError

    def delete(self) -> NoReturn:
        raise ImmutableEntryError


class LedgerEntry(models.Model):
    """One change to balances. Each quantity is signed, and is zero where nothing changed."""

    kind = models.CharField(max_length=20, choices=EntryKind)
    # Null for a write-off whose owner is unknown.
    user = models.ForeignKey(User, models.PROTECT, null=True, related_name="ledger_entries")
    # The purchase, redemption, transfer or pass that caused the change.
    reference_id = models.UUIDField(db_index=True)
    pass_id = models.UUIDField(null=True, db_index=True)
    grade = models.CharField(max_length=8, choices=Grade, blank=True)
    litres = models.DecimalField(max_digits=12, decimal_places=1, default=ZERO)
    cost = models.DecimalField(max_digits=12, decimal_places=2, default=ZERO)
    owed_litres = models.DecimalField(max_digits=12, decimal_places=1, default=ZERO)
    written_off_litres = models.DecimalField(max_digits=12, decimal_places=1, default=ZERO)
    credit = models.DecimalField(max_digits=12, decimal_places=2, default=ZERO)
    # The time of the prices at which credit or another grade settled `owed_litres`.
    priced_at = models.DateTimeField(null=True)
    created_at = models.DateTimeField(default=timezone.now)

    objects = LedgerQuerySet.as_manager()

    class Meta:
        verbose_name_plural = "ledger entries"
        indexes = [
            models.Index(
                fields=["kind", "id"],
                condition=~models.Q(kind__in=["sale", "redemption"]),
                name="rare_entries_by_kind",
            )
        ]

    def __str__(self) -> str:
        return f"{self.get_kind_display()} {self.pk}"

    def save(self, **kwargs: Any) -> None:
        if not self._state.adding:
            raise ImmutableEntryError
        super().save(**kwargs)

    def delete(self, *args: Any, **kwargs: Any) -> NoReturn:
        raise ImmutableEntryError

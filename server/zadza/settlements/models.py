from datetime import date, timedelta
from decimal import Decimal

from django.conf import settings
from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from zadza.common.models import BaseModel
from zadza.common.quantities import ZERO, format_money
from zadza.redemptions.models import Redemption
from zadza.stations.models import Station

# A carried statement is settled by the payment of the statement that deducts it.
IS_AWAITING_PAYMENT = Q(paid_at=None, carried_to=None)
AMOUNT_DUE = F("amount") - F("commission") + F("brought_forward_amount")


class StationStatement(BaseModel):
    """What one station is owed for one week. Its lines and totals never change."""

    station = models.ForeignKey(Station, models.PROTECT, related_name="statements", db_index=False)
    # A Monday in Africa/Harare.
    week_start = models.DateField()
    litres = models.DecimalField(max_digits=14, decimal_places=1, default=ZERO)
    # `amount` and `commission` are sums of the lines.
    amount = models.DecimalField(max_digits=14, decimal_places=2, default=ZERO)
    commission = models.DecimalField(max_digits=14, decimal_places=2, default=ZERO)
    # The sum of the negative `amount_due` of each of `carried_statements`.
    brought_forward_amount = models.DecimalField(max_digits=14, decimal_places=2, default=ZERO)
    # The later statement that deducts this one's negative `amount_due`.
    carried_to = models.ForeignKey(
        "self", models.PROTECT, null=True, related_name="carried_statements"
    )
    file = models.FileField(upload_to="settlements", max_length=200, blank=True)
    # Null on a statement from before stations had payment terms.
    due_on = models.DateField(null=True)
    mailed_at = models.DateTimeField(null=True)
    paid_at = models.DateTimeField(null=True)
    paid_by = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.PROTECT, null=True, related_name="+"
    )
    payment_reference = models.CharField(max_length=64, blank=True)
    # The station's payout details when the payment was recorded.
    paid_to = models.CharField(max_length=180, blank=True)

    class Meta:
        verbose_name = "statement"
        constraints = [
            models.UniqueConstraint(fields=["station", "week_start"], name="one_statement_a_week"),
            models.CheckConstraint(
                condition=Q(paid_at__isnull=True) | ~Q(payment_reference=""),
                name="paid_statement_has_reference",
            ),
        ]

    def __str__(self) -> str:
        return f"{self.station}, week of {self.week_start:%-d %b %Y}"

    @property
    def last_day(self) -> date:
        return self.week_start + timedelta(days=6)

    @property
    def amount_due(self) -> Decimal:
        """What Zadza transfers or, if negative, what the station owes."""
        return self.amount - self.commission + self.brought_forward_amount

    @property
    def payout_due_on(self) -> date | None:
        """`due_on`, or None if Zadza has nothing to transfer."""
        return self.due_on if self.amount_due > 0 else None

    @property
    def is_awaiting_payment(self) -> bool:
        return self.paid_at is None and self.carried_to_id is None


class LineKind(models.TextChoices):
    FILL = "fill"
    # A correction, or held litres that became payable.
    ADJUSTMENT = "adjustment"
    REVERSAL = "reversal"


class StatementLine(models.Model):
    """The signed change in a fill's payable litres since its previous line."""

    statement = models.ForeignKey(
        StationStatement, models.PROTECT, related_name="lines", db_index=False
    )
    redemption = models.ForeignKey(Redemption, models.PROTECT, related_name="statement_lines")
    # A copy of the fill's, so that a page of lines is read in order from an index.
    redeemed_at = models.DateTimeField()
    kind = models.CharField(max_length=10, choices=LineKind)
    litres = models.DecimalField(max_digits=12, decimal_places=1)
    # The litres at the price of the fill's time.
    amount = models.DecimalField(max_digits=14, decimal_places=2)
    # The station's rate at the fill's time.
    commission_per_litre = models.DecimalField(max_digits=8, decimal_places=4, default=ZERO)
    commission = models.DecimalField(max_digits=14, decimal_places=2, default=ZERO)

    class Meta:
        indexes = [models.Index(fields=["statement", "redeemed_at"], name="lines_by_fill_time")]
        constraints = [
            models.UniqueConstraint(
                fields=["redemption", "kind"],
                condition=~Q(kind=LineKind.ADJUSTMENT),
                name="one_fill_and_one_reversal_line",
            )
        ]

    def __str__(self) -> str:
        return f"{self.litres} L for {format_money(self.amount)}"

    @property
    def net_amount(self) -> Decimal:
        return self.amount - self.commission


class FormerCommission(models.Model):
    """A rate that a station had until `ended_at`. Its current rate is on the station."""

    station = models.ForeignKey(Station, models.PROTECT, related_name="+")
    commission_per_litre = models.DecimalField(max_digits=8, decimal_places=4)
    ended_at = models.DateTimeField(default=timezone.now)

    def __str__(self) -> str:
        return f"${self.commission_per_litre} a litre until {self.ended_at}"

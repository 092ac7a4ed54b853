from datetime import datetime, timedelta

from django.db import models
from django.db.models import F, Q
from django.utils import timezone

from zadza.accounts.models import User
from zadza.stations.models import Station

# A shift that nobody closes ends after this long, on the server and on the device.
MAX_SHIFT_DURATION = timedelta(hours=24)


class Shift(models.Model):
    """One attendant's period at the pump. An attendant's shifts never overlap.

    Its fills are the attendant's at the station with `opened_at <= redeemed_at < ends_at`.
    """

    # The attendant's device generates the id, so that a shift can open offline.
    id = models.UUIDField(primary_key=True)
    attendant = models.ForeignKey(User, models.PROTECT, related_name="shifts", db_index=False)
    station = models.ForeignKey(Station, models.PROTECT, related_name="shifts", db_index=False)
    opened_at = models.DateTimeField()
    closed_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(fields=["attendant", "opened_at"], name="shifts_by_attendant"),
            models.Index(fields=["station", "opened_at"], name="shifts_by_station"),
        ]
        constraints = [
            models.CheckConstraint(
                condition=Q(closed_at__gte=F("opened_at")), name="shift_closes_after_opening"
            )
        ]

    def __str__(self) -> str:
        return f"Shift of {self.attendant} from {self.opened_at}"

    @property
    def ends_at(self) -> datetime:
        return self.closed_at or self.opened_at + MAX_SHIFT_DURATION

    @property
    def is_open(self) -> bool:
        return self.closed_at is None and timezone.now() < self.ends_at

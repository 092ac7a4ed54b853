from django.db import models
from django.db.models import Q

from zadza.accounts.models import User
from zadza.common.quantities import ZERO, format_money


class Credit(models.Model):
    user = models.OneToOneField(User, models.PROTECT, primary_key=True, related_name="credit")
    balance = models.DecimalField(max_digits=12, decimal_places=2, default=ZERO)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        constraints = [
            models.CheckConstraint(condition=Q(balance__gte=0), name="credit_is_not_negative")
        ]

    def __str__(self) -> str:
        return format_money(self.balance)

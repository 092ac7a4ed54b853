from django.db import models
from django.db.models import Q

from zadza.accounts.models import User
from zadza.common.crockford import generate_code
from zadza.common.models import BaseModel

DEPOSIT_REFERENCE_LENGTH = 8


def generate_deposit_code() -> str:
    return generate_code(DEPOSIT_REFERENCE_LENGTH)


class DepositReference(models.Model):
    """The code that a user quotes on a bank transfer."""

    user = models.OneToOneField(User, models.CASCADE, primary_key=True, related_name="+")
    code = models.CharField(
        max_length=DEPOSIT_REFERENCE_LENGTH, unique=True, default=generate_deposit_code
    )

    def __str__(self) -> str:
        return f"{self.code[:4]}-{self.code[4:]}"


class BankDeposit(BaseModel):
    """A bank transfer that Finance found on the bank statement and added to a user's credit."""

    user = models.ForeignKey(User, models.PROTECT, related_name="bank_deposits")
    amount = models.DecimalField(max_digits=12, decimal_places=2)
    # The bank's id of the transaction, in upper-case letters and digits.
    bank_reference = models.CharField(max_length=64)
    received_on = models.DateField()
    reversed_at = models.DateTimeField(null=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(
                fields=["bank_reference"],
                condition=Q(reversed_at__isnull=True),
                name="deposit_is_confirmed_once",
            ),
            models.CheckConstraint(condition=Q(amount__gt=0), name="deposit_is_positive"),
        ]

    def __str__(self) -> str:
        return f"Deposit {self.bank_reference}"

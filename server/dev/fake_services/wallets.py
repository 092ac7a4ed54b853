"""The test wallet numbers, and the charge record that the fake providers share."""

import math
import secrets
import time
from dataclasses import dataclass, field
from decimal import Decimal
from enum import Enum, auto

APPROVING_WALLET = "+263770000001"
DECLINING_WALLET = "+263770000002"
HANGING_WALLET = "+263770000003"
LATE_WALLET = "+263770000004"

ANSWER_DELAY_SECONDS = 2
# After the first query that follows the purchase's deadline.
LATE_DELAY_SECONDS = 11 * 60


class Outcome(Enum):
    PENDING = auto()
    APPROVED = auto()
    DECLINED = auto()


@dataclass
class Charge:
    amount: Decimal
    currency: str
    provider_ref: str = field(default_factory=lambda: secrets.token_hex(6).upper())
    final_outcome: Outcome = Outcome.PENDING
    settles_at: float = math.inf

    def get_outcome(self) -> Outcome:
        return self.final_outcome if time.time() >= self.settles_at else Outcome.PENDING

    def settle(self, outcome: Outcome, delay_seconds: float = 0) -> None:
        self.final_outcome = outcome
        self.settles_at = time.time() + delay_seconds

    def settle_for_wallet(self, msisdn: str, delay_seconds: float) -> None:
        """Schedule the outcome that the wallet number selects. An unlisted number approves."""
        phone = f"+{msisdn}"
        if phone == DECLINING_WALLET:
            self.settle(Outcome.DECLINED, delay_seconds)
        elif phone == LATE_WALLET:
            self.settle(Outcome.APPROVED, LATE_DELAY_SECONDS)
        elif phone != HANGING_WALLET:
            self.settle(Outcome.APPROVED, delay_seconds)

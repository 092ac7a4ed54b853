"""Classification of the free-text decline reasons that providers return."""

import re

from zadza.purchases.providers.base import FailureCode

REASON_PATTERNS = (
    (r"insufficient|not enough|not sufficient", FailureCode.INSUFFICIENT_FUNDS),
    (r"\bpin\b", FailureCode.INCORRECT_PIN),
    (r"limit|exceed", FailureCode.LIMIT_EXCEEDED),
    (r"barred|blocked|not registered|invalid card|card expired", FailureCode.INVALID_ACCOUNT),
    (r"time ?out|timed out", FailureCode.TIMED_OUT),
    (r"cancel", FailureCode.CANCELLED),
)


def classify_reason(reason: str) -> FailureCode:
    for pattern, failure_code in REASON_PATTERNS:
        if re.search(pattern, reason, re.IGNORECASE):
            return failure_code
    return FailureCode.DECLINED

"""The meaning of COPYandPAY's `result.code` values."""

import re

from zadza.purchases.providers.base import PaymentState

RESULT_CODE_FORMAT = re.compile(r"\d{3}\.\d{3}\.\d{3}")
TEST_MODE_PREFIX = "000.100.11"
MANUAL_REVIEW_PREFIXES = ("000.400.0", "000.400.100")
INVALID_CREDENTIALS = "800.900.300"
NO_SESSION = "200.300.404"
# The first matching prefix decides. A well-formed code that matches none is a decline.
PREFIX_STATES = (
    (("000.400.03",), PaymentState.FAILED),
    (("000.000.", "000.100.1", "000.3", "000.6", *MANUAL_REVIEW_PREFIXES), PaymentState.PAID),
    (("000.200", "800.400.5", "100.400.500"), PaymentState.PENDING),
    # 3-D Secure succeeded, but the debit is not confirmed.
    (("000.400.110", "000.400.120"), PaymentState.UNKNOWN),
    # No session (unpaid, expired or already read); throttled; communication error.
    ((NO_SESSION, "800.120.100", "900.", INVALID_CREDENTIALS), PaymentState.UNKNOWN),
)


def classify_result_code(result_code: str, *, is_test_mode: bool) -> PaymentState:
    if not RESULT_CODE_FORMAT.fullmatch(result_code):
        return PaymentState.UNKNOWN
    if result_code.startswith(TEST_MODE_PREFIX) and not is_test_mode:
        return PaymentState.FAILED
    for prefixes, state in PREFIX_STATES:
        if result_code.startswith(prefixes):
            return state
    return PaymentState.FAILED

"""The O'Mari one-time code. It is forwarded within the request, so it is never stored or queued."""

from functools import partial
from typing import Any

from django.db.models import F
from django.utils import timezone
from django.utils.crypto import salted_hmac

from zadza.common.errors import ConflictError, DomainError, UnavailableError
from zadza.common.service_calls import limit_concurrent_calls
from zadza.purchases.models import PAYMENT_WINDOW, PaymentMethod, Purchase, PurchaseStatus
from zadza.purchases.providers.base import FailureCode, PaymentState
from zadza.purchases.providers.registry import get_omari_provider, list_configured_methods
from zadza.purchases.reconciliation.closing import expire_overdue_purchase
from zadza.purchases.reconciliation.provider_calls import NOT_SENT_RESULT, call_provider
from zadza.purchases.reconciliation.results import apply_result

MAX_OTP_ATTEMPTS = 3


def submit_otp(purchase: Purchase, otp: str) -> Purchase:
    """Debit the wallet. A repeated submission sends nothing, and uses no attempt."""
    is_omari = purchase.method == PaymentMethod.OMARI
    if not (is_omari and purchase.started_at and purchase.method in list_configured_methods()):
        raise ConflictError("payment_code_not_expected", "This payment doesn’t need a code.")
    is_awaited = purchase.is_pending and not (purchase.submitted_at or purchase.is_past_deadline)
    if is_awaited and purchase.incorrect_otp_hash == _hash_otp(purchase, otp):
        raise _build_incorrect_otp_error(purchase)
    with limit_concurrent_calls(purchase.method):
        return _debit_wallet(purchase, otp)


def _debit_wallet(purchase: Purchase, otp: str) -> Purchase:
    is_claimed = _claim_submission(expire_overdue_purchase(purchase))
    purchase.refresh_from_db()
    if not is_claimed:
        return purchase

    provider = get_omari_provider()
    result = call_provider(
        purchase, partial(provider.submit_otp, otp=otp), if_not_processed=NOT_SENT_RESULT
    )
    if result is NOT_SENT_RESULT:
        _release_submission(purchase, otp_attempt_count=purchase.otp_attempt_count - 1)
        raise UnavailableError("provider_unavailable", "We couldn’t reach O’Mari. Try again.")
    has_attempts_left = purchase.otp_attempt_count < MAX_OTP_ATTEMPTS
    if result.failure_code == FailureCode.INCORRECT_OTP and has_attempts_left:
        _release_submission(purchase, incorrect_otp_hash=_hash_otp(purchase, otp))
        raise _build_incorrect_otp_error(purchase)
    if result.state == PaymentState.PENDING:
        result = call_provider(purchase, provider.query_payment)
    return apply_result(purchase, result)


def _claim_submission(purchase: Purchase) -> bool:
    row_count = Purchase.objects.filter(
        id=purchase.id,
        status=PurchaseStatus.PENDING,
        submitted_at=None,
        created_at__gt=timezone.now() - PAYMENT_WINDOW,
    ).update(submitted_at=timezone.now(), otp_attempt_count=F("otp_attempt_count") + 1)
    return row_count == 1


def _release_submission(purchase: Purchase, **fields: Any) -> None:
    Purchase.objects.filter(id=purchase.id).update(submitted_at=None, **fields)


def _hash_otp(purchase: Purchase, otp: str) -> str:
    return salted_hmac("omari-otp", f"{purchase.id}:{otp}", algorithm="sha256").hexdigest()


def _build_incorrect_otp_error(purchase: Purchase) -> DomainError:
    return DomainError(
        "payment_code_incorrect",
        "That code isn’t right. Check the SMS from O’Mari.",
        details={"attemptsLeft": MAX_OTP_ATTEMPTS - purchase.otp_attempt_count},
    )

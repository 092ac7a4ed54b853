"""Why a purchase ended without a pass."""

from zadza.common.localization import LocalizedText
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.purchases.providers.base import FailureCode

FAILURE_REASONS: dict[str, LocalizedText] = {
    FailureCode.DECLINED: LocalizedText("The payment was declined."),
    FailureCode.INSUFFICIENT_FUNDS: LocalizedText("There isn’t enough money in the account."),
    FailureCode.INCORRECT_PIN: LocalizedText("The PIN was wrong."),
    FailureCode.INCORRECT_OTP: LocalizedText("The code was wrong too many times."),
    FailureCode.LIMIT_EXCEEDED: LocalizedText("The amount is outside the account’s limit."),
    FailureCode.INVALID_ACCOUNT: LocalizedText(
        "This account isn’t registered or can’t make payments."
    ),
    FailureCode.TIMED_OUT: LocalizedText("The payment wasn’t approved in time."),
    FailureCode.CANCELLED: LocalizedText("The payment was cancelled."),
    FailureCode.PROVIDER_UNAVAILABLE: LocalizedText(
        "The payment service isn’t available right now."
    ),
    FailureCode.AMOUNT_MISMATCH: LocalizedText("The amount paid didn’t match the order."),
    FailureCode.CURRENCY_MISMATCH: LocalizedText("The payment wasn’t in US dollars."),
    FailureCode.NOT_APPROVED: LocalizedText("We checked this payment and couldn’t accept it."),
}
# A purchase also expires if its provider is silent, although the buyer may have approved in time.
EXPIRY_REASON = LocalizedText("No payment was confirmed within 10 minutes.")


def find_failure_reason(purchase: Purchase) -> LocalizedText | None:
    if purchase.is_rejected:
        return FAILURE_REASONS[FailureCode.NOT_APPROVED]
    if purchase.status == PurchaseStatus.EXPIRED:
        return EXPIRY_REASON
    # A review that ends in credit closes the purchase with this code, but accepts the payment.
    if purchase.failure_code == FailureCode.NOT_APPROVED and purchase.credited_amount:
        return None
    return FAILURE_REASONS.get(purchase.failure_code)

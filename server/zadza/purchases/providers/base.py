"""The interface between purchases and payment providers."""

import re
from abc import ABC, abstractmethod
from collections.abc import Mapping
from dataclasses import dataclass, field
from datetime import timedelta
from decimal import Decimal
from enum import StrEnum
from typing import ClassVar
from uuid import UUID

REFERENCE_PREFIX = "ZD-"
REFERENCE_FORMAT = re.compile(REFERENCE_PREFIX + "[0-9]+")


class PaymentState(StrEnum):
    NOT_FOUND = "not_found"
    PENDING = "pending"
    PAID = "paid"
    FAILED = "failed"
    UNKNOWN = "unknown"


UNPAID_STATES = {PaymentState.FAILED, PaymentState.NOT_FOUND}


class FailureCode(StrEnum):
    DECLINED = "declined"
    INSUFFICIENT_FUNDS = "insufficient_funds"
    INCORRECT_PIN = "incorrect_pin"
    INCORRECT_OTP = "incorrect_otp"
    LIMIT_EXCEEDED = "limit_exceeded"
    INVALID_ACCOUNT = "invalid_account"
    TIMED_OUT = "timed_out"
    CANCELLED = "cancelled"
    PROVIDER_UNAVAILABLE = "provider_unavailable"
    AMOUNT_MISMATCH = "amount_mismatch"
    CURRENCY_MISMATCH = "currency_mismatch"
    NOT_APPROVED = "not_approved"


class ProviderError(Exception):
    """The provider gave no usable response, so the outcome of the request is unknown.

    The message never contains a URL or body: both can hold a phone number or PIN.
    """


class ProviderOutageError(ProviderError):
    """The provider's service failed, as opposed to its answer about one payment."""


class RequestNotProcessedError(ProviderOutageError):
    """The provider did not act on the request, so no money moved."""


class CredentialsRejectedError(RequestNotProcessedError):
    """The provider rejected the merchant's credentials or address."""


class InvalidCallbackError(Exception):
    """The callback is malformed or fails authentication."""


@dataclass(frozen=True)
class Payment:
    """The part of a purchase that a provider needs."""

    id: UUID
    reference: str
    amount: Decimal
    currency: str
    description: str
    callback_url: str
    wallet_phone: str = field(default="", repr=False)
    card_token: str = field(default="", repr=False)
    save_card: bool = False
    is_submitted: bool = False
    # True once the buyer is no longer asked to pay: after the deadline or a cancellation.
    is_window_closed: bool = False
    age: timedelta = timedelta()
    session: Mapping[str, str] = field(default_factory=dict, repr=False)

    @property
    def msisdn(self) -> str:
        return self.wallet_phone.removeprefix("+")


@dataclass(frozen=True)
class RegisteredCard:
    token: str = field(repr=False)
    brand: str
    last_digits: str


@dataclass(frozen=True)
class PaymentResult:
    """A provider's answer. `session` holds the values that later steps of the payment need.

    A PAID result has no `amount` or `currency` if the response's value was unreadable.
    """

    state: PaymentState
    amount: Decimal | None = None
    currency: str = ""
    provider_ref: str = ""
    # The provider asks for a manual fraud review of this payment.
    is_flagged: bool = False
    failure_code: FailureCode | None = None
    provider_reason: str = field(default="", repr=False)
    session: Mapping[str, str] = field(default_factory=dict, repr=False)
    card: RegisteredCard | None = None


def build_failure(failure_code: FailureCode, provider_reason: str = "") -> PaymentResult:
    return PaymentResult(
        PaymentState.FAILED, failure_code=failure_code, provider_reason=provider_reason
    )


@dataclass(frozen=True, kw_only=True)
class PaymentProvider(ABC):
    """Subclasses take their credentials as fields. Every request can raise ProviderError."""

    # True if start_payment moves no money and sends the buyer nothing.
    is_start_repeatable: ClassVar[bool] = False
    # False if the buyer can still pay the same request after a decline.
    is_decline_final: ClassVar[bool] = True

    base_url: str
    timeout_seconds: float = 15
    query_interval_seconds: float = 30
    max_queries_per_minute: int = 400

    @abstractmethod
    def start_payment(self, payment: Payment) -> PaymentResult: ...

    @abstractmethod
    def query_payment(self, payment: Payment) -> PaymentResult: ...

    def parse_callback(self, body: bytes, headers: Mapping[str, str]) -> str:
        """Return the purchase reference that a callback names. Its status is never read."""
        raise InvalidCallbackError(f"{type(self).__name__} sends no callbacks")

    def build_url(self, path: str) -> str:
        return self.base_url.rstrip("/") + path

from zadza.purchases.models.deposits import BankDeposit, DepositReference, generate_deposit_code
from zadza.purchases.models.methods import (
    WALLET_METHODS,
    PaymentFee,
    PaymentMethod,
    PaymentMethodPause,
    ProviderStatus,
    SavedPaymentMethod,
)
from zadza.purchases.models.purchases import (
    DECISION_TIMEOUT,
    PAYMENT_WINDOW,
    DeliveryStatus,
    Purchase,
    PurchaseLimit,
    PurchaseStatus,
    generate_reference,
)

__all__ = [
    "DECISION_TIMEOUT",
    "PAYMENT_WINDOW",
    "WALLET_METHODS",
    "BankDeposit",
    "DeliveryStatus",
    "DepositReference",
    "PaymentFee",
    "PaymentMethod",
    "PaymentMethodPause",
    "ProviderStatus",
    "Purchase",
    "PurchaseLimit",
    "PurchaseStatus",
    "SavedPaymentMethod",
    "generate_deposit_code",
    "generate_reference",
]

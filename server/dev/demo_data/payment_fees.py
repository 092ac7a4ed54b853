from decimal import Decimal

from django.db.models import F

from zadza.purchases.models import PaymentFee, PaymentMethod, Purchase

# Examples, not the providers' tariffs.
FEE_PERCENTS = {
    PaymentMethod.ECOCASH: Decimal("1.5"),
    PaymentMethod.INNBUCKS: Decimal("1.0"),
    PaymentMethod.OMARI: Decimal("1.0"),
    PaymentMethod.CARD: Decimal("2.5"),
}


def create_payment_fees() -> None:
    """Also record the payment and fee of each demo purchase, which no provider collected."""
    charge_amount = F("amount") - F("credit_amount")
    for method, percent in FEE_PERCENTS.items():
        PaymentFee.objects.create(method=method, percent=percent)
        Purchase.objects.filter(method=method, paid_at__isnull=False).update(
            received_at=F("paid_at"),
            received_amount=charge_amount,
            received_currency=F("currency"),
            fee_rate=percent / 100,
            fee_amount=charge_amount * percent / 100,
        )

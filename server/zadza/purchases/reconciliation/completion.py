from decimal import Decimal

from django.utils import timezone

from zadza.activity.models import ActivityEntry, ActivityType
from zadza.notifications.events import EventType, publish_event
from zadza.passes.models import FuelPass
from zadza.passes.sales import sell_pass
from zadza.purchases.models import Purchase, PurchaseStatus


def complete_purchase(purchase: Purchase) -> FuelPass:
    """Mark a pending purchase paid and create its pass. The caller holds the buyer's lock."""
    purchase.status = PurchaseStatus.PAID
    purchase.paid_at = timezone.now()
    purchase.fuel_pass = fuel_pass = sell_pass(
        owner_id=purchase.user_id,
        grade=purchase.grade,
        litres=Decimal(purchase.litres),
        cost=purchase.amount,
        purchase_id=purchase.id,
    )
    purchase.save()
    ActivityEntry.objects.create(
        user_id=purchase.user_id,
        type=ActivityType.PURCHASE,
        ref_id=purchase.id,
        grade=purchase.grade,
        litres=purchase.litres,
        amount=purchase.amount,
        details={
            "method": purchase.method,
            "reference": purchase.reference,
            "pricePerLitre": f"{purchase.price_per_litre:.4f}",
            "creditAmount": f"{purchase.credit_amount:.2f}",
            "passId": str(fuel_pass.id),
        },
        at=purchase.paid_at,
    )
    publish_event(purchase.user_id, EventType.PURCHASE, purchaseId=purchase.id)
    return fuel_pass

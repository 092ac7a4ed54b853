from contextlib import suppress
from decimal import Decimal
from uuid import UUID

from django.db import transaction
from django.utils import timezone

from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.errors import DomainError
from zadza.fleets.deliveries import send_pass_to_recipient
from zadza.fleets.selectors import get_recipient
from zadza.notifications.events import EventType, publish_event
from zadza.passes.models import FuelPass
from zadza.passes.sales import sell_pass
from zadza.purchases.models import Purchase, PurchaseStatus
from zadza.purchases.reconciliation.closing import release_allowance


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
    if purchase.recipient_id:
        _deliver_pass(purchase, fuel_pass, purchase.recipient_id)
    publish_event(purchase.user_id, EventType.PURCHASE, purchaseId=purchase.id)
    return fuel_pass


def _deliver_pass(purchase: Purchase, fuel_pass: FuelPass, recipient_id: UUID) -> None:
    """If the send is refused, for example because the recipient was removed, the buyer keeps it."""
    release_allowance(purchase)
    with suppress(DomainError), transaction.atomic():
        batch = send_pass_to_recipient(
            fuel_pass=fuel_pass, recipient_id=recipient_id, session_id=purchase.sender_session_id
        )
        purchase.delivery_batch_id = batch.id
        # The buyer may have edited the recipient while the payment was pending.
        recipient = get_recipient(purchase.user_id, recipient_id)
        purchase.recipient_name = recipient.name
        purchase.delivery_method = recipient.delivery_method
        purchase.save(update_fields=["delivery_batch_id", "recipient_name", "delivery_method"])

from uuid import UUID

from django.db import transaction

from zadza.notifications.events import EventType, publish_event
from zadza.passes.guards import lock_owned_pass
from zadza.passes.models import FuelPass


@transaction.atomic
def set_label(*, owner_id: UUID, pass_id: UUID, label: str) -> FuelPass:
    fuel_pass = lock_owned_pass(owner_id, pass_id)
    fuel_pass.label = label
    fuel_pass.save(update_fields=["label"])
    publish_event(owner_id, EventType.PASSES)
    return fuel_pass

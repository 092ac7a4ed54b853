"""Pauses a payment method while its provider fails, and resumes it at the first answer."""

import logging
from datetime import timedelta

from django.db import transaction
from django.utils import timezone

from zadza.purchases.models import ProviderStatus, Purchase

logger = logging.getLogger(__name__)

FAILURE_THRESHOLD = 5
# Each further failure extends the pause, so it lapses only if there is nothing left to probe with.
PAUSE_DURATION = timedelta(seconds=90)
PROBE_INTERVAL = timedelta(seconds=15)


def lock_provider_status(method: str) -> ProviderStatus:
    status, _ = ProviderStatus.objects.select_for_update().get_or_create(method=method)
    return status


def list_failing_methods() -> list[str]:
    statuses = ProviderStatus.objects.filter(paused_until__gt=timezone.now())
    return list(statuses.values_list("method", flat=True))


def record_success(method: str) -> None:
    ProviderStatus.objects.filter(method=method, consecutive_failure_count__gt=0).update(
        consecutive_failure_count=0, last_failed_reference="", paused_until=None, next_probe_at=None
    )


@transaction.atomic
def record_failure(purchase: Purchase) -> None:
    """Count an outage. Repeated failures of one purchase count once: the fault can be its own."""
    status = lock_provider_status(purchase.method)
    if not purchase.is_pending or status.last_failed_reference == purchase.reference:
        return
    status.last_failed_reference = purchase.reference
    status.consecutive_failure_count += 1
    if status.consecutive_failure_count >= FAILURE_THRESHOLD:
        status.paused_until = timezone.now() + PAUSE_DURATION
    if status.consecutive_failure_count == FAILURE_THRESHOLD:
        status.next_probe_at = timezone.now() + PROBE_INTERVAL
        logger.error("Method %s is paused after %d failures", purchase.method, FAILURE_THRESHOLD)
    status.save()

"""Bounds how many threads of a process wait on outside services, so a slow one stops no other."""

from collections import Counter
from collections.abc import Iterator
from contextlib import contextmanager
from threading import Lock

from celery import current_task
from django.conf import settings

from zadza.common.errors import UnavailableError

_call_counts: Counter[str] = Counter()
_call_counts_lock = Lock()


class ServiceBusyError(UnavailableError):
    """The limit of concurrent calls is reached. Nothing was sent to the service."""

    def __init__(self) -> None:
        super().__init__("service_busy", "That service is busy. Try again in a moment.")


@contextmanager
def limit_concurrent_calls(service: str) -> Iterator[None]:
    """Count the block as one call to `service`, or raise ServiceBusyError without waiting."""
    with _call_counts_lock:
        if not _has_capacity(service):
            raise ServiceBusyError
        _call_counts[service] += 1
    try:
        yield
    finally:
        with _call_counts_lock:
            _call_counts[service] -= 1


def _has_capacity(service: str) -> bool:
    if current_task:
        return _call_counts[service] < settings.MAX_JOB_CALLS_PER_SERVICE
    return (
        _call_counts[service] < settings.MAX_WEB_CALLS_PER_SERVICE
        and _call_counts.total() < settings.MAX_WEB_CALLS
    )

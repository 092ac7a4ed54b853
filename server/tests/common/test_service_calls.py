from contextlib import ExitStack, suppress

import pytest
from celery import shared_task

from zadza.common.service_calls import ServiceBusyError, limit_concurrent_calls


@pytest.fixture(autouse=True)
def _set_limits(settings):
    settings.MAX_WEB_CALLS = 3
    settings.MAX_WEB_CALLS_PER_SERVICE = 2
    settings.MAX_JOB_CALLS_PER_SERVICE = 4


@shared_task
def list_admitted_calls(*services):
    """Start a call to each of `services` without ending any, and return those that started."""
    admitted_services = []
    with ExitStack() as calls:
        for service in services:
            with suppress(ServiceBusyError):
                calls.enter_context(limit_concurrent_calls(service))
                admitted_services.append(service)
    return admitted_services


def test_busy_service_leaves_capacity_for_another():
    assert list_admitted_calls.run("sms", "sms", "sms", "card") == ["sms", "sms", "card"]


def test_all_services_share_one_limit_in_a_web_process():
    assert list_admitted_calls.run("sms", "card", "omari", "google") == ["sms", "card", "omari"]


def test_jobs_have_their_own_limit():
    assert list_admitted_calls(*["sms"] * 5) == ["sms"] * 4


def test_failed_call_frees_its_capacity():
    with suppress(TimeoutError), limit_concurrent_calls("sms"):
        raise TimeoutError

    assert list_admitted_calls.run("sms", "sms") == ["sms", "sms"]

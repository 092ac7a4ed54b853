from datetime import timedelta
from unittest.mock import Mock

import pytest
from celery import shared_task

from tests.purchases.drivers import run_commit_hooks
from zadza.common.durable_tasks import enqueue_durable_task, retry_durable_tasks, run_durable_task
from zadza.common.models import DurableTask

service = Mock()


@shared_task
def revoke_token(token):
    service.revoke(token)


@pytest.fixture(autouse=True)
def _enqueue_lost_task(db, clock):
    """No commit hook runs, as if Redis were down or the worker were killed."""
    service.reset_mock(side_effect=True)
    enqueue_durable_task(revoke_token, "token")


@pytest.fixture
def retry_after(clock):
    def shift_and_retry(**duration):
        clock.shift(timedelta(**duration))
        with run_commit_hooks():
            retry_durable_tasks()

    return shift_and_retry


def test_lost_task_is_run_by_the_scheduled_job(retry_after):
    retry_after(seconds=30)

    service.revoke.assert_called_once_with("token")


def test_arguments_are_deleted_after_a_success(retry_after):
    retry_after(seconds=30)

    assert not DurableTask.objects.exists()


def test_failed_task_is_repeated_until_it_succeeds(retry_after):
    service.revoke.side_effect = [OSError, OSError, None]

    for _ in range(5):
        retry_after(hours=1)

    assert service.revoke.call_count == 3


def test_duplicate_message_does_not_start_a_second_attempt():
    row_id = str(DurableTask.objects.get().id)
    service.revoke.side_effect = lambda token: run_durable_task(row_id)

    run_durable_task(row_id)

    assert service.revoke.call_count == 1


def test_task_is_abandoned_with_an_error_after_30_days(retry_after, caplog):
    service.revoke.side_effect = OSError
    retry_after(seconds=30)

    retry_after(days=30)

    assert not DurableTask.objects.exists()
    assert "revoke_token is abandoned" in caplog.text

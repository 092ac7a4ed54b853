from datetime import timedelta

import pytest

from tests.sms import list_sms
from zadza.common.models import IdempotencyRecord, RateLimitCounter
from zadza.common.rate_limits import DurableRateLimit
from zadza.common.tasks import delete_expired_request_records
from zadza.fleets.models import CodeMessage
from zadza.fleets.tasks import delete_expired_code_messages
from zadza.notifications.models import OutboxMessage
from zadza.notifications.sms import queue_sms
from zadza.notifications.tasks import expire_messages

MINUTE = timedelta(minutes=1)


@pytest.fixture(autouse=True)
def _create_records(user, clock):
    CodeMessage.objects.create(owner=user, phone=user.phone)
    IdempotencyRecord.objects.create(user_id=user.id, key="key")
    DurableRateLimit("guesses", max_count=1, window_seconds=3600).consume(user.id)
    queue_sms(phone=user.phone, text="Paid")
    list_sms(user.phone)


@pytest.mark.parametrize(
    ("model", "task", "lifetime"),
    [
        (CodeMessage, delete_expired_code_messages, timedelta(days=1)),
        (IdempotencyRecord, delete_expired_request_records, timedelta(days=7)),
        (OutboxMessage, expire_messages, timedelta(days=7)),
        (RateLimitCounter, delete_expired_request_records, timedelta(hours=1)),
    ],
)
def test_record_is_deleted_only_after_its_lifetime(clock, model, task, lifetime):
    row_counts = []

    for duration in (lifetime - MINUTE, 2 * MINUTE):
        clock.shift(duration)
        task()
        row_counts.append(model.objects.count())

    assert row_counts == [1, 0]

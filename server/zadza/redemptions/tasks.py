from contextlib import suppress

from celery import shared_task
from django.conf import settings
from redis import RedisError

from zadza.common.redis_client import get_redis_client
from zadza.common.task_queue import enqueue_after_commit
from zadza.redemptions.announcements import send_announcements

# Bounds how long a lost task can hold back the next one.
QUEUED_FLAG_SECONDS = 5


@shared_task
def announce_redemptions() -> None:
    get_redis_client().delete(_get_queued_flag_key())
    send_announcements()


def schedule_announcements() -> None:
    """Queue `announce_redemptions` unless it is already waiting, since one run covers all rows.

    The task also runs every minute, which catches up after Redis was unreachable.
    """
    with suppress(RedisError):
        if get_redis_client().set(_get_queued_flag_key(), 1, nx=True, ex=QUEUED_FLAG_SECONDS):
            enqueue_after_commit(announce_redemptions)


def _get_queued_flag_key() -> str:
    return f"{settings.REDIS_KEY_PREFIX}announcements-queued"

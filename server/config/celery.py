import os
from typing import Any

from celery import Celery
from celery.signals import beat_init

os.environ.setdefault("DJANGO_SETTINGS_MODULE", "config.settings")

app = Celery("zadza")
app.config_from_object("django.conf:settings", namespace="CELERY")
app.autodiscover_tasks()


@beat_init.connect
def delete_removed_schedules(**kwargs: Any) -> None:
    """The database scheduler adds and updates the entries of the settings, but deletes none."""
    # A model cannot be imported while the settings are loading.
    from django_celery_beat.models import PeriodicTask

    schedules = PeriodicTask.objects.filter(task__startswith="zadza.")
    schedules.exclude(name__in=app.conf.beat_schedule).delete()

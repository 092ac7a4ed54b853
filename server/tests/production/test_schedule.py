import pytest
from celery.schedules import crontab
from django_celery_beat.models import IntervalSchedule, PeriodicTask

from config.celery import app, delete_removed_schedules


def test_every_scheduled_task_is_registered(settings):
    app.loader.import_default_modules()

    task_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert task_names <= set(app.tasks)


def test_scheduler_deletes_an_entry_that_the_settings_no_longer_have(db):
    interval = IntervalSchedule.objects.create(every=1, period="minutes")
    for name in ["audit-ledger", "announce-redemptions"]:
        PeriodicTask.objects.create(name=name, task=f"zadza.{name}", interval=interval)

    delete_removed_schedules()

    assert [row.name for row in PeriodicTask.objects.all()] == ["audit-ledger"]


@pytest.mark.parametrize(
    ("task_name", "expected_queue"),
    [
        ("zadza.purchases.tasks.check_purchase", "payments"),
        ("zadza.notifications.tasks.deliver_messages", "messages"),
        ("zadza.audits.tasks.audit_ledger", "celery"),
    ],
)
def test_payments_and_messages_have_their_own_queues(task_name, expected_queue):
    assert app.amqp.router.route({}, task_name)["queue"].name == expected_queue


def test_ledger_audit_runs_daily(settings):
    assert settings.CELERY_BEAT_SCHEDULE["audit-ledger"]["schedule"] == crontab(hour=2, minute=0)


def test_week_closing_is_repeated_every_hour_from_1_am(settings):
    schedule = settings.CELERY_BEAT_SCHEDULE["close-weeks"]["schedule"]

    assert sorted(schedule.hour) == list(range(1, 24))

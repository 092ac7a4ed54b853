from celery.schedules import crontab

from config.celery import app


def test_every_scheduled_task_is_registered(settings):
    app.loader.import_default_modules()

    task_names = {entry["task"] for entry in settings.CELERY_BEAT_SCHEDULE.values()}

    assert task_names <= set(app.tasks)


def test_ledger_audit_runs_daily(settings):
    assert settings.CELERY_BEAT_SCHEDULE["audit-ledger"]["schedule"] == crontab(hour=2, minute=0)

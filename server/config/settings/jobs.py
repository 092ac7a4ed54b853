import ssl

from celery.schedules import crontab
from kombu import Queue

from config.settings.base import TIME_ZONE
from config.settings.database import REDIS_KEY_PREFIX
from config.settings.environment import REDIS_URL

CELERY_BROKER_URL = REDIS_URL
# Unlike the other Redis clients, Celery does not verify the server's certificate by default.
if REDIS_URL.startswith("rediss:"):
    CELERY_BROKER_USE_SSL = {"ssl_cert_reqs": ssl.CERT_REQUIRED}
CELERY_BROKER_TRANSPORT_OPTIONS = {
    "global_keyprefix": REDIS_KEY_PREFIX,
    "socket_connect_timeout": 0.5,
    "socket_timeout": 1.5,
    "max_retries": 0,
    # With it, Celery 5.7's worker exits if Redis stops while a task is unacknowledged. Scheduled
    # jobs find the work of a lost task in the database.
    "ack_emulation": False,
}
CELERY_BROKER_CONNECTION_MAX_RETRIES = None
CELERY_TASK_IGNORE_RESULT = True
# A request must not wait for the broker: scheduled jobs find the work that matters.
CELERY_TASK_PUBLISH_RETRY = False
CELERY_TIMEZONE = TIME_ZONE
# Autodiscovery finds only each app's own `tasks` module.
CELERY_IMPORTS = ["zadza.common.durable_tasks", "zadza.purchases.saved_methods.tasks"]

# A worker that is started without `--queues` takes all three.
CELERY_TASK_QUEUES = [Queue(name, routing_key=name) for name in ("celery", "messages", "payments")]
CELERY_TASK_ROUTES = {
    "zadza.notifications.tasks.*": {"queue": "messages"},
    "zadza.purchases.tasks.*": {"queue": "payments"},
}
# With 20 threads, each of the four payment providers can be slow while the others are served.
MAX_JOB_CALLS_PER_SERVICE = 4

CELERY_BEAT_SCHEDULER = "django_celery_beat.schedulers:DatabaseScheduler"
CELERY_BEAT_SCHEDULE = {
    "apply-scheduled-changes": {
        "task": "zadza.profiles.tasks.apply_scheduled_changes",
        "schedule": 300,
    },
    "audit-ledger": {
        "task": "zadza.audits.tasks.audit_ledger",
        "schedule": crontab(hour=2, minute=0),
    },
    "check-sales": {"task": "zadza.back_office.tasks.check_sales", "schedule": 600},
    # Monday's first run closes the week. The later runs finish one that failed or was killed.
    "close-weeks": {
        "task": "zadza.settlements.tasks.close_weeks",
        "schedule": crontab(hour="1-23", minute=0),
    },
    "deliver-mail": {
        "task": "zadza.notifications.tasks.deliver_messages",
        "args": ["mail"],
        "schedule": 30,
    },
    "deliver-sms": {
        "task": "zadza.notifications.tasks.deliver_messages",
        "args": ["sms"],
        "schedule": 5,
    },
    "deliver-statements": {"task": "zadza.settlements.tasks.deliver_statements", "schedule": 600},
    "delete-expired-code-records": {
        "task": "zadza.passes.tasks.delete_expired_code_records",
        "schedule": crontab(hour=3, minute=5),
    },
    "delete-expired-fill-records": {
        "task": "zadza.redemptions.tasks.delete_expired_records",
        "schedule": crontab(hour=3, minute=10),
    },
    "delete-expired-operator-sessions": {
        "task": "zadza.back_office.tasks.delete_expired_sessions",
        "schedule": crontab(hour=3, minute=30),
    },
    "delete-expired-code-messages": {
        "task": "zadza.fleets.tasks.delete_expired_code_messages",
        "schedule": crontab(hour=3, minute=20),
    },
    "delete-expired-request-records": {
        "task": "zadza.common.tasks.delete_expired_request_records",
        "schedule": crontab(hour=3, minute=0),
    },
    "delete-expired-sign-in-records": {
        "task": "zadza.accounts.tasks.delete_expired_sign_in_records",
        "schedule": crontab(hour=3, minute=15),
    },
    "delete-old-activity-statements": {
        "task": "zadza.activity.tasks.delete_old_statements",
        "schedule": crontab(minute=45),
    },
    "expire-messages": {"task": "zadza.notifications.tasks.expire_messages", "schedule": 60},
    "collect-debts": {"task": "zadza.transfers.tasks.collect_outstanding_debts", "schedule": 300},
    "expire-passes": {"task": "zadza.passes.tasks.expire_passes", "schedule": 300},
    "expire-transfers": {"task": "zadza.transfers.tasks.expire_transfers", "schedule": 60},
    "expire-purchases": {"task": "zadza.purchases.tasks.expire_purchases", "schedule": 30},
    "reconcile-purchases": {"task": "zadza.purchases.tasks.reconcile_purchases", "schedule": 15},
    "release-reservations": {"task": "zadza.passes.tasks.release_reservations", "schedule": 60},
    "retry-durable-tasks": {
        "task": "zadza.common.durable_tasks.retry_durable_tasks",
        "schedule": 30,
    },
    "send-expiry-reminders": {
        "task": "zadza.passes.tasks.send_expiry_reminders",
        "schedule": crontab(hour=9, minute=0),
    },
}

from dev.settings import *

ROOT_URLCONF = "config.urls"
SMS_SENDER = "tests.sms.RecordingSmsSender"
PASSWORD_HASHERS = ["django.contrib.auth.hashers.MD5PasswordHasher"]

CELERY_TASK_ALWAYS_EAGER = True

from config.settings.database import REDIS_KEY_PREFIX
from config.settings.environment import REDIS_URL, env

SMS_SENDER = "zadza.notifications.kannel.KannelSender"
SMS_SENDER_NAME = env.str("SMS_SENDER_NAME", "Zadza")
KANNEL_URL = env.str("KANNEL_URL")
KANNEL_USERNAME = env.str("KANNEL_USERNAME")
KANNEL_PASSWORD = env.str("KANNEL_PASSWORD")

DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")
ALERT_EMAILS = env.list("ALERT_EMAILS", default=[])

CHANNEL_LAYERS = {
    "default": {
        # RedisChannelLayer loses its groups when Redis restarts. On Python 3.11 its `receive` can
        # also miss a cancellation, which leaves a closed socket's task to block shutdown.
        "BACKEND": "channels_redis.pubsub.RedisPubSubChannelLayer",
        "CONFIG": {
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 0.5, "socket_timeout": 2}],
            "prefix": f"{REDIS_KEY_PREFIX}channels",
        },
    }
}

from config.settings.base import REDIS_KEY_PREFIX
from config.settings.environment import REDIS_URL, env

SMS_SENDER = "zadza.notifications.kannel.KannelSender"
SMS_SENDER_NAME = env.str("SMS_SENDER_NAME", "Zadza")
KANNEL_URL = env.str("KANNEL_URL")
KANNEL_USERNAME = env.str("KANNEL_USERNAME")
KANNEL_PASSWORD = env.str("KANNEL_PASSWORD")

DEFAULT_FROM_EMAIL = env.str("DEFAULT_FROM_EMAIL")

CHANNEL_LAYERS = {
    "default": {
        "BACKEND": "channels_redis.core.RedisChannelLayer",
        "CONFIG": {
            # socket_timeout must exceed the 5 seconds for which an idle socket blocks on Redis.
            "hosts": [{"address": REDIS_URL, "socket_connect_timeout": 0.5, "socket_timeout": 7}],
            "prefix": f"{REDIS_KEY_PREFIX}channels",
        },
    }
}

from urllib.parse import urlsplit

from config.settings.environment import PUBLIC_URL, env

SECRET_KEY = env.str("SECRET_KEY")
OFFLINE_SIGNING_SECRET = env.str("OFFLINE_SIGNING_SECRET")

DEBUG = False
ALLOWED_HOSTS = env.list("ALLOWED_HOSTS", default=[urlsplit(PUBLIC_URL).hostname])

from pathlib import Path

import environ

env = environ.Env()

BASE_DIR = Path(__file__).resolve().parents[2]
PUBLIC_URL = env.str("PUBLIC_URL").rstrip("/")
REDIS_URL = env.str("REDIS_URL")

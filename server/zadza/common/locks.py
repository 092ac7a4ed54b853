from django.db import connection


def lock_key(key: str) -> None:
    """Take PostgreSQL's advisory lock on `key` until the caller's transaction ends."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(hashtextextended(%s, 0))", [key])

"""Empties the database after a transactional test with DELETE.

Django's TRUNCATE rewrites every table and index, which takes about a second even if they are empty.
"""

from unittest.mock import patch

import pytest
from django.db.backends.postgresql.operations import DatabaseOperations

# Django would only fill these again.
KEPT_TABLES = {"auth_permission", "django_content_type"}


def build_delete_statements(operations, style, tables, **options):
    names = (operations.quote_name(table) for table in tables if table not in KEPT_TABLES)
    return ["".join(f"DELETE FROM {name};" for name in names)]


@pytest.fixture(autouse=True, scope="session")
def _flush_with_delete():
    with patch.object(DatabaseOperations, "sql_flush", build_delete_statements):
        yield

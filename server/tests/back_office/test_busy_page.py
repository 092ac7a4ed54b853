from unittest.mock import patch

from django.db import OperationalError

from tests.back_office.helpers import build_operation_url
from zadza.back_office.admin.customers import CustomerAdmin
from zadza.back_office.presentation import build_record_url


def test_a_download_is_refused_while_storage_holds_its_threads(finance, statement, settings):
    settings.MAX_WEB_CALLS_PER_SERVICE = 0

    response = finance.get(build_operation_url(statement, "download"))

    assert (response.status_code, response.context["title"]) == (503, "Zadza is busy")


def test_a_database_timeout_is_shown_as_a_page(support, user):
    with patch.object(CustomerAdmin, "list_facts", side_effect=OperationalError):
        response = support.get(build_record_url(user))

    assert (response.status_code, response.context["title"]) == (503, "Zadza is busy")

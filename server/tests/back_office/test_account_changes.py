from unittest.mock import patch

import pytest
from django.contrib.admin.models import LogEntry

from tests.back_office.helpers import get_form_errors, run_operation
from tests.factories import UserFactory
from tests.helpers import reload_instance
from zadza.back_office.admin.account_changes import ScheduledChangeAdmin
from zadza.back_office.models import Customer
from zadza.profiles.models import ScheduledChange
from zadza.profiles.scheduled_changes import schedule_number_change

NEW_PHONE = "+263712345678"


def change_number(operator, user, repeated_phone="071 234 5678"):
    customer = Customer.objects.get(id=user.id)
    values = {"new_phone": NEW_PHONE, "repeated_phone": repeated_phone}
    return run_operation(operator, customer, "change_number", **values)


def test_support_schedules_a_number_change(support, user):
    change_number(support, user)

    assert user.scheduled_changes.get().new_phone == NEW_PHONE


def test_log_has_the_reason_and_no_number(support, user):
    change_number(support, user)

    assert LogEntry.objects.get().change_message == "Change number. Reason: Case 114."


def test_finance_cannot_change_a_number(finance, user):
    assert change_number(finance, user).status_code == 403


def test_mistyped_number_is_refused(support, user):
    response = change_number(support, user, "071 234 5679")

    assert get_form_errors(response) == {"repeated_phone": "The two numbers differ."}


def test_number_of_another_account_is_refused(support, user):
    UserFactory(phone=NEW_PHONE)

    change_number(support, user)

    assert not ScheduledChange.objects.exists()


def test_support_cancels_a_change(support, user):
    change = schedule_number_change(user.id, NEW_PHONE)

    run_operation(support, change, "cancel")

    assert reload_instance(change).status == "cancelled"


@pytest.mark.parametrize("status", ["completed", "objected"])
def test_cancelling_a_change_that_ends_during_the_request_is_refused(status, support, user):
    change = schedule_number_change(user.id, NEW_PHONE)
    ScheduledChange.objects.update(status=status)

    with patch.object(ScheduledChangeAdmin, "get_object", return_value=change):
        response = run_operation(support, change, "cancel")

    assert get_form_errors(response) == {
        "__all__": "Nothing was done: this change is no longer pending."
    }

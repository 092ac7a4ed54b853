import re
from datetime import timedelta
from decimal import Decimal

import pytest
from django.test import Client

from dev.fixtures import grant_credit
from tests.accounts.helpers import (
    create_restricted_client,
    get_security_status,
    get_wrong_code,
    read_code,
)
from tests.factories import UserFactory, buy_pass
from tests.helpers import get_error, reload_instance
from tests.sms import list_sms
from zadza.accounts.sessions import set_suspension
from zadza.profiles.deletion import delete_account
from zadza.profiles.models import ScheduledChange
from zadza.profiles.number_changes import move_account
from zadza.profiles.scheduled_changes import apply_due_changes, schedule_number_change

NEW_PHONE = "+263712345678"


@pytest.fixture
def run_job_after(clock):
    def run_job(**duration):
        clock.shift(timedelta(**duration))
        apply_due_changes()

    return run_job


def read_objection_path(phone):
    return re.search(r"/stop/\w+", list_sms(phone)[-1])[0]


def submit_deletion_code(phone, code):
    return Client().post("/delete-account", {"phone": phone, "code": code})


def request_web_deletion(phone, format_code=str):
    Client().post("/delete-account", {"phone": phone})
    return submit_deletion_code(phone, format_code(read_code(phone)))


class TestNumberChange:
    @pytest.fixture(autouse=True)
    def change(self, user):
        return schedule_number_change(user.id, NEW_PHONE)

    def test_it_waits_48_hours(self, user, run_job_after):
        run_job_after(hours=47, minutes=59)
        earlier_phone = reload_instance(user).phone
        run_job_after(minutes=1)

        assert (earlier_phone, reload_instance(user).phone) == (user.phone, NEW_PHONE)

    def test_deleting_the_account_tells_the_new_number(self, user):
        delete_account(user.id, confirmed_credit=Decimal(0))

        assert "was not moved to this number" in "".join(list_sms(NEW_PHONE))

    def test_sessions_see_only_the_new_numbers_ending(self, client):
        [change] = get_security_status(client)["scheduledChanges"]

        assert (change["kind"], change["newPhoneEnding"]) == ("number", "678")

    def test_any_session_can_object(self, user, change, run_job_after):
        create_restricted_client(user).post(f"/me/scheduled-changes/{change.id}/object")
        run_job_after(hours=48)

        assert reload_instance(user).phone == user.phone

    def test_new_number_is_told_of_an_objection(self, client, change):
        client.post(f"/me/scheduled-changes/{change.id}/object")

        assert "was not moved" in list_sms(NEW_PHONE)[-1]

    def test_old_number_objects_through_its_link(self, user, change):
        response = Client().post(read_objection_path(user.phone))

        assert "That change is stopped" in response.text
        assert reload_instance(change).status == "objected"

    def test_opening_the_link_is_no_objection(self, user, change):
        Client().get(read_objection_path(user.phone))

        assert reload_instance(change).status == "pending"

    def test_late_objection_is_refused(self, client, change, run_job_after):
        run_job_after(hours=48)

        response = client.post(f"/me/scheduled-changes/{change.id}/object")

        assert get_error(response) == (409, "change_completed")

    def test_freeze_cancels_it(self, client, change):
        client.post("/me/freeze")

        assert reload_instance(change).status == "cancelled"

    def test_new_number_is_told_of_a_cancellation_by_a_freeze(self, client):
        client.post("/me/freeze")

        assert "was not moved" in list_sms(NEW_PHONE)[-1]

    def test_own_move_to_another_number_is_reported_as_a_cancellation(self, user):
        move_account(user.id, "+263712000111")

        assert "was not moved" in list_sms(NEW_PHONE)[-1]

    def test_own_move_to_the_same_number_completes_it(self, user, change):
        move_account(user.id, NEW_PHONE)

        assert reload_instance(change).status == "completed"

    def test_it_fails_if_the_number_gets_an_account(self, change, run_job_after):
        UserFactory(phone=NEW_PHONE)
        run_job_after(hours=48)

        assert reload_instance(change).status == "failed"

    def test_old_number_is_told_of_a_failure(self, user, run_job_after):
        UserFactory(phone=NEW_PHONE)
        run_job_after(hours=48)

        assert "will not move to the number ending in 678" in list_sms(user.phone)[-1]

    def test_new_number_is_told_to_sign_in(self, run_job_after):
        run_job_after(hours=48)

        assert "Use it to sign in" in list_sms(NEW_PHONE)[-1]

    def test_new_number_of_a_suspended_account_is_referred_to_support(self, user, run_job_after):
        set_suspension(user.id, is_suspended=True)
        run_job_after(hours=48)

        assert "cannot sign in until support opens it" in list_sms(NEW_PHONE)[-1]


class TestDeletionPage:
    def test_account_is_deleted_after_48_hours(self, user, run_job_after):
        response = request_web_deletion(user.phone)
        run_job_after(hours=48)

        assert "your account will be deleted" in response.text
        assert reload_instance(user).is_deleted

    def test_wrong_code_schedules_nothing(self, user):
        assert "That code isn’t right" in request_web_deletion(user.phone, get_wrong_code).text
        assert not ScheduledChange.objects.exists()

    def test_repeated_submission_reports_the_scheduled_deletion(self, user):
        request_web_deletion(user.phone)

        response = submit_deletion_code(user.phone, read_code(user.phone))

        assert "your account will be deleted" in response.text

    def test_new_request_sends_the_pending_deletions_link_again(self, user, clock):
        request_web_deletion(user.phone)
        first_notice = list_sms(user.phone)[-1]
        clock.shift(timedelta(hours=1))

        request_web_deletion(user.phone)

        assert list_sms(user.phone)[-1] == first_notice

    def test_stopping_one_of_two_changes_points_to_the_other_link(self, user):
        request_web_deletion(user.phone)
        schedule_number_change(user.id, NEW_PHONE)

        response = Client().post(read_objection_path(user.phone))

        assert "If we texted you about another change, use the link in that SMS" in response.text

    def test_wrong_code_does_not_reveal_a_scheduled_deletion(self, user):
        request_web_deletion(user.phone)

        response = submit_deletion_code(user.phone, get_wrong_code(read_code(user.phone)))

        assert "your account will be deleted" not in response.text

    def test_credit_blocks_the_request(self, user):
        grant_credit(user, Decimal("4.80"))

        assert "still has fuel, credit" in request_web_deletion(user.phone).text

    def test_fuel_that_arrives_in_the_wait_stops_the_deletion(self, user, run_job_after):
        request_web_deletion(user.phone)
        buy_pass(user)
        run_job_after(hours=48)

        assert "was not deleted" in list_sms(user.phone)[-1]
        assert not reload_instance(user).is_deleted

    def test_invalid_number_is_explained_in_the_chosen_language(self, db):
        response = Client().post("/delete-account?language=sn", {"phone": "<b>0771"})

        assert "Isa nhamba yefoni chaiyo" in response.text
        assert "<b>" not in response.text

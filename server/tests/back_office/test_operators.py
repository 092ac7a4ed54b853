import re
from datetime import timedelta
from io import StringIO

import pytest
from django.contrib.admin.models import LogEntry
from django.core.management import CommandError, call_command
from django.test import Client
from django.utils import timezone
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from dev.demo_data.operators import DEMO_PASSWORD
from tests.back_office.helpers import get_form_errors, run_operation
from zadza.back_office.access.operators import list_roles
from zadza.back_office.models import Operator
from zadza.back_office.presentation import build_record_url

pytestmark = pytest.mark.django_db

PASSWORD = "correct horse battery"


def find_setup_path(text):
    return re.search(r"/admin/setup/[\w/-]+", text).group()


def run_create_operator(*arguments):
    output = StringIO()
    call_command("create_operator", *arguments, stdout=output)
    return find_setup_path(output.getvalue())


def complete_setup(path, *, password=PASSWORD, code=None):
    code = code or totp(TOTPDevice.objects.latest("id").bin_key)
    values = {"new_password1": password, "new_password2": password, "otp_token": code}
    return Client().post(path, values)


def test_the_command_enrols_an_administrator():
    client = complete_setup(run_create_operator("Rudo")).client

    assert client.get("/admin/back_office/operator/").status_code == 200


def test_setup_needs_a_code_from_the_authenticator():
    response = complete_setup(run_create_operator("rudo"), code="x")

    assert list(get_form_errors(response)) == ["otp_token"]


def test_setup_does_not_call_a_correct_code_wrong_while_it_is_throttled(time_machine):
    time_machine.move_to(timezone.now(), tick=False)
    path = run_create_operator("rudo")
    complete_setup(path, code="x")

    errors = get_form_errors(complete_setup(path))

    assert errors == {"otp_token": "An earlier code was wrong. Try again in 1 second."}


def test_setup_refuses_a_short_password():
    response = complete_setup(run_create_operator("rudo"), password="zadza 2027")

    assert "12 characters" in get_form_errors(response)["new_password2"]


def test_a_setup_link_works_once():
    path = run_create_operator("rudo")
    complete_setup(path)

    assert Client().get(path).status_code == 404


def test_a_setup_link_expires_after_a_day(clock):
    path = run_create_operator("rudo")
    clock.shift(timedelta(hours=25))

    assert Client().get(path).status_code == 404


def test_a_reset_voids_the_previous_link():
    path = run_create_operator("rudo")
    run_create_operator("rudo", "--reset")

    assert Client().get(path).status_code == 404


def test_the_command_does_not_replace_an_operator_by_accident():
    run_create_operator("rudo")

    with pytest.raises(CommandError, match="--reset"):
        run_create_operator("rudo")


def test_an_administrator_adds_an_operator_and_gets_their_link(administrator):
    values = {"username": "Farai", "roles": ["Finance"], "is_active": "on"}
    page = administrator.post("/admin/back_office/operator/add/", values, follow=True).text

    assert complete_setup(find_setup_path(page)).status_code == 302
    assert list_roles(Operator.objects.get(username="farai")) == ["Finance"]


def test_the_link_of_a_new_operator_works_without_an_active_value(administrator):
    values = {"username": "farai", "roles": ["Finance"]}
    page = administrator.post("/admin/back_office/operator/add/", values, follow=True).text

    assert Client().get(find_setup_path(page)).status_code == 200


def test_the_link_of_an_inactive_operator_names_that_cause():
    path = run_create_operator("rudo")
    Operator.objects.update(is_active=False)

    assert "your access was turned off" in Client().get(path).text


def test_a_reset_signs_the_operator_out(administrator, support):
    run_operation(administrator, Operator.objects.get(username="support"), "reset_sign_in")

    assert support.get("/admin/").status_code == 302


def test_an_administrator_cannot_remove_their_own_role(administrator):
    values = {"username": "administrator", "roles": ["Support"], "is_active": "on"}

    response = administrator.post(build_record_url(Operator.objects.get()), values)

    assert "Another administrator" in get_form_errors(response)["__all__"]


def test_the_create_operator_command_is_logged():
    run_create_operator("rudo")

    assert "create_operator command" in LogEntry.objects.get(object_repr="rudo").change_message


def test_completing_the_setup_is_logged():
    complete_setup(run_create_operator("rudo"))

    assert LogEntry.objects.latest("id").change_message == "Set up password and authenticator."


def test_a_password_change_is_logged(support):
    passwords = {"new_password1": PASSWORD, "new_password2": PASSWORD}

    support.post("/admin/password_change/", {"old_password": DEMO_PASSWORD, **passwords})

    assert LogEntry.objects.get(user=support.operator).change_message == "Change password."

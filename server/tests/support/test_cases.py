import pytest
from django.contrib.auth.models import User as Operator

from tests.factories import UserFactory, buy_pass
from tests.helpers import create_client, get_error
from tests.sms import list_sms
from zadza.common.errors import ConflictError
from zadza.support import cases
from zadza.support.cases import answer_case, assign_case
from zadza.support.erasure import erase_support_data
from zadza.support.models import Case


def report_problem(client, user, headers=None, **overrides):
    """Report a problem with the newest receipt of `user`."""
    body = {
        "activityId": str(user.activity.latest("id").id),
        "topic": "payment",
        "description": "I was charged twice.",
        **overrides,
    }
    return client.post("/cases", body, headers=headers)


@pytest.fixture
def case(client, user, fuel_pass):
    return Case.objects.get(id=report_problem(client, user).json()["id"])


@pytest.fixture
def operator_id(db):
    return Operator.objects.create().id


def test_a_report_opens_a_case_about_the_receipt(client, case, fuel_pass):
    body = client.get(f"/cases/{case.id}").json()

    assert (body["status"], body["reference"]) == ("open", fuel_pass.purchase.reference)


def test_another_users_receipt_cannot_be_reported(user, fuel_pass):
    response = report_problem(create_client(UserFactory()), user)

    assert get_error(response) == (404, "activity_not_found")


@pytest.mark.parametrize(
    "overrides",
    [{"description": " "}, {"description": "a" * 1001}, {"topic": "statement_line"}],
)
def test_an_invalid_report_is_refused(client, user, fuel_pass, overrides):
    assert get_error(report_problem(client, user, **overrides)) == (400, "invalid_input")


def test_a_receipt_has_one_unanswered_case(client, user, case):
    assert get_error(report_problem(client, user)) == (409, "case_already_open")


def test_a_repeated_request_returns_the_same_case(client, user, fuel_pass):
    responses = [report_problem(client, user, {"Idempotency-Key": "a"}) for _ in range(2)]

    assert responses[0].json() == responses[1].json()


def test_a_receipt_can_be_reported_again_after_the_answer(client, user, case, operator_id):
    answer_case(case.id, operator_id=operator_id, answer="You paid once.")

    assert report_problem(client, user).status_code == 201


def test_unanswered_cases_are_limited(client, user, case, monkeypatch):
    monkeypatch.setattr(cases, "MAX_UNANSWERED_CASE_COUNT", 1)
    buy_pass(user)

    assert get_error(report_problem(client, user)) == (409, "too_many_cases")


def test_cases_are_filtered_by_their_subject(client, user, case):
    buy_pass(user)
    report_problem(client, user)

    results = client.get(f"/cases?subjectId={case.subject_id}").json()["results"]

    assert [row["id"] for row in results] == [str(case.id)]


def test_an_assigned_case_is_in_progress(client, case, operator_id):
    assign_case(case.id, operator_id=operator_id)

    assert client.get(f"/cases/{case.id}").json()["status"] == "in_progress"


def test_the_answer_is_sent_by_sms(user, case, operator_id):
    answer_case(case.id, operator_id=operator_id, answer="You paid once {really}.")

    assert list_sms(user.phone) == [
        f"Zadza, about your report on {case.reference}: You paid once {{really}}."
    ]


def test_a_case_is_answered_once(case, operator_id):
    answer_case(case.id, operator_id=operator_id, answer="You paid once.")

    with pytest.raises(ConflictError, match="already answered"):
        answer_case(case.id, operator_id=operator_id, answer="You paid twice.")


def test_erasure_removes_the_report_and_the_answer(user, case, operator_id):
    answer_case(case.id, operator_id=operator_id, answer="You paid once.")

    erase_support_data(user)

    assert Case.objects.values_list("description", "answer").get() == ("", "")

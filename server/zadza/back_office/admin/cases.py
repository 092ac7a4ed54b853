from collections.abc import Iterable
from typing import Any

from django import forms
from django.contrib import admin
from django.db.models import F, Q
from django.utils import timezone
from django.utils.timesince import timesince
from unfold.widgets import UnfoldAdminSelectWidget, UnfoldAdminTextareaWidget

from zadza.activity.summaries import build_summary
from zadza.back_office.admin.base import Facts, ReadOnlyAdmin, build_column
from zadza.back_office.admin.filters import build_record_filter, build_state_filter
from zadza.back_office.admin.operations import Operation, OperationForm
from zadza.back_office.models import Customer, Operator
from zadza.back_office.presentation import (
    Table,
    format_phone,
    format_time,
    render_link,
    render_message,
    render_status,
)
from zadza.back_office.search import find_record_by_id
from zadza.support.cases import answer_case, assign_case
from zadza.support.models import IS_UNANSWERED, MAX_ANSWER_LENGTH, Case

WORK_CASES = "support.change_case"
ERASED_TEXT = "Erased with the account"


class AssignmentForm(OperationForm):
    owner = forms.ModelChoiceField(
        Operator.objects.filter(is_active=True).order_by("username"),
        empty_label="Me",
        required=False,
        widget=UnfoldAdminSelectWidget,
    )


class AnswerForm(OperationForm):
    answer = forms.CharField(
        max_length=MAX_ANSWER_LENGTH,
        help_text=f"At most {MAX_ANSWER_LENGTH} characters, in the customer’s language if you can.",
        widget=UnfoldAdminTextareaWidget({"rows": 5}),
    )

    def describe_values(self) -> str:
        """The answer can name the customer, so it stays out of the log."""
        return ""


class OwnerFilter(admin.SimpleListFilter):
    title = parameter_name = "owner"

    def lookups(self, request: Any, model_admin: Any) -> list[tuple[str, str]]:
        return [("me", "Me"), ("nobody", "Nobody")]

    def queryset(self, request: Any, queryset: Any) -> Any:
        conditions = {"me": Q(owner=request.user.pk), "nobody": Q(owner=None)}
        return queryset.filter(conditions.get(self.value() or "", Q()))


def format_age(case: Case) -> str:
    """Return how long the customer has waited, or did wait."""
    return timesince(case.created_at, case.answered_at or timezone.now(), depth=1)


def _format_owner(case: Case) -> str:
    return case.owner.get_username() if case.owner else "Nobody"


def _render_case_status(case: Case) -> str:
    return render_status(case.status.label.capitalize())


@admin.register(Case)
class CaseAdmin(ReadOnlyAdmin):
    introduction = "Unanswered cases come first, starting with the one that has waited longest."
    list_display = [
        build_column("Case", str),
        build_column("From", lambda case: render_link(case.user)),
        build_column("Age", format_age),
        build_column("Owner", _format_owner),
        build_column("Status", _render_case_status),
    ]
    list_filter = [
        build_record_filter("from", "user", Customer),
        build_state_filter(
            unanswered=("Unanswered", lambda: IS_UNANSWERED),
            answered=("Answered", lambda: ~IS_UNANSWERED),
        ),
        OwnerFilter,
    ]
    list_prefetch_related = ["user", "owner"]
    logged_facts = ["Status", "Owner"]
    ordering = [F("answered_at").desc(nulls_first=True), "created_at"]
    actions_detail = ["assign_case", "answer_case"]

    def list_facts(self, case: Case) -> Facts:
        facts: Facts = {
            "Status": _render_case_status(case),
            "Owner": _format_owner(case),
            "Age": format_age(case),
            "Opened": format_time(case.created_at),
            "From": render_link(case.user),
            "Phone": format_phone(case.user.phone),
            "Language": case.user.get_language_display(),
            "About": render_link(find_record_by_id(case.subject_id)),
        }
        if case.statement_line:
            facts["Statement"] = render_link(case.statement_line.statement)
        if case.activity_entry:
            facts["Receipt"] = render_message(build_summary(case.activity_entry))
        facts["Report"] = render_message(case.description or ERASED_TEXT)
        if case.answered_at:
            facts["Answer"] = render_message(case.answer or ERASED_TEXT)
        return facts

    @Operation(
        title="Assign case",
        icon="assignment_ind",
        permission=WORK_CASES,
        explanation="Unless their account is deleted, the customer sees that someone is looking "
        "into it.",
        form_class=AssignmentForm,
        is_available=lambda case: case.answered_at is None,
        url_path="assign",
    )
    def assign_case(self, request: Any, case: Case, values: dict[str, Any]) -> str:
        owner = values["owner"] or request.user
        assign_case(case.id, operator_id=owner.pk)
        return f"The case is assigned to {owner.username}."

    @Operation(
        title="Send answer",
        icon="reply",
        permission=WORK_CASES,
        explanation="The case closes. Unless their account is deleted, the customer gets the "
        "answer in the app and by SMS. It moves no litres or money: first put the record right on "
        "its own page.",
        form_class=AnswerForm,
        is_available=lambda case: case.answered_at is None,
        url_path="answer",
    )
    def answer_case(self, request: Any, case: Case, values: dict[str, Any]) -> str:
        answer_case(case.id, operator_id=request.user.pk, answer=values["answer"])
        return "The case is answered."


def build_case_table(cases: Iterable[Case], list_url: str = "") -> Table:
    rows = [
        [render_link(case), format_age(case), _format_owner(case), _render_case_status(case)]
        for case in cases
    ]
    return Table("Cases", ["Case", "Age", "Owner", "Status"], rows, list_url=list_url)


def build_subject_case_table(subject: Any) -> Table:
    cases = Case.objects.filter(subject_id=subject.id).select_related("owner")
    return build_case_table(cases.order_by("-created_at"))

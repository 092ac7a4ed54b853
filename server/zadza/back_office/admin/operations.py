"""An operation is a button on a record's page that opens a form, calls a service and is logged."""

import hashlib
from collections.abc import Callable, Mapping
from dataclasses import dataclass
from functools import wraps
from typing import Any

from django import forms
from django.contrib import messages
from django.core.exceptions import PermissionDenied
from django.db import transaction
from django.http import HttpResponse
from django.shortcuts import redirect, render
from unfold.decorators import action
from unfold.widgets import UnfoldAdminTextareaWidget

from zadza.back_office.admin.form_values import format_labelled_values
from zadza.back_office.log import describe_changes, describe_values
from zadza.back_office.presentation import build_record_url
from zadza.common.errors import ConflictError, DomainError
from zadza.common.locks import lock_key

# Takes the admin, the request, the record and the form's values, and returns a success message.
Handler = Callable[[Any, Any, Any, dict[str, Any]], str]
# The hidden input that holds a hash of the facts that were shown beside the form.
OPENED_FACTS_INPUT = "opened-facts"
# These facts change often and affect no operation, so they do not make an open form outdated.
VOLATILE_FACTS = {"Age", "Credit", "Mailed", "Provider last asked", "Signed-in devices"}


class OperationForm(forms.Form):
    def __init__(self, *args: Any, record: Any, **kwargs: Any) -> None:
        super().__init__(*args, **kwargs)
        self.record = record

    def describe_values(self) -> str:
        """Return each value with its label, for the operator log."""
        return describe_values(format_labelled_values(self, self.cleaned_data))


class ReasonForm(OperationForm):
    reason = forms.CharField(
        max_length=500,
        help_text="It stays in the operator log, so leave out names and phone numbers.",
        widget=UnfoldAdminTextareaWidget({"rows": 3}),
    )


@dataclass(frozen=True)
class Operation:
    """Decorates a `Handler` method, whose name then goes in the admin's `actions_detail`."""

    title: str
    icon: str
    # A function chooses the permission for each record.
    permission: str | Callable[[Any], str]
    explanation: str
    form_class: type[OperationForm] = ReasonForm
    # Hides the button and refuses the form. The service still validates under its lock.
    is_available: Callable[[Any], bool] = lambda record: True
    # The last segment of the form's URL. It defaults to the method's name.
    url_path: str | None = None

    def __call__(self, handler: Handler) -> Any:
        @action(description=self.title, icon=self.icon, url_path=self.url_path)
        @wraps(handler)
        def view(model_admin: Any, request: Any, object_id: str) -> HttpResponse:
            return self._handle_request(handler, model_admin, request, object_id)

        view.operation = self
        return view

    def is_offered(self, request: Any, record: Any) -> bool:
        return self._is_permitted(request, record) and self.is_available(record)

    def _is_permitted(self, request: Any, record: Any) -> bool:
        permission = self.permission(record) if callable(self.permission) else self.permission
        return request.user.has_perm(permission)

    def _describe_unavailability(self) -> str:
        return f"Nothing was done: “{self.title}” no longer applies to this record."

    @transaction.atomic
    def _handle_request(
        self, handler: Handler, model_admin: Any, request: Any, object_id: str
    ) -> HttpResponse:
        if request.method == "POST":
            # A simultaneous operation must commit before the record is read and its facts compared.
            # A row lock would precede the user's lock, which the services take first.
            lock_key(f"operation:{model_admin.opts.db_table}:{object_id}")
        record = model_admin.get_object_or_404(request, object_id)
        if not self._is_permitted(request, record):
            raise PermissionDenied
        if request.method != "POST" and not self.is_available(record):
            messages.warning(request, self._describe_unavailability())
            return redirect(build_record_url(record))
        form = self.form_class(request.POST if request.method == "POST" else None, record=record)
        if form.is_valid():
            try:
                message = self._run_handler(handler, model_admin, request, form)
            except DomainError as error:
                form.add_error(None, error.message)
            else:
                messages.success(request, message)
                return redirect(build_record_url(record))
        facts = model_admin.list_facts(record)
        context = {
            **model_admin.admin_site.each_context(request),
            "opts": model_admin.opts,
            "subtitle": model_admin.get_record_title(record),
            "title": self.title,
            "explanation": self.explanation,
            "facts": facts,
            "form": form,
            "opened_facts": _hash_facts(facts),
            "cancel_url": build_record_url(record),
        }
        return render(request, "back_office/operation.html", context)

    @transaction.atomic
    def _run_handler(
        self, handler: Handler, model_admin: Any, request: Any, form: OperationForm
    ) -> str:
        record = form.record
        if not self.is_available(record):
            raise ConflictError("operation_unavailable", self._describe_unavailability())
        facts_hash = _hash_facts(model_admin.list_facts(record))
        if request.POST.get(OPENED_FACTS_INPUT, facts_hash) != facts_hash:
            raise ConflictError(
                "record_changed",
                "Nothing was done: this record changed while you had the form open. Check its "
                "details, and submit again if that is still right.",
            )
        old_facts = model_admin.format_logged_facts(record)
        message = handler(model_admin, request, record, form.cleaned_data)
        new_facts = model_admin.format_logged_facts(model_admin.get_object(request, record.pk))
        parts = [f"{self.title}.", form.describe_values(), describe_changes(old_facts, new_facts)]
        model_admin.log_change(request, record, " ".join(filter(None, parts)))
        return message


def _hash_facts(facts: Mapping[str, object]) -> str:
    texts = {label: str(value) for label, value in facts.items() if label not in VOLATILE_FACTS}
    return hashlib.sha256(repr(texts).encode()).hexdigest()

from collections.abc import Callable
from functools import partial, wraps
from typing import Any

from django.contrib import messages
from django.core.exceptions import PermissionDenied
from django.db import OperationalError, transaction
from django.http import Http404, HttpRequest, HttpResponseRedirect
from django.shortcuts import redirect
from django.template.response import TemplateResponse
from django.urls import URLPattern, path
from unfold.sites import UnfoldAdminSite

from zadza.back_office.access.views import set_up_operator
from zadza.back_office.log import log_sign_in_change
from zadza.back_office.reports.month_end_page import render_month_end
from zadza.back_office.search import render_search
from zadza.back_office.submissions import handle_submission_once
from zadza.common.errors import DomainError
from zadza.common.service_calls import ServiceBusyError


class BackOfficeSite(UnfoldAdminSite):
    index_title = "Dashboard"
    index_template = "back_office/dashboard.html"
    login_template = "back_office/login.html"
    password_change_template = "back_office/password_change.html"

    def has_permission(self, request: Any) -> bool:
        return super().has_permission(request) and request.user.is_verified()

    def extra_urls(self) -> list[URLPattern]:
        return [
            path("month-end/", self.admin_view(render_month_end), name="month_end"),
            path("setup/<int:operator_id>/<token>/", set_up_operator, name="setup"),
        ]

    def search(self, request: HttpRequest, extra_context: Any = None) -> Any:
        return render_search(request, self.each_context(request))

    def app_index(self, request: HttpRequest, app_label: str, extra_context: Any = None) -> Any:
        """The sidebar replaces Django's page for each app."""
        return redirect("admin:index")

    @transaction.atomic
    def password_change(self, request: HttpRequest, extra_context: Any = None) -> Any:
        response = super().password_change(request, extra_context)
        if isinstance(response, HttpResponseRedirect):
            log_sign_in_change(request.user, "Change password.")
        return response

    def password_change_done(self, request: HttpRequest, extra_context: Any = None) -> Any:
        messages.success(request, "Your password is changed.")
        return redirect("admin:index")

    def admin_view(self, view: Callable[..., Any], cacheable: bool = False) -> Any:
        """Show a refusal as a page of the back office, not as an API error."""

        @wraps(view)
        def handle_request(request: HttpRequest, *args: Any, **kwargs: Any) -> Any:
            if "%00" in request.get_full_path():
                text = "It has a NUL character, which no record can contain."
                return self._render_refusal(request, 400, "That address isn’t valid", text)
            try:
                return handle_submission_once(request, partial(view, request, *args, **kwargs))
            except PermissionDenied:
                text = "Ask an administrator if you need it."
                return self._render_refusal(request, 403, "Your role can’t do this", text)
            except Http404:
                text = "Check the address, or search for the record."
                return self._render_refusal(request, 404, "We couldn’t find that page", text)
            except (OperationalError, ServiceBusyError):
                text = "Another change or a slow service held this up. Go back and try again."
                return self._render_refusal(request, 503, "Zadza is busy", text)
            except DomainError as error:
                title = "Nothing was done"
                return self._render_refusal(request, error.status_code, title, error.message)

        return super().admin_view(handle_request, cacheable)

    def _render_refusal(
        self, request: HttpRequest, status: int, title: str, text: str
    ) -> TemplateResponse:
        context = {**self.each_context(request), "title": title, "text": text}
        return TemplateResponse(request, "back_office/refusal.html", context, status=status)

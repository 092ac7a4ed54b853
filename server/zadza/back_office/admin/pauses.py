from typing import Any

from django.contrib import admin, messages
from django.contrib.auth import get_permission_codename
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect

from zadza.back_office.admin.base import BaseAdmin, Facts, build_column
from zadza.back_office.presentation import (
    build_list_url,
    build_record_url,
    format_time,
    render_anchor,
)
from zadza.purchases.models import PaymentMethodPause
from zadza.stations.models import SalesPause

RESUME_COLUMN = build_column(
    "Action", lambda pause: render_anchor(build_record_url(pause, "delete"), "Resume")
)


class PauseAdmin(BaseAdmin):
    """Adding the row pauses, and deleting it resumes."""

    delete_label = "Resume"
    delete_explanation = "Customers can choose it in the app again at once."
    list_display = [
        build_column("Pause", str),
        build_column("Since", lambda pause: format_time(pause.created_at)),
    ]
    ordering = ["-created_at"]

    def get_list_display(self, request: HttpRequest) -> list[Any]:
        can_resume = self.has_delete_permission(request)
        return [*self.list_display, *([RESUME_COLUMN] if can_resume else [])]

    def list_facts(self, pause: Any) -> Facts:
        return {"Pause": str(pause), "Since": format_time(pause.created_at)}

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: Any, obj: Any = None) -> bool:
        codename = get_permission_codename("delete", self.opts)
        return request.user.has_perm(f"{self.opts.app_label}.{codename}")

    def response_add(self, request: HttpRequest, pause: Any) -> HttpResponse:
        messages.success(request, f"{pause}.")
        return redirect(build_list_url(self.model))

    def response_delete(self, request: HttpRequest, *args: Any) -> HttpResponse:
        messages.success(request, "The pause has ended.")
        return redirect(build_list_url(self.model))


@admin.register(SalesPause)
class SalesPauseAdmin(PauseAdmin):
    add_label = "Pause a grade"
    empty_title = "No grade is paused"
    introduction = "Nobody can buy a paused grade. Its passes keep working."


@admin.register(PaymentMethodPause)
class PaymentMethodPauseAdmin(PauseAdmin):
    add_label = "Pause a method"
    empty_title = "No payment method is paused"
    introduction = "Nobody can start a purchase with a paused method. Started ones still finish."

from typing import Any

from django.contrib import admin
from django.contrib.auth import get_permission_codename
from django.http import HttpRequest

from zadza.back_office.admin.base import BaseAdmin, build_column
from zadza.back_office.presentation import format_time
from zadza.purchases.models import PaymentMethodPause
from zadza.stations.models import SalesPause


class PauseAdmin(BaseAdmin):
    """Adding the row pauses, and deleting it resumes."""

    list_before_template = "back_office/parts/introduction.html"
    list_display = [
        build_column("Pause", str),
        build_column("Since", lambda pause: format_time(pause.created_at)),
    ]
    ordering = ["-created_at"]

    def has_change_permission(self, request: HttpRequest, obj: Any = None) -> bool:
        return False

    def has_delete_permission(self, request: Any, obj: Any = None) -> bool:
        codename = get_permission_codename("delete", self.opts)
        return request.user.has_perm(f"{self.opts.app_label}.{codename}")


@admin.register(SalesPause)
class SalesPauseAdmin(PauseAdmin):
    introduction = (
        "Nobody can buy a paused grade, and its passes keep working. "
        "Delete the pause to sell the grade again."
    )


@admin.register(PaymentMethodPause)
class PaymentMethodPauseAdmin(PauseAdmin):
    introduction = (
        "Nobody can start a purchase with a paused method, and started ones still finish. "
        "Delete the pause to offer the method again."
    )

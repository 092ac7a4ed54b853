from base64 import b32encode
from textwrap import wrap
from typing import Any

import segno
from django.conf import settings
from django.contrib import admin, messages
from django.contrib.auth import login
from django.http import HttpRequest, HttpResponse
from django.shortcuts import redirect, render
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_protect

from zadza.back_office.access.forms import SetupForm
from zadza.back_office.access.operators import find_setup_device


@never_cache
@csrf_protect
def set_up_operator(request: HttpRequest, operator_id: int, token: str) -> HttpResponse:
    """The page of a setup link, where an operator chooses a password and enrols a phone."""
    device = find_setup_device(operator_id, token)
    if device is None:
        text = (
            "It was used, replaced or is more than a day old, or your access was turned off. "
            "Ask an administrator for another."
        )
        return _render_notice(request, 404, "This link no longer works", text)
    form = SetupForm(device, data=request.POST or None)
    if form.is_valid():
        operator = form.save()
        operator.otp_device = device
        login(request, operator, backend=settings.AUTHENTICATION_BACKENDS[-1])
        messages.success(request, "Your sign-in is ready.")
        return redirect("admin:index")
    context = {
        **admin.site.each_context(request),
        "title": "Set up your sign-in",
        "form": form,
        "qr_code": segno.make(device.config_url).svg_data_uri(scale=4, light="#fff"),
        "setup_key": " ".join(wrap(b32encode(device.bin_key).decode(), 4)),
    }
    return render(request, "back_office/setup.html", context)


def render_lockout(request: HttpRequest, *args: Any) -> HttpResponse:
    text = "Wait 15 minutes and try again, or ask an administrator to reset your sign-in."
    return _render_notice(request, 429, "Too many attempts", text)


def render_csrf_failure(request: HttpRequest, reason: str = "") -> HttpResponse:
    """Each sign-in replaces the CSRF token, which invalidates the forms in other tabs."""
    text = "Nothing was done. Open the page again, and check that your browser accepts cookies."
    return _render_notice(request, 403, "This form has expired", text)


def _render_notice(request: HttpRequest, status: int, title: str, text: str) -> HttpResponse:
    context = {**admin.site.each_context(request), "title": title, "text": text}
    return render(request, "back_office/notice.html", context, status=status)

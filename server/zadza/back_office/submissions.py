"""Applies a form once, however often the browser sends it."""

import hashlib
from collections.abc import Callable
from datetime import timedelta

from django.db import transaction
from django.http import HttpRequest, HttpResponse, HttpResponseRedirect
from django.urls import reverse
from django.utils import timezone

from zadza.back_office.models import FormSubmission

RETENTION_PERIOD = timedelta(days=1)


def handle_submission_once(
    request: HttpRequest, get_response: Callable[[], HttpResponse]
) -> HttpResponse:
    """Redirect a repeated submission to where the first one led.

    Django masks the CSRF token anew for each page, so equal bodies come from one copy of a form.
    A concurrent duplicate waits on the primary key until the first has committed.
    """
    is_search = request.path == reverse("admin:search")
    if is_search or "csrfmiddlewaretoken" not in request.POST:
        return get_response()
    request_hash = hashlib.sha256(f"{request.path}?{request.POST.urlencode()}".encode()).hexdigest()
    with transaction.atomic():
        submission, is_new = FormSubmission.objects.get_or_create(request_hash=request_hash)
        if not is_new:
            return HttpResponseRedirect(submission.redirect_url)
        response = get_response()
        if isinstance(response, HttpResponseRedirect):
            submission.redirect_url = response.url
            submission.save(update_fields=["redirect_url"])
        else:
            # The form is shown again with its errors, and can be submitted again.
            submission.delete()
    return response


def delete_old_submissions() -> None:
    FormSubmission.objects.filter(created_at__lt=timezone.now() - RETENTION_PERIOD).delete()

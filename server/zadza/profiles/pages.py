"""Public web pages: account deletion without the app, and the link that stops a change.

They read no cookie, so they need no CSRF token: the SMS code or the link is the credential.
"""

from contextlib import suppress
from math import ceil
from typing import Any

from django.conf import settings
from django.db import transaction
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods

from zadza.accounts.models import CodePurpose, User
from zadza.accounts.one_time_codes import check_code, consume_code, is_used_code, send_code
from zadza.accounts.serializers import parse_one_time_code
from zadza.common.choices import Language
from zadza.common.errors import ConflictError, DomainError, RateLimitError
from zadza.common.localization import LocalizedText
from zadza.common.phones import PHONE_ENDING_LENGTH, parse_phone
from zadza.common.rate_limits import get_client_address
from zadza.profiles import page_texts
from zadza.profiles.models import ChangeKind, ChangeStatus, ScheduledChange
from zadza.profiles.scheduled_changes import format_due_time, schedule_deletion, stop_change
from zadza.transfers.claim_page_texts import LANGUAGE_NAMES

CONTENT_SECURITY_POLICY = (
    "default-src 'none'; img-src 'self'; style-src 'self'; font-src 'self'; form-action 'self'"
)


@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
@never_cache
def handle_deletion_page(request: HttpRequest) -> HttpResponse:
    language = _choose_language(request, Language.ENGLISH)
    context: dict[str, Any] = {
        "phone": request.POST.get("phone", ""),
        "asks_for_code": "code" in request.POST,
    }
    try:
        if context["asks_for_code"]:
            change = _request_deletion(_read_phone(request), _read_code(request))
            hint = page_texts.SCHEDULED_HINT.render(language)
            message = f"{_describe_change(change, language)} {hint}"
            context["notice"] = _build_notice(
                "clock", page_texts.SCHEDULED_TITLE, message, language
            )
        elif request.method == "POST":
            _send_deletion_code(request, language)
            context["asks_for_code"] = True
    except DomainError as error:
        context["error"] = _describe_error(error, language)
    return _render_page(request, "profiles/deletion.html", language, context)


@csrf_exempt
@require_http_methods(["GET", "HEAD", "POST"])
@never_cache
def handle_objection_page(request: HttpRequest, token: str) -> HttpResponse:
    """Only a POST objects, because messaging apps fetch links to draw their previews."""
    change = ScheduledChange.objects.filter(objection_token=token).first()
    language = _choose_language(request, change.user.language if change else Language.ENGLISH)
    if change and request.method == "POST":
        with suppress(ConflictError):
            stop_change(change, ChangeStatus.OBJECTED)
    context: dict[str, Any]
    if change is None or change.status == ChangeStatus.COMPLETED:
        message = page_texts.TOO_LATE_MESSAGE.render(language)
        context = {"notice": _build_notice("alert", page_texts.TOO_LATE_TITLE, message, language)}
    elif change.status == ChangeStatus.PENDING:
        context = {"description": _describe_change(change, language)}
    else:
        message = page_texts.STOPPED_MESSAGE.render(language)
        context = {"notice": _build_notice("check", page_texts.STOPPED_TITLE, message, language)}
    return _render_page(request, "profiles/objection.html", language, context)


def _read_phone(request: HttpRequest) -> str:
    try:
        return parse_phone(request.POST.get("phone", ""))
    except ValueError as error:
        raise DomainError("invalid_phone", str(error)) from None


def _send_deletion_code(request: HttpRequest, language: str) -> None:
    phone, address = _read_phone(request), get_client_address(request)
    try:
        send_code(CodePurpose.DELETION, phone, language=language, client_address=address)
    except RateLimitError as error:
        # The code of a moment ago still works.
        if error.code != "otp_resend_too_soon":
            raise


def _read_code(request: HttpRequest) -> str:
    try:
        return parse_one_time_code(request.POST["code"])
    except ValueError as error:
        raise DomainError("otp_incorrect", str(error)) from None


def _request_deletion(phone: str, code: str) -> ScheduledChange:
    """A second tap or a reload repeats the form, and gets the change that the first scheduled."""
    try:
        return _schedule_deletion_with_code(phone, code)
    except DomainError:
        change = ScheduledChange.objects.filter(
            old_phone=phone, kind=ChangeKind.DELETION, status=ChangeStatus.PENDING
        ).first()
        if change and is_used_code(CodePurpose.DELETION, phone, code):
            return change
        raise


def _schedule_deletion_with_code(phone: str, code: str) -> ScheduledChange:
    sms_code = check_code(CodePurpose.DELETION, phone, code)
    user = User.objects.filter(phone=phone).first()
    if user is None:
        raise DomainError("no_account", "That number has no Zadza account.")
    with transaction.atomic():
        change = schedule_deletion(user.id)
        consume_code(sms_code)
    return change


def _describe_change(change: ScheduledChange, language: str) -> str:
    return page_texts.PENDING_TEXTS[change.kind].render(
        language, time=format_due_time(change), ending=change.new_phone[-PHONE_ENDING_LENGTH:]
    )


def _describe_error(error: DomainError, language: str) -> str:
    if isinstance(error, RateLimitError):
        return page_texts.LIMIT_TEXT.render(language, minutes=ceil(error.retry_after_seconds / 60))
    text = page_texts.ERROR_TEXTS.get(error.code)
    return text.render(language) if text else error.message


def _build_notice(icon: str, title: LocalizedText, message: str, language: str) -> dict[str, str]:
    return {"icon": icon, "title": title.render(language), "message": message}


def _choose_language(request: HttpRequest, default: str) -> str:
    language = request.GET.get("language", "")
    return language if language in Language.values else default


def _render_page(
    request: HttpRequest, template_name: str, language: str, context: dict[str, Any]
) -> HttpResponse:
    page_context = {
        "language": language,
        "language_names": LANGUAGE_NAMES,
        "texts": {key: text.render(language) for key, text in page_texts.PAGE_TEXTS.items()},
        "contacts": settings.SUPPORT_CONTACTS,
    }
    response = render(request, template_name, page_context | context)
    response["Content-Security-Policy"] = CONTENT_SECURITY_POLICY
    return response

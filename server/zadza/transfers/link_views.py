"""The web page behind a claim link, and the files by which phones open the link in the app."""

from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.utils import timezone
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from zadza.common.choices import Language
from zadza.common.quantities import format_litres
from zadza.transfers import claim_page_texts
from zadza.transfers.models import Transfer, TransferStatus
from zadza.transfers.selectors import find_transfer

# The page's address is a secret, so nothing may pass it to another site or a search engine.
CLAIM_PAGE_HEADERS = {
    "Content-Security-Policy": (
        "default-src 'none'; img-src 'self'; style-src 'self'; font-src 'self'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow",
}
ANDROID_RELATIONS = [
    "delegate_permission/common.get_login_creds",
    "delegate_permission/common.handle_all_urls",
]


@require_safe
@never_cache
def show_claim_page(request: HttpRequest, token: str) -> HttpResponse:
    transfer = find_transfer(token)
    language = _choose_language(request, transfer)
    context = {
        "language": language,
        "language_names": claim_page_texts.LANGUAGE_NAMES,
        "texts": {key: text.render(language) for key, text in claim_page_texts.PAGE_TEXTS.items()},
        "app_url": f"{settings.APP_SCHEME}://claim/{transfer.claim_token}" if transfer else "",
        "public_url": settings.PUBLIC_URL,
        "play_store_url": settings.PLAY_STORE_URL,
        "app_store_url": settings.APP_STORE_URL,
        **_build_transfer_context(transfer, language),
    }
    response = render(request, "transfers/claim.html", context, status=200 if transfer else 404)
    for name, value in CLAIM_PAGE_HEADERS.items():
        response[name] = value
    return response


@require_safe
def show_android_association(request: HttpRequest) -> JsonResponse:
    target = {
        "namespace": "android_app",
        "package_name": settings.ANDROID_PACKAGE_NAME,
        "sha256_cert_fingerprints": settings.ANDROID_CERTIFICATE_FINGERPRINTS,
    }
    return JsonResponse([{"relation": ANDROID_RELATIONS, "target": target}], safe=False)


@require_safe
def show_apple_association(request: HttpRequest) -> JsonResponse:
    team_id = settings.APPLE_TEAM_ID
    app_ids = [f"{team_id}.{settings.IOS_BUNDLE_ID}"] if team_id else []
    return JsonResponse(
        {
            "applinks": {"details": [{"appIDs": app_ids, "components": [{"/": "/claim/*"}]}]},
            "webcredentials": {"apps": app_ids},
        }
    )


def _choose_language(request: HttpRequest, transfer: Transfer | None) -> str:
    requested_language = request.GET.get("language", "")
    if requested_language in Language.values:
        return requested_language
    return (transfer.language or transfer.sender.language) if transfer else Language.ENGLISH


def _build_transfer_context(transfer: Transfer | None, language: str) -> dict[str, Any]:
    if transfer is None:
        return {"notice": _render_notice(claim_page_texts.UNKNOWN_LINK_NOTICE, language)}
    status = transfer.current_status
    if status == TransferStatus.PENDING:
        return {"offer": _render_offer(transfer, language)}
    notice = claim_page_texts.NOTICES_BY_STATUS[status]
    return {"status": status, "notice": _render_notice(notice, language)}


def _render_notice(notice: claim_page_texts.Notice, language: str) -> dict[str, str]:
    return {
        "icon": notice.icon,
        "title": notice.title.render(language),
        "message": notice.message.render(language),
    }


def _render_offer(transfer: Transfer, language: str) -> dict[str, Any]:
    values = {
        "name": transfer.sender.display_name or claim_page_texts.UNNAMED_SENDER.render(language),
        "litres": format_litres(transfer.litres),
        "grade": transfer.fuel_pass.get_grade_display(),
        "deadline": f"{timezone.localtime(transfer.expires_at):%d/%m/%Y %H:%M}",
        "phone_ending": transfer.to_phone_ending,
    }
    steps = claim_page_texts.ADDRESSED_STEPS if transfer.to_phone else claim_page_texts.LINK_STEPS
    return {
        "fuel_pass": transfer.fuel_pass,
        "litres": values["litres"],
        "steps": [step.render(language, **values) for step in steps],
        **{
            key: text.render(language, **values)
            for key, text in claim_page_texts.OFFER_TEXTS.items()
        },
    }

"""The web page behind a claim link, and the files by which phones open the link in the app."""

from typing import Any

from django.conf import settings
from django.http import HttpRequest, HttpResponse, JsonResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_safe

from zadza.common.quantities import format_litres
from zadza.transfers.models import Transfer
from zadza.transfers.selectors import find_transfer
from zadza.transfers.serializers import PresentedTransfer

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
    context = {
        "public_url": settings.PUBLIC_URL,
        "play_store_url": settings.PLAY_STORE_URL,
        "app_store_url": settings.APP_STORE_URL,
        **(_build_transfer_context(transfer) if transfer else {}),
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


def _build_transfer_context(transfer: Transfer) -> dict[str, Any]:
    return {
        "status": transfer.current_status,
        "sender_name": transfer.sender.display_name or "Someone",
        "litres": format_litres(transfer.litres),
        "grade": transfer.fuel_pass.grade,
        "grade_name": transfer.fuel_pass.get_grade_display(),
        "expires_at": transfer.expires_at,
        "to_phone_ending": PresentedTransfer(transfer, viewer=None).to_phone_ending,
        "app_url": f"{settings.APP_SCHEME}://claim/{transfer.claim_token}",
    }

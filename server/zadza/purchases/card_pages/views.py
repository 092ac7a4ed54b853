from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.shortcuts import render
from django.views.decorators.cache import never_cache
from django.views.decorators.http import require_GET

from zadza.common.choices import Language
from zadza.common.quantities import format_money
from zadza.purchases.card_pages.checkout import (
    build_app_url,
    build_page_url,
    find_card_purchase,
    finish_checkout,
)
from zadza.purchases.card_pages.texts import (
    FORM_TEXTS,
    FORM_TITLE,
    RESULT_TEXTS,
    WIDGET_ERRORS,
    WIDGET_LABELS,
    get_result_notice,
    render_texts,
)
from zadza.purchases.models import Purchase
from zadza.purchases.ordering.next_actions import ActionType, get_next_action
from zadza.purchases.providers.registry import get_card_provider


@never_cache
@require_GET
def show_card_form(request: HttpRequest, token: str) -> HttpResponse:
    purchase = find_card_purchase(token)
    if purchase is None or not _is_form_open(purchase):
        return _render_result(request, purchase, is_return=False)
    provider = get_card_provider()
    language = purchase.user.language
    context = {
        "purchase": purchase,
        "language": language,
        "title": FORM_TITLE.render(language, amount=format_money(purchase.charge_amount)),
        "texts": render_texts(FORM_TEXTS, language),
        "widget_options": {
            "style": "plain",
            "labels": render_texts(WIDGET_LABELS, language),
            "errorMessages": render_texts(WIDGET_ERRORS, language),
        },
        "brands": provider.brands,
        "widget_url": provider.build_widget_url(purchase.provider_session["checkout_id"]),
        "integrity": purchase.provider_session["integrity"],
        "return_url": build_page_url("card-return", purchase),
    }
    return render(request, "purchases/card_form.html", context)


@never_cache
@require_GET
def receive_card_return(request: HttpRequest, token: str) -> HttpResponse:
    """The `resourcePath` parameter is untrusted, so the stored checkout id is read instead."""
    purchase = find_card_purchase(token)
    return _render_result(request, finish_checkout(purchase) if purchase else None, is_return=True)


def _is_form_open(purchase: Purchase) -> bool:
    next_action = get_next_action(purchase)
    return next_action is not None and next_action.type == ActionType.OPEN_CARD_FORM


def _render_result(
    request: HttpRequest, purchase: Purchase | None, *, is_return: bool
) -> HttpResponse:
    language = purchase.user.language if purchase else Language.ENGLISH
    notice = get_result_notice(purchase, is_return=is_return)
    context = {
        "purchase": purchase,
        "language": language,
        "icon": notice.icon,
        "title": notice.title.render(language),
        "message": notice.message.render(language),
        "texts": render_texts(RESULT_TEXTS, language),
        "app_url": build_app_url(purchase) if purchase else f"{settings.APP_SCHEME}://",
    }
    return render(request, "purchases/card_result.html", context, status=200 if purchase else 404)

from django.http import HttpRequest, HttpResponse
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_POST

from zadza.purchases.providers.base import InvalidCallbackError
from zadza.purchases.providers.registry import list_configured_methods
from zadza.purchases.reconciliation.callbacks import handle_callback


@csrf_exempt
@require_POST
def receive_callback(request: HttpRequest, method: str) -> HttpResponse:
    if method not in list_configured_methods():
        return HttpResponse(status=404)
    try:
        handle_callback(method=method, body=request.body, headers=request.headers)
    except InvalidCallbackError:
        return HttpResponse(status=400)
    return HttpResponse()

from django.conf import settings
from django.http import HttpRequest, HttpResponse
from django.utils.module_loading import import_string

from zadza.common.middleware import Handler


def route_back_office(get_response: Handler) -> Handler:
    """Run `BACK_OFFICE_MIDDLEWARE` for the back office's paths only, to keep the API fast."""
    prefixes = (settings.BACK_OFFICE_PATH, settings.STATIC_URL)
    get_back_office_response = get_response
    for name in reversed(settings.BACK_OFFICE_MIDDLEWARE):
        get_back_office_response = import_string(name)(get_back_office_response)

    def handle_request(request: HttpRequest) -> HttpResponse:
        if request.path_info.startswith(prefixes):
            return get_back_office_response(request)
        return get_response(request)

    return handle_request

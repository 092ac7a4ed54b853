import httpx
from rest_framework.request import Request
from rest_framework.response import Response

from dev.fake_services.address import FAKE_SERVICES_URL
from zadza.common.views import PublicApiView


class CredentialView(PublicApiView):
    def get(self, request: Request) -> Response:
        """Forward to the fake identity provider, whose address the preview does not know."""
        url = f"{FAKE_SERVICES_URL}/identity/credentials"
        return Response(httpx.get(url, params=request.query_params.dict(), trust_env=False).json())

from typing import cast

from rest_framework.permissions import SAFE_METHODS, BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from zadza.accounts.models import Session
from zadza.accounts.restrictions import require_unrestricted_session


class IsUnrestrictedOrReadOnly(BasePermission):
    """List it after `IsAuthenticated`. It raises its own error, which carries the end time."""

    def has_permission(self, request: Request, view: APIView) -> bool:
        if request.method not in SAFE_METHODS:
            require_unrestricted_session(cast(Session, request.auth).id)
        return True


UNRESTRICTED_PERMISSIONS = [IsAuthenticated, IsUnrestrictedOrReadOnly]

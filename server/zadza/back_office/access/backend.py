from typing import Any

import django_otp
from django.contrib.auth.backends import ModelBackend
from django.http import HttpRequest

from zadza.back_office.access.roles import ROLE_PERMISSIONS


class OperatorBackend(ModelBackend):
    """Checks both factors together, so a failure of either looks the same and counts once."""

    def authenticate(
        self,
        request: HttpRequest | None,
        username: str | None = None,
        password: str | None = None,
        **credentials: Any,
    ) -> Any:
        operator: Any = super().authenticate(request, username, password)
        if operator is None:
            return None
        device = operator.totpdevice_set.filter(confirmed=True).first()
        token = credentials.get("otp_token")
        # django-otp stores `otp_device` in the session at login.
        operator.otp_device = device and django_otp.verify_token(
            operator, device.persistent_id, token
        )
        return operator if operator.otp_device else None

    def get_group_permissions(self, user_obj: Any, obj: Any = None) -> set[str]:
        roles = user_obj.groups.values_list("name", flat=True)
        return {permission for role in roles for permission in ROLE_PERMISSIONS.get(role, ())}

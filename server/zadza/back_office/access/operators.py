from collections.abc import Collection

from axes.utils import reset as reset_failed_attempts
from django.conf import settings
from django.contrib.auth.models import Group, User
from django.contrib.auth.tokens import default_token_generator
from django.db import transaction
from django.urls import reverse
from django_otp.plugins.otp_totp.models import TOTPDevice

from zadza.back_office.access.roles import ADMINISTRATOR, ROLE_PERMISSIONS


def list_roles(operator: User) -> list[str]:
    roles = sorted(group.name for group in operator.groups.all())
    return [*roles, ADMINISTRATOR] if operator.is_superuser else roles


@transaction.atomic
def assign_roles(operator: User, roles: Collection[str]) -> None:
    operator.is_staff = True
    operator.is_superuser = ADMINISTRATOR in roles
    operator.save(update_fields=["is_staff", "is_superuser"])
    operator.groups.set(
        Group.objects.get_or_create(name=role)[0] for role in roles if role in ROLE_PERMISSIONS
    )


@transaction.atomic
def start_setup(operator: User) -> str:
    """Void the operator's password, authenticator, sessions and links, and return a new link."""
    operator.set_unusable_password()
    operator.save(update_fields=["password"])
    TOTPDevice.objects.filter(user=operator).delete()
    TOTPDevice.objects.create(user=operator, name="Authenticator", confirmed=False)
    reset_failed_attempts(username=operator.username)
    token = default_token_generator.make_token(operator)
    return settings.PUBLIC_URL + reverse("admin:setup", args=[operator.pk, token])


def find_setup_device(operator_id: int, token: str) -> TOTPDevice | None:
    """Return the unconfirmed authenticator of a setup link that is still valid."""
    devices = TOTPDevice.objects.filter(confirmed=False, user__is_active=True)
    device = devices.filter(user_id=operator_id).first()
    return device if device and default_token_generator.check_token(device.user, token) else None

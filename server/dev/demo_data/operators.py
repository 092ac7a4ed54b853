from django.contrib.auth.models import User
from django_otp.oath import totp
from django_otp.plugins.otp_totp.models import TOTPDevice

from zadza.back_office.access.operators import assign_roles
from zadza.back_office.access.roles import ADMINISTRATOR, FINANCE, SUPPORT

DEMO_PASSWORD = "zadza-demo-password"
DEMO_ROLES = {"operator": ADMINISTRATOR, "support": SUPPORT, "finance": FINANCE}


def create_operators() -> None:
    for username, role in DEMO_ROLES.items():
        create_operator(username, role)


def create_operator(username: str, role: str) -> User:
    operator = User.objects.create_user(username, password=DEMO_PASSWORD)
    assign_roles(operator, [role])
    TOTPDevice.objects.create(user=operator, name="Authenticator")
    return operator


def issue_operator_code(username: str) -> str:
    """Return the operator's current code, and make it acceptable even if it was just used."""
    device = TOTPDevice.objects.get(user__username=username)
    device.last_t = -1
    device.throttle_reset()
    return f"{totp(device.bin_key):06d}"

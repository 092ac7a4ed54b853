"""Stands in for an owner's phone."""

from decimal import Decimal

from django.utils import timezone
from nacl.signing import SigningKey

from zadza.accounts.models import Session
from zadza.passes.live_code_format import encode_live_code
from zadza.passes.models import DeviceKey, FuelPass
from zadza.passes.offline_tokens import issue_offline_tokens


class SimulatedPhone:
    """Adds its own device key to a session, beside any that the session's real phone has."""

    def __init__(self, session: Session) -> None:
        self.session = session
        self.private_key = SigningKey.generate()
        self.public_key = bytes(self.private_key.verify_key)
        DeviceKey.objects.create(
            session=session, owner_id=session.user_id, public_key=self.public_key
        )

    def fetch_token(self, fuel_pass: FuelPass) -> str:
        current_pass = FuelPass.objects.get(id=fuel_pass.id)
        return issue_offline_tokens(self.session, [current_pass], self.public_key)[
            fuel_pass.id
        ].text

    def show_code(self, token: str, *, limit: Decimal | None = None) -> str:
        return encode_live_code(
            token, shown_at=timezone.now(), limit=limit, device_private_key=self.private_key
        )


def issue_live_code(session: Session, fuel_pass: FuelPass, *, limit: Decimal | None = None) -> str:
    phone = SimulatedPhone(session)
    return phone.show_code(phone.fetch_token(fuel_pass), limit=limit)

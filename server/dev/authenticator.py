"""A software WebAuthn authenticator with one ES256 credential."""

import json
import secrets
from hashlib import sha256
from typing import Any

import cbor2
from cryptography.hazmat.primitives import hashes
from cryptography.hazmat.primitives.asymmetric import ec
from webauthn.helpers import bytes_to_base64url

USER_PRESENT = 0x01
USER_VERIFIED = 0x04
HAS_CREDENTIAL_DATA = 0x40


class Authenticator:
    def __init__(self, origin: str) -> None:
        self.private_key = ec.generate_private_key(ec.SECP256R1())
        self.credential_id = secrets.token_bytes(16)
        self.origin = origin
        self.flags = USER_PRESENT | USER_VERIFIED

    def create_credential(self, options: dict[str, Any]) -> dict[str, Any]:
        point = self.private_key.public_key().public_numbers()
        cose_key = {1: 2, 3: -7, -1: 1, -2: point.x.to_bytes(32), -3: point.y.to_bytes(32)}
        data = b"".join(
            [
                build_authenticator_data(options["rp"]["id"], self.flags | HAS_CREDENTIAL_DATA),
                bytes(16),
                len(self.credential_id).to_bytes(2),
                self.credential_id,
                cbor2.dumps(cose_key),
            ]
        )
        return self.build_credential(
            clientDataJSON=self.build_client_data("webauthn.create", options),
            attestationObject=cbor2.dumps({"fmt": "none", "attStmt": {}, "authData": data}),
        )

    def get_assertion(self, options: dict[str, Any]) -> dict[str, Any]:
        data = build_authenticator_data(options["rpId"], self.flags)
        client_data = self.build_client_data("webauthn.get", options)
        message = data + sha256(client_data).digest()
        return self.build_credential(
            clientDataJSON=client_data,
            authenticatorData=data,
            signature=self.private_key.sign(message, ec.ECDSA(hashes.SHA256())),
        )

    def build_client_data(self, ceremony: str, options: dict[str, Any]) -> bytes:
        data = {"type": ceremony, "challenge": options["challenge"], "origin": self.origin}
        return json.dumps(data).encode()

    def build_credential(self, **response: bytes) -> dict[str, Any]:
        return {
            "id": bytes_to_base64url(self.credential_id),
            "rawId": bytes_to_base64url(self.credential_id),
            "type": "public-key",
            "response": {name: bytes_to_base64url(value) for name, value in response.items()},
        }


def build_authenticator_data(rp_id: str, flags: int) -> bytes:
    """The sign count stays 0, as it does for a passkey that syncs between phones."""
    return sha256(rp_id.encode()).digest() + bytes([flags]) + bytes(4)

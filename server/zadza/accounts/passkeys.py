from collections.abc import Iterator
from contextlib import contextmanager
from typing import Any

import webauthn
from django.conf import settings
from django.db import transaction
from django.utils import timezone
from webauthn import helpers
from webauthn.helpers.exceptions import WebAuthnException
from webauthn.helpers.structs import (
    AuthenticatorSelectionCriteria,
    PublicKeyCredentialDescriptor,
    ResidentKeyRequirement,
    UserVerificationRequirement,
)

from zadza.accounts.challenges import consume_challenge, issue_challenge
from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import ChallengePurpose, Passkey, User
from zadza.common.errors import ConflictError, DomainError, ForbiddenError

MAX_PASSKEY_COUNT = 10


def create_registration_options(user: User) -> dict[str, Any]:
    _require_passkey_capacity(user)
    challenge = issue_challenge(ChallengePurpose.PASSKEY_REGISTRATION, user=user)
    options = webauthn.generate_registration_options(
        rp_id=settings.PASSKEY_RP_ID,
        rp_name="Zadza",
        user_id=user.id.bytes,
        user_name=str(user.phone),
        user_display_name=str(user),
        challenge=bytes.fromhex(challenge),
        authenticator_selection=AuthenticatorSelectionCriteria(
            resident_key=ResidentKeyRequirement.REQUIRED,
            user_verification=UserVerificationRequirement.REQUIRED,
        ),
        exclude_credentials=[
            PublicKeyCredentialDescriptor(id=bytes(passkey.credential_id))
            for passkey in user.passkeys.filter(is_blocked=False)
        ],
    )
    return helpers.options_to_json_dict(options)


@transaction.atomic
def register_passkey(user: User, *, credential: dict[str, Any], label: str) -> Passkey:
    lock_existing_user(user.id)
    _require_passkey_capacity(user)
    with _translate_webauthn_errors():
        attestation = helpers.parse_registration_credential_json(credential)
        expectations = _consume_expectations(
            ChallengePurpose.PASSKEY_REGISTRATION, attestation.response.client_data_json, user
        )
        result = webauthn.verify_registration_response(credential=attestation, **expectations)
    passkey, is_new = Passkey.objects.get_or_create(
        credential_id=result.credential_id,
        defaults={
            "user": user,
            "label": label,
            "public_key": result.credential_public_key,
            "sign_count": result.sign_count,
        },
    )
    if not is_new:
        raise ConflictError("passkey_exists", "That passkey has been added already.")
    return passkey


def create_authentication_options() -> dict[str, Any]:
    """The options name no credential, so they reveal nothing about any account."""
    options = webauthn.generate_authentication_options(
        rp_id=settings.PASSKEY_RP_ID,
        challenge=bytes.fromhex(issue_challenge(ChallengePurpose.PASSKEY_SIGN_IN)),
        user_verification=UserVerificationRequirement.REQUIRED,
    )
    return helpers.options_to_json_dict(options)


def authenticate_passkey(credential: dict[str, Any]) -> User:
    with _translate_webauthn_errors():
        assertion = helpers.parse_authentication_credential_json(credential)
        expectations = _consume_expectations(
            ChallengePurpose.PASSKEY_SIGN_IN, assertion.response.client_data_json
        )
        passkeys = Passkey.objects.filter(credential_id=assertion.raw_id)
        passkey = passkeys.select_related("user").first()
        if passkey is None:
            raise DomainError("passkey_unknown", "No account has that passkey. Use a code.")
        result = webauthn.verify_authentication_response(
            credential=assertion,
            credential_public_key=bytes(passkey.public_key),
            credential_current_sign_count=passkey.sign_count,
            **expectations,
        )
    if passkey.is_blocked:
        raise ForbiddenError("passkey_blocked", "That passkey is blocked. Sign in with a code.")
    passkeys.update(sign_count=result.new_sign_count, last_used_at=timezone.now())
    return passkey.user


def require_own_passkey(user: User, credential: dict[str, Any]) -> None:
    if authenticate_passkey(credential) != user:
        raise ForbiddenError("passkey_of_other_account", "That passkey is for another account.")


def _consume_expectations(
    purpose: ChallengePurpose, client_data_json: bytes, user: User | None = None
) -> dict[str, Any]:
    """Consume the challenge that the client signed, and return the verification arguments."""
    challenge = helpers.parse_client_data_json(client_data_json).challenge
    consume_challenge(purpose, challenge.hex(), user=user)
    return {
        "expected_challenge": challenge,
        "expected_rp_id": settings.PASSKEY_RP_ID,
        "expected_origin": settings.PASSKEY_ORIGINS,
        "require_user_verification": True,
    }


def _require_passkey_capacity(user: User) -> None:
    if user.passkeys.count() >= MAX_PASSKEY_COUNT:
        raise ConflictError(
            "passkey_limit", f"You can have {MAX_PASSKEY_COUNT} passkeys. Remove one first."
        )


@contextmanager
def _translate_webauthn_errors() -> Iterator[None]:
    try:
        yield
    # The parsers raise built-in errors for malformed base64, JSON and CBOR.
    except (WebAuthnException, LookupError, TypeError, ValueError):
        raise DomainError("passkey_rejected", "We couldn’t confirm that passkey.") from None

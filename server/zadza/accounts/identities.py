"""The link between a provider's subject id and an account. Email addresses play no part."""

from dataclasses import asdict

from django.db import transaction
from django.db.models import QuerySet

from zadza.accounts.challenges import consume_challenge, issue_challenge
from zadza.accounts.locks import lock_existing_user
from zadza.accounts.models import ChallengePurpose, LinkedIdentity, User
from zadza.accounts.social_providers import VerifiedIdentity
from zadza.accounts.tasks import send_apple_revocation
from zadza.common.durable_tasks import enqueue_durable_task
from zadza.common.errors import ConflictError, ForbiddenError


def find_linked_user(identity: VerifiedIdentity) -> User | None:
    """Return the account of `identity`, and store its new refresh token if it has one."""
    links = LinkedIdentity.objects.filter(provider=identity.provider, subject=identity.subject)
    if links.filter(is_blocked=True).exists():
        raise ForbiddenError("identity_blocked", "That account is blocked. Sign in with a code.")
    if identity.refresh_token:
        links.update(refresh_token=identity.refresh_token)
    return User.objects.filter(identities__in=links).first()


def issue_identity_ticket(identity: VerifiedIdentity) -> str:
    """Hold an unlinked identity while its owner verifies a phone number."""
    return issue_challenge(ChallengePurpose.IDENTITY_TICKET, data=asdict(identity))


def redeem_identity_ticket(ticket: str) -> VerifiedIdentity:
    return VerifiedIdentity(**consume_challenge(ChallengePurpose.IDENTITY_TICKET, ticket))


@transaction.atomic
def link_identity(user: User, identity: VerifiedIdentity, *, idempotency_key: str = "") -> None:
    """Linking a blocked identity again unblocks it."""
    lock_existing_user(user.id)
    other_links = user.identities.filter(provider=identity.provider).exclude(
        subject=identity.subject
    )
    unlink_identities(other_links.filter(is_blocked=True))
    if other_links.exists():
        raise ConflictError(
            "provider_already_linked", "Another account from that service is linked already."
        )
    link, _ = LinkedIdentity.objects.get_or_create(
        provider=identity.provider,
        subject=identity.subject,
        defaults={"user": user, "refresh_token": identity.refresh_token},
    )
    if link.user_id != user.id:
        raise ConflictError("identity_in_use", "That account is linked to another Zadza number.")
    link.is_blocked = False
    link.idempotency_key = idempotency_key
    link.save(update_fields=["is_blocked", "idempotency_key"])


@transaction.atomic
def unlink_identities(links: QuerySet[LinkedIdentity]) -> None:
    for link in links.exclude(refresh_token=""):
        enqueue_durable_task(send_apple_revocation, link.refresh_token)
    links.delete()

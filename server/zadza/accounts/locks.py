from uuid import UUID

from zadza.accounts.models import User
from zadza.common.errors import ForbiddenError


def lock_users(*user_ids: UUID) -> dict[UUID, User]:
    """Lock users in primary-key order, and return their current rows.

    A transaction locks users first, then a purchase or transfer, then passes, then credit.
    Anything that can give a user a pass or a debt holds that user's lock.
    """
    users = User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True)
    return {user.id: user for user in users}


def lock_existing_user(user_id: UUID) -> User:
    """Lock the user of a request, whose account may have been deleted since it authenticated."""
    user = lock_users(user_id)[user_id]
    if user.is_deleted:
        raise ForbiddenError("account_deleted", "This account has been deleted.")
    return user

from uuid import UUID

from zadza.accounts.models import User


def lock_users(*user_ids: UUID) -> dict[UUID, User]:
    """Lock users in primary-key order, and return their current rows.

    A transaction locks users first, then a purchase or transfer, then passes, then credit.
    Anything that can give a user a pass or a debt holds that user's lock.
    """
    users = User.objects.filter(id__in=user_ids).order_by("id").select_for_update(no_key=True)
    return {user.id: user for user in users}

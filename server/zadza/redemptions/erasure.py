from django.db.models import ExpressionWrapper, F, JSONField, QuerySet, Value

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry
from zadza.redemptions.models import Redemption


def erase_fill_data(user: User) -> None:
    """Erase the user's pass labels, and their name on the receipts of customers they served."""
    user.passes.exclude(label="").update(label="")
    Redemption.objects.filter(owner=user).exclude(pass_label="").update(pass_label="")
    _delete_detail(user.activity.all(), "passLabel")
    served_ids = Redemption.objects.filter(attendant=user).values("id")
    _delete_detail(ActivityEntry.objects.filter(ref_id__in=served_ids), "attendantName")


def _delete_detail(entries: QuerySet[ActivityEntry], key: str) -> None:
    details_without_key = ExpressionWrapper(F("details") - Value(key), output_field=JSONField())
    entries.filter(details__has_key=key).update(details=details_without_key)

from zadza.accounts.models import User
from zadza.activity.models import ActivityEntry
from zadza.fleets.models import CodeMessage


def erase_fleet_data(user: User) -> None:
    """Erase the user's recipients and batches. Call it under the user's lock."""
    user.passes.exclude(driver_phone="").update(driver_phone="", driver_plate="")
    for entry in ActivityEntry.objects.filter(user=user, details__has_key="personName"):
        del entry.details["personName"]
        entry.save(update_fields=["details"])
    user.batches.all().delete()
    user.recipients.all().delete()
    CodeMessage.objects.filter(owner=user).delete()

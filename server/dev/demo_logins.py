"""Exempts the demo logins from restrictions, since many people and tests share them."""

from typing import Any

from django.db.models.signals import post_save
from django.dispatch import receiver

from zadza.accounts.devices import approve_session
from zadza.accounts.models import Restriction

DEMO_PHONES = {f"+26377100000{digit}" for digit in range(1, 10)}


@receiver(post_save, sender=Restriction)
def lift_demo_restriction(instance: Restriction, created: bool, **kwargs: Any) -> None:
    if created and instance.session_id and instance.user.phone in DEMO_PHONES:
        approve_session(instance.user_id, instance.session_id)

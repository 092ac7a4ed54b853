from decimal import Decimal
from uuid import uuid4

import factory

from zadza.activity.models import ActivityEntry, ActivityType
from zadza.common.choices import Grade


class EntryFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ActivityEntry

    type = ActivityType.REDEEM
    ref_id = factory.LazyFunction(uuid4)
    grade = Grade.UNLEADED
    litres = Decimal(8)
    details = factory.Dict({"stationName": "Avondale Service Station"})

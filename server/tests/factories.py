import factory

from dev.fixtures import assign_station, grant_pass
from zadza.accounts.models import User
from zadza.common.choices import Grade
from zadza.stations.models import Price, Station


class UserFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = User

    phone = factory.Sequence(lambda index: f"+263772{index:06d}")
    display_name = "Tariro Moyo"


class StationFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Station

    name = "Avondale Service Station"
    town = "Harare"
    address = "King George Rd"
    lat = -17.8008
    lng = 31.0379
    grades = Grade.values
    contact_email = "avondale@stations.example"


def create_attendant(station=None):
    return assign_station(UserFactory(), station or StationFactory())


def buy_pass(owner, litres=20, grade=Grade.UNLEADED):
    return grant_pass(owner, grade=grade, litres=litres)


def set_unleaded_price(price):
    Price.objects.create(grade=Grade.UNLEADED, price_per_litre=price)

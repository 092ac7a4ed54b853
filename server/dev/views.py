from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.demo_data.stations import get_demo_station
from dev.fixtures import assign_station, generate_phone, grant_credit, grant_pass
from dev.sms import list_messages
from zadza.accounts.models import User
from zadza.accounts.serializers import UserSerializer
from zadza.accounts.sessions import start_session
from zadza.common.choices import Grade
from zadza.common.quantities import ZERO
from zadza.common.serializers import ApiSerializer, MoneyField, PhoneField
from zadza.common.views import PublicApiView
from zadza.stations.attendants import create_invite


class SmsQuerySerializer(ApiSerializer):
    phone = PhoneField()


class PassOrderSerializer(ApiSerializer):
    grade = serializers.ChoiceField(Grade.choices)
    litres = serializers.IntegerField(min_value=1)


class NewUserSerializer(ApiSerializer):
    phone = PhoneField(default=generate_phone)
    display_name = serializers.CharField(default="", allow_blank=True)
    credit = MoneyField(default=ZERO)
    passes = PassOrderSerializer(many=True, default=list)
    attendant = serializers.BooleanField(default=False)


class SmsView(PublicApiView):
    def get(self, request: Request) -> Response:
        phone = self.validate_query(SmsQuerySerializer)["phone"]
        return Response([{"text": text} for text in list_messages(phone)])


class InviteView(PublicApiView):
    def post(self, request: Request) -> Response:
        return Response({"inviteCode": create_invite(get_demo_station()).code}, status=201)


class UserView(PublicApiView):
    def post(self, request: Request) -> Response:
        """Sign in an account, new unless `phone` has one, after giving it passes and credit."""
        data = self.validate_body(NewUserSerializer)
        user, _ = User.objects.get_or_create(
            phone=data["phone"], defaults={"display_name": data["display_name"]}
        )
        pass_ids = [grant_pass(user, **order).id for order in data["passes"]]
        grant_credit(user, data["credit"])
        if data["attendant"] and not user.station_id:
            assign_station(user, get_demo_station())
        body = {"token": start_session(user), "user": UserSerializer(user).data}
        return Response({**body, "passIds": pass_ids}, status=201)

from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.serializers import UserSerializer
from zadza.common.serializers import ApiSerializer
from zadza.stations.attendants import link_attendant


class LinkAttendantSerializer(ApiSerializer):
    invite_code = serializers.CharField(max_length=40)


class LinkAttendantView(UserApiView):
    @extend_schema(request=LinkAttendantSerializer, responses=UserSerializer)
    def post(self, request: Request) -> Response:
        data = self.validate_body(LinkAttendantSerializer)
        return Response(UserSerializer(link_attendant(user_id=self.user.id, **data)).data)

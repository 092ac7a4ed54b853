from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.demo_data.operators import DEMO_ROLES, issue_operator_code
from zadza.common.serializers import ApiSerializer
from zadza.common.views import PublicApiView


class OperatorQuerySerializer(ApiSerializer):
    username = serializers.ChoiceField(list(DEMO_ROLES), default="operator")


class OperatorCodeView(PublicApiView):
    def get(self, request: Request) -> Response:
        username = self.validate_query(OperatorQuerySerializer)["username"]
        return Response({"code": issue_operator_code(username)})

from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from dev.pass_codes import issue_live_code
from zadza.accounts.base_views import UserApiView
from zadza.common.quantities import MIN_LITRES
from zadza.common.serializers import ApiSerializer, LitresField
from zadza.passes.guards import require_usable
from zadza.passes.offline_tokens import issue_voucher_token
from zadza.passes.selectors import get_owned_pass


class PassCodeRequestSerializer(ApiSerializer):
    pass_id = serializers.UUIDField()
    limit_litres = LitresField(required=False, min_value=MIN_LITRES, max_value=1000)


class PassCodeView(UserApiView):
    def post(self, request: Request) -> Response:
        """Return a new, unused QR text, as this session's phone would show it now."""
        data = self.validate_body(PassCodeRequestSerializer)
        fuel_pass = get_owned_pass(self.user.id, data["pass_id"])
        require_usable(fuel_pass)
        if fuel_pass.is_assigned:
            return Response({"passCode": issue_voucher_token(fuel_pass).text})
        pass_code = issue_live_code(self.session, fuel_pass, limit=data.get("limit_litres"))
        return Response({"passCode": pass_code})

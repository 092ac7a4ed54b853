from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework import serializers
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.common.serializers import ApiModelSerializer, ApiSerializer
from zadza.purchases.deposits.services import get_deposit_reference, list_confirmed_deposits
from zadza.purchases.fields import EmptyAsNullField
from zadza.purchases.models import BankDeposit

RECENT_DEPOSIT_COUNT = 5


class BankAccountSerializer(ApiSerializer):
    bank_name = serializers.CharField()
    account_name = serializers.CharField()
    account_number = serializers.CharField()
    branch = EmptyAsNullField()
    swift_code = EmptyAsNullField()


class BankDepositSerializer(ApiModelSerializer):
    class Meta:
        model = BankDeposit
        fields = ["id", "amount", "bank_reference", "created_at"]


class BankTransferSerializer(ApiSerializer):
    account = BankAccountSerializer(allow_null=True, help_text="Null if Zadza takes no transfers.")
    reference = serializers.CharField(help_text="What the user quotes on a transfer.")
    recent_deposits = BankDepositSerializer(many=True)


class BankTransferView(UserApiView):
    @extend_schema(responses=BankTransferSerializer)
    def get(self, request: Request) -> Response:
        deposits = list_confirmed_deposits().filter(user_id=self.user.id).order_by("-created_at")
        details = {
            "account": settings.DEPOSIT_ACCOUNT,
            "reference": str(get_deposit_reference(self.user.id)),
            "recent_deposits": deposits[:RECENT_DEPOSIT_COUNT],
        }
        return Response(BankTransferSerializer(details).data)

from django.conf import settings
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.models import User
from zadza.accounts.restrictions import require_unrestricted_session
from zadza.common.idempotency import check_action_deadline, idempotent
from zadza.common.views import PublicApiView
from zadza.credits.services import get_credit_balance
from zadza.profiles.deletion import (
    delete_account,
    expire_overdue_purchases,
    list_blockers,
    list_unsettled_purchases,
)
from zadza.profiles.serializers import (
    DeleteAccountSerializer,
    DeletionCheckSerializer,
    ProfileSerializer,
    SupportContactsSerializer,
    UpdateProfileSerializer,
)
from zadza.transfers.selectors import list_incoming_transfers


class ProfileView(UserApiView):
    @extend_schema(responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(self.user, context={"request": request}).data)

    @extend_schema(request=UpdateProfileSerializer, responses=ProfileSerializer)
    @idempotent
    def patch(self, request: Request) -> Response:
        changes = self.validate_body(UpdateProfileSerializer)
        User.objects.filter(id=self.user.id, phone__isnull=False).update(**changes)
        self.user.refresh_from_db()
        return Response(ProfileSerializer(self.user, context={"request": request}).data)

    @extend_schema(parameters=[DeleteAccountSerializer], responses={204: None})
    def delete(self, request: Request) -> Response:
        """A repeat gets a 401 whose `details.reason` is `account_deleted`."""
        require_unrestricted_session(self.session.id)
        check_action_deadline(request)
        delete_account(self.user.id, **self.validate_query(DeleteAccountSerializer))
        return Response(status=204)


class DeletionCheckView(UserApiView):
    @extend_schema(responses=DeletionCheckSerializer)
    def get(self, request: Request) -> Response:
        expire_overdue_purchases(self.user.id)
        check = {
            "blockers": list_blockers(self.user.id),
            "incoming_transfers": list_incoming_transfers(self.user),
            "unsettled_purchases": list_unsettled_purchases(self.user.id),
            "credit_balance": get_credit_balance(self.user.id),
        }
        return Response(DeletionCheckSerializer(check).data)


class SupportView(PublicApiView):
    @extend_schema(responses=SupportContactsSerializer)
    def get(self, request: Request) -> Response:
        return Response(SupportContactsSerializer(settings.SUPPORT_CONTACTS).data)

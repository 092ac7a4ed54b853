from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from zadza.accounts.base_views import UserApiView
from zadza.accounts.models import User
from zadza.profiles.serializers import ProfileSerializer, UpdateProfileSerializer


class ProfileView(UserApiView):
    @extend_schema(responses=ProfileSerializer)
    def get(self, request: Request) -> Response:
        return Response(ProfileSerializer(self.user).data)

    @extend_schema(request=UpdateProfileSerializer, responses=ProfileSerializer)
    def patch(self, request: Request) -> Response:
        User.objects.filter(id=self.user.id).update(**self.validate_body(UpdateProfileSerializer))
        self.user.refresh_from_db()
        return Response(ProfileSerializer(self.user).data)

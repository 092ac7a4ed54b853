from typing import Any, cast

from rest_framework.permissions import BasePermission, IsAuthenticated
from rest_framework.request import Request
from rest_framework.views import APIView

from zadza.accounts.base_views import UserApiView
from zadza.accounts.models import User
from zadza.stations.models import Station


class IsAttendant(BasePermission):
    code = "not_attendant"
    message = "This account isn’t linked to a station."

    def has_permission(self, request: Request, view: APIView) -> bool:
        return cast(User, request.user).station is not None


class IsAtActiveStation(BasePermission):
    code = "station_inactive"
    message = "This station isn’t accepting Zadza passes."

    def has_permission(self, request: Request, view: APIView) -> bool:
        station = cast(User, request.user).station
        return station is not None and station.active


class AttendantApiView(UserApiView):
    """A route for an attendant of an active station, which is `self.station`."""

    permission_classes = [IsAuthenticated, IsAttendant, IsAtActiveStation]
    station: Station

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        self.station = cast(Station, self.user.station)

from typing import Any

from rest_framework.generics import get_object_or_404
from rest_framework.request import Request

from zadza.accounts.base_views import UserApiView
from zadza.accounts.permissions import UNRESTRICTED_PERMISSIONS
from zadza.stations.managers import list_managed_stations
from zadza.stations.models import Station


class ManagerApiView(UserApiView):
    """A route about `self.station`, which is a 404 for anyone but its managers."""

    permission_classes = UNRESTRICTED_PERMISSIONS
    station: Station

    def initial(self, request: Request, *args: Any, **kwargs: Any) -> None:
        super().initial(request, *args, **kwargs)
        stations = list_managed_stations(self.user.id)
        self.station = get_object_or_404(stations, id=kwargs["station_id"])

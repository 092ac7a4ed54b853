from django.urls import include, path

from config.health import report_health, report_readiness

urlpatterns = [
    path("", include("zadza.redemptions.urls")),
    path("", include("zadza.passes.urls")),
    path("", include("zadza.accounts.urls")),
    path("", include("zadza.activity.urls")),
    path("", include("zadza.fleets.urls")),
    path("", include("zadza.managers.urls")),
    path("", include("zadza.profiles.urls")),
    path("", include("zadza.purchases.urls")),
    path("", include("zadza.shifts.urls")),
    path("", include("zadza.stations.urls")),
    path("", include("zadza.support.urls")),
    path("", include("zadza.transfers.urls")),
    path("", include("zadza.back_office.urls")),
    path("health", report_health),
    path("ready", report_readiness),
]

handler404 = "zadza.common.error_handlers.handle_not_found"
handler500 = "zadza.common.error_handlers.handle_server_error"

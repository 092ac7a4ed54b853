from django.urls import include, path

from zadza.managers import sales_views, staff_views, statement_views, station_views

station_urlpatterns = [
    path("attendants/<uuid:attendant_id>", staff_views.AttendantDetailView.as_view()),
    path("held-fills", statement_views.HeldFillListView.as_view()),
    path("hours", station_views.HoursView.as_view()),
    path("invites", staff_views.InviteListView.as_view()),
    path("invites/<uuid:invite_id>", staff_views.InviteDetailView.as_view()),
    path("sales", sales_views.SalesView.as_view()),
    path("staff", staff_views.StaffView.as_view()),
    path("statement-lines/<int:line_id>/cases", statement_views.LineCaseView.as_view()),
    path("statements", statement_views.StatementListView.as_view()),
    path("statements/<uuid:statement_id>", statement_views.StatementDetailView.as_view()),
    path("statements/<uuid:statement_id>/lines", statement_views.LineListView.as_view()),
    path("stock", station_views.StockView.as_view()),
]

urlpatterns = [
    path("managed-stations", station_views.ManagedStationListView.as_view()),
    path("managed-stations/<uuid:station_id>/", include(station_urlpatterns)),
]

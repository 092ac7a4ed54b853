from django.urls import path

from zadza.stations import attendant_views, directory_views, price_views

urlpatterns = [
    path("attendant/leave", attendant_views.LeaveStationView.as_view()),
    path("attendant/link", attendant_views.LinkAttendantView.as_view()),
    path("attendant/stock", attendant_views.StockView.as_view()),
    path("prices", price_views.PriceListView.as_view()),
    path("prices/history", price_views.PriceHistoryView.as_view()),
    path("stations", directory_views.StationListView.as_view()),
    path("stations/changes", directory_views.StationChangesView.as_view()),
]

from django.urls import path

from zadza.redemptions import offline_data_views, views

urlpatterns = [
    path("redemptions", views.RedeemView.as_view()),
    path("redemptions/lookup", views.LookupView.as_view()),
    path("redemptions/sync", views.SyncView.as_view()),
    path("redemptions/<uuid:redemption_id>/reverse", views.ReverseView.as_view()),
    path("passes/<uuid:pass_id>/redemptions", views.PassRedemptionListView.as_view()),
    path("attendant/offline-settings", offline_data_views.OfflineSettingsView.as_view()),
    path("attendant/redemptions", views.ShiftRedemptionListView.as_view()),
    path("attendant/revocations", offline_data_views.RevocationListView.as_view()),
]

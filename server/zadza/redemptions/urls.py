from django.urls import path

from zadza.redemptions import offline_data_views, owner_views, pump_code_views, views

urlpatterns = [
    path("redemptions", views.RedeemView.as_view()),
    path("redemptions/lookup", views.LookupView.as_view()),
    path("redemptions/sync", views.SyncView.as_view()),
    path("redemptions/<uuid:redemption_id>/correct", views.CorrectView.as_view()),
    path("redemptions/<uuid:redemption_id>/reverse", views.ReverseView.as_view()),
    path("reservations/<uuid:redemption_id>", views.ReservationView.as_view()),
    path("passes/<uuid:pass_id>/movements", owner_views.MovementListView.as_view()),
    path("passes/<uuid:pass_id>/redemptions", owner_views.PassRedemptionListView.as_view()),
    path("pump-codes/<uuid:pump_code_id>", pump_code_views.PumpCodeView.as_view()),
    path("pump-codes/<uuid:pump_code_id>/offer", pump_code_views.OfferView.as_view()),
    path("attendant/offline-settings", offline_data_views.OfflineSettingsView.as_view()),
    path("attendant/pump-codes", pump_code_views.OwnPumpCodeListView.as_view()),
    path("attendant/pump-codes/<uuid:pump_code_id>", pump_code_views.OwnPumpCodeView.as_view()),
    path("attendant/redemptions", views.AttendantRedemptionListView.as_view()),
    path("attendant/revocations", offline_data_views.RevocationListView.as_view()),
]

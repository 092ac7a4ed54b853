from django.urls import path

from zadza.fleets import driver_views, import_views, views

urlpatterns = [
    path("fleet", views.FleetView.as_view()),
    path("recipients", views.RecipientListView.as_view()),
    path("recipients/import", import_views.ImportView.as_view()),
    path("recipients/import/preview", import_views.ImportPreviewView.as_view()),
    path("recipients/<uuid:recipient_id>", views.RecipientDetailView.as_view()),
    path("batches", views.BatchListView.as_view()),
    path("batches/preview", views.BatchPreviewView.as_view()),
    path("batches/<uuid:batch_id>", views.BatchDetailView.as_view()),
    path("drivers", driver_views.DriverListView.as_view()),
    path("drivers/statement", driver_views.DriverStatementView.as_view()),
    path("drivers/<uuid:recipient_id>", driver_views.DriverDetailView.as_view()),
    path(
        "drivers/<uuid:recipient_id>/redemptions", driver_views.DriverRedemptionListView.as_view()
    ),
    path("driver-passes/<uuid:pass_id>/resend-code", driver_views.ResendCodeView.as_view()),
    path("driver-passes/<uuid:pass_id>/revoke", driver_views.RevokeAssignmentView.as_view()),
]

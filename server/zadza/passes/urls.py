from django.urls import path

from zadza.passes import views

urlpatterns = [
    path("auth/device-key", views.DeviceKeyView.as_view()),
    path("passes", views.PassListView.as_view()),
    path("passes/changes", views.PassChangesView.as_view()),
    path("passes/merge", views.MergeView.as_view()),
    path("passes/<uuid:pass_id>", views.PassDetailView.as_view()),
    path("passes/<uuid:pass_id>/refund", views.RefundView.as_view()),
    path("passes/<uuid:pass_id>/replace-code", views.ReplaceCodeView.as_view()),
    path("passes/<uuid:pass_id>/split", views.SplitView.as_view()),
]

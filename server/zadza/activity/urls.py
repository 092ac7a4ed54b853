from django.urls import path

from zadza.activity import views

urlpatterns = [
    path("activity", views.ActivityListView.as_view()),
    path("activity/totals", views.TotalsView.as_view()),
    path("activity/<int:entry_id>", views.ActivityDetailView.as_view()),
    path("seller", views.SellerView.as_view()),
    path("statements", views.StatementRequestView.as_view()),
    path("statements/<uuid:statement_id>", views.StatementDetailView.as_view()),
    path("statements/<uuid:statement_id>/file", views.StatementFileView.as_view()),
]

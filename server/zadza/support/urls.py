from django.urls import path

from zadza.support import views

urlpatterns = [
    path("cases", views.CaseListView.as_view()),
    path("cases/<uuid:case_id>", views.CaseView.as_view()),
    path("payouts", views.PayoutListView.as_view()),
    path("payouts/<uuid:payout_id>/cancel", views.PayoutCancellationView.as_view()),
]

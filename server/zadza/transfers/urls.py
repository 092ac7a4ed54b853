from django.urls import path

from zadza.transfers import link_views, views

urlpatterns = [
    path("transfers", views.SendView.as_view()),
    path("transfers/incoming", views.IncomingListView.as_view()),
    path("transfers/outcomes", views.OutcomeListView.as_view()),
    path("transfers/outgoing", views.OutgoingListView.as_view()),
    path("transfers/<str:token>", views.TransferDetailView.as_view()),
    path("transfers/<str:token>/cancel", views.CancelView.as_view()),
    path("transfers/<str:token>/claim", views.ClaimView.as_view()),
    path("transfers/<str:token>/decline", views.DeclineView.as_view()),
    path("passes/<uuid:pass_id>/transfer", views.PassTransferView.as_view()),
    path("claim/<str:token>", link_views.show_claim_page),
    path(".well-known/apple-app-site-association", link_views.show_apple_association),
    path(".well-known/assetlinks.json", link_views.show_android_association),
]

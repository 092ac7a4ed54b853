from django.urls import path

from zadza.purchases import provider_views, saved_method_views, views

urlpatterns = [
    path("purchases", views.PurchaseCreateView.as_view()),
    path("purchases/methods", views.OfferedMethodListView.as_view()),
    path("purchases/pending", views.PendingPurchaseListView.as_view()),
    path("purchases/<uuid:purchase_id>", views.PurchaseDetailView.as_view()),
    path("purchases/<uuid:purchase_id>/cancel", views.CancelView.as_view()),
    path("purchases/<uuid:purchase_id>/otp", views.OtpView.as_view()),
    path("purchases/<uuid:purchase_id>/retry", views.RetryView.as_view()),
    path("payment-methods", saved_method_views.SavedMethodListView.as_view()),
    path(
        "payment-methods/<uuid:saved_method_id>", saved_method_views.SavedMethodDetailView.as_view()
    ),
    path(
        "payment-methods/<uuid:saved_method_id>/default",
        saved_method_views.DefaultMethodView.as_view(),
    ),
    path("callbacks/<str:method>", provider_views.receive_callback),
    path("card-payments/<str:token>", provider_views.show_card_form, name="card-form"),
    path(
        "card-payments/<str:token>/return", provider_views.receive_card_return, name="card-return"
    ),
]

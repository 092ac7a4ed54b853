from django.urls import path

from zadza.purchases.card_pages import views as card_page_views
from zadza.purchases.deposits.views import BankTransferView
from zadza.purchases.ordering import views
from zadza.purchases.reconciliation.views import receive_callback
from zadza.purchases.saved_methods import views as saved_method_views

urlpatterns = [
    path("purchases", views.PurchaseCreateView.as_view()),
    path("purchases/bulk", views.BulkOrderView.as_view()),
    path("purchases/defaults", views.BuyerDefaultsView.as_view()),
    path("purchases/methods", views.OfferedMethodListView.as_view()),
    path("purchases/pending", views.PendingPurchaseListView.as_view()),
    path("purchases/<uuid:purchase_id>", views.PurchaseDetailView.as_view()),
    path("purchases/<uuid:purchase_id>/cancel", views.CancelView.as_view()),
    path("purchases/<uuid:purchase_id>/check", views.CheckView.as_view()),
    path("purchases/<uuid:purchase_id>/otp", views.OtpView.as_view()),
    path("purchases/<uuid:purchase_id>/retry", views.RetryView.as_view()),
    path("bank-transfer", BankTransferView.as_view()),
    path("payment-methods", saved_method_views.SavedMethodListView.as_view()),
    path(
        "payment-methods/<uuid:saved_method_id>", saved_method_views.SavedMethodDetailView.as_view()
    ),
    path(
        "payment-methods/<uuid:saved_method_id>/default",
        saved_method_views.DefaultMethodView.as_view(),
    ),
    path("callbacks/<str:method>", receive_callback),
    path("card-payments/<str:token>", card_page_views.show_card_form, name="card-form"),
    path(
        "card-payments/<str:token>/return", card_page_views.receive_card_return, name="card-return"
    ),
]

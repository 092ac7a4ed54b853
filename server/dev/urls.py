from django.urls import path

from config import urls as production_urls
from dev import identity_views, views
from dev.operator_views import OperatorCodeView
from dev.pass_code_views import PassCodeView

urlpatterns = [
    *production_urls.urlpatterns,
    path("dev/identity-credentials", identity_views.CredentialView.as_view()),
    path("dev/invites", views.InviteView.as_view()),
    path("dev/operator-code", OperatorCodeView.as_view()),
    path("dev/pass-codes", PassCodeView.as_view()),
    path("dev/sms", views.SmsView.as_view()),
    path("dev/users", views.UserView.as_view()),
]

handler404 = production_urls.handler404
handler500 = production_urls.handler500

from django.urls import path

from zadza.accounts import views

urlpatterns = [
    path("auth/otp/request", views.SendCodeView.as_view()),
    path("auth/otp/verify", views.VerifyCodeView.as_view()),
    path("auth/sign-out", views.SignOutView.as_view()),
]

from django.urls import path

from zadza.profiles import views

urlpatterns = [
    path("me", views.ProfileView.as_view()),
    path("me/deletion-check", views.DeletionCheckView.as_view()),
    path("support", views.SupportView.as_view()),
]

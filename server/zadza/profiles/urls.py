from django.urls import path

from zadza.profiles import views

urlpatterns = [
    path("me", views.ProfileView.as_view()),
]

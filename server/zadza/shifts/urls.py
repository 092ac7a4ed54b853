from django.urls import path

from zadza.shifts import views

urlpatterns = [path("attendant/shifts/sync", views.ShiftSyncView.as_view())]

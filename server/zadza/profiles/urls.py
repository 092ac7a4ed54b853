from django.urls import path

from zadza.profiles import pages, security_views, views

urlpatterns = [
    path("auth/freeze", security_views.RevokedTokenFreezeView.as_view()),
    path("delete-account", pages.handle_deletion_page),
    path("me", views.ProfileView.as_view()),
    path("me/deletion-check", views.DeletionCheckView.as_view()),
    path("me/freeze", security_views.FreezeView.as_view()),
    path("me/number", security_views.NumberView.as_view()),
    path("me/number/codes", security_views.NumberCodeView.as_view()),
    path("me/scheduled-changes/<uuid:change_id>/object", security_views.ObjectionView.as_view()),
    path("stop/<slug:token>", pages.handle_objection_page, name="objection-page"),
    path("support", views.SupportView.as_view()),
]

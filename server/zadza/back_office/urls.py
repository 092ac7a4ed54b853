from django.conf import settings
from django.contrib import admin
from django.urls import path
from django.views.generic import RedirectView

urlpatterns = [
    path(settings.BACK_OFFICE_PATH.strip("/"), RedirectView.as_view(pattern_name="admin:index")),
    path(settings.BACK_OFFICE_PATH.lstrip("/"), admin.site.urls),
]

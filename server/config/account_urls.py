"""Routes of the admin site and of the apps that store users' data."""

from django.contrib import admin
from django.urls import path

urlpatterns = [
    path("admin/", admin.site.urls),
]

"""Routes of the admin site and of the apps that store users' data."""

from django.contrib import admin
from django.urls import include, path

admin.site.site_header = admin.site.site_title = "Tarnway admin"

urlpatterns = [
    path("admin/", admin.site.urls),
    path("api/v1/", include("accounts.urls")),
    path("api/v1/", include("photos.urls")),
    path("api/v1/", include("reviews.urls")),
    path("api/v1/", include("sync.urls")),
    path("", include("live_shares.urls")),
    path("", include("watches.urls")),
]

from django.urls import include, path

from common.views import check_health

urlpatterns = [
    path("api/v1/", include("search.urls")),
    path("api/v1/", include("places.urls")),
    path("api/v1/", include("offline.urls")),
    path("", include("hazards.urls")),
    path("", include("tiles.urls")),
    path("health/", check_health),
    path("", include("config.account_urls")),
]

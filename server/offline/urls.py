from django.urls import path

from offline import views

urlpatterns = [
    path("offline/estimate/", views.RegionEstimateView.as_view()),
    path("offline/manifest/", views.RegionManifestView.as_view()),
    path("offline/places/", views.PlaceBundlesView.as_view()),
    path("offline/place-index/", views.IndexChangesView.as_view()),
]

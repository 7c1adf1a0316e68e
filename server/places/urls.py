from django.urls import path

from places.views import DataSourceListView, PlaceView

urlpatterns = [
    path("data-sources/", DataSourceListView.as_view()),
    path("places/<slug:place_id>/", PlaceView.as_view()),
]

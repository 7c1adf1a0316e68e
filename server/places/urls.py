from django.urls import path

from places.views import PlaceView

urlpatterns = [path("places/<slug:place_id>/", PlaceView.as_view())]

from django.urls import path

from hazards import views

urlpatterns = [
    path("api/v1/places/<slug:place_id>/hazards/", views.PlaceHazardsView.as_view()),
    path("api/v1/places/<slug:place_id>/forecast/", views.PlaceForecastView.as_view()),
    path("api/v1/hazards/", views.HazardOverlayView.as_view()),
    path("api/v1/hazards/<int:hazard_id>/", views.HazardView.as_view()),
    path("api/v1/radar/", views.RadarLoopView.as_view()),
    path("map/radar/<int:timestamp>/<int:zoom>/<int:x>/<int:y>", views.serve_radar_tile),
]

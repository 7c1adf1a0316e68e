from django.urls import path

from watches import views

urlpatterns = [
    path("alerts/stop/<uuid:watch_id>/", views.stop_watch, name="stop-watch"),
    path("api/v1/campgrounds/<slug:place_id>/alternatives/", views.AlternativeListView.as_view()),
    path("api/v1/campgrounds/<slug:place_id>/availability/", views.AvailabilityView.as_view()),
    path("api/v1/notices/", views.NoticeListView.as_view()),
    path("api/v1/watch-states/", views.WatchStateListView.as_view()),
]

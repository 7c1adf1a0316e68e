from django.urls import path

from sync.record_views import build_record_route
from sync.resources import JSON_RESOURCES
from sync.views import ChangeListView, ExportView

urlpatterns = [
    path("account/export/", ExportView.as_view()),
    path("changes/", ChangeListView.as_view()),
    *(build_record_route(resource) for resource in JSON_RESOURCES),
]

from django.urls import path

from photos.views import PhotoFileView, PhotoRecordView
from sync.record_views import build_record_route
from sync.resources import PHOTO_RESOURCE

urlpatterns = [
    build_record_route(PHOTO_RESOURCE, PhotoRecordView),
    path("photo-files/<uuid:photo_id>/<slug:variant>/", PhotoFileView.as_view(), name="photo-file"),
]

"""Every kind of synced record. Routes, the pull and the export are derived from this list."""

from dataclasses import dataclass
from typing import Any, cast

from django.db.models import QuerySet
from rest_framework.serializers import ModelSerializer

from accounts.models import User
from accounts.serializers import ProfileSerializer
from bookmarks.serializers import BookmarkSerializer
from live_shares.serializers import CheckInSerializer, LiveShareSerializer
from photos.serializers import PhotoSerializer
from reviews.serializers import ReviewReportSerializer, ReviewSerializer
from sync.models import SyncedModel
from user_maps.serializers import MapFeatureSerializer, UserMapSerializer
from watches.serializers import WatchSerializer


@dataclass(frozen=True)
class Resource:
    path: str
    serializer_class: type[ModelSerializer[Any]]
    max_count_per_user: int
    methods: tuple[str, ...] = ("put", "patch", "delete")
    # The relations that `serializer_class` reads.
    related_fields: tuple[str, ...] = ()
    deferred_fields: tuple[str, ...] = ()
    # True where the id is a place's, so that a new record may follow a deleted one.
    is_id_reusable: bool = False

    @property
    def model(self) -> type[SyncedModel]:
        return cast(type[SyncedModel], self.serializer_class.Meta.model)

    @property
    def kind(self) -> str:
        return self.model.record_kind

    def filter_records(self, user: User) -> QuerySet[SyncedModel]:
        records = self.model._default_manager.filter(user=user).defer(*self.deferred_fields)
        # Without arguments, select_related would follow every relation.
        return records.select_related(*self.related_fields) if self.related_fields else records


PHOTO_RESOURCE = Resource(
    "photos",
    PhotoSerializer,
    max_count_per_user=2000,
    methods=("put", "delete"),
    related_fields=("review", "map_feature"),
)
JSON_RESOURCES = [
    Resource("profiles", ProfileSerializer, max_count_per_user=1, methods=("patch",)),
    Resource(
        "bookmarks",
        BookmarkSerializer,
        max_count_per_user=5000,
        methods=("put", "delete"),
        related_fields=("place__summary",),
        deferred_fields=("place__geometry", "place__summary__point", "place__summary__pin"),
        is_id_reusable=True,
    ),
    Resource("reviews", ReviewSerializer, max_count_per_user=5000, is_id_reusable=True),
    Resource("review-reports", ReviewReportSerializer, max_count_per_user=1000, methods=("put",)),
    Resource("user-maps", UserMapSerializer, max_count_per_user=500),
    Resource(
        "map-features",
        MapFeatureSerializer,
        max_count_per_user=20_000,
        related_fields=("user_map",),
    ),
    Resource(
        "watches",
        WatchSerializer,
        max_count_per_user=1000,
        methods=("put", "delete"),
        related_fields=("campground__place",),
    ),
    Resource("live-shares", LiveShareSerializer, max_count_per_user=200, methods=("put", "patch")),
    Resource(
        "check-ins",
        CheckInSerializer,
        max_count_per_user=200_000,
        methods=("put",),
        related_fields=("share",),
        deferred_fields=("share__planned_route",),
    ),
]
RESOURCES = [*JSON_RESOURCES, PHOTO_RESOURCE]

import re
from datetime import UTC, datetime, timedelta
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.serializers import BoundsField, RowListSerializer
from hazards.serializers import HazardReportSerializer
from offline.estimates import RegionEstimate
from offline.place_index import IndexChanges, IndexCursor
from places.serializers import PlaceSerializer
from search.serializers.results import PlaceSummarySerializer

MAX_BUNDLE_COUNT = 20
EPOCH = datetime.fromtimestamp(0, UTC)
MICROSECOND = timedelta(microseconds=1)


@extend_schema_field(str)
class IndexCursorField(serializers.Field[IndexCursor, str, str, Any]):
    def to_representation(self, value: IndexCursor) -> str:
        return f"{(value.indexed_at - EPOCH) // MICROSECOND}:{value.place_id}"

    def to_internal_value(self, data: str) -> IndexCursor:
        match = re.fullmatch(r"(\d{1,16}):([\w-]*)", data, re.ASCII)
        if match is None:
            raise serializers.ValidationError("Must be the cursor of a previous response.")
        return IndexCursor(EPOCH + int(match[1]) * MICROSECOND, match[2])


class IndexQuerySerializer(serializers.Serializer[Any]):
    cursor = IndexCursorField(required=False)


class IndexEntrySerializer(PlaceSummarySerializer):
    searchText = serializers.CharField(source="search_text")


class IndexChangesSerializer(serializers.Serializer[IndexChanges]):
    entries = RowListSerializer(child=IndexEntrySerializer())
    removedIds = serializers.ListField(child=serializers.CharField(), source="removed_ids")
    cursor = IndexCursorField()
    hasMore = serializers.BooleanField(source="has_more")


class RegionQuerySerializer(serializers.Serializer[Any]):
    bbox = BoundsField()


class RegionEstimateSerializer(serializers.Serializer[RegionEstimate]):
    name = serializers.CharField()
    tileBytesByZoom = serializers.ListField(
        child=serializers.IntegerField(), source="tile_bytes_by_zoom"
    )
    sharedBytes = serializers.IntegerField(source="shared_bytes")
    placeCount = serializers.IntegerField(source="place_count")
    placeBytes = serializers.IntegerField(source="place_bytes")


class RegionManifestSerializer(serializers.Serializer[Any]):
    placeIds = serializers.ListField(child=serializers.CharField())


class BundleQuerySerializer(serializers.Serializer[Any]):
    id = serializers.ListField(
        child=serializers.SlugField(), min_length=1, max_length=MAX_BUNDLE_COUNT
    )


class PlaceBundleSerializer(serializers.Serializer[Any]):
    place = PlaceSerializer()
    indexEntry = IndexEntrySerializer(allow_null=True)
    hazards = HazardReportSerializer()
    heroPicture = serializers.CharField(help_text="Base64 WebP; empty if there is none.")
    squarePicture = serializers.CharField(help_text="Base64 WebP; empty if there is none.")

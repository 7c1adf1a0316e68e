"""Serializer fields for records that phones write."""

from datetime import UTC, datetime
from typing import Any

import shapely
from django.contrib.gis.geos import GEOSGeometry
from django.db.models import QuerySet
from django.utils import timezone
from rest_framework import serializers
from shapely.geometry import shape

from common.geometry import convert_to_geos
from common.serializers import FiniteFloatField, GeometryField
from places.models import Place
from sync.models import MAX_RECORD_ID_LENGTH, SyncedModel

EARLIEST_EVENT_TIME = datetime(2000, 1, 1, tzinfo=UTC)
WORLD = shapely.box(-180, -90, 180, 90)
MIN_POSITION_COUNT_BY_TYPE = {"MultiLineString": 2, "Polygon": 4}


class EventTimeField(serializers.DateTimeField):
    """When something happened on a phone. A future time, from a wrong clock, becomes now."""

    def to_internal_value(self, value: Any) -> datetime:
        event_time = super().to_internal_value(value)
        if event_time < EARLIEST_EVENT_TIME:
            raise serializers.ValidationError("Check the date and time on your phone.")
        return min(event_time, timezone.now())


class ParentRecordField(serializers.CharField):
    """The id of another record of the same user."""

    def __init__(self, model: type[SyncedModel], missing_message: str, **kwargs: Any) -> None:
        super().__init__(max_length=MAX_RECORD_ID_LENGTH, **kwargs)
        self.model = model
        self.missing_message = missing_message

    def run_validation(self, *args: Any, **kwargs: Any) -> Any:
        record_id = super().run_validation(*args, **kwargs)
        if record_id is None:
            return None
        records: QuerySet[Any] = self.model._default_manager.filter(user=self.context["user"])
        record = records.filter(record_id=record_id).first()
        if record is None:
            raise serializers.ValidationError(self.missing_message)
        return record

    def to_representation(self, value: Any) -> str:
        return str(value.record_id)


class WritableGeometryField(GeometryField):
    """Reads and writes two-dimensional GeoJSON."""

    geometry_types: list[str]
    max_position_count: int

    def to_internal_value(self, data: Any) -> GEOSGeometry:
        if not isinstance(data, dict) or data.get("type") not in self.geometry_types:
            raise serializers.ValidationError(f"type must be one of {self.geometry_types}.")
        coordinates_field = self.build_coordinates_field(data["type"])
        coordinates = coordinates_field.run_validation(data.get("coordinates"))
        geometry = shape({"type": data["type"], "coordinates": coordinates})
        if shapely.count_coordinates(geometry) > self.max_position_count:
            raise serializers.ValidationError(f"Use at most {self.max_position_count} points.")
        if not WORLD.covers(geometry.envelope):
            raise serializers.ValidationError("Positions must be [longitude, latitude] in degrees.")
        if data["type"] == "Polygon" and not geometry.is_valid:
            raise serializers.ValidationError("An area’s edges can’t cross each other.")
        return convert_to_geos(geometry)

    def build_coordinates_field(self, geometry_type: str) -> serializers.ListField:
        position = serializers.ListField(child=FiniteFloatField(), min_length=2, max_length=2)
        if geometry_type == "Point":
            return position
        line = serializers.ListField(
            child=position, min_length=MIN_POSITION_COUNT_BY_TYPE[geometry_type]
        )
        return serializers.ListField(child=line, allow_empty=False)


def validate_place_id(place_id: str) -> str:
    if not Place.objects.filter(id=place_id).exists():
        raise serializers.ValidationError("We couldn’t find that place.")
    return place_id

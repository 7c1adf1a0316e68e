"""Serializer fields for records that phones write."""

from datetime import UTC, datetime
from typing import Any

import numpy as np
import shapely
from django.contrib.gis.geos import GEOSGeometry
from django.db.models import QuerySet
from django.utils import timezone
from numpy.typing import NDArray
from rest_framework import serializers

from common.geometry import convert_to_geos
from common.serializers import GeometryField
from places.models import Place
from sync.models import MAX_RECORD_ID_LENGTH, SyncedModel

EARLIEST_EVENT_TIME = datetime(2000, 1, 1, tzinfo=UTC)
MIN_LINE_POSITION_COUNT = 2
MIN_RING_POSITION_COUNT = 4
INVALID_POSITION_MESSAGE = "Positions must be [longitude, latitude] in degrees."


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
        coordinates = data.get("coordinates")
        if data["type"] == "Point":
            return convert_to_geos(shapely.Point(read_positions([coordinates])))
        if data["type"] == "MultiLineString":
            lines = self.read_lines(coordinates, MIN_LINE_POSITION_COUNT)
            return convert_to_geos(shapely.MultiLineString(lines))
        shell, *holes = self.read_lines(coordinates, MIN_RING_POSITION_COUNT)
        polygon = shapely.Polygon(shell, holes)
        if not polygon.is_valid:
            raise serializers.ValidationError("An area’s edges can’t cross each other.")
        return convert_to_geos(polygon)

    def read_lines(self, data: Any, min_position_count: int) -> list[NDArray[np.float64]]:
        if not (
            data
            and isinstance(data, list)
            and all(isinstance(line, list) and len(line) >= min_position_count for line in data)
        ):
            raise serializers.ValidationError(
                f"coordinates must be lists of at least {min_position_count} positions."
            )
        if sum(map(len, data)) > self.max_position_count:
            raise serializers.ValidationError(f"Use at most {self.max_position_count} points.")
        return [read_positions(line) for line in data]


def read_positions(data: list[Any]) -> NDArray[np.float64]:
    try:
        positions = np.array(data, np.float64)
    except (OverflowError, TypeError, ValueError) as error:
        raise serializers.ValidationError(INVALID_POSITION_MESSAGE) from error
    # NaN fails the comparison too.
    if positions.shape != (len(data), 2) or not (np.abs(positions) <= (180, 90)).all():
        raise serializers.ValidationError(INVALID_POSITION_MESSAGE)
    return positions


def validate_place_id(place_id: str) -> str:
    if not Place.objects.filter(id=place_id).exists():
        raise serializers.ValidationError("We couldn’t find that place.")
    return place_id

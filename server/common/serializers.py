"""Serializers and fields shared by the API's apps."""

import math
from typing import Any

import shapely
from django.contrib.gis.geos import GEOSGeometry
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers
from shapely.geometry import mapping

from common.geometry import Bounds, convert_to_shapely, parse_bounds

COORDINATE_DECIMAL_COUNT = 5  # About 1 m.
POSITION_DEPTH_BY_GEOMETRY_TYPE = {
    "Point": 0,
    "LineString": 1,
    "MultiLineString": 2,
    "Polygon": 2,
    "MultiPolygon": 3,
}


class ErrorSerializer(serializers.Serializer[Any]):
    detail = serializers.CharField()
    fieldErrors = serializers.DictField(child=serializers.CharField(), required=False)


class RowListSerializer(serializers.ListSerializer[Any]):
    """Only renames the columns of `values()` rows, whose values are already JSON types."""

    child: serializers.Serializer[Any]

    def to_representation(self, data: Any) -> list[Any]:
        column_by_name = {name: field.source for name, field in self.child.fields.items()}
        return [{name: row[column] for name, column in column_by_name.items()} for row in data]


def build_geometry_schema(geometry_type: str) -> dict[str, Any]:
    coordinates: dict[str, Any] = {"type": "array", "items": {"type": "number"}}
    for _ in range(POSITION_DEPTH_BY_GEOMETRY_TYPE[geometry_type]):
        coordinates = {"type": "array", "items": coordinates}
    return {
        "type": "object",
        "required": ["type", "coordinates"],
        "properties": {
            "type": {"type": "string", "enum": [geometry_type]},
            "coordinates": coordinates,
        },
    }


@extend_schema_field(
    {"oneOf": [build_geometry_schema(name) for name in POSITION_DEPTH_BY_GEOMETRY_TYPE]},
    component_name="Geometry",
)
class GeometryField(serializers.Field[GEOSGeometry, Any, Any, Any]):
    """Writes an EPSG:4326 geometry as GeoJSON."""

    def to_representation(self, value: GEOSGeometry) -> dict[str, Any]:
        rounded_geometry = shapely.transform(
            convert_to_shapely(value),
            lambda coordinates: coordinates.round(COORDINATE_DECIMAL_COUNT),
        )
        return mapping(rounded_geometry)


class FiniteFloatField(serializers.FloatField):
    """Rejects NaN, which passes `min_value` and `max_value`, and infinity."""

    def to_internal_value(self, data: Any) -> float:
        value = super().to_internal_value(data)
        if not math.isfinite(value):
            self.fail("invalid")
        return value


class LatitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-90, max_value=90, **kwargs)


class LongitudeField(FiniteFloatField):
    def __init__(self, **kwargs: Any) -> None:
        super().__init__(min_value=-180, max_value=180, **kwargs)


@extend_schema_field({"type": "string", "example": "-119.6,37.7,-119.5,37.8"})
class BoundsField(serializers.Field[Bounds, str, str, Any]):
    """Reads "west,south,east,north" in degrees."""

    def to_internal_value(self, data: str) -> Bounds:
        try:
            return parse_bounds(data)
        except ValueError as error:
            raise serializers.ValidationError(str(error)) from error


def validate_input(serializer_class: type[serializers.Serializer[Any]], data: Any) -> Any:
    """Return the validated `data`, or raise the ValidationError that becomes a 400."""
    serializer = serializer_class(data=data)
    serializer.is_valid(raise_exception=True)
    return serializer.validated_data

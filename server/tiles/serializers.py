from typing import Any

from django.conf import settings
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from places.models import Place
from tiles.pictures.framing import LAYOUTS, Projection, fit_route_projection, get_route_parts


class ProjectionSerializer(serializers.Serializer[Projection]):
    """Maps EPSG:3857 coordinates and elevations in meters to pixels of the picture."""

    scaleX = serializers.FloatField(source="scale_x")
    scaleY = serializers.FloatField(source="scale_y")
    scaleElevation = serializers.FloatField(source="scale_elevation")
    offsetX = serializers.FloatField(source="offset_x")
    offsetY = serializers.FloatField(source="offset_y")


class HeroPictureSerializer(serializers.Serializer[Any]):
    width = serializers.IntegerField()
    height = serializers.IntegerField()
    credit = serializers.CharField()
    projection = ProjectionSerializer(allow_null=True)


@extend_schema_field(HeroPictureSerializer)
class HeroPictureField(serializers.Field[Place, Any, Any, Any]):
    def to_representation(self, value: Place) -> dict[str, Any]:
        layout = LAYOUTS["hero"]
        parts = get_route_parts(value)
        picture = {
            "width": layout.width,
            "height": layout.height,
            "credit": settings.PICTURE_CREDIT,
            "projection": fit_route_projection(value, parts, layout) if parts else None,
        }
        return HeroPictureSerializer(picture).data


class ApproximateLocationSerializer(serializers.Serializer[Any]):
    lon = serializers.FloatField()
    lat = serializers.FloatField()


class MapConfigSerializer(serializers.Serializer[Any]):
    credit = serializers.CharField()
    approximateLocation = ApproximateLocationSerializer(allow_null=True)

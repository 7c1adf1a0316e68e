from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.serializers import build_geometry_schema
from sync.fields import EventTimeField, ParentRecordField, WritableGeometryField
from user_maps.models import MapFeature, UserMap


@extend_schema_field(
    {"oneOf": [build_geometry_schema("Point"), build_geometry_schema("Polygon")]},
    component_name="FeatureGeometry",
)
class FeatureGeometryField(WritableGeometryField):
    geometry_types = ["Point", "Polygon"]
    max_position_count = 500


class UserMapSerializer(serializers.ModelSerializer[UserMap]):
    isShown = serializers.BooleanField(source="is_shown")
    createdAt = EventTimeField(source="created_at")

    class Meta:
        model = UserMap
        fields = ["name", "isShown", "createdAt"]


class MapFeatureSerializer(serializers.ModelSerializer[MapFeature]):
    mapId = ParentRecordField(UserMap, "Its map was deleted.", source="user_map")
    geometry = FeatureGeometryField()
    name = serializers.CharField(max_length=80, allow_blank=True)
    note = serializers.CharField(max_length=2000, allow_blank=True)
    createdAt = EventTimeField(source="created_at")

    class Meta:
        model = MapFeature
        fields = ["mapId", "geometry", "name", "note", "createdAt"]

from rest_framework import serializers

from common.serializers import GeometryField
from places.models import Difficulty, FactSource, Place, PlaceKind, RouteType, Trail
from tiles.serializers import HeroPictureField


class FactSourceSerializer(serializers.Serializer[FactSource]):
    field = serializers.CharField()
    sourceName = serializers.CharField(source="source_name")
    sourceUrl = serializers.CharField(source="source_url")
    method = serializers.CharField()
    checkedAt = serializers.DateTimeField(source="checked_at", allow_null=True)


class TrailSerializer(serializers.Serializer[Trail]):
    routeType = serializers.ChoiceField(RouteType.choices, source="route_type")
    isRouteCalculated = serializers.BooleanField(source="is_route_calculated")
    trailheadName = serializers.CharField(source="trailhead_name")
    lengthM = serializers.FloatField(source="length_m")
    gainM = serializers.FloatField(source="gain_m", allow_null=True)
    estMinutes = serializers.IntegerField(source="est_minutes", allow_null=True)
    difficulty = serializers.ChoiceField(Difficulty.choices, allow_null=True)
    dogsAllowed = serializers.BooleanField(source="dogs_allowed", allow_null=True)
    accessible = serializers.BooleanField(allow_null=True)
    profile = serializers.ListField(child=serializers.FloatField())
    permitText = serializers.CharField(source="permit_text")
    permitUrl = serializers.CharField(source="permit_url")
    seasonText = serializers.CharField(source="season_text")
    conditionsText = serializers.CharField(source="conditions_text")


class PlaceSerializer(serializers.Serializer[Place]):
    id = serializers.CharField()
    kind = serializers.ChoiceField(PlaceKind.choices)
    name = serializers.CharField()
    areaName = serializers.CharField(source="area_name")
    geometry = GeometryField()
    lon = serializers.FloatField(source="point.x")
    lat = serializers.FloatField(source="point.y")
    agencyName = serializers.CharField(source="agency_name")
    agencyUrl = serializers.CharField(source="agency_url")
    stateCode = serializers.CharField(source="state_code")
    photoUrl = serializers.CharField(source="photo_url")
    photoCredit = serializers.CharField(source="photo_credit")
    picture = HeroPictureField(source="*")
    updatedAt = serializers.DateTimeField(source="updated_at")
    removedAt = serializers.DateTimeField(source="removed_at", allow_null=True)
    sources = FactSourceSerializer(many=True)
    trail = TrailSerializer(allow_null=True)

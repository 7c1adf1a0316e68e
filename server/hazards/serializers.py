import json
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.serializers import BoundsField, GeometryField
from hazards.feed_status import FeedStatus
from hazards.models import FeedName, Hazard, HazardKind
from hazards.reports import Finding, HazardReport


class FeedStatusSerializer(serializers.Serializer[FeedStatus]):
    name = serializers.ChoiceField(FeedName.choices)
    sourceName = serializers.CharField(source="source_name")
    checkedAt = serializers.DateTimeField(source="checked_at", allow_null=True)
    currentUntil = serializers.DateTimeField(
        source="current_until", allow_null=True, help_text="Null if the last check failed."
    )


class HazardSerializer(serializers.Serializer[Hazard]):
    feedName = serializers.ChoiceField(FeedName.choices, source="feed_name")
    kind = serializers.ChoiceField(HazardKind.choices)
    title = serializers.CharField()
    description = serializers.CharField()
    url = serializers.CharField()
    areaAcres = serializers.FloatField(source="area_acres", allow_null=True)
    percentContained = serializers.FloatField(source="percent_contained", allow_null=True)
    updatedAt = serializers.DateTimeField(source="updated_at", allow_null=True)
    startsAt = serializers.DateTimeField(source="starts_at", allow_null=True)
    endsAt = serializers.DateTimeField(source="ends_at", allow_null=True)


class FindingSerializer(serializers.Serializer[Finding]):
    hazard = HazardSerializer()
    distanceM = serializers.FloatField(source="distance_m", allow_null=True)
    routeDistanceM = serializers.FloatField(source="route_distance_m", allow_null=True)
    # These and crossedParkNames are optional, because a report that a phone stored can lack them.
    routeSpanM = serializers.ListField(
        source="route_span_m",
        child=serializers.FloatField(),
        allow_null=True,
        required=False,
        help_text="The start and end along a route outside which the hazard does not apply.",
    )
    parkName = serializers.CharField(
        source="park_name", required=False, help_text="The park that issued a notice."
    )


class HazardReportSerializer(serializers.Serializer[HazardReport]):
    findings = FindingSerializer(many=True)
    feeds = FeedStatusSerializer(many=True)
    crossedParkNames = serializers.ListField(
        source="crossed_park_names",
        child=serializers.CharField(),
        required=False,
        help_text="If not empty, closures were checked only in these parks along the route.",
    )


class HazardOverlayQuerySerializer(serializers.Serializer[Any]):
    feed = serializers.ChoiceField([FeedName.WILDFIRE.value, FeedName.WEATHER.value])
    bbox = BoundsField()
    zoom = serializers.IntegerField(min_value=0, max_value=22)


@extend_schema_field(GeometryField)
class GeoJSONTextField(serializers.Field[str, Any, Any, Any]):
    def to_representation(self, value: str) -> Any:
        return json.loads(value)


class HazardAreaSerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField()
    kind = serializers.ChoiceField(HazardKind.choices)
    title = serializers.CharField()
    geometry = GeoJSONTextField(source="geojson")


class HazardOverlaySerializer(serializers.Serializer[Any]):
    feed = FeedStatusSerializer()
    areas = HazardAreaSerializer(many=True)


class RadarFrameSerializer(serializers.Serializer[Any]):
    time = serializers.DateTimeField()
    tilePath = serializers.CharField()


class RadarLoopSerializer(serializers.Serializer[Any]):
    feed = FeedStatusSerializer()
    maxZoom = serializers.IntegerField()
    frames = RadarFrameSerializer(many=True)


class ForecastPeriodSerializer(serializers.Serializer[Any]):
    date = serializers.DateField(help_text="The local date at the place.")
    endsAt = serializers.DateTimeField()
    isDaytime = serializers.BooleanField()
    temperatureF = serializers.IntegerField(allow_null=True)
    precipitationPercent = serializers.IntegerField(allow_null=True)
    summary = serializers.CharField()


class ForecastSerializer(serializers.Serializer[Any]):
    sourceName = serializers.CharField()
    url = serializers.CharField()
    issuedAt = serializers.DateTimeField(allow_null=True, help_text="Null if unavailable.")
    periods = ForecastPeriodSerializer(many=True)

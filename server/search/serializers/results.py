"""Responses of a search."""

from typing import Any

from rest_framework import serializers

from common.serializers import RowListSerializer
from hazards.models import HazardKind
from places.models import CampgroundType, Difficulty, PlaceKind, RouteType
from search.queries import SearchPage
from search.serializers.criteria import CursorField


class PlaceSummarySerializer(serializers.Serializer[Any]):
    id = serializers.CharField(source="place_id")
    kind = serializers.ChoiceField(PlaceKind.choices)
    name = serializers.CharField()
    areaName = serializers.CharField(source="area_name")
    stateCode = serializers.CharField(source="state_code")
    photoUrl = serializers.CharField(source="photo_url")
    photoCredit = serializers.CharField(source="photo_credit")
    lon = serializers.FloatField()
    lat = serializers.FloatField()
    routeType = serializers.ChoiceField(RouteType.choices, source="route_type", allow_null=True)
    trailheadName = serializers.CharField(source="trailhead_name", allow_null=True)
    lengthM = serializers.FloatField(source="length_m", allow_null=True)
    gainM = serializers.FloatField(source="gain_m", allow_null=True)
    estMinutes = serializers.IntegerField(source="est_minutes", allow_null=True)
    difficulty = serializers.ChoiceField(Difficulty.choices, allow_null=True)
    dogsAllowed = serializers.BooleanField(source="dogs_allowed", allow_null=True)
    accessible = serializers.BooleanField(allow_null=True)
    campgroundType = serializers.ChoiceField(
        CampgroundType.choices, source="campground_type", allow_null=True
    )
    priceUsd = serializers.FloatField(source="price_usd", allow_null=True)
    siteCount = serializers.IntegerField(source="site_count", allow_null=True)


class SearchPageSerializer(serializers.Serializer[SearchPage]):
    results = RowListSerializer(child=PlaceSummarySerializer())
    nextCursor = CursorField(source="next_cursor", allow_null=True)
    correctedQuery = serializers.CharField(source="corrected_query", allow_null=True)
    hazardKinds = serializers.DictField(
        child=serializers.ChoiceField(HazardKind.choices),
        source="hazard_kinds",
        required=False,
        help_text="The most urgent hazard over each result that has one, by place id.",
    )


class MatchCountSerializer(serializers.Serializer[Any]):
    count = serializers.IntegerField()

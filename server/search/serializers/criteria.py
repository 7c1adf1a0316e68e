"""Query parameters of a search."""

import math
import re
from typing import Any

from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.serializers import FiniteFloatField, LatitudeField, LongitudeField
from places.models import CampgroundType, Difficulty, PlaceKind
from search.queries import SearchCriteria, SortKey
from search.text import tokenize_text

MAX_QUERY_LENGTH = 100
CONTIGUOUS_US_CENTER_LON = -98.58
CONTIGUOUS_US_CENTER_LAT = 39.83
CURSOR_PATTERN = re.compile(r"(-?\d\.?\d*(?:e-\d+)?):([\w-]+)", re.ASCII)

LOOKUP_BY_PARAMETER = {
    "minLengthM": "length_m__gte",
    "maxLengthM": "length_m__lte",
    "minGainM": "gain_m__gte",
    "maxGainM": "gain_m__lte",
    "difficulty": "difficulty__in",
    "dogsAllowed": "dogs_allowed",
    "accessible": "accessible",
    "campgroundType": "campground_type__in",
    "maxPriceUsd": "price_usd__lte",
}


@extend_schema_field(str)
class CursorField(serializers.Field[SortKey, str, str, Any]):
    def to_representation(self, value: SortKey) -> str:
        return f"{value.squared_chord!r}:{value.place_id}"

    def to_internal_value(self, data: str) -> SortKey:
        match = CURSOR_PATTERN.fullmatch(data)
        if match is None:
            raise serializers.ValidationError("Must be the nextCursor of a previous page.")
        return SortKey(float(match[1]), match[2])


class SearchCriteriaSerializer(serializers.Serializer[Any]):
    q = serializers.CharField(required=False, allow_blank=True, max_length=MAX_QUERY_LENGTH)
    kind = serializers.ChoiceField(PlaceKind.choices, required=False)
    lat = LatitudeField(required=False)
    lon = LongitudeField(required=False)
    radiusM = FiniteFloatField(required=False, min_value=1)
    minLengthM = FiniteFloatField(required=False, min_value=0)
    maxLengthM = FiniteFloatField(required=False, min_value=0)
    minGainM = FiniteFloatField(required=False, min_value=0)
    maxGainM = FiniteFloatField(required=False, min_value=0)
    difficulty = serializers.ListField(
        child=serializers.ChoiceField(Difficulty.choices), required=False
    )
    # Without allow_null, DRF reads a boolean that is absent from a query string as false.
    dogsAllowed = serializers.BooleanField(required=False, allow_null=True)
    accessible = serializers.BooleanField(required=False, allow_null=True)
    campgroundType = serializers.ListField(
        child=serializers.ChoiceField(CampgroundType.choices), required=False
    )
    maxPriceUsd = FiniteFloatField(required=False, min_value=0)
    cursor = CursorField(required=False)

    def validate(self, attrs: dict[str, Any]) -> SearchCriteria:
        for name, other_name in (("lat", "lon"), ("lon", "lat")):
            if other_name in attrs and name not in attrs:
                raise serializers.ValidationError({name: f"Required when {other_name} is given."})
        for min_name, max_name in (("minLengthM", "maxLengthM"), ("minGainM", "maxGainM")):
            if max_name in attrs and attrs.get(min_name, 0) > attrs[max_name]:
                raise serializers.ValidationError({min_name: f"Must not exceed {max_name}."})
        return SearchCriteria(
            lon=attrs.get("lon", CONTIGUOUS_US_CENTER_LON),
            lat=attrs.get("lat", CONTIGUOUS_US_CENTER_LAT),
            # Unicode decomposition can lengthen a token past levenshtein's 255-character limit.
            tokens=[token[:MAX_QUERY_LENGTH] for token in tokenize_text(attrs.get("q", ""))],
            kind=attrs.get("kind"),
            radius_m=attrs.get("radiusM", math.inf),
            lookups={
                lookup: attrs[parameter]
                for parameter, lookup in LOOKUP_BY_PARAMETER.items()
                if attrs.get(parameter) is not None
            },
            cursor=attrs.get("cursor"),
        )

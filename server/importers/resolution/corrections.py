"""The facts that an operator can correct, and how the typed values are read."""

from functools import cache
from typing import Any

import shapely
from django import forms
from django.core.exceptions import ValidationError

from importers.normalization.states import find_state
from importers.normalization.text import MAX_COUNT, MAX_URL_LENGTH, parse_boolean, parse_number
from importers.resolution.draft import AMENITY_PREFIX
from places.models import Amenity, AmenityStatus, CampgroundType, Difficulty, PlaceKind


class PositionField(forms.Field):
    def to_python(self, value: Any) -> tuple[float, float]:
        lat, _, lon = map(parse_number, value.partition(","))
        if lat is None or lon is None or not find_state(shapely.Point(lon, lat), ()):
            raise ValidationError("Enter a US latitude and longitude, such as 37.7361, -119.5625.")
        return lon, lat


class YesNoField(forms.Field):
    def to_python(self, value: Any) -> bool:
        if (answer := parse_boolean(value)) is None:
            raise ValidationError("Enter yes or no.")
        return answer


def create_choice_field(values: list[str]) -> forms.Field:
    return forms.ChoiceField(
        choices=[(value, value) for value in values],
        error_messages={"invalid_choice": f"Enter one of: {', '.join(values)}."},
    )


TEXT = forms.CharField()
URL = forms.URLField(max_length=MAX_URL_LENGTH, assume_scheme="https")
AMOUNT = forms.FloatField(min_value=0, max_value=MAX_COUNT)
COUNT = forms.IntegerField(min_value=1, max_value=MAX_COUNT)
REQUIRED_FACTS = ("name", "point", "length_m")


@cache
def get_correctable_fields(kind: str) -> dict[str, forms.Field]:
    fields: dict[str, forms.Field] = {
        **dict.fromkeys(["name", "area_name", "description", "agency_name", "agency_phone"], TEXT),
        "agency_url": URL,
        "point": PositionField(),
    }
    if kind == PlaceKind.PARK:
        return fields | dict.fromkeys(["designation", "fee_text", "hours_text"], TEXT)
    if kind == PlaceKind.CAMPGROUND:
        amenity_names = [AMENITY_PREFIX + name for name in Amenity.values]
        return fields | {
            "type": create_choice_field(CampgroundType.values),
            "booking_url": URL,
            **dict.fromkeys(["price_usd", "site_price_usd"], AMOUNT),
            **dict.fromkeys(["site_count", "max_vehicle_ft"], COUNT),
            **dict.fromkeys(["check_in_time", "check_out_time"], TEXT),
            **dict.fromkeys(["fee_text", "season_text", "closure_text"], TEXT),
            **dict.fromkeys(amenity_names, create_choice_field(AmenityStatus.values)),
        }
    return fields | {
        "difficulty": create_choice_field(Difficulty.values),
        "permit_url": URL,
        **dict.fromkeys(["length_m", "gain_m"], AMOUNT),
        **dict.fromkeys(["dogs_allowed", "accessible"], YesNoField()),
        **dict.fromkeys(["trailhead_name", "permit_text", "season_text", "conditions_text"], TEXT),
    }


def parse_correction(kind: str, fact_name: str, text: str) -> Any:
    """Return the value that `text` stands for, None for unknown, or raise ValidationError."""
    if not text and fact_name not in REQUIRED_FACTS:
        return None
    return get_correctable_fields(kind)[fact_name].clean(text)

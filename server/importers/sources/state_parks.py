"""State parks from the Protected Areas Database (PAD-US), whose rows are parcels."""

import re
from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

import shapely
from django.utils.text import slugify
from shapely.geometry.base import BaseGeometry

from importers.normalization.states import parse_states
from importers.normalization.text import clean_name, parse_count
from importers.readers.features import Feature, Layer
from importers.records import Facts, Item, PlaceRecord, Rejection, RowError, parse_rows
from importers.source import ImportContext, Source
from importers.sources.attributions import USGS
from places.models import PlaceKind

DESIGNATIONS = {"SP": "State Park", "SREC": "State Recreation Area", "SHCA": "State Historic Area"}
LAYER = Layer(
    "https://services.arcgis.com/v01gqwM5QqNysAAi/arcgis/rest/services/Manager_Name_PADUS/FeatureServer/0",
    where=f"Des_Tp IN {tuple(DESIGNATIONS)}",
)
CLOSED_ACCESS_CODE = "XA"
NON_PARK_PATTERN = re.compile(r"\b(access (site|area)|boat (ramp|launch)|easement|unknown)\b", re.I)
BOUNDARY_TOLERANCE_DEGREES = 0.0002
MAX_SLIVER_AREA_FRACTION = 0.1
MAX_SLIVER_GAP_DEGREES = 0.001


@dataclass
class Parcel:
    feature: Feature
    boundary: BaseGeometry


def read_items(context: ImportContext) -> Iterator[Item]:
    parcels_by_park = defaultdict(list)
    for parcel in parse_rows(LAYER.read_features(context), parse_parcel, get_park_id):
        if isinstance(parcel, Rejection):
            yield parcel
        else:
            parcels_by_park[get_park_id(parcel.feature)].append(parcel)
    yield from reject_slivers([merge_parcels(parcels) for parcels in parcels_by_park.values()])


def get_park_id(feature: Feature) -> str:
    return slugify(f"{feature.get('state_nm')} {feature.get('unit_nm')}")


def parse_parcel(feature: Feature) -> Parcel | None:
    if (
        feature.require("des_tp") not in DESIGNATIONS
        or feature.get("pub_access") == CLOSED_ACCESS_CODE
        or NON_PARK_PATTERN.search(feature.get("unit_nm"))
    ):
        return None
    boundary = shapely.make_valid(feature.geometry, method="structure", keep_collapsed=False)
    if boundary is None or not boundary.area:
        raise RowError("no boundary")
    return Parcel(feature, boundary)


def merge_parcels(parcels: list[Parcel]) -> PlaceRecord:
    feature = max(parcels, key=lambda parcel: parcel.boundary.area).feature
    boundary = shapely.union_all([parcel.boundary for parcel in parcels])
    center = max(shapely.get_parts(boundary), key=lambda part: part.area).representative_point()
    acres = sum(parse_count(parcel.feature.get("gis_acres")) or 0 for parcel in parcels)
    # Parcels can overlap, as when a designation is recorded over the land that it covers.
    distinct_fraction = boundary.area / sum(parcel.boundary.area for parcel in parcels)
    facts: Facts = {
        "name": clean_name(feature.get("unit_nm")),
        "designation": DESIGNATIONS[feature.get("des_tp")],
        "agency_name": clean_name(feature.get("loc_mang")),
        "area_acres": round(acres * distinct_fraction) or None,
        "point": (center.x, center.y),
    }
    return PlaceRecord(
        external_id=get_park_id(feature),
        kind=PlaceKind.PARK,
        geometry=boundary.simplify(BOUNDARY_TOLERANCE_DEGREES),
        facts=facts,
        methods={"area_acres": "Total of mapped parcels"},
        claimed_states=parse_states(feature.get("state_nm")),
    )


def reject_slivers(parks: list[PlaceRecord]) -> Iterator[PlaceRecord | Rejection]:
    """PAD-US cuts parcels at state lines, which leaves a strip of a park in the next state."""
    boundaries_by_name = defaultdict(list)
    for park in parks:
        boundaries_by_name[park.facts["name"]].append(park.geometry)
    for park in parks:
        if any(
            park.geometry.area < MAX_SLIVER_AREA_FRACTION * boundary.area
            and park.geometry.dwithin(boundary, MAX_SLIVER_GAP_DEGREES)
            for boundary in boundaries_by_name[park.facts["name"]]
        ):
            yield Rejection(park.external_id, "sliver of an adjoining park", keeps_stored_row=False)
        else:
            yield park


SOURCE = Source("state_parks", USGS, "State parks and their boundaries (PAD-US)", 40, read_items)

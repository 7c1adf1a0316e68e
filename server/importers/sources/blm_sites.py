"""Bureau of Land Management campgrounds. Many rows are single pitches, which are grouped."""

import re
from collections import defaultdict
from collections.abc import Iterator

from importers.models import LandmarkKind
from importers.normalization.states import parse_states
from importers.normalization.text import build_match_key, clean_name, clean_url, summarize_html
from importers.readers.features import Feature, Layer
from importers.records import Facts, Item, LandmarkRecord, PlaceRecord, RowError
from importers.source import Attribution, ImportContext, Source
from importers.sources.attributions import BLM
from importers.sources.common_fields import parse_booking_url, parse_point
from importers.trails.lines import cluster_by_distance
from places.models import CampgroundType, PlaceKind

LAYER = Layer(
    "https://gis.blm.gov/arcgis/rest/services/recreation/BLM_Natl_Recs_pts/MapServer/23",
    ("original_globalid", "globalid"),
)
LANDMARK_KINDS = {
    "Trail Head": LandmarkKind.TRAILHEAD,
    "Potable Water": LandmarkKind.DRINKING_WATER,
    "BLM Ranger Station/Field Office/Contact Station": LandmarkKind.RANGER_STATION,
}
# A row names its state office, and these offices manage several states.
OFFICE_STATES = {
    "OR": ("OR", "WA"),
    "MT": ("MT", "ND", "SD"),
    "NM": ("NM", "OK", "TX", "KS"),
    "WY": ("WY", "NE"),
}
PITCH_NUMBER_PATTERN = re.compile(
    r"[\s,-]*(\b(camp ?site|site|unit)\s*)?(#\s*|\b)[A-Z]?-?\d+[A-Z]?$", re.I
)
PITCH_SUFFIX_PATTERN = re.compile(r" (host campsite|campsite .+)$", re.I)
PITCH_SPACING_M = 800
MIN_DESCRIPTION_LENGTH = 40


def read_items(context: ImportContext) -> Iterator[Item]:
    records_by_name = defaultdict(list)
    for item in LAYER.parse_features(context, lambda row: parse_site(row, context.attribution)):
        if isinstance(item, PlaceRecord):
            records_by_name[build_match_key(item.facts["name"])].append(item)
        else:
            yield item
    for records in records_by_name.values():
        points = [record.geometry for record in records]
        yield from map(merge_pitches, cluster_by_distance(records, points, PITCH_SPACING_M))


def parse_site(feature: Feature, attribution: Attribution) -> PlaceRecord | LandmarkRecord | None:
    subtype = feature.require("fet_subtype", "feature subtype")
    name = clean_name(feature.get("fet_name", "feature name"))
    office = feature.get("admin_st", "administrative state")
    states = OFFICE_STATES.get(office) or parse_states(office)
    point = (
        feature.get_point() if feature.geometry else parse_point(feature.get("x"), feature.get("y"))
    )
    if kind := LANDMARK_KINDS.get(subtype):
        return LandmarkRecord(LAYER.get_id(feature), kind, name, point, claimed_states=states)
    if not subtype.startswith(("Campground", "Campsite")):
        return None

    campground_type = parse_type(subtype)
    if subtype.startswith("Campsite"):
        name = PITCH_NUMBER_PATTERN.sub("", PITCH_SUFFIX_PATTERN.sub("", name))
    if not any(len(word) > 2 for word in build_match_key(name) - {"group", "host", "tent"}):
        if campground_type != CampgroundType.DISPERSED:
            raise RowError("pitch without a campground name")
        name = "Dispersed Site"
    description = summarize_html(feature.get("description"))
    facts: Facts = {
        "name": name,
        "area_name": clean_name(feature.get("unit_name")),
        "description": description if len(description) >= MIN_DESCRIPTION_LENGTH else "",
        "agency_name": attribution.name,
        "agency_url": clean_url(feature.get("web_link")),
        "booking_url": parse_booking_url(feature.get("web_link")),
        "type": campground_type,
        "price_usd": 0 if subtype.endswith("No Fee") else None,
    }
    return PlaceRecord(
        LAYER.get_id(feature), PlaceKind.CAMPGROUND, point, facts, claimed_states=states
    )


def parse_type(subtype: str) -> CampgroundType | None:
    if "Non Reservable" in subtype:
        return CampgroundType.DISPERSED if "Primitive" in subtype else CampgroundType.FIRST_COME
    return CampgroundType.RESERVABLE if "Reservable" in subtype else None


def merge_pitches(records: list[PlaceRecord]) -> PlaceRecord:
    """Return one record for a campground's own row, which has no type, and those of its pitches."""
    merged = min(records, key=lambda record: (bool(record.facts["type"]), record.external_id))
    if pitches := [record.facts for record in records if record.facts["type"]]:
        types = {pitch["type"] for pitch in pitches}
        is_free = all(pitch["price_usd"] == 0 for pitch in pitches)
        merged.facts["type"] = next(value for value in CampgroundType if value in types)
        merged.facts["price_usd"] = 0 if is_free else None
    if len(pitches) > 1:
        merged.facts["site_count"] = len(pitches)
        merged.methods["site_count"] = "Count of mapped sites"
    return merged


SOURCE = Source("blm_sites", BLM, "Campgrounds, primitive sites and trailheads", 25, read_items)

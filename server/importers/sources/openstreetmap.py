"""Community data. Its priority is the last, so it fills gaps and overrides no agency."""

from collections.abc import Iterator

import shapely
from django.contrib.gis.geos import Polygon

from common.geometry import convert_to_shapely
from importers.models import LandmarkKind
from importers.normalization.text import clean_name, clean_url, format_phone, parse_count
from importers.readers.features import Feature
from importers.readers.openstreetmap import get_extract_paths, read_layer
from importers.records import (
    Facts,
    Item,
    LandmarkRecord,
    PlaceRecord,
    Rejection,
    RowError,
    Supplement,
    parse_rows,
)
from importers.source import COMMUNITY_PRIORITY, ImportContext, Scope, Source
from importers.sources.attributions import OPENSTREETMAP
from importers.trails.assembly import assemble_trails
from importers.trails.lines import OVERLAP_TOLERANCE_DEGREES, LineIndex
from importers.trails.types import Area, Segment
from places.models import Amenity, AmenityStatus, CampgroundType, PlaceKind

LANDMARK_KINDS = {
    ("natural", "spring"): LandmarkKind.SPRING,
    ("amenity", "drinking_water"): LandmarkKind.DRINKING_WATER,
    ("amenity", "post_office"): LandmarkKind.POST_OFFICE,
    ("amenity", "ranger_station"): LandmarkKind.RANGER_STATION,
    ("highway", "trailhead"): LandmarkKind.TRAILHEAD,
    ("place", "town"): LandmarkKind.TOWN,
    ("place", "village"): LandmarkKind.TOWN,
}
POINT_FILTER = "highway = 'trailhead' OR place IN ('town', 'village') OR " + " OR ".join(
    f"""other_tags LIKE '%"{key}"=>"{value}"%'"""
    for key, value in [("tourism", "camp_site"), *LANDMARK_KINDS]
)
PATH_FILTER = "highway IN ('path', 'footway', 'bridleway', 'steps') AND name IS NOT NULL"
AMENITY_TAGS = {
    Amenity.DRINKING_WATER: "drinking_water",
    Amenity.TOILETS: "toilets",
    Amenity.SHOWERS: "shower",
    Amenity.PETS: "dog",
    Amenity.ELECTRIC_HOOKUPS: "power_supply",
    Amenity.DUMP_STATION: "sanitary_dump_station",
}
PERMISSIONS = {"yes": True, "leashed": True, "unleashed": True, "designated": True, "no": False}
AMENITY_STATUSES = {
    value: AmenityStatus.YES if is_present else AmenityStatus.NO
    for value, is_present in PERMISSIONS.items()
}
NO_ACCESS = ("no", "private")
# The fractions of an agency's trail that tagged ways must cover to permit or to forbid.
MIN_PERMITTED_COVERAGE = 0.95
MIN_FORBIDDEN_COVERAGE = 0.2


def read_items(context: ImportContext) -> Iterator[Item]:
    rows: list[Segment | Rejection] = []
    for path in get_extract_paths(context):
        yield from parse_rows(read_layer(path, "points", POINT_FILTER), parse_site, get_id)
        areas = read_layer(path, "multipolygons", "tourism = 'camp_site'")
        yield from parse_rows(areas, parse_site, get_id)
        rows += parse_rows(read_layer(path, "lines", PATH_FILTER), parse_segment, get_id)
    yield from assemble_trails(rows)
    yield from tag_agency_trails([row for row in rows if isinstance(row, Segment)], context.scope)


def get_id(feature: Feature) -> str:
    if isinstance(feature.geometry, shapely.Point):
        return f"node/{feature.get('osm_id')}"
    if isinstance(feature.geometry, shapely.LineString) or feature.get("osm_way_id"):
        return f"way/{feature.get('osm_way_id', 'osm_id')}"
    return f"relation/{feature.get('osm_id')}"


def parse_site(feature: Feature) -> PlaceRecord | LandmarkRecord | None:
    if feature.get("access") in NO_ACCESS:
        return None
    if feature.get("tourism") == "camp_site":
        return parse_campground(feature)
    kind = next(
        (kind for (key, value), kind in LANDMARK_KINDS.items() if feature.get(key) == value), None
    )
    if kind is None or (kind == LandmarkKind.SPRING and feature.get("drinking_water") == "no"):
        return None
    seasonal_tags = {feature.get("seasonal"), feature.get("intermittent")} - {""}
    is_seasonal = seasonal_tags != {"no"} if seasonal_tags else None
    name = clean_name(feature.get("name"))
    return LandmarkRecord(get_id(feature), kind, name, feature.get_point(), is_seasonal)


def parse_campground(feature: Feature) -> PlaceRecord:
    campground_type = parse_campground_type(feature)
    default_name = "Dispersed Site" if campground_type == CampgroundType.DISPERSED else ""
    facts: Facts = {
        "name": clean_name(feature.get("name")) or default_name,
        "agency_name": clean_name(feature.get("operator")),
        "agency_url": clean_url(feature.get("website", "contact:website")),
        "agency_phone": format_phone(feature.get("phone", "contact:phone")),
        "type": campground_type,
        "price_usd": 0 if feature.get("fee") == "no" else None,
        "site_count": parse_count(feature.get("capacity:pitches")),
        "amenities": {
            name: AMENITY_STATUSES.get(feature.get(tag)) for name, tag in AMENITY_TAGS.items()
        },
    }
    url = f"https://www.openstreetmap.org/{get_id(feature)}"
    return PlaceRecord(get_id(feature), PlaceKind.CAMPGROUND, feature.get_point(), facts, url=url)


def parse_campground_type(feature: Feature) -> CampgroundType | None:
    if feature.get("reservation") in ("yes", "required", "recommended"):
        return CampgroundType.RESERVABLE
    if "yes" in (feature.get("backcountry"), feature.get("informal")):
        return CampgroundType.DISPERSED
    return CampgroundType.FIRST_COME if feature.get("reservation") == "no" else None


def parse_segment(feature: Feature) -> Segment | None:
    if feature.get("footway") in ("sidewalk", "crossing"):
        return None
    if feature.get("foot", "access") in NO_ACCESS or feature.get("informal") == "yes":
        raise RowError("closed or unofficial")
    return Segment(
        external_id=get_id(feature),
        name=clean_name(feature.get("name")),
        lines=feature.get_lines(),
        area=Area(),
        dogs_allowed=PERMISSIONS.get(feature.get("dog")),
        accessible=PERMISSIONS.get(feature.get("wheelchair")),
    )


class PermissionIndex:
    """Reads one yes-or-no tag off the ways that run along a trail."""

    def __init__(self, tagged_lines: list[tuple[bool | None, shapely.LineString]]) -> None:
        self.permitted = LineIndex([line for value, line in tagged_lines if value])
        self.forbidden = LineIndex([line for value, line in tagged_lines if value is False])

    def find_permission(self, line: shapely.geometry.base.BaseGeometry) -> bool | None:
        if self.forbidden.measure_coverage(line) >= MIN_FORBIDDEN_COVERAGE:
            return False
        return True if self.permitted.measure_coverage(line) >= MIN_PERMITTED_COVERAGE else None


def tag_agency_trails(segments: list[Segment], scope: Scope) -> Iterator[Supplement]:
    ways = [(segment, line) for segment in segments for line in segment.lines]
    if not ways:
        return
    dogs = PermissionIndex([(segment.dogs_allowed, line) for segment, line in ways])
    wheelchairs = PermissionIndex([(segment.accessible, line) for segment, line in ways])
    extent = shapely.MultiLineString([line for _, line in ways]).envelope
    box = Polygon.from_bbox(extent.buffer(OVERLAP_TOLERANCE_DEGREES).bounds)
    trails = scope.get_places(PlaceKind.TRAIL).filter(
        geometry__bboverlaps=box, records__source__priority__lt=SOURCE.priority
    )
    for trail in trails.only("geometry").distinct("id").iterator():
        line = convert_to_shapely(trail.geometry)
        facts: Facts = {
            "dogs_allowed": dogs.find_permission(line),
            "accessible": wheelchairs.find_permission(line),
        }
        if any(value is not None for value in facts.values()):
            yield Supplement(trail.id, PlaceKind.TRAIL, facts)


SOURCE = Source(
    "openstreetmap",
    OPENSTREETMAP,
    "Further trails, campgrounds, springs and towns, and dog and wheelchair tags",
    COMMUNITY_PRIORITY,
    read_items,
    fills_gaps_only=True,
)

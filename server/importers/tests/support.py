"""Builders of importer input. Positions are meters east and north of a point in California."""

import math

import shapely
from shapely.geometry import mapping

from importers.pipeline import run_import
from importers.records import PlaceRecord
from importers.source import Attribution, ImportContext, Source
from importers.trails.lines import METERS_PER_DEGREE
from places.models import Place, PlaceKind

ORIGIN_LON, ORIGIN_LAT = -119.5, 37.7


def convert_to_degrees(x_m, y_m):
    lon_scale = METERS_PER_DEGREE * math.cos(math.radians(ORIGIN_LAT))
    return ORIGIN_LON + x_m / lon_scale, ORIGIN_LAT + y_m / METERS_PER_DEGREE


def create_point(x_m=0, y_m=0):
    return shapely.Point(convert_to_degrees(x_m, y_m))


def create_line(*positions_m):
    return shapely.LineString([convert_to_degrees(*position) for position in positions_m])


def build_feature(geometry, **properties):
    return {"type": "Feature", "geometry": mapping(geometry), "properties": properties}


def build_nps_segment(name, *positions_m, **properties):
    defaults = {"TRLNAME": name, "TRLUSE": "Hiker/Pedestrian", "UNITCODE": "TEST"}
    return build_feature(create_line(*positions_m), **defaults | properties)


def build_nps_point(name, point_type, x_m, y_m):
    return build_feature(create_point(x_m, y_m), POINAME=name, POITYPE=point_type, GEOMETRYID=name)


def build_nps_park(**fields):
    return {
        "parkCode": "test",
        "fullName": "Test National Park",
        "states": "CA",
        "longitude": str(ORIGIN_LON),
        "latitude": str(ORIGIN_LAT),
        "url": "https://www.nps.gov/test/",
        "contacts": {"phoneNumbers": [{"type": "Voice", "phoneNumber": "209/555-0100"}]},
    } | fields


def build_campground(external_id="1", name="Aspen Flat", x_m=0, **facts):
    return PlaceRecord(
        external_id, PlaceKind.CAMPGROUND, create_point(x_m), {"name": name, **facts}
    )


def import_items(items, key="agency", priority=10, **context_fields):
    """Run the pipeline as if a source called `key` had downloaded `items`."""
    attribution = Attribution(key.title(), f"https://{key}.example")
    source = Source(key, attribution, "Test rows", priority, lambda context: items)
    return run_import(source, ImportContext(attribution, **context_fields))


def list_place_names():
    return sorted(Place.objects.filter(removed_at=None).values_list("name", flat=True))

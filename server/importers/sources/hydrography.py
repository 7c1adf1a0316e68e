"""Springs and stream crossings along the long trails, from the National Hydrography Dataset."""

from collections.abc import Iterator
from dataclasses import replace

import shapely

from importers.models import LandmarkKind
from importers.normalization.text import clean_name
from importers.readers.features import Feature, Layer
from importers.records import Item, LandmarkRecord
from importers.source import ImportContext, Scope, Source, SourceError
from importers.sources.attributions import USGS
from importers.trails.lines import split_line
from importers.waypoints import load_full_line
from places.models import PlaceKind

SERVICE_URL = "https://hydro.nationalmap.gov/arcgis/rest/services/nhd/MapServer"
SPRING_CODE = "45800"
# The centerline of a wide river or a lake, but also of a dry wash, so it counts only if named.
ARTIFICIAL_PATH_CODE = "55800"
# Ephemeral streams (46007) flow only after rain and are left out.
IS_SEASONAL_BY_CODE = {"46006": False, "46003": True, "46000": None, ARTIFICIAL_PATH_CODE: None}
SPRINGS = Layer(f"{SERVICE_URL}/0", where=f"FCODE = {SPRING_CODE}")
STREAMS = Layer(f"{SERVICE_URL}/6", where=f"FCODE IN ({', '.join(IS_SEASONAL_BY_CODE)})")
CORRIDOR_DEGREES = 0.01


def read_items(context: ImportContext) -> Iterator[Item]:
    trails = context.scope.get_places(PlaceKind.LONG_TRAIL).order_by("id")
    stretches = [
        stretch
        for trail in trails
        for stretch in split_line(load_full_line(trail))
        if context.scope.includes(stretch)
    ]
    tree = shapely.STRtree(stretches)
    landmarks = {
        landmark.external_id: landmark
        for feature in read_corridor(context, stretches)
        for landmark in find_water(feature, tree)
    }
    yield from landmarks.values()


def read_corridor(context: ImportContext, stretches: list[shapely.LineString]) -> Iterator[Feature]:
    """The national layers hold millions of rows, so the service is read a stretch at a time."""
    if context.paths:
        yield from STREAMS.read_features(context)
        return
    for stretch in stretches:
        scope = Scope(box=stretch.envelope.buffer(CORRIDOR_DEGREES).bounds)
        for layer in (SPRINGS, STREAMS):
            yield from layer.read_features(replace(context, scope=scope))


def find_water(feature: Feature, stretches: shapely.STRtree) -> Iterator[LandmarkRecord]:
    if "fcode" not in feature.properties:
        raise SourceError("missing field 'fcode'")
    code, name = feature.get("fcode"), clean_name(feature.get("gnis_name"))
    if not feature.geometry or (code == ARTIFICIAL_PATH_CODE and not name):
        return
    if code == SPRING_CODE and len(stretches.query(feature.geometry, "dwithin", CORRIDOR_DEGREES)):
        yield create_landmark(LandmarkKind.SPRING, name, feature.get_point(), None)
    elif code in IS_SEASONAL_BY_CODE:
        crossed = stretches.geometries[stretches.query(feature.geometry, "intersects")]
        for position in shapely.get_coordinates(shapely.intersection(crossed, feature.geometry)):
            point = shapely.Point(position)
            yield create_landmark(LandmarkKind.STREAM, name, point, IS_SEASONAL_BY_CODE[code])


def create_landmark(
    kind: LandmarkKind, name: str, point: shapely.Point, is_seasonal: bool | None
) -> LandmarkRecord:
    return LandmarkRecord(f"{kind}/{point.x:.5f},{point.y:.5f}", kind, name, point, is_seasonal)


SOURCE = Source("hydrography", USGS, "Springs and stream crossings on long trails", 40, read_items)

"""Hazard areas for the map, clipped to a box and simplified for a zoom."""

from typing import Any

from django.contrib.gis.db.models.functions import AsGeoJSON, GeomOutputGeoFunc, IsEmpty
from django.contrib.gis.geos import Polygon

from common.geometry import WGS84_SRID, Bounds
from common.serializers import COORDINATE_DECIMAL_COUNT
from hazards.models import FeedName, Hazard

MAX_COARSE_ZOOM = 5
DEGREES_PER_PIXEL_AT_ZOOM_0 = 360 / 512


class ClipByBox2D(GeomOutputGeoFunc):
    geom_param_pos = (0, 1)


class SimplifyPreserveTopology(GeomOutputGeoFunc):
    """Unlike ST_Simplify, keeps a polygon that is smaller than the tolerance."""


def list_hazard_areas(feed_name: FeedName, bounds: Bounds, zoom: int) -> list[Any]:
    """Return rows of `id`, `kind`, `title` and `geojson`."""
    box = Polygon.from_bbox(bounds)
    box.srid = WGS84_SRID
    clipped = ClipByBox2D("coarse_geometry" if zoom <= MAX_COARSE_ZOOM else "geometry", box)
    outline = SimplifyPreserveTopology(clipped, DEGREES_PER_PIXEL_AT_ZOOM_0 / 2**zoom)
    hazards = Hazard.objects.filter_active().filter(feed_name=feed_name, geometry__bboverlaps=box)
    geojson = AsGeoJSON(outline, precision=COORDINATE_DECIMAL_COUNT)
    return list(hazards.exclude(IsEmpty(clipped)).values("id", "kind", "title", geojson=geojson))

"""Hazard areas for the map, clipped to a box and simplified for a zoom."""

from dataclasses import dataclass

import shapely
from django.contrib.gis.geos import GEOSGeometry, Polygon

from common.geometry import Bounds, convert_to_geos, convert_to_shapely
from hazards.models import FeedName, Hazard
from hazards.polygons import simplify_polygons

MAX_COARSE_ZOOM = 5
DEGREES_PER_PIXEL_AT_ZOOM_0 = 360 / 512


@dataclass(frozen=True)
class HazardArea:
    id: int
    kind: str
    title: str
    geometry: GEOSGeometry


def list_hazard_areas(feed_name: FeedName, bounds: Bounds, zoom: int) -> list[HazardArea]:
    column = "coarse_geometry" if zoom <= MAX_COARSE_ZOOM else "geometry"
    hazards = Hazard.objects.filter_active().filter(
        feed_name=feed_name, geometry__bboverlaps=Polygon.from_bbox(bounds)
    )
    areas = []
    for hazard_id, kind, title, geometry in hazards.values_list("id", "kind", "title", column):
        clipped_geometry = shapely.clip_by_rect(convert_to_shapely(geometry), *bounds)
        polygons = simplify_polygons(clipped_geometry, DEGREES_PER_PIXEL_AT_ZOOM_0 / 2**zoom)
        if not polygons.is_empty:
            areas.append(HazardArea(hazard_id, kind, title, convert_to_geos(polygons)))
    return areas

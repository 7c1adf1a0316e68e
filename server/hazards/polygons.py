from typing import Any

import shapely
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry


def read_polygons(geojson: dict[str, Any]) -> shapely.MultiPolygon:
    """Return valid polygons. Separate parts can arrive as extra rings of one polygon."""
    return collect_polygons(shapely.make_valid(shape(geojson)))


def collect_polygons(geometry: BaseGeometry) -> shapely.MultiPolygon:
    """Return the polygons of `geometry`, without the lines and points that repairs leave."""
    parts = shapely.get_parts(shapely.get_parts(shapely.force_2d(geometry)))
    return shapely.MultiPolygon([part for part in parts if isinstance(part, shapely.Polygon)])


def simplify_polygons(geometry: BaseGeometry, tolerance_deg: float) -> shapely.MultiPolygon:
    """Drop detail below `tolerance_deg`. An area smaller than that becomes its bounding box."""
    simplified = geometry.simplify(tolerance_deg, preserve_topology=False)
    return collect_polygons(geometry.envelope if simplified.is_empty else simplified)

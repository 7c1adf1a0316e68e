"""The follower page's map: GeoJSON for MapLibre, and an outline for print and no JavaScript."""

from typing import Any

import numpy as np
import shapely
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from common.geometry import convert_to_shapely
from live_shares.models import CheckIn, CheckInKind

MAX_ROUTE_POSITION_COUNT = 5000
OUTLINE_SIZE = np.array([390, 240])
OUTLINE_MARGIN = 24

# A role ("route", "start", "track", "checkIn" or "latest") with its geometry.
Shape = tuple[str, BaseGeometry]


def list_shapes(route: BaseGeometry | None, located_check_ins: list[CheckIn]) -> list[Shape]:
    """Return the shapes in drawing order. `located_check_ins` are newest first."""
    shapes: list[Shape] = []
    if route:
        start = shapely.Point(shapely.get_coordinates(route)[0])
        shapes += [("route", line) for line in shapely.get_parts(simplify_route(route))]
        shapes.append(("start", start))
    for check_in in reversed(located_check_ins):
        role = "track" if check_in.kind == CheckInKind.TRACK_POINT else "checkIn"
        if check_in.point:
            is_latest = check_in is located_check_ins[0]
            shapes.append(("latest" if is_latest else role, convert_to_shapely(check_in.point)))
    return shapes


def simplify_route(route: BaseGeometry) -> BaseGeometry:
    tolerance_deg = 0.00005
    while shapely.count_coordinates(route) > MAX_ROUTE_POSITION_COUNT and tolerance_deg < 0.1:
        route = route.simplify(tolerance_deg, preserve_topology=False)
        tolerance_deg *= 2
    return route


def build_geojson(shapes: list[Shape]) -> dict[str, Any]:
    return {
        "type": "FeatureCollection",
        "bbox": shapely.total_bounds([geometry for _, geometry in shapes]).tolist(),
        "features": [
            {"type": "Feature", "properties": {"role": role}, "geometry": mapping(geometry)}
            for role, geometry in shapes
        ],
    }


def build_outline(shapes: list[Shape]) -> list[dict[str, Any]]:
    """Return each shape's role and its points in an SVG view box of OUTLINE_SIZE, north up."""
    bounds = shapely.total_bounds([geometry for _, geometry in shapes]).reshape(2, 2)
    center = bounds.mean(axis=0)
    projection = np.array([np.cos(np.radians(center[1])), -1])
    extent = np.maximum(np.abs((bounds[1] - bounds[0]) * projection), 1e-4)
    scale = projection * ((OUTLINE_SIZE - 2 * OUTLINE_MARGIN) / extent).min()
    outline = []
    for role, geometry in shapes:
        points = (shapely.get_coordinates(geometry) - center) * scale + OUTLINE_SIZE / 2
        # Formatted here, because a template loop over a long route is slow.
        pairs = [(f"{x:.1f}", f"{y:.1f}") for x, y in points.tolist()]
        outline.append({"role": role, "start": pairs[0], "points": " ".join(map(",".join, pairs))})
    return outline

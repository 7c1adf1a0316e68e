"""Reduces a long route to a size that a phone can download."""

import numpy as np
import shapely

from common.route_steps import measure_route

# Keeps the response for the Pacific Crest Trail under 300 kB gzipped.
MAX_VERTEX_COUNT = 40_000
INITIAL_TOLERANCE_DEGREES = 0.00003
VERTICES_PER_ANCHOR = 16


def simplify_route(
    route: shapely.MultiLineString,
) -> tuple[shapely.MultiLineString, list[list[int]]]:
    """Return `route` within MAX_VERTEX_COUNT, and its `Trail.distance_anchors`."""
    coordinates, distances_m = measure_route(route)
    if len(coordinates) <= MAX_VERTEX_COUNT:
        return route, []
    # Z carries each vertex's true distance through the simplification, which ignores it.
    part_ends = np.cumsum([len(part.coords) for part in route.geoms])
    parts = np.split(np.column_stack([coordinates, distances_m]), part_ends[:-1])
    lines = full_lines = [shapely.LineString(part) for part in parts]
    tolerance = INITIAL_TOLERANCE_DEGREES
    while shapely.count_coordinates(lines) > MAX_VERTEX_COUNT:
        lines = list(shapely.simplify(full_lines, tolerance, preserve_topology=False))
        tolerance *= 1.25
    kept_distances_m = shapely.get_coordinates(lines, include_z=True)[:, 2]
    last_index = len(kept_distances_m) - 1
    anchors = [
        [index, round(kept_distances_m[index])]
        for index in (*range(0, last_index, VERTICES_PER_ANCHOR), last_index)
    ]
    return shapely.force_2d(shapely.MultiLineString(lines)), anchors

"""Distances between a place and hazards' areas. Geometry is in EPSG:4326."""

import math
from functools import cached_property

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from common.geometry import WGS84_ELLIPSOID, expand_bounds
from common.route_steps import Steps, split_into_steps


class AreaLocator:
    """Locates areas relative to `geometry`. `length_m` is the true length of a simplified route."""

    def __init__(self, geometry: BaseGeometry, length_m: float | None) -> None:
        self.geometry = geometry
        self.length_m = length_m

    def measure_distance(self, area: BaseGeometry, search_margin_m: float) -> float:
        """Return the shortest distance in meters. Beyond `search_margin_m` it may be infinity."""
        search_bounds = expand_bounds(area.bounds, search_margin_m)
        nearby_part = shapely.clip_by_rect(self.geometry, *search_bounds)
        if nearby_part.is_empty:
            return math.inf
        shapely.prepare(area)
        if area.intersects(nearby_part):
            return 0
        # The nearest points are found on a plane whose axes have equal scale at the area.
        scale = np.array([math.cos(math.radians(area.centroid.y)), 1])
        planar_part, planar_area = shapely.transform([nearby_part, area], lambda xy: xy * scale)
        shapely.prepare(planar_part)
        ends = shapely.get_coordinates(shapely.shortest_line(planar_part, planar_area)) / scale
        return WGS84_ELLIPSOID.line_length(ends[:, 0], ends[:, 1])

    def measure_route_to_entry(self, area: BaseGeometry) -> float | None:
        """Return the meters along a route at which it first enters `area`, which it must meet."""
        if shapely.get_dimensions(self.geometry) != 1:
            return None
        starts, ends, lengths_m = self.steps
        # A long trail has 40,000 steps, so only those within the area's bounds become geometries.
        is_near = (np.maximum(starts, ends) >= area.bounds[:2]) & (
            np.minimum(starts, ends) <= area.bounds[2:]
        )
        near_indexes = np.flatnonzero(is_near.all(axis=1))
        lines = np.asarray(
            shapely.linestrings(np.stack([starts[near_indexes], ends[near_indexes]], axis=1))
        )
        first_crossing = shapely.intersects(area, lines).argmax()
        index, line = near_indexes[first_crossing], lines[first_crossing]
        entry_points = shapely.points(shapely.get_coordinates(line.intersection(area)))
        fraction = np.min(shapely.line_locate_point(line, entry_points, normalized=True), initial=1)
        return float(lengths_m[:index].sum() + np.nan_to_num(fraction) * lengths_m[index])

    @cached_property
    def steps(self) -> Steps:
        return split_into_steps(self.geometry, self.length_m)

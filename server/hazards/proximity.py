"""Distances between a place and hazards' areas. Geometry is in EPSG:4326."""

import math
from functools import cached_property

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from common.geometry import WGS84_ELLIPSOID, Bounds, expand_bounds
from common.route_steps import DistanceAnchors, Steps, split_into_steps


class AreaLocator:
    """Locates areas relative to `geometry`."""

    def __init__(self, geometry: BaseGeometry, anchors: DistanceAnchors) -> None:
        self.geometry = geometry
        self.anchors = anchors
        self.is_route = shapely.get_dimensions(geometry) == 1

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
        if not self.is_route:
            return None
        starts, ends, lengths_m = self.steps
        # A long trail has 40,000 steps, so only those within the area's bounds become geometries.
        near_indexes = self.find_step_indexes(area.bounds)
        lines = np.asarray(
            shapely.linestrings(np.stack([starts[near_indexes], ends[near_indexes]], axis=1))
        )
        first_crossing = shapely.intersects(area, lines).argmax()
        index, line = near_indexes[first_crossing], lines[first_crossing]
        entry_points = shapely.points(shapely.get_coordinates(line.intersection(area)))
        fraction = np.min(shapely.line_locate_point(line, entry_points, normalized=True), initial=1)
        return float(lengths_m[:index].sum() + np.nan_to_num(fraction) * lengths_m[index])

    def measure_route_span(self, bounds: Bounds) -> tuple[float, float] | None:
        """Return the meters along a route before and after which it stays outside `bounds`."""
        if not self.is_route or len(indexes := self.find_step_indexes(bounds)) == 0:
            return None
        lengths_m = self.steps.lengths_m
        return float(lengths_m[: indexes[0]].sum()), float(lengths_m[: indexes[-1] + 1].sum())

    def find_step_indexes(self, bounds: Bounds) -> NDArray[np.intp]:
        """Return the steps whose own bounds overlap `bounds`."""
        starts, ends, _ = self.steps
        is_near = (np.maximum(starts, ends) >= bounds[:2]) & (
            np.minimum(starts, ends) <= bounds[2:]
        )
        return np.flatnonzero(is_near.all(axis=1))

    @cached_property
    def steps(self) -> Steps:
        return split_into_steps(self.geometry, self.anchors)

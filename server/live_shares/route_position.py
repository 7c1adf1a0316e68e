"""Where a position lies along a route."""

from dataclasses import dataclass

import numpy as np
from shapely.geometry.base import BaseGeometry

from common.geometry import EARTH_RADIUS_M
from common.route_steps import DistanceAnchors, split_into_steps

METERS_PER_DEGREE = np.radians(EARTH_RADIUS_M)
# Parts of the route that are this close to equally near are all candidates.
AMBIGUITY_M = 25
# Candidates closer together than this along the route are one pass.
PASS_SEPARATION_M = 800


@dataclass(frozen=True)
class RoutePosition:
    # One distance per pass: an out-and-back route passes each point twice.
    distances_from_start_m: list[float]
    offset_m: float
    route_length_m: float


def locate_on_route(
    route: BaseGeometry, lon: float, lat: float, anchors: DistanceAnchors
) -> RoutePosition:
    starts, ends, lengths_m = split_into_steps(route, anchors)

    # Each segment in meters, on a plane whose origin is the position.
    scale = METERS_PER_DEGREE * np.array([np.cos(np.radians(lat)), 1])
    origins, directions = (starts - (lon, lat)) * scale, (ends - starts) * scale
    squared_lengths = np.maximum((directions**2).sum(axis=1), 1e-9)
    fractions = np.clip(-(origins * directions).sum(axis=1) / squared_lengths, 0, 1)
    offsets_m = np.linalg.norm(origins + directions * fractions[:, np.newaxis], axis=1)
    distances_m = np.cumsum(lengths_m) - lengths_m * (1 - fractions)

    candidates = np.flatnonzero(offsets_m <= offsets_m.min() + AMBIGUITY_M)
    pass_starts = np.flatnonzero(np.diff(distances_m[candidates]) > PASS_SEPARATION_M) + 1
    nearest_indexes = [
        indexes[offsets_m[indexes].argmin()] for indexes in np.split(candidates, pass_starts)
    ]
    return RoutePosition(
        distances_m[nearest_indexes].tolist(), float(offsets_m.min()), float(lengths_m.sum())
    )

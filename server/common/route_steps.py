from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from common.geometry import WGS84_ELLIPSOID

# As in `Trail.distance_anchors`.
DistanceAnchors = list[tuple[int, float]]


class Steps(NamedTuple):
    """The straight pieces of a route, without the gaps between its lines."""

    starts: NDArray[np.float64]
    ends: NDArray[np.float64]
    lengths_m: NDArray[np.float64]


def measure_route(geometry: BaseGeometry) -> tuple[NDArray[np.float64], NDArray[np.float64]]:
    """Return the vertices and the distance in meters to each. Gaps add no distance."""
    coordinates, part_indexes = shapely.get_coordinates(
        shapely.get_parts(geometry), return_index=True
    )
    steps_m = np.asarray(WGS84_ELLIPSOID.line_lengths(*coordinates.T)) * (
        np.diff(part_indexes) == 0
    )
    return coordinates, np.concatenate([[0], np.cumsum(steps_m)])


def split_into_steps(route: BaseGeometry, anchors: DistanceAnchors) -> Steps:
    """Between two `anchors`, the steps of a simplified `route` are scaled to the true length."""
    coordinates, distances_m = measure_route(route)
    if anchors:
        indexes, true_distances_m = np.transpose(anchors)
        distances_m = np.interp(distances_m, distances_m[indexes.astype(int)], true_distances_m)
    _, part_indexes = shapely.get_coordinates(shapely.get_parts(route), return_index=True)
    is_step = np.diff(part_indexes) == 0
    return Steps(coordinates[:-1][is_step], coordinates[1:][is_step], np.diff(distances_m)[is_step])

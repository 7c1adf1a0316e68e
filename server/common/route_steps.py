from typing import NamedTuple

import numpy as np
import shapely
from numpy.typing import NDArray
from shapely.geometry.base import BaseGeometry

from common.geometry import WGS84_ELLIPSOID


class Steps(NamedTuple):
    """The straight pieces of a route, without the gaps between its lines."""

    starts: NDArray[np.float64]
    ends: NDArray[np.float64]
    lengths_m: NDArray[np.float64]


def split_into_steps(route: BaseGeometry, length_m: float | None) -> Steps:
    """`length_m` is the true length of a simplified `route`, to which the steps are scaled."""
    lines = [shapely.get_coordinates(line) for line in shapely.get_parts(route)]
    starts = np.concatenate([line[:-1] for line in lines])
    ends = np.concatenate([line[1:] for line in lines])
    _, _, lengths_m = WGS84_ELLIPSOID.inv(*starts.T, *ends.T)
    if length_m and lengths_m.any():
        lengths_m *= length_m / lengths_m.sum()
    return Steps(starts, ends, lengths_m)

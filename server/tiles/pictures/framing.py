"""The oblique projection that fits a place into a relief picture."""

import math
from dataclasses import dataclass
from typing import Any

import numpy as np
import shapely
from numpy.typing import NDArray

from common.geometry import TO_WEB_MERCATOR, convert_to_shapely
from places.models import Place

# The view looks north: ground distances shrink vertically, and height shifts a point up.
GROUND_FORESHORTENING = 0.74
HEIGHT_SHIFT = 0.7
MIN_ROUTE_VIEW_WIDTH_M = 3500


@dataclass(frozen=True)
class PictureLayout:
    width: int
    height: int
    # Left, top, right and bottom of the area that holds the place, as fractions of the picture.
    subject_box: tuple[float, float, float, float]
    route_width: float


LAYOUTS = {
    "card": PictureLayout(760, 340, (0.16, 0.13, 0.84, 0.87), 6),
    # The hero's buttons cover its top, and its title covers its bottom.
    "hero": PictureLayout(900, 680, (0.26, 0.2, 0.74, 0.62), 7),
    "square": PictureLayout(300, 300, (0.14, 0.16, 0.86, 0.84), 7),
}


@dataclass(frozen=True)
class Projection:
    """Maps EPSG:3857 coordinates and elevations to pixels."""

    scale_x: float
    scale_y: float
    scale_elevation: float
    offset_x: float
    offset_y: float

    def project_points(self, x: Any, y: Any, elevation_m: Any) -> tuple[Any, Any]:
        return (
            self.offset_x + x * self.scale_x,
            self.offset_y + y * self.scale_y + elevation_m * self.scale_elevation,
        )

    def unproject_pixel(self, column: float, row: float, elevation_m: float) -> tuple[float, float]:
        return (
            (column - self.offset_x) / self.scale_x,
            (row - self.offset_y - elevation_m * self.scale_elevation) / self.scale_y,
        )


def get_route_parts(place: Place) -> list[NDArray[np.float64]]:
    """Return each line of the route as (x, y, elevation) rows; empty without a profile."""
    if not hasattr(place, "trail") or not place.trail.profile:
        return []
    lines = shapely.get_parts(convert_to_shapely(place.geometry))
    coordinates, part_indexes = shapely.get_coordinates(lines, return_index=True)
    x, y = TO_WEB_MERCATOR.transform(coordinates[:, 0], coordinates[:, 1])
    is_gap = np.diff(part_indexes) > 0
    steps_m = np.hypot(np.diff(x), np.diff(y)) * np.cos(np.radians(coordinates[1:, 1]))
    distances_m = np.concatenate([[0], np.cumsum(np.where(is_gap, 0, steps_m))])
    profile_distances_m = np.linspace(0, distances_m[-1], len(place.trail.profile))
    elevations_m = np.interp(distances_m, profile_distances_m, place.trail.profile)
    return np.split(np.column_stack([x, y, elevations_m]), np.flatnonzero(is_gap) + 1)


def fit_route_projection(
    place: Place, parts: list[NDArray[np.float64]], layout: PictureLayout
) -> Projection:
    return fit_projection(np.vstack(parts), place.point.y, MIN_ROUTE_VIEW_WIDTH_M, layout)


def fit_projection(
    points: NDArray[np.float64], lat: float, min_view_width_m: float, layout: PictureLayout
) -> Projection:
    """Return the projection that centers the (x, y, elevation) `points` in the subject box."""
    units_per_meter = 1 / math.cos(math.radians(lat))
    height_shift = HEIGHT_SHIFT * units_per_meter
    view_x = points[:, 0]
    view_y = points[:, 1] * GROUND_FORESHORTENING + points[:, 2] * height_shift
    left, top, right, bottom = layout.subject_box
    scale = 1 / max(
        float(np.ptp(view_x)) / ((right - left) * layout.width),
        float(np.ptp(view_y)) / ((bottom - top) * layout.height),
        min_view_width_m * units_per_meter / layout.width,
    )
    return Projection(
        scale_x=scale,
        scale_y=-scale * GROUND_FORESHORTENING,
        scale_elevation=-scale * height_shift,
        offset_x=((left + right) * layout.width - (view_x.min() + view_x.max()) * scale) / 2,
        offset_y=((top + bottom) * layout.height + (view_y.min() + view_y.max()) * scale) / 2,
    )

"""The demo park's plane, in meters east and north of its center, and rasters over it."""

import math
from typing import Any, TypeVar

import numpy as np
import shapely
from numpy.typing import ArrayLike, NDArray
from rasterio.features import rasterize
from rasterio.transform import from_bounds
from scipy import ndimage
from shapely.geometry.base import BaseGeometry

from dev.demo_park.layout import CENTER_LAT, CENTER_LON, Position
from importers.trails.lines import METERS_PER_DEGREE, Floats

Geometry = TypeVar("Geometry", bound=BaseGeometry)
Cells = NDArray[np.int64]

HALF_WIDTH_M = 12_000
CELL_SIZE_M = 50
SIZE = 2 * HALF_WIDTH_M // CELL_SIZE_M
EXTENT = shapely.box(-HALF_WIDTH_M, -HALF_WIDTH_M, HALF_WIDTH_M, HALF_WIDTH_M)


def create_point(position_km: Position) -> shapely.Point:
    return shapely.Point(position_km[0] * 1000, position_km[1] * 1000)


def convert_to_degrees(geometry: Geometry) -> Geometry:
    scale = METERS_PER_DEGREE * np.array([math.cos(math.radians(CENTER_LAT)), 1])
    center = np.array([CENTER_LON, CENTER_LAT])
    return shapely.transform(geometry, lambda positions: (center + positions / scale).round(6))


def find_cells(geometry: BaseGeometry) -> Cells:
    """Return the flat index of the cell under each vertex."""
    x, y = shapely.get_coordinates(geometry).T
    indexes = (np.array([HALF_WIDTH_M - y, HALF_WIDTH_M + x]) // CELL_SIZE_M).astype(int)
    return np.asarray(np.ravel_multi_index(tuple(indexes), (SIZE, SIZE), mode="clip"))


def get_cell_centers(cells: ArrayLike) -> Floats:
    rows, columns = np.divmod(cells, SIZE)
    indexes = np.column_stack([columns, SIZE - 1 - rows])
    return np.asarray((indexes + 0.5) * CELL_SIZE_M - HALF_WIDTH_M)


def rasterize_geometry(geometry: BaseGeometry, size: int = SIZE) -> NDArray[np.bool_]:
    transform = from_bounds(*EXTENT.bounds, size, size)
    return np.asarray(rasterize([geometry], (size, size), transform=transform, dtype="uint8") > 0)


def generate_noise(random: np.random.Generator, feature_size_m: float, size: int = SIZE) -> Floats:
    """Return smooth noise with a standard deviation of 1."""
    sigma = feature_size_m / (2 * HALF_WIDTH_M) * size / 2
    spectrum = ndimage.fourier_gaussian(np.fft.rfft2(random.normal(size=(size, size))), sigma, size)
    noise = np.fft.irfft2(spectrum)
    return np.asarray(noise / noise.std())


def smooth_line(positions: NDArray[Any], pass_count: int = 2) -> shapely.LineString:
    """Round the corners by Chaikin's algorithm, keeping both ends."""
    for _ in range(pass_count):
        starts, steps = positions[:-1], np.diff(positions, axis=0)
        cuts = np.stack([starts + steps / 4, starts + 3 * steps / 4], axis=1).reshape(-1, 2)
        positions = np.vstack([positions[:1], cuts, positions[-1:]])
    return shapely.LineString(positions)

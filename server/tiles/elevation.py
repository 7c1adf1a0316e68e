"""Reads ELEVATION_SOURCE, the one raster behind terrain, contours, profiles and pictures."""

from functools import cache

import numpy as np
import rasterio
from django.conf import settings
from numpy.typing import NDArray
from pyproj import Transformer
from rasterio.coords import disjoint_bounds
from rasterio.enums import Resampling
from rasterio.transform import from_bounds
from rasterio.vrt import WarpedVRT
from rasterio.warp import transform_bounds
from rasterio.windows import Window
from scipy.ndimage import map_coordinates

from common.geometry import WEB_MERCATOR_SRID, WGS84_SRID, Bounds

# Consecutive route points are close together, so a chunk of them spans a small window.
SAMPLE_CHUNK_SIZE = 256
# USGS's national raster has an undeclared second nodata value, -3.4e38. Cubic resampling spreads
# it to neighboring pixels with either sign.
MIN_ELEVATION_M = -500
MAX_ELEVATION_M = 9000


def sample_elevations(coordinates: NDArray[np.float64]) -> NDArray[np.float64]:
    """Return the bilinear elevation in meters at each (lon, lat) of a route; NaN if unknown."""
    elevations_m = np.full(len(coordinates), np.nan)
    if not settings.ELEVATION_SOURCE:
        return elevations_m
    with rasterio.open(settings.ELEVATION_SOURCE) as dataset:
        transformer = get_transformer(dataset.crs.to_wkt())
        columns, rows = ~dataset.transform @ transformer.transform(*coordinates.T)
        is_inside = (
            (columns >= 0) & (columns < dataset.width) & (rows >= 0) & (rows < dataset.height)
        )
        inside_indexes = np.flatnonzero(is_inside)
        for start_index in range(0, len(inside_indexes), SAMPLE_CHUNK_SIZE):
            indexes = inside_indexes[start_index : start_index + SAMPLE_CHUNK_SIZE]
            elevations_m[indexes] = interpolate_pixels(dataset, rows[indexes], columns[indexes])
    return elevations_m


@cache
def get_transformer(target_crs_wkt: str) -> Transformer:
    return Transformer.from_crs(WGS84_SRID, target_crs_wkt, always_xy=True)


def interpolate_pixels(
    dataset: rasterio.DatasetReader, rows: NDArray[np.float64], columns: NDArray[np.float64]
) -> NDArray[np.float64]:
    window = Window.from_slices(
        (max(int(rows.min()) - 1, 0), min(int(rows.max()) + 2, dataset.height)),
        (max(int(columns.min()) - 1, 0), min(int(columns.max()) + 2, dataset.width)),
    )
    pixels = dataset.read(1, window=window, masked=True, out_dtype="float64").filled(np.nan)
    mask_invalid_elevations(pixels)
    # A pixel's value lies at its center, half a pixel from its corner.
    positions = [rows - window.row_off - 0.5, columns - window.col_off - 0.5]
    return np.asarray(map_coordinates(pixels, positions, order=1, mode="nearest"))


def read_elevation_grid(
    bounds: Bounds, width: int, height: int, resampling: Resampling = Resampling.cubic
) -> NDArray[np.float32] | None:
    """Return elevations over the EPSG:3857 `bounds`, NaN where unknown; None if all unknown."""
    if not settings.ELEVATION_SOURCE:
        return None
    with rasterio.open(settings.ELEVATION_SOURCE) as dataset:
        source_bounds = transform_bounds(WEB_MERCATOR_SRID, dataset.crs, *bounds)
        if disjoint_bounds(source_bounds, dataset.bounds):
            return None
        # WarpedVRT reads full resolution unless the dataset is opened at an overview level.
        decimation = (source_bounds[2] - source_bounds[0]) / width / dataset.res[0]
        overview_count = sum(factor <= decimation for factor in dataset.overviews(1))
    with (
        rasterio.open(settings.ELEVATION_SOURCE, overview_level=overview_count - 1) as dataset,
        WarpedVRT(
            dataset,
            crs=f"EPSG:{WEB_MERCATOR_SRID}",
            transform=from_bounds(*bounds, width, height),
            width=width,
            height=height,
            resampling=resampling,
            dtype="float32",
            nodata=np.nan,
        ) as warped_dataset,
    ):
        grid: NDArray[np.float32] = warped_dataset.read(1)
    mask_invalid_elevations(grid)
    return None if np.isnan(grid).all() else grid


def mask_invalid_elevations(elevations_m: NDArray[np.floating]) -> None:
    elevations_m[(elevations_m < MIN_ELEVATION_M) | (elevations_m > MAX_ELEVATION_M)] = np.nan

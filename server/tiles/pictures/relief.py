"""Shaded relief seen obliquely."""

import math

import numpy as np
import shapely
from numpy.typing import NDArray
from PIL import Image, ImageColor, ImageDraw
from rasterio.enums import Resampling
from scipy.ndimage import gaussian_filter, uniform_filter

from common.geometry import TO_WEB_MERCATOR, WORLD_WIDTH_M, Bounds
from tiles.basemap import read_basemap_geometries
from tiles.elevation import read_elevation_grid
from tiles.pictures.framing import PictureLayout, Projection

Grid = NDArray[np.float32]

ELEVATION_COLORS = ["#3F8352", "#689E5E", "#A3BA7C", "#E3DAB6", "#FFFAF0"]
SHADOW_COLOR = "#0C2838"
HIGHLIGHT_COLOR = "#FFF8DC"
WATER_COLOR = "#5DB8E0"
UNKNOWN_TERRAIN_COLOR = "#B9CBB8"
# Terrain this far above or below the subject can shift into the picture.
MAX_RELIEF_M = 1500
MIN_COLOR_RANGE_M = 1100
ROWS_PER_PIXEL = 1.3
MIN_KNOWN_FRACTION = 0.45


def render_relief(
    projection: Projection, layout: PictureLayout, subject_elevation_m: float
) -> Image.Image | None:
    """Return the terrain in view, or None where the elevation source covers too little of it."""
    margin_px = -projection.scale_elevation * MAX_RELIEF_M
    west, north = projection.unproject_pixel(0, -margin_px, subject_elevation_m)
    east, south = projection.unproject_pixel(
        layout.width, layout.height + margin_px, subject_elevation_m
    )
    bounds = (west, south, east, north)
    row_count = round((layout.height + 2 * margin_px) * ROWS_PER_PIXEL)
    grid = read_elevation_grid(bounds, layout.width, row_count, Resampling.cubic_spline)
    if grid is None or np.isfinite(grid).mean() < MIN_KNOWN_FRACTION:
        return None

    unknown_fraction = uniform_filter(np.isnan(grid).astype(np.float32), 60)
    grid = np.nan_to_num(grid, nan=float(np.nanmin(grid)))
    colors = shade_terrain(grid, (east - west) / layout.width, (north - south) / row_count)
    colors = blend_color(colors, WATER_COLOR, draw_water_mask(bounds, layout.width, row_count))
    colors = blend_color(colors, UNKNOWN_TERRAIN_COLOR, np.minimum(unknown_fraction * 2.4, 1))

    northings = np.linspace(north, south, row_count)[:, np.newaxis]
    _, pixel_rows = projection.project_points(0, northings, grid)
    return Image.fromarray(tilt_colors(colors, pixel_rows, layout.height).astype(np.uint8))


def blend_color(colors: Grid, color: str, opacity: Grid) -> Grid:
    rgb = np.array(ImageColor.getrgb(color), np.float32)
    return np.asarray(colors + (rgb - colors) * opacity[..., np.newaxis].astype(np.float32))


def shade_terrain(grid: Grid, column_width: float, row_height: float) -> Grid:
    """Return RGB by elevation, lit from the west-northwest."""
    lowest_m, highest_m = np.percentile(grid[::8, ::8], [2, 99.8])
    height_fraction = (grid - lowest_m) / max((highest_m - lowest_m) * 1.3, MIN_COLOR_RANGE_M)
    stops = np.linspace(0, 1, len(ELEVATION_COLORS))
    ramp = np.array([ImageColor.getrgb(color) for color in ELEVATION_COLORS])
    channels = [np.interp(height_fraction, stops, channel).astype(np.float32) for channel in ramp.T]
    colors = np.dstack(channels)

    south_slope, east_slope = np.gradient(gaussian_filter(grid, 0.8), row_height, column_width)
    illumination = np.tanh(2.1 * (0.9 * east_slope + 0.25 * south_slope))
    steepness = np.tanh(np.hypot(east_slope, south_slope))
    shadow_opacity = 0.58 * np.maximum(-illumination, 0) + 0.2 * steepness
    lit_colors = blend_color(colors, HIGHLIGHT_COLOR, 0.26 * np.maximum(illumination, 0))
    return blend_color(lit_colors, SHADOW_COLOR, shadow_opacity)


def draw_water_mask(bounds: Bounds, width: int, height: int) -> Grid:
    """Return the opacity of lakes and streams over `bounds`."""
    west, south, east, north = bounds
    zoom = min(int(math.log2(WORLD_WIDTH_M / (east - west))) + 2, 13)
    degree_bounds = TO_WEB_MERCATOR.transform_bounds(*bounds, direction="INVERSE")
    # Drawn at twice the size, because ImageDraw does not antialias.
    mask = Image.new("L", (width * 2, height * 2))
    draw = ImageDraw.Draw(mask)
    scale = (mask.width / (east - west), mask.height / (south - north))

    def convert_to_pixels(line: shapely.Geometry) -> list[float]:
        return list(((shapely.get_coordinates(line) - (west, north)) * scale).ravel())

    for stream in read_basemap_geometries("waterway", degree_bounds, zoom):
        draw.line(convert_to_pixels(stream), fill=170, width=3)
    for lake in read_basemap_geometries("water", degree_bounds, zoom):
        for ring_index, ring in enumerate(shapely.get_rings(lake)):
            draw.polygon(convert_to_pixels(ring), fill=240 if ring_index == 0 else 0)
    return np.asarray(mask.reduce(2), np.float32) / np.float32(255)


def tilt_colors(colors: Grid, pixel_rows: Grid, height: int) -> Grid:
    """Return the picture in which each grid cell lies at `pixel_rows`, near cells hiding far."""
    row_count, width = pixel_rows.shape
    # Scanning from the front row, a cell is visible where it rises above all cells before it.
    skylines = np.maximum.accumulate(-pixel_rows[::-1], axis=0)
    grid_rows = np.arange(row_count)[::-1]
    source_rows = np.column_stack(
        [np.interp(-np.arange(height), skyline, grid_rows) for skyline in skylines.T]
    )
    upper_rows = np.minimum(source_rows.astype(int), row_count - 2)
    weights = (source_rows - upper_rows)[..., np.newaxis]
    columns = np.arange(width)
    picture = (
        colors[upper_rows, columns] * (1 - weights) + colors[upper_rows + 1, columns] * weights
    )
    return np.asarray(picture, np.float32)

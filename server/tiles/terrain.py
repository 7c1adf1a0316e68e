"""Terrarium elevation tiles, for hillshade, tint and 3D."""

import io

import numpy as np
from PIL import Image

from tiles.elevation import read_elevation_grid
from tiles.grid import Tile

TILE_SIZE_PX = 512
MAX_TERRAIN_ZOOM = 12
TERRARIUM_OFFSET_M = 32768


def render_terrain_tile(tile: Tile) -> bytes:
    grid = read_elevation_grid(tile.get_bounds(), TILE_SIZE_PX, TILE_SIZE_PX)
    if grid is None:
        return b""
    # A step proportional to the pixel size bounds the slope error, which shows as banding.
    step_m = min(0.5 * 2 ** (MAX_TERRAIN_ZOOM - tile.zoom), 4)
    elevations_m = np.round(np.nan_to_num(grid) / step_m) * step_m
    values = ((elevations_m + TERRARIUM_OFFSET_M) * 256).astype(np.uint32)
    channels = np.dstack([values >> 16, (values >> 8) & 255, values & 255]).astype(np.uint8)
    output = io.BytesIO()
    Image.fromarray(channels).save(output, "WEBP", lossless=True, method=2, quality=30)
    return output.getvalue()

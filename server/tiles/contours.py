"""Contour line tiles, in feet as on US topographic maps."""

import math

import contourpy
import numpy as np
import shapely
from rasterio.enums import Resampling

from common.geometry import METERS_PER_FOOT
from tiles.elevation import read_elevation_grid
from tiles.grid import Tile
from tiles.mvt import EXTENT, query_vector_tile

INTERVAL_FT_BY_ZOOM = {10: 400, 11: 200, 12: 200, 13: 100, 14: 40}
CONTOURS_PER_INDEX = 5
GRID_SIZE_PX = 256
BUFFER_PX = 4
# In tile units.
SIMPLIFY_TOLERANCE = 2
MIN_LINE_LENGTH = 60

CONTOUR_TILE_SQL = """
    SELECT ST_AsMVT(contours, 'contours') FROM (
        SELECT ST_GeomFromWKB(wkb) AS geom, elevation_ft AS "elevationFt",
               mod(elevation_ft, %(index_interval_ft)s) = 0 AS "isIndex"
        FROM unnest(%(wkbs)s::bytea[], %(elevations_ft)s::int[]) AS lines (wkb, elevation_ft)
    ) AS contours
"""


def render_contour_tile(tile: Tile) -> bytes:
    lines_by_elevation_ft = trace_contours(tile)
    if not lines_by_elevation_ft:
        return b""
    return query_vector_tile(
        CONTOUR_TILE_SQL,
        {
            "wkbs": [lines.wkb for lines in lines_by_elevation_ft.values()],
            "elevations_ft": list(lines_by_elevation_ft),
            "index_interval_ft": INTERVAL_FT_BY_ZOOM[tile.zoom] * CONTOURS_PER_INDEX,
        },
    )


def trace_contours(tile: Tile) -> dict[int, shapely.MultiLineString]:
    """Return the lines of each contour elevation, in tile units."""
    size_px = GRID_SIZE_PX + 2 * BUFFER_PX
    bounds = tile.get_bounds(BUFFER_PX / GRID_SIZE_PX)
    grid_m = read_elevation_grid(bounds, size_px, size_px, Resampling.cubic_spline)
    if grid_m is None:
        return {}
    grid_ft = grid_m / METERS_PER_FOOT
    pixel_centers = (np.arange(size_px) - BUFFER_PX + 0.5) * EXTENT / GRID_SIZE_PX
    generator = contourpy.contour_generator(pixel_centers, pixel_centers, grid_ft)

    interval_ft = INTERVAL_FT_BY_ZOOM[tile.zoom]
    lowest_ft = math.ceil(np.nanmin(grid_ft) / interval_ft) * interval_ft
    lines_by_elevation_ft = {}
    for elevation_ft in range(lowest_ft, int(np.nanmax(grid_ft)) + 1, interval_ft):
        traced_lines = (
            shapely.LineString(np.asarray(line)) for line in generator.lines(elevation_ft)
        )
        lines = [
            shapely.get_coordinates(line.simplify(SIMPLIFY_TOLERANCE, preserve_topology=False))
            for line in traced_lines
            if line.length >= MIN_LINE_LENGTH
        ]
        if lines:
            lines_by_elevation_ft[elevation_ft] = shapely.MultiLineString(
                [line.round() for line in lines]
            )
    return lines_by_elevation_ft

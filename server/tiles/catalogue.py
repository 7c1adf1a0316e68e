"""Tiles of the catalogue's pins and trail lines."""

from search.models import ALL_PINS_ZOOM
from tiles.grid import Tile
from tiles.mvt import EXTENT, query_vector_tile

MIN_TRAIL_LINE_ZOOM = 10
MAX_CATALOGUE_ZOOM = ALL_PINS_ZOOM + 1

CATALOGUE_TILE_SQL = """
    WITH pins AS (
        SELECT ST_AsMVTGeom(pin, ST_TileEnvelope(%(zoom)s, %(x)s, %(y)s)) AS geom,
               place_id AS id, kind, name, pin_min_zoom AS "minZoom",
               length_m AS "lengthM", gain_m AS "gainM", difficulty,
               dogs_allowed AS "dogsAllowed", accessible,
               campground_type AS "campgroundType", price_usd AS "priceUsd"
        FROM search_placesummary
        WHERE pin && ST_TileEnvelope(%(zoom)s, %(x)s, %(y)s) AND pin_min_zoom <= %(zoom)s
    ), segments AS (
        SELECT name, line FROM places_trailsegment
        WHERE %(has_lines)s AND line && ST_TileEnvelope(%(zoom)s, %(x)s, %(y)s, margin => 0.02)
    ), trails AS (
        SELECT ST_AsMVTGeom(
            ST_Simplify(line, %(tolerance_m)s), ST_TileEnvelope(%(zoom)s, %(x)s, %(y)s)
        ) AS geom
        FROM segments
    ), trail_names AS (
        -- Names follow a smoothed copy, because text cannot bend around switchbacks.
        SELECT name, ST_AsMVTGeom(
            ST_ChaikinSmoothing(ST_Simplify(line, 120), 2), ST_TileEnvelope(%(zoom)s, %(x)s, %(y)s)
        ) AS geom
        FROM segments WHERE %(has_names)s AND name <> ''
    )
    SELECT (SELECT ST_AsMVT(pins, 'pins') FROM pins)
        || (SELECT ST_AsMVT(trails, 'trails') FROM trails WHERE geom IS NOT NULL)
        || (SELECT ST_AsMVT(trail_names, 'trail_names') FROM trail_names WHERE geom IS NOT NULL)
"""


def render_catalogue_tile(tile: Tile) -> bytes:
    return query_vector_tile(
        CATALOGUE_TILE_SQL,
        {
            **tile._asdict(),
            "has_lines": tile.zoom >= MIN_TRAIL_LINE_ZOOM,
            "has_names": tile.zoom == MAX_CATALOGUE_ZOOM,
            "tolerance_m": 2 * tile.width_m / EXTENT,
        },
    )

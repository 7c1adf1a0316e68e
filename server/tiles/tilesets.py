"""The tilesets that the map style refers to."""

from collections.abc import Callable
from dataclasses import dataclass

from django.core.cache import cache

from tiles.basemap import read_basemap_tile
from tiles.catalogue import MAX_CATALOGUE_ZOOM, render_catalogue_tile
from tiles.contours import INTERVAL_FT_BY_ZOOM, render_contour_tile
from tiles.grid import Tile
from tiles.storage import read_or_render
from tiles.terrain import MAX_TERRAIN_ZOOM, render_terrain_tile

VECTOR_TILE_TYPE = "application/vnd.mapbox-vector-tile"
DAY_S = 24 * 60 * 60
CATALOGUE_CACHE_TIMEOUT_S = 60


@dataclass(frozen=True)
class Tileset:
    get_content: Callable[[Tile], bytes]
    min_zoom: int
    max_zoom: int
    content_type: str = VECTOR_TILE_TYPE
    max_age_s: int = 30 * DAY_S

    def contains_tile(self, tile: Tile) -> bool:
        return self.min_zoom <= tile.zoom <= self.max_zoom and max(tile.x, tile.y) < 1 << tile.zoom


def get_terrain_tile(tile: Tile) -> bytes:
    return read_or_render("terrain/{}/{}/{}".format(*tile), lambda: render_terrain_tile(tile))


def get_contour_tile(tile: Tile) -> bytes:
    return read_or_render("contours/{}/{}/{}".format(*tile), lambda: render_contour_tile(tile))


def get_catalogue_tile(tile: Tile) -> bytes:
    """Imports change these tiles, so they are cached briefly instead of stored."""
    key = "catalogue/{}/{}/{}".format(*tile)
    content = cache.get_or_set(key, lambda: render_catalogue_tile(tile), CATALOGUE_CACHE_TIMEOUT_S)
    return content or b""


TILESETS = {
    "basemap": Tileset(read_basemap_tile, 0, 14),
    "terrain": Tileset(get_terrain_tile, 7, MAX_TERRAIN_ZOOM, "image/webp"),
    "contours": Tileset(get_contour_tile, min(INTERVAL_FT_BY_ZOOM), max(INTERVAL_FT_BY_ZOOM)),
    "places": Tileset(get_catalogue_tile, 0, MAX_CATALOGUE_ZOOM, max_age_s=600),
}

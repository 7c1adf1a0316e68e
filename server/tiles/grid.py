"""The Web Mercator z/x/y tile grid."""

from collections.abc import Iterator
from typing import NamedTuple

from common.geometry import TO_WEB_MERCATOR, WORLD_WIDTH_M, Bounds


class Tile(NamedTuple):
    zoom: int
    x: int
    y: int

    @property
    def width_m(self) -> float:
        return WORLD_WIDTH_M / (1 << self.zoom)

    def get_bounds(self, buffer_fraction: float = 0) -> Bounds:
        """Return the EPSG:3857 bounds, widened on each side by `buffer_fraction` of a tile."""
        west = (self.x - buffer_fraction) * self.width_m - WORLD_WIDTH_M / 2
        north = WORLD_WIDTH_M / 2 - (self.y - buffer_fraction) * self.width_m
        size_m = (1 + 2 * buffer_fraction) * self.width_m
        return (west, north - size_m, west + size_m, north)


def get_tile_ranges(bounds: Bounds, zoom: int) -> tuple[range, range]:
    """Return the x and y ranges of the tiles that cover the EPSG:4326 `bounds`."""
    west, south, east, north = bounds
    first_tile, last_tile = find_tile(west, north, zoom), find_tile(east, south, zoom)
    return range(first_tile.x, last_tile.x + 1), range(first_tile.y, last_tile.y + 1)


def iterate_tiles(bounds: Bounds, zoom: int) -> Iterator[Tile]:
    x_range, y_range = get_tile_ranges(bounds, zoom)
    return (Tile(zoom, x, y) for x in x_range for y in y_range)


def find_tile(lon: float, lat: float, zoom: int) -> Tile:
    x_m, y_m = TO_WEB_MERCATOR.transform(lon, lat)
    side_count = 1 << zoom
    x, y = (
        min(max(int((0.5 + offset_m / WORLD_WIDTH_M) * side_count), 0), side_count - 1)
        for offset_m in (x_m, -y_m)
    )
    return Tile(zoom, x, y)

"""Reads BASEMAP_ARCHIVE, the operator's OpenMapTiles archive."""

import gzip
import mmap
from functools import cache, lru_cache
from pathlib import Path
from typing import Any

import pyogrio
import shapely
from django.conf import settings
from pmtiles.tile import Compression, deserialize_directory, deserialize_header, zxy_to_tileid
from pmtiles.tile import find_tile as find_directory_entry
from shapely.geometry.base import BaseGeometry

from common.geometry import Bounds
from tiles.grid import Tile, iterate_tiles


class BasemapArchive:
    """Keeps decoded directories, which pmtiles.Reader would decode again for every tile."""

    def __init__(self, path: str) -> None:
        with Path(path).open("rb") as file:
            self.content = mmap.mmap(file.fileno(), 0, access=mmap.ACCESS_READ)
        self.header = deserialize_header(self.content[:127])
        self.get_directory = lru_cache(maxsize=64)(self.read_directory)

    def read_directory(self, offset: int, length: int) -> Any:
        return deserialize_directory(self.content[offset : offset + length])

    def read_tile(self, tile: Tile) -> bytes:
        tile_id = zxy_to_tileid(*tile)
        directory = self.get_directory(self.header["root_offset"], self.header["root_length"])
        while entry := find_directory_entry(directory, tile_id):
            if entry.run_length > 0:
                offset = self.header["tile_data_offset"] + entry.offset
                return self.content[offset : offset + entry.length]
            leaf_offset = self.header["leaf_directory_offset"] + entry.offset
            directory = self.get_directory(leaf_offset, entry.length)
        return b""


@cache
def open_archive(path: str) -> BasemapArchive:
    return BasemapArchive(path)


def read_basemap_tile(tile: Tile) -> bytes:
    """Return the gzipped vector tile; empty where the archive has none."""
    if not settings.BASEMAP_ARCHIVE:
        return b""
    archive = open_archive(settings.BASEMAP_ARCHIVE)
    content = archive.read_tile(tile)
    is_uncompressed = archive.header["tile_compression"] == Compression.NONE
    return gzip.compress(content) if content and is_uncompressed else content


def read_basemap_geometries(layer: str, bounds: Bounds, zoom: int) -> list[BaseGeometry]:
    """Return the single-part EPSG:3857 geometries of `layer` in the tiles over `bounds`."""
    # Tiles are decoded one by one, because GDAL scans a whole zoom level to open an archive.
    return [
        geometry
        for tile in iterate_tiles(bounds, zoom)
        if (content := read_basemap_tile(tile))
        for geometry in decode_layer(content, tile, layer)
    ]


@lru_cache(maxsize=256)
def decode_layer(content: bytes, tile: Tile, layer: str) -> list[BaseGeometry]:
    try:
        _, _, geometries, _ = pyogrio.raw.read(
            content, layer=layer, columns=[], Z=tile.zoom, X=tile.x, Y=tile.y
        )
    except pyogrio.errors.DataLayerError:  # The tile has no such layer.
        return []
    return list(shapely.get_parts(shapely.from_wkb(geometries)))

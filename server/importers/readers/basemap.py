"""Reads named peaks and lakes from BASEMAP_ARCHIVE."""

import gzip
import itertools
from collections import defaultdict
from collections.abc import Iterator, Sequence
from contextlib import suppress

import numpy as np
import shapely
from pyogrio.errors import DataLayerError

from common.geometry import TO_WEB_MERCATOR, WORLD_WIDTH_M
from importers.models import LandmarkKind
from importers.readers.features import Feature, read_dataset
from importers.trails.types import Destination
from tiles.basemap import read_basemap_tile
from tiles.grid import Tile

# The OpenMapTiles schema has every lake name at this zoom.
DETAIL_ZOOM = 14
LAYER_NAMES = ("mountain_peak", "water", "water_name")
NAME_FIELDS = ("name", "name:latin")


def read_destinations(lines: Sequence[shapely.LineString]) -> Iterator[Destination]:
    """Yield the peaks, and the lakes with their shorelines, in the tiles around `lines`."""
    features = read_layers(find_surrounding_tiles(lines))
    for peak in features["mountain_peak"]:
        if peak.get(*NAME_FIELDS) and peak.get("class") in ("peak", "volcano"):
            yield Destination(peak.get(*NAME_FIELDS), LandmarkKind.PEAK, peak.get_point())

    # A lake's polygon has no name and is cut at tile edges; its label lies inside it.
    pieces = [water.geometry for water in features["water"] if water.get("class") == "lake"]
    lakes = shapely.STRtree(shapely.get_parts(shapely.union_all(shapely.make_valid(pieces))))
    for label in features["water_name"]:
        if label.get(*NAME_FIELDS) and label.get("class") == "lake":
            for lake in lakes.geometries[lakes.query(label.get_point(), "within")]:
                yield Destination(label.get(*NAME_FIELDS), LandmarkKind.LAKE, lake)


def find_surrounding_tiles(lines: Sequence[shapely.LineString]) -> set[tuple[int, int]]:
    x, y = TO_WEB_MERCATOR.transform(*shapely.get_coordinates(lines).T)
    tiles = (np.column_stack([x, -y]) / WORLD_WIDTH_M + 0.5) * 2**DETAIL_ZOOM
    return {
        (column + column_offset, row + row_offset)
        for column, row in np.unique(tiles.astype(int), axis=0).tolist()
        for column_offset, row_offset in itertools.product((-1, 0, 1), repeat=2)
    }


def read_layers(tiles: set[tuple[int, int]]) -> dict[str, list[Feature]]:
    features: dict[str, list[Feature]] = defaultdict(list)
    for x, y in sorted(tiles):
        tile = gzip.decompress(read_basemap_tile(Tile(DETAIL_ZOOM, x, y)))
        for name in LAYER_NAMES:
            if name.encode() in tile:
                with suppress(DataLayerError):
                    features[name] += read_dataset(tile, layer=name, X=x, Y=y, Z=DETAIL_ZOOM)
    return features

"""Writes the demo park's elevation raster and its OpenMapTiles-schema basemap."""

import gzip
import tempfile
from collections import defaultdict
from pathlib import Path

import numpy as np
import pyogrio.raw
import rasterio
import shapely
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write
from rasterio.features import shapes
from rasterio.transform import from_bounds
from shapely.geometry import shape

from common.geometry import METERS_PER_FOOT
from dev.demo_park import layout
from dev.demo_park.feature_files import Features
from dev.demo_park.grid import (
    EXTENT,
    SIZE,
    convert_to_degrees,
    create_point,
    find_cells,
    generate_noise,
    smooth_line,
)
from dev.demo_park.landscape import Landscape

MIN_ZOOM, MAX_ZOOM = 7, 14
TREE_LINE_M = 2950
SNOW_LINE_M = 3620
BOUNDS = convert_to_degrees(EXTENT).bounds


def write_elevation_raster(landscape: Landscape, output_path: Path) -> None:
    elevations_m = landscape.terrain.detailed_elevations_m
    height, width = elevations_m.shape
    transform = from_bounds(*BOUNDS, width, height)
    with rasterio.open(
        output_path, "w", "GTiff", width, height, 1, "EPSG:4326", transform, "float32"
    ) as raster:
        raster.write(elevations_m, 1)


def write_basemap(landscape: Landscape, output_path: Path) -> None:
    layers = build_layers(landscape)
    # Vector tiles of single layers concatenate into one tile with all of them.
    tiles: dict[int, bytes] = defaultdict(bytes)
    for name, features in layers.items():
        for tile_id, content in encode_layer(name, features).items():
            tiles[tile_id] += content
    bounds_names = ("min_lon_e7", "min_lat_e7", "max_lon_e7", "max_lat_e7")
    with write(output_path) as writer:
        for tile_id in sorted(tiles):
            writer.write_tile(tile_id, gzip.compress(tiles[tile_id], mtime=0))
        writer.finalize(
            {
                "tile_type": TileType.MVT,
                "tile_compression": Compression.GZIP,
                **{
                    name: round(edge * 1e7) for name, edge in zip(bounds_names, BOUNDS, strict=True)
                },
            },
            {
                "attribution": layout.CREDIT,
                "vector_layers": [{"id": name, "fields": {}} for name in layers],
            },
        )


def encode_layer(name: str, features: Features) -> dict[int, bytes]:
    field_names = list(features[0][1])
    with tempfile.TemporaryDirectory() as temporary_directory:
        directory = Path(temporary_directory) / name
        pyogrio.raw.write(
            str(directory),
            shapely.to_wkb([convert_to_degrees(geometry) for geometry, _ in features]),
            [np.array([properties[field] for _, properties in features]) for field in field_names],
            field_names,
            layer=name,
            driver="MVT",
            geometry_type="Unknown",
            crs="EPSG:4326",
            dataset_options={"MINZOOM": MIN_ZOOM, "MAXZOOM": MAX_ZOOM, "COMPRESS": "NO"},
        )
        return {
            zxy_to_tileid(*map(int, path.with_suffix("").parts[-3:])): path.read_bytes()
            for path in directory.glob("*/*/*.pbf")
        }


def build_layers(landscape: Landscape) -> dict[str, Features]:
    lakes = landscape.water.lakes
    road = smooth_line(np.array(layout.ROAD_COURSE) * 1000, 4)
    return {
        "landcover": build_landcover(landscape),
        "water": [(lake.shore, {"class": "lake"}) for lake in lakes.values()],
        "water_name": [
            (lake.shore.centroid, {"class": "lake", "name": name}) for name, lake in lakes.items()
        ],
        "waterway": build_waterways(landscape),
        "mountain_peak": build_peaks(landscape),
        "transportation": [(road, {"class": "secondary"})],
        "transportation_name": [(road, {"class": "secondary", "name": layout.ROAD_NAME})],
        "place": [
            (create_point(position), {"class": "village", "name": name, "rank": 11})
            for name, position in layout.TOWNS.items()
        ],
    }


def build_waterways(landscape: Landscape) -> Features:
    lakes = shapely.union_all([lake.shore for lake in landscape.water.lakes.values()])
    features: Features = [
        (line, {"class": "stream", "name": "", "intermittent": 1})
        for line in landscape.terrain.streams
    ]
    for river in landscape.water.rivers:
        line = shapely.LineString(river.positions).difference(lakes)
        waterway_class = "river" if river.name.endswith("River") else "stream"
        features.append((line, {"class": waterway_class, "name": river.name, "intermittent": 0}))
    return features


def build_peaks(landscape: Landscape) -> Features:
    features: Features = []
    for name, point in landscape.peaks.items():
        [elevation_m] = landscape.terrain.elevations_m.ravel()[find_cells(point)]
        heights = {"ele": round(elevation_m), "ele_ft": round(elevation_m / METERS_PER_FOOT)}
        features.append((point, {"class": "peak", "name": name, "rank": 1, **heights}))
    return features


def build_landcover(landscape: Landscape) -> Features:
    noise = generate_noise(np.random.default_rng(layout.RANDOM_SEED), 450)
    elevations_m = landscape.terrain.elevations_m + 45 * noise
    masks = {
        "wood": (elevations_m < TREE_LINE_M) & (noise < 1.2),
        "ice": elevations_m > SNOW_LINE_M,
    }
    transform = from_bounds(*EXTENT.bounds, SIZE, SIZE)
    return [
        (polygon, {"class": name})
        for name, mask in masks.items()
        for outline, _ in shapes(mask.astype(np.uint8), mask, transform=transform)
        if (polygon := shape(outline).simplify(45).buffer(-50, quad_segs=3).buffer(50, quad_segs=3))
    ]

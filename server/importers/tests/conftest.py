import json

import numpy as np
import pytest
import rasterio
from rasterio.transform import from_bounds

from importers.pipeline import run_import
from importers.source import ImportContext
from importers.sources.registry import SOURCES
from importers.tests.support import convert_to_degrees


@pytest.fixture
def import_file(db):
    def run(source, path, **context_fields):
        source = SOURCES.get(source, source)
        return run_import(source, ImportContext(source.attribution, (path,), **context_fields))

    return run


@pytest.fixture
def import_json(import_file, tmp_path):
    def run(source, content, **context_fields):
        path = tmp_path / "input.json"
        path.write_text(json.dumps(content))
        return import_file(source, path, **context_fields)

    return run


@pytest.fixture
def import_features(import_json):
    def run(source, *features, **context_fields):
        return import_json(
            source, {"type": "FeatureCollection", "features": features}, **context_fields
        )

    return run


@pytest.fixture
def set_terrain(settings, tmp_path):
    """Return a function that makes `compute_elevation(x_m, y_m)` the elevation source."""

    def write_raster(compute_elevation):
        centers_m = np.arange(-2990, 3000, 20)
        size = len(centers_m)
        bounds = (*convert_to_degrees(-3000, -3000), *convert_to_degrees(3000, 3000))
        settings.ELEVATION_SOURCE = str(tmp_path / "terrain.tif")
        profile = (size, size, 1, "EPSG:4326", from_bounds(*bounds, size, size), "float32")
        with rasterio.open(settings.ELEVATION_SOURCE, "w", "GTiff", *profile) as raster:
            raster.write(compute_elevation(*np.meshgrid(centers_m, centers_m[::-1])), 1)

    return write_raster

import gzip

import numpy as np
import pytest
import rasterio
from pmtiles.tile import Compression, TileType, zxy_to_tileid
from pmtiles.writer import write
from rasterio.transform import from_bounds


@pytest.fixture
def sloped_elevation(settings, tmp_path):
    """A plane from -119.7 to -119.4 that rises eastward from 1,000 m to 2,500 m."""
    settings.ELEVATION_SOURCE = str(tmp_path / "elevation.tif")
    with rasterio.open(
        settings.ELEVATION_SOURCE,
        "w",
        width=300,
        height=300,
        count=1,
        dtype="float32",
        crs="EPSG:4326",
        transform=from_bounds(-119.7, 37.6, -119.4, 37.9, 300, 300),
    ) as dataset:
        dataset.write(np.tile(1002.5 + 5 * np.arange(300), (300, 1)), 1)


@pytest.fixture
def one_tile_basemap(settings, tmp_path):
    settings.BASEMAP_ARCHIVE = str(tmp_path / "basemap.pmtiles")
    with write(settings.BASEMAP_ARCHIVE) as writer:
        writer.write_tile(zxy_to_tileid(4, 2, 6), gzip.compress(b"tile content"))
        header = {"tile_type": TileType.MVT, "tile_compression": Compression.GZIP}
        writer.finalize(header, {})


@pytest.fixture
def undeclared_nodata(settings, sloped_elevation):
    """Fills the column at longitude -119.5505 with a nodata value that the raster omits."""
    with rasterio.open(settings.ELEVATION_SOURCE, "r+") as dataset:
        dataset.write(np.full((300, 1), -3.4e38), 1, window=((0, 300), (149, 150)))

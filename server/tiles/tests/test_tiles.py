import gzip
import io

import numpy as np
import pyogrio
import pytest
from django.core.files.storage import storages
from django.core.management import CommandError, call_command
from PIL import Image

from places.tests.factories import TrailFactory
from search.indexing import index_places
from tiles.elevation import read_elevation_grid, sample_elevations
from tiles.grid import find_tile


def get_tile(client, tileset_name, zoom, lon=-119.55, lat=37.735):
    return client.get("/map/tiles/{}/{}/{}/{}".format(tileset_name, *find_tile(lon, lat, zoom)))


def read_properties(response, layer, tmp_path):
    path = tmp_path / "tile.pbf"
    path.write_bytes(response.content)
    metadata, _, _, columns = pyogrio.raw.read(path, layer=layer)
    return dict(zip(metadata["fields"], columns, strict=True))


def test_samples_elevation_bilinearly(sloped_elevation):
    assert sample_elevations(np.array([[-119.5503, 37.7]])) == pytest.approx([1748.5])


def test_elevation_outside_source_is_nan(sloped_elevation):
    assert np.isnan(sample_elevations(np.array([[-100.0, 37.7]]))).all()


def test_undeclared_nodata_is_an_unknown_elevation(undeclared_nodata):
    assert np.isnan(sample_elevations(np.array([[-119.5505, 37.7]]))).all()


def test_undeclared_nodata_does_not_reach_a_resampled_grid(undeclared_nodata):
    grid = read_elevation_grid(find_tile(-119.55, 37.735, 12).get_bounds(), 256, 256)

    assert np.nanmax(np.abs(grid)) < 2500


def test_terrain_tile_decodes_to_source_elevation(client, sloped_elevation):
    image = Image.open(io.BytesIO(get_tile(client, "terrain", 12).content))

    red, green, blue = image.getpixel((256, 256))
    center_lon = -119.5751
    expected_m = 1000 + (center_lon + 119.7) * 5000
    assert red * 256 + green + blue / 256 - 32768 == pytest.approx(expected_m, abs=1)


def test_stored_tile_is_served_without_elevation_source(client, sloped_elevation, settings):
    expected_content = get_tile(client, "terrain", 12).content
    settings.ELEVATION_SOURCE = ""

    assert get_tile(client, "terrain", 12).content == expected_content


def test_contours_at_zoom_14_are_40_ft_apart(client, db, sloped_elevation, tmp_path):
    properties = read_properties(get_tile(client, "contours", 14), "contours", tmp_path)

    assert set(np.diff(properties["elevationFt"])) == {40}


def test_pin_carries_trail_length(client, db, tmp_path):
    index_places([TrailFactory(length_m=4200).place_id])

    assert read_properties(get_tile(client, "places", 12), "pins", tmp_path)["lengthM"] == [4200]


def test_basemap_tile_comes_from_archive(client, one_tile_basemap):
    assert gzip.decompress(client.get("/map/tiles/basemap/4/2/6").content) == b"tile content"


@pytest.mark.usefixtures("db", "sloped_elevation", "one_tile_basemap")
@pytest.mark.parametrize("tileset_name", ["basemap", "terrain", "contours", "places"])
def test_tile_without_data_gets_204(client, tileset_name):
    assert get_tile(client, tileset_name, 12, lon=-80).status_code == 204


@pytest.mark.parametrize(
    "path", ["roads/1/0/0", "terrain/13/0/0", "basemap/2/4/0", "places/99/0/0"]
)
def test_tile_outside_tileset_gets_404(client, path):
    assert client.get(f"/map/tiles/{path}").status_code == 404


def test_seed_command_stores_tiles(db, sloped_elevation):
    call_command("seed_tiles", "--bbox=-119.551,37.734,-119.549,37.736", stdout=io.StringIO())

    assert storages["tiles"].exists("contours/{}/{}/{}".format(*find_tile(-119.55, 37.735, 14)))


def test_seed_command_rejects_incomplete_bbox():
    with pytest.raises(CommandError, match="4 values"):
        call_command("seed_tiles", "--bbox=1,2,3")

import pytest

from tiles import ip_location
from tiles.tilesets import TILESETS


def test_style_urls_use_request_host(client):
    style = client.get("/map/styles/dark.json", headers={"Host": "laptop.test:8000"}).json()

    assert style["glyphs"].startswith("http://laptop.test:8000/map/")


@pytest.mark.parametrize(("name", "tileset"), TILESETS.items())
def test_style_zoom_range_equals_tileset(client, name, tileset):
    source = client.get("/map/styles/light.json").json()["sources"][name]

    assert (source["minzoom"], source["maxzoom"]) == (tileset.min_zoom, tileset.max_zoom)


@pytest.mark.parametrize(
    "path", ["glyphs/sans-bold/0-255.pbf", "sprites/sprite@2x.png", "overview.json"]
)
def test_asset_is_cacheable(client, path):
    response = client.get(f"/map/{path}")

    assert (response.status_code, "max-age" in response["Cache-Control"]) == (200, True)


def test_absent_glyph_range_gets_204(client):
    assert client.get("/map/glyphs/sans-bold/4096-4351.pbf").status_code == 204


def test_location_is_null_without_database(client):
    assert client.get("/api/v1/map-config/").json()["approximateLocation"] is None


@pytest.mark.parametrize(
    ("country_code", "expected_location"), [("US", {"lon": -105, "lat": 40}), ("FR", None)]
)
def test_location_is_given_within_us_only(
    client, settings, monkeypatch, country_code, expected_location
):
    settings.IP_LOCATION_DATABASE = "cities.mmdb"
    records = {"127.0.0.1": {"country_code": country_code, "longitude": -105, "latitude": 40}}
    monkeypatch.setattr(ip_location, "open_database", lambda path: records)

    assert client.get("/api/v1/map-config/").json()["approximateLocation"] == expected_location

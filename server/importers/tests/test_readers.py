import gzip
import json

import httpx
import pytest

from importers.pipeline import run_import
from importers.source import ImportContext, Scope, SourceError
from importers.sources.nps import parks, trails
from importers.tests.support import build_nps_park, build_nps_segment, list_place_names

pytestmark = pytest.mark.django_db

SEGMENTS = [
    build_nps_segment(f"{name} Trail", (index * 900, 0), (index * 900, 1000), GEOMETRYID=name)
    for index, name in enumerate(["Ash", "Birch", "Cedar"])
]


def import_from_service(source, **context_fields):
    return run_import(source, ImportContext(source.attribution, **context_fields))


@pytest.fixture
def mock_layer(respx_mock):
    """Return a function that serves `features`, two a page, as the NPS trails layer."""

    def mock(features, count):
        def respond(request):
            if "returnCountOnly" in request.url.params:
                return httpx.Response(200, json={"count": count})
            offset = int(request.url.params["resultOffset"])
            return httpx.Response(200, json={"features": features[offset : offset + 2]})

        return respx_mock.get(f"{trails.LAYER.url}/query").mock(side_effect=respond)

    return mock


def test_reads_every_page_of_an_arcgis_layer(mock_layer):
    mock_layer(SEGMENTS, count=3)

    import_from_service(trails.SOURCE)

    assert list_place_names() == ["Ash Trail", "Birch Trail", "Cedar Trail"]


def test_arcgis_layer_with_fewer_rows_than_its_count_is_truncated(mock_layer):
    mock_layer(SEGMENTS, count=5)

    with pytest.raises(SourceError, match="truncated: 3 of 5"):
        import_from_service(trails.SOURCE)


def test_arcgis_query_covers_the_scope_with_a_margin(mock_layer):
    route = mock_layer([], count=0)

    import_from_service(trails.SOURCE, scope=Scope(box=(-120, 37, -119, 38)))

    assert route.calls.last.request.url.params["geometry"] == "-120.5,36.5,-118.5,38.5"


def test_arcgis_error_in_a_200_response_is_reported(respx_mock):
    respx_mock.get(f"{trails.LAYER.url}/query").respond(json={"error": {"message": "Bad query"}})

    with pytest.raises(SourceError, match="Bad query"):
        import_from_service(trails.SOURCE)


def test_reads_every_page_of_the_nps_api_with_its_key(respx_mock, settings):
    settings.NPS_API_KEY = "secret"
    for index, name in enumerate(["Ash", "Birch"]):
        page = {"total": "2", "data": [build_nps_park(parkCode=name, fullName=name)]}
        respx_mock.get(
            "https://developer.nps.gov/api/v1/parks",
            params={"start": index},
            headers={"X-Api-Key": "secret"},
        ).respond(json=page)

    import_from_service(parks.SOURCE)

    assert list_place_names() == ["Ash", "Birch"]


def test_nps_response_with_fewer_rows_than_its_total_is_truncated(import_json):
    with pytest.raises(SourceError, match="truncated: 1 of 471"):
        import_json("nps_parks", {"total": "471", "data": [build_nps_park()]})


@pytest.mark.parametrize(
    ("file_name", "encode"),
    [
        ("trails.geojson", lambda content: b"\xef\xbb\xbf" + content),
        ("trails.geojson.gz", gzip.compress),
    ],
)
def test_reads_a_file_with_a_byte_order_mark_or_compression(
    import_file, tmp_path, file_name, encode
):
    content = json.dumps({"type": "FeatureCollection", "features": SEGMENTS}).encode()
    (tmp_path / file_name).write_bytes(encode(content))

    assert import_file("nps_trails", tmp_path / file_name).created_count == 3


@pytest.mark.parametrize("source_key", ["nps_trails", "nps_parks", "ridb", "openstreetmap"])
@pytest.mark.parametrize("content", ["", '{"type": "FeatureCollection", "features": [{"ty'])
def test_empty_or_cut_file_is_reported_by_name(import_file, tmp_path, source_key, content):
    (tmp_path / "cut.json").write_text(content)

    with pytest.raises(SourceError, match=r"cut\.json"):
        import_file(source_key, tmp_path / "cut.json")


def test_file_of_another_source_is_reported_by_its_missing_field(import_features):
    with pytest.raises(SourceError, match="missing field 'trail_type'"):
        import_features("usfs_trails", *SEGMENTS)

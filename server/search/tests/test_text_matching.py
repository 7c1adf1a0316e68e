import pytest

from places.tests.factories import PlaceFactory


@pytest.mark.parametrize(
    ("name", "query"),
    [
        ("Half Dome", "half do"),
        ("Half Dome", "DOME HALF"),
        ("Half Dome", "half dome trail"),
        ("Piñon Cañada", "pinon canada"),
        ("Pinon Flat", "piñon"),
        ("Mount Hoffmann", "mt. hoffmann"),
        ("Mt. Dana", "mount dana"),
        ("Cook's Meadow", "cooks"),
        ("Cook's Meadow", "cook’s"),
        ("Nevada Fall", "nevada falls"),
        ("South Fork", "so"),
        ("Yosemite Point", "yosemtie"),
        ("Mirror Lake", "lkae"),
        ("Bloody Canyon", "cnayon"),
    ],
)
def test_query_matches_name(search_names, name, query):
    PlaceFactory(name=name)
    PlaceFactory(name="Unrelated")

    assert search_names(q=query) == [name]


def test_area_name_matches_its_places(search_names):
    PlaceFactory(name="Half Dome", area_name="Yosemite National Park")

    assert search_names(q="yosemite") == ["Half Dome"]


def test_acronym_matches_long_trail(search_names):
    PlaceFactory(name="Pacific Crest Trail", kind="longtrail")

    assert search_names(q="pct") == ["Pacific Crest Trail"]


def test_tsquery_operators_are_read_as_separators(search_names):
    PlaceFactory(name="Half Dome")

    assert search_names(q="!half & (dome:* |'") == ["Half Dome"]


def test_response_reports_corrected_query(api_client, index_catalogue):
    PlaceFactory(name="Mirror Lake")
    index_catalogue()

    response = api_client.get("/api/v1/places/", {"q": "miror lkae"})

    assert response.json()["correctedQuery"] == "mirror lake"

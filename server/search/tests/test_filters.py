import pytest

from places.tests.factories import CampgroundFactory, PlaceFactory, TrailFactory


@pytest.mark.parametrize(
    ("parameters", "matching_values", "other_values"),
    [
        ({"minLengthM": 5000}, {"length_m": 5000}, {"length_m": 4999}),
        ({"maxLengthM": 5000}, {"length_m": 5000}, {"length_m": 5001}),
        ({"minGainM": 100}, {"gain_m": 100}, {"gain_m": 99}),
        ({"maxGainM": 100}, {"gain_m": 100}, {"gain_m": 101}),
        ({"difficulty": ["easy", "hard"]}, {"difficulty": "hard"}, {"difficulty": "moderate"}),
        ({"dogsAllowed": True}, {"dogs_allowed": True}, {"dogs_allowed": False}),
        ({"accessible": True}, {"accessible": True}, {"accessible": False}),
    ],
)
def test_trail_filter_keeps_matches_only(search_names, parameters, matching_values, other_values):
    TrailFactory(place__name="Match", **matching_values)
    TrailFactory(place__name="Other", **other_values)

    assert search_names(**parameters) == ["Match"]


@pytest.mark.parametrize(
    "parameters",
    [{"maxGainM": 9000}, {"difficulty": "easy"}, {"dogsAllowed": True}, {"accessible": False}],
)
def test_unknown_fact_matches_no_filter(search_names, parameters):
    TrailFactory()

    assert search_names(**parameters) == []


def test_kind_excludes_other_kinds(search_names):
    TrailFactory()
    CampgroundFactory(place__name="Aspen Flat")

    assert search_names(kind="campground") == ["Aspen Flat"]


def test_zero_max_price_excludes_unknown_price(search_names):
    CampgroundFactory(place__name="Free", price_usd=0)
    CampgroundFactory(place__name="Unknown", price_usd=None)

    assert search_names(maxPriceUsd=0) == ["Free"]


def test_radius_excludes_distant_places(search_names):
    PlaceFactory(name="Near", lon=-110, lat=40.008)
    PlaceFactory(name="Far", lon=-110, lat=40.01)

    assert search_names(lon=-110, lat=40, radiusM=1000) == ["Near"]


def test_count_applies_filters(api_client, index_catalogue):
    TrailFactory.create_batch(2, difficulty="easy")
    TrailFactory(difficulty="hard")
    index_catalogue()

    assert api_client.get("/api/v1/place-count/?difficulty=easy").json() == {"count": 2}


@pytest.mark.parametrize(
    ("query_string", "expected_field"),
    [
        ("lat=91&lon=0", "lat"),
        ("lat=nan&lon=0", "lat"),
        ("lat=40", "lon"),
        ("kind=beach", "kind"),
        ("difficulty=extreme", "difficulty"),
        ("maxGainM=inf", "maxGainM"),
        ("minLengthM=9&maxLengthM=1", "minLengthM"),
        ("dogsAllowed=maybe", "dogsAllowed"),
        ("cursor=abc", "cursor"),
        ("q=%00", "q"),
        (f"q={'a' * 101}", "q"),
    ],
)
def test_invalid_parameter_gets_400_naming_field(api_client, query_string, expected_field):
    response = api_client.get(f"/api/v1/places/?{query_string}")

    assert response.status_code == 400
    assert list(response.json()["fieldErrors"]) == [expected_field]

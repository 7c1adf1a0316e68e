import random

import pytest
from pyproj import Geod

from common.geometry import EARTH_RADIUS_M
from places.models import Place
from places.tests.factories import PlaceFactory

SPHERE = Geod(a=EARTH_RADIUS_M, b=EARTH_RADIUS_M)


def fetch_all_ids(api_client, parameters):
    page = api_client.get("/api/v1/places/", parameters).json()
    ids = [row["id"] for row in page["results"]]
    if page["nextCursor"]:
        ids += fetch_all_ids(api_client, {**parameters, "cursor": page["nextCursor"]})
    return ids


@pytest.mark.parametrize(("lon", "lat"), [(-110, 40), (2.35, 48.85), (179.5, 52)])
def test_pages_equal_brute_force_sort(api_client, index_catalogue, lon, lat):
    generator = random.Random(1)
    trailheads = [(generator.uniform(-179, -70), generator.uniform(25, 65)) for _ in range(60)]
    places = Place.objects.bulk_create(
        PlaceFactory.build(lon=x, lat=y) for x, y in generator.choices(trailheads, k=600)
    )
    index_catalogue()

    places.sort(key=lambda place: (SPHERE.inv(lon, lat, *place.point.coords)[2], place.id))
    assert fetch_all_ids(api_client, {"lon": lon, "lat": lat}) == [place.id for place in places]


def test_tie_larger_than_window_is_ordered_by_id(api_client, index_catalogue):
    places = Place.objects.bulk_create(reversed(PlaceFactory.build_batch(450)))
    index_catalogue()

    assert fetch_all_ids(api_client, {}) == sorted(place.id for place in places)


@pytest.mark.parametrize("match_interval", [5, 100], ids=["wider window", "whole table"])
def test_matches_beyond_first_window_are_found(api_client, index_catalogue, match_interval):
    places = Place.objects.bulk_create(
        PlaceFactory.build(
            lon=-110 + index / 100, name="Ridge" if index % match_interval else "Lake"
        )
        for index in range(400)
    )
    index_catalogue()

    actual_ids = fetch_all_ids(api_client, {"q": "lake", "lon": -110, "lat": 37.73})

    assert actual_ids == [place.id for place in places[::match_interval]]

from datetime import timedelta

import pytest
from django.contrib.gis.geos import LineString
from django.utils import timezone

from hazards.feeds.polling import poll_feed
from hazards.feeds.wildfire import QUERY_URL
from hazards.models import Feed, FeedName, Hazard
from hazards.tests.support import store_hazard
from places.tests.factories import PlaceFactory, TrailFactory
from search.indexing import index_places

pytestmark = pytest.mark.django_db


@pytest.fixture
def trail():
    return PlaceFactory(
        lon=-110, lat=43, geometry=LineString((-110, 43), (-110, 43.1), (-110, 43), srid=4326)
    )


def fetch_report(client, place):
    return client.get(f"/api/v1/places/{place.id}/hazards/").json()


def test_crossing_is_located_at_first_entry_along_route(client, trail):
    store_hazard("wildfire")

    (finding,) = fetch_report(client, trail)["findings"]

    assert finding["routeDistanceM"] == pytest.approx(5555, abs=5)


def test_crossing_on_simplified_route_follows_distance_anchors(client):
    line = LineString((-110, 43), (-110, 43.1), (-110, 43.2))
    anchors = [[0, 0], [1, 14_000], [2, 25_200]]
    long_trail = TrailFactory(place__geometry=line, distance_anchors=anchors).place
    store_hazard("wildfire")

    (finding,) = fetch_report(client, long_trail)["findings"]

    assert finding["routeDistanceM"] == pytest.approx(7000, abs=5)


@pytest.mark.parametrize(
    ("kind", "expected_span_km"), [("weather", [54, 68]), ("wildfire", [39, 83])]
)
def test_span_covers_part_of_route_that_hazard_is_reported_for(client, kind, expected_span_km):
    trail = PlaceFactory(geometry=LineString([(-110, 43 + index / 100) for index in range(100)]))
    store_hazard(kind, (-110.01, 43.5, -109.99, 43.6))

    (finding,) = fetch_report(client, trail)["findings"]

    assert [round(distance_m / 1000) for distance_m in finding["routeSpanM"]] == expected_span_km


@pytest.mark.parametrize(("south", "expected_count"), [(43.24, 1), (43.25, 0)])
def test_fire_is_reported_within_10_miles_of_any_part(client, trail, south, expected_count):
    store_hazard("wildfire", (-110.01, south, -109.99, 43.3))

    assert len(fetch_report(client, trail)["findings"]) == expected_count


def test_fire_distance_is_to_nearest_part_of_route(client, trail):
    store_hazard("wildfire", (-109.9, 43.05, -109.8, 43.06))

    (finding,) = fetch_report(client, trail)["findings"]

    assert finding["distanceM"] == pytest.approx(8147, abs=5)


def test_alert_beside_route_is_not_reported(client, trail):
    store_hazard("weather", (-109.999, 43, -109.9, 43.1))

    assert fetch_report(client, trail)["findings"] == []


def test_alert_is_absent_after_its_end(client, trail):
    store_hazard("weather", ends_at=timezone.now() - timedelta(minutes=1))

    assert fetch_report(client, trail)["findings"] == []


def test_nearby_unresolved_zone_makes_weather_check_incomplete(client, trail):
    store_hazard("weather", (-110.6, 43, -110.5, 43.1), unresolved_zone_ids="forecast/WYZ001")

    feeds = {feed["name"]: feed for feed in fetch_report(client, trail)["feeds"]}

    assert feeds["weather"]["currentUntil"] is None


def test_error_with_http_200_keeps_stored_fires(respx_mock):
    store_hazard("wildfire")
    respx_mock.get(QUERY_URL).respond(json={"error": {"code": 429}})

    poll_feed(FeedName.WILDFIRE)

    assert (Hazard.objects.count(), Feed.objects.get().has_failed) == (1, True)


def test_search_result_carries_most_urgent_hazard(client, trail):
    index_places([trail.id, PlaceFactory().id])
    store_hazard("wildfire")
    store_hazard("weather")

    assert client.get("/api/v1/places/").json()["hazardKinds"] == {trail.id: "wildfire"}

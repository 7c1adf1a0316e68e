from datetime import timedelta

import pytest
import shapely
from django.contrib.gis.geos import LineString
from django.utils import timezone

from hazards.feeds.polling import poll_feed
from hazards.feeds.storage import HazardRecord, replace_hazards
from hazards.feeds.wildfire import QUERY_URL
from hazards.models import Feed, FeedName, Hazard
from places.models import ParkAlert
from places.tests.factories import PlaceFactory
from search.indexing import index_places

pytestmark = pytest.mark.django_db

BOX_ACROSS_TRAIL = (-110.01, 43.05, -109.99, 43.06)


@pytest.fixture
def trail():
    return PlaceFactory(
        lon=-110, lat=43, geometry=LineString((-110, 43), (-110, 43.1), (-110, 43), srid=4326)
    )


def store_hazard(kind, bounds=BOX_ACROSS_TRAIL, **values):
    polygons = shapely.MultiPolygon([shapely.box(*bounds)])
    replace_hazards(kind, [HazardRecord("1", polygons, {"kind": kind, "title": "Ridge", **values})])
    Feed.objects.create(name=kind, checked_at=timezone.now())


def fetch_report(client, place):
    return client.get(f"/api/v1/places/{place.id}/hazards/").json()


def fetch_fire_areas(client, bbox="-111,42,-109,44"):
    return client.get(f"/api/v1/hazards/?feed=wildfire&zoom=3&bbox={bbox}").json()["areas"]


def test_crossing_is_located_at_first_entry_along_route(client, trail):
    store_hazard("wildfire")

    (finding,) = fetch_report(client, trail)["findings"]

    assert finding["routeDistanceM"] == pytest.approx(5555, abs=5)


@pytest.mark.parametrize(("south", "expected_count"), [(43.24, 1), (43.25, 0)])
def test_fire_is_reported_within_10_miles_of_any_part(client, trail, south, expected_count):
    store_hazard("wildfire", (-110.01, south, -109.99, 43.3))

    assert len(fetch_report(client, trail)["findings"]) == expected_count


def test_alert_is_absent_after_its_end(client, trail):
    store_hazard("weather", ends_at=timezone.now() - timedelta(minutes=1))

    assert fetch_report(client, trail)["findings"] == []


def test_nearby_unresolved_zone_makes_weather_check_incomplete(client, trail):
    store_hazard("weather", (-110.6, 43, -110.5, 43.1), unresolved_zone_ids="forecast/WYZ001")

    feeds = {feed["name"]: feed for feed in fetch_report(client, trail)["feeds"]}

    assert feeds["weather"]["currentUntil"] is None


def test_park_closure_is_reported_and_information_is_not(client):
    park = PlaceFactory(kind="park")
    ParkAlert.objects.create(park=park, title="Road closed", category="closure")
    ParkAlert.objects.create(park=park, title="New exhibit", category="information")

    findings = fetch_report(client, PlaceFactory(park=park))["findings"]

    assert [finding["hazard"]["title"] for finding in findings] == ["Road closed"]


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


def test_overlay_keeps_fire_smaller_than_pixel(client):
    store_hazard("wildfire")

    assert len(fetch_fire_areas(client)) == 1


def test_overlay_omits_fire_outside_box(client):
    store_hazard("wildfire")

    assert fetch_fire_areas(client, bbox="-100,30,-99,31") == []


def test_overlay_of_stale_feed_is_empty(client, time_machine):
    store_hazard("wildfire")
    time_machine.move_to(timezone.now() + timedelta(minutes=31))

    assert fetch_fire_areas(client) == []

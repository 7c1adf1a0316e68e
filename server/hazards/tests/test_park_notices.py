import pytest
from django.contrib.gis.geos import LineString

from places.tests.factories import FactSourceFactory, ParkAlertFactory, PlaceFactory

pytestmark = pytest.mark.django_db


def create_park_with_closure(name, trail_lon, checked_at="2027-06-18T12:00:00Z"):
    """Return the park's one trail, which runs north from `trail_lon`, 37.73."""
    park = PlaceFactory(kind="park", name=name)
    FactSourceFactory(place=park, field="alerts", checked_at=checked_at)
    ParkAlertFactory(park=park, title="Road closed")
    return PlaceFactory(park=park, lon=trail_lon)


@pytest.fixture
def fetch_report(client):
    return lambda place: client.get(f"/api/v1/places/{place.id}/hazards/").json()


@pytest.fixture
def long_trail():
    create_park_with_closure("Aspen Park", -119.5, checked_at="2027-06-18T09:00:00Z")
    create_park_with_closure("Birch Park", -119.2)
    create_park_with_closure("Distant Park", -118)
    return PlaceFactory(kind="longtrail", geometry=LineString((-120, 37.735), (-119, 37.735)))


def test_closure_is_reported_and_information_is_not(fetch_report):
    trail = create_park_with_closure("Aspen Park", -119.5)
    ParkAlertFactory(park=trail.park, title="New exhibit", category="information")

    findings = fetch_report(trail)["findings"]

    assert [finding["hazard"]["title"] for finding in findings] == ["Road closed"]


def test_trail_within_one_park_crosses_no_parks(fetch_report):
    assert fetch_report(create_park_with_closure("Aspen Park", -119.5))["crossedParkNames"] == []


def test_park_without_notice_source_has_no_notice_feed(fetch_report):
    feeds = fetch_report(PlaceFactory(kind="park"))["feeds"]

    assert [feed["name"] for feed in feeds] == ["wildfire", "weather"]


def test_long_trail_has_notices_of_parks_whose_trails_it_meets(fetch_report, long_trail):
    findings = fetch_report(long_trail)["findings"]

    assert [finding["parkName"] for finding in findings] == ["Aspen Park", "Birch Park"]


def test_long_trail_names_checked_parks(fetch_report, long_trail):
    assert fetch_report(long_trail)["crossedParkNames"] == ["Aspen Park", "Birch Park"]


def test_long_trail_notices_are_dated_by_oldest_check(fetch_report, long_trail):
    assert fetch_report(long_trail)["feeds"][-1]["checkedAt"] == "2027-06-18T09:00:00Z"

import pytest
from shapely.geometry import shape

from places.queries import get_detailed_places
from places.serializers import PlaceSerializer
from places.tests.factories import (
    CampsiteFactory,
    DataSourceFactory,
    LongTrailPointFactory,
    ParkAlertFactory,
    ParkFactory,
    TrailFactory,
)

pytestmark = pytest.mark.django_db


@pytest.fixture
def get_place(api_client):
    return lambda place_id: api_client.get(f"/api/v1/places/{place_id}/").json()


def test_returns_404_for_an_unknown_id(api_client):
    assert api_client.get("/api/v1/places/absent/").status_code == 404


def test_sections_of_other_kinds_are_null(get_place):
    place = get_place(TrailFactory().place_id)

    assert (place["campground"], place["park"], place["longTrail"]) == (None, None, None)


def test_campground_includes_its_sites_with_unknown_facts_as_null(get_place):
    site = CampsiteFactory(site_code="A1")

    [actual] = get_place(site.campground_id)["campground"]["sites"]

    assert (actual["siteCode"], actual["petsAllowed"]) == ("A1", None)


def test_park_includes_its_alerts(get_place):
    alert = ParkAlertFactory(park=ParkFactory().place)

    assert [row["title"] for row in get_place(alert.park_id)["park"]["alerts"]] == [alert.title]


def test_park_includes_the_box_around_its_trails(get_place):
    park = ParkFactory().place
    for lon in (-120, -119):
        TrailFactory(place__park=park, place__lon=lon, place__lat=37)

    envelope = shape(get_place(park.id)["park"]["memberEnvelope"])

    assert envelope.bounds == (-120, 37, -119, 37.01)


def test_long_trail_lists_visible_waypoints_by_mile(get_place):
    trail = LongTrailPointFactory(name="Second", mile_from_start=9).long_trail
    LongTrailPointFactory(long_trail=trail, name="First", mile_from_start=2)
    LongTrailPointFactory(long_trail=trail, name="Hidden", is_hidden=True)

    waypoints = get_place(trail.id)["longTrail"]["waypoints"]

    assert [waypoint["name"] for waypoint in waypoints] == ["First", "Second"]


def test_serializes_many_places_in_a_fixed_query_count(django_assert_num_queries):
    for _ in range(3):
        TrailFactory()
        CampsiteFactory()
        LongTrailPointFactory()
        ParkAlertFactory(park=ParkFactory().place)

    with django_assert_num_queries(5):
        assert len(PlaceSerializer(get_detailed_places(), many=True).data) == 12


def test_lists_only_data_sources_that_hold_records(api_client):
    DataSourceFactory(name="Full", record_count=12)
    DataSourceFactory(name="Empty", record_count=0)

    sources = api_client.get("/api/v1/data-sources/").json()

    assert [(source["name"], source["recordCount"]) for source in sources] == [("Full", 12)]

from pathlib import Path

import pytest

from importers.models import Landmark
from importers.readers.openstreetmap import read_route
from importers.source import ImportContext
from importers.sources.attributions import OPENSTREETMAP
from importers.tests.support import (
    build_campground,
    build_nps_segment,
    import_items,
    list_place_names,
)
from places.models import Campground, Place, Trail

EXTRACT_PATH = Path(__file__).with_name("extract.osm")


@pytest.fixture
def import_over_agency_data(import_features, import_file):
    def run(park_code="TEST"):
        import_items([build_campground(price_usd=20)])
        import_features(
            "nps_trails", build_nps_segment("Ridge Trail", (0, 0), (0, 1000), UNITCODE=park_code)
        )
        import_file("openstreetmap", EXTRACT_PATH)

    return run


def test_adds_only_public_places_that_no_agency_lists(import_over_agency_data):
    import_over_agency_data()

    assert list_place_names() == ["Aspen Flat", "Cañon Trail", "Dispersed Site", "Ridge Trail"]


def test_fills_an_unknown_fact_without_overriding_a_known_one(import_over_agency_data):
    import_over_agency_data()

    row = Campground.objects.values_list("price_usd", "amenities").get(place__name="Aspen Flat")
    assert row == (20, [{"name": "showers", "status": "yes"}])


def test_tags_reach_the_agency_trail_under_community_credit(import_over_agency_data):
    import_over_agency_data()

    place = Place.objects.get(name="Ridge Trail")
    assert (place.trail.dogs_allowed, place.trail.accessible) == (True, False)
    assert "community data" in place.sources.get(field="dogsAllowed").source_name


def test_tag_does_not_override_a_parks_published_rule(import_over_agency_data):
    import_over_agency_data(park_code="MORA")

    assert Trail.objects.get(place__name="Ridge Trail").dogs_allowed is False


def test_intermittent_spring_is_seasonal(import_file):
    import_file("openstreetmap", EXTRACT_PATH)

    assert Landmark.objects.values_list("kind", "is_seasonal").get() == ("spring", True)


def test_reads_the_ways_of_a_route_relation():
    [route] = read_route("Crest Trail", ImportContext(OPENSTREETMAP, (EXTRACT_PATH,)))

    assert len(route.get_lines()) == 2

import pytest

from importers.tests.support import build_campground, import_items
from places.models import Campground, FactSource, Place

pytestmark = pytest.mark.django_db

BOOKING_URL = "https://www.recreation.gov/camping/campgrounds/1"


@pytest.mark.parametrize(
    ("second_record", "expected_place_count"),
    [
        ({"name": "Aspen Flats Campground", "x_m": 4000}, 1),
        ({"name": "Aspen Flat", "x_m": 20_000}, 2),
        ({"name": "Bear Lake Aspen Flat", "x_m": 100}, 1),
        ({"name": "Aspen Flat Group", "x_m": 100}, 2),
        ({"name": "Cedar Grove", "x_m": 10}, 2),
        ({"name": "Aspen Horse Camp", "x_m": 900, "booking_url": BOOKING_URL}, 1),
        ({"name": "Aspen Flat", "x_m": 35_000, "booking_url": BOOKING_URL}, 1),
        ({"name": "Aspen Flat Cabin", "x_m": 35_000, "booking_url": BOOKING_URL}, 2),
        ({"name": "Aspen Flat", "x_m": 900, "type": "dispersed"}, 2),
    ],
)
def test_recognizes_a_campground_from_another_source(second_record, expected_place_count):
    import_items([build_campground(booking_url=BOOKING_URL)])

    import_items([build_campground(**second_record)], key="portal")

    assert Place.objects.count() == expected_place_count


@pytest.mark.parametrize("keys", [("agency", "portal"), ("portal", "agency")])
def test_preferred_source_wins_a_conflict_in_either_import_order(keys):
    for key in keys:
        priority = {"agency": 10, "portal": 30}[key]
        import_items([build_campground(price_usd=priority)], key, priority)

    assert Campground.objects.get().price_usd == 10


def test_each_fact_of_a_merged_place_names_its_own_source():
    import_items([build_campground(price_usd=26)])

    import_items([build_campground(site_count=40)], key="portal", priority=30)

    assert dict(FactSource.objects.values_list("field", "source_name")) == {
        "geometry": "Agency",
        "priceUsd": "Agency",
        "siteCount": "Portal",
    }


@pytest.mark.parametrize(("x_m", "is_conflict"), [(1500, False), (2500, True)])
def test_location_names_a_source_that_puts_the_campground_elsewhere(x_m, is_conflict):
    import_items([build_campground()])

    import_items([build_campground(x_m=x_m)], key="portal", priority=30)

    method = FactSource.objects.get(field="geometry").method
    assert method.startswith("Portal lists it somewhere else") is is_conflict


def test_duplicate_rows_of_one_source_are_merged():
    report = import_items([build_campground("1"), build_campground("2", x_m=50)])

    assert (report.created_count, report.merged_count, Place.objects.count()) == (1, 1, 1)


def test_neighboring_dispersed_sites_with_one_name_stay_separate():
    import_items([build_campground(str(x_m), x_m=x_m, type="dispersed") for x_m in (0, 50)])

    assert Place.objects.count() == 2

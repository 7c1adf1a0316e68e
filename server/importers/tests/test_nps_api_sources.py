import pytest

from importers.source import SourceError
from importers.sources.attributions import NPS
from importers.sources.nps.campgrounds import parse_campground
from importers.sources.nps.things_to_do import parse_accessibility
from importers.tests.support import build_nps_park, build_nps_segment
from places.models import FactSource, ParkAlert, Place, Trail

ALERT = {
    "parkCode": "test",
    "title": "Bridge out",
    "description": "Use the ford.",
    "category": "Park Closure",
}


@pytest.fixture
def park_with_trail(import_json, import_features):
    import_features("nps_trails", build_nps_segment("Ridge Trail", (0, 0), (0, 1000)))
    import_json("nps_parks", [build_nps_park()])
    return Place.objects.get(kind="park")


def parse_campground_facts(fees=(), **amenities):
    row = build_nps_park(
        id="1",
        name="Aspen Flat",
        reservationUrl="",
        numberOfSitesReservable="0",
        numberOfSitesFirstComeFirstServe="0",
        campsites={"totalSites": "0"},
        accessibility={"rvMaxLength": "0"},
        fees=[{"title": title, "cost": cost} for title, cost in dict(fees).items()],
        amenities=amenities,
    )
    return parse_campground(row, {}, NPS).facts


def test_trail_imported_before_its_park_gets_the_parks_name_and_phone(park_with_trail):
    row = Place.objects.values_list("park_id", "area_name", "agency_phone").get(kind="trail")

    assert row == (park_with_trail.id, "Test National Park", "(209) 555-0100")


def test_trail_without_a_curated_permit_page_links_to_its_park(park_with_trail):
    assert Trail.objects.get().permit_url == park_with_trail.agency_url


def test_alert_becomes_a_park_wide_condition_of_the_parks_trails(park_with_trail, import_json):
    import_json("nps_alerts", [ALERT])

    assert Trail.objects.get().conditions_text == "Bridge out\nUse the ford."
    assert FactSource.objects.get(field="conditionsText").method == "Park-wide notice"


def test_lifted_alert_is_cleared_and_the_check_stays_dated(park_with_trail, import_json):
    import_json("nps_alerts", [ALERT])

    import_json("nps_alerts", [ALERT | {"parkCode": "other"}])

    assert (ParkAlert.objects.count(), Trail.objects.get().conditions_text) == (0, "")
    assert park_with_trail.sources.get(field="alerts").checked_at is not None


@pytest.mark.parametrize("rows", [[], [{"parkCode": "test"}]])
def test_empty_or_malformed_alert_feed_keeps_the_alerts(park_with_trail, import_json, rows):
    import_json("nps_alerts", [ALERT])

    with pytest.raises(SourceError):
        import_json("nps_alerts", rows)

    assert ParkAlert.objects.count() == 1


def test_thing_to_do_adds_its_facts_to_the_trail_of_the_same_name(park_with_trail, import_json):
    hike = {
        "title": "Hike the Ridge Trail",
        "url": "https://www.nps.gov/thingstodo/ridge.htm",
        "activities": [{"name": "Hiking"}],
        "relatedParks": [{"parkCode": "test"}],
        "arePetsPermitted": "true",
        "accessibilityInformation": "",
        "season": ["Fall", "Summer"],
    }

    import_json("nps_things_to_do", [hike])

    assert Trail.objects.values_list("dogs_allowed", "season_text").get() == (
        True,
        "Summer and fall",
    )


@pytest.mark.parametrize(
    ("text", "expected_value"),
    [
        ("The trail is wheelchair accessible.", True),
        ("This is not an ADA trail.", False),
        ("The first mile of the trail is wheelchair accessible.", None),
        ("The restrooms are wheelchair accessible.", None),
        ("The trail is accessible from the north lot.", None),
    ],
)
def test_accessibility_needs_a_statement_about_the_whole_trail(text, expected_value):
    assert parse_accessibility(text) is expected_value


@pytest.mark.parametrize(
    ("fees", "expected_price"),
    [
        ({"Non-Group Site": "26.00", "Group Site": "50.00", "Senior Rate": "13.00"}, 26),
        ({"Site Fee": "20.00", "Winter Fees": "0.00"}, 20),
        ({"Camping Fee": "0.00"}, 0),
        ({"Backcountry Permit required": "0.00"}, None),
        ({"Camping Fee": ""}, None),
    ],
)
def test_campground_price_is_its_lowest_standard_fee(fees, expected_price):
    assert parse_campground_facts(fees)["price_usd"] == expected_price


@pytest.mark.parametrize(
    ("values", "expected_status"),
    [(["Yes - seasonal"], "seasonal"), (["Water", " but not potable"], "no"), ([], None)],
)
def test_reads_drinking_water(values, expected_status):
    assert (
        parse_campground_facts(potableWater=values)["amenities"]["drinkingWater"] == expected_status
    )

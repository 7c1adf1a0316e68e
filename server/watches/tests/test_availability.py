import pytest

from places.models import Campsite
from places.tests.factories import CampgroundFactory
from search.indexing import index_places
from watches.site_filter import matches_site_filter
from watches.tests.conftest import STAY


@pytest.fixture
def get_availability(api_client):
    def send_request(resource="availability", **parameters):
        return api_client.get(f"/api/v1/campgrounds/aspen/{resource}/", STAY | parameters).json()

    return send_request


@pytest.mark.parametrize(
    ("labels", "expected_status"),
    [
        (["Available", "Available"], "available"),
        (["Reserved", "Reserved"], "full"),
        (["Available", "Reserved"], "full"),
        (["Closed", "Closed"], "closed"),
        (["NYR", "NYR"], "not_released"),
        (["Open", "Open"], "not_released"),
        (["Lottery", "Something new"], "not_bookable"),
        ([], "not_bookable"),
    ],
)
def test_derives_status_from_nights(get_availability, provider, labels, expected_status):
    provider.labels = labels

    assert get_availability()["status"] == expected_status


@pytest.mark.parametrize("response", [{"status_code": 403}, {"status_code": 500}, {"json": []}])
def test_provider_failure_is_not_full(get_availability, provider, response):
    provider.month_route.mock(side_effect=None).respond(**response)

    assert get_availability()["status"] == "check_failed"


def test_reports_missing_provider(get_availability, settings):
    settings.AVAILABILITY_PROVIDER = ""

    assert get_availability()["status"] == "not_connected"


def test_filter_that_no_site_meets_is_not_full(get_availability):
    assert get_availability(kind="rv")["status"] == "no_matching_sites"


def test_lists_site_with_price(get_availability, provider):
    price = {"amount_min": 38, "amount_max": 58, "per_unit": "night"}
    provider.price_route.respond(json={"campsites": [{"campsite_id": "1", "price_range": price}]})

    assert get_availability()["sites"] == [
        {"siteId": "site-1", "status": "booked", "priceRangeUsd": [38, 58]}
    ]


def test_reuses_response_and_reports_its_age(get_availability, time_machine):
    get_availability()

    time_machine.shift(14 * 60)

    assert get_availability()["checkedAt"] == "2027-06-01T00:00:00Z"


def test_encodes_start_date_as_provider_requires(get_availability, provider):
    get_availability()

    query = provider.month_route.calls.last.request.url.query
    assert query == b"start_date=2027-06-01T00%3A00%3A00.000Z"


@pytest.mark.parametrize(
    ("date_from", "date_to", "expected_message"),
    [
        ("2027-06-18", "2027-06-18", "Choose 1 to 30 nights."),
        ("2027-06-18", "9999-12-31", "Choose 1 to 30 nights."),
        ("2027-05-01", "2027-05-03", "Those dates have passed."),
        ("2029-05-01", "2029-05-03", "Choose dates within the next year."),
    ],
)
def test_rejects_invalid_stay(get_availability, date_from, date_to, expected_message):
    assert get_availability(dateFrom=date_from, dateTo=date_to)["detail"] == expected_message


@pytest.mark.parametrize(
    ("label", "site_filter", "expected_ids"),
    [
        ("Available", {}, ["reservable", "dispersed"]),
        ("Reserved", {}, ["dispersed"]),
        ("Available", {"petsAllowed": True}, ["dispersed"]),
        ("Available", {"shade": True}, []),
    ],
)
def test_lists_alternatives_that_fit(get_availability, provider, label, site_filter, expected_ids):
    provider.labels = [label, label]
    amenities = [{"name": "pets", "status": "yes"}]
    CampgroundFactory(place__id="reservable")
    CampgroundFactory(place__id="dispersed", type="dispersed", amenities=amenities)
    index_places(["aspen", "reservable", "dispersed"])

    alternatives = get_availability("alternatives", **site_filter)

    assert [alternative["place"]["id"] for alternative in alternatives] == expected_ids


@pytest.mark.parametrize(
    ("site_filter", "facts"),
    [
        ({"kind": "rv"}, {"kind": "both"}),
        ({"hookups": ["water"]}, {"hookups": ["electric", "water"]}),
        ({"minVehicleFt": 30}, {"max_vehicle_ft": 30}),
        ({"shade": True}, {"shade": "partial"}),
        ({"petsAllowed": True}, {"pets_allowed": True}),
        ({"waterAvailable": True}, {"water_available": True}),
    ],
)
def test_filter_matches_known_fact_only(site_filter, facts):
    assert matches_site_filter(Campsite(**facts), site_filter)
    assert not matches_site_filter(Campsite(), site_filter)

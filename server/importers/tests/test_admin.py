import pytest
from django.contrib.auth import get_user_model

from importers.models import Correction
from importers.tests.support import build_campground, import_items
from places.models import Campground, FactSource, LongTrailPoint, Place
from places.tests.factories import LongTrailPointFactory, PlaceFactory

pytestmark = pytest.mark.django_db

SOURCE_FIELDS = {
    "source_name": "District office",
    "checked_at_0": "2026-06-01",
    "checked_at_1": "12:00",
}


@pytest.fixture
def operator_client(client):
    operator = get_user_model().objects.create(
        email="operator@example.org", is_staff=True, is_superuser=True
    )
    client.force_login(operator)
    return client


@pytest.fixture
def post_correction(operator_client):
    import_items([build_campground(price_usd=20)])

    def post(field, value, **other_fields):
        row = {"field": field, "value": value, **SOURCE_FIELDS, **other_fields}
        form = {f"corrections-0-{name}": text for name, text in row.items()} | {
            "corrections-TOTAL_FORMS": 1,
            "corrections-INITIAL_FORMS": Correction.objects.count(),
            "sources-TOTAL_FORMS": 0,
            "sources-INITIAL_FORMS": 0,
        }
        return operator_client.post(f"/admin/places/place/{Place.objects.get().id}/change/", form)

    return post


@pytest.fixture
def post_waypoint(operator_client):
    form = {"long_trail": PlaceFactory(kind="longtrail").id, "category": "water", "name": "Tank"}
    return lambda lon, lat: operator_client.post(
        "/admin/places/longtrailpoint/add/", form | SOURCE_FIELDS | {"lon": lon, "lat": lat}
    )


def test_correction_survives_the_next_import_with_its_own_source(post_correction):
    post_correction("price_usd", "35")

    import_items([build_campground(price_usd=22)])

    assert Campground.objects.get().price_usd == 35
    assert FactSource.objects.get(field="priceUsd").source_name == "District office"


def test_empty_correction_makes_the_fact_unknown(post_correction):
    post_correction("price_usd", "")

    assert Campground.objects.get().price_usd is None


def test_deleting_a_correction_restores_the_sources_value(post_correction):
    post_correction("price_usd", "35")

    post_correction("price_usd", "35", id=Correction.objects.get().id, DELETE="on")

    assert Campground.objects.get().price_usd == 20


def test_position_is_corrected_as_latitude_and_longitude(post_correction):
    post_correction("point", "37.75, -119.6")

    assert Place.objects.get().geometry.coords == (-119.6, 37.75)


@pytest.mark.parametrize(
    ("field", "value", "expected_message"),
    [
        ("price_usd", "cheap", "Enter a number"),
        ("type", "hotel", "Enter one of: reservable"),
        ("point", "-119.6, 37.75", "Enter a US latitude and longitude"),
        ("name", "", "This field is required"),
    ],
)
def test_invalid_correction_is_explained(post_correction, field, value, expected_message):
    assert expected_message in post_correction(field, value).text


def test_added_waypoint_is_curated_and_gets_its_mile(post_waypoint):
    post_waypoint(lon=-119.55, lat=37.735)

    row = LongTrailPoint.objects.values_list("is_curated", "mile_from_start").get()
    assert row == (True, pytest.approx(0.34, abs=0.02))


def test_waypoint_with_a_lost_minus_sign_is_refused(post_waypoint):
    assert "km from the trail" in post_waypoint(lon=119.55, lat=37.735).text


@pytest.mark.parametrize(
    ("model_name", "expected_text"), [("place", "Granite Crest"), ("longtrailpoint", "Cold Spring")]
)
def test_lists_rows_for_the_operator(operator_client, model_name, expected_text):
    LongTrailPointFactory()

    assert expected_text in operator_client.get(f"/admin/places/{model_name}/").text

import pytest
from django.contrib.gis.geos import LineString

from places.tests.factories import CampgroundFactory, PlaceFactory, TrailFactory
from search.indexing import index_places

pytestmark = pytest.mark.django_db

BBOX = "-119.6,37.7,-119.5,37.8"


def fetch_manifest_ids(client):
    return set(client.get("/api/v1/offline/manifest/", {"bbox": BBOX}).json()["placeIds"])


def test_manifest_includes_trail_that_starts_outside_box(client):
    trail = PlaceFactory(lon=-120, geometry=LineString((-120, 37.73), (-119, 37.73), srid=4326))
    PlaceFactory(lon=-120)

    assert fetch_manifest_ids(client) == {trail.id}


def test_manifest_includes_park_whose_point_is_outside_box(client):
    park = PlaceFactory(kind="park", lon=-120)
    trail = PlaceFactory(park=park)

    assert fetch_manifest_ids(client) == {park.id, trail.id}


def test_manifest_includes_nearby_campground_outside_box(client):
    campground = CampgroundFactory(place__lon=-119.7)
    index_places([campground.pk])

    assert fetch_manifest_ids(client) == {campground.pk}


def test_estimate_is_named_after_most_common_area(client):
    PlaceFactory.create_batch(2, area_name="Granite Park")
    PlaceFactory(area_name="Pine Forest")

    assert client.get("/api/v1/offline/estimate/", {"bbox": BBOX}).json()["name"] == "Granite Park"


@pytest.mark.parametrize("factory", [TrailFactory, CampgroundFactory])
def test_bundle_holds_same_page_as_place_endpoint(client, factory):
    place_id = factory().place_id

    (bundle,) = client.get("/api/v1/offline/places/", {"id": place_id}).json()

    assert bundle["place"] == client.get(f"/api/v1/places/{place_id}/").json()


@pytest.mark.parametrize("bbox", ["", "1,2,3", "a,b,c,d", "5,0,4,1", "0,0,1,90", "nan,0,1,1"])
def test_invalid_bbox_gets_400(client, bbox):
    response = client.get("/api/v1/offline/estimate/", {"bbox": bbox})

    assert (response.status_code, list(response.json()["fieldErrors"])) == (400, ["bbox"])

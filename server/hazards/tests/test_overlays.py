from datetime import timedelta

import pytest
import shapely
from django.contrib.gis.geos import MultiPolygon, Polygon
from django.utils import timezone

from hazards.models import Hazard
from hazards.tests.support import store_hazard

pytestmark = pytest.mark.django_db


def fetch_fire_areas(client, bbox="-111,42,-109,44"):
    return client.get(f"/api/v1/hazards/?feed=wildfire&zoom=3&bbox={bbox}").json()["areas"]


def test_overlay_keeps_fire_smaller_than_pixel(client):
    store_hazard("wildfire")

    assert len(fetch_fire_areas(client)) == 1


def test_overlay_does_not_join_spot_fires(client):
    store_hazard("wildfire")
    spots = MultiPolygon(
        [
            Polygon.from_bbox((lon, lat, lon + 0.002, lat + 0.002))
            for lon, lat in [(-110, 43), (-109.94, 43.06)]
        ]
    )
    Hazard.objects.update(geometry=spots, coarse_geometry=spots)

    (area,) = fetch_fire_areas(client)

    assert shapely.geometry.shape(area["geometry"]).area == pytest.approx(spots.area)


def test_overlay_clips_area_to_box(client):
    store_hazard("wildfire", (-110, 43, -100, 50))

    (area,) = fetch_fire_areas(client)

    assert shapely.geometry.shape(area["geometry"]).bounds == (-110, 43, -109, 44)


def test_overlay_omits_fire_outside_box(client):
    store_hazard("wildfire")

    assert fetch_fire_areas(client, bbox="-100,30,-99,31") == []


def test_overlay_of_stale_feed_is_empty(client, time_machine):
    store_hazard("wildfire")
    time_machine.move_to(timezone.now() + timedelta(minutes=31))

    assert fetch_fire_areas(client) == []


def test_overlay_omits_fire_whose_parts_surround_box(client):
    store_hazard("wildfire")
    parts = MultiPolygon(
        [Polygon.from_bbox((lon, 43, lon + 1, 44)) for lon in (-120, -100)], srid=4326
    )
    Hazard.objects.update(geometry=parts, coarse_geometry=parts)

    assert fetch_fire_areas(client) == []

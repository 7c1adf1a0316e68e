"""Checks the importers against agency files in SOURCE_DATA_DIRECTORY."""

import os
from pathlib import Path

import pytest
from django.db import transaction
from django.test import override_settings

from common.geometry import METERS_PER_FOOT, METERS_PER_MILE
from importers.pipeline import run_import
from importers.source import ImportContext, Scope
from importers.sources.registry import SOURCES
from places.models import Campsite, Place, Trail

DATA_DIRECTORY = Path(os.environ.get("SOURCE_DATA_DIRECTORY", "absent"))
YOSEMITE = Scope(box=(-119.9, 37.48, -119.18, 38.2))
FILES = {
    "nps_parks": "nps-api/parks/*.json.gz",
    "nps_points": "nps-gis/pois-yose.geojson",
    "nps_trails": "nps-gis/trails-yose.geojson.gz",
    "ridb": "ridb/RIDBFullExport_V1_CSV.zip",
    "nps_campgrounds": "nps-api/campgrounds-data.json.gz",
}

pytestmark = [
    pytest.mark.skipif(not DATA_DIRECTORY.is_dir(), reason="SOURCE_DATA_DIRECTORY is absent"),
    pytest.mark.django_db,
]


@pytest.fixture(scope="module", autouse=True)
def import_yosemite(django_db_setup, django_db_blocker):
    map_files = override_settings(
        ELEVATION_SOURCE=str(DATA_DIRECTORY / "maps/yosemite/dem-30m.tif"),
        BASEMAP_ARCHIVE=str(DATA_DIRECTORY / "maps/yosemite/openmaptiles.pmtiles"),
    )
    with django_db_blocker.unblock(), transaction.atomic():
        with map_files:
            for key, pattern in FILES.items():
                paths = tuple((DATA_DIRECTORY / "places").glob(pattern))
                run_import(
                    SOURCES[key], ImportContext(SOURCES[key].attribution, paths, scope=YOSEMITE)
                )
        yield
        transaction.set_rollback(True)


@pytest.mark.parametrize(
    ("name", "trailhead_name", "published_miles", "published_gain_ft"),
    [
        ("Half Dome", "Happy Isles Trailhead", 14.2, 4800),
        ("Nevada Fall", "Happy Isles Trailhead", 5.4, 2000),
        ("Glacier Point", "Four Mile Trailhead (Yosemite Valley)", 9.6, 3200),
    ],
)
def test_hike_is_within_a_tenth_of_its_published_figures(
    name, trailhead_name, published_miles, published_gain_ft
):
    hike = Trail.objects.get(place__name__startswith=name, trailhead_name=trailhead_name)

    figures = (hike.length_m / METERS_PER_MILE, hike.gain_m / METERS_PER_FOOT)
    assert figures == pytest.approx((published_miles, published_gain_ft), rel=0.1)


@pytest.mark.parametrize(
    "name", ["Bridalveil Fall", "Horsetail Fall", "Ribbon Fall", "Washburn Point"]
)
def test_feature_that_no_trail_reaches_has_no_hike(name):
    assert not Trail.objects.filter(place__name__startswith=name, is_route_calculated=True).exists()


@pytest.mark.parametrize(
    "name", ["Bridalveil Creek", "Camp 4", "Crane Flat", "Tamarack Flat", "Upper Pines", "Wawona"]
)
def test_campground_in_both_sources_appears_once(name):
    assert Place.objects.get(kind="campground", name__startswith=name).records.count() == 2


def test_upper_pines_has_its_sites():
    assert Campsite.objects.filter(campground__place__name="Upper Pines Campground").count() == 236

import pytest
from django.contrib.gis.geos import Point

from hazards.feed_status import get_feed_status
from hazards.feeds.forecast import get_forecast
from hazards.feeds.polling import poll_feed
from hazards.feeds.radar import WMS_URL, list_loop_times
from hazards.models import FeedName, Hazard
from hazards.reports import build_place_report
from places.models import Place

SQUARE_METERS_PER_ACRE = 4046.856
US_EQUAL_AREA_SRID = 5070


def test_flat_rings_give_full_perimeter_area(poll_recorded_fires):
    poll_recorded_fires("perimeters_2025-01-10_flat_rings.geojson.gz")

    perimeter = Hazard.objects.get(title="Palisades Fire").geometry
    area_m2 = perimeter.transform(US_EQUAL_AREA_SRID, clone=True).area
    assert area_m2 / SQUARE_METERS_PER_ACRE == pytest.approx(19_059, rel=0.01)


def test_prescribed_burn_has_own_kind(poll_recorded_fires):
    poll_recorded_fires("perimeters_2025-01-10_flat_rings.geojson.gz")

    assert Hazard.objects.filter(kind="prescribed_burn").count() == 1


def test_empty_perimeter_response_is_success(poll_recorded_fires):
    poll_recorded_fires("perimeters_empty.geojson")

    assert get_feed_status(FeedName.WILDFIRE).is_current


def test_zone_only_alert_covers_places_in_its_zones_only(poll_recorded_alerts):
    poll_recorded_alerts("alerts_active_zone_based.json", "2027-01-02T13:26:00Z")

    mojave_preserve, death_valley = (
        Point(-115.65, 35.01, srid=4326),
        Point(-116.87, 36.46, srid=4326),
    )
    titles = [
        [finding.hazard.title for finding in build_place_report(Place(geometry=point)).findings]
        for point in (mojave_preserve, death_valley)
    ]
    assert titles == [["Flood Watch"], []]


def test_keep_alive_message_is_not_stored(poll_recorded_alerts):
    poll_recorded_alerts("alerts_active_national.json.gz", "2024-12-08T22:46:00Z")

    assert Hazard.objects.count() > 400
    assert not Hazard.objects.filter(title__contains="Test").exists()


def test_ended_alerts_are_not_stored(poll_recorded_alerts):
    poll_recorded_alerts("alerts_active_zone_based.json", "2027-01-02T19:00:00Z")

    assert Hazard.objects.count() == 2


def test_radar_loop_ends_with_newest_frame(db, respx_mock, read_recording, time_machine):
    time_machine.move_to("2026-10-14T07:18:00Z")
    respx_mock.get(WMS_URL).respond(content=read_recording("radar/capabilities_conus_trimmed.xml"))

    poll_feed(FeedName.RADAR)

    assert [f"{time:%H:%M}" for time in list_loop_times()] == ["07:08", "07:10", "07:16"]


def test_forecast_night_belongs_to_preceding_day(db, respx_mock, read_recording):
    respx_mock.get(path="/points/30.6,-96.3").respond(content=read_recording("nws/points.json"))
    respx_mock.get(path__regex="/forecast$").respond(content=read_recording("nws/forecast.json"))

    periods = get_forecast(-96.3, 30.6).periods

    assert [period["date"] for period in periods[:3]] == ["2026-11-05", "2026-11-06", "2026-11-06"]

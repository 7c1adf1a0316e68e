import logging
from datetime import timedelta

import pytest
from django.contrib.gis.geos import MultiPolygon, Polygon
from django.utils import timezone

from common.geometry import METERS_PER_MILE
from hazards.models import Feed, Hazard
from live_shares.tests.conftest import START_TIME
from places.tests.factories import FactSourceFactory, ParkAlertFactory, PlaceFactory, TrailFactory

OUT_AND_BACK = [[-119.55, 37.73], [-119.55, 37.76], [-119.55, 37.73]]


@pytest.fixture
def page_path(start_share):
    return start_share()


def test_shows_expected_return_in_time_zone_of_route(page_path, client):
    assert "Jun 18, 4:00 PM PDT" in client.get(page_path).text


def test_late_check_in_keeps_its_time(page_path, check_in, client, time_machine):
    time_machine.shift(timedelta(hours=3))

    check_in(at=START_TIME + timedelta(minutes=19))

    assert "2 h 41 min ago" in client.get(page_path).text


def test_position_age_is_that_of_fix(page_path, check_in, client, time_machine):
    time_machine.shift(timedelta(minutes=50))

    check_in(locatedAt=START_TIME)

    assert "50 min ago" in client.get(page_path).text


def test_last_position_is_newest_fix(page_path, check_in, client, time_machine):
    time_machine.shift(timedelta(minutes=40))
    check_in("newer-fix", point={"type": "Point", "coordinates": [-119.55, 37.739]})
    time_machine.shift(timedelta(minutes=10))

    check_in("older-fix", locatedAt=START_TIME)

    assert "37.73900, -119.55000" in client.get(page_path).text


def test_omits_check_in_from_before_start(page_path, check_in, client):
    check_in(at=START_TIME - timedelta(minutes=1))

    assert "At the lake" not in client.get(page_path).text


def test_escapes_user_text(start_share, check_in, client):
    page_path = start_share(title="<b>Title</b>")
    check_in(message="<b>Message</b>")

    page = client.get(page_path).text

    assert "&lt;b&gt;Message" in page
    assert "<b>" not in page


def test_works_without_route_or_position(start_share, client):
    assert "No position yet" in client.get(start_share(placeId=None)).text


def test_is_not_overdue_before_2_hours(page_path, client, time_machine):
    time_machine.shift(timedelta(hours=9, minutes=59))

    assert "was due back 1 h 59 min ago" in client.get(page_path).text


@pytest.mark.parametrize(
    "expected_text",
    [
        "is 2 h 0 min overdue",
        "No one has been alerted automatically",
        "37.73500, -119.55000",
        "10 h 0 min ago",
        "at mile 0.3 of 0.7",
        "Call (209) 555-0100",
    ],
)
def test_overdue_page_has_rescue_details(page_path, check_in, client, time_machine, expected_text):
    check_in()

    time_machine.shift(timedelta(hours=10))

    assert expected_text in client.get(page_path).text


@pytest.mark.parametrize(
    ("position", "expected_text"),
    [
        ([-119.55, 37.735], "On the planned route at mile 0.3 or 3.8 of 4.1"),
        ([-119.55, 37.76], "On the planned route at mile 2.1 of 4.1"),
        ([-119.55, 37.77], "0.7 mi off the planned route, nearest to mile 2.1 of 4.1"),
    ],
)
def test_locates_position_on_route(start_share, check_in, client, position, expected_text):
    page_path = start_share(plannedRoute={"type": "MultiLineString", "coordinates": [OUT_AND_BACK]})

    check_in(point={"type": "Point", "coordinates": position})

    assert expected_text in client.get(page_path).text


def test_scales_miles_of_planned_route_to_true_length(start_share, check_in, client):
    route = {"type": "MultiLineString", "coordinates": [[[-119.55, 37.73], [-119.55, 37.74]]]}
    page_path = start_share(plannedRoute=route, routeLengthM=2 * METERS_PER_MILE)

    check_in()

    assert "at mile 1.0 of 2.0" in client.get(page_path).text


def test_scales_miles_of_long_trail_to_true_length(start_share, check_in, client):
    TrailFactory(place__id="crest", place__kind="longtrail", distance_anchors=[[0, 0], [1, 3219]])
    page_path = start_share(placeId="crest")

    check_in()

    assert "at mile 1.0 of 2.0" in client.get(page_path).text


@pytest.mark.parametrize(
    "expected_text",
    ["Granite Park: <strong>Ridge Road is closed", "cover only Granite Park, not the rest"],
)
def test_names_park_that_long_trail_crosses(start_share, client, expected_text):
    park = ParkAlertFactory().park
    FactSourceFactory(place=park, field="alerts")
    PlaceFactory(park=park)

    page_path = start_share(placeId=PlaceFactory(kind="longtrail").id)

    assert expected_text in client.get(page_path).text


def test_draws_outline_north_up(page_path, client):
    assert '<polyline points="195.0,216.0 195.0,24.0"/>' in client.get(page_path).text


def test_marks_coarse_position(page_path, check_in, client):
    check_in(accuracyM=3200)

    assert "approximate, to within 2.0 mi" in client.get(page_path).text


def test_lists_hazard_on_route(page_path, client):
    Hazard.objects.create(
        feed_name="wildfire",
        kind="wildfire",
        title="Ridge Fire",
        geometry=MultiPolygon(Polygon.from_bbox((-119.6, 37.735, -119.5, 37.8))),
    )

    assert "Ridge Fire</strong> perimeter at mile 0.3" in client.get(page_path).text


def test_says_when_hazards_were_not_checked(page_path, client):
    page = client.get(page_path).text

    assert "Couldn’t check" in page
    assert "None reported" not in page


def test_dates_stale_hazard_feed(page_path, client):
    Feed.objects.create(name="wildfire", checked_at=START_TIME - timedelta(hours=3))

    assert "Jun 18, 5:00 AM PDT" in client.get(page_path).text


def test_stopped_page_shows_nothing_of_hike(page_path, check_in, owner, client):
    check_in()

    owner.update_record("live-shares/hike", stoppedAt=timezone.now())

    page = client.get(page_path).text
    assert "Sharing ended" in page
    assert [text for text in ("37.73", "At the lake", "Granite") if text in page] == []


def test_pull_returns_no_location_of_stopped_share(start_share, check_in, owner):
    start_share(plannedRoute={"type": "MultiLineString", "coordinates": [OUT_AND_BACK]})
    check_in()

    owner.update_record("live-shares/hike", stoppedAt=timezone.now())

    assert "37.73" not in owner.get("/api/v1/changes/").text


def test_sends_privacy_headers(page_path, client):
    headers = client.get(page_path).headers

    assert headers["Referrer-Policy"] == "no-referrer"
    assert headers["Cache-Control"] == "no-store"
    assert "noindex" in headers["X-Robots-Tag"]
    assert headers["Content-Security-Policy"].startswith("default-src 'none'")
    assert "unsafe" not in headers["Content-Security-Policy"]


def test_log_holds_no_token(page_path, client, caplog):
    with caplog.at_level(logging.WARNING):
        client.get(f"{page_path}missing/")

    [record] = caplog.records
    assert "/follow/[redacted]/" in record.getMessage()
    assert page_path not in repr(vars(record))

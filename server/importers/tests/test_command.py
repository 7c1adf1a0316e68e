import json
import os
from datetime import UTC, datetime
from unittest.mock import patch

import pytest
from django.core.management import CommandError, call_command

from importers.tasks import refresh_park_alerts
from importers.tests.support import (
    ORIGIN_LAT,
    ORIGIN_LON,
    build_nps_park,
    build_nps_point,
    list_place_names,
)
from places.models import FactSource, ParkAlert
from places.tests.factories import PlaceFactory

pytestmark = pytest.mark.django_db

NPS_API_URL = "https://developer.nps.gov/api/v1"


@pytest.fixture(autouse=True)
def configure_nps_key(settings):
    settings.NPS_API_KEY = "secret"


@pytest.fixture
def parks_path(tmp_path):
    path = tmp_path / "parks.json"
    path.write_text(json.dumps([build_nps_park(), build_nps_park(parkCode="lost", latitude="")]))
    return path


@pytest.fixture
def park_with_upstream_alert(import_json, respx_mock):
    import_json("nps_parks", [build_nps_park()])
    alert = {"parkCode": "test", "title": "Bridge out", "category": "Danger"}
    respx_mock.get(f"{NPS_API_URL}/alerts").respond(json={"total": "1", "data": [alert]})


def test_prints_counts_and_rejection_reasons(parks_path, capsys):
    call_command("import_places", "nps_parks", "--file", parks_path)

    output = capsys.readouterr().out
    assert "1 created, 0 updated, 0 merged" in output
    assert "1 rejected: no coordinates (lost)" in output


def test_old_file_keeps_its_own_date(parks_path):
    saved_at = datetime(2024, 2, 1, tzinfo=UTC)
    os.utime(parks_path, (saved_at.timestamp(),) * 2)

    call_command("import_places", "nps_parks", "--file", parks_path)

    assert FactSource.objects.get(field="geometry").checked_at == saved_at


def test_failed_sources_do_not_stop_the_others(respx_mock):
    respx_mock.get(f"{NPS_API_URL}/parks").respond(json={"total": "1", "data": [build_nps_park()]})
    respx_mock.get().respond(503)

    with pytest.raises(CommandError, match=r"failed sources: nps_alerts, .*ridb"):
        call_command("import_places")

    assert list_place_names() == ["Test National Park"]


@pytest.mark.parametrize(
    ("arguments", "expected_message"),
    [
        (["nps"], "unknown source 'nps'; choose from nps_parks"),
        (["--state", "XX"], "expected a US state"),
        (["--bbox=1,2,3"], "must have 4 values"),
        (["--bbox=-119,37,-120,38"], "west < east"),
        (["ridb", "--file", "absent.zip"], "absent.zip does not exist"),
        (["--file", __file__], "--file needs exactly one SOURCE"),
        (["--checked-at", "2999-01-01"], "in the future"),
    ],
)
def test_invalid_argument_is_explained(arguments, expected_message):
    with pytest.raises(CommandError, match=expected_message):
        call_command("import_places", *arguments)


def test_worker_task_refreshes_park_alerts(park_with_upstream_alert):
    refresh_park_alerts(timestamp=0)

    assert ParkAlert.objects.get().title == "Bridge out"


def test_alert_import_does_not_rebuild_waypoints(park_with_upstream_alert):
    with patch("importers.management.commands.import_places.refresh_waypoints") as refresh_mock:
        refresh_park_alerts(timestamp=0)

    refresh_mock.assert_not_called()


def test_landmark_import_rebuilds_waypoints(tmp_path):
    trail = PlaceFactory(kind="longtrail", lon=ORIGIN_LON, lat=ORIGIN_LAT)
    path = tmp_path / "points.geojson"
    path.write_text(json.dumps(build_nps_point("Pass Trailhead", "Trailhead", 0, 0)))

    call_command("import_places", "nps_points", "--file", path)

    assert trail.waypoints.get().name == "Pass Trailhead"

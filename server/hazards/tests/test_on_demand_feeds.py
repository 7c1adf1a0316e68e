from datetime import timedelta

import pytest
from django.utils import timezone

from hazards.feeds.radar import PNG_SIGNATURE, WMS_URL
from hazards.models import Feed, Forecast, RadarFrame
from places.tests.factories import PlaceFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def radar_tile_path(client):
    Feed.objects.create(name="radar", checked_at=timezone.now())
    RadarFrame.objects.create(time=timezone.now())
    return client.get("/api/v1/radar/").json()["frames"][0]["tilePath"].format(z=3, x=1, y=2)


def test_radar_tile_is_fetched_once(client, respx_mock, radar_tile_path):
    route = respx_mock.get(WMS_URL).respond(content=PNG_SIGNATURE)

    contents = [client.get(radar_tile_path).content for _ in range(2)]

    assert (contents, route.call_count) == ([PNG_SIGNATURE] * 2, 1)


def test_radar_error_with_http_200_fails_feed(client, respx_mock, radar_tile_path):
    respx_mock.get(WMS_URL).respond(text="<ServiceExceptionReport/>")

    client.get(radar_tile_path)

    assert client.get("/api/v1/radar/").json()["feed"]["currentUntil"] is None


def test_forecast_failure_without_stored_copy_has_no_issue_time(client, respx_mock):
    respx_mock.get(host="api.weather.gov").respond(500)

    assert client.get(f"/api/v1/places/{PlaceFactory().id}/forecast/").json()["issuedAt"] is None


def test_forecast_failure_returns_stored_copy_with_its_time(client, respx_mock):
    respx_mock.get(host="api.weather.gov").respond(500)
    checked_at = timezone.now() - timedelta(hours=2)
    Forecast.objects.create(
        point="37.73,-119.55", periods=[], issued_at="2027-01-01T00:00:00Z", checked_at=checked_at
    )

    response = client.get(f"/api/v1/places/{PlaceFactory().id}/forecast/")

    assert response.json()["issuedAt"] == "2027-01-01T00:00:00Z"

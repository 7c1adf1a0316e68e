"""Alerts, zones and forecasts: recordings on real data, generated ones on the demo park."""

import re
from datetime import UTC, datetime, timedelta, timezone
from typing import Any

from dev.upstream_stub.messages import StubRequest, StubResponse, create_json_response
from dev.upstream_stub.replay import generate_polygon, has_recordings, read_recording, replay_json

ALERT_RECORDINGS = {
    "nws/alerts_active_zone_based.json": "2027-01-02T13:26:00+00:00",
    "nws/alerts_active_polygons.json": "2027-01-01T23:26:00+00:00",
}
DEMO_ZONE_PATH = "/zones/forecast/WYZ999"
# Summary, high, low and percent chance of precipitation.
DEMO_DAYS = [
    ("Chance Showers And Thunderstorms", 71, 44, 40),
    ("Sunny", 76, 46, 0),
    ("Mostly Sunny", 79, 48, 0),
    ("Partly Sunny", 73, 45, 10),
    ("Rain Showers Likely", 62, 39, 60),
    ("Sunny", 68, 40, 0),
]


def handle_request(request: StubRequest) -> StubResponse:
    if request.path == "/alerts/active":
        alerts = replay_alerts() if has_recordings() else [generate_alert()]
        return create_json_response({"type": "FeatureCollection", "features": alerts})
    if request.path == DEMO_ZONE_PATH:
        return create_json_response({"geometry": generate_polygon(-109.64, 43.09, 0.03)})
    if re.fullmatch(r"/zones/\w+/\w+", request.path):
        zone = read_recording(f"nws{request.path}.json.gz")
        return StubResponse(zone) if zone else StubResponse(status_code=404)
    if request.path.startswith("/points/"):
        forecast_url = "https://api.weather.gov/gridpoints/HGX/26,133/forecast"
        return create_json_response({"properties": {"forecast": forecast_url}})
    if has_recordings():
        recorded_at = "2026-11-06T04:50:55+00:00"
        return create_json_response(
            replay_json("nws/forecast.json", recorded_at, timedelta(days=1))
        )
    return create_json_response(generate_forecast())


def replay_alerts() -> list[dict[str, Any]]:
    alerts = [
        alert
        for path, recorded_at in ALERT_RECORDINGS.items()
        for alert in replay_json(path, recorded_at, timedelta(minutes=10))["features"]
    ]
    for alert in alerts:
        alert["properties"]["event"] += " (replayed)"
    return alerts


def generate_alert() -> dict[str, Any]:
    start_time = datetime.now(UTC).replace(minute=0, second=0, microsecond=0)
    end_time = start_time + timedelta(hours=8)
    properties = {
        "id": "demo-alert",
        "status": "Actual",
        "messageType": "Alert",
        "event": "High Wind Warning",
        "description": "West winds of 35 to 45 mph, with gusts up to\n65 mph on exposed ridges.",
        "instruction": "Stay off summits and away from dead trees.",
        "sent": start_time.isoformat(),
        "onset": start_time.isoformat(),
        "ends": end_time.isoformat(),
        "expires": end_time.isoformat(),
        "affectedZones": [f"https://api.weather.gov{DEMO_ZONE_PATH}"],
    }
    return {"type": "Feature", "geometry": None, "properties": properties}


def generate_forecast() -> dict[str, Any]:
    now = datetime.now(timezone(timedelta(hours=-7))).replace(minute=0, second=0, microsecond=0)
    periods = [
        {
            "endTime": (
                now.replace(hour=0) + timedelta(days=day_index, hours=end_hour)
            ).isoformat(),
            "isDaytime": end_hour == 18,
            "temperature": temperature,
            "probabilityOfPrecipitation": {"value": percent},
            "shortForecast": summary,
        }
        for day_index, (summary, high, low, percent) in enumerate(DEMO_DAYS)
        for end_hour, temperature in ((18, high), (30, low))
    ]
    return {"properties": {"updateTime": now.isoformat(), "periods": periods}}

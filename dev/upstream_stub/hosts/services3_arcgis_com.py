"""Fire perimeters. The state {"hasQuotaError": true} gives an error with HTTP 200."""

import json
import time
from datetime import UTC, datetime
from typing import Any

from dev.upstream_stub.messages import StubRequest, StubResponse, create_json_response
from dev.upstream_stub.replay import generate_polygon, has_recordings, read_recording

RECORDED_AT = datetime(2026, 6, 26, tzinfo=UTC)
# Name, category, longitude, latitude, radius in degrees, acres and percent contained.
DEMO_FIRES = [
    ("Ridge", "WF", -109.535, 43.015, 0.008, 620, 35),
    ("Aspen Unit", "RX", -109.69, 42.995, 0.004, 150, None),
]


def handle_request(request: StubRequest) -> StubResponse:
    if request.state.get("hasQuotaError"):
        return create_json_response({"error": {"code": 429, "message": "Too many requests."}})
    features = replay_perimeters() if has_recordings() else generate_perimeters()
    return create_json_response({"type": "FeatureCollection", "features": features})


def replay_perimeters() -> list[dict[str, Any]]:
    recording = read_recording("wfigs/perimeters_2026-06-25.geojson.gz") or b"{}"
    features: list[dict[str, Any]] = json.loads(recording)["features"]
    shift_ms = round((time.time() - RECORDED_AT.timestamp()) * 1000)
    for properties in (feature["properties"] for feature in features):
        properties["attr_IncidentName"] = f"(Replayed) {properties['attr_IncidentName'].title()}"
        if properties["poly_DateCurrent"]:
            properties["poly_DateCurrent"] += shift_ms
    return features


def generate_perimeters() -> list[dict[str, Any]]:
    return [
        {
            "type": "Feature",
            "geometry": generate_polygon(lon, lat, radius_deg),
            "properties": {
                "OBJECTID": index,
                "attr_IncidentName": name,
                "attr_IncidentTypeCategory": category,
                "attr_IncidentSize": acres,
                "attr_PercentContained": percent,
                "poly_GISAcres": acres,
                "poly_DateCurrent": round((time.time() - 7200) * 1000),
            },
        }
        for index, (name, category, lon, lat, radius_deg, acres, percent) in enumerate(DEMO_FIRES)
    ]

"""Active alerts from the National Weather Service."""

import re
from datetime import datetime
from typing import Any

import shapely
from django.utils import timezone
from shapely.geometry.base import BaseGeometry

from common.http import fetch_json
from hazards.feeds.storage import HazardRecord, replace_hazards
from hazards.feeds.weather_zones import NWS_API_URL, ZONE_TOLERANCE_DEG, resolve_zones
from hazards.models import FeedName, HazardKind
from hazards.polygons import collect_polygons, read_polygons

AGENCY_URL = "https://www.weather.gov/"


def update_weather_alerts() -> None:
    parameters = {"status": "actual", "region_type": "land"}
    response = fetch_json(f"{NWS_API_URL}/alerts/active", params=parameters)
    alerts = [alert for alert in response["features"] if is_active(alert["properties"])]
    zones = resolve_zones({zone_id for alert in alerts for zone_id in list_zone_ids(alert)})
    replace_hazards(FeedName.WEATHER, [read_alert(alert, zones) for alert in alerts])


def get_end_time(properties: dict[str, Any]) -> datetime:
    # `ends` is the end of the hazard; `expires` is only the end of the message.
    return datetime.fromisoformat(properties["ends"] or properties["expires"])


def is_active(properties: dict[str, Any]) -> bool:
    return (
        properties["status"] == "Actual"
        and properties["messageType"] != "Cancel"
        and get_end_time(properties) > timezone.now()
    )


def list_zone_ids(alert: dict[str, Any]) -> list[str]:
    """Return the zones that define the alert's area; none if it has its own polygon."""
    zone_urls = [] if alert["geometry"] else alert["properties"]["affectedZones"]
    return [url.rpartition("/zones/")[2] for url in zone_urls]


def unwrap_paragraphs(text: str) -> str:
    """Undo the service's teletype layout: wrapped lines and headings such as "* WHAT..."."""
    text = re.sub(r"\* ([A-Z ]+)\.\.\.", lambda match: f"{match[1].capitalize()}: ", text)
    return "\n\n".join(" ".join(paragraph.split()) for paragraph in text.strip().split("\n\n"))


def read_alert(alert: dict[str, Any], zones: dict[str, BaseGeometry]) -> HazardRecord:
    properties = alert["properties"]
    zone_ids = list_zone_ids(alert)
    if alert["geometry"]:
        polygons = read_polygons(alert["geometry"])
    else:
        outlines = [zones[zone_id] for zone_id in zone_ids if zone_id in zones]
        # The buffer closes the slivers between zones that were simplified separately.
        polygons = collect_polygons(
            shapely.union_all(outlines).buffer(ZONE_TOLERANCE_DEG, join_style="bevel")
        )
    texts = filter(None, [properties["description"], properties["instruction"]])
    return HazardRecord(
        external_id=properties["id"],
        polygons=polygons,
        values={
            "kind": HazardKind.WEATHER,
            "title": properties["event"],
            "description": unwrap_paragraphs("\n\n".join(texts)),
            "url": AGENCY_URL,
            "updated_at": properties["sent"],
            "starts_at": properties["onset"],
            "ends_at": get_end_time(properties),
            "unresolved_zone_ids": " ".join(sorted(set(zone_ids) - zones.keys())),
        },
    )

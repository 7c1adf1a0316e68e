"""Fire perimeters from the National Interagency Fire Center."""

from datetime import UTC, datetime
from typing import Any

from titlecase import titlecase

from common.http import UpstreamError, fetch_json
from hazards.feeds.storage import HazardRecord, replace_hazards
from hazards.models import FeedName, HazardKind
from hazards.polygons import read_polygons

QUERY_URL = (
    "https://services3.arcgis.com/T4QMspbfLg3qTGWY/arcgis/rest/services/"
    "WFIGS_Interagency_Perimeters_Current/FeatureServer/0/query"
)
AGENCY_URL = "https://www.nifc.gov/fire-information/maps"
FIELDS = (
    "OBJECTID",
    "attr_IncidentName",
    "attr_IncidentTypeCategory",
    "attr_IncidentSize",
    "attr_PercentContained",
    "poly_GISAcres",
    "poly_DateCurrent",
)
MAX_PAGE_COUNT = 20


def update_wildfires() -> None:
    records = [read_perimeter(feature) for feature in fetch_perimeters() if feature["geometry"]]
    replace_hazards(FeedName.WILDFIRE, records)


def fetch_perimeters() -> list[dict[str, Any]]:
    features: list[dict[str, Any]] = []
    for _ in range(MAX_PAGE_COUNT):
        parameters = {
            "where": "1=1",
            "outFields": ",".join(FIELDS),
            "outSR": 4326,
            "f": "geojson",
            "maxAllowableOffset": "0.0001",
            "geometryPrecision": 5,
            "orderByFields": "OBJECTID",
            "resultRecordCount": 1000,
            "resultOffset": len(features),
        }
        page = fetch_json(QUERY_URL, params=parameters)
        # The service reports errors with HTTP 200.
        if "features" not in page:
            raise UpstreamError(f"perimeter response has no features: {page.get('error')}")
        features += page["features"]
        if not page.get("properties", page).get("exceededTransferLimit"):
            return features
    raise UpstreamError(f"perimeter response exceeds MAX_PAGE_COUNT={MAX_PAGE_COUNT}")


def read_perimeter(feature: dict[str, Any]) -> HazardRecord:
    properties = feature["properties"]
    is_prescribed = properties["attr_IncidentTypeCategory"] == "RX"
    name = titlecase((properties["attr_IncidentName"] or "Unnamed").strip())
    updated_ms = properties["poly_DateCurrent"]
    return HazardRecord(
        external_id=str(properties["OBJECTID"]),
        polygons=read_polygons(feature["geometry"]),
        values={
            "kind": HazardKind.PRESCRIBED_BURN if is_prescribed else HazardKind.WILDFIRE,
            "title": f"{name} prescribed burn"
            if is_prescribed
            else f"{name.removesuffix(' Fire')} Fire",
            "url": AGENCY_URL,
            "area_acres": properties["poly_GISAcres"] or properties["attr_IncidentSize"],
            "percent_contained": properties["attr_PercentContained"],
            "updated_at": datetime.fromtimestamp(updated_ms / 1000, UTC) if updated_ms else None,
        },
    )

import re
from collections.abc import Iterator

from importers.models import LandmarkKind
from importers.normalization.text import clean_name, parse_boolean
from importers.readers.features import Feature, Layer
from importers.records import Item, LandmarkRecord
from importers.source import ImportContext, Source
from importers.sources.attributions import NPS

SERVICES_URL = "https://mapservices.nps.gov/arcgis/rest/services/NationalDatasets"
LAYER = Layer(f"{SERVICES_URL}/NPS_Public_POIs/FeatureServer/0", ("geometryid", "objectid"))
KINDS = {
    "trailhead": LandmarkKind.TRAILHEAD,
    "peak": LandmarkKind.PEAK,
    "waterfall": LandmarkKind.WATERFALL,
    "viewpoint": LandmarkKind.VIEWPOINT,
    "overlook": LandmarkKind.VIEWPOINT,
    "drinking water": LandmarkKind.DRINKING_WATER,
    "potable water": LandmarkKind.DRINKING_WATER,
    "store": LandmarkKind.STORE,
    "post office": LandmarkKind.POST_OFFICE,
    "ranger station": LandmarkKind.RANGER_STATION,
}
CLOSED_STATUS_PATTERN = re.compile(r"closed|decommissioned|abandoned|proposed|planned", re.I)
# The layer also types galleries and gift shops as stores.
GROCERY_PATTERN = re.compile(r"\b(store|grocery|market)\b", re.I)


def read_items(context: ImportContext) -> Iterator[Item]:
    return LAYER.parse_features(context, parse_landmark)


def is_closed(feature: Feature, status_field: str) -> bool:
    flags = (parse_boolean(feature.get(name)) for name in ("opentopublic", "isextant"))
    return False in flags or bool(CLOSED_STATUS_PATTERN.search(feature.get(status_field)))


def parse_landmark(feature: Feature) -> LandmarkRecord | None:
    kind = KINDS.get(feature.require("poitype").lower())
    name = clean_name(feature.get("poiname", "maplabel"))
    if kind is None or is_closed(feature, "poistatus"):
        return None
    if kind == LandmarkKind.STORE and not GROCERY_PATTERN.search(name):
        return None
    is_seasonal = parse_boolean(feature.get("seasonal"))
    return LandmarkRecord(LAYER.get_id(feature), kind, name, feature.get_point(), is_seasonal)


SOURCE = Source(
    "nps_points", NPS, "Trailheads, viewpoints, stores and ranger stations", 10, read_items
)

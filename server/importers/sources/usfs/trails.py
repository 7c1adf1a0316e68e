import calendar
import re
from collections.abc import Iterator

from importers.normalization.text import clean_name
from importers.readers.features import Feature, Layer
from importers.records import Item, RowError
from importers.source import Attribution, ImportContext, Source
from importers.sources.attributions import USFS
from importers.sources.usfs.forests import SERVICES_URL, get_unit_name
from importers.trails.assembly import read_trail_layer
from importers.trails.types import Area, Segment

# The layer renumbers objectid on each publication; trail_cn identifies the trail.
LAYER = Layer(f"{SERVICES_URL}/EDW_TrailNFSPublish_01/MapServer/0", ("trail_cn",))
HIKER_USE_CODE = "1"
ACCESSIBILITY = {"ACCESSIBLE": True, "NOT ACCESSIBLE": False}
ROUTE_NOUN_PATTERN = re.compile(r"\b(loop|path|road|spur|cutoff|NRT|NST|CDNST)\b|.\btrail\b", re.I)
DATE_RANGE_PATTERN = re.compile(r"(0[1-9]|1[0-2])/(\d\d)-(0[1-9]|1[0-2])/(\d\d)")


def read_items(context: ImportContext) -> Iterator[Item]:
    return read_trail_layer(LAYER, context, lambda row: parse_segment(row, context.attribution))


def parse_segment(feature: Feature, attribution: Attribution) -> Segment:
    allowed_uses = feature.get("allowed_terra_use")
    if feature.require("trail_type") != "TERRA" or (
        allowed_uses.isdigit() and HIKER_USE_CODE not in allowed_uses
    ):
        raise RowError("not a hiking trail")
    name = clean_name(feature.get("trail_name"))
    organization_code = feature.get("admin_org")
    return Segment(
        external_id=LAYER.get_id(feature),
        name=f"{name} Trail" if name and not ROUTE_NOUN_PATTERN.search(name) else name,
        lines=feature.get_lines(),
        area=Area(
            organization_code[:4],
            get_unit_name(organization_code),
            attribution.name,
            attribution.url,
        ),
        season_text=format_season(feature.get("hiker_pedestrian_managed")),
        accessible=ACCESSIBILITY.get(feature.get("accessibility_status")),
    )


def format_season(text: str) -> str:
    if text == "01/01-12/31":
        return "Managed for hiking all year"
    ranges = [
        f"{calendar.month_name[int(start_month)]} {int(start_day)} to "
        f"{calendar.month_name[int(end_month)]} {int(end_day)}"
        for start_month, start_day, end_month, end_day in DATE_RANGE_PATTERN.findall(text)
    ]
    return f"Managed for hiking {' and '.join(ranges)}" if ranges else ""


SOURCE = Source("usfs_trails", USFS, "National forest trails", 20, read_items)

import re
from collections.abc import Iterator

from importers.normalization.text import clean_name, clean_text
from importers.readers.features import Feature, Layer
from importers.records import Item, RowError
from importers.source import Attribution, ImportContext, Source
from importers.sources.attributions import NPS
from importers.sources.nps.points import SERVICES_URL, is_closed
from importers.trails.assembly import read_trail_layer
from importers.trails.types import Area, Segment

LAYER = Layer(f"{SERVICES_URL}/NPS_Public_Trails/FeatureServer/0", ("geometryid", "objectid"))
HIKING_USE_PATTERN = re.compile(r"hik|pedestrian|walk|^non-motorized$", re.I)
OTHER_TYPE_PATTERN = re.compile(r"water|snow|ferry", re.I)
PAVED_SURFACES = ("Asphalt", "Concrete")


def read_items(context: ImportContext) -> Iterator[Item]:
    return read_trail_layer(LAYER, context, lambda row: parse_segment(row, context.attribution))


def parse_segment(feature: Feature, attribution: Attribution) -> Segment:
    # A quarter of the national layer has no recorded use; those rows are ordinary park trails.
    use = clean_text(feature.require("trluse"))
    if (use and not HIKING_USE_PATTERN.search(use)) or OTHER_TYPE_PATTERN.search(
        feature.get("trltype")
    ):
        raise RowError("not a hiking trail")
    if is_closed(feature, "trlstatus") or feature.get("trlfeattype") == "Unofficial Trail":
        raise RowError("closed or unofficial")
    park_code = feature.get("unitcode").lower()
    season_text = clean_text(feature.get("seasdesc"))
    return Segment(
        external_id=LAYER.get_id(feature),
        name=clean_name(feature.get("trlname")) or clean_name(feature.get("maplabel")),
        lines=feature.get_lines(),
        area=Area(
            key=park_code,
            name=clean_name(feature.get("unitname")),
            agency_name=attribution.name,
            agency_url=f"{attribution.url}/{park_code}",
            park_code=park_code,
        ),
        aliases=tuple(
            clean_name(alias.rpartition("=")[2]) for alias in feature.get("trlaltname").split("|")
        ),
        season_text=season_text.capitalize() if season_text.isupper() else season_text,
        is_paved=feature.get("trlsurface") in PAVED_SURFACES,
        is_managed=feature.get("trlfeattype") != "Non-NPS Trail",
    )


SOURCE = Source(
    "nps_trails", NPS, "Park trails, and the hikes calculated along them", 10, read_items
)

"""The National Digital Trails layer, which republishes agency, state and local lines."""

from collections.abc import Iterator

from django.utils.text import slugify

from importers.normalization.text import clean_name, clean_text, parse_boolean
from importers.readers.features import Feature, Layer
from importers.records import Item, RowError
from importers.source import ImportContext, Source
from importers.sources.attributions import BLM, NPS, USFS, USGS
from importers.trails.assembly import read_trail_layer
from importers.trails.types import Area, Segment

LAYER = Layer(
    "https://carto.nationalmap.gov/arcgis/rest/services/transportation/MapServer/37",
    ("permanentidentifier", "objectid"),
)
AGENCIES = {"NPS": NPS, "FS": USFS, "USFS": USFS, "BLM": BLM}


def read_items(context: ImportContext) -> Iterator[Item]:
    return read_trail_layer(LAYER, context, parse_segment)


def parse_segment(feature: Feature) -> Segment:
    is_on_land = feature.get("trailtype") not in ("Water Trail", "Snow Trail")
    if not is_on_land or parse_boolean(feature.get("hikerpedestrian")) is False:
        raise RowError("not a hiking trail")
    agency = AGENCIES.get(feature.get("primarytrailmaintainer"))
    return Segment(
        external_id=LAYER.get_id(feature),
        name=clean_name(feature.require("name")),
        lines=feature.get_lines(),
        area=Area(slugify(agency.name), "", agency.name, agency.url) if agency else Area(),
        season_text=clean_text(feature.get("seasonopen")),
        dogs_allowed=parse_boolean(feature.get("pets")),
    )


SOURCE = Source(
    "usgs_trails", USGS, "Trails that no agency layer holds", 40, read_items, fills_gaps_only=True
)

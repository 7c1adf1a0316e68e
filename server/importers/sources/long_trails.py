"""The curated long trails. Their permit links are in resolution/curated_rules.toml."""

from collections.abc import Iterator
from functools import partial

from importers.readers.features import Feature, Layer
from importers.readers.openstreetmap import read_route
from importers.source import ImportContext
from importers.sources.attributions import NPS, NPS_AND_ATC, OPENSTREETMAP, PCTA, USFS
from importers.sources.usfs import trails as usfs_trails
from importers.trails.long_trail import LongTrail, Terminus

PCT_LAYER = Layer(
    "https://services5.arcgis.com/ZldHa25efPFpMmfB/arcgis/rest/services/PCTA_Centerline/FeatureServer/0"
)
AT_LAYER = Layer(
    "https://services1.arcgis.com/fBc8EJBxQRMcHlei/arcgis/rest/services/ANST_Centerline/FeatureServer/0"
)
# The Colorado Trail follows Forest Service trails of many names.
COLORADO_TRAIL_NUMBERS = (
    "1776", "813", "CDNST", "501", "503", "507", "520", "553", "555", "622", "665", "9465", "9486",
    "9499", "9531", "9646", "9787", "9813",
)  # fmt: skip
COLORADO_TRAIL_LAYER = Layer(
    usfs_trails.LAYER.url,
    where=(
        f"trail_no IN {COLORADO_TRAIL_NUMBERS} AND security_id IN ('0204', '0209', '0212', '0213')"
        " AND (trail_no NOT LIKE '___' OR trail_no = '813' OR trail_name LIKE '%CO.TRAIL')"
    ),
)


def read_colorado_trail(context: ImportContext) -> Iterator[Feature]:
    features = COLORADO_TRAIL_LAYER.read_features(context)
    return (feature for feature in features if feature.get("trail_type") == "TERRA")


LONG_TRAILS = [
    LongTrail(
        key="pacific_crest_trail",
        name="Pacific Crest Trail",
        area_name="California, Oregon and Washington",
        attribution=PCTA,
        read_features=PCT_LAYER.read_features,
        agency_name=USFS.name,
        agency_url="https://www.fs.usda.gov/pct",
        start=Terminus("Southern Terminus, Campo", -116.4670, 32.5897),
        end=Terminus("Northern Terminus", -120.8021, 49.0003),
    ),
    LongTrail(
        key="appalachian_trail",
        name="Appalachian Trail",
        area_name="Georgia to Maine",
        attribution=NPS_AND_ATC,
        read_features=AT_LAYER.read_features,
        agency_name=NPS.name,
        agency_url="https://www.nps.gov/appa/",
        start=Terminus("Springer Mountain", -84.1938, 34.6267),
        end=Terminus("Katahdin", -68.9213, 45.9044),
    ),
    LongTrail(
        key="colorado_trail",
        name="Colorado Trail",
        area_name="Denver to Durango",
        attribution=USFS,
        read_features=read_colorado_trail,
        agency_name=USFS.name,
        agency_url="https://www.fs.usda.gov/r02",
        start=Terminus("Waterton Canyon", -105.0936, 39.4912),
        end=Terminus("Junction Creek", -107.9027, 37.3314),
        state_code="CO",
    ),
    LongTrail(
        key="john_muir_trail",
        name="John Muir Trail",
        area_name="Yosemite to Mount Whitney",
        attribution=OPENSTREETMAP,
        read_features=partial(read_route, "John Muir Trail"),
        agency_name=NPS.name,
        agency_url="https://www.nps.gov/yose/planyourvisit/jmt.htm",
        start=Terminus("Happy Isles", -119.5578, 37.7328),
        end=Terminus("Mount Whitney", -118.2920, 36.5786),
        state_code="CA",
    ),
    LongTrail(
        key="wonderland_trail",
        name="Wonderland Trail",
        area_name="Mount Rainier National Park",
        attribution=OPENSTREETMAP,
        read_features=partial(read_route, "Wonderland Trail"),
        agency_name=NPS.name,
        agency_url="https://www.nps.gov/mora/planyourvisit/the-wonderland-trail.htm",
        start=Terminus("Longmire", -121.8110, 46.7503),
        end=None,
        state_code="WA",
        park_code="mora",
    ),
]
SOURCES = [trail.create_source(index) for index, trail in enumerate(LONG_TRAILS)]

"""The generated demo park, imported under its own credit."""

from datetime import timedelta
from pathlib import Path

from django.conf import settings
from django.utils import timezone

from dev.demo_park import layout
from dev.demo_park.campsite_files import write_campsite_files
from dev.demo_park.feature_files import write_feature_files
from dev.demo_park.grid import convert_to_degrees, create_point
from dev.demo_park.landscape import generate_landscape
from dev.demo_park.map_files import write_basemap, write_elevation_raster
from dev.demo_park.park_files import write_park_files
from dev.seed.loading import SeedStep
from dev.seed.mosaic import write_mosaic
from importers.readers.features import Layer
from importers.source import Attribution, ImportContext, Source
from importers.sources.registry import SOURCES
from importers.trails.long_trail import LongTrail, Terminus

ATTRIBUTION = Attribution(layout.CREDIT, layout.WEBSITE_URL, "Fictional")
DIRECTORY = settings.STORAGE_DIRECTORY / "demo-park"
SOURCE_KEYS = (
    "nps_parks", "nps_alerts", "nps_points", "nps_trails", "nps_things_to_do", "nps_campgrounds",
    "ridb", "usfs_sites", "demo_long_trail", "hydrography",
)  # fmt: skip
# One source is old enough for the app to say that its facts may be out of date.
AGES = {"nps_things_to_do": timedelta(days=45)}


def prepare_files() -> None:
    # The mosaic is written last, so its presence means that every file is complete.
    mosaic_path = Path(settings.ELEVATION_SOURCE)
    if mosaic_path.exists():
        return
    DIRECTORY.mkdir(parents=True, exist_ok=True)
    landscape = generate_landscape()
    write_feature_files(landscape, DIRECTORY)
    write_park_files(DIRECTORY)
    write_campsite_files(DIRECTORY)
    write_basemap(landscape, Path(settings.BASEMAP_ARCHIVE))
    write_elevation_raster(landscape, DIRECTORY / "elevation.tif")
    write_mosaic(mosaic_path, [DIRECTORY / "elevation.tif"])


def list_steps() -> list[SeedStep]:
    sources = SOURCES | {"demo_long_trail": create_long_trail_source()}
    return [
        SeedStep(
            sources[key].supplies,
            sources[key],
            ImportContext(
                ATTRIBUTION,
                (next(DIRECTORY.glob(f"{key}.*")),),
                checked_at=timezone.now() - AGES.get(key, timedelta()),
            ),
        )
        for key in SOURCE_KEYS
    ]


def create_long_trail_source() -> Source:
    return LongTrail(
        key="demo_long_trail",
        name=layout.LONG_TRAIL_NAME,
        area_name=layout.PARK_NAME,
        attribution=ATTRIBUTION,
        read_features=Layer(layout.WEBSITE_URL).read_features,
        agency_name=layout.CREDIT,
        agency_url=f"{layout.WEBSITE_URL}/highline",
        start=create_terminus(layout.LONG_TRAIL_STOPS[0]),
        end=create_terminus(layout.LONG_TRAIL_STOPS[-1]),
        state_code="WY",
        park_code=layout.PARK_CODE,
    ).create_source()


def create_terminus(trailhead_name: str) -> Terminus:
    point = convert_to_degrees(create_point(layout.TRAILHEADS[trailhead_name]))
    return Terminus(trailhead_name, point.x, point.y)

"""Agency files in SOURCE_DATA_DIRECTORY, laid out as docs/data-sources.md describes."""

import gzip
import json
import os
from datetime import datetime
from pathlib import Path

from django.conf import settings

from dev.seed.loading import SeedStep
from dev.seed.mosaic import write_mosaic
from importers.source import ImportContext
from importers.sources.registry import SOURCES

MAPS_DIRECTORY = Path(os.environ["SOURCE_DATA_DIRECTORY"]) / "maps"
PLACES_DIRECTORY = Path(os.environ["SOURCE_DATA_DIRECTORY"]) / "places"
ELEVATION_FILES = ("yosemite/dem-30m.tif", "rainier/dem-park-50m.tif", "rainier/dem-summit-8m.tif")
YOSEMITE_TRAILS_FILE = "nps-gis/trails-yose.geojson.gz"

# Source, files and the month in which they were downloaded. Yosemite comes first.
IMPORTS = (
    ("nps_points", "nps-gis/pois-yose.geojson", "2026-10"),
    ("nps_trails", YOSEMITE_TRAILS_FILE, "2026-10"),
    ("nps_parks", "nps-api/parks/*.json.gz", "2024-02"),
    ("nps_parks", "nps-api/parks-mora-2026.json", "2026-11"),
    ("nps_alerts", "nps-api/alerts-data.json.gz", "2026-10"),
    ("ridb", "ridb/RIDBFullExport_V1_CSV.zip", "2021-08"),
    ("nps_campgrounds", "nps-api/campgrounds-data.json.gz", "2021-06"),
    ("nps_trails", "nps-gis/trails-mora.geojson.gz", "2026-11"),
    ("nps_things_to_do", "nps-api/thingstodo-mora.json.gz", "2026-11"),
    ("state_parks", "padus/*.geojson.gz", "2026-05"),
    ("usfs_sites", "usfs/rec-sites-idaho.geojson.gz", "2026-12"),
    ("usfs_sites", "usfs/infra-sites-bankhead.geojson", "2026-10"),
    ("usfs_opportunities", "usfs/rec-opportunities-california.geojson.gz", "2026-08"),
    ("blm_sites", "blm/recreation-site-points.csv.gz", "2026-05"),
    ("usfs_trails", "usfs/trails-sawtooth.geojson.gz", "2027-01"),
    ("usfs_trails", "usfs/trails-bankhead.geojson.gz", "2026-10"),
    ("usgs_trails", "usgs/trails-grte.esri.json.gz", "2026-09"),
    ("pacific_crest_trail", "long-trails/pct-centerline.geojson.gz", "2026-01"),
    ("appalachian_trail", "long-trails/at-centerline.geojson.gz", "2026-11"),
    ("colorado_trail", "usfs/trails-colorado-trail.geojson.gz", "2026-11"),
    ("john_muir_trail", "long-trails/jmt-osm.geojson.gz", "2026-11"),
    ("wonderland_trail", "long-trails/wonderland-osm.geojson.gz", "2026-11"),
    ("hydrography", "../maps/yosemite/[rs][ip]*.geojson", "2020-07"),
)


def prepare_files() -> None:
    write_mosaic(
        Path(settings.ELEVATION_SOURCE), [MAPS_DIRECTORY / name for name in ELEVATION_FILES]
    )
    archive = Path(settings.BASEMAP_ARCHIVE)
    if not archive.exists():
        archive.unlink(missing_ok=True)
        archive.symlink_to(MAPS_DIRECTORY / "yosemite/openmaptiles.pmtiles")


def list_steps() -> list[SeedStep]:
    return [
        SeedStep(
            pattern,
            SOURCES[key],
            ImportContext(
                SOURCES[key].attribution,
                find_files(pattern),
                checked_at=datetime.fromisoformat(f"{month}-01T12:00Z"),
            ),
        )
        for key, pattern, month in IMPORTS
    ]


def find_files(pattern: str) -> tuple[Path, ...]:
    if pattern == YOSEMITE_TRAILS_FILE:
        return (restore_yosemite_fields(settings.STORAGE_DIRECTORY),)
    if not (paths := tuple(sorted(PLACES_DIRECTORY.glob(pattern)))):
        raise FileNotFoundError(PLACES_DIRECTORY / pattern)
    return paths


def restore_yosemite_fields(output_directory: Path) -> Path:
    """Return a copy of the Yosemite trails with the two unit fields that the sample omits."""
    output_path = output_directory / "trails-yose.geojson"
    if not output_path.exists():
        layer = json.loads(gzip.decompress((PLACES_DIRECTORY / YOSEMITE_TRAILS_FILE).read_bytes()))
        for feature in layer["features"]:
            feature["properties"] |= {"UNITCODE": "YOSE", "UNITNAME": "Yosemite National Park"}
        partial_path = output_path.with_suffix(".partial")
        partial_path.write_text(json.dumps(layer))
        partial_path.rename(output_path)
    return output_path

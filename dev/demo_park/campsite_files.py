"""Writes the demo park's campsites as a RIDB export, and its dispersed sites as a USFS layer."""

import csv
import io
import zipfile
from collections.abc import Iterator
from pathlib import Path

from dev.demo_park.campgrounds import CAMPGROUNDS, DISPERSED_SITES, DemoCampground
from dev.demo_park.feature_files import Features, write_features
from dev.demo_park.grid import convert_to_degrees, create_point
from dev.demo_park.layout import CREDIT, PARK_NAME, WEBSITE_URL
from importers.sources.ridb.archive import TABLE_COLUMNS

AREA_ID = ORGANIZATION_ID = "1"
SITES_PER_LOOP = 12
LOOP_NAMES = ("Aspen Loop", "Birch Loop", "Cedar Loop")

# A table's name and the values of one row, in the order of TABLE_COLUMNS.
TableRow = tuple[str, tuple[object, ...]]


def write_campsite_files(output_directory: Path) -> None:
    write_features(output_directory / "usfs_sites.geojson", build_dispersed_sites())
    rows = list(build_export_rows())
    with zipfile.ZipFile(output_directory / "ridb.zip", "w") as archive:
        for table, columns in TABLE_COLUMNS.items():
            content = io.StringIO()
            csv.writer(content).writerows([columns, *(row for name, row in rows if name == table)])
            archive.writestr(f"{table}_API_v1.csv", content.getvalue())


def build_export_rows() -> Iterator[TableRow]:
    yield "Organizations", (ORGANIZATION_ID, CREDIT)
    yield "RecAreas", (AREA_ID, PARK_NAME)
    yield "RecAreaAddresses", (AREA_ID, "WY", "")
    for campground in CAMPGROUNDS:
        if facility_id := campground.facility_id:
            point = convert_to_degrees(create_point(campground.position))
            identity = (facility_id, AREA_ID, campground.name.upper(), "Campground")
            yield "Facilities", (*identity, "", "", point.x, point.y, "true", "true")
            yield "OrgEntities", (facility_id, ORGANIZATION_ID, "Campground")
            for index in range(campground.site_count):
                yield from build_site_rows(campground, index)


def build_site_rows(campground: DemoCampground, index: int) -> Iterator[TableRow]:
    """Cycle each attribute with a different period, so that every filter splits the sites."""
    site_id = f"{campground.facility_id}{index + 1:02}"
    loop_name = LOOP_NAMES[index // SITES_PER_LOOP]
    is_group = index == campground.site_count - 1
    is_tent_only = is_group or index % 4 == 2
    is_rv_only = index % 12 == 4
    has_power = campground.has_hookups and index < SITES_PER_LOOP and not is_tent_only
    site_type = " ".join(
        [
            "GROUP" if is_group else "",
            "TENT ONLY" if is_tent_only else "RV" if is_rv_only else "STANDARD",
            "ELECTRIC" if has_power else "NONELECTRIC",
        ]
    ).strip()
    code = f"{loop_name[0]}{index + 1:02}"
    accessible = str(index % 9 == 0).lower()
    yield (
        "Campsites",
        (site_id, campground.facility_id, code, site_type, "Overnight", loop_name, accessible),
    )

    if not is_rv_only:
        yield "PermittedEquipment", (site_id, "Tent", 0)
    if not is_tent_only:
        yield "PermittedEquipment", (site_id, "RV", (35, 24, 30, 21, 40)[index % 5])
    attributes = {
        "Checkin Time": "1:00 PM",
        "Checkout Time": "11:00 AM",
        "Fire Pit": "Y",
        "Max Num of People": 24 if is_group else 6,
        "Shade": ("Full", "Yes", "No", "Yes", "", "Full", "Yes")[index % 7],
        "Pets Allowed": ("Yes", "Yes", "Yes", "No", "Yes", "")[index % 6],
        "Water Hookup": "Yes" if has_power and index < 8 else "No",
        "Sewer Hookup": "Yes" if has_power and index < 5 else "No",
        "Drinking Water": "Drinking Water" if index % 3 == 0 else "",
    }
    for name, value in attributes.items():
        yield "CampsiteAttributes", (site_id, name, value)


def build_dispersed_sites() -> Features:
    return [
        (
            create_point(position),
            {
                "site_cn": label,
                "site_name": label,
                "site_type": "CAMPING AREA",
                "seasonal_operational_status": status,
                "fee_charged": "N",
                "water_availability": "No water is available",
                "restroom_availability": "No restroom available",
                "usda_portal_url": f"{WEBSITE_URL}/dispersed-camping",
            },
        )
        for label, (position, status) in DISPERSED_SITES.items()
    ]

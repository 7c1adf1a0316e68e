"""Campgrounds, trailheads and ranger stations from the Recreation Information Database."""

import re
from collections import Counter
from collections.abc import Iterator
from functools import partial
from typing import NamedTuple

from importers.models import LandmarkKind
from importers.normalization.text import clean_name, clean_text, format_phone, summarize_html
from importers.records import Facts, Item, LandmarkRecord, PlaceRecord, RowError, parse_rows
from importers.source import Attribution, ImportContext, Source, SourceError
from importers.sources.attributions import RECREATION_GOV
from importers.sources.common_fields import parse_point
from importers.sources.ridb.archive import open_export
from importers.sources.ridb.campsites import FacilitySites, parse_flag
from importers.sources.ridb.related_tables import RelatedTables
from places.models import Amenity, AmenityStatus, CampgroundType, CampsiteKind, PlaceKind

# The type of most facilities that take no reservations is just "Facility".
CAMPGROUND_NAME_PATTERN = re.compile(r"(campground|dispersed camp(ing|site)( area)?)$", re.I)
DAY_USE_NAME_PATTERN = re.compile(r"day[ -]use|picnic|pavilion", re.I)
RV_KINDS = (CampsiteKind.RV, CampsiteKind.BOTH)
LANDMARK_SUFFIXES = {
    "trailhead": LandmarkKind.TRAILHEAD,
    "ranger station": LandmarkKind.RANGER_STATION,
}


class Facility(NamedTuple):
    id: str
    area_id: str
    name: str
    type: str
    description: str
    phone: str
    lon: str
    lat: str
    reservable: str
    enabled: str


def read_items(context: ImportContext) -> Iterator[Item]:
    for path in context.paths or [None]:
        with open_export(path) as export:
            tables = RelatedTables(export, context.attribution.name)
            facilities = [Facility(*row) for row in export.read_rows("Facilities")]
        if not facilities or not tables.sites:
            raise SourceError("the export has no facilities or no campsites")
        parse_row = partial(parse_facility, tables=tables, attribution=context.attribution)
        yield from parse_rows(facilities, parse_row, lambda facility: facility.id)


def parse_facility(
    facility: Facility, tables: RelatedTables, attribution: Attribution
) -> PlaceRecord | LandmarkRecord | None:
    if facility.enabled == "false" or facility.type not in ("Campground", "Facility"):
        return None
    name = facility.name.strip()
    states = tables.facility_states[facility.id] + tables.area_states[facility.area_id]
    if facility.type == "Campground" or CAMPGROUND_NAME_PATTERN.search(name):
        point = parse_point(facility.lon, facility.lat)
        facts = describe_campground(facility, tables, attribution)
        return PlaceRecord(facility.id, PlaceKind.CAMPGROUND, point, facts, claimed_states=states)
    for suffix, kind in LANDMARK_SUFFIXES.items():
        if name.lower().endswith(suffix):
            point = parse_point(facility.lon, facility.lat)
            return LandmarkRecord(facility.id, kind, clean_name(name), point, claimed_states=states)
    return None


def describe_campground(
    facility: Facility, tables: RelatedTables, attribution: Attribution
) -> Facts:
    sites = tables.sites[facility.id]
    if not sites.sites and (sites.day_use_count or DAY_USE_NAME_PATTERN.search(facility.name)):
        raise RowError("day use only")
    section = "campgrounds" if facility.type == "Campground" else "poi"
    url = f"{attribution.url}/camping/{section}/{facility.id}"
    facts: Facts = {
        "name": clean_name(facility.name),
        "area_name": tables.area_names.get(facility.area_id, ""),
        "description": summarize_html(facility.description),
        "agency_name": tables.agency_names.get(facility.id, ""),
        "agency_url": url,
        "agency_phone": format_phone(facility.phone),
        "photos": tables.facility_photos.get(facility.id),
    }
    if facility.reservable == "true":
        facts["type"] = CampgroundType.RESERVABLE
        facts["booking_url"] = url
        facts["recreation_gov_id"] = facility.id
    elif "dispersed" in facility.name.lower():
        facts["type"] = CampgroundType.DISPERSED
    return facts | summarize_sites(sites) if sites.sites else facts


def summarize_sites(facility: FacilitySites) -> Facts:
    sites, attributes = facility.sites, facility.attributes
    rv_lengths_ft = (site.get("max_vehicle_ft") for site in sites if site.get("kind") in RV_KINDS)
    electric_flags = {
        "electric" in site.get("hookups", [])
        or (False if "electric" in site.get("absent_hookups", []) else None)
        for site in sites
    }
    return {
        "sites": sites,
        "site_count": len(sites),
        "max_vehicle_ft": max(filter(None, rv_lengths_ft), default=None),
        "check_in_time": find_most_common_value(facility, "check_in_time"),
        "check_out_time": find_most_common_value(facility, "check_out_time"),
        "amenities": {
            Amenity.PETS: summarize_flags({site.get("pets_allowed") for site in sites}),
            Amenity.ELECTRIC_HOOKUPS: summarize_flags(electric_flags),
            Amenity.FIRE_RINGS: summarize_flags(
                {parse_flag(row.get("fire_ring")) for row in attributes}
            ),
            Amenity.FOOD_LOCKERS: summarize_flags(
                {parse_flag(row.get("food_locker")) for row in attributes}
            ),
        },
    }


def summarize_flags(flags: set[bool | None]) -> AmenityStatus | None:
    """A campground has what any site has, and lacks only what every site is known to lack."""
    if True in flags:
        return AmenityStatus.YES
    return AmenityStatus.NO if flags == {False} else None


def find_most_common_value(facility: FacilitySites, key: str) -> str:
    counts = Counter(row[key] for row in facility.attributes if key in row)
    return clean_text(counts.most_common(1)[0][0]) if counts else ""


SOURCE = Source("ridb", RECREATION_GOV, "Federal campgrounds, campsites and photos", 30, read_items)

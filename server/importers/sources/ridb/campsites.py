"""Joins the export's campsites with their attributes and permitted equipment."""

import re
import sys
from collections import defaultdict
from dataclasses import dataclass, field
from functools import cache
from typing import cast

from importers.normalization.text import clean_name, clean_text, parse_count
from importers.records import Photo, Site
from importers.sources.ridb.archive import Export
from places.models import CampsiteKind, Hookup, Shade

# The attributes that are read, by their spellings in the export.
ATTRIBUTE_KEYS = {
    "pets allowed": "pets",
    "shade": "shade",
    "electricity hookup": "electric",
    "electric hookup": "electric",
    "water hookup": "water",
    "sewer hookup": "sewer",
    "full hookup": "full_hookup",
    "drinking water": "drinking_water",
    "drinking water (peak season)": "drinking_water",
    "water spigot": "drinking_water",
    "water (seasonal)": "drinking_water",
    "max vehicle length": "max_vehicle_ft",
    "max num of people": "max_people",
    "checkin time": "check_in_time",
    "checkout time": "check_out_time",
    "fire pit": "fire_ring",
    "grills/fire ring": "fire_ring",
    "campfire rings": "fire_ring",
    "food locker": "food_locker",
    "food storage locker": "food_locker",
}
TYPE_NAMES = {
    "CABIN": "Cabin",
    "YURT": "Yurt",
    "LOOKOUT": "Lookout",
    "SHELTER": "Shelter",
    "EQUESTRIAN": "Horse site",
    "WALK TO": "Walk-in",
    "HIKE TO": "Hike-in",
    "BOAT IN": "Boat-in",
    "ANCHORAGE": "Anchorage",
}
NON_CAMPING_TYPE_PATTERN = re.compile(r"MANAGEMENT|PICNIC|PARKING|BALL FIELD")
RV_EQUIPMENT_PATTERN = re.compile(r"\brv\b|trailer|camper|pop up|fifth wheel", re.I)
HOOKUPS = Hookup.values
# Longer values are placeholders such as 999.
MAX_PLAUSIBLE_VEHICLE_FT = 200

Attributes = dict[str, str]


@dataclass(slots=True)
class Equipment:
    allows_tent: bool = False
    allows_rv: bool = False
    max_rv_ft: int = 0


@dataclass
class FacilitySites:
    sites: list[Site] = field(default_factory=list)
    attributes: list[Attributes] = field(default_factory=list)
    day_use_count: int = 0


def read_sites(export: Export, photos: dict[str, list[Photo]]) -> dict[str, FacilitySites]:
    """Return the overnight sites by facility id. `photos` is keyed by campsite id."""
    attributes, equipment = read_attributes(export), read_equipment(export)
    rows = export.read_rows("Campsites")
    facilities: dict[str, FacilitySites] = defaultdict(FacilitySites)
    distinct_rows = {row[0]: row for row in rows}.values()
    for site_id, facility_id, code, site_type, use, loop, accessible in distinct_rows:
        facility = facilities[facility_id]
        if use == "Day":
            facility.day_use_count += 1
        elif not NON_CAMPING_TYPE_PATTERN.search(site_type):
            site = describe_site(site_type, attributes[site_id], equipment[site_id])
            site["recreation_gov_id"] = site_id
            site["site_code"] = format_label(code) or site_id
            site["loop"] = format_label(loop)
            # The export writes false both for "no" and for "not recorded".
            site["accessible"] = accessible == "true" or None
            site["photos"] = photos.get(site_id, [])
            facility.sites.append(drop_empty_values(site))
            facility.attributes.append(attributes[site_id])
    return facilities


def drop_empty_values(site: Site) -> Site:
    """Halves the stored size of a site. An absent key takes the column's default."""
    return cast(Site, {name: value for name, value in site.items() if value or value is False})


def read_attributes(export: Export) -> dict[str, Attributes]:
    attributes: dict[str, Attributes] = defaultdict(dict)
    for site_id, name, value in export.read_rows("CampsiteAttributes"):
        if value and (key := ATTRIBUTE_KEYS.get(name.strip().lower())):
            attributes[site_id].setdefault(key, sys.intern(value))
    return attributes


def read_equipment(export: Export) -> dict[str, Equipment]:
    equipment: dict[str, Equipment] = defaultdict(Equipment)
    for site_id, name, length in export.read_rows("PermittedEquipment"):
        row, site = parse_equipment(name, length), equipment[site_id]
        site.allows_tent |= row.allows_tent
        if row.allows_rv:
            site.allows_rv, site.max_rv_ft = True, max(site.max_rv_ft, row.max_rv_ft)
    return equipment


@cache
def parse_equipment(name: str, length: str) -> Equipment:
    # Some exports have these two columns under each other's header.
    if re.search("[A-Za-z]", length):
        name, length = length, name
    allows_rv = bool(RV_EQUIPMENT_PATTERN.search(name))
    return Equipment("tent" in name.lower(), allows_rv, parse_count(length) or 0)


def describe_site(site_type: str, attributes: Attributes, equipment: Equipment) -> Site:
    has_full_hookup = parse_flag(attributes.get("full_hookup"))
    hookups = {name: has_full_hookup or parse_flag(attributes.get(name)) for name in HOOKUPS}
    if hookups["electric"] is None and "ELECTRIC" in site_type:
        hookups["electric"] = "NONELECTRIC" not in site_type
    max_vehicle_ft = parse_count(attributes.get("max_vehicle_ft")) or equipment.max_rv_ft
    return {
        "kind": parse_kind(site_type, equipment.allows_tent, equipment.allows_rv),
        "type_name": parse_type_name(site_type),
        "is_group": "GROUP" in site_type,
        "hookups": [name for name in HOOKUPS if hookups[name]],
        "absent_hookups": [name for name in HOOKUPS if hookups[name] is False],
        "max_vehicle_ft": max_vehicle_ft
        if 0 < max_vehicle_ft <= MAX_PLAUSIBLE_VEHICLE_FT
        else None,
        "max_people": parse_count(attributes.get("max_people")),
        "shade": parse_shade(attributes.get("shade")),
        "pets_allowed": parse_flag(attributes.get("pets")),
        "water_available": hookups["water"] or parse_flag(attributes.get("drinking_water")),
    }


@cache
def parse_flag(value: str | None) -> bool | None:
    """A ticked box is written as Yes, Y, an amperage or the attribute's own name."""
    text = clean_text(value).lower()
    # "Horse" under Pets Allowed says nothing about dogs.
    return None if text in ("", "horse") else text not in ("no", "n", "false", "0")


@cache
def parse_kind(site_type: str, allows_tent: bool, allows_rv: bool) -> str | None:
    if "TENT ONLY" in site_type:
        return CampsiteKind.TENT.value
    if allows_rv or "RV" in site_type.split():
        return CampsiteKind.BOTH.value if allows_tent else CampsiteKind.RV.value
    return CampsiteKind.TENT.value if allows_tent else None


@cache
def parse_type_name(site_type: str) -> str:
    return next((name for word, name in TYPE_NAMES.items() if word in site_type), "")


@cache
def parse_shade(value: str | None) -> str | None:
    """A plain Yes becomes `partial`, which the app words as "Some shade"."""
    if (has_shade := parse_flag(value)) is None:
        return None
    if not has_shade:
        return Shade.NONE.value
    return Shade.FULL.value if clean_text(value).lower() == "full" else Shade.PARTIAL.value


@cache
def format_label(text: str) -> str:
    """Title-case a label that has words, and leave a code such as AB12 alone."""
    return clean_name(text) if re.search("[A-Za-z]{4}", text) else clean_text(text)

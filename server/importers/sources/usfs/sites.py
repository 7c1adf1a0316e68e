"""Campgrounds, dispersed sites and trailheads from the Forest Service's asset inventory."""

import re
from collections.abc import Iterator

from importers.models import LandmarkKind
from importers.normalization.fees import parse_nightly_fee
from importers.normalization.text import (
    clean_name,
    clean_text,
    clean_url,
    format_phone,
    summarize_html,
)
from importers.readers.features import Feature, Layer
from importers.records import Amenities, Facts, Item, LandmarkRecord, PlaceRecord
from importers.source import Attribution, ImportContext, Source
from importers.sources.attributions import USFS
from importers.sources.common_fields import parse_booking_url
from importers.sources.usfs.forests import SERVICES_URL, get_unit_name
from places.models import Amenity, AmenityStatus, CampgroundType, PlaceKind

LAYER = Layer(f"{SERVICES_URL}/EDW_RecInfraRecreationSites_02/MapServer/0", ("site_cn",))
DISPERSED_TYPE = "CAMPING AREA"
CAMPING_TYPES = (DISPERSED_TYPE, "CAMPGROUND", "GROUP CAMPGROUND", "HORSE CAMP")
# Inventory labels such as POW369RD-007, RD 413 SITE 19 and 539 MM6.2 hold a road number.
ROAD_LABEL_PATTERN = re.compile(
    r"^[A-Z]*?(\d+[A-Z]?\d?)[ _-]?RD|^(?:FS ?)?(?:RD|ROAD|FSR|FR)[ .#]*(\d+[A-Z]?)\b|^(\d+) ?MM",
    re.I,
)
INVENTORY_LABEL_PATTERN = re.compile(
    r"fire prev|\bdisp\b|\bMM ?[\d.]|^(?!.*[a-z]{4})|^[a-z]+\d\S*$|^\d+[a-z]{4}", re.I
)
NO_WATER_PATTERN = re.compile(r"\b(no|not)\b|non-?potable|treated or filtered", re.I)
WATER_PATTERN = re.compile(r"^yes|potable|drinking water", re.I)
SEASON_PATTERN = re.compile(r"summer|june|september|season", re.I)


def read_items(context: ImportContext) -> Iterator[Item]:
    return LAYER.parse_features(context, lambda feature: parse_site(feature, context.attribution))


def parse_site(feature: Feature, attribution: Attribution) -> PlaceRecord | LandmarkRecord | None:
    site_type = feature.require("site_type", "site_subtype")
    label = feature.get("public_site_name", "site_name")
    if site_type == "TRAILHEAD" and not format_closure(feature):
        return LandmarkRecord(
            LAYER.get_id(feature), LandmarkKind.TRAILHEAD, clean_name(label), feature.get_point()
        )
    if site_type not in CAMPING_TYPES:
        return None

    is_dispersed = site_type == DISPERSED_TYPE
    booking_url = parse_booking_url(feature.get("rec1stop_url"))
    fee_text = summarize_html(feature.get("fee_description"))
    description = summarize_html(feature.get("recarea_description"))
    facts: Facts = {
        "name": name_dispersed_site(label) if is_dispersed else clean_name(label),
        "area_name": get_unit_name(feature.get("managing_org")),
        # Where nobody wrote a description, the layer repeats the name and type.
        "description": "" if description.upper().endswith(f"({site_type})") else description,
        "agency_name": attribution.name,
        "agency_url": clean_url(feature.get("usda_portal_url")),
        "agency_phone": format_phone(feature.get("site_phone_nbr")),
        "type": CampgroundType.DISPERSED if is_dispersed else None,
        "booking_url": booking_url,
        "price_usd": parse_price(feature.get("fee_charged"), fee_text, is_dispersed),
        "fee_text": fee_text,
        "season_text": format_season(feature.get("season_description", "open_season")),
        "closure_text": format_closure(feature),
        "amenities": parse_amenities(feature),
    }
    if booking_url and facts["price_usd"] != 0:
        facts["type"] = CampgroundType.RESERVABLE
    return PlaceRecord(LAYER.get_id(feature), PlaceKind.CAMPGROUND, feature.get_point(), facts)


def name_dispersed_site(label: str) -> str:
    label = re.sub(r"\s*\(@.*", "", label)
    if road := ROAD_LABEL_PATTERN.search(label):
        road_number = next(filter(None, road.groups())).upper()
        site = re.search(r"(?:RD[-_]|SITE +|^ROAD\d+-)0*(\d[\w.]*)", label, re.I)
        return f"Forest Road {road_number} Dispersed Site {site[1].upper() if site else ''}".strip()
    if INVENTORY_LABEL_PATTERN.search(label):
        site = re.search(r"#\s*(\w+)", label)
        return f"Dispersed Site {site[1].upper() if site else ''}".strip()
    return clean_name(re.sub(r"(?<=[A-Za-z]{3})[ -]0+(?=\d)", " ", label))


def parse_price(fee_charged: str, fee_text: str, is_dispersed: bool) -> float | None:
    if price_usd := parse_nightly_fee(fee_text):
        return price_usd
    # fee_charged is also N where a concessioner collects the fee, so it is not enough by itself.
    return 0 if fee_charged == "N" and (is_dispersed or price_usd == 0) else None


def format_season(text: str) -> str:
    season = clean_text(text)
    is_opening_date = re.fullmatch(
        r"((early|mid|late)[ -])?(april|may|june|july|memorial day)", season, re.I
    )
    return f"Opens: {season}" if is_opening_date else season


def format_closure(feature: Feature) -> str:
    status = feature.get("seasonal_operational_status")
    if not status.startswith("CLOSED"):
        return ""
    return ": ".join(filter(None, [status, feature.get("op_status_reason")])).capitalize()


def parse_amenities(feature: Feature) -> Amenities:
    restrooms = feature.get("restroom_availability").lower()
    return {
        Amenity.DRINKING_WATER: parse_water(feature.get("water_availability")),
        Amenity.FLUSH_TOILETS: AmenityStatus.YES if "flush" in restrooms else None,
        Amenity.VAULT_TOILETS: AmenityStatus.YES if restrooms.startswith("vault") else None,
        Amenity.TOILETS: AmenityStatus.NO if re.match(r"no\b", restrooms) else None,
    }


def parse_water(text: str) -> AmenityStatus | None:
    if NO_WATER_PATTERN.search(clean_text(text)):
        return AmenityStatus.NO
    if not WATER_PATTERN.search(text):
        return None
    return AmenityStatus.SEASONAL if SEASON_PATTERN.search(text) else AmenityStatus.YES


SOURCE = Source("usfs_sites", USFS, "Campgrounds, dispersed sites and trailheads", 20, read_items)

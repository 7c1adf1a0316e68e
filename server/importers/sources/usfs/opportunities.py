"""Campgrounds as the Forest Service's website lists them."""

import re
from collections.abc import Iterator

from django.utils.text import slugify

from importers.normalization.fees import parse_nightly_fee
from importers.normalization.text import clean_name, clean_url, strip_html, summarize_html
from importers.readers.features import Feature, Layer
from importers.records import Facts, Item, PlaceRecord, parse_rows
from importers.source import Attribution, ImportContext, Source
from importers.sources.attributions import USFS
from importers.sources.usfs.forests import SERVICES_URL
from places.models import CampgroundType, PlaceKind

LAYER = Layer(f"{SERVICES_URL}/EDW_RecreationOpportunities_01/MapServer/0")
CLOSURES = {"closed": "Listed as closed", "temporarily closed": "Listed as temporarily closed"}
FIRST_COME_PATTERN = re.compile(r"first[ -]come|no reservations", re.I)
RESERVABLE_PATTERN = re.compile(r"recreation\.gov|can be reserved|444-6777", re.I)


def read_items(context: ImportContext) -> Iterator[Item]:
    features = LAYER.read_features(context)
    return parse_rows(features, lambda row: parse_campground(row, context.attribution), get_id)


def get_id(feature: Feature) -> str:
    """Several campgrounds can share one page, so the page's id is not enough."""
    page_id = feature.get("recareaurl").rpartition("recid=")[2]
    return f"{page_id}/{slugify(feature.get('recareaname'))}"


def parse_campground(feature: Feature, attribution: Attribution) -> PlaceRecord | None:
    if "Camping" not in feature.require("markeractivity"):
        return None
    fee_text = summarize_html(feature.get("feedescription"))
    price_usd = parse_nightly_fee(fee_text)
    start, end = (strip_html(feature.get(f"open_season_{edge}")) for edge in ("start", "end"))
    facts: Facts = {
        "name": clean_name(feature.get("recareaname")),
        "area_name": clean_name(feature.get("forestname")),
        "agency_name": attribution.name,
        "agency_url": clean_url(feature.get("recareaurl")),
        "type": parse_type(feature),
        "price_usd": price_usd,
        "fee_text": "" if price_usd == 0 else fee_text,
        "season_text": f"{start} to {end}" if start and end else start,
        "closure_text": CLOSURES.get(feature.get("openstatus"), ""),
    }
    methods = {"closure_text": "The agency gives no date for this status"}
    return PlaceRecord(get_id(feature), PlaceKind.CAMPGROUND, feature.get_point(), facts, methods)


def parse_type(feature: Feature) -> CampgroundType | None:
    if feature.get("markeractivity") == "Dispersed Camping":
        return CampgroundType.DISPERSED
    if RESERVABLE_PATTERN.search(feature.get("reservation_info")):
        return CampgroundType.RESERVABLE
    if FIRST_COME_PATTERN.search(feature.get("reservation_info")):
        return CampgroundType.FIRST_COME
    return None


SOURCE = Source("usfs_opportunities", USFS, "Campground fees, seasons and status", 21, read_items)

import re
from collections.abc import Iterator

from importers.normalization.fees import OTHER_FEE_PATTERN
from importers.normalization.states import parse_states
from importers.normalization.text import clean_name, clean_url, parse_count
from importers.readers.nps_api import ApiRow, parse_endpoint
from importers.records import Amenities, Facts, Item, PlaceRecord
from importers.source import Attribution, ImportContext, Source
from importers.sources.attributions import NPS
from importers.sources.common_fields import parse_booking_url, parse_point
from importers.sources.nps.api_fields import (
    format_fees,
    parse_common_facts,
    parse_fees,
    parse_hours,
)
from importers.sources.nps.parks import load_park_states
from places.models import Amenity, AmenityStatus, CampgroundType, PlaceKind

AMENITY_FIELDS = {
    Amenity.DRINKING_WATER: "potableWater",
    Amenity.SHOWERS: "showers",
    Amenity.FOOD_LOCKERS: "foodStorageLockers",
    Amenity.DUMP_STATION: "dumpStation",
    Amenity.TRASH_COLLECTION: "trashRecyclingCollection",
    Amenity.CELL_SIGNAL: "cellPhoneReception",
}
TOILET_AMENITIES = {"Flush": Amenity.FLUSH_TOILETS, "Vault": Amenity.VAULT_TOILETS}
SPECIAL_RATE_PATTERN = re.compile(
    r"discou|(?<!non[ -])group|stock|horse|winter|non-peak|off.?season|shoulder|permit|hiker|"
    r"bicycle",
    re.I,
)


def read_items(context: ImportContext) -> Iterator[Item]:
    park_states = load_park_states()
    return parse_endpoint(
        "campgrounds", context, lambda row: parse_campground(row, park_states, context.attribution)
    )


def parse_campground(
    row: ApiRow, park_states: dict[str, tuple[str, ...]], attribution: Attribution
) -> PlaceRecord:
    fees = parse_fees(row["fees"])
    standard_fees = [
        (title, cost_usd)
        for title, cost_usd in fees
        if not (OTHER_FEE_PATTERN.search(title) or SPECIAL_RATE_PATTERN.search(title))
    ]
    is_free = bool(standard_fees) and not any(cost_usd for _, cost_usd in fees)
    campground_type = parse_type(row)
    facts: Facts = {
        "name": clean_name(row["name"]),
        "type": campground_type,
        "price_usd": 0
        if is_free
        else min((cost for _, cost in standard_fees if cost), default=None),
        "site_price_usd": next(
            (cost_usd for title, cost_usd in standard_fees if "all sites" in title.lower()), None
        ),
        "fee_text": format_fees(fees),
        "site_count": parse_count(row["campsites"]["totalSites"]),
        "max_vehicle_ft": parse_count(row["accessibility"]["rvMaxLength"]),
        "season_text": parse_hours(row),
        "booking_url": parse_reservation_url(row["reservationUrl"], campground_type),
        "amenities": parse_amenities(row["amenities"]),
    }
    address_states = (address["stateCode"] for address in row.get("addresses", []))
    return PlaceRecord(
        external_id=row["id"],
        kind=PlaceKind.CAMPGROUND,
        geometry=parse_point(row["longitude"], row["latitude"]),
        facts=parse_common_facts(row, attribution) | facts,
        park_code=row["parkCode"],
        claimed_states=parse_states(*address_states, *park_states.get(row["parkCode"], ())),
    )


def parse_type(row: ApiRow) -> CampgroundType | None:
    if parse_count(row["numberOfSitesReservable"]):
        return CampgroundType.RESERVABLE
    if parse_count(row["numberOfSitesFirstComeFirstServe"]):
        return CampgroundType.FIRST_COME
    return None


def parse_reservation_url(url: str, campground_type: CampgroundType | None) -> str:
    """Keep a concessioner's page, but not Recreation.gov's home page or its retired addresses."""
    is_concession = (
        campground_type == CampgroundType.RESERVABLE and "recreation.gov" not in url.lower()
    )
    return parse_booking_url(url) or (clean_url(url) if is_concession else "")


def parse_amenities(values: ApiRow) -> Amenities:
    amenities = {
        name: parse_status(values.get(field, "")) for name, field in AMENITY_FIELDS.items()
    }
    for toilet in values.get("toilets", []):
        amenities[TOILET_AMENITIES.get(toilet.partition(" ")[0], Amenity.TOILETS)] = parse_status(
            toilet
        )
    return amenities


def parse_status(value: str | list[str]) -> AmenityStatus | None:
    text = "".join(value).lower()
    if not text:
        return None
    if text.startswith("no") or "not potable" in text:
        return AmenityStatus.NO
    is_seasonal = "seasonal" in text and "year round" not in text
    return AmenityStatus.SEASONAL if is_seasonal else AmenityStatus.YES


SOURCE = Source("nps_campgrounds", NPS, "Park campgrounds, with fees and amenities", 10, read_items)

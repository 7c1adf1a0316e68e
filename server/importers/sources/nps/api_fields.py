"""Structures that the NPS API's parks and campgrounds share."""

from itertools import islice

from importers.normalization.text import (
    clean_text,
    clean_url,
    format_phone,
    parse_number,
    summarize_html,
)
from importers.readers.nps_api import ApiRow
from importers.records import Facts
from importers.source import Attribution
from importers.sources.common_fields import MAX_PHOTO_COUNT, create_photo

MAX_FEE_COUNT = 6


def parse_common_facts(row: ApiRow, attribution: Attribution) -> Facts:
    numbers = (row.get("contacts") or {}).get("phoneNumbers", [])
    phones = (
        format_phone(number["phoneNumber"]) for number in numbers if number["type"] == "Voice"
    )
    photos = (
        create_photo(image["url"], image["title"], image["credit"], attribution.name)
        for image in row.get("images", [])
    )
    return {
        "description": summarize_html(row.get("description")),
        "agency_name": attribution.name,
        "agency_url": clean_url(row.get("url")) or f"{attribution.url}/{row['parkCode']}/",
        "agency_phone": next(filter(None, phones), ""),
        "photos": list(filter(None, photos))[:MAX_PHOTO_COUNT] or None,
    }


def parse_hours(row: ApiRow) -> str:
    return next(
        (summarize_html(hours["description"]) for hours in row.get("operatingHours", [])), ""
    )


def parse_fees(fees: list[ApiRow]) -> list[tuple[str, float]]:
    return [
        (clean_text(fee["title"]), cost_usd)
        for fee in fees
        if (cost_usd := parse_number(fee["cost"])) is not None
    ]


def format_fees(fees: list[tuple[str, float]]) -> str:
    lines = (f"{title}: ${cost:,.2f}".removesuffix(".00") for title, cost in dict.fromkeys(fees))
    return "\n".join(islice(lines, MAX_FEE_COUNT))

from collections.abc import Iterator

from importers.models import SourceRecord
from importers.normalization.states import parse_states
from importers.normalization.text import clean_name, clean_text
from importers.readers.nps_api import ApiRow, parse_endpoint
from importers.records import Facts, Item, PlaceRecord
from importers.source import Attribution, ImportContext, Source
from importers.sources.attributions import NPS
from importers.sources.common_fields import parse_point
from importers.sources.nps.api_fields import (
    format_fees,
    parse_common_facts,
    parse_fees,
    parse_hours,
)
from places.models import PlaceKind


def read_items(context: ImportContext) -> Iterator[Item]:
    return parse_endpoint(
        "parks", context, lambda row: parse_park(row, context.attribution), id_field="parkCode"
    )


def parse_park(row: ApiRow, attribution: Attribution) -> PlaceRecord:
    visitor_fees = [
        (title.removeprefix("Entrance - "), cost_usd)
        for title, cost_usd in parse_fees(row.get("entranceFees", []))
        if "commercial" not in title.lower()
    ]
    states = parse_states(*row["states"].split(","))
    facts: Facts = {
        "name": clean_name(row["fullName"]),
        "designation": clean_text(row.get("designation")),
        "fee_text": format_fees(visitor_fees),
        "hours_text": parse_hours(row),
        "states": states,
    }
    return PlaceRecord(
        external_id=row["parkCode"],
        kind=PlaceKind.PARK,
        geometry=parse_point(row["longitude"], row["latitude"]),
        facts=parse_common_facts(row, attribution) | facts,
        park_code=row["parkCode"],
        claimed_states=states,
    )


def load_park_states() -> dict[str, tuple[str, ...]]:
    """Return the states of each imported park, by park code."""
    rows = SourceRecord.objects.filter(source_id=SOURCE.key).values_list(
        "park_code", "facts__states"
    )
    return {park_code: tuple(states) for park_code, states in rows}


SOURCE = Source("nps_parks", NPS, "National parks, with contacts, hours and fees", 10, read_items)

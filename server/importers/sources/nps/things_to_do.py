"""Adds dog, wheelchair and season facts to the trails that a park describes as a hike."""

import re
from collections.abc import Iterator
from dataclasses import dataclass

from importers.normalization.text import build_match_key, clean_url, parse_boolean, strip_html
from importers.readers.nps_api import ApiRow, parse_endpoint
from importers.records import Facts, Item, Rejection, Supplement
from importers.source import ImportContext, Source
from importers.sources.attributions import NPS
from places.models import PlaceKind

SEASONS = ("Spring", "Summer", "Fall", "Winter")
TITLE_PREFIX_PATTERN = re.compile(r"^(day )?(hike|hiking|walk|stroll)( (to|on|along|up))? ", re.I)
ACCESSIBLE_PATTERN = re.compile(
    r"\b(trail|loop|boardwalk|route) is (a )?(fully |wheelchair[ -]|ADA[ -])+accessible", re.I
)
INACCESSIBLE_PATTERN = re.compile(
    r"\b(trail|loop|route|hike|this) is not (an ADA trail|(wheelchair[ -]|ADA[ -])?accessible)",
    re.I,
)
QUALIFIER_PATTERN = re.compile(
    r"\b(first|portions?|parts?|sections?|until|except|only|but|however|assistance|miles? of)\b",
    re.I,
)


@dataclass
class Hike:
    park_code: str
    title: str
    url: str
    facts: Facts


def read_items(context: ImportContext) -> Iterator[Item]:
    hikes = {}
    for hike in parse_endpoint("thingstodo", context, parse_hike):
        if isinstance(hike, Rejection):
            yield hike
        else:
            hikes[hike.park_code, build_match_key(TITLE_PREFIX_PATTERN.sub("", hike.title))] = hike
    trails = context.scope.get_places(PlaceKind.TRAIL).filter(
        records__park_code__in={park_code for park_code, _ in hikes}
    )
    for place_id, name, park_code in trails.values_list(
        "id", "name", "records__park_code"
    ).distinct():
        if match := hikes.get((park_code, build_match_key(name))):
            yield Supplement(place_id, PlaceKind.TRAIL, match.facts, match.url)


def parse_hike(row: ApiRow) -> Hike | None:
    is_hike = any("Hiking" in activity["name"] for activity in row["activities"])
    if not is_hike or not row["relatedParks"]:
        return None
    facts: Facts = {
        "dogs_allowed": parse_boolean(row["arePetsPermitted"]),
        "accessible": parse_accessibility(strip_html(row["accessibilityInformation"])),
        "season_text": format_seasons(row["season"]),
    }
    return Hike(row["relatedParks"][0]["parkCode"], row["title"], clean_url(row["url"]), facts)


def parse_accessibility(text: str) -> bool | None:
    """Accept only an unqualified statement about the whole trail."""
    if INACCESSIBLE_PATTERN.search(text):
        return False
    return True if ACCESSIBLE_PATTERN.search(text) and not QUALIFIER_PATTERN.search(text) else None


def format_seasons(names: list[str]) -> str:
    seasons = [season for season in SEASONS if season in names]
    if len(seasons) == len(SEASONS):
        return "All year"
    return " and ".join(", ".join(seasons).rsplit(", ", 1)).capitalize()


SOURCE = Source("nps_things_to_do", NPS, "Dog rules, accessibility and seasons", 11, read_items)

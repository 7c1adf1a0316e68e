"""Text, filters and nearest-first paging over PlaceSummary."""

from dataclasses import dataclass, field, replace
from typing import Any, NamedTuple

from django.contrib.gis.db.models.functions import GeometryDistance
from django.contrib.gis.geos import Point
from django.contrib.postgres.search import SearchQuery
from django.db.models import F, Q, QuerySet

from common.geometry import WGS84_SRID
from hazards.badges import get_badge_kinds
from search.models import PlaceSummary
from search.spelling import correct_token
from search.sphere import compute_unit_vector, convert_to_squared_chord

PAGE_SIZE = 30
FIRST_WINDOW_SIZE = 120
MAX_WINDOW_SIZE = 1600
# Rows read past the page, to see whether a tie in distance ends inside the window.
LOOKAHEAD_ROW_COUNT = 25

SUMMARY_COLUMNS = (
    "place_id",
    "kind",
    "name",
    "area_name",
    "state_code",
    "photo_url",
    "photo_credit",
    "lon",
    "lat",
    "route_type",
    "trailhead_name",
    "length_m",
    "gain_m",
    "est_minutes",
    "difficulty",
    "dogs_allowed",
    "accessible",
    "campground_type",
    "price_usd",
    "site_count",
)


class Cursor(NamedTuple):
    """The sort key of the last row of the previous page."""

    squared_chord: float
    place_id: str


@dataclass(frozen=True)
class SearchCriteria:
    lon: float
    lat: float
    tokens: list[str] = field(default_factory=list)
    kind: str | None = None
    radius_m: float | None = None
    lookups: dict[str, Any] = field(default_factory=dict)
    cursor: Cursor | None = None


@dataclass(frozen=True)
class SearchPage:
    results: list[dict[str, Any]]
    next_cursor: Cursor | None
    corrected_query: str | None
    hazard_kinds: dict[str, str]


def find_page(criteria: SearchCriteria) -> SearchPage:
    rows = find_nearest_rows(criteria)
    corrected_query = None
    if not rows and (corrected_criteria := correct_spelling(criteria)):
        rows = find_nearest_rows(corrected_criteria)
        corrected_query = " ".join(corrected_criteria.tokens) if rows else None
    next_cursor = None
    if len(rows) > PAGE_SIZE:
        last_row = rows[PAGE_SIZE - 1]
        next_cursor = Cursor(last_row["squared_chord"], last_row["place_id"])
    results = rows[:PAGE_SIZE]
    hazard_kinds = get_badge_kinds([row["place_id"] for row in results])
    return SearchPage(results, next_cursor, corrected_query, hazard_kinds)


def count_matches(criteria: SearchCriteria) -> int:
    match_count = filter_summaries(criteria).count()
    if match_count == 0 and (corrected_criteria := correct_spelling(criteria)):
        return filter_summaries(corrected_criteria).count()
    return match_count


def correct_spelling(criteria: SearchCriteria) -> SearchCriteria | None:
    """Return `criteria` with corrected tokens, or None if no token has a correction."""
    tokens = [correct_token(token) for token in criteria.tokens]
    return replace(criteria, tokens=tokens) if tokens != criteria.tokens else None


def find_nearest_rows(criteria: SearchCriteria) -> list[dict[str, Any]]:
    """Look among the nearest places first, then in the whole table.

    A filtered nearest-neighbor index scan would walk the whole index when the matches are rare
    or distant, so the scan is unfiltered and limited to a window.
    """
    row_limit = PAGE_SIZE + LOOKAHEAD_ROW_COUNT
    matches = (
        filter_summaries(criteria)
        .order_by("squared_chord", "place_id")
        .values(*SUMMARY_COLUMNS, "squared_chord")
    )
    center = Point(criteria.lon, criteria.lat, srid=WGS84_SRID)
    nearest_ids = (
        filter_by_kind(criteria.kind).order_by(GeometryDistance("point", center)).values("place_id")
    )
    window_size = FIRST_WINDOW_SIZE
    while window_size <= MAX_WINDOW_SIZE:
        rows = list(matches.filter(place_id__in=nearest_ids[:window_size])[:row_limit])
        if is_page_complete(rows):
            return rows
        # Grow the window to the size that would fill the page at the match rate seen so far.
        window_size *= row_limit // (len(rows) or 1) + 1
    return list(matches[:row_limit])


def is_page_complete(rows: list[dict[str, Any]]) -> bool:
    """Whether `rows` fill a page whose last distance is not tied with places beyond the window."""
    return (
        len(rows) > PAGE_SIZE and rows[-1]["squared_chord"] > rows[PAGE_SIZE - 1]["squared_chord"]
    )


def filter_by_kind(kind: str | None) -> QuerySet[PlaceSummary]:
    return PlaceSummary.objects.filter(kind=kind) if kind else PlaceSummary.objects.all()


def filter_summaries(criteria: SearchCriteria) -> QuerySet[Any]:
    x, y, z = compute_unit_vector(criteria.lon, criteria.lat)
    summaries = (
        filter_by_kind(criteria.kind)
        .filter(**criteria.lookups)
        .annotate(squared_chord=2 - 2 * (F("x") * x + F("y") * y + F("z") * z))
    )
    if criteria.tokens:
        prefixes = " & ".join(f"{token}:*" for token in criteria.tokens)
        summaries = summaries.filter(
            search_vector=SearchQuery(prefixes, config="simple", search_type="raw")
        )
    if criteria.radius_m is not None:
        summaries = summaries.filter(squared_chord__lte=convert_to_squared_chord(criteria.radius_m))
    if cursor := criteria.cursor:
        summaries = summaries.filter(
            Q(squared_chord__gt=cursor.squared_chord)
            | Q(squared_chord=cursor.squared_chord, place_id__gt=cursor.place_id)
        )
    return summaries

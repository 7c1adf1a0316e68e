"""Text, filters and nearest-first paging over PlaceSummary."""

import math
from dataclasses import dataclass, field, replace
from typing import Any, NamedTuple

from django.contrib.gis.db.models.functions import GeometryDistance
from django.contrib.gis.geos import Point
from django.contrib.postgres.search import SearchQuery
from django.db.models import BooleanField, ExpressionWrapper, F, Q, QuerySet

from common.geometry import WGS84_SRID
from hazards.badges import get_badge_kinds
from search.models import PlaceSummary
from search.spelling import correct_token
from search.sphere import compute_unit_vector, convert_to_squared_chord

PAGE_SIZE = 30
FIRST_WINDOW_SIZE = 120
MAX_WINDOW_SIZE = 1600
WINDOW_MARGIN_FACTOR = 1.5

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


class SortKey(NamedTuple):
    squared_chord: float
    place_id: str


@dataclass(frozen=True)
class SearchCriteria:
    lon: float
    lat: float
    tokens: list[str] = field(default_factory=list)
    kind: str | None = None
    radius_m: float = math.inf
    lookups: dict[str, Any] = field(default_factory=dict)
    # The key of the last row of the previous page.
    cursor: SortKey | None = None


@dataclass(frozen=True)
class SearchPage:
    results: list[dict[str, Any]]
    next_cursor: SortKey | None
    corrected_query: str | None
    hazard_kinds: dict[str, str]


def find_page(criteria: SearchCriteria) -> SearchPage:
    keys = find_nearest_keys(criteria)
    corrected_query = None
    if not keys and (corrected_criteria := correct_spelling(criteria)):
        keys = find_nearest_keys(corrected_criteria)
        corrected_query = " ".join(corrected_criteria.tokens) if keys else None
    next_cursor = keys[PAGE_SIZE - 1] if len(keys) > PAGE_SIZE else None
    place_ids = [key.place_id for key in keys[:PAGE_SIZE]]
    return SearchPage(
        read_rows(place_ids), next_cursor, corrected_query, get_badge_kinds(place_ids)
    )


def read_rows(place_ids: list[str]) -> list[dict[str, Any]]:
    rows = PlaceSummary.objects.filter(pk__in=place_ids).values(*SUMMARY_COLUMNS)
    row_by_id = {row["place_id"]: row for row in rows}
    # An import may have removed a place since it was ranked.
    return [row_by_id[place_id] for place_id in place_ids if place_id in row_by_id]


def count_matches(criteria: SearchCriteria) -> int:
    match_count = filter_summaries(criteria).count()
    if match_count == 0 and (corrected_criteria := correct_spelling(criteria)):
        return filter_summaries(corrected_criteria).count()
    return match_count


def correct_spelling(criteria: SearchCriteria) -> SearchCriteria | None:
    """Return `criteria` with corrected tokens, or None if no token has a correction."""
    tokens = [correct_token(token) for token in criteria.tokens]
    return replace(criteria, tokens=tokens) if tokens != criteria.tokens else None


def find_nearest_keys(criteria: SearchCriteria, key_count: int = PAGE_SIZE + 1) -> list[SortKey]:
    """Look among the nearest places first, then in the whole table.

    A filtered nearest-neighbor index scan would walk the whole index when the matches are rare
    or distant, so the scan is unfiltered and limited to a window.
    """
    summaries = annotate_distance(criteria)
    condition = build_condition(criteria)
    center = Point(criteria.lon, criteria.lat, srid=WGS84_SRID)
    nearest_rows = summaries.order_by(GeometryDistance("point", center)).values_list(
        *SortKey._fields, ExpressionWrapper(condition, BooleanField())
    )
    window_size = FIRST_WINDOW_SIZE
    while window_size <= MAX_WINDOW_SIZE:
        rows = list(nearest_rows[:window_size])
        # The window holds every place nearer than its last, but not every place tied with it.
        edge_chord = rows[-1][0] if len(rows) == window_size else math.inf
        keys = [
            SortKey(chord, place_id)
            for chord, place_id, is_match in rows
            if is_match and chord < edge_chord
        ]
        if len(keys) >= key_count or edge_chord > convert_to_squared_chord(criteria.radius_m):
            return sorted(keys)[:key_count]
        # Grow the window to the size that would fill the page at the match rate seen so far.
        window_size = round(window_size * WINDOW_MARGIN_FACTOR * key_count / (len(keys) or 1))
    matches = summaries.filter(condition).order_by(*SortKey._fields).values_list(*SortKey._fields)
    return [SortKey(*row) for row in matches[:key_count]]


def filter_by_kind(kind: str | None) -> QuerySet[PlaceSummary]:
    return PlaceSummary.objects.filter(kind=kind) if kind else PlaceSummary.objects.all()


def annotate_distance(criteria: SearchCriteria) -> QuerySet[Any]:
    """Return the summaries of `criteria.kind`, each with its `squared_chord` to the center."""
    x, y, z = compute_unit_vector(criteria.lon, criteria.lat)
    return filter_by_kind(criteria.kind).annotate(
        squared_chord=2 - 2 * (F("x") * x + F("y") * y + F("z") * z)
    )


def filter_summaries(criteria: SearchCriteria) -> QuerySet[Any]:
    return annotate_distance(criteria).filter(build_condition(criteria))


def build_condition(criteria: SearchCriteria) -> Q:
    condition = Q(**criteria.lookups)
    if criteria.tokens:
        prefixes = " & ".join(f"{token}:*" for token in criteria.tokens)
        condition &= Q(search_vector=SearchQuery(prefixes, config="simple", search_type="raw"))
    if math.isfinite(criteria.radius_m):
        condition &= Q(squared_chord__lte=convert_to_squared_chord(criteria.radius_m))
    if cursor := criteria.cursor:
        condition &= Q(squared_chord__gt=cursor.squared_chord) | Q(
            squared_chord=cursor.squared_chord, place_id__gt=cursor.place_id
        )
    return condition

"""The changes to the place index since a cursor."""

from dataclasses import dataclass
from datetime import UTC, datetime
from typing import Any, NamedTuple

from django.db import connection
from django.db.models import Q

from search.models import PlaceSummary, RemovedSummary
from search.queries import SUMMARY_COLUMNS

PAGE_SIZE = 1000
ENTRY_COLUMNS = (*SUMMARY_COLUMNS, "search_text")


class IndexCursor(NamedTuple):
    indexed_at: datetime = datetime.fromtimestamp(0, UTC)
    place_id: str = ""


@dataclass(frozen=True)
class IndexChanges:
    entries: list[Any]
    removed_ids: list[str]
    cursor: IndexCursor
    has_more: bool


def get_settled_time() -> datetime:
    """Return a time before which no running import can still commit a change."""
    with connection.cursor() as cursor:
        cursor.execute("""
            SELECT least(min(xact_start), statement_timestamp()) FROM pg_stat_activity
            WHERE datname = current_database() AND backend_type = 'client backend'
              AND pid <> pg_backend_pid()
        """)
        settled_time: datetime = cursor.fetchone()[0]
    return settled_time


def list_index_changes(cursor: IndexCursor) -> IndexChanges:
    settled_time = get_settled_time()
    entries = list(
        PlaceSummary.objects.filter(indexed_at__gte=cursor.indexed_at, indexed_at__lt=settled_time)
        .filter(Q(indexed_at__gt=cursor.indexed_at) | Q(place_id__gt=cursor.place_id))
        .order_by("indexed_at", "place_id")
        .values(*ENTRY_COLUMNS, "indexed_at")[:PAGE_SIZE]
    )
    has_more = len(entries) == PAGE_SIZE
    if has_more:
        next_cursor = IndexCursor(entries[-1]["indexed_at"], entries[-1]["place_id"])
    else:
        next_cursor = max(IndexCursor(settled_time), cursor)
    removals = RemovedSummary.objects.filter(
        removed_at__range=(cursor.indexed_at, next_cursor.indexed_at)
    )
    return IndexChanges(entries, list(removals.values_list("pk", flat=True)), next_cursor, has_more)

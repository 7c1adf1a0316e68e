"""Reads the change log."""

from collections.abc import Sequence
from typing import Any

from accounts.models import User
from sync.models import ChangeLogEntry
from sync.resources import RESOURCES

PAGE_SIZE = 500


def serialize_changes(user: User, entries: Sequence[ChangeLogEntry]) -> list[dict[str, Any]]:
    """Attach each entry's record, or None if it is deleted, in one query per kind."""
    data_by_key = {}
    for resource in RESOURCES:
        if record_ids := [entry.record_id for entry in entries if entry.kind == resource.kind]:
            serializer = resource.serializer_class()
            for record in resource.filter_records(user).filter(record_id__in=record_ids):
                data_by_key[resource.kind, record.record_id] = serializer.to_representation(record)
    return [
        {
            "kind": entry.kind,
            "id": entry.record_id,
            "version": entry.version,
            "record": data_by_key.get((entry.kind, entry.record_id)),
        }
        for entry in entries
    ]


def read_change_page(user: User, cursor: int) -> dict[str, Any]:
    newer_entries = ChangeLogEntry.objects.filter(user=user, version__gt=cursor)
    entries = list(newer_entries.order_by("version")[:PAGE_SIZE])
    return {
        "changes": serialize_changes(user, entries),
        "cursor": entries[-1].version if entries else cursor,
        "hasMore": len(entries) == PAGE_SIZE,
    }

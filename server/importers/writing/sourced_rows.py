"""Upserts one source's rows by external id, and decides which missing rows to unlist."""

from collections.abc import Sequence
from typing import TypeVar

from django.db.models import Q, QuerySet

from importers.models import Landmark, SourceRecord
from importers.report import ImportReport
from importers.source import ImportContext

Row = TypeVar("Row", Landmark, SourceRecord)

BATCH_SIZE = 500
# A download that omits more of the stored rows than this is treated as incomplete.
MAX_REMOVED_FRACTION = 0.1


def can_remove(missing_count: int, stored_count: int, context: ImportContext) -> bool:
    """A file may be an extract or cut short, so only a counted download removes by itself."""
    is_plausible = not context.paths and missing_count <= MAX_REMOVED_FRACTION * stored_count
    return is_plausible or (context.remove_missing and missing_count < stored_count)


def upsert_rows(
    stored_rows: QuerySet[Row],
    rows: Sequence[Row],
    scope_filter: Q,
    context: ImportContext,
    report: ImportReport,
) -> list[str]:
    """Write `rows` and return the external ids whose content, date or listing changed."""
    stored_versions = {
        external_id: version
        for external_id, *version in stored_rows.values_list(
            "external_id", "content_hash", "source_name", "is_listed", "checked_at"
        )
    }
    changed_rows, redated_ids = [], []
    for row in rows:
        version = stored_versions.get(row.external_id)
        if version is None:
            report.created_count += 1
            changed_rows.append(row)
        elif version[:-1] != [row.content_hash, row.source_name, True]:
            report.updated_count += 1
            changed_rows.append(row)
        else:
            report.unchanged_count += 1
            if version[-1] != context.checked_at:
                redated_ids.append(row.external_id)

    fields = stored_rows.model._meta.concrete_fields
    stored_rows.bulk_create(
        changed_rows,
        batch_size=BATCH_SIZE,
        update_conflicts=True,
        unique_fields=["source", "external_id"],
        update_fields=[field.name for field in fields if not field.primary_key],
    )
    stored_rows.filter(external_id__in=redated_ids).update(checked_at=context.checked_at)

    listed_rows = stored_rows.filter(scope_filter, is_listed=True)
    listed_ids = set(listed_rows.values_list("external_id", flat=True))
    read_ids = {row.external_id for row in rows}
    missing_ids = listed_ids - read_ids - report.rejected_ids
    if can_remove(len(missing_ids), len(listed_ids | read_ids), context):
        report.removed_count += stored_rows.filter(external_id__in=missing_ids).update(
            is_listed=False
        )
        redated_ids += missing_ids
    else:
        report.retained_count += len(missing_ids)
    return [row.external_id for row in changed_rows] + redated_ids

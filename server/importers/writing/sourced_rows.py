"""Upserts one source's rows by external id, and decides which missing rows to unlist."""

from typing import Any

from django.db.models import Q, QuerySet

from common.bulk import upsert_rows
from importers.models import SourcedRow
from importers.report import ImportReport
from importers.source import ImportContext

# A download that omits more of the stored rows than this is treated as incomplete.
MAX_REMOVED_FRACTION = 0.1


def can_remove(missing_count: int, stored_count: int, context: ImportContext) -> bool:
    """A file may be an extract or cut short, so only a counted download removes by itself."""
    is_plausible = not context.paths and missing_count <= MAX_REMOVED_FRACTION * stored_count
    return is_plausible or (context.remove_missing and missing_count < stored_count)


def write_sourced_rows(
    model: type[SourcedRow],
    source_key: str,
    rows: list[dict[str, Any]],
    scope_filter: Q,
    context: ImportContext,
    report: ImportReport,
) -> set[str]:
    """Write `rows` and return the external ids whose content, date or listing changed."""
    stored_rows = model._default_manager.filter(source_id=source_key)
    versions = stored_rows.values_list(
        "external_id", "content_hash", "source_name", "is_listed", "checked_at", named=True
    )
    versions_by_id = {version.external_id: version for version in versions}
    changed_rows, redated_ids = [], set()
    for row in rows:
        version = versions_by_id.get(row["external_id"])
        if version is None:
            report.created_count += 1
            changed_rows.append(row)
        elif (
            version.content_hash != row["content_hash"]
            or version.source_name != context.attribution.name
            or not version.is_listed
        ):
            report.updated_count += 1
            changed_rows.append(row)
        else:
            report.unchanged_count += 1
            if version.checked_at != context.checked_at:
                redated_ids.add(row["external_id"])

    for row in changed_rows:
        row["source_id"] = source_key
        row["source_name"] = context.attribution.name
        row["source_url"] = row.get("source_url") or context.attribution.url
        row["checked_at"] = context.checked_at
    upsert_rows(model, changed_rows, ["source_id", "external_id"])
    stored_rows.filter(external_id__in=redated_ids).update(checked_at=context.checked_at)

    read_ids = {row["external_id"] for row in rows}
    unlisted_ids = unlist_missing_rows(stored_rows.filter(scope_filter), read_ids, context, report)
    return {row["external_id"] for row in changed_rows} | redated_ids | unlisted_ids


def unlist_missing_rows(
    stored_rows: QuerySet[SourcedRow],
    read_ids: set[str],
    context: ImportContext,
    report: ImportReport,
) -> set[str]:
    listed_ids = set(stored_rows.filter(is_listed=True).values_list("external_id", flat=True))
    kept_ids = {row.external_id for row in report.rejections if row.keeps_stored_row}
    missing_ids = listed_ids - read_ids - kept_ids
    if not can_remove(len(missing_ids), len(listed_ids | read_ids), context):
        report.retained_count += len(missing_ids)
        return set()
    report.removed_count += stored_rows.filter(external_id__in=missing_ids).update(is_listed=False)
    return missing_ids

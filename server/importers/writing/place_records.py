"""Stores a source's records and assigns each to a new or an existing place."""

from typing import Any

from django.utils.text import slugify

from common.geometry import convert_to_geos
from importers.models import SourceRecord
from importers.records import PlaceRecord, Supplement
from importers.report import ImportReport
from importers.source import ImportContext
from importers.writing.hashing import compute_hash
from importers.writing.matching import match_records
from importers.writing.sourced_rows import write_sourced_rows

MAX_SLUG_LENGTH = 60
ID_HASH_LENGTH = 10


def write_place_records(
    source_key: str,
    records: list[PlaceRecord],
    supplements: list[Supplement],
    context: ImportContext,
    report: ImportReport,
) -> set[str]:
    """Return the ids of the places that need to be resolved again."""
    stored_rows = SourceRecord.objects.filter(source_id=source_key)
    place_ids = dict(stored_rows.values_list("external_id", "place_id"))
    claimed_ids = {place_ids[row.external_id] for row in records if row.external_id in place_ids}
    new_records = {
        create_place_id(source_key, record): record
        for record in records
        if record.external_id not in place_ids
    }
    matches = match_records(new_records, claimed_ids)
    for new_id, record in new_records.items():
        place_ids[record.external_id] = matches.get(new_id, new_id)
    # A record that the source has given a new id replaces its predecessor.
    read_ids = [record.external_id for record in records]
    stored_rows.filter(place_id__in=matches.values()).exclude(external_id__in=read_ids).delete()

    rows = [build_record_row(record, place_ids[record.external_id]) for record in records]
    rows += map(build_supplement_row, supplements)
    scope_filter = context.scope.build_filter("place__")
    changed_ids = write_sourced_rows(SourceRecord, source_key, rows, scope_filter, context, report)
    report.created_count -= len(matches)
    report.merged_count += len(matches)
    return set(stored_rows.filter(external_id__in=changed_ids).values_list("place_id", flat=True))


def create_place_id(source_key: str, record: PlaceRecord) -> str:
    """Return an id that is the same in every database, such as half-dome-3fa2b1c94e."""
    slug = slugify(record.facts["name"])[:MAX_SLUG_LENGTH].strip("-") or record.kind
    return f"{slug}-{compute_hash([source_key, record.external_id])[:ID_HASH_LENGTH]}"


def build_record_row(record: PlaceRecord, place_id: str) -> dict[str, Any]:
    facts = drop_unknown_values(dict(record.facts))
    return {
        "external_id": record.external_id,
        "place_id": place_id,
        "kind": record.kind,
        "geometry": convert_to_geos(record.geometry),
        "state_code": record.state_code,
        "park_code": record.park_code,
        "facts": facts,
        "methods": record.methods,
        "source_url": record.url or record.facts.get("agency_url", ""),
        "content_hash": compute_hash(
            [facts, record.methods, record.park_code, record.state_code], record.geometry.wkb
        ),
    }


def build_supplement_row(supplement: Supplement) -> dict[str, Any]:
    facts = drop_unknown_values(dict(supplement.facts))
    return {
        "external_id": supplement.place_id,
        "place_id": supplement.place_id,
        "kind": supplement.kind,
        "facts": facts,
        "methods": {},
        "source_url": supplement.url,
        "content_hash": compute_hash([facts, supplement.url]),
    }


def drop_unknown_values(values: dict[str, Any]) -> dict[str, Any]:
    return {
        name: drop_unknown_values(value) if isinstance(value, dict) else value
        for name, value in values.items()
        if value is not None and value != ""
    }

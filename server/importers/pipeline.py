"""Runs one source: read, normalize, validate, then write in a single transaction."""

from collections.abc import Callable
from dataclasses import dataclass, field

import shapely
from django.db import transaction

from common.http import UpstreamError
from importers.models import Landmark, SourceRecord
from importers.normalization.states import find_geometry_state, validate_point
from importers.records import (
    Item,
    LandmarkRecord,
    MapLine,
    PlaceRecord,
    Rejection,
    RowError,
    Supplement,
)
from importers.report import ImportReport
from importers.resolution.resolver import lock_catalogue, resolve_places
from importers.source import ImportContext, Source, SourceError
from importers.trails.lines import LineIndex
from importers.writing.landmarks import write_landmarks
from importers.writing.map_lines import load_preferred_lines, write_map_lines
from importers.writing.place_records import write_place_records
from places.models import DataSource, PlaceKind
from search.indexing import refresh_aggregates

MAX_DUPLICATED_FRACTION = 0.5


@dataclass
class Batch:
    records: list[PlaceRecord] = field(default_factory=list)
    supplements: list[Supplement] = field(default_factory=list)
    landmarks: list[LandmarkRecord] = field(default_factory=list)
    map_lines: list[MapLine] = field(default_factory=list)


def run_import(
    source: Source,
    context: ImportContext,
    on_progress: Callable[[str], object] = lambda message: None,
) -> ImportReport:
    """Import `source`. On any error, including SourceError, the catalogue is unchanged."""
    report = ImportReport()
    on_progress("reading")
    try:
        batch = read_batch(source, context, report)
    except (OSError, UpstreamError) as error:
        raise SourceError(str(error)) from error

    preferred_lines = load_preferred_lines(batch.map_lines, source.priority)
    records = batch.records
    if source.fills_gaps_only:
        records = reject_duplicate_trails(records, preferred_lines, report)
    report.has_waypoint_inputs = bool(batch.landmarks) or any(
        record.kind == PlaceKind.LONG_TRAIL for record in records
    )

    on_progress(f"writing {len(records) + len(batch.supplements) + len(batch.landmarks):,} rows")
    with transaction.atomic():
        lock_catalogue()
        data_source = save_data_source(source, context)
        write_landmarks(source.key, batch.landmarks, context, report)
        place_ids = write_place_records(source.key, records, batch.supplements, context, report)
        write_map_lines(source.key, batch.map_lines, preferred_lines, context, report)
        changed_ids = resolve_places(place_ids)
        data_source.record_count = (
            SourceRecord.objects.filter(source=data_source, is_listed=True).count()
            + Landmark.objects.filter(source=data_source, is_listed=True).count()
        )
        data_source.save(update_fields=["record_count"])
        if changed_ids:
            refresh_aggregates()
    return report


def read_batch(source: Source, context: ImportContext, report: ImportReport) -> Batch:
    batch = Batch()
    scope = context.scope
    seen_keys: set[tuple[type, str]] = set()
    for unvalidated_item in source.read_items(context):
        match item := validate_item(unvalidated_item, seen_keys):
            case Rejection():
                report.rejections.append(item)
            case Supplement():
                batch.supplements.append(item)
            case MapLine() if scope.includes(item.geometry):
                batch.map_lines.append(item)
            case PlaceRecord() if scope.includes(item.geometry, item.state_code):
                batch.records.append(item)
            case LandmarkRecord() if scope.includes(item.geometry, item.state_code):
                batch.landmarks.append(item)
    if batch == Batch() and report.rejections and scope.bounds is None:
        raise SourceError(f"no usable rows; {report.format_details()[0]}")
    return batch


def validate_item(item: Item, seen_keys: set[tuple[type, str]]) -> Item:
    """Return `item` with its state and repaired position, or its Rejection."""
    if not isinstance(item, PlaceRecord | LandmarkRecord):
        return item
    try:
        if not item.external_id:
            raise RowError("no id")
        if (type(item), item.external_id) in seen_keys:
            raise RowError("repeated id")
        if isinstance(item, PlaceRecord) and not item.facts.get("name"):
            raise RowError("no name")
        if isinstance(item.geometry, shapely.Point):
            item.geometry, item.state_code = validate_point(item.geometry, item.claimed_states)
        elif item.kind != PlaceKind.LONG_TRAIL:
            item.state_code = find_geometry_state(item.geometry, item.claimed_states)
    except RowError as error:
        return Rejection(item.external_id, str(error))
    seen_keys.add((type(item), item.external_id))
    return item


def reject_duplicate_trails(
    records: list[PlaceRecord], preferred_lines: LineIndex, report: ImportReport
) -> list[PlaceRecord]:
    """Return `records` without the trails that run along `preferred_lines`."""
    kept_records = []
    for record in records:
        if (
            record.kind == PlaceKind.TRAIL
            and preferred_lines.measure_coverage(record.geometry) > MAX_DUPLICATED_FRACTION
        ):
            report.rejections.append(
                Rejection(record.external_id, "duplicates an agency's line", keeps_stored_row=False)
            )
        else:
            kept_records.append(record)
    return kept_records


def save_data_source(source: Source, context: ImportContext) -> DataSource:
    data_source = DataSource(
        key=source.key,
        name=context.attribution.name,
        url=context.attribution.url,
        license=context.attribution.license,
        supplies=source.supplies,
        priority=source.priority,
        checked_at=context.checked_at,
    )
    data_source.save()
    return data_source

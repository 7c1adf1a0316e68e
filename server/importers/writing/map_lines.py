"""Maintains TrailSegment, so that the map draws each trail once."""

import numpy as np
import shapely
from django.contrib.gis.db.models.functions import Transform
from django.db.models import Q

from common.geometry import (
    TO_WEB_MERCATOR,
    WEB_MERCATOR_SRID,
    WGS84_SRID,
    convert_to_geos,
    convert_to_shapely,
)
from importers.records import MapLine
from importers.report import ImportReport
from importers.source import ImportContext
from importers.trails.lines import OVERLAP_TOLERANCE_DEGREES, LineIndex
from importers.writing.hashing import compute_hash
from importers.writing.sourced_rows import can_remove
from places.models import TrailSegment

BATCH_SIZE = 500


def load_preferred_lines(lines: list[MapLine], priority: int) -> LineIndex:
    """Index the stored lines around `lines` whose source takes precedence over `priority`."""
    if not lines:
        return LineIndex([])
    box = shapely.box(*shapely.total_bounds([line.geometry for line in lines]))
    stored_lines = TrailSegment.objects.filter(
        source__priority__lt=priority,
        line__bboverlaps=convert_to_geos(box.boundary.buffer(OVERLAP_TOLERANCE_DEGREES).envelope),
    ).values_list(Transform("line", WGS84_SRID), flat=True)
    return LineIndex([convert_to_shapely(line) for line in stored_lines])


def write_map_lines(
    source_key: str,
    lines: list[MapLine],
    preferred_lines: LineIndex,
    context: ImportContext,
    report: ImportReport,
) -> None:
    if not lines:
        return
    segments = (build_segment(source_key, line, preferred_lines) for line in lines)
    segments_by_hash = {segment.content_hash: segment for segment in segments if segment}
    stored_segments = TrailSegment.objects.filter(source_id=source_key)
    stored_hashes = set(stored_segments.values_list("content_hash", flat=True))
    TrailSegment.objects.bulk_create(
        [segment for key, segment in segments_by_hash.items() if key not in stored_hashes],
        batch_size=BATCH_SIZE,
    )

    is_stale = Q(content_hash__in=stored_hashes - segments_by_hash.keys())
    read_ids = report.rejected_ids.union(*(line.segment_ids for line in lines))
    stored_segments.filter(is_stale, external_id__in=read_ids).delete()
    if bounds := context.scope.bounds:
        stored_segments = stored_segments.filter(line__within=convert_to_geos(shapely.box(*bounds)))
    missing_segments = stored_segments.filter(is_stale)
    if can_remove(missing_segments.count(), stored_segments.count(), context):
        missing_segments.delete()


def build_segment(
    source_key: str, line: MapLine, preferred_lines: LineIndex
) -> TrailSegment | None:
    geometry = preferred_lines.remove_covered_parts(line.geometry)
    if geometry.is_empty:
        return None
    projected_geometry = shapely.transform(
        geometry, lambda coordinates: np.column_stack(TO_WEB_MERCATOR.transform(*coordinates.T))
    )
    return TrailSegment(
        source_id=source_key,
        external_id=line.segment_ids[0],
        name=line.name,
        line=convert_to_geos(projected_geometry, WEB_MERCATOR_SRID),
        content_hash=compute_hash(line.name, geometry.wkb),
    )

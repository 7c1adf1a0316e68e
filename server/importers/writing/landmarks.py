from django.contrib.gis.geos import Point

from common.geometry import WGS84_SRID
from importers.models import Landmark
from importers.records import LandmarkRecord
from importers.report import ImportReport
from importers.source import ImportContext
from importers.writing.bulk import compute_hash
from importers.writing.sourced_rows import upsert_rows


def write_landmarks(
    source_key: str, records: list[LandmarkRecord], context: ImportContext, report: ImportReport
) -> None:
    rows = [
        Landmark(
            source_id=source_key,
            external_id=record.external_id,
            kind=record.kind,
            name=record.name,
            geometry=Point(record.geometry.x, record.geometry.y, srid=WGS84_SRID),
            is_seasonal=record.is_seasonal,
            state_code=record.state_code,
            content_hash=compute_hash(
                [record.kind, record.name, record.is_seasonal], record.geometry.wkb
            ),
            source_name=context.attribution.name,
            source_url=context.attribution.url,
            checked_at=context.checked_at,
        )
        for record in records
    ]
    stored_rows = Landmark.objects.filter(source_id=source_key)
    upsert_rows(stored_rows, rows, context.scope.build_filter(), context, report)

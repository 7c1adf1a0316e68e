from importers.models import Landmark
from importers.records import LandmarkRecord
from importers.report import ImportReport
from importers.source import ImportContext
from importers.writing.hashing import compute_hash
from importers.writing.sourced_rows import write_sourced_rows


def write_landmarks(
    source_key: str, records: list[LandmarkRecord], context: ImportContext, report: ImportReport
) -> None:
    rows = [vars(record) | {"content_hash": hash_landmark(record)} for record in records]
    write_sourced_rows(Landmark, source_key, rows, context.scope.build_filter(), context, report)


def hash_landmark(record: LandmarkRecord) -> str:
    return compute_hash([record.kind, record.name, record.is_seasonal], record.geometry.wkb)

"""Streams the tables of the Recreation Information Database's CSV export."""

import csv
import io
import tempfile
import zipfile
import zlib
from collections.abc import Iterator
from contextlib import contextmanager
from operator import itemgetter
from pathlib import Path, PurePosixPath

from common.http import download_file
from importers.source import SourceError

EXPORT_URL = "https://ridb.recreation.gov/downloads/RIDBFullExport_V1_CSV.zip"
MAX_EXPORT_BYTES = 2_000_000_000
# The columns that are read from each table, in the order in which rows are yielded.
TABLE_COLUMNS = {
    "Facilities": (
        "FacilityID", "ParentRecAreaID", "FacilityName", "FacilityTypeDescription",
        "FacilityDescription", "FacilityPhone", "FacilityLongitude", "FacilityLatitude",
        "Reservable", "Enabled",
    ),
    "Campsites": (
        "CampsiteID", "FacilityID", "CampsiteName", "CampsiteType", "TypeOfUse", "Loop",
        "CampsiteAccessible",
    ),
    "CampsiteAttributes": ("EntityID", "AttributeName", "AttributeValue"),
    "PermittedEquipment": ("CampsiteID", "EquipmentName", "MaxLength"),
    "Media": ("MediaType", "EntityID", "EntityType", "URL", "Title", "Credits", "IsPrimary"),
    "FacilityAddresses": ("FacilityID", "AddressStateCode", "PostalCode"),
    "RecAreas": ("RecAreaID", "RecAreaName"),
    "RecAreaAddresses": ("RecAreaID", "AddressStateCode", "PostalCode"),
    "Organizations": ("OrgID", "OrgName"),
    "OrgEntities": ("EntityID", "OrgID", "EntityType"),
}  # fmt: skip
# Descriptions with embedded images exceed the csv module's default of 128 kB.
csv.field_size_limit(50_000_000)


class Export:
    def __init__(self, archive: zipfile.ZipFile) -> None:
        self.archive = archive
        self.members = {PurePosixPath(name).name: name for name in archive.namelist()}

    def read_rows(self, table: str) -> Iterator[tuple[str, ...]]:
        columns = TABLE_COLUMNS[table]
        file_name = f"{table}_API_v1.csv"
        if file_name not in self.members:
            raise SourceError(f"the export has no {file_name}")
        with self.archive.open(self.members[file_name]) as member:
            rows = csv.reader(io.TextIOWrapper(member, "utf-8-sig", "replace", newline=""))
            header = next(rows, [])
            if missing_columns := set(columns) - set(header):
                raise SourceError(f"{file_name} lacks the columns {sorted(missing_columns)}")
            try:
                yield from map(itemgetter(*map(header.index, columns)), filter(None, rows))
            except IndexError as error:
                raise SourceError(f"{file_name} is truncated at line {rows.line_num}") from error


@contextmanager
def open_export(path: Path | None) -> Iterator[Export]:
    """Open the export at `path`, or else download the current one."""
    with tempfile.TemporaryFile() as download:
        if path is None:
            download_file(EXPORT_URL, download, max_bytes=MAX_EXPORT_BYTES)
        try:
            with zipfile.ZipFile(path or download) as archive:
                yield Export(archive)
        except (OSError, csv.Error, zipfile.BadZipFile, zlib.error) as error:
            raise SourceError(f"cannot read {path or EXPORT_URL}: {error}") from error

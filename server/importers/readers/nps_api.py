"""Reads an endpoint of the NPS Data API, or saved responses of it."""

import gzip
import json
import zlib
from collections.abc import Callable, Iterator
from pathlib import Path
from typing import Any

from django.conf import settings

from common.http import fetch_json
from importers.records import Parsed, Rejection, parse_rows
from importers.source import ImportContext, SourceError, SourceNotConfiguredError

API_URL = "https://developer.nps.gov/api/v1"
PAGE_SIZE = 200

ApiRow = dict[str, Any]


def parse_endpoint(
    endpoint: str,
    context: ImportContext,
    parse_row: Callable[[ApiRow], Parsed | None],
    id_field: str = "id",
) -> Iterator[Parsed | Rejection]:
    pages = map(read_page, context.paths) if context.paths else fetch_pages(endpoint)
    rows: list[ApiRow] = []
    expected_count = 0
    for page_rows, total_count in pages:
        rows += page_rows
        expected_count = max(expected_count, total_count)
    if len(rows) < expected_count:
        raise SourceError(f"{endpoint} is truncated: {len(rows)} of {expected_count} rows")
    if not rows:
        raise SourceError(f"{endpoint} has no rows")
    return parse_rows(rows, parse_row, lambda row: str(row.get(id_field)))


def fetch_pages(endpoint: str) -> Iterator[tuple[list[ApiRow], int]]:
    if not settings.NPS_API_KEY:
        raise SourceNotConfiguredError("NPS_API_KEY is not set")
    start_index = 0
    while True:
        body = fetch_json(
            f"{API_URL}/{endpoint}",
            params={"limit": PAGE_SIZE, "start": start_index},
            headers={"X-Api-Key": settings.NPS_API_KEY},
        )
        rows, total_count = unwrap_page(body)
        yield rows, total_count
        start_index += len(rows)
        if not rows or start_index >= total_count:
            return


def read_page(path: Path) -> tuple[list[ApiRow], int]:
    try:
        content = path.read_bytes()
        return unwrap_page(
            json.loads(gzip.decompress(content) if path.suffix == ".gz" else content)
        )
    except (EOFError, OSError, ValueError, zlib.error) as error:
        raise SourceError(f"cannot read {path}: {error}") from error


def unwrap_page(body: Any) -> tuple[list[ApiRow], int]:
    """Return the rows and the total of a response, or of its bare `data` array."""
    page = body if isinstance(body, dict) else {"data": body}
    rows = page.get("data")
    if not isinstance(rows, list) or not all(isinstance(row, dict) for row in rows):
        raise SourceError(f"expected an NPS API response with a data array: {str(body)[:200]}")
    return rows, int(page.get("total", 0))

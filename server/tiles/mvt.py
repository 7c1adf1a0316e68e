"""Vector tile encoding, which PostGIS does."""

import gzip
from typing import Any

from django.db import connection

EXTENT = 4096


def query_vector_tile(sql: str, parameters: dict[str, Any]) -> bytes:
    """Return the gzipped result of an ST_AsMVT query; empty if it has no features."""
    with connection.cursor() as cursor:
        cursor.execute(sql, parameters)
        (content,) = cursor.fetchone()
    return gzip.compress(content, compresslevel=6, mtime=0) if content else b""

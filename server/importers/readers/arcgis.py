"""Pages through an ArcGIS feature layer."""

from collections.abc import Iterator
from typing import Any

from common.geometry import WGS84_SRID, Bounds
from common.http import fetch_json
from importers.source import SourceError

# A layer with a lower maxRecordCount returns fewer rows, so paging advances by the rows received.
PAGE_SIZE = 1000


def fetch_layer(url: str, where: str, bounds: Bounds | None) -> Iterator[dict[str, Any]]:
    """Yield the layer's GeoJSON features. Raise SourceError if fewer arrive than it counts."""
    filters: dict[str, str | int] = {"where": where}
    if bounds:
        filters |= {
            "geometry": ",".join(map(str, bounds)),
            "geometryType": "esriGeometryEnvelope",
            "inSR": WGS84_SRID,
        }
    expected_count = query_layer(url, "count", {**filters, "returnCountOnly": "true", "f": "json"})
    if not expected_count and not bounds:
        raise SourceError(f"{url} has no features")
    page_parameters: dict[str, str | int] = {
        **filters,
        "outFields": "*",
        "outSR": WGS84_SRID,
        "orderByFields": "OBJECTID",
        "resultRecordCount": PAGE_SIZE,
        "f": "geojson",
    }
    row_count = 0
    while row_count < expected_count:
        features = query_layer(url, "features", {**page_parameters, "resultOffset": row_count})
        if not features:
            raise SourceError(f"{url} is truncated: {row_count} of {expected_count} rows")
        row_count += len(features)
        yield from features


def query_layer(url: str, result_key: str, parameters: dict[str, str | int]) -> Any:
    body = fetch_json(f"{url}/query", params=parameters, timeout_s=120)
    # ArcGIS reports an error in the body of a 200 response.
    if not isinstance(body, dict) or result_key not in body:
        raise SourceError(f"{url} returned no {result_key}: {str(body)[:200]}")
    return body[result_key]

"""Derives the search tables from the catalogue."""

from collections.abc import Iterable
from typing import Any

import shapely
from django.contrib.gis.db.models.functions import AsWKB
from django.contrib.gis.geos import Point
from django.db import connection, transaction
from django.db.models import F
from django.db.models.functions import Now

from common.geometry import TO_WEB_MERCATOR, WEB_MERCATOR_SRID, WORLD_WIDTH_M
from places.models import Place, PlaceKind, RouteType
from search.models import ALL_PINS_ZOOM, PlaceSummary, RemovedSummary
from search.sphere import compute_unit_vector
from search.text import build_acronym, build_search_text

BATCH_SIZE = 2000
PIN_CELLS_PER_TILE_SIDE = 12

PLACE_COLUMNS = ("kind", "name", "area_name", "state_code", "photo_url", "photo_credit", "point")
RELATED_COLUMNS = {
    "route_type": F("trail__route_type"),
    "trailhead_name": F("trail__trailhead_name"),
    "length_m": F("trail__length_m"),
    "gain_m": F("trail__gain_m"),
    "est_minutes": F("trail__est_minutes"),
    "difficulty": F("trail__difficulty"),
    "dogs_allowed": F("trail__dogs_allowed"),
    "accessible": F("trail__accessible"),
    "campground_type": F("campground__type"),
    "price_usd": F("campground__price_usd"),
    "site_count": F("campground__site_count"),
}
COPIED_COLUMNS = (*PLACE_COLUMNS, *RELATED_COLUMNS)
COMPARED_COLUMNS = (*COPIED_COLUMNS, "search_text", "pin", "pin_priority")


def index_places(place_ids: Iterable[str]) -> None:
    """Create, update or delete the summaries of `place_ids` to match the catalogue."""
    all_ids = list(place_ids)
    for start_index in range(0, len(all_ids), BATCH_SIZE):
        index_batch(all_ids[start_index : start_index + BATCH_SIZE])


def replace_removed_summaries(place_ids: list[str]) -> None:
    """Replace the summaries of removed places with tombstones, and clear those of restored ones."""
    RemovedSummary.objects.filter(place_id__in=place_ids, place__removed_at=None).delete()
    summaries = PlaceSummary.objects.filter(place_id__in=place_ids, place__removed_at__isnull=False)
    RemovedSummary.objects.bulk_create(
        RemovedSummary(place_id=place_id) for place_id in summaries.values_list("pk", flat=True)
    )
    summaries.delete()


def index_batch(place_ids: list[str]) -> None:
    replace_removed_summaries(place_ids)
    stored_summaries = PlaceSummary.objects.only(*COMPARED_COLUMNS).in_bulk(place_ids)
    rows = Place.objects.filter(id__in=place_ids, removed_at=None).values(
        "id", *PLACE_COLUMNS, geometry_wkb=AsWKB("geometry"), **RELATED_COLUMNS
    )
    summaries = [build_summary(dict(row)) for row in rows]
    PlaceSummary.objects.bulk_create(
        [
            summary
            for summary in summaries
            if has_changed(summary, stored_summaries.get(summary.pk))
        ],
        update_conflicts=True,
        unique_fields=["place"],
        update_fields=[*COMPARED_COLUMNS, "lon", "lat", "x", "y", "z", "indexed_at"],
    )


def has_changed(summary: PlaceSummary, stored_summary: PlaceSummary | None) -> bool:
    return stored_summary is None or any(
        getattr(summary, column) != getattr(stored_summary, column) for column in COMPARED_COLUMNS
    )


def build_summary(row: dict[str, Any]) -> PlaceSummary:
    lon, lat = row["point"].coords
    x, y, z = compute_unit_vector(lon, lat)
    # Users add the kind to a name ("half dome trail") and abbreviate long trails ("pct").
    alias = build_acronym(row["name"]) if row["kind"] == PlaceKind.LONG_TRAIL else row["kind"]
    return PlaceSummary(
        place_id=row["id"],
        search_text=build_search_text(row["name"], row["area_name"], alias),
        lon=lon,
        lat=lat,
        x=x,
        y=y,
        z=z,
        pin=compute_pin_position(row),
        pin_priority=compute_pin_priority(row),
        indexed_at=Now(),
        **{column: row[column] for column in COPIED_COLUMNS},
    )


def compute_pin_position(row: dict[str, Any]) -> Point:
    """Put a route's pin along its line, because many routes share one trailhead."""
    position = row["point"]
    geometry = shapely.from_wkb(bytes(row["geometry_wkb"]))
    if isinstance(geometry, shapely.LineString | shapely.MultiLineString):
        # The middle of an out-and-back route is its destination, whose label the pin would hide.
        fraction = 0.4 if row["route_type"] == RouteType.OUT_AND_BACK else 0.5
        position = geometry.interpolate(fraction, normalized=True)
    return Point(TO_WEB_MERCATOR.transform(position.x, position.y), srid=WEB_MERCATOR_SRID)


def compute_pin_priority(row: dict[str, Any]) -> float:
    """Rank long trails, then parks, then well-described trails and large campgrounds."""
    match row["kind"]:
        case PlaceKind.LONG_TRAIL:
            return 5
        case PlaceKind.PARK:
            return 4 if "National Park" in row["name"] else 3
        case PlaceKind.TRAIL:
            return 0.5 + 0.7 * bool(row["trailhead_name"]) + 0.7 * (row["gain_m"] is not None)
        case _:
            return min(float(row["site_count"] or 0) / 50, 2)


@transaction.atomic
def refresh_aggregates() -> None:
    """Recompute pin thinning, the vocabulary and planner statistics. Call after an import."""
    with connection.cursor() as cursor:
        # The lock serializes concurrent refreshes and does not block readers.
        cursor.execute("LOCK TABLE search_searchword IN EXCLUSIVE MODE")
        cursor.execute(
            PIN_THINNING_SQL,
            {
                "all_pins_zoom": ALL_PINS_ZOOM,
                "cell_size_m": WORLD_WIDTH_M / PIN_CELLS_PER_TILE_SIDE,
            },
        )
        cursor.execute("DELETE FROM search_searchword")
        cursor.execute(VOCABULARY_SQL)
        cursor.execute("ANALYZE search_placesummary, search_searchword")


# A pin first shows at the zoom where it has the highest priority in its grid cell.
PIN_THINNING_SQL = """
    WITH pins AS MATERIALIZED (
        SELECT place_id, ST_X(pin) / %(cell_size_m)s AS x, ST_Y(pin) / %(cell_size_m)s AS y,
               row_number() OVER (
                   ORDER BY pin_priority DESC, gain_m DESC NULLS LAST, place_id
               ) AS rank
        FROM search_placesummary
    ), cell_leaders AS (
        SELECT zoom, min(rank) AS rank
        FROM pins, generate_series(0, %(all_pins_zoom)s - 1) AS zoom
        GROUP BY zoom, floor(x * (1 << zoom)), floor(y * (1 << zoom))
    ), min_zooms AS (
        SELECT place_id, coalesce(min(zoom), %(all_pins_zoom)s) AS zoom
        FROM pins LEFT JOIN cell_leaders USING (rank)
        GROUP BY place_id
    )
    UPDATE search_placesummary AS summary SET pin_min_zoom = min_zooms.zoom
    FROM min_zooms
    WHERE min_zooms.place_id = summary.place_id AND summary.pin_min_zoom <> min_zooms.zoom
"""

VOCABULARY_SQL = """
    INSERT INTO search_searchword (word, place_count)
    SELECT word, ndoc FROM ts_stat('SELECT search_vector FROM search_placesummary')
"""

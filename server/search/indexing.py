"""Derives the search tables from the catalogue."""

from collections.abc import Iterable
from typing import Any

import shapely
from django.contrib.gis.db.models.functions import AsWKB
from django.db import connection, transaction
from django.db.models import F
from django.db.models.functions import Now

from common.bulk import upsert_rows
from common.geometry import TO_WEB_MERCATOR, WORLD_WIDTH_M
from places.models import Place, PlaceKind, RouteType
from search.models import ALL_PINS_ZOOM, PlaceSummary, RemovedSummary
from search.sphere import compute_unit_vector
from search.text import build_acronym, build_search_text

BATCH_SIZE = 2000
PIN_CELLS_PER_TILE_SIDE = 12

PLACE_COLUMNS = ("kind", "name", "area_name", "state_code", "photo_url", "photo_credit")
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
    # Kept until `refresh_aggregates` recomputes it.
    "pin_min_zoom": F("summary__pin_min_zoom"),
}
COMPARED_COLUMNS = (
    "place_id",
    *PLACE_COLUMNS,
    *RELATED_COLUMNS,
    "lon",
    "lat",
    "search_text",
    "pin_priority",
)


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
    stored_summaries = PlaceSummary.objects.filter(place_id__in=place_ids)
    stored_values = set(stored_summaries.values_list(*COMPARED_COLUMNS, AsWKB("pin")))
    rows = Place.objects.filter(id__in=place_ids, removed_at=None).values(
        "id",
        *PLACE_COLUMNS,
        **RELATED_COLUMNS,
        point_wkb=AsWKB("point"),
        geometry_wkb=AsWKB("geometry"),
        # The offline index's cursor compares this with the database's own clock.
        indexed_at=Now(),
    )
    summaries = (build_summary(dict(row)) for row in rows)
    changed_summaries = [
        summary
        for summary in summaries
        if (*(summary[column] for column in COMPARED_COLUMNS), summary["pin"].wkb)
        not in stored_values
    ]
    upsert_rows(PlaceSummary, changed_summaries, ["place_id"])


def build_summary(row: dict[str, Any]) -> dict[str, Any]:
    point = shapely.from_wkb(row["point_wkb"])
    lon, lat = point.coords[0]
    x, y, z = compute_unit_vector(lon, lat)
    # Users add the kind to a name ("half dome trail") and abbreviate long trails ("pct").
    alias = build_acronym(row["name"]) if row["kind"] == PlaceKind.LONG_TRAIL else row["kind"]
    return {
        **row,
        "place_id": row["id"],
        "search_text": build_search_text(row["name"], row["area_name"], alias),
        "point": point,
        "lon": lon,
        "lat": lat,
        "x": x,
        "y": y,
        "z": z,
        "pin": compute_pin_position(row),
        "pin_priority": compute_pin_priority(row),
    }


def compute_pin_position(row: dict[str, Any]) -> shapely.Point:
    """Put a route's pin along its line, because many routes share one trailhead."""
    position = shapely.from_wkb(row["point_wkb"])
    geometry = shapely.from_wkb(row["geometry_wkb"])
    if isinstance(geometry, shapely.LineString | shapely.MultiLineString):
        # The middle of an out-and-back route is its destination, whose label the pin would hide.
        fraction = 0.4 if row["route_type"] == RouteType.OUT_AND_BACK else 0.5
        position = geometry.interpolate(fraction, normalized=True)
    return shapely.Point(TO_WEB_MERCATOR.transform(*position.coords[0]))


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

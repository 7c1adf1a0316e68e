"""The size of a region download, from a sample of its real tiles."""

from collections import Counter
from dataclasses import dataclass
from statistics import fmean

from django.contrib.gis.geos import Polygon
from django.db.models import Count, QuerySet

from common.geometry import Bounds
from places.models import Place, PlaceKind
from search.queries import SearchCriteria, find_nearest_keys
from tiles.grid import Tile, get_tile_ranges
from tiles.tilesets import TILESETS

# Samples along each side of the box. Terrain and contour tiles may have to be rendered first.
SAMPLES_PER_SIDE = {"basemap": 12, "places": 3, "contours": 3, "terrain": 2}
NEARBY_CAMP_COUNT = 5
NEARBY_CAMP_RADIUS_M = 40_000
# The style, glyphs, sprites and overview, compressed.
SHARED_RESOURCE_BYTES = 700_000
# The page and pictures of a typical place, as the phone stores them.
PLACE_BYTES_BY_KIND: dict[str, int] = {
    PlaceKind.TRAIL: 38_000,
    PlaceKind.CAMPGROUND: 65_000,
    PlaceKind.PARK: 45_000,
    PlaceKind.LONG_TRAIL: 80_000,
}


@dataclass(frozen=True)
class RegionEstimate:
    name: str
    tile_bytes_by_zoom: list[int]
    shared_bytes: int
    place_count: int
    place_bytes: int


def filter_region_places(bounds: Bounds) -> QuerySet[Place]:
    """Return the places that touch `bounds`, their parks, and the nearest campgrounds."""
    west, south, east, north = bounds
    nearby_camps = SearchCriteria(
        (west + east) / 2,
        (south + north) / 2,
        kind=PlaceKind.CAMPGROUND,
        radius_m=NEARBY_CAMP_RADIUS_M,
    )
    camp_ids = [key.place_id for key in find_nearest_keys(nearby_camps, NEARBY_CAMP_COUNT)]
    camps = Place.objects.filter(id__in=camp_ids)
    places = Place.objects.filter(geometry__intersects=Polygon.from_bbox(bounds), removed_at=None)
    place_ids = places.values("id").union(places.values("park_id"), camps.values("id"))
    return Place.objects.filter(id__in=place_ids, removed_at=None)


def estimate_region(bounds: Bounds) -> RegionEstimate:
    place_counts = dict(filter_region_places(bounds).values_list("kind").annotate(Count("id")))
    max_zoom = max(tileset.max_zoom for tileset in TILESETS.values())
    return RegionEstimate(
        name=suggest_region_name(bounds),
        tile_bytes_by_zoom=[
            round(sum(estimate_tile_bytes(name, bounds, zoom) for name in TILESETS))
            for zoom in range(max_zoom + 1)
        ],
        shared_bytes=SHARED_RESOURCE_BYTES,
        place_count=sum(place_counts.values()),
        place_bytes=sum(PLACE_BYTES_BY_KIND[kind] * count for kind, count in place_counts.items()),
    )


def estimate_tile_bytes(tileset_name: str, bounds: Bounds, zoom: int) -> float:
    tileset = TILESETS[tileset_name]
    if not tileset.min_zoom <= zoom <= tileset.max_zoom:
        return 0
    x_range, y_range = get_tile_ranges(bounds, zoom)
    sample_count = SAMPLES_PER_SIDE[tileset_name]
    mean_bytes = fmean(
        len(tileset.get_content(Tile(zoom, x, y)))
        for x in sample_evenly(x_range, sample_count)
        for y in sample_evenly(y_range, sample_count)
    )
    return mean_bytes * len(x_range) * len(y_range)


def sample_evenly(values: range, sample_count: int) -> set[int]:
    return {
        values[int((index + 0.5) * len(values) / sample_count)] for index in range(sample_count)
    }


def suggest_region_name(bounds: Bounds) -> str:
    """Return the most common park or forest among a sample of the places within `bounds`."""
    places = Place.objects.filter(point__within=Polygon.from_bbox(bounds)).exclude(area_name="")
    name_counts = Counter(places.values_list("area_name", flat=True)[:500])
    return max(name_counts, key=lambda name: name_counts[name], default="")

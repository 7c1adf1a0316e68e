"""Derives the waypoints of each long trail from the sourced landmarks near its line."""

from collections import defaultdict
from collections.abc import Iterator
from typing import Any

import numpy as np
from django.contrib.gis.geos import Polygon
from django.db import transaction
from django.forms import model_to_dict
from django.utils import timezone
from shapely.geometry.base import BaseGeometry

from common.geometry import METERS_PER_MILE, convert_to_shapely
from importers.models import Landmark, LandmarkKind
from importers.resolution.resolver import lock_catalogue
from importers.trails.lines import RouteLocator
from places.models import LongTrailPoint, Place, PlaceKind, WaypointCategory

# The category of each kind of landmark, and its greatest distance from the trail in meters.
WAYPOINT_RULES: dict[str, tuple[WaypointCategory, float]] = {
    LandmarkKind.STREAM: (WaypointCategory.WATER, 20),
    LandmarkKind.SPRING: (WaypointCategory.WATER, 400),
    LandmarkKind.DRINKING_WATER: (WaypointCategory.WATER, 400),
    LandmarkKind.STORE: (WaypointCategory.RESUPPLY, 3000),
    LandmarkKind.POST_OFFICE: (WaypointCategory.RESUPPLY, 5000),
    LandmarkKind.TOWN: (WaypointCategory.RESUPPLY, 10_000),
    LandmarkKind.RANGER_STATION: (WaypointCategory.RANGER, 3000),
    LandmarkKind.TRAILHEAD: (WaypointCategory.BAILOUT, 800),
}
SEARCH_MARGIN_DEGREES = 0.2
# Of the like points within this distance along the trail, only the nearest to it is listed.
MIN_SPACING_MILES = 0.25


@transaction.atomic
def refresh_waypoints() -> int:
    """Rebuild the derived waypoints, keep the curated ones, and return the derived count."""
    lock_catalogue()
    for trail in Place.objects.filter(kind=PlaceKind.LONG_TRAIL, removed_at=None):
        previous_values = list_waypoint_values(trail)
        line = load_full_line(trail)
        replace_derived_waypoints(trail, line)
        relocate_curated_waypoints(trail, line)
        if list_waypoint_values(trail) != previous_values:
            Place.objects.filter(id=trail.id).update(updated_at=timezone.now())
    return LongTrailPoint.objects.filter(is_curated=False).count()


def list_waypoint_values(trail: Place) -> list[dict[str, Any]]:
    """A newer `checked_at` alone is not a change to the trail."""
    return [model_to_dict(point, exclude=["checked_at"]) for point in trail.waypoints.all()]


def replace_derived_waypoints(trail: Place, line: BaseGeometry) -> None:
    stored_points = {point.external_id: point for point in trail.waypoints.all()}
    for point in derive_waypoints(trail, line):
        stored_point = stored_points.pop(point.external_id, None)
        if stored_point and stored_point.is_curated:
            continue
        point.pk = stored_point.pk if stored_point else None
        point.save()
    trail.waypoints.filter(external_id__in=stored_points, is_curated=False).delete()


def relocate_curated_waypoints(trail: Place, line: BaseGeometry) -> None:
    """A reroute changes the mile of every point beyond it."""
    if points := list(trail.waypoints.filter(is_curated=True)):
        locate_waypoints(line, points)
        LongTrailPoint.objects.bulk_update(points, ["mile_from_start", "offset_m"])


def load_full_line(trail: Place) -> BaseGeometry:
    """Return the line as imported. The place's own is simplified, which shortens it."""
    record = trail.records.filter(is_listed=True).exclude(geometry=None).first()
    return convert_to_shapely(record.geometry if record and record.geometry else trail.geometry)


def locate_waypoints(line: BaseGeometry, points: list[LongTrailPoint]) -> None:
    """Set the mile and offset of `points` from their coordinates."""
    coordinates = np.array([(point.lon, point.lat) for point in points]).reshape(-1, 2)
    distances_m, offsets_m = RouteLocator(line).locate_points(coordinates)
    for point, distance_m, offset_m in zip(points, distances_m, offsets_m, strict=True):
        point.mile_from_start = round(float(distance_m) / METERS_PER_MILE, 2)
        point.offset_m = round(offset_m)


def derive_waypoints(trail: Place, line: BaseGeometry) -> Iterator[LongTrailPoint]:
    landmarks = Landmark.objects.filter(
        is_listed=True,
        kind__in=WAYPOINT_RULES,
        geometry__bboverlaps=Polygon.from_bbox(line.envelope.buffer(SEARCH_MARGIN_DEGREES).bounds),
    ).order_by("source__priority", "external_id")
    points = [build_waypoint(trail, landmark) for landmark in landmarks]
    locate_waypoints(line, points)
    listed_miles: dict[tuple[str, bool | None], list[float]] = defaultdict(list)
    pairs = zip(landmarks, points, strict=True)
    for landmark, point in sorted(pairs, key=lambda pair: pair[1].offset_m):
        if point.offset_m > WAYPOINT_RULES[landmark.kind][1]:
            continue
        miles = listed_miles[landmark.kind, landmark.is_seasonal]
        if all(abs(mile - point.mile_from_start) >= MIN_SPACING_MILES for mile in miles):
            miles.append(point.mile_from_start)
            yield point


def build_waypoint(trail: Place, landmark: Landmark) -> LongTrailPoint:
    label = LandmarkKind(landmark.kind).label
    return LongTrailPoint(
        long_trail=trail,
        external_id=str(landmark),
        category=WAYPOINT_RULES[landmark.kind][0],
        name=landmark.name or label,
        note=label if landmark.name else "",
        is_seasonal=landmark.is_seasonal,
        lon=round(landmark.geometry.x, 5),
        lat=round(landmark.geometry.y, 5),
        source_name=landmark.source_name,
        source_url=landmark.source_url,
        checked_at=landmark.checked_at,
    )

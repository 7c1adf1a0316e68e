"""What affects one place or route."""

from dataclasses import dataclass, replace

import numpy as np
import shapely
from django.contrib.gis.db.models import GeometryField
from django.contrib.gis.geos import GEOSGeometry, Polygon
from django.db.models import FloatField, Func, Q, Value
from django.db.models.functions import Cast
from pyproj import Geod

from common.geometry import METERS_PER_MILE, convert_to_shapely, expand_bounds
from hazards.feed_status import FeedStatus, get_feed_status
from hazards.models import FeedName, Hazard, HazardKind
from hazards.park_notices import get_park_notice_status, list_park_notices
from places.models import Place, PlaceKind

NEARBY_FIRE_DISTANCE_M = 10 * METERS_PER_MILE
# An alert this close whose zones did not all resolve may cover the place.
UNRESOLVED_ZONE_MARGIN_M = 100_000
WGS84_ELLIPSOID = Geod(ellps="WGS84")


@dataclass(frozen=True)
class Finding:
    hazard: Hazard
    # 0 where the hazard covers part of the place; None for a park-wide notice.
    distance_m: float | None = None
    # How far along a route it first meets the hazard.
    route_distance_m: float | None = None


@dataclass(frozen=True)
class HazardReport:
    findings: list[Finding]
    feeds: list[FeedStatus]


def build_place_report(place: Place) -> HazardReport:
    park_id = place.id if place.kind == PlaceKind.PARK else place.park_id
    return build_hazard_report(place.geometry, park_id, place.state_code)


def build_hazard_report(
    geometry: GEOSGeometry, park_id: str | None, state_code: str = ""
) -> HazardReport:
    """Return the hazards of the EPSG:4326 `geometry`, most urgent first, and each feed's status."""
    findings = [*find_fires(geometry), *find_weather_alerts(geometry)]
    findings.sort(
        key=lambda finding: (finding.distance_m, HazardKind.values.index(finding.hazard.kind))
    )
    weather_status = get_feed_status(FeedName.WEATHER)
    if has_unresolved_alert(geometry, state_code):
        weather_status = replace(weather_status, current_until=None)
    feeds = [get_feed_status(FeedName.WILDFIRE), weather_status]
    if park_id:
        findings += map(Finding, list_park_notices(park_id))
        feeds.append(get_park_notice_status(park_id))
    return HazardReport(findings, feeds)


def build_search_box(geometry: GEOSGeometry, margin_m: float) -> Polygon:
    return Polygon.from_bbox(expand_bounds(geometry.extent, margin_m))


def find_fires(geometry: GEOSGeometry) -> list[Finding]:
    geography_field = GeometryField(geography=True)
    distance_m = Func(
        Cast("geometry", geography_field),
        Cast(Value(geometry, GeometryField()), geography_field),
        function="ST_Distance",
        output_field=FloatField(),
    )
    fires = Hazard.objects.filter(
        feed_name=FeedName.WILDFIRE,
        geometry__bboverlaps=build_search_box(geometry, NEARBY_FIRE_DISTANCE_M * 1.1),
    ).annotate(distance_m=distance_m)
    return [
        Finding(fire, fire.distance_m, locate_on_route(geometry, fire))
        for fire in fires
        if fire.distance_m <= NEARBY_FIRE_DISTANCE_M
    ]


def find_weather_alerts(geometry: GEOSGeometry) -> list[Finding]:
    alerts = Hazard.objects.filter_active().filter(
        feed_name=FeedName.WEATHER, geometry__intersects=geometry
    )
    return [
        Finding(alert, 0, locate_on_route(geometry, alert))
        for alert in alerts.order_by("starts_at")
    ]


def has_unresolved_alert(geometry: GEOSGeometry, state_code: str) -> bool:
    is_close = Q(geometry__bboverlaps=build_search_box(geometry, UNRESOLVED_ZONE_MARGIN_M))
    # A zone's code starts with its state.
    is_unlocated_in_state = Q(geometry=None, unresolved_zone_ids__contains=f"/{state_code}")
    alerts = Hazard.objects.filter_active().exclude(unresolved_zone_ids="")
    return alerts.filter(is_close | is_unlocated_in_state).exists()


def locate_on_route(geometry: GEOSGeometry, hazard: Hazard) -> float | None:
    """Return the distance at which a route first enters `hazard`. Gaps add no distance."""
    if geometry.dims != 1 or hazard.geometry is None:
        return None
    lines = shapely.get_parts(convert_to_shapely(geometry))
    coordinates, line_indexes = shapely.get_coordinates(lines, return_index=True)
    is_step = np.diff(line_indexes) == 0
    starts, ends = coordinates[:-1][is_step], coordinates[1:][is_step]
    area = convert_to_shapely(hazard.geometry)
    # A long trail has 200,000 steps, so only those within the area's bounds become geometries.
    is_near = (
        (np.maximum(starts, ends) >= area.bounds[:2])
        & (np.minimum(starts, ends) <= area.bounds[2:])
    ).all(axis=1)
    steps = np.full(len(starts), None)
    steps[is_near] = shapely.linestrings(np.stack([starts, ends], axis=1)[is_near])
    shapely.prepare(area)
    crossing_indexes = np.flatnonzero(shapely.intersects(area, steps))
    if len(crossing_indexes) == 0:
        return None
    index = crossing_indexes[0]
    crossings = shapely.points(shapely.get_coordinates(steps[index].intersection(area)))
    fraction = np.min(
        shapely.line_locate_point(steps[index], crossings, normalized=True), initial=1
    )
    _, _, step_lengths_m = WGS84_ELLIPSOID.inv(*starts[: index + 1].T, *ends[: index + 1].T)
    return float(step_lengths_m[:index].sum() + np.nan_to_num(fraction) * step_lengths_m[index])

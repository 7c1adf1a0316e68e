"""What affects one place or route."""

from dataclasses import dataclass, replace

from django.contrib.gis.db.models import Extent
from django.contrib.gis.geos import Polygon
from django.db.models import Q
from shapely.geometry.base import BaseGeometry

from common.geometry import METERS_PER_MILE, Bounds, convert_to_shapely, expand_bounds
from common.route_steps import DistanceAnchors
from hazards.feed_status import FeedStatus, get_feed_status
from hazards.models import FeedName, Hazard, HazardKind
from hazards.park_notices import build_park_notice_status, find_checked_parks, list_park_notices
from hazards.proximity import AreaLocator
from places.models import Place

# A weather alert is reported only where it covers part of the place.
MAX_DISTANCE_M_BY_FEED = {FeedName.WILDFIRE: 10 * METERS_PER_MILE, FeedName.WEATHER: 0}
# Search boxes are computed on a sphere, and distances on the ellipsoid.
SEARCH_PADDING_M = 200
# An alert this close whose zones did not all resolve may cover the place.
UNRESOLVED_ZONE_MARGIN_M = 100_000
# A park is taken to reach this far beyond its trails and campgrounds.
PARK_MARGIN_M = 10 * METERS_PER_MILE


@dataclass(frozen=True)
class Finding:
    hazard: Hazard
    # 0 where the hazard covers part of the place; None for a park-wide notice.
    distance_m: float | None = None
    # How far along a route it first meets the hazard.
    route_distance_m: float | None = None
    # Meters along a route outside which the hazard does not apply; None if unknown.
    route_span_m: tuple[float, float] | None = None
    # The park that issued a notice.
    park_name: str = ""


@dataclass(frozen=True)
class HazardReport:
    findings: list[Finding]
    feeds: list[FeedStatus]
    # If not empty, closures were checked in these parks only, and the route runs beyond them.
    crossed_park_names: list[str]


def build_place_report(place: Place) -> HazardReport:
    return build_hazard_report(
        place, convert_to_shapely(place.geometry), get_distance_anchors(place)
    )


def get_distance_anchors(place: Place) -> DistanceAnchors:
    return list(place.trail.distance_anchors) if hasattr(place, "trail") else []


def build_hazard_report(
    place: Place, shape: BaseGeometry, anchors: DistanceAnchors
) -> HazardReport:
    """Return the hazards of `shape`, most urgent first. `place` supplies the park and state."""
    locator = AreaLocator(shape, anchors)
    findings = [*find_hazards(FeedName.WILDFIRE, locator), *find_hazards(FeedName.WEATHER, locator)]
    findings.sort(
        key=lambda finding: (finding.distance_m, HazardKind.values.index(finding.hazard.kind))
    )
    feeds = [get_feed_status(FeedName.WILDFIRE), get_weather_status(shape, place.state_code)]
    if checked_parks := find_checked_parks(place, shape):
        feeds.append(build_park_notice_status(checked_parks))
    crossed_park_names = []
    for park in (checked_park.place for checked_park in checked_parks):
        route_span_m = None
        if park.id not in (place.id, place.park_id):
            crossed_park_names.append(park.name)
            route_span_m = locator.measure_route_span(estimate_park_bounds(park))
        findings += [
            Finding(notice, route_span_m=route_span_m, park_name=park.name)
            for notice in list_park_notices(park)
        ]
    return HazardReport(findings, feeds, crossed_park_names)


def estimate_park_bounds(park: Place) -> Bounds:
    member_bounds = Place.objects.filter(park=park).aggregate(bounds=Extent("geometry"))["bounds"]
    return expand_bounds(member_bounds, PARK_MARGIN_M)


def build_search_box(shape: BaseGeometry, margin_m: float) -> Polygon:
    return Polygon.from_bbox(expand_bounds(shape.bounds, margin_m))


def find_hazards(feed_name: FeedName, locator: AreaLocator) -> list[Finding]:
    max_distance_m = MAX_DISTANCE_M_BY_FEED[feed_name]
    margin_m = max_distance_m + SEARCH_PADDING_M
    hazards = Hazard.objects.filter_active().filter(
        feed_name=feed_name, geometry__bboverlaps=build_search_box(locator.geometry, margin_m)
    )
    findings = []
    for hazard in hazards.defer("coarse_geometry").order_by("starts_at"):
        assert hazard.geometry is not None
        area = convert_to_shapely(hazard.geometry)
        distance_m = locator.measure_distance(area, margin_m)
        if distance_m <= max_distance_m:
            route_distance_m = locator.measure_route_to_entry(area) if distance_m == 0 else None
            route_span_m = locator.measure_route_span(expand_bounds(area.bounds, margin_m))
            findings.append(Finding(hazard, distance_m, route_distance_m, route_span_m))
    return findings


def get_weather_status(shape: BaseGeometry, state_code: str) -> FeedStatus:
    """Return the feed's status, as failed if an alert with an unresolved zone may cover `shape`."""
    status = get_feed_status(FeedName.WEATHER)
    is_close = Q(geometry__bboverlaps=build_search_box(shape, UNRESOLVED_ZONE_MARGIN_M))
    # A zone's code starts with its state.
    is_unlocated_in_state = Q(geometry=None, unresolved_zone_ids__contains=f"/{state_code}")
    unresolved_alerts = Hazard.objects.filter_active().exclude(unresolved_zone_ids="")
    if unresolved_alerts.filter(is_close | is_unlocated_in_state).exists():
        return replace(status, current_until=None)
    return status

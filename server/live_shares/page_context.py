"""What the follower page says about an active share."""

from datetime import timedelta
from typing import Any

from django.conf import settings
from django.db.models.functions import Coalesce
from django.utils import timezone
from shapely.geometry.base import BaseGeometry

from common.geometry import METERS_PER_MILE, convert_to_shapely
from common.route_steps import DistanceAnchors
from common.time_zones import find_time_zone
from hazards.reports import build_hazard_report, get_distance_anchors
from live_shares.emergencies import find_emergency
from live_shares.models import CheckIn, CheckInKind, LiveShare, MessengerStatus
from live_shares.page_map import build_geojson, build_outline, list_shapes
from live_shares.route_position import RoutePosition, locate_on_route
from places.models import Place

OVERDUE_DELAY = timedelta(hours=2)
MAX_MESSENGER_POLL_AGE = timedelta(minutes=15)
OFF_ROUTE_THRESHOLD_M = 100
COARSE_ACCURACY_M = 100
MAX_LISTED_CHECK_IN_COUNT = 100
MAX_DRAWN_POSITION_COUNT = 1000
MAX_LISTED_PASS_COUNT = 4


def build_page_context(share: LiveShare) -> dict[str, Any]:
    now = timezone.now()
    check_ins = share.check_ins.filter(created_at__gte=share.created_at).order_by("-created_at")
    # A phone's check-in can carry a fix that is older than an earlier check-in's.
    positions = check_ins.exclude(point=None).order_by(
        Coalesce("located_at", "created_at").desc(), "-created_at"
    )
    located_check_ins = list(positions[:MAX_DRAWN_POSITION_COUNT])
    messages = check_ins.exclude(kind=CheckInKind.TRACK_POINT)
    emergency = find_emergency(check_ins)
    place = share.place or Place()
    route = get_route(share)
    anchors = get_route_anchors(share)
    context: dict[str, Any] = {
        "share": share,
        "hiker_name": share.user.get_display_name() or "Your hiker",
        "now": now,
        "time_zone": "UTC",
        "is_late": now > share.expected_return,
        "is_overdue": now >= share.expected_return + OVERDUE_DELAY,
        "emergency": emergency,
        "has_active_emergency": emergency and not emergency.ended_at,
        "check_ins": messages[:MAX_LISTED_CHECK_IN_COUNT],
        "unlisted_check_in_count": max(messages.count() - MAX_LISTED_CHECK_IN_COUNT, 0),
        "is_messenger_unchecked": is_messenger_unchecked(share),
        "agency": find_agency_contact(share),
    }
    if route:
        hazards = build_hazard_report(place, route, anchors)
        context["hazards"] = hazards
        context["are_hazard_feeds_current"] = all(feed.is_current for feed in hazards.feeds)
    if located_check_ins:
        context["position"] = describe_position(located_check_ins[0], route, anchors)
    if shapes := list_shapes(route, located_check_ins):
        _, last_shape = shapes[-1]
        context |= {
            "time_zone": find_time_zone(last_shape.centroid.x, last_shape.centroid.y),
            "geojson": build_geojson(shapes),
            "outline": build_outline(shapes),
            "map_credit": settings.MAP_CREDIT,
        }
    return context


def is_messenger_unchecked(share: LiveShare) -> bool:
    """Whether the share has a feed whose latest poll failed or is late, as when no worker runs."""
    if share.messenger_feed_id is None:
        return False
    poll_age = timezone.now() - (share.messenger_polled_at or share.created_at)
    failure_statuses = (MessengerStatus.INACCESSIBLE, MessengerStatus.CHECK_FAILED)
    return share.messenger_status in failure_statuses or poll_age > MAX_MESSENGER_POLL_AGE


def get_route(share: LiveShare) -> BaseGeometry | None:
    geometry = share.planned_route or (share.place.geometry if share.place else None)
    return convert_to_shapely(geometry) if geometry and geometry.dims == 1 else None


def get_route_anchors(share: LiveShare) -> DistanceAnchors:
    if not share.planned_route:
        return get_distance_anchors(share.place) if share.place else []
    last_index = share.planned_route.num_coords - 1
    return [(0, 0), (last_index, share.route_length_m)] if share.route_length_m else []


def find_agency_contact(share: LiveShare) -> dict[str, str] | None:
    for place in (share.place, share.place.park) if share.place else ():
        if place and place.agency_phone:
            return {"name": place.area_name or place.name, "phone": place.agency_phone}
    return None


def describe_position(
    check_in: CheckIn, route: BaseGeometry | None, anchors: DistanceAnchors
) -> dict[str, Any]:
    assert check_in.point is not None
    lon, lat = check_in.point.coords
    accuracy_m = check_in.accuracy_m or 0
    route_position = locate_on_route(route, lon, lat, anchors) if route else None
    return {
        "check_in": check_in,
        "located_at": check_in.located_at or check_in.created_at,
        "coordinates": f"{lat:.5f}, {lon:.5f}",
        "accuracy_miles": format_miles(accuracy_m) if accuracy_m > COARSE_ACCURACY_M else None,
        "route_text": describe_route_position(route_position) if route_position else None,
    }


def describe_route_position(position: RoutePosition) -> str:
    miles = " or ".join(map(format_miles, position.distances_from_start_m[:MAX_LISTED_PASS_COUNT]))
    text = f"mile {miles} of {format_miles(position.route_length_m)}"
    if position.offset_m > OFF_ROUTE_THRESHOLD_M:
        return f"{format_miles(position.offset_m)} mi off the planned route, nearest to {text}"
    return f"On the planned route at {text}"


def format_miles(distance_m: float) -> str:
    return f"{distance_m / METERS_PER_MILE:,.1f}"

"""Parks' closure and danger notices, which the catalogue imports hourly."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from shapely.geometry.base import BaseGeometry

from common.geometry import convert_to_geos
from hazards.feed_status import FeedStatus
from hazards.models import FeedName, Hazard, HazardKind
from places.models import AlertCategory, FactSource, Place, PlaceKind

MAX_NOTICE_AGE = timedelta(hours=3)
REPORTED_CATEGORIES = [AlertCategory.DANGER, AlertCategory.CLOSURE]


@dataclass(frozen=True)
class CheckedPark:
    """A park whose notices a source supplies."""

    place: Place
    source_name: str
    checked_at: datetime


def find_checked_parks(place: Place, geometry: BaseGeometry) -> list[CheckedPark]:
    """Return the park of `place`, or for a long trail without one, the parks on `geometry`."""
    sources = FactSource.objects.filter(field="alerts", place__removed_at=None)
    if place.kind == PlaceKind.PARK:
        sources = sources.filter(place=place)
    elif place.park_id:
        sources = sources.filter(place_id=place.park_id)
    elif place.kind == PlaceKind.LONG_TRAIL:
        # A national park has no stored boundary, so meeting one of its trails is the evidence.
        met_trails = Place.objects.filter(
            kind=PlaceKind.TRAIL, park__isnull=False, geometry__intersects=convert_to_geos(geometry)
        )
        sources = sources.filter(place__in=met_trails.values("park_id"))
    else:
        return []
    return [
        CheckedPark(source.place, source.source_name, source.checked_at)
        for source in sources.select_related("place").order_by("place__name")
        if source.checked_at
    ]


def list_park_notices(park: Place) -> list[Hazard]:
    """Return the notices as unsaved hazards."""
    return [
        Hazard(
            feed_name=FeedName.PARK_NOTICES,
            kind=HazardKind.PARK_NOTICE,
            title=alert.title,
            description=alert.description,
            url=alert.url or park.agency_url,
        )
        for alert in park.alerts.filter(category__in=REPORTED_CATEGORIES)
    ]


def build_park_notice_status(parks: list[CheckedPark]) -> FeedStatus:
    """Return the status of the least recently checked of `parks`."""
    park = min(parks, key=lambda park: park.checked_at)
    current_until = park.checked_at + MAX_NOTICE_AGE
    return FeedStatus(FeedName.PARK_NOTICES, park.source_name, park.checked_at, current_until)

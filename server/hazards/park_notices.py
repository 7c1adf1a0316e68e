"""A park's closure and danger notices, which the catalogue imports hourly."""

from datetime import timedelta

from hazards.feed_status import FeedStatus
from hazards.models import FeedName, Hazard, HazardKind
from places.models import AlertCategory, FactSource, ParkAlert

MAX_NOTICE_AGE = timedelta(hours=3)


def list_park_notices(park_id: str) -> list[Hazard]:
    """Return the notices as unsaved hazards."""
    categories = [AlertCategory.DANGER, AlertCategory.CLOSURE]
    alerts = ParkAlert.objects.filter(park_id=park_id, category__in=categories)
    return [
        Hazard(
            feed_name=FeedName.PARK_NOTICES,
            kind=HazardKind.PARK_NOTICE,
            title=title,
            description=description,
            url=url or park_url,
        )
        for title, description, url, park_url in alerts.values_list(
            "title", "description", "url", "park__agency_url"
        )
    ]


def get_park_notice_status(park_id: str) -> FeedStatus:
    source = FactSource.objects.filter(place_id=park_id, field="alerts").first() or FactSource()
    current_until = source.checked_at + MAX_NOTICE_AGE if source.checked_at else None
    return FeedStatus(FeedName.PARK_NOTICES, source.source_name, source.checked_at, current_until)

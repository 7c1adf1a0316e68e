"""Whether a feed's stored copy can be relied on."""

from dataclasses import dataclass
from datetime import datetime, timedelta

from django.conf import settings
from django.utils import timezone

from hazards.models import Feed, FeedName

MAX_FEED_AGE = timedelta(minutes=30)
SOURCE_NAMES = {
    FeedName.WILDFIRE: "NIFC",
    FeedName.WEATHER: "National Weather Service",
    FeedName.RADAR: "NOAA",
}


@dataclass(frozen=True)
class FeedStatus:
    name: FeedName
    source_name: str
    checked_at: datetime | None
    # None if the last check failed or was incomplete.
    current_until: datetime | None

    @property
    def is_current(self) -> bool:
        return self.current_until is not None and self.current_until > timezone.now()


def get_source_name(feed_name: FeedName) -> str:
    return settings.FEED_CREDIT or SOURCE_NAMES[feed_name]


def get_feed_status(feed_name: FeedName) -> FeedStatus:
    feed = Feed.objects.filter(name=feed_name).first() or Feed()
    return FeedStatus(
        name=feed_name,
        source_name=get_source_name(feed_name),
        checked_at=feed.checked_at,
        current_until=feed.checked_at + MAX_FEED_AGE
        if feed.checked_at and not feed.has_failed
        else None,
    )

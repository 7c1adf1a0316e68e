"""Runs a feed's update and records its outcome. A failure changes no stored hazard."""

import logging

from django.utils import timezone
from shapely.errors import ShapelyError

from common.http import UpstreamError
from common.upstream_parsing import reject_malformed_response
from hazards.feed_status import SOURCE_NAMES
from hazards.feeds.radar import update_radar_frames
from hazards.feeds.weather_alerts import update_weather_alerts
from hazards.feeds.wildfire import update_wildfires
from hazards.models import Feed, FeedName

logger = logging.getLogger(__name__)

UPDATE_FUNCTIONS = {
    FeedName.WILDFIRE: update_wildfires,
    FeedName.WEATHER: update_weather_alerts,
    FeedName.RADAR: update_radar_frames,
}


def record_feed_failure(feed_name: FeedName) -> None:
    Feed.objects.update_or_create(name=feed_name, defaults={"has_failed": True})


def poll_feed(feed_name: FeedName) -> None:
    started_at = timezone.now()
    try:
        with reject_malformed_response(SOURCE_NAMES[feed_name]):
            UPDATE_FUNCTIONS[feed_name]()
    except (ShapelyError, UpstreamError) as error:
        logger.warning("poll of feed %s failed: %r", feed_name, error.__cause__ or error)
        record_feed_failure(feed_name)
    else:
        values = {"has_failed": False, "checked_at": started_at}
        Feed.objects.update_or_create(name=feed_name, defaults=values)

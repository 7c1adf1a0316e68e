"""Globalstar SPOT shared-page feeds, which are JSON."""

import json
from datetime import UTC, datetime
from typing import Any

from common.http import UpstreamError
from common.upstream_parsing import reject_malformed_response
from live_shares.messengers.messages import FeedMessage, fetch_feed, validate_position
from live_shares.models import CheckInKind

FEED_URL = (
    "https://api.findmespot.com/spot-main-web/consumer/rest-api/2.0/public/feed/"
    "{feed_id}/message.json"
)
NO_MESSAGES_CODE = "E-0195"
FEED_NOT_FOUND_CODE = "E-0160"
KIND_BY_MESSAGE_TYPE = {
    "OK": CheckInKind.CHECK_IN,
    "CUSTOM": CheckInKind.CHECK_IN,
    "HELP": CheckInKind.HELP,
    "HELP-CANCEL": CheckInKind.HELP_CANCELED,
    "SOS": CheckInKind.SOS,
}


@reject_malformed_response("SPOT")
def fetch_messages(feed_id: str, since: datetime) -> list[FeedMessage]:
    """Return the newest 50 messages. A second page would exceed SPOT's limit for one feed."""
    response = json.loads(fetch_feed(FEED_URL.format(feed_id=feed_id)))["response"]
    if "errors" in response:  # These arrive with HTTP 200.
        codes = [error["code"] for error in wrap_in_list(response["errors"]["error"])]
        if codes == [NO_MESSAGES_CODE]:
            return []
        raise UpstreamError(f"SPOT returned {codes}", 404 if FEED_NOT_FOUND_CODE in codes else None)
    items = wrap_in_list(response["feedMessageResponse"]["messages"]["message"])
    return [parse_message(item) for item in items if not item.get("hidden")]


def wrap_in_list(value: Any) -> list[Any]:
    """SPOT sends a single item as an object."""
    return value if isinstance(value, list) else [value]


def parse_message(item: dict[str, Any]) -> FeedMessage:
    return FeedMessage(
        id=str(item["id"]),
        kind=KIND_BY_MESSAGE_TYPE.get(item["messageType"], CheckInKind.TRACK_POINT),
        sent_at=datetime.fromtimestamp(item["unixTime"], UTC),
        # PostgreSQL cannot store NUL.
        text=str(item.get("messageContent") or "").replace("\0", ""),
        position=validate_position(float(item["longitude"]), float(item["latitude"])),
    )

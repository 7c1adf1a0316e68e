"""Garmin inReach MapShare feeds, which are KML."""

from datetime import UTC, datetime
from xml.etree.ElementTree import Element

from defusedxml import ElementTree

from common.upstream_parsing import reject_malformed_response
from live_shares.messengers.messages import FeedMessage, fetch_feed, validate_position
from live_shares.models import CheckInKind

FEED_URL = "https://share.garmin.com/Feed/Share/{feed_id}"


@reject_malformed_response("Garmin")
def fetch_messages(feed_id: str, since: datetime) -> list[FeedMessage]:
    content = fetch_feed(
        FEED_URL.format(feed_id=feed_id),
        params={"d1": f"{since.astimezone(UTC):%Y-%m-%dT%H:%M}Z"},
    )
    # Garmin sends an empty body both for an unknown name and for a range without messages.
    if not content.strip():
        return []
    document = ElementTree.fromstring(content)
    if not document.tag.endswith("kml"):
        raise ValueError(f"root element must be kml, got {document.tag}")
    placemarks = document.iterfind(".//{*}Placemark")
    return [message for placemark in placemarks if (message := parse_placemark(placemark))]


def parse_placemark(placemark: Element) -> FeedMessage | None:
    """Return None for the placemark that holds the track line."""
    coordinates = placemark.findtext("{*}Point/{*}coordinates")
    if coordinates is None:
        return None
    values = {
        data.attrib["name"]: data.findtext("{*}value", "")
        for data in placemark.iterfind("{*}ExtendedData/{*}Data")
    }
    text = values.get("Text", "")
    if values.get("In Emergency") == "True":
        kind = CheckInKind.SOS
    else:
        kind = CheckInKind.CHECK_IN if text else CheckInKind.TRACK_POINT
    lon, lat = map(float, coordinates.split(",")[:2])
    has_fix = values.get("Valid GPS Fix") == "True" and not is_reference_point(placemark, values)
    sent_at = datetime.fromisoformat(placemark.findtext("{*}TimeStamp/{*}when", ""))
    return FeedMessage(
        id=values.get("Id", ""),
        kind=kind,
        sent_at=sent_at.astimezone(UTC),
        text=text,
        position=validate_position(lon, lat) if has_fix else None,
    )


def is_reference_point(placemark: Element, values: dict[str, str]) -> bool:
    """Whether the position is a shared waypoint and not the hiker's. `Event` can be translated."""
    has_waypoint_style = "waypoint" in placemark.findtext("{*}styleUrl", "")
    return has_waypoint_style or "Reference Point" in values.get("Event", "")

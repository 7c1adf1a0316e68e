"""Garmin inReach MapShare feeds, which are KML."""

from dataclasses import dataclass, replace
from datetime import UTC, datetime
from xml.etree.ElementTree import Element

from defusedxml import ElementTree

from common.upstream_parsing import reject_malformed_response
from live_shares.messengers.messages import FeedMessage, fetch_feed, validate_position
from live_shares.models import CheckInKind

FEED_URL = "https://share.garmin.com/Feed/Share/{feed_id}"
BOOLEANS = {"True": True, "False": False}


@dataclass(frozen=True)
class DeviceReport:
    device_index: int
    # None if the placemark does not say.
    is_in_emergency: bool | None
    message: FeedMessage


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
    # Each device has its own folder of placemarks.
    reports = [
        report
        for device_index, folder in enumerate(document.iterfind(".//{*}Placemark/.."))
        for placemark in folder.iterfind("{*}Placemark")
        if (report := parse_placemark(placemark, device_index))
    ]
    return mark_emergencies(reports)


def mark_emergencies(reports: list[DeviceReport]) -> list[FeedMessage]:
    """Mark each SOS, and the first message after which no device of the feed is in SOS mode."""
    messages = []
    sos_device_indexes = set()
    for report in sorted(reports, key=lambda report: report.message.sent_at):
        kind = report.message.kind
        if report.is_in_emergency:
            sos_device_indexes.add(report.device_index)
            kind = CheckInKind.SOS
        elif report.is_in_emergency is False and report.device_index in sos_device_indexes:
            sos_device_indexes.remove(report.device_index)
            if not sos_device_indexes:
                kind = CheckInKind.SOS_ENDED
        messages.append(replace(report.message, kind=kind))
    return messages


def parse_placemark(placemark: Element, device_index: int) -> DeviceReport | None:
    """Return None for the placemark that holds the track line."""
    coordinates = placemark.findtext("{*}Point/{*}coordinates")
    if coordinates is None:
        return None
    values = {
        data.attrib["name"]: data.findtext("{*}value", "")
        for data in placemark.iterfind("{*}ExtendedData/{*}Data")
    }
    text = values.get("Text", "")
    lon, lat = map(float, coordinates.split(",")[:2])
    has_fix = values.get("Valid GPS Fix") == "True" and not is_reference_point(placemark, values)
    sent_at = datetime.fromisoformat(placemark.findtext("{*}TimeStamp/{*}when", ""))
    message = FeedMessage(
        id=values.get("Id", ""),
        kind=CheckInKind.CHECK_IN if text else CheckInKind.TRACK_POINT,
        sent_at=sent_at.astimezone(UTC),
        text=text,
        position=validate_position(lon, lat) if has_fix else None,
    )
    return DeviceReport(device_index, BOOLEANS.get(values.get("In Emergency", "")), message)


def is_reference_point(placemark: Element, values: dict[str, str]) -> bool:
    """Whether the position is a shared waypoint and not the hiker's. `Event` can be translated."""
    has_waypoint_style = "waypoint" in placemark.findtext("{*}styleUrl", "")
    return has_waypoint_style or "Reference Point" in values.get("Event", "")

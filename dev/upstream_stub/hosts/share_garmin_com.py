"""An invented inReach feed with one message. The state {"isInEmergency": true} makes it an SOS.

It has no fix unless the state holds a "position" of [longitude, latitude].
"""

from datetime import UTC, datetime

from dev.upstream_stub.messages import StubRequest, StubResponse

FEED_TEMPLATE = """<?xml version="1.0" encoding="utf-8"?>
<kml xmlns="http://www.opengis.net/kml/2.2"><Document><Folder><Placemark>
  <TimeStamp><when>{sent_at}</when></TimeStamp>
  <ExtendedData>
    <Data name="Id"><value>1</value></Data>
    <Data name="Valid GPS Fix"><value>{has_fix}</value></Data>
    <Data name="In Emergency"><value>{is_in_emergency}</value></Data>
    <Data name="Text"><value>Demo message</value></Data>
  </ExtendedData>
  <Point><coordinates>{position[0]},{position[1]},0</coordinates></Point>
</Placemark></Folder></Document></kml>
"""


def handle_request(request: StubRequest) -> StubResponse:
    feed = FEED_TEMPLATE.format(
        sent_at=datetime.now(UTC).isoformat(),
        has_fix="position" in request.state,
        is_in_emergency=request.state.get("isInEmergency", False),
        position=request.state.get("position", [0, 0]),
    )
    return StubResponse(feed.encode(), "application/vnd.google-earth.kml+xml")

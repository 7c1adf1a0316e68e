"""Builders of messenger responses. `minute` counts from START_TIME."""

from datetime import timedelta

from live_shares.tests.conftest import START_TIME


def build_spot_message(minute=0, **fields):
    return {
        "id": minute,
        "messengerName": "Private Name",
        "unixTime": (START_TIME + timedelta(minutes=minute)).timestamp(),
        "messageType": "OK",
        "messageContent": "Doing fine",
        "latitude": 37.735,
        "longitude": -119.55,
    } | fields


def build_spot_feed(*messages):
    return {"json": {"response": {"feedMessageResponse": {"messages": {"message": messages}}}}}


def build_placemark(minute=0, text="", has_fix=True, is_in_emergency=False):
    return f"""<Placemark>
        <name>Private Name</name>
        <TimeStamp><when>{(START_TIME + timedelta(minutes=minute)).isoformat()}</when></TimeStamp>
        <ExtendedData>
            <Data name="Valid GPS Fix"><value>{has_fix}</value></Data>
            <Data name="In Emergency"><value>{is_in_emergency}</value></Data>
            <Data name="Text"><value>{text}</value></Data>
        </ExtendedData>
        <Point><coordinates>-119.55,37.735,0</coordinates></Point>
    </Placemark>"""


def build_inreach_feed(*placemarks_by_device):
    folders = "".join(
        f"<Folder>{''.join(placemarks)}</Folder>" for placemarks in placemarks_by_device
    )
    return {"text": f'<kml xmlns="http://www.opengis.net/kml/2.2">{folders}</kml>'}

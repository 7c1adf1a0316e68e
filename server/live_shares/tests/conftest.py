from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit

import pytest
from django.utils import timezone

from places.tests.factories import PlaceFactory

START_TIME = datetime(2027, 6, 18, 15, tzinfo=UTC)


@pytest.fixture(autouse=True)
def freeze_time(time_machine):
    time_machine.move_to(START_TIME, tick=False)


@pytest.fixture
def start_share(owner):
    """Share a trail that runs 0.7 miles north from -119.55, 37.73, and return the page's path."""
    PlaceFactory(id="ridge", agency_phone="(209) 555-0100")

    def send_share(share_id="hike", **fields):
        defaults = {
            "title": "Granite Ridge",
            "placeId": "ridge",
            "expectedReturn": timezone.now() + timedelta(hours=8),
            **dict.fromkeys(["plannedRoute", "messengerKind", "messengerFeedId", "stoppedAt"]),
        }
        response = owner.create_record(f"live-shares/{share_id}", **defaults | fields)
        return urlsplit(response.json()["record"]["url"]).path

    return send_share


@pytest.fixture
def check_in(owner):
    def send_check_in(check_in_id="first", **fields):
        defaults = {
            "shareId": "hike",
            "message": "At the lake",
            "point": {"type": "Point", "coordinates": [-119.55, 37.735]},
            "accuracyM": 5,
            "locatedAt": None,
            "at": timezone.now(),
        }
        return owner.create_record(f"check-ins/{check_in_id}", **defaults | fields)

    return send_check_in

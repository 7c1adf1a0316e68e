from datetime import UTC, datetime, timedelta
from urllib.parse import urlsplit

import pytest
from django.utils import timezone

from live_shares.messengers.polling import poll_due_feeds
from places.tests.factories import PlaceFactory

START_TIME = datetime(2027, 6, 18, 15, tzinfo=UTC)
HOST_BY_KIND = {"inreach": "share.garmin.com", "spot": "api.findmespot.com"}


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


@pytest.fixture
def poll_feed(start_share, respx_mock, client, monkeypatch, time_machine):
    """Start a share linked to a feed, poll it, and return the follower page."""
    monkeypatch.setattr("live_shares.messengers.polling.sleep", time_machine.shift)

    def get_page(kind, response):
        respx_mock.get(host=HOST_BY_KIND[kind]).respond(**response)
        page_path = start_share(messengerKind=kind, messengerFeedId="PrivateFeed")
        poll_due_feeds(kind)
        return client.get(page_path).text

    return get_page

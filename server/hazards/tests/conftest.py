import httpx
import pytest

from hazards.feeds.polling import poll_feed
from hazards.feeds.wildfire import QUERY_URL
from hazards.models import FeedName


@pytest.fixture
def poll_recorded_fires(db, respx_mock, read_recording):
    def poll_file(name):
        respx_mock.get(QUERY_URL).respond(content=read_recording(f"wfigs/{name}"))
        poll_feed(FeedName.WILDFIRE)

    return poll_file


@pytest.fixture
def poll_recorded_alerts(db, respx_mock, read_recording, time_machine):
    def respond_with_zone(request):
        try:
            return httpx.Response(200, content=read_recording(f"nws{request.url.path}.json.gz"))
        except FileNotFoundError:
            return httpx.Response(404)

    def poll_file(name, time):
        time_machine.move_to(time)
        respx_mock.get(path="/alerts/active").respond(content=read_recording(f"nws/{name}"))
        respx_mock.get(path__startswith="/zones/").side_effect = respond_with_zone
        poll_feed(FeedName.WEATHER)

    return poll_file

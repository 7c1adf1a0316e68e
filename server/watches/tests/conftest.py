from datetime import UTC, datetime

import httpx
import pytest

from places.tests.factories import CampgroundFactory, CampsiteFactory
from watches.alert_emails import send_due_alerts
from watches.polling import list_due_campground_ids, poll_campground

NIGHTS = ["2027-06-18", "2027-06-19"]
STAY = {"dateFrom": "2027-06-18", "dateTo": "2027-06-20"}


class StubProvider:
    """Answers for every campground with one site, "1", and its labels for NIGHTS."""

    def __init__(self, respx_mock):
        self.labels = ["Reserved", "Reserved"]
        self.other_sites = {}
        self.month_route = respx_mock.get(path__regex="/month$").mock(side_effect=self.respond)
        self.price_route = respx_mock.get(path="/api/search/campsites")
        self.price_route.respond(json={"campsites": []})

    @staticmethod
    def build_site(labels, site_type="STANDARD NONELECTRIC"):
        nights = {f"{night}T00:00:00Z": label for night, label in zip(NIGHTS, labels, strict=False)}
        return {"site": "A01", "campsite_type": site_type, "availabilities": nights}

    def respond(self, request):
        sites = {"1": self.build_site(self.labels), **self.other_sites}
        return httpx.Response(200, json={"campsites": sites})


@pytest.fixture(autouse=True)
def provider(respx_mock, settings, time_machine):
    settings.AVAILABILITY_PROVIDER = "recreation_gov"
    settings.AVAILABILITY_REQUESTS_PER_MINUTE = 20
    time_machine.move_to(datetime(2027, 6, 1, tzinfo=UTC), tick=False)
    return StubProvider(respx_mock)


@pytest.fixture(autouse=True)
def campground(db):
    campground = CampgroundFactory(place__id="aspen", booking_url="https://booking.example/aspen")
    CampsiteFactory(id="site-1", campground=campground, recreation_gov_id="1", kind="tent")
    return campground


@pytest.fixture
def create_watch(owner):
    def send_watch(watch_id="watch", client=owner, **fields):
        defaults = {"campgroundId": "aspen", "siteFilter": {}, "requiresWholeStay": False, **STAY}
        return client.create_record(f"watches/{watch_id}", **defaults | fields)

    return send_watch


@pytest.fixture
def run_worker(time_machine):
    def run_due_jobs(after_minutes=0):
        time_machine.shift(after_minutes * 60)
        for campground_id in list_due_campground_ids():
            poll_campground(campground_id)
        send_due_alerts()

    return run_due_jobs

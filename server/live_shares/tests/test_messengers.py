from datetime import UTC, datetime

import pytest
from django.utils import timezone

from live_shares.messengers.polling import poll_due_feeds
from live_shares.models import CheckIn, LiveShare
from live_shares.tests.conftest import HOST_BY_KIND
from live_shares.tests.feeds import (
    build_inreach_feed,
    build_placemark,
    build_spot_feed,
    build_spot_message,
)

MESSENGER_WARNING = "couldn’t check the satellite messenger"
SPOT_FEED = build_spot_feed(build_spot_message())


@pytest.mark.parametrize(
    ("kind", "response"),
    [("spot", SPOT_FEED), ("inreach", build_inreach_feed([build_placemark(text="Doing fine")]))],
)
def test_publishes_message_without_identifiers(poll_feed, kind, response):
    page = poll_feed(kind, response)

    assert "Doing fine" in page
    assert "Private" not in page


@pytest.mark.parametrize(
    ("kind", "response"),
    [
        ("spot", build_spot_feed(build_spot_message(latitude=-99999, longitude=-99999))),
        ("inreach", build_inreach_feed([build_placemark(text="Doing fine", has_fix=False)])),
    ],
)
def test_keeps_message_without_its_bad_fix(poll_feed, kind, response):
    poll_feed(kind, response)

    assert CheckIn.objects.values_list("message", "point").get() == ("Doing fine", None)


def test_stores_nothing_from_before_start(poll_feed):
    poll_feed("spot", build_spot_feed(build_spot_message(minute=-1)))

    assert not CheckIn.objects.exists()


def test_reads_single_spot_message_sent_as_object(poll_feed):
    messages = {"message": build_spot_message()}

    page = poll_feed(
        "spot", {"json": {"response": {"feedMessageResponse": {"messages": messages}}}}
    )

    assert "Doing fine" in page


def test_drops_repeats(poll_feed, time_machine):
    poll_feed("spot", SPOT_FEED)

    time_machine.shift(150)
    poll_due_feeds("spot")

    assert CheckIn.objects.count() == 1


@pytest.mark.parametrize(("elapsed_s", "expected_call_count"), [(140, 1), (150, 2)])
def test_waits_150_seconds_between_calls_to_one_feed(
    poll_feed, start_share, respx_mock, time_machine, elapsed_s, expected_call_count
):
    poll_feed("spot", SPOT_FEED)
    start_share("second", messengerKind="spot", messengerFeedId="PrivateFeed")

    time_machine.shift(elapsed_s)
    poll_due_feeds("spot")

    assert respx_mock.calls.call_count == expected_call_count


@pytest.mark.parametrize("kind", HOST_BY_KIND)
def test_does_not_retry_failed_request(poll_feed, respx_mock, kind):
    poll_feed(kind, {"status_code": 503})

    assert respx_mock.calls.call_count == 1


def test_waits_2_seconds_between_feeds(poll_feed, start_share):
    start_share("second", messengerKind="spot", messengerFeedId="SecondFeed")

    poll_feed("spot", SPOT_FEED)

    first_time, second_time = sorted(share.messenger_polled_at for share in LiveShare.objects.all())
    assert (second_time - first_time).total_seconds() >= 2


def test_page_warns_of_failed_poll(poll_feed):
    assert MESSENGER_WARNING in poll_feed("spot", {"status_code": 503})


@pytest.mark.parametrize(("elapsed_minutes", "has_warning"), [(14, False), (16, True)])
def test_page_warns_when_polling_has_stopped(
    poll_feed, client, time_machine, elapsed_minutes, has_warning
):
    poll_feed("spot", SPOT_FEED)

    time_machine.shift(elapsed_minutes * 60)

    page = client.get(LiveShare.objects.get().get_url()).text
    assert (MESSENGER_WARNING in page) == has_warning


def test_does_not_poll_stopped_share(start_share, respx_mock):
    start_share(messengerKind="spot", messengerFeedId="Feed", stoppedAt=timezone.now())

    poll_due_feeds("spot")

    assert respx_mock.calls.call_count == 0


@pytest.mark.parametrize(
    ("kind", "response", "expected_status"),
    [
        ("inreach", {"content": b""}, "no_messages"),
        ("inreach", {"status_code": 401}, "inaccessible"),
        ("inreach", {"text": "<html></html>"}, "check_failed"),
        ("inreach", {"text": '<!DOCTYPE kml [<!ENTITY a "b">]><kml>&a;</kml>'}, "check_failed"),
        ("spot", {"json": {"response": {"errors": {"error": {"code": "E-0195"}}}}}, "no_messages"),
        ("spot", {"json": {"response": {"errors": {"error": {"code": "E-0160"}}}}}, "inaccessible"),
        ("spot", {"text": "<html></html>"}, "check_failed"),
        ("spot", {"status_code": 503}, "check_failed"),
    ],
)
def test_reports_feed_status_to_phone(poll_feed, owner, kind, response, expected_status):
    poll_feed(kind, response)

    assert owner.pull_records("liveShare")["hike"]["messengerStatus"] == expected_status


@pytest.mark.parametrize(
    ("name", "expected_count", "expected_unlocated_count"),
    [
        ("garmin_inreach/track.kml", 135, 2),
        ("garmin_inreach/three_devices.kml", 3, 0),
        ("garmin_inreach/sos_nofix_waypoint.kml", 5, 2),
        ("spot/messages.json", 24, 0),
        ("spot/single_message_object.json", 1, 0),
    ],
)
def test_reads_recording(
    poll_feed, read_recording, time_machine, name, expected_count, expected_unlocated_count
):
    time_machine.move_to(datetime(2015, 1, 1, tzinfo=UTC))

    page = poll_feed("spot" if "spot" in name else "inreach", {"content": read_recording(name)})

    assert CheckIn.objects.count() == expected_count
    assert CheckIn.objects.filter(point=None).count() == expected_unlocated_count
    assert "Test Hiker" not in page

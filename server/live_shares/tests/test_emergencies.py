import re
from datetime import timedelta

import pytest
from django.utils.html import strip_tags

from live_shares.models import LiveShare
from live_shares.tests.feeds import (
    build_inreach_feed,
    build_placemark,
    build_spot_feed,
    build_spot_message,
)

SOS_HEADING = "Your hiker sent an SOS"
ENDED_SOS_HEADING = "The messenger stopped reporting an SOS"
SOS = build_placemark(minute=5, is_in_emergency=True)
HELP = build_spot_message(minute=5, messageType="HELP")
HELP_CANCELLATION = build_spot_message(minute=20, messageType="HELP-CANCEL")


def list_headings(page):
    return re.findall("<h1>(.*)</h1>", page)


def test_sos_is_only_heading(poll_feed):
    assert list_headings(poll_feed("inreach", build_inreach_feed([SOS]))) == [SOS_HEADING]


def test_help_request_is_only_heading(poll_feed):
    assert list_headings(poll_feed("spot", build_spot_feed(HELP))) == ["Your hiker asked for help"]


def test_repeated_sos_keeps_first_time_and_text(poll_feed):
    placemarks = [
        build_placemark(minute=5, text="Broken leg", is_in_emergency=True),
        build_placemark(minute=15, is_in_emergency=True),
    ]

    page = poll_feed("inreach", build_inreach_feed(placemarks))

    assert "8:05 AM PDT. Last repeated Jun 18, 8:15 AM PDT. “Broken leg”" in strip_tags(page)


def test_later_report_without_emergency_ends_sos(poll_feed):
    page = poll_feed("inreach", build_inreach_feed([build_placemark(minute=20), SOS]))

    assert list_headings(page) == [ENDED_SOS_HEADING]


def test_ended_sos_has_start_and_end_times(poll_feed):
    placemarks = [SOS, build_placemark(minute=20), build_placemark(minute=30)]

    page = poll_feed("inreach", build_inreach_feed(placemarks))

    assert "SOS on Jun 18, 8:05 AM PDT. On Jun 18, 8:20 AM PDT," in strip_tags(page)


@pytest.mark.parametrize(
    "placemarks_by_device",
    [
        [[SOS], [build_placemark(minute=20)]],
        [[SOS], [build_placemark(minute=10, is_in_emergency=True), build_placemark(minute=20)]],
        [[SOS, build_placemark(minute=20, is_in_emergency="")]],
        [[SOS, build_placemark(minute=20), build_placemark(minute=30, is_in_emergency=True)]],
    ],
    ids=["other device reports", "other device ends its own", "flag is empty", "second SOS"],
)
def test_sos_stays_active(poll_feed, placemarks_by_device):
    page = poll_feed("inreach", build_inreach_feed(*placemarks_by_device))

    assert list_headings(page) == [SOS_HEADING]


def test_late_sos_of_other_device_reopens_emergency(poll_feed, time_machine):
    first_device = [SOS, build_placemark(minute=20)]
    poll_feed("inreach", build_inreach_feed(first_device))
    time_machine.shift(timedelta(hours=1))

    late_sos = build_placemark(minute=10, is_in_emergency=True)
    page = poll_feed("inreach", build_inreach_feed(first_device, [late_sos]))

    assert list_headings(page) == [SOS_HEADING]


def test_sos_stays_active_after_its_report_leaves_the_feed(poll_feed, time_machine):
    other_device = [build_placemark(minute=10, is_in_emergency=True), build_placemark(minute=20)]
    poll_feed("inreach", build_inreach_feed([SOS], other_device))
    time_machine.shift(timedelta(hours=1))

    page = poll_feed("inreach", build_inreach_feed(other_device))

    assert list_headings(page) == [SOS_HEADING]


def test_phone_check_in_does_not_end_sos(poll_feed, check_in, client, time_machine):
    poll_feed("inreach", build_inreach_feed([SOS]))
    time_machine.shift(timedelta(hours=1))

    check_in()

    assert list_headings(client.get(LiveShare.objects.get().get_url()).text) == [SOS_HEADING]


def test_cancellation_ends_help_request(poll_feed):
    page = poll_feed("spot", build_spot_feed(HELP_CANCELLATION, HELP))

    assert list_headings(page) == ["A help request was canceled"]


def test_overdue_page_after_cancellation_says_no_one_was_alerted(poll_feed, client, time_machine):
    poll_feed("spot", build_spot_feed(HELP_CANCELLATION, HELP))

    time_machine.shift(timedelta(hours=10))

    assert "No one has been alerted" in client.get(LiveShare.objects.get().get_url()).text

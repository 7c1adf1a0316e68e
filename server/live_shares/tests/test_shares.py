import re
from datetime import timedelta

import pytest
from django.utils import timezone

from live_shares.models import CheckIn, LiveShare
from live_shares.tasks import expire_shares


def test_link_holds_128_bit_token(start_share):
    assert re.fullmatch(r"/follow/[0-9a-f]{32}/", start_share())


@pytest.mark.parametrize("feed_id", ["https://share.garmin.com/name", "../name", "name?d1=0"])
def test_rejects_url_as_feed_id(owner, feed_id):
    response = owner.create_record("live-shares/hike", messengerFeedId=feed_id)

    assert "not a link" in response.json()["fieldErrors"]["messengerFeedId"]


@pytest.mark.parametrize(("length", "expected_status"), [(140, 200), (141, 400)])
def test_limits_message_length(start_share, check_in, length, expected_status):
    start_share()

    assert check_in(message="x" * length).status_code == expected_status


def test_stop_is_final(start_share, owner):
    start_share()
    owner.update_record("live-shares/hike", stoppedAt=timezone.now())

    response = owner.update_record("live-shares/hike", stoppedAt=None)

    assert response.json()["record"]["stoppedAt"] is not None


@pytest.mark.parametrize(("elapsed_days", "expected_count"), [(29, 1), (31, 0)])
def test_deletes_locations_30_days_after_stop(
    start_share, check_in, time_machine, elapsed_days, expected_count
):
    start_share(stoppedAt=timezone.now())
    check_in()

    time_machine.shift(timedelta(days=elapsed_days))
    expire_shares(timestamp=0)

    assert LiveShare.objects.count() == CheckIn.objects.count() == expected_count


def test_stops_share_30_days_after_expected_return(start_share, time_machine):
    start_share()

    time_machine.shift(timedelta(days=31))
    expire_shares(timestamp=0)

    assert LiveShare.objects.get().stopped_at is not None

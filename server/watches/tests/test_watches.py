from datetime import UTC, datetime

import pytest

from watches.models import Watch


def test_concurrent_requests_cannot_pass_10_active_watches(create_watch, run_concurrently):
    for index in range(7):
        create_watch(f"earlier-{index}")

    statuses = run_concurrently(lambda index: create_watch(index).status_code)

    assert sorted(statuses) == [200] * 3 + [400] * 5


def test_expired_watches_do_not_count_toward_limit(create_watch, time_machine):
    for index in range(10):
        create_watch(index, dateFrom="2027-06-02", dateTo="2027-06-03")

    time_machine.move_to(datetime(2027, 6, 5, tzinfo=UTC))

    assert create_watch().status_code == 200


def test_rejects_watch_without_provider(create_watch, settings):
    settings.AVAILABILITY_PROVIDER = ""

    assert "isn’t connected" in create_watch().json()["detail"]


@pytest.mark.parametrize(("utc_hour", "expected_status"), [(6, "active"), (7, "expired")])
def test_expires_at_midnight_in_campground_time_zone(
    create_watch, owner, time_machine, utc_hour, expected_status
):
    create_watch()

    time_machine.move_to(datetime(2027, 6, 21, utc_hour, tzinfo=UTC))

    assert owner.get("/api/v1/watch-states/").json()[0]["status"] == expected_status


def test_opening_stop_link_only_asks(create_watch, client):
    create_watch()

    response = client.get(f"/alerts/stop/{Watch.objects.get().id}/")

    assert "Stop this alert?" in response.text
    assert Watch.objects.exists()


def test_confirming_stop_link_deletes_watch_on_phones(create_watch, owner, client):
    create_watch()

    client.post(f"/alerts/stop/{Watch.objects.get().id}/")

    assert owner.pull_records("watch") == {"watch": None}

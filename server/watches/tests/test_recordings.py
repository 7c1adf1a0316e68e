"""Real responses of Recreation.gov."""

from datetime import UTC, datetime

import pytest


@pytest.fixture
def use_recording(provider, read_recording, time_machine):
    def respond_with_file(name):
        time_machine.move_to(datetime(2023, 4, 22, tzinfo=UTC))
        content = read_recording(f"recreation_gov/{name}.json.gz")
        provider.month_route.mock(side_effect=None).respond(content=content)
        return content

    return respond_with_file


def test_open_nights_of_upper_pines_send_nothing(
    use_recording, create_watch, run_worker, owner, mailoutbox
):
    assert use_recording("232447_2023-09_open_not_bookable").count(b'"Open"') == 2534
    create_watch(dateFrom="2023-09-01", dateTo="2023-10-01")

    run_worker()

    assert owner.get("/api/v1/watch-states/").json()[0]["checkedAt"] is not None
    assert mailoutbox == []


def test_vacancies_of_glacier_basin_send_one_email_without_group_sites(
    use_recording, create_watch, run_worker, mailoutbox
):
    use_recording("232462_2023-08_vacancies")
    create_watch(dateFrom="2023-08-01", dateTo="2023-08-31")

    run_worker()
    run_worker(after_minutes=7 * 60)

    [email] = mailoutbox
    assert [line for line in email.body.splitlines() if line.startswith("Site")] == [
        "Site B052: Sun, Aug 20",
        "Site C106: Thu, Aug 24",
        "Site D138: Sun, Aug 20",
        "Site D146: Wed, Aug 23",
    ]


@pytest.mark.parametrize(
    ("name", "month", "expected_status"),
    [
        ("232446_2023-06_full", "2023-06", "full"),
        ("232446_2023-06_one_freed", "2023-06", "full"),
        ("232447_2023-09_open_not_bookable", "2023-09", "not_released"),
        ("232449_2023-09_lottery", "2023-09", "not_bookable"),
        ("232463_2023-08_no_dates", "2023-08", "not_bookable"),
    ],
)
def test_derives_status(use_recording, api_client, name, month, expected_status):
    use_recording(name)
    stay = {"dateFrom": f"{month}-28", "dateTo": f"{month}-29"}

    response = api_client.get("/api/v1/campgrounds/aspen/availability/", stay)

    assert response.json()["status"] == expected_status

from smtplib import SMTPServerDisconnected
from unittest.mock import patch

import pytest

from watches.models import Watch

SEND_MESSAGES = "django.core.mail.backends.locmem.EmailBackend.send_messages"


def get_state(client):
    return client.get("/api/v1/watch-states/").json()[0]


@pytest.fixture
def vacancy(create_watch, provider):
    create_watch()
    provider.labels = ["Available", "Reserved"]


def test_email_names_site_night_and_links(vacancy, run_worker, mailoutbox):
    run_worker()

    [email] = mailoutbox
    stop_path = f"/alerts/stop/{Watch.objects.get().id}/"
    for body in (email.body, email.alternatives[0].content):
        for text in ("Aspen Flat", "A01", "Fri, Jun 18", "booking.example/aspen", stop_path):
            assert text in body


def test_sent_email_marks_watch_notified(vacancy, run_worker, owner):
    run_worker()

    assert get_state(owner)["status"] == "notified"


def test_alert_becomes_notice(vacancy, run_worker, owner):
    run_worker()

    assert owner.get("/api/v1/notices/").json()[0]["text"] == "Site A01 opened up at Aspen Flat"


@pytest.mark.parametrize(
    ("labels", "fields", "expected_email_count"),
    [
        (["Reserved", "Reserved"], {}, 0),
        (["Available", "Reserved"], {"requiresWholeStay": True}, 0),
        (["Available", "Available"], {"requiresWholeStay": True}, 1),
        (["Reserved", "Available"], {"dateTo": "2027-06-19"}, 0),
        (["Available", "Available"], {"siteFilter": {"kind": "rv"}}, 0),
        (["Available", "Available"], {"siteFilter": {"kind": "tent"}}, 1),
    ],
)
def test_emails_only_for_matching_vacancy(
    create_watch, provider, run_worker, mailoutbox, labels, fields, expected_email_count
):
    provider.labels = labels
    create_watch(**fields)

    run_worker()

    assert len(mailoutbox) == expected_email_count


@pytest.mark.parametrize("site_type", ["GROUP STANDARD NONELECTRIC", "MANAGEMENT"])
def test_ignores_special_sites(create_watch, provider, run_worker, mailoutbox, site_type):
    provider.other_sites = {"2": provider.build_site(["Available"], site_type)}
    create_watch()

    run_worker()

    assert mailoutbox == []


def test_does_not_repeat_email_for_same_vacancy(vacancy, run_worker, mailoutbox):
    run_worker()
    run_worker(after_minutes=7 * 60)

    assert len(mailoutbox) == 1


def test_holds_new_vacancy_until_6_hours_have_passed(vacancy, provider, run_worker, mailoutbox):
    run_worker()
    provider.labels = ["Available", "Available"]

    run_worker(after_minutes=359)
    assert len(mailoutbox) == 1

    run_worker(after_minutes=15)
    assert len(mailoutbox) == 2


def test_night_freed_again_is_new_vacancy(vacancy, provider, run_worker, mailoutbox):
    for label in ("Available", "Reserved", "Available"):
        provider.labels = [label]
        run_worker(after_minutes=4 * 60)

    assert len(mailoutbox) == 2


def test_fetches_each_month_once_for_all_watches(create_watch, other_user, provider, run_worker):
    create_watch()
    create_watch(client=other_user, dateFrom="2027-06-29", dateTo="2027-07-03")

    run_worker()

    assert provider.month_route.call_count == 2


@pytest.mark.parametrize(("elapsed_minutes", "expected_call_count"), [(14, 1), (15, 2)])
def test_polls_every_15_minutes(
    vacancy, provider, run_worker, elapsed_minutes, expected_call_count
):
    run_worker()
    run_worker(after_minutes=elapsed_minutes)

    assert provider.month_route.call_count == expected_call_count


def test_concurrent_workers_make_one_call_and_one_email(
    vacancy, provider, run_worker, run_concurrently, mailoutbox
):
    run_concurrently(lambda _: run_worker())

    assert (provider.month_route.call_count, len(mailoutbox)) == (1, 1)


def test_smtp_failure_is_visible_on_watch(vacancy, run_worker, owner):
    with patch(SEND_MESSAGES, side_effect=SMTPServerDisconnected):
        run_worker()

    assert get_state(owner)["hasEmailFailed"]


def test_retries_failed_email_with_same_message_id(vacancy, run_worker, mailoutbox):
    with patch(SEND_MESSAGES, side_effect=SMTPServerDisconnected) as send_messages:
        run_worker()

    run_worker(after_minutes=1)

    [failed_email], [email] = send_messages.call_args.args[0], mailoutbox
    assert email.message()["Message-ID"] == failed_email.message()["Message-ID"]


def test_delayed_email_lists_vacancy_that_opened_during_smtp_failure(
    vacancy, provider, run_worker, mailoutbox
):
    with patch(SEND_MESSAGES, side_effect=SMTPServerDisconnected):
        run_worker()
    provider.labels = ["Reserved", "Available"]

    run_worker(after_minutes=15)

    [email] = mailoutbox
    assert "Site A01: Sat, Jun 19" in email.body


def test_delayed_email_is_withdrawn_once_its_vacancy_is_booked(
    vacancy, provider, run_worker, mailoutbox
):
    with patch(SEND_MESSAGES, side_effect=SMTPServerDisconnected):
        run_worker()
    provider.labels = ["Reserved", "Reserved"]

    run_worker(after_minutes=15)

    assert mailoutbox == []


def test_provider_failure_is_visible_on_watch(vacancy, provider, run_worker, owner):
    provider.month_route.mock(side_effect=None).respond(500)

    run_worker()

    assert get_state(owner)["hasCheckFailed"]


@pytest.mark.parametrize("status_code", [403, 429])
def test_backs_off_for_15_minutes(vacancy, provider, run_worker, mailoutbox, status_code):
    provider.month_route.mock(side_effect=None).respond(status_code)
    run_worker()
    provider.month_route.mock(side_effect=provider.respond)

    run_worker(after_minutes=10)
    assert provider.month_route.call_count == 1

    run_worker(after_minutes=5)
    assert len(mailoutbox) == 1


def test_watch_stays_due_while_quota_is_used_up(create_watch, run_worker, owner, settings):
    settings.AVAILABILITY_REQUESTS_PER_MINUTE = 1
    create_watch(dateFrom="2027-06-29", dateTo="2027-07-03")

    run_worker()
    assert get_state(owner)["checkedAt"] is None

    run_worker(after_minutes=1)
    assert get_state(owner)["checkedAt"] is not None

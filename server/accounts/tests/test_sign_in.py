from datetime import timedelta
from smtplib import SMTPRecipientsRefused, SMTPServerDisconnected
from unittest.mock import patch

import pytest
from django.core import mail
from django.utils import timezone
from rest_framework.test import APIClient

from accounts.models import Profile, SignInCode, User

pytestmark = pytest.mark.django_db

EMAIL = "hiker@example.com"


def post_json(path, body, **options):
    return APIClient().post(f"/api/v1/{path}/", body, format="json", **options)


def request_code(email=EMAIL, **options):
    return post_json("sign-in-codes", {"email": email}, **options)


def receive_code(email=EMAIL):
    request_code(email)
    return mail.outbox[-1].subject[:6]


def submit_code(code, email=EMAIL, **fields):
    return post_json("sessions", {"email": email, "code": code, **fields})


def derive_wrong_code(code):
    return f"{(int(code) + 1) % 10**6:06}"


def test_emailed_code_gives_working_token(api_client):
    token = submit_code(receive_code()).json()["token"]

    response = api_client.get("/api/v1/changes/", HTTP_AUTHORIZATION=f"Bearer {token}")

    assert response.status_code == 200


def test_first_sign_in_creates_profile_with_phone_units():
    submit_code(receive_code(), units="metric")

    assert Profile.objects.get(user__email=EMAIL).units == "metric"


def test_address_case_does_not_create_second_account():
    for email in (EMAIL, EMAIL.upper()):
        assert submit_code(receive_code(email), email).status_code == 201

    assert User.objects.count() == 1


def test_stores_only_hash_of_code():
    code = receive_code()

    assert code not in SignInCode.objects.get().code_hash


def test_rejects_code_after_10_minutes(time_machine):
    code = receive_code()

    time_machine.move_to(timezone.now() + timedelta(minutes=10, seconds=1))

    assert submit_code(code).status_code == 400


def test_rejects_code_of_another_address():
    assert submit_code(receive_code(), "someone@example.com").status_code == 400


@pytest.mark.parametrize(("wrong_guess_count", "expected_status"), [(4, 201), (5, 400)])
def test_allows_5_guesses(wrong_guess_count, expected_status):
    code = receive_code()
    for _ in range(wrong_guess_count):
        submit_code(derive_wrong_code(code))

    assert submit_code(code).status_code == expected_status


def test_concurrent_guesses_are_limited_to_5(run_concurrently):
    code = receive_code()

    run_concurrently(lambda _: submit_code(derive_wrong_code(code)))

    assert SignInCode.objects.get().wrong_guess_count == 5


def test_code_works_once_under_concurrent_use(run_concurrently):
    code = receive_code()

    statuses = run_concurrently(lambda _: submit_code(code).status_code)

    assert statuses.count(201) == 1


def test_limits_concurrent_requests_for_one_address(run_concurrently):
    statuses = run_concurrently(
        lambda index: request_code(REMOTE_ADDR=f"192.0.2.{index}").status_code
    )

    assert sorted(statuses) == [204] * 5 + [429] * 3


def test_limits_concurrent_requests_from_one_ip_address(run_concurrently, settings):
    settings.SIGN_IN_CODES_PER_IP_PER_HOUR = 3

    run_concurrently(
        lambda index: request_code(f"{index}{EMAIL}", HTTP_X_FORWARDED_FOR=f"192.0.2.{index}")
    )

    assert len(mail.outbox) == 3


@pytest.mark.parametrize("send_request", [request_code, lambda email: submit_code("000000", email)])
def test_answers_known_and_unknown_addresses_alike(owner, send_request):
    known, unknown = send_request(owner.user.email), send_request(EMAIL)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


@pytest.mark.parametrize("email", ["hiker", "a@example.com\nBcc: b@example.com", "a@exämple.com"])
def test_rejects_invalid_address(email):
    assert request_code(email).json()["fieldErrors"] == {"email": "Enter a valid email address."}


@pytest.mark.parametrize(
    ("error", "expected_status"),
    [
        (SMTPServerDisconnected(), 503),
        (SMTPRecipientsRefused({EMAIL: (450, b"Try later")}), 503),
        (SMTPRecipientsRefused({EMAIL: (501, b"Bad address")}), 400),
    ],
)
def test_reports_smtp_failure(error, expected_status):
    with patch("django.core.mail.EmailMessage.send", side_effect=error):
        assert request_code().status_code == expected_status


def test_sign_out_revokes_token(owner):
    owner.delete("/api/v1/sessions/current/")

    assert owner.get("/api/v1/changes/").status_code == 401


def test_rejects_token_that_is_not_ascii(api_client):
    assert api_client.get("/api/v1/changes/", HTTP_AUTHORIZATION="Bearer \xff").status_code == 401

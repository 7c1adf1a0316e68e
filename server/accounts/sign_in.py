"""One-time codes. Nothing here reads the user table, so no response reveals an account."""

import secrets
from datetime import timedelta

from django.conf import settings
from django.db import transaction
from django.utils import timezone
from django.utils.crypto import constant_time_compare, salted_hmac

from accounts.emails import build_email
from accounts.models import SignInCode
from quotas.limits import consume_quota

CODE_LENGTH = 6
CODE_LIFETIME_MINUTES = 10
MAX_GUESS_COUNT = 5
CODES_PER_ADDRESS_PER_HOUR = 5
CODES_PER_ADDRESS_PER_DAY = 20
HOUR = timedelta(hours=1)


def hash_code(email: str, code: str) -> str:
    # Keyed with SECRET_KEY: an unkeyed hash of 6 digits is reversed by enumeration.
    return salted_hmac("sign-in-code", f"{email}:{code}", algorithm="sha256").hexdigest()


def consume_code_quota(email: str, ip_address: str) -> bool:
    return (
        consume_quota(f"codes-by-ip:{ip_address}", settings.SIGN_IN_CODES_PER_IP_PER_HOUR, HOUR)
        and consume_quota(f"hourly-codes:{email}", CODES_PER_ADDRESS_PER_HOUR, HOUR)
        and consume_quota(f"daily-codes:{email}", CODES_PER_ADDRESS_PER_DAY, 24 * HOUR)
    )


def consume_guess_quota(ip_address: str) -> bool:
    limit = settings.SIGN_IN_CODES_PER_IP_PER_HOUR * MAX_GUESS_COUNT
    return consume_quota(f"guesses-by-ip:{ip_address}", limit, HOUR)


def send_code(email: str) -> None:
    """Email a new code, which replaces the previous one. Raises OSError if SMTP fails."""
    code = f"{secrets.randbelow(10**CODE_LENGTH):0{CODE_LENGTH}}"
    SignInCode.objects.update_or_create(
        email=email,
        defaults={
            "code_hash": hash_code(email, code),
            "wrong_guess_count": 0,
            "expires_at": timezone.now() + timedelta(minutes=CODE_LIFETIME_MINUTES),
        },
    )
    context = {"code": code, "lifetime_minutes": CODE_LIFETIME_MINUTES}
    build_email(email, f"{code} is your Tarnway code", "accounts/sign_in_email", context).send()


@transaction.atomic
def redeem_code(email: str, code: str) -> bool:
    """Return whether `code` is valid for `email`, and if so delete it."""
    stored_code = (
        SignInCode.objects.select_for_update()
        .filter(email=email, expires_at__gt=timezone.now(), wrong_guess_count__lt=MAX_GUESS_COUNT)
        .first()
    )
    if stored_code is None:
        return False
    if constant_time_compare(stored_code.code_hash, hash_code(email, code)):
        stored_code.delete()
        return True
    stored_code.wrong_guess_count += 1
    stored_code.save()
    return False

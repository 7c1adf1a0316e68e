"""Rate limits that hold across processes and hosts."""

from datetime import timedelta

from django.db import connection
from django.utils import timezone
from django.utils.crypto import salted_hmac

from quotas.models import QuotaWindow

# One statement, so that concurrent callers cannot both take the last use.
CONSUME_QUOTA_SQL = """
    INSERT INTO quotas_quotawindow AS quota (key_hash, use_count, expires_at)
    VALUES (%(key_hash)s, 1, %(expires_at)s)
    ON CONFLICT (key_hash) DO UPDATE SET
        use_count = CASE WHEN quota.expires_at <= %(now)s THEN 1 ELSE quota.use_count + 1 END,
        expires_at = CASE
            WHEN quota.expires_at <= %(now)s THEN excluded.expires_at ELSE quota.expires_at
        END
    WHERE quota.expires_at <= %(now)s OR quota.use_count < %(limit)s
"""


def hash_key(key: str) -> str:
    """Keys hold email addresses, IP addresses and feed ids, so only their hashes are stored."""
    return salted_hmac("quota", key, algorithm="sha256").hexdigest()


def consume_quota(key: str, limit: int, window: timedelta) -> bool:
    """Count one use of `key`. Return False if `window` already had `limit` uses."""
    now = timezone.now()
    with connection.cursor() as cursor:
        cursor.execute(
            CONSUME_QUOTA_SQL,
            {"key_hash": hash_key(key), "limit": limit, "now": now, "expires_at": now + window},
        )
        return bool(cursor.rowcount)


def start_backoff(key: str, duration: timedelta) -> None:
    consume_quota(f"backoff:{key}", 1, duration)


def is_backing_off(key: str) -> bool:
    return QuotaWindow.objects.filter(
        key_hash=hash_key(f"backoff:{key}"), expires_at__gt=timezone.now()
    ).exists()

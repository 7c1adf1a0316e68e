"""Shares provider responses between all watches, page views and workers."""

from datetime import UTC, datetime, timedelta
from typing import Any, Literal

from django.conf import settings
from django.db import transaction
from django.utils import timezone

from common.http import UpstreamError
from places.models import Campground
from quotas.limits import consume_quota, is_backing_off, start_backoff
from watches.models import ProviderResponse
from watches.providers import PROVIDERS, has_live_availability

POLL_INTERVAL = timedelta(minutes=15)
PRICES_KEY = "prices"
PRICES_MAX_AGE = timedelta(days=1)
BACKOFF_KEY = "availability"
BACKOFF_DURATION = timedelta(minutes=15)
NEVER = datetime.fromtimestamp(0, UTC)

QuotaName = Literal["poll", "page"]


class QuotaExhaustedError(UpstreamError):
    """No request was made, because of AVAILABILITY_REQUESTS_PER_MINUTE."""


def load_response(campground: Campground, key: str, quota_name: QuotaName) -> ProviderResponse:
    """Return a current response for `key`, a month or PRICES_KEY, or raise UpstreamError."""
    oldest_current_time = timezone.now() - (PRICES_MAX_AGE if key == PRICES_KEY else POLL_INTERVAL)
    response, _ = ProviderResponse.objects.get_or_create(
        campground=campground, key=key, defaults={"checked_at": NEVER}
    )
    if response.checked_at > oldest_current_time:
        return response
    reserve_request(campground, quota_name)
    try:
        # A concurrent caller waits for this row's lock and then finds the response current.
        with transaction.atomic():
            response = ProviderResponse.objects.select_for_update().get(id=response.id)
            if response.checked_at <= oldest_current_time:
                response.content = fetch_content(campground.recreation_gov_id, key)
                # Rounded down, so that the once-a-minute scheduler polls after 15 minutes, not 16.
                response.checked_at = timezone.now().replace(second=0, microsecond=0)
                response.save()
    except UpstreamError as error:
        if error.status_code in (403, 429):
            start_backoff(BACKOFF_KEY, BACKOFF_DURATION)
        raise
    return response


def reserve_request(campground: Campground, quota_name: QuotaName) -> None:
    if not has_live_availability(campground):
        raise UpstreamError(f"no availability provider covers campground {campground.pk}")
    if is_backing_off(BACKOFF_KEY):
        raise UpstreamError("backing off after HTTP 403 or 429 from the availability provider")
    limit = settings.AVAILABILITY_REQUESTS_PER_MINUTE
    if not consume_quota(f"availability:{quota_name}", limit, timedelta(minutes=1)):
        raise QuotaExhaustedError(f"{quota_name} quota of {limit} requests per minute is used up")


def fetch_content(facility_id: str, key: str) -> Any:
    provider = PROVIDERS[settings.AVAILABILITY_PROVIDER]
    if key == PRICES_KEY:
        return provider.fetch_prices(facility_id)
    return provider.fetch_month(facility_id, key)

"""Sources of live campsite availability."""

from typing import Protocol

from django.conf import settings
from django.core.exceptions import ImproperlyConfigured

from places.models import Campground
from watches.availability import Calendars
from watches.providers import recreation_gov


class AvailabilityProvider(Protocol):
    """Each function makes one request, and raises UpstreamError if it gets no usable response."""

    def fetch_month(self, facility_id: str, month: str) -> Calendars:
        """Return the overnight sites that the public can book in `month`, such as "2027-06"."""

    def fetch_prices(self, facility_id: str) -> dict[str, list[float]]:
        """Return the lowest and highest nightly price in US dollars, by site id."""


PROVIDERS: dict[str, AvailabilityProvider] = {"recreation_gov": recreation_gov}

if settings.AVAILABILITY_PROVIDER not in ("", *PROVIDERS):
    raise ImproperlyConfigured(
        f"AVAILABILITY_PROVIDER must be empty or one of {list(PROVIDERS)}, "
        f"got {settings.AVAILABILITY_PROVIDER!r}"
    )


def has_live_availability(campground: Campground) -> bool:
    return bool(settings.AVAILABILITY_PROVIDER and campground.recreation_gov_id)

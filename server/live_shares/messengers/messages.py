import io
from dataclasses import dataclass
from datetime import datetime

from tenacity import stop_after_attempt

from common.http import download_file
from live_shares.models import CheckInKind


@dataclass(frozen=True)
class FeedMessage:
    """All that is read from a feed. Names and device identifiers have no field here."""

    id: str
    kind: CheckInKind
    sent_at: datetime
    text: str
    # Longitude and latitude, or None without a valid fix.
    position: tuple[float, float] | None


def fetch_feed(url: str, params: dict[str, str] | None = None) -> bytes:
    """Make one attempt only: a retry would exceed the vendor's limit, which can disable a feed."""
    buffer = io.BytesIO()
    download_once = download_file.retry_with(stop=stop_after_attempt(1))
    download_once(url, buffer, params=params, timeout_s=10, max_bytes=20_000_000)
    return buffer.getvalue()


def validate_position(lon: float, lat: float) -> tuple[float, float] | None:
    """Return None for the values that stand for "no fix", such as -99999 and (0, 0)."""
    is_valid = -180 <= lon <= 180 and -90 <= lat <= 90 and (lon, lat) != (0, 0)
    return (lon, lat) if is_valid else None

"""Fields that several sources write in the same way."""

import re

import shapely

from importers.normalization.text import clean_text, clean_url, parse_number
from importers.records import Photo

MAX_PHOTO_COUNT = 8


def parse_point(lon: str | None, lat: str | None) -> shapely.Point:
    """Return the point, with 0 for a missing ordinate, which validation rejects."""
    return shapely.Point(parse_number(lon) or 0, parse_number(lat) or 0)


def parse_booking_url(text: str) -> str:
    """Return the address of a campground's booking page without any suffix, else ""."""
    match = re.match(r"https?://(.+/camping/campgrounds/\d+)", clean_url(text))
    return f"https://{match[1]}" if match else ""


def create_photo(url: str, title: str, credit: str, publisher: str) -> Photo | None:
    # iOS and Android refuse images over plain HTTP.
    if not clean_url(url).startswith("https://"):
        return None
    return {
        "url": clean_url(url),
        "title": clean_text(title),
        "credit": clean_text(credit) or publisher,
    }

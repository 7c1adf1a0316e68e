"""Rules that turn the status of each site and night into that of a stay."""

from collections.abc import Collection, Iterable
from datetime import date, timedelta
from enum import StrEnum
from typing import TypedDict


class SiteStatus(StrEnum):
    AVAILABLE = "available"
    PARTLY_BOOKED = "partly_booked"  # Of a stay only, never of one night.
    BOOKED = "booked"
    CLOSED = "closed"
    NOT_RELEASED = "not_released"
    NOT_BOOKABLE = "not_bookable"


class CampgroundStatus(StrEnum):
    AVAILABLE = "available"
    FULL = "full"
    CLOSED = "closed"
    NOT_RELEASED = "not_released"
    NOT_BOOKABLE = "not_bookable"
    NO_MATCHING_SITES = "no_matching_sites"
    CHECK_FAILED = "check_failed"
    NOT_CONNECTED = "not_connected"


class SiteCalendar(TypedDict):
    code: str
    is_group: bool
    # SiteStatus values by ISO date. A night that is absent is not bookable.
    nights: dict[str, str]


# Keyed by the provider's site id.
Calendars = dict[str, SiteCalendar]


def list_nights(date_from: date, date_to: date) -> list[str]:
    """Return the ISO dates of a stay's nights, which exclude the departure day."""
    night_count = (date_to - date_from).days
    return [(date_from + timedelta(days=index)).isoformat() for index in range(night_count)]


def list_months(nights: Iterable[str]) -> list[str]:
    return sorted({night[:7] for night in nights})


def merge_calendars(monthly_calendars: Iterable[Calendars]) -> Calendars:
    merged_calendars: Calendars = {}
    for calendars in monthly_calendars:
        for site_id, site in calendars.items():
            merged_site = merged_calendars.setdefault(site_id, {**site, "nights": {}})
            merged_site["nights"].update(site["nights"])
    return merged_calendars


def compute_site_status(site: SiteCalendar, nights: Iterable[str]) -> SiteStatus:
    statuses = {site["nights"].get(night, SiteStatus.NOT_BOOKABLE) for night in nights}
    if statuses == {SiteStatus.AVAILABLE}:
        return SiteStatus.AVAILABLE
    if statuses == {SiteStatus.AVAILABLE, SiteStatus.BOOKED}:
        return SiteStatus.PARTLY_BOOKED
    for status in (SiteStatus.CLOSED, SiteStatus.BOOKED, SiteStatus.NOT_RELEASED):
        if status in statuses:
            return status
    return SiteStatus.NOT_BOOKABLE


def compute_campground_status(site_statuses: Collection[SiteStatus]) -> CampgroundStatus:
    if SiteStatus.AVAILABLE in site_statuses:
        return CampgroundStatus.AVAILABLE
    if SiteStatus.NOT_RELEASED in site_statuses:
        return CampgroundStatus.NOT_RELEASED
    if SiteStatus.BOOKED in site_statuses or SiteStatus.PARTLY_BOOKED in site_statuses:
        return CampgroundStatus.FULL
    if set(site_statuses) == {SiteStatus.CLOSED}:
        return CampgroundStatus.CLOSED
    return CampgroundStatus.NOT_BOOKABLE


def find_vacancies(
    calendars: Calendars, nights: list[str], *, requires_whole_stay: bool
) -> dict[str, list[str]]:
    """Return the available nights among `nights`, by site id."""
    vacancies = {}
    for site_id, site in calendars.items():
        available_nights = [
            night for night in nights if site["nights"].get(night) == SiteStatus.AVAILABLE
        ]
        if available_nights and (available_nights == nights or not requires_whole_stay):
            vacancies[site_id] = available_nights
    return vacancies

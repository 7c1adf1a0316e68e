"""What a campground's page shows for chosen nights."""

from dataclasses import dataclass, field
from datetime import datetime
from typing import Any

from django.conf import settings

from common.http import UpstreamError
from places.models import Campground, CampgroundType, PlaceKind
from search.queries import SearchCriteria, find_page
from watches.availability import (
    CampgroundStatus,
    SiteStatus,
    compute_campground_status,
    compute_site_status,
    list_months,
    merge_calendars,
)
from watches.provider_cache import PRICES_KEY, load_response
from watches.providers import has_live_availability
from watches.site_filter import (
    SiteFilter,
    convert_to_site,
    filter_calendars,
    load_sites_by_provider_id,
    matches_site_filter,
)

ALTERNATIVE_RADIUS_M = 80_000
MAX_CHECKED_ALTERNATIVE_COUNT = 4
MAX_DISPERSED_ALTERNATIVE_COUNT = 4


@dataclass(frozen=True)
class StayAvailability:
    status: CampgroundStatus
    checked_at: datetime | None = None
    # `status` and this count cover the sites that match the filter.
    available_site_count: int = 0
    # Every site, by the provider's id.
    site_statuses: dict[str, SiteStatus] = field(default_factory=dict)


def check_stay(
    campground: Campground, nights: list[str], site_filter: SiteFilter
) -> StayAvailability:
    if not has_live_availability(campground):
        return StayAvailability(CampgroundStatus.NOT_CONNECTED)
    try:
        responses = [load_response(campground, month, "page") for month in list_months(nights)]
    except UpstreamError:
        return StayAvailability(CampgroundStatus.CHECK_FAILED)
    calendars = merge_calendars(response.content for response in responses)
    statuses = {site_id: compute_site_status(site, nights) for site_id, site in calendars.items()}
    matching_sites = filter_calendars(calendars, load_sites_by_provider_id(campground), site_filter)
    matching_statuses = [statuses[site_id] for site_id in matching_sites]
    return StayAvailability(
        CampgroundStatus.NO_MATCHING_SITES
        if calendars and not matching_sites
        else compute_campground_status(matching_statuses),
        min(response.checked_at for response in responses),
        matching_statuses.count(SiteStatus.AVAILABLE),
        statuses,
    )


def build_availability_summary(stay: StayAvailability) -> dict[str, Any]:
    return {"stay": stay, "sourceName": settings.AVAILABILITY_SOURCE_NAME}


def list_priced_sites(campground: Campground, stay: StayAvailability) -> list[dict[str, Any]]:
    if not stay.site_statuses:
        return []
    try:
        prices = load_response(campground, PRICES_KEY, "page").content
    except UpstreamError:
        prices = {}
    return [
        {"siteId": site_id, "status": status, "priceRangeUsd": prices.get(provider_id)}
        for site_id, provider_id in campground.sites.values_list("id", "recreation_gov_id")
        if (status := stay.site_statuses.get(provider_id))
    ]


def find_nearby_campgrounds(
    origin: Campground, campground_type: CampgroundType
) -> list[tuple[Campground, dict[str, Any]]]:
    """Return campgrounds with their search rows, nearest first."""
    criteria = SearchCriteria(
        lon=origin.place.point.x,
        lat=origin.place.point.y,
        kind=PlaceKind.CAMPGROUND,
        radius_m=ALTERNATIVE_RADIUS_M,
        lookups={"campground_type": campground_type},
    )
    rows = [row for row in find_page(criteria).results if row["place_id"] != origin.pk]
    campgrounds = Campground.objects.in_bulk([row["place_id"] for row in rows])
    return [(campgrounds[row["place_id"]], row) for row in rows]


def find_alternatives(
    origin: Campground, nights: list[str], site_filter: SiteFilter
) -> list[dict[str, Any]]:
    """Return nearby campgrounds with a matching vacancy, then matching dispersed ones."""
    reservable_campgrounds = [
        (campground, row)
        for campground, row in find_nearby_campgrounds(origin, CampgroundType.RESERVABLE)
        if has_live_availability(campground)
    ]
    available_alternatives = [
        {"place": row, "availability": build_availability_summary(stay)}
        for campground, row in reservable_campgrounds[:MAX_CHECKED_ALTERNATIVE_COUNT]
        if (stay := check_stay(campground, nights, site_filter)).available_site_count
    ]
    dispersed_alternatives = [
        {"place": row, "availability": None}
        for campground, row in find_nearby_campgrounds(origin, CampgroundType.DISPERSED)
        if not campground.closure_text
        and matches_site_filter(convert_to_site(campground), site_filter)
    ]
    return [*available_alternatives, *dispersed_alternatives[:MAX_DISPERSED_ALTERNATIVE_COUNT]]

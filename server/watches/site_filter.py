"""Requirements on a campsite. An unknown fact meets none of them."""

from typing import Any

from places.models import Amenity, AmenityStatus, Campground, Campsite, CampsiteKind, Shade
from watches.availability import Calendars

# The validated data of SiteFilterSerializer.
SiteFilter = dict[str, Any]


def matches_site_filter(site: Campsite, site_filter: SiteFilter) -> bool:
    kind = site_filter.get("kind")
    return (
        (not kind or site.kind in (kind, CampsiteKind.BOTH))
        and set(site_filter.get("hookups", [])) <= set(site.hookups)
        and (site.max_vehicle_ft or 0) >= site_filter.get("minVehicleFt", 0)
        and (not site_filter.get("shade") or site.shade in (Shade.PARTIAL, Shade.FULL))
        and (not site_filter.get("petsAllowed") or site.pets_allowed is True)
        and (not site_filter.get("waterAvailable") or site.water_available is True)
    )


def load_sites_by_provider_id(campground: Campground) -> dict[str, Campsite]:
    return {site.recreation_gov_id: site for site in campground.sites.defer("photos")}


def filter_calendars(
    calendars: Calendars, sites_by_provider_id: dict[str, Campsite], site_filter: SiteFilter
) -> Calendars:
    """Keep the matching sites. Group sites count only at a campground that has no others."""
    is_group_campground = all(site["is_group"] for site in calendars.values())
    unlisted_site = Campsite()
    return {
        site_id: site
        for site_id, site in calendars.items()
        if (is_group_campground or not site["is_group"])
        and matches_site_filter(sites_by_provider_id.get(site_id, unlisted_site), site_filter)
    }


def convert_to_site(campground: Campground) -> Campsite:
    """Return the facts of a campground without numbered sites, as an unsaved site."""
    amenities = {
        amenity["name"]
        for amenity in campground.amenities
        if amenity["status"] == AmenityStatus.YES
    }
    return Campsite(
        max_vehicle_ft=campground.max_vehicle_ft,
        pets_allowed=Amenity.PETS in amenities,
        water_available=Amenity.DRINKING_WATER in amenities,
    )

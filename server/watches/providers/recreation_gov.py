"""The endpoints of the Recreation.gov website. They are undocumented; using them needs consent."""

from common.http import fetch_json
from common.upstream_parsing import reject_malformed_response
from watches.availability import Calendars, SiteStatus

BASE_URL = "https://www.recreation.gov/api"
REQUEST_OPTIONS = {"timeout_s": 5, "max_bytes": 20_000_000}

# Every other value, such as "Not Reservable" or "Lottery", is not bookable.
STATUS_BY_LABEL = {
    "Available": SiteStatus.AVAILABLE,
    "Reserved": SiteStatus.BOOKED,
    "Closed": SiteStatus.CLOSED,
    "NYR": SiteStatus.NOT_RELEASED,
    # "Open" nights lie just before the "NYR" ones, and no stay can start on them yet.
    "Open": SiteStatus.NOT_RELEASED,
}


@reject_malformed_response("Recreation.gov")
def fetch_month(facility_id: str, month: str) -> Calendars:
    response = fetch_json(
        f"{BASE_URL}/camps/availability/campground/{facility_id}/month",
        params={"start_date": f"{month}-01T00:00:00.000Z"},
        **REQUEST_OPTIONS,
    )
    return {
        site_id: {
            "code": str(site["site"]),
            "is_group": "GROUP" in site["campsite_type"],
            # A key ends in T00:00:00Z but names a local night, so no time zone is converted.
            "nights": {
                timestamp[:10]: STATUS_BY_LABEL[label]
                for timestamp, label in (site["availabilities"] or {}).items()
                if label in STATUS_BY_LABEL
            },
        }
        for site_id, site in response["campsites"].items()
        if site["campsite_type"] != "MANAGEMENT" and site.get("type_of_use") != "Day"
    }


@reject_malformed_response("Recreation.gov")
def fetch_prices(facility_id: str) -> dict[str, list[float]]:
    response = fetch_json(
        f"{BASE_URL}/search/campsites",
        params={"fq": f"asset_id:{facility_id}", "size": 1000, "start": 0},
        **REQUEST_OPTIONS,
    )
    # An amount of 0 is omitted: it does not distinguish a free site from an unlisted price.
    return {
        site["campsite_id"]: [float(price["amount_min"]), float(price["amount_max"])]
        for site in response["campsites"]
        if (price := site.get("price_range"))
        and price["per_unit"] == "night"
        and price["amount_min"] > 0
    }

"""Invented availability for the catalogue's sites, in the format of Recreation.gov.

A campground with an odd facility id is full. The state {"hasCancellation": true} frees its first
sites. Prices are the catalogue's own.
"""

import calendar
import zlib
from datetime import date
from typing import Any

from django.db import connection

from dev.upstream_stub.messages import StubRequest, StubResponse, create_json_response
from places.models import Campsite

CANCELED_SITE_COUNT = 3


def handle_request(request: StubRequest) -> StubResponse:
    if request.path == "/api/search/campsites":
        sites = list_sites(request.query["fq"].removeprefix("asset_id:"))
        return create_json_response({"campsites": [describe_price(site) for site in sites]})

    facility_id = request.path.split("/")[-2]
    first_day = date.fromisoformat(request.query["start_date"][:10])
    _, day_count = calendar.monthrange(first_day.year, first_day.month)
    nights = [first_day.replace(day=day) for day in range(1, day_count + 1)]

    def get_status(site_index: int, night: date) -> str:
        if request.state.get("hasCancellation") and site_index < CANCELED_SITE_COUNT:
            return "Available"
        checksum = zlib.crc32(f"{facility_id}:{site_index}:{night.toordinal() // 5}".encode())
        return "Available" if int(facility_id) % 2 == 0 and checksum % 2 == 0 else "Reserved"

    campsites = {
        site.recreation_gov_id: {
            "site": site.site_code,
            "campsite_type": "GROUP STANDARD NONELECTRIC"
            if site.is_group
            else "STANDARD NONELECTRIC",
            "availabilities": {f"{night}T00:00:00Z": get_status(index, night) for night in nights},
        }
        for index, site in enumerate(list_sites(facility_id))
    }
    return create_json_response({"campsites": campsites, "count": len(campsites)})


def list_sites(facility_id: str) -> list[Campsite]:
    sites = Campsite.objects.filter(campground__recreation_gov_id=facility_id)
    try:
        return list(sites.select_related("campground").order_by("site_code"))
    finally:
        connection.close()  # Each request runs on a new thread.


def describe_price(site: Campsite) -> dict[str, Any]:
    price_usd = site.price_usd or (None if site.is_group else site.campground.price_usd)
    price_range = {"amount_min": price_usd, "amount_max": price_usd, "per_unit": "night"}
    return {"campsite_id": site.recreation_gov_id, "price_range": price_usd and price_range}

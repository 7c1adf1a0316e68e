"""The approximate location of a client, from the optional IP_LOCATION_DATABASE."""

from functools import cache
from typing import Any

import maxminddb
from django.conf import settings

open_database = cache(maxminddb.open_database)


def locate_ip_address(ip_address: str) -> dict[str, float] | None:
    if not settings.IP_LOCATION_DATABASE:
        return None
    try:
        record: Any = open_database(settings.IP_LOCATION_DATABASE).get(ip_address)
    except ValueError:  # A malformed address, or an IPv6 address in an IPv4 database.
        return None
    # The catalogue is empty elsewhere, so a client abroad starts on the US view.
    if not record or record["country_code"] != "US":
        return None
    return {"lon": record["longitude"], "lat": record["latitude"]}

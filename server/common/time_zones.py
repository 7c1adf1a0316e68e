from zoneinfo import ZoneInfo

from tzfpy import get_tz


def find_time_zone(lon: float, lat: float) -> ZoneInfo:
    return ZoneInfo(get_tz(lon, lat) or "UTC")

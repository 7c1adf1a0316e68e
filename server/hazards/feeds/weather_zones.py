"""The outlines of the zones that most weather alerts name in place of a geometry."""

import logging
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta

import shapely
from django.utils import timezone
from shapely.geometry.base import BaseGeometry

from common.geometry import convert_to_geos, convert_to_shapely
from common.http import UpstreamError, fetch_json
from hazards.models import WeatherZone
from hazards.polygons import collect_polygons, read_polygons

logger = logging.getLogger(__name__)

NWS_API_URL = "https://api.weather.gov"
MAX_ZONE_AGE = timedelta(days=90)
ZONE_TOLERANCE_DEG = 0.0003  # About 30 m.
CONCURRENT_REQUEST_COUNT = 3


def resolve_zones(zone_ids: set[str]) -> dict[str, BaseGeometry]:
    """Return the outline of each zone that is stored or can be fetched."""
    zones = WeatherZone.objects.filter(id__in=zone_ids)
    fresh_zones = zones.filter(fetched_at__gt=timezone.now() - MAX_ZONE_AGE)
    missing_ids = sorted(zone_ids.difference(fresh_zones.values_list("id", flat=True)))
    with ThreadPoolExecutor(CONCURRENT_REQUEST_COUNT) as executor:
        for zone_id, outline in zip(
            missing_ids, executor.map(fetch_zone, missing_ids), strict=True
        ):
            if outline is not None:
                values = {"geometry": convert_to_geos(outline), "fetched_at": timezone.now()}
                WeatherZone.objects.update_or_create(id=zone_id, defaults=values)
    return {zone.id: convert_to_shapely(zone.geometry) for zone in zones}


def fetch_zone(zone_id: str) -> shapely.MultiPolygon | None:
    try:
        geojson = fetch_json(f"{NWS_API_URL}/zones/{zone_id}").get("geometry")
    except UpstreamError as error:
        logger.info("zone %s is unavailable: %s", zone_id, error)
        return None
    if not geojson:
        return None
    outline = shapely.union_all(shapely.get_parts(read_polygons(geojson)))
    return collect_polygons(shapely.make_valid(outline.simplify(ZONE_TOLERANCE_DEG)))

"""Conversions between GeoDjango, which stores geometry, and Shapely, which computes with it."""

import math

import shapely
from django.contrib.gis.geos import GEOSGeometry
from pyproj import Geod, Transformer
from shapely.geometry.base import BaseGeometry

WGS84_SRID = 4326
WEB_MERCATOR_SRID = 3857
EARTH_RADIUS_M = 6_371_008.8
WORLD_WIDTH_M = 40_075_016.686  # In EPSG:3857.
METERS_PER_FOOT = 0.3048
METERS_PER_MILE = 1609.344

WGS84_ELLIPSOID = Geod(ellps="WGS84")
TO_WEB_MERCATOR = Transformer.from_crs(WGS84_SRID, WEB_MERCATOR_SRID, always_xy=True)

# West, south, east, north.
Bounds = tuple[float, float, float, float]


def convert_to_shapely(geometry: GEOSGeometry) -> BaseGeometry:
    return shapely.from_wkb(bytes(geometry.wkb))


def convert_to_geos(geometry: BaseGeometry, srid: int = WGS84_SRID) -> GEOSGeometry:
    return GEOSGeometry(memoryview(geometry.wkb), srid=srid)


def parse_bounds(text: str) -> Bounds:
    """Parse "west,south,east,north" in degrees, within the latitudes that Web Mercator covers."""
    values = text.split(",")
    if len(values) != 4:
        raise ValueError(f"bbox must have 4 values (west, south, east, north), got {len(values)}")
    west, south, east, north = map(float, values)
    if not (-180 <= west < east <= 180 and -85.06 <= south < north <= 85.06):
        raise ValueError(
            f"bbox must have -180 <= west < east <= 180 and -85 <= south < north <= 85, got {text}"
        )
    return west, south, east, north


def expand_bounds(bounds: Bounds, margin_m: float) -> Bounds:
    """Widen EPSG:4326 `bounds` by at least `margin_m` on each side."""
    west, south, east, north = bounds
    lat_margin = math.degrees(margin_m / EARTH_RADIUS_M)
    lon_margin = lat_margin / math.cos(math.radians(max(abs(south), abs(north))))
    return west - lon_margin, south - lat_margin, east + lon_margin, north + lat_margin

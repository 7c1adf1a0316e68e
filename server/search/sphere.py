"""Spherical distance through unit vectors, which SQL can order by with arithmetic alone."""

import math

from common.geometry import EARTH_RADIUS_M


def compute_unit_vector(lon: float, lat: float) -> tuple[float, float, float]:
    lon_rad, lat_rad = math.radians(lon), math.radians(lat)
    return (
        math.cos(lat_rad) * math.cos(lon_rad),
        math.cos(lat_rad) * math.sin(lon_rad),
        math.sin(lat_rad),
    )


def convert_to_squared_chord(distance_m: float) -> float:
    angle_rad = min(distance_m / EARTH_RADIUS_M, math.pi)
    return (2 * math.sin(angle_rad / 2)) ** 2

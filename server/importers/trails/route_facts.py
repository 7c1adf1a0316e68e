"""Length, elevation profile and gain of a route."""

import numpy as np
from django.conf import settings
from shapely.geometry.base import BaseGeometry

from common.route_steps import measure_route
from importers.records import Facts
from places.route_metrics import compute_elevation_gain
from tiles.elevation import sample_elevations

PROFILE_SPACING_M = 50
MAX_PROFILE_POINT_COUNT = 2000


def compute_route_facts(geometry: BaseGeometry) -> Facts:
    """Gain and profile are unknown unless the elevation source covers the whole route."""
    vertices, distances_m = measure_route(geometry)
    length_m = float(distances_m[-1])
    facts: Facts = {"point": (vertices[0, 0], vertices[0, 1]), "length_m": round(length_m)}

    samples_m = np.linspace(0, length_m, max(round(length_m / PROFILE_SPACING_M), 1) + 1)
    elevations_m = sample_elevations(
        np.column_stack([np.interp(samples_m, distances_m, axis) for axis in vertices.T])
    )
    if not np.isnan(elevations_m).any():
        profile_samples_m = np.linspace(0, length_m, min(len(samples_m), MAX_PROFILE_POINT_COUNT))
        elevations_m = elevations_m.round(1)
        facts["profile"] = np.interp(profile_samples_m, samples_m, elevations_m).round(1).tolist()
        facts["gain_m"] = round(compute_elevation_gain(elevations_m), 1)
    return facts


def describe_route_methods(geometry_method: str) -> dict[str, str]:
    return {
        "geometry": geometry_method,
        "length_m": "Measured along the route",
        "gain_m": f"Calculated from the route and {settings.ELEVATION_SOURCE_NAME} elevation",
    }

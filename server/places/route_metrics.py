"""Gain, time and difficulty. The app and this module share test/route-metrics-vectors.json."""

import math

import numpy as np
from numpy.typing import ArrayLike, NDArray

from common.geometry import METERS_PER_FOOT, METERS_PER_MILE
from places.models import Difficulty

SMOOTHING_RADIUS = 2
REVERSAL_THRESHOLD_M = 3
MINUTES_PER_KM = 12
CLIMB_M_PER_MINUTE = 10
TIME_STEP_MINUTES = 5


def smooth_elevations(elevations_m: ArrayLike) -> NDArray[np.float64]:
    """Return the centered mean of 5 points; the window shrinks symmetrically at the ends."""
    values = np.asarray(elevations_m, dtype=np.float64)
    indexes = np.arange(len(values))
    radii = np.minimum(np.minimum(indexes, indexes[::-1]), SMOOTHING_RADIUS)
    sums = np.concatenate([[0], np.cumsum(values)])
    return np.asarray((sums[indexes + radii + 1] - sums[indexes - radii]) / (2 * radii + 1))


def compute_elevation_gain(elevations_m: ArrayLike) -> float:
    """Sum the climbs. A climb starts or ends once elevation reverses by REVERSAL_THRESHOLD_M."""
    gain_m = 0.0
    is_climbing = False
    extreme_m = math.inf
    for elevation_m in smooth_elevations(elevations_m).tolist():
        change_m = elevation_m - extreme_m
        if change_m >= (0 if is_climbing else REVERSAL_THRESHOLD_M):
            gain_m += change_m
            is_climbing, extreme_m = True, elevation_m
        elif -change_m >= (REVERSAL_THRESHOLD_M if is_climbing else 0):
            is_climbing, extreme_m = False, elevation_m
    return gain_m


def estimate_minutes(length_m: float, gain_m: float) -> int:
    """Return the walking time, rounded half up to TIME_STEP_MINUTES."""
    minutes = length_m / 1000 * MINUTES_PER_KM + gain_m / CLIMB_M_PER_MINUTE
    return math.floor(minutes / TIME_STEP_MINUTES + 0.5) * TIME_STEP_MINUTES


def rate_difficulty(length_m: float, gain_m: float) -> Difficulty:
    score = math.sqrt(2 * gain_m / METERS_PER_FOOT * length_m / METERS_PER_MILE)
    if score >= 150:
        return Difficulty.STRENUOUS
    if score >= 100 or length_m >= 16_000:
        return Difficulty.HARD
    if score >= 50 or length_m >= 8000:
        return Difficulty.MODERATE
    return Difficulty.EASY

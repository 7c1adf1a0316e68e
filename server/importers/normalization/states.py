"""Validates and repairs coordinates against state boundaries. Distances are in degrees."""

import math
from collections.abc import Sequence
from functools import cache
from itertools import compress
from pathlib import Path

import pyogrio.raw
import shapely
from shapely.geometry.base import BaseGeometry

from common.geometry import Bounds
from importers.records import RowError

# The boundaries are generalized to about a kilometer and omit small islands.
BORDER_TOLERANCE = 0.01
COAST_TOLERANCE = 0.35
REPAIR_TOLERANCE = 0.03
# A source often gives the state of the managing office, which can be across a border.
OFFICE_TOLERANCE = 1.0

STATE_CODES_BY_NAME = {
    "Alabama": "AL", "Alaska": "AK", "American Samoa": "AS", "Arizona": "AZ", "Arkansas": "AR",
    "California": "CA", "Colorado": "CO", "Commonwealth of the Northern Mariana Islands": "MP",
    "Connecticut": "CT", "Delaware": "DE", "District of Columbia": "DC", "Florida": "FL",
    "Georgia": "GA", "Guam": "GU", "Hawaii": "HI", "Idaho": "ID", "Illinois": "IL",
    "Indiana": "IN", "Iowa": "IA", "Kansas": "KS", "Kentucky": "KY", "Louisiana": "LA",
    "Maine": "ME", "Maryland": "MD", "Massachusetts": "MA", "Michigan": "MI", "Minnesota": "MN",
    "Mississippi": "MS", "Missouri": "MO", "Montana": "MT", "Nebraska": "NE", "Nevada": "NV",
    "New Hampshire": "NH", "New Jersey": "NJ", "New Mexico": "NM", "New York": "NY",
    "North Carolina": "NC", "North Dakota": "ND", "Ohio": "OH", "Oklahoma": "OK", "Oregon": "OR",
    "Pennsylvania": "PA", "Puerto Rico": "PR", "Rhode Island": "RI", "South Carolina": "SC",
    "South Dakota": "SD", "Tennessee": "TN", "Texas": "TX", "United States Virgin Islands": "VI",
    "Utah": "UT", "Vermont": "VT", "Virginia": "VA", "Washington": "WA", "West Virginia": "WV",
    "Wisconsin": "WI", "Wyoming": "WY",
}  # fmt: skip
STATE_CODES = sorted(STATE_CODES_BY_NAME.values())


@cache
def load_boundaries() -> dict[str, BaseGeometry]:
    path = Path(__file__).with_name("states.topojson")
    _, _, geometries, [names] = pyogrio.raw.read(path, layer="states", columns=["name"])
    boundaries = shapely.make_valid(shapely.from_wkb(geometries), method="structure")
    shapely.prepare(boundaries)
    return {STATE_CODES_BY_NAME[name]: boundaries[index] for index, name in enumerate(names)}


def parse_states(*texts: str) -> tuple[str, ...]:
    """Return the codes of those `texts` that are a state's code or name."""
    codes = (STATE_CODES_BY_NAME.get(text.strip().title(), text.strip().upper()) for text in texts)
    return tuple(dict.fromkeys(code for code in codes if code in STATE_CODES))


def get_state_bounds(state_code: str) -> Bounds:
    return load_boundaries()[state_code].envelope.buffer(COAST_TOLERANCE).bounds


def find_state(point: shapely.Point, claimed_states: tuple[str, ...]) -> str | None:
    """Return the state of `point`, or None if it is abroad or far from every claimed state."""
    if claimed_states and not find_nearest_state(point, claimed_states, OFFICE_TOLERANCE):
        return None
    return (
        find_nearest_state(point, claimed_states, BORDER_TOLERANCE)
        or find_nearest_state(point, STATE_CODES, 0)
        or find_nearest_state(point, claimed_states, COAST_TOLERANCE)
        or find_nearest_state(point, STATE_CODES, COAST_TOLERANCE)
    )


def find_nearest_state(
    point: shapely.Point, state_codes: Sequence[str], max_distance: float
) -> str | None:
    boundaries = load_boundaries()
    is_near = shapely.dwithin([boundaries[code] for code in state_codes], point, max_distance)
    nearby_codes = compress(state_codes, is_near)
    return min(nearby_codes, key=lambda code: boundaries[code].distance(point), default=None)


def validate_point(
    point: shapely.Point, claimed_states: tuple[str, ...]
) -> tuple[shapely.Point, str]:
    """Return `point` and its state. A repair is accepted only inside a claimed state."""
    x, y = point.x, point.y
    if not (x and y and math.isfinite(x) and math.isfinite(y)):
        raise RowError("no coordinates")
    if state_code := find_state(point, claimed_states):
        return point, state_code
    # Lost sign; swapped axes; both; swapped, with the longitude folded into a latitude's range.
    for repaired_point in map(shapely.Point, [(-x, y), (y, x), (-y, x), (-180 - y, x)]):
        if state_code := find_nearest_state(repaired_point, claimed_states, REPAIR_TOLERANCE):
            return repaired_point, state_code
    raise create_location_error(claimed_states)


def find_geometry_state(geometry: BaseGeometry, claimed_states: tuple[str, ...]) -> str:
    if state_code := find_state(geometry.representative_point(), claimed_states):
        return state_code
    raise create_location_error(claimed_states)


def create_location_error(claimed_states: tuple[str, ...]) -> RowError:
    return RowError("outside its state" if claimed_states else "outside the United States")

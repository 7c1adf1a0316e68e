"""Validates and repairs coordinates against state boundaries. Distances are in degrees."""

import math
from functools import cache
from pathlib import Path

import pyogrio.raw
import shapely
from shapely.geometry.base import BaseGeometry

from common.geometry import Bounds
from importers.records import RowError

# The boundaries are generalized to a few kilometers and omit small islands.
BORDER_TOLERANCE = 0.03
COAST_TOLERANCE = 0.35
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
    boundaries = load_boundaries()
    if state_code := find_confirming_state(point, claimed_states):
        return state_code
    if claimed_states and not find_confirming_state(point, claimed_states, OFFICE_TOLERANCE):
        return None
    codes, geometries = list(boundaries), list(boundaries.values())
    if (is_inside := shapely.intersects(geometries, point)).any():
        return codes[is_inside.argmax()]
    distances = shapely.distance(geometries, point)
    return codes[distances.argmin()] if distances.min() <= COAST_TOLERANCE else None


def find_confirming_state(
    point: shapely.Point, state_codes: tuple[str, ...], tolerance: float = BORDER_TOLERANCE
) -> str | None:
    boundaries = load_boundaries()
    nearby = [code for code in state_codes if shapely.dwithin(boundaries[code], point, tolerance)]
    return max(nearby, key=lambda code: boundaries[code].intersects(point), default=None)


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
        if state_code := find_confirming_state(repaired_point, claimed_states):
            return repaired_point, state_code
    raise create_location_error(claimed_states)


def find_geometry_state(geometry: BaseGeometry, claimed_states: tuple[str, ...]) -> str:
    if state_code := find_state(geometry.representative_point(), claimed_states):
        return state_code
    raise create_location_error(claimed_states)


def create_location_error(claimed_states: tuple[str, ...]) -> RowError:
    return RowError("outside its state" if claimed_states else "outside the United States")

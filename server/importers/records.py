"""The normalized items that a source hands to the pipeline."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, field
from typing import TypedDict, TypeVar

from shapely import Point
from shapely.geometry.base import BaseGeometry

from importers.models import LandmarkKind
from places.models import Amenity, AmenityStatus, PlaceKind

Row = TypeVar("Row")
Amenities = dict[Amenity, AmenityStatus | None]


class Photo(TypedDict):
    url: str
    title: str
    credit: str


class Alert(TypedDict):
    title: str
    description: str
    category: str
    url: str


class Site(TypedDict, total=False):
    """The columns of a Campsite."""

    recreation_gov_id: str
    site_code: str
    loop: str
    kind: str | None
    type_name: str
    is_group: bool
    hookups: list[str]
    absent_hookups: list[str]
    max_vehicle_ft: int | None
    max_people: int | None
    shade: str | None
    pets_allowed: bool | None
    water_available: bool | None
    accessible: bool | None
    photos: list[Photo]


class Facts(TypedDict, total=False):
    """Catalogue values by column name. None and "" are unknown, like an absent key."""

    name: str
    area_name: str
    description: str
    agency_name: str
    agency_url: str
    agency_phone: str
    point: tuple[float, float]
    photos: list[Photo] | None

    route_type: str
    is_route_calculated: bool
    is_paved: bool
    trailhead_name: str
    length_m: float
    gain_m: float | None
    profile: list[float] | None
    dogs_allowed: bool | None
    accessible: bool | None
    season_text: str

    type: str | None
    price_usd: float | None
    site_price_usd: float | None
    site_count: int | None
    booking_url: str
    recreation_gov_id: str
    max_vehicle_ft: int | None
    check_in_time: str
    check_out_time: str
    fee_text: str
    closure_text: str
    amenities: Amenities
    sites: list[Site] | None

    designation: str
    states: tuple[str, ...]
    area_acres: int | None
    hours_text: str
    alerts: list[Alert]


@dataclass
class PlaceRecord:
    external_id: str
    kind: PlaceKind
    geometry: BaseGeometry
    facts: Facts
    # How each derived fact was obtained, in the user's words.
    methods: dict[str, str] = field(default_factory=dict)
    # The record's page at its source, if that is not the `agency_url` fact.
    url: str = ""
    # The National Park Service unit that the place is, or lies in.
    park_code: str = ""
    # The states that the source names, against which a point is validated.
    claimed_states: tuple[str, ...] = ()
    state_code: str = ""


@dataclass
class Supplement:
    """Facts about a place that another source created."""

    place_id: str
    kind: PlaceKind
    facts: Facts
    url: str = ""


@dataclass
class LandmarkRecord:
    external_id: str
    kind: LandmarkKind
    name: str
    geometry: Point
    is_seasonal: bool | None = None
    claimed_states: tuple[str, ...] = ()
    state_code: str = ""


@dataclass
class MapLine:
    segment_ids: list[str]
    name: str
    geometry: BaseGeometry


@dataclass
class Rejection:
    external_id: str
    reason: str
    # A row that has turned unusable keeps its last good values.
    keeps_stored_row: bool = True


Item = PlaceRecord | Supplement | LandmarkRecord | MapLine | Rejection


class RowError(Exception):
    """One row is unusable. The message is the reason in the report."""


Parsed = TypeVar("Parsed")


def parse_rows(
    rows: Iterable[Row], parse_row: Callable[[Row], Parsed | None], get_id: Callable[[Row], str]
) -> Iterator[Parsed | Rejection]:
    """Apply `parse_row`, which returns None for an irrelevant row, and reject unusable rows."""
    for row in rows:
        try:
            if (parsed := parse_row(row)) is not None:
                yield parsed
        except RowError as error:
            yield Rejection(get_id(row), str(error))
        except KeyError as error:
            yield Rejection(get_id(row), f"missing field {error}")
        except (TypeError, ValueError) as error:
            yield Rejection(get_id(row), f"malformed value: {error}")

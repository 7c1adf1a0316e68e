from dataclasses import dataclass

import shapely
from shapely.geometry.base import BaseGeometry

from places.models import RouteType


@dataclass(frozen=True)
class Area:
    """The park or forest whose segments form one network."""

    key: str = ""
    name: str = ""
    agency_name: str = ""
    agency_url: str = ""
    park_code: str = ""


@dataclass(eq=False)
class Segment:
    """One open hiking row of a trail layer."""

    external_id: str
    name: str
    lines: list[shapely.LineString]
    area: Area
    # Other trails that share this segment.
    aliases: tuple[str, ...] = ()
    season_text: str = ""
    is_paved: bool = False
    dogs_allowed: bool | None = None
    accessible: bool | None = None
    # False for a neighbor's trail that the layer includes for context.
    is_managed: bool = True


@dataclass(frozen=True)
class Trailhead:
    name: str
    point: shapely.Point


@dataclass(frozen=True)
class Destination:
    name: str
    kind: str
    geometry: BaseGeometry


@dataclass
class Route:
    external_id: str
    name: str
    # The whole walk, including the return.
    line: shapely.LineString
    route_type: RouteType
    segments: list[Segment]
    trailhead_name: str = ""
    destination_name: str = ""

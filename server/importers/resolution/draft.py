from dataclasses import dataclass, field
from datetime import datetime
from typing import Any, NamedTuple

from shapely import Point
from shapely.geometry.base import BaseGeometry

AMENITY_PREFIX = "amenities."


class Provenance(NamedTuple):
    """The columns of a FactSource."""

    source_name: str
    source_url: str
    checked_at: datetime | None
    method: str = ""


@dataclass
class PlaceDraft:
    """A place under resolution. Facts are offered in order of precedence; the first one stays."""

    id: str
    kind: str
    geometry: BaseGeometry
    state_code: str
    park_code: str
    park_id: str | None = None
    values: dict[str, Any] = field(default_factory=dict)
    sources: dict[str, Provenance] = field(default_factory=dict)

    def offer_fact(self, name: str, value: Any, provenance: Provenance) -> None:
        if name not in self.values:
            self.values[name] = value
            self.sources[name] = provenance

    def get_point(self) -> Point:
        if position := self.values.get("point"):
            return Point(position)
        return self.geometry.representative_point()

"""The definition of a source and the parameters of one import."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass, field
from datetime import datetime
from pathlib import Path

import shapely
from django.contrib.gis.geos import Polygon
from django.db.models import Q, QuerySet
from django.utils import timezone
from shapely.geometry.base import BaseGeometry

from common.geometry import Bounds
from importers.normalization.states import get_state_bounds
from importers.records import Item
from places.models import Place, PlaceKind

# Facts of this priority yield to curated rules as well as to every agency dataset.
COMMUNITY_PRIORITY = 90
PUBLIC_DOMAIN = "Public domain"


class SourceError(Exception):
    """A source is unreadable, empty or truncated. Nothing has been written."""


class SourceNotConfiguredError(SourceError):
    """A source needs a setting that is empty."""


@dataclass(frozen=True)
class Attribution:
    name: str
    url: str
    license: str = PUBLIC_DOMAIN


@dataclass(frozen=True)
class Scope:
    """The part of the country that an import may change."""

    state_code: str = ""
    box: Bounds | None = None

    @property
    def bounds(self) -> Bounds | None:
        return self.box or (get_state_bounds(self.state_code) if self.state_code else None)

    def includes(self, geometry: BaseGeometry, state_code: str = "") -> bool:
        if self.state_code and state_code not in ("", self.state_code):
            return False
        return self.bounds is None or shapely.box(*self.bounds).intersects(geometry)

    def build_filter(self, prefix: str = "") -> Q:
        """Return `includes` as a filter on the `geometry` and `state_code` under `prefix`."""
        conditions: dict[str, object] = {}
        if self.state_code:
            conditions[f"{prefix}state_code__in"] = ["", self.state_code]
        if self.bounds:
            conditions[f"{prefix}geometry__intersects"] = Polygon.from_bbox(self.bounds)
        return Q(**conditions)

    def get_places(self, kind: PlaceKind) -> QuerySet[Place]:
        return Place.objects.filter(self.build_filter(), kind=kind, removed_at=None)


@dataclass(frozen=True)
class ImportContext:
    attribution: Attribution
    # Files to read in place of the official address.
    paths: tuple[Path, ...] = ()
    checked_at: datetime = field(default_factory=timezone.now)
    scope: Scope = field(default_factory=Scope)
    # Treat the input as complete, however many stored rows it omits.
    remove_missing: bool = False


@dataclass(frozen=True)
class Source:
    key: str
    attribution: Attribution
    supplies: str
    # The lowest value wins when sources disagree.
    priority: int
    read_items: Callable[[ImportContext], Iterable[Item]]
    # Skip trails that lie along the lines of a source with a lower priority value.
    fills_gaps_only: bool = False

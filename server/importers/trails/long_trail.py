"""Stitches the parts of a long trail into walking order."""

from collections.abc import Callable, Iterable, Iterator
from dataclasses import dataclass, replace

import numpy as np
import shapely

from importers.readers.features import Feature
from importers.records import Facts, Item, MapLine, PlaceRecord, Rejection, parse_rows
from importers.source import Attribution, ImportContext, Scope, Source, SourceError
from importers.trails.lines import split_line
from importers.trails.network import TrailNetwork
from importers.trails.route_facts import compute_route_facts, describe_route_methods
from places.models import PlaceKind, RouteType

# Below every agency's trail layer, so that the map draws a long trail only where they have none.
PRIORITY = 45
MAX_TERMINUS_OFFSET_M = 15_000


@dataclass(frozen=True)
class Terminus:
    name: str
    lon: float
    lat: float


@dataclass(frozen=True)
class LongTrail:
    key: str
    name: str
    area_name: str
    attribution: Attribution
    read_features: Callable[[ImportContext], Iterable[Feature]]
    agency_name: str
    agency_url: str
    start: Terminus
    # None for a loop.
    end: Terminus | None
    state_code: str = ""
    park_code: str = ""

    def create_source(self, index: int = 0) -> Source:
        """`index` decides which of two long trails is drawn where they share a tread."""
        supplies = f"The route of the {self.name}"
        return Source(self.key, self.attribution, supplies, PRIORITY + index, self.read_items)

    def read_items(self, context: ImportContext) -> Iterator[Item]:
        lines = []
        features = self.read_features(replace(context, scope=Scope()))
        for result in parse_rows(features, Feature.get_lines, lambda row: row.get("objectid")):
            if isinstance(result, Rejection):
                yield result
            else:
                lines += result
        if not lines:
            raise SourceError(f"the input has no lines of the {self.name}")

        route, starts_at_terminus = stitch_route(lines, self.start, self.end)
        facts: Facts = {
            "name": self.name,
            "area_name": self.area_name,
            "agency_name": self.agency_name,
            "agency_url": self.agency_url,
            "route_type": RouteType.ONE_WAY if self.end else RouteType.LOOP,
            "trailhead_name": self.start.name if starts_at_terminus else "",
        }
        yield PlaceRecord(
            external_id=self.key,
            kind=PlaceKind.LONG_TRAIL,
            geometry=route,
            facts=facts | compute_route_facts(route),
            methods=describe_route_methods("Joined from mapped sections"),
            url=context.attribution.url,
            park_code=self.park_code,
            state_code=self.state_code,
        )
        for index, stretch in enumerate(split_line(route)):
            yield MapLine([str(index)], self.name, stretch)


def stitch_route(
    lines: list[shapely.LineString], start: Terminus, end: Terminus | None
) -> tuple[shapely.MultiLineString, bool]:
    """Return the route, broken at each gap, and whether its line reaches `start`."""
    network = TrailNetwork(lines)
    network.bridge_gaps()
    start_node, start_offset_m = find_terminus(network, start)
    paths = network.compute_paths(start_node)
    if end:
        path = paths.trace_path(find_terminus(network, end)[0])
    else:
        outbound_path = paths.trace_path(paths.find_farthest_node())
        return_path = network.find_return_path(outbound_path)
        if np.isin(return_path, outbound_path).mean() > 0.5:
            raise SourceError(f"the lines do not form a loop from {start.name}")
        path = np.concatenate([outbound_path, return_path[1:]])
        # Loops are described clockwise.
        if shapely.LinearRing(network.positions[path]).is_ccw:
            path = path[::-1]
    parts = [network.build_line(part) for part in network.split_at_gaps(path)]
    return shapely.MultiLineString(parts), start_offset_m < 500


def find_terminus(network: TrailNetwork, terminus: Terminus) -> tuple[int, float]:
    node, offset_m = network.find_nearest_node(shapely.Point(terminus.lon, terminus.lat))
    if offset_m > MAX_TERMINUS_OFFSET_M:
        raise SourceError(f"the line is truncated {offset_m / 1000:.0f} km from {terminus.name}")
    return node, offset_m

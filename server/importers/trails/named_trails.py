"""Stitches the segments that share a name into walkable routes."""

import re
from collections import defaultdict
from collections.abc import Sequence
from itertools import chain

import numpy as np
import shapely
from django.utils.text import slugify
from scipy.spatial import KDTree

from common.route_steps import measure_route
from importers.normalization.text import build_match_key
from importers.trails.lines import Floats, LineIndex, convert_to_cartesian
from importers.trails.network import JOIN_TOLERANCE_M, Nodes
from importers.trails.segment_network import SegmentNetwork
from importers.trails.types import Route, Segment, Trailhead
from places.models import RouteType
from tiles.elevation import sample_elevations

MIN_LENGTH_M = 400
MAX_CONNECTOR_LENGTH_M = 300
MAX_TRAILHEAD_DISTANCE_M = 200
# A route that covers less of its piece than this is one strand of a mesh of paths.
MIN_PIECE_FRACTION = 0.4
MAX_LOOP_RETRACED_FRACTION = 0.5
# A park or forest holds only a part of these.
LONG_TRAIL_NAME_PATTERN = re.compile(
    r"Pacific Crest|John Muir Trail|^Appalachian|Continental Divide|^Colorado Trail"
)
GENERIC_NAME_PATTERN = re.compile(
    r"\b(access|bike path|campground|camping|connector|corral|driveway|footpath|parking|paved path|"
    r"picnic area|sidewalk|social|stock trail|walkway)\b|^(spur|trail|path|loop|[\W\d]+)$",
    re.I,
)


class TrailheadIndex:
    def __init__(self, trailheads: Sequence[Trailhead]) -> None:
        self.trailheads = trailheads
        coordinates = np.array([trailhead.point.coords[0] for trailhead in trailheads])
        self.tree = KDTree(convert_to_cartesian(coordinates.reshape(-1, 2)))

    def choose_start(self, network: SegmentNetwork, nodes: Nodes) -> tuple[int, str]:
        """Return the node nearest a trailhead with that trailhead's name, else the first node."""
        distances_m, indexes = self.tree.query(convert_to_cartesian(network.get_coordinates(nodes)))
        nearest = distances_m.argmin()
        if distances_m[nearest] > MAX_TRAILHEAD_DISTANCE_M:
            return nodes[0], ""
        return nodes[nearest], self.trailheads[indexes[nearest]].name


class ConnectorIndex:
    """Finds the rows that continue a trail under another name, such as its bridges."""

    def __init__(self, segments: Sequence[Segment]) -> None:
        self.segments = segments
        self.ends = {segment: get_end_positions(segment) for segment in segments}
        self.tree = KDTree(np.vstack(list(self.ends.values())))
        self.segments_by_alias = defaultdict(list)
        for segment in segments:
            for alias in filter(None, segment.aliases):
                self.segments_by_alias[build_match_key(alias)].append(segment)

    def add_connectors(self, named_segments: list[Segment]) -> list[Segment]:
        members = named_segments + self.segments_by_alias[build_match_key(named_segments[0].name)]
        member_ends = np.vstack([self.ends[segment] for segment in members])
        touched_ends = set(chain(*self.tree.query_ball_point(member_ends, JOIN_TOLERANCE_M)))
        # The ends of segment i are the points 2i and 2i + 1.
        spans = (
            self.segments[end // 2]
            for end in sorted(touched_ends)
            if end % 2 and end - 1 in touched_ends
        )
        connectors = (
            segment
            for segment in spans
            if measure_route(shapely.MultiLineString(segment.lines))[1][-1]
            <= MAX_CONNECTOR_LENGTH_M
        )
        return list(dict.fromkeys([*members, *connectors]))


def get_end_positions(segment: Segment) -> Floats:
    return convert_to_cartesian(shapely.get_coordinates(segment.lines)[[0, -1]])


def stitch_named_trail(segments: Sequence[Segment], trailheads: TrailheadIndex) -> list[Route]:
    """Return a route for each connected piece of `segments`, longest first."""
    name = segments[0].name
    if GENERIC_NAME_PATTERN.search(name):
        return []
    network = SegmentNetwork(segments)
    labels = network.label_components()
    pieces = (np.flatnonzero(labels == label) for label in np.unique(labels))
    routes = [route for nodes in pieces if (route := build_route(name, network, nodes, trailheads))]
    routes.sort(key=lambda route: -route.line.length)
    if len(routes) > 1:
        for number, route in enumerate(routes, start=1):
            route.name = f"{name} (section {number})"
    elif routes and LONG_TRAIL_NAME_PATTERN.search(name):
        routes[0].name = f"{name} (section)"
    return routes


def build_route(
    name: str, network: SegmentNetwork, nodes: Nodes, trailheads: TrailheadIndex
) -> Route | None:
    path = find_farthest_path(network, network.compute_paths(nodes[0]).find_farthest_node())
    if network.measure_path(path) < MIN_LENGTH_M / 2:
        return None
    start_m, end_m = sample_elevations(network.get_coordinates(path[[0, -1]]))
    if end_m < start_m:
        path = path[::-1]

    if (loop := close_loop(network, path)) is not None:
        route_type = RouteType.LOOP
        start_node, trailhead_name = trailheads.choose_start(network, loop)
        start_index = int((loop == start_node).argmax())
        path = np.r_[loop[start_index:-1], loop[: start_index + 1]]
    else:
        route_type = RouteType.ONE_WAY
        _, trailhead_name = trailheads.choose_start(network, path[:1])
        _, end_trailhead_name = trailheads.choose_start(network, path[-1:])
        if end_trailhead_name and not trailhead_name:
            path, trailhead_name = path[::-1], end_trailhead_name

    if network.measure_path(path) < MIN_LENGTH_M or len(path) < MIN_PIECE_FRACTION * len(nodes):
        return None
    line = network.build_line(path)
    # If a new survey moves this corner, importers.writing.matching keeps the place's id.
    external_id = f"{slugify(name)}/{line.bounds[0]:.3f},{line.bounds[1]:.3f}"
    return Route(external_id, name, line, route_type, network.get_segments(path), trailhead_name)


def find_farthest_path(network: SegmentNetwork, start_node: int) -> Nodes:
    paths = network.compute_paths(start_node)
    return paths.trace_path(paths.find_farthest_node())


def close_loop(network: SegmentNetwork, outbound_path: Nodes) -> Nodes | None:
    """Return the closed path, or None if the only way back mostly follows `outbound_path`."""
    return_path = network.find_return_path(outbound_path)
    outbound_index = LineIndex([network.build_line(outbound_path)])
    retraced_fraction = outbound_index.measure_coverage(network.build_line(return_path))
    if retraced_fraction > MAX_LOOP_RETRACED_FRACTION:
        return None
    return np.concatenate([outbound_path, return_path[1:]])

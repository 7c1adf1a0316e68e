"""Derives out-and-back hikes from trailheads to named destinations."""

import re
from collections import defaultdict
from collections.abc import Iterator, Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from django.utils.text import slugify

from importers.models import LandmarkKind
from importers.normalization.text import build_match_key
from importers.records import Rejection
from importers.trails.lines import cluster_by_distance
from importers.trails.network import NODE_SPACING_M, Nodes
from importers.trails.segment_network import SegmentNetwork
from importers.trails.types import Destination, Route, Trailhead
from places.models import RouteType
from tiles.elevation import sample_elevations

MAX_TRAILHEAD_OFFSET_M = 150
# A trail reaches a destination only if it comes this close, both across and vertically.
MAX_END_OFFSET_M = 100
MAX_END_OFFSET_WITHOUT_ELEVATION_M = 50
MAX_END_HEIGHT_DIFFERENCE_M = 25
MAX_SHORE_OFFSET_M = 50
# A waterfall is mapped on its face, so the trail to its top ends above the point.
MAX_WATERFALL_BRINK_HEIGHT_M = 120

MIN_ONE_WAY_M = 400
MAX_ONE_WAY_M = 25_000
MAX_ALTERNATIVE_ONE_WAY_M = 9000
MAX_HIKES_PER_DESTINATION = 2
MAX_SHARED_FRACTION = 0.5
SAME_DESTINATION_DISTANCE_M = 2000


@dataclass
class Approach:
    trailhead: Trailhead
    path: Nodes
    length_m: float


def derive_hikes(
    network: SegmentNetwork, trailheads: Sequence[Trailhead], destinations: Sequence[Destination]
) -> Iterator[Route | Rejection]:
    end_nodes: dict[Destination, Nodes] = {}
    for duplicates in group_duplicates(destinations):
        for destination in duplicates:
            if len(nodes := find_end_nodes(network, destination)):
                end_nodes[destination] = nodes
                break
        else:
            if len(network.find_nodes_near(duplicates[0].geometry, 3 * MAX_END_OFFSET_M)[0]):
                yield Rejection(duplicates[0].name, "no trail clearly reaches the destination")

    approaches: dict[Destination, list[Approach]] = defaultdict(list)
    start_nodes = []
    reached = list(end_nodes)
    destination_tree = shapely.STRtree([network.project_geometry(end.geometry) for end in reached])
    for trailhead in trailheads:
        start_node, offset_m = network.find_nearest_node(trailhead.point)
        if offset_m > MAX_TRAILHEAD_OFFSET_M:
            continue
        start_nodes.append(start_node)
        paths = network.compute_paths(start_node, MAX_ONE_WAY_M)
        start_point = network.project_geometry(trailhead.point)
        for index in destination_tree.query(start_point, "dwithin", MAX_ONE_WAY_M):
            destination = reached[index]
            nodes = end_nodes[destination]
            if np.isfinite((costs := paths.costs[nodes]).min()):
                path = paths.trace_path(nodes[costs.argmin()])
                approaches[destination].append(
                    Approach(trailhead, path, network.measure_path(path))
                )

    for destination, candidates in approaches.items():
        candidates.sort(key=lambda approach: (approach.length_m, approach.trailhead.name))
        for approach in select_approaches(candidates, start_nodes):
            yield build_hike(network, destination, approach, is_nearest=approach is candidates[0])


def group_duplicates(destinations: Sequence[Destination]) -> Iterator[list[Destination]]:
    """Group the entries that several sources or tiles hold for one feature."""
    by_name = defaultdict(list)
    for destination in destinations:
        by_name[build_match_key(destination.name)].append(destination)
    for namesakes in by_name.values():
        geometries = [destination.geometry for destination in namesakes]
        yield from cluster_by_distance(namesakes, geometries, SAME_DESTINATION_DISTANCE_M)


def find_end_nodes(network: SegmentNetwork, destination: Destination) -> Nodes:
    """Return the nodes at which a hiker has reached `destination`; none if that is doubtful."""
    if destination.kind == LandmarkKind.LAKE:
        return network.find_nodes_near(destination.geometry, MAX_SHORE_OFFSET_M)[0]
    nodes, offsets_m = network.find_nodes_near(destination.geometry, MAX_END_OFFSET_M)
    if not len(nodes):
        return nodes
    elevations_m = sample_elevations(
        np.vstack([shapely.get_coordinates(destination.geometry), network.get_coordinates(nodes)])
    )
    heights_m = elevations_m[1:] - elevations_m[0]
    is_waterfall = destination.kind == LandmarkKind.WATERFALL
    max_height_m = MAX_WATERFALL_BRINK_HEIGHT_M if is_waterfall else MAX_END_HEIGHT_DIFFERENCE_M
    is_reached = np.where(
        np.isnan(heights_m),
        offsets_m <= MAX_END_OFFSET_WITHOUT_ELEVATION_M,
        (heights_m >= -MAX_END_HEIGHT_DIFFERENCE_M) & (heights_m <= max_height_m),
    )
    nearest_offset_m = offsets_m[is_reached].min(initial=np.inf)
    return np.asarray(nodes[is_reached & (offsets_m <= nearest_offset_m + NODE_SPACING_M)])


def select_approaches(candidates: list[Approach], start_nodes: list[int]) -> list[Approach]:
    """Keep the shortest of the sorted `candidates`, and an alternative on different trails."""
    selected: list[Approach] = []
    for approach in candidates:
        is_alternative = approach is not candidates[0]
        if len(selected) == MAX_HIKES_PER_DESTINATION or (
            is_alternative and approach.length_m > MAX_ALTERNATIVE_ONE_WAY_M
        ):
            break
        # A walk past another trailhead is that trailhead's hike with a longer start.
        margin = len(approach.path) // 8
        passes_trailhead = np.isin(approach.path[margin:-margin], start_nodes).any()
        is_duplicate = any(
            np.isin(other.path, approach.path).mean() > MAX_SHARED_FRACTION for other in selected
        )
        if approach.length_m >= MIN_ONE_WAY_M and not (passes_trailhead or is_duplicate):
            selected.append(approach)
    return selected


def build_hike(
    network: SegmentNetwork, destination: Destination, approach: Approach, *, is_nearest: bool
) -> Route:
    outbound = shapely.get_coordinates(network.build_line(approach.path))
    start_name = re.sub(r"\s*\(.*\)", "", approach.trailhead.name)
    return Route(
        external_id=f"{slugify(destination.name)}/from/{slugify(approach.trailhead.name)}",
        name=destination.name if is_nearest else f"{destination.name} from {start_name}",
        line=shapely.LineString(np.vstack([outbound, outbound[-2::-1]])),
        route_type=RouteType.OUT_AND_BACK,
        segments=network.get_segments(approach.path),
        trailhead_name=approach.trailhead.name,
        destination_name=destination.name,
    )

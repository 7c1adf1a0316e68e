"""A routable graph over trail lines whose ends need not meet exactly."""

import math
from collections.abc import Sequence
from dataclasses import dataclass

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.sparse import csr_array
from scipy.sparse.csgraph import connected_components, dijkstra
from scipy.spatial import KDTree
from shapely.geometry.base import BaseGeometry

from importers.trails.lines import METERS_PER_DEGREE, Floats

Nodes = NDArray[np.int64]

# At 5 m, unjoined junctions in Yosemite turn an 8-mile hike into a 70-mile detour.
JOIN_TOLERANCE_M = 25
NODE_SPACING_M = 15
# Cost multipliers: a route prefers a mapped line to a join, and a join to a gap.
JOIN_COST_FACTOR = 4
GAP_COST_FACTOR = 5
RETRACE_COST_FACTOR = 1000
# scipy reads a zero weight as no edge.
MIN_EDGE_COST = 0.001


@dataclass
class ShortestPaths:
    """Costs from one node, in meters apart from the cost factors; infinite if unreachable."""

    costs: Floats
    predecessors: Nodes

    def trace_path(self, end_node: int) -> Nodes:
        path = [end_node]
        while (node := self.predecessors[path[-1]]) >= 0:
            path.append(node)
        return np.array(path[::-1])

    def find_farthest_node(self) -> int:
        return int(np.where(np.isfinite(self.costs), self.costs, -1).argmax())


class TrailNetwork:
    """Nodes lie at most NODE_SPACING_M apart along each line, on a local plane in meters."""

    def __init__(self, lines: Sequence[shapely.LineString]) -> None:
        _, south, _, north = shapely.total_bounds(lines)
        self.scale = METERS_PER_DEGREE * np.array([math.cos(math.radians((south + north) / 2)), 1])
        planar_lines = shapely.transform(lines, lambda coordinates: coordinates * self.scale)
        self.positions, self.line_indexes = shapely.get_coordinates(
            shapely.segmentize(planar_lines, NODE_SPACING_M), return_index=True
        )
        self.tree = KDTree(self.positions)

        is_line_edge = np.diff(self.line_indexes) == 0
        self.end_nodes = np.flatnonzero(~(np.r_[False, is_line_edge] & np.r_[is_line_edge, False]))
        self.edges = np.flatnonzero(is_line_edge)[:, None] + np.array([0, 1])
        self.costs = self.measure_edges(self.edges)
        self.add_edges(self.find_joins(planar_lines), JOIN_COST_FACTOR)

    def project_geometry(self, geometry: BaseGeometry) -> BaseGeometry:
        return shapely.transform(geometry, lambda coordinates: coordinates * self.scale)

    def get_coordinates(self, nodes: Nodes) -> Floats:
        return np.asarray(self.positions[nodes] / self.scale)

    def find_nearest_node(self, point: shapely.Point) -> tuple[int, float]:
        distance_m, node = self.tree.query(np.array([point.x, point.y]) * self.scale)
        return int(node), float(distance_m)

    def find_nodes_near(self, geometry: BaseGeometry, radius_m: float) -> tuple[Nodes, Floats]:
        """Return the nodes within `radius_m` of `geometry`, and their distances."""
        planar_geometry = self.project_geometry(geometry)
        corners = np.reshape(planar_geometry.bounds, (2, 2))
        search_radius_m = math.dist(*corners) / 2 + radius_m
        nearby = self.tree.query_ball_point(corners.mean(axis=0), search_radius_m)
        nodes = np.array(sorted(nearby), dtype=np.int64)
        distances_m = shapely.distance([planar_geometry], shapely.points(self.positions[nodes]))
        return nodes[distances_m <= radius_m], distances_m[distances_m <= radius_m]

    def label_components(self) -> Nodes:
        return np.asarray(connected_components(self.graph, directed=False)[1])

    def compute_paths(self, start_node: int, max_cost: float = math.inf) -> ShortestPaths:
        return ShortestPaths(
            *dijkstra(self.graph, indices=start_node, return_predecessors=True, limit=max_cost)
        )

    def find_return_path(self, outbound_path: Nodes) -> Nodes:
        """Return the way back that retraces as little of `outbound_path` as possible."""
        is_retraced = np.isin(self.edges, outbound_path).all(axis=1)
        graph = self.build_graph(self.costs * np.where(is_retraced, RETRACE_COST_FACTOR, 1))
        paths = ShortestPaths(*dijkstra(graph, indices=outbound_path[-1], return_predecessors=True))
        return paths.trace_path(outbound_path[0])

    def build_line(self, path: Nodes) -> shapely.LineString:
        """Return the EPSG:4326 line through `path`, without the interpolated nodes."""
        line = shapely.LineString(self.positions[path]).simplify(0.1, preserve_topology=False)
        return shapely.LineString((shapely.get_coordinates(line) / self.scale).round(6))

    def measure_path(self, path: Nodes) -> float:
        return float(self.measure_steps(path).sum())

    def measure_steps(self, path: Nodes) -> Floats:
        return self.measure_edges(np.column_stack([path[:-1], path[1:]]))

    def bridge_gaps(self) -> None:
        """Let routes jump between the nearest ends of every two disconnected pieces."""
        labels = self.label_components()[self.end_nodes]
        pieces = [self.end_nodes[labels == label] for label in np.unique(labels)]
        edges = set()
        for index, ends in enumerate(pieces):
            tree = KDTree(self.positions[ends])
            for other_ends in pieces[:index]:
                distances_m, nearest_indexes = tree.query(self.positions[other_ends])
                # Two links a pair, so that a loop in two pieces closes.
                for end_index in distances_m.argsort()[:2]:
                    edges.add((other_ends[end_index], ends[nearest_indexes[end_index]]))
        self.add_edges(edges, GAP_COST_FACTOR)

    def split_at_gaps(self, path: Nodes) -> list[Nodes]:
        gap_indexes = np.flatnonzero(self.measure_steps(path) > 2 * JOIN_TOLERANCE_M)
        return [part for part in np.split(path, gap_indexes + 1) if len(part) > 1]

    def find_joins(self, planar_lines: NDArray[np.object_]) -> set[tuple[int, int]]:
        """Link each line end and crossing to the nearest node of every line within tolerance."""
        first, second = shapely.STRtree(planar_lines).query(planar_lines, "crosses")
        crossings = shapely.intersection(
            planar_lines[first[first < second]], planar_lines[second[first < second]]
        )
        junctions = np.r_[self.end_nodes, self.tree.query(shapely.get_coordinates(crossings))[1]]
        neighborhoods = self.tree.query_ball_point(self.positions[junctions], JOIN_TOLERANCE_M)
        joins = set()
        for junction, neighborhood in zip(junctions, neighborhoods, strict=True):
            offsets = self.positions[neighborhood] - self.positions[junction]
            nodes = np.array(neighborhood)[np.hypot(*offsets.T).argsort(kind="stable")]
            for node in nodes[np.unique(self.line_indexes[nodes], return_index=True)[1]]:
                if self.line_indexes[node] != self.line_indexes[junction]:
                    joins.add((min(junction, node), max(junction, node)))
        line_ends = self.end_nodes.reshape(-1, 2)
        closed_line_ends = line_ends[self.measure_edges(line_ends) <= JOIN_TOLERANCE_M]
        return joins | {(start, end) for start, end in closed_line_ends if end - start > 1}

    def add_edges(self, node_pairs: set[tuple[int, int]], cost_factor: float) -> None:
        edges = np.array(sorted(node_pairs), dtype=np.int64).reshape(-1, 2)
        self.edges = np.vstack([self.edges, edges])
        self.costs = np.r_[self.costs, self.measure_edges(edges) * cost_factor]
        self.graph = self.build_graph(self.costs)

    def measure_edges(self, edges: Nodes) -> Floats:
        return np.asarray(np.hypot(*(self.positions[edges[:, 0]] - self.positions[edges[:, 1]]).T))

    def build_graph(self, costs: Floats) -> csr_array:
        starts, ends = np.vstack([self.edges, self.edges[:, ::-1]]).astype(np.int32).T
        weights = np.tile(costs + MIN_EDGE_COST, 2)
        return csr_array((weights, (starts, ends)), shape=(len(self.positions),) * 2)

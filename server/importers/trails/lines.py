"""Measurements of EPSG:4326 lines."""

import math
from collections.abc import Sequence
from typing import TypeVar

import numpy as np
import shapely
from numpy.typing import NDArray
from scipy.sparse import coo_array
from scipy.sparse.csgraph import connected_components
from scipy.spatial import KDTree
from shapely.geometry.base import BaseGeometry

from common.geometry import EARTH_RADIUS_M
from common.route_steps import measure_route

Member = TypeVar("Member")
Floats = NDArray[np.float64]

METERS_PER_DEGREE = EARTH_RADIUS_M * math.pi / 180
# Two surveys of one trail stay within this distance of each other.
OVERLAP_TOLERANCE_DEGREES = 35 / METERS_PER_DEGREE
MIN_UNCOVERED_VERTEX_COUNT = 4
LOCATOR_SPACING_DEGREES = 25 / METERS_PER_DEGREE


def convert_to_cartesian(coordinates: Floats) -> Floats:
    """Return Earth-centered positions in meters, in which short distances are Euclidean."""
    lon, lat = np.radians(coordinates).T
    unit_vectors = [np.cos(lat) * np.cos(lon), np.cos(lat) * np.sin(lon), np.sin(lat)]
    return np.asarray(EARTH_RADIUS_M * np.column_stack(unit_vectors))


def cluster_by_distance(
    members: Sequence[Member], geometries: Sequence[BaseGeometry], distance_m: float
) -> list[list[Member]]:
    """Group the `members` whose geometries form a chain with links of about `distance_m`."""
    if len(members) == 1:
        return [list(members)]
    pairs = shapely.STRtree(geometries).query(geometries, "dwithin", distance_m / METERS_PER_DEGREE)
    graph = coo_array((np.ones(pairs.shape[1]), tuple(pairs)), shape=(len(members),) * 2)
    cluster_count, labels = connected_components(graph, directed=False)
    clusters: list[list[Member]] = [[] for _ in range(cluster_count)]
    for member, label in zip(members, labels, strict=True):
        clusters[label].append(member)
    return clusters


class LineIndex:
    """Finds where another line runs along the indexed lines."""

    def __init__(self, lines: Sequence[BaseGeometry]) -> None:
        self.tree = shapely.STRtree(lines)
        shapely.prepare(self.tree.geometries)

    def measure_coverage(self, line: BaseGeometry) -> float:
        """Return the fraction of `line` that runs along the indexed lines."""
        points = shapely.line_interpolate_point([line], np.linspace(0, 1, 50), normalized=True)
        return float(self.test_coverage(points).mean())

    def remove_covered_parts(self, geometry: BaseGeometry) -> BaseGeometry:
        if not len(self.find_nearby_lines(geometry)):
            return geometry
        parts = []
        for line in shapely.get_parts(shapely.segmentize(geometry, OVERLAP_TOLERANCE_DEGREES)):
            coordinates = shapely.get_coordinates(line)
            is_covered = self.test_coverage(np.asarray(shapely.points(coordinates)))
            run_edges = np.flatnonzero(np.diff(np.concatenate([[True], is_covered, [True]])))
            for start, end in run_edges.reshape(-1, 2):
                if end - start >= min(MIN_UNCOVERED_VERTEX_COUNT, len(coordinates)):
                    parts.append(coordinates[max(start - 1, 0) : end + 1])
        return shapely.MultiLineString(parts).simplify(1e-7, preserve_topology=False)

    def test_coverage(self, points: NDArray[np.object_]) -> NDArray[np.bool_]:
        point_indexes, line_indexes = self.tree.query(self.build_search_boxes(points))
        is_near = shapely.dwithin(
            self.tree.geometries[line_indexes], points[point_indexes], OVERLAP_TOLERANCE_DEGREES
        )
        return np.isin(np.arange(len(points)), point_indexes[is_near])

    def find_nearby_lines(self, geometry: BaseGeometry) -> NDArray[np.int64]:
        return self.tree.query(self.build_search_boxes(np.array([geometry]))[0])

    @staticmethod
    def build_search_boxes(geometries: NDArray[np.object_]) -> NDArray[np.object_]:
        margins = np.array([-1, -1, 1, 1]) * OVERLAP_TOLERANCE_DEGREES
        return np.asarray(shapely.box(*(shapely.bounds(geometries) + margins).T))


class RouteLocator:
    """Projects points onto a route."""

    def __init__(self, route: BaseGeometry) -> None:
        vertices, self.distances_m = measure_route(route.segmentize(LOCATOR_SPACING_DEGREES))
        self.tree = KDTree(convert_to_cartesian(vertices))

    def locate_points(self, coordinates: Floats) -> tuple[Floats, Floats]:
        """Return the distance along the route and the distance from it, in meters."""
        offsets_m, indexes = self.tree.query(convert_to_cartesian(coordinates))
        return self.distances_m[indexes], offsets_m


def split_line(geometry: BaseGeometry, vertex_count: int = 1000) -> list[shapely.LineString]:
    """Cut a long line into stretches whose bounding boxes are small enough to index."""
    return [
        shapely.LineString(vertices[start_index : start_index + vertex_count + 1])
        for vertices in map(shapely.get_coordinates, shapely.get_parts(geometry))
        for start_index in range(0, len(vertices) - 1, vertex_count)
    ]

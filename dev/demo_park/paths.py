"""Lays trails as least-cost paths. Steep steps are costly, which produces switchbacks."""

import itertools
import math

import numpy as np
import shapely
from scipy.sparse import csr_array
from scipy.sparse.csgraph import dijkstra
from shapely.geometry.base import BaseGeometry

from dev.demo_park.grid import (
    CELL_SIZE_M,
    SIZE,
    Cells,
    find_cells,
    generate_noise,
    get_cell_centers,
    rasterize_geometry,
    smooth_line,
)
from dev.demo_park.water import Water
from importers.trails.lines import Floats
from importers.trails.network import ShortestPaths

COMFORTABLE_GRADE = 0.2
# Row and column offsets. The long steps give enough headings to climb across a steep slope.
STEPS = [step for step in itertools.product(range(-2, 3), repeat=2) if math.gcd(*step) == 1]
INITIAL_COST_LIMIT = 5000


class PathFinder:
    def __init__(self, elevations_m: Floats, water: Water, random: np.random.Generator) -> None:
        rivers = shapely.MultiLineString([river.positions for river in water.rivers])
        lakes = shapely.union_all([lake.shore for lake in water.lakes.values()])
        friction = (
            np.exp(0.55 * generate_noise(random, 200))
            + 3 * rasterize_geometry(rivers.buffer(35))
            + 500 * rasterize_geometry(lakes.buffer(15))
        ).ravel()
        elevations_m = elevations_m.ravel()

        starts = (
            np.arange(SIZE * SIZE, dtype=np.int32).reshape(SIZE, SIZE)[2:-2, 2:-2].reshape(-1, 1)
        )
        ends = starts + (np.array(STEPS) @ [SIZE, 1]).astype(np.int32)
        lengths_m = np.hypot(*np.array(STEPS).T) * CELL_SIZE_M
        grades = (elevations_m[ends] - elevations_m[starts]) / lengths_m
        grade_penalties = np.square(np.square(grades / COMFORTABLE_GRADE))
        costs = lengths_m * ((friction[starts] + friction[ends]) / 2 + grade_penalties / 3)
        rows = np.broadcast_to(starts, ends.shape)
        self.graph = csr_array((costs.ravel(), (rows.ravel(), ends.ravel())), (SIZE * SIZE,) * 2)

    def find_path(self, origin: BaseGeometry, target: BaseGeometry) -> shapely.LineString:
        """Return the cheapest line from anywhere on `origin` to anywhere on `target`."""
        origin_cells, target_cells = (
            np.unique(find_cells(geometry.segmentize(CELL_SIZE_M))) for geometry in (origin, target)
        )
        positions = get_cell_centers(self.search_cells(target_cells, origin_cells)[::-1])
        for index, geometry in ((0, origin), (-1, target)):
            positions[index] = shapely.shortest_line(
                geometry, shapely.Point(positions[index])
            ).coords[0]
        return smooth_line(positions)

    def search_cells(self, start_cells: Cells, end_cells: Cells) -> Cells:
        cost_limit = INITIAL_COST_LIMIT
        while True:
            costs, predecessors, _ = dijkstra(
                self.graph,
                indices=start_cells,
                min_only=True,
                return_predecessors=True,
                limit=cost_limit,
            )
            end_cell = end_cells[costs[end_cells].argmin()]
            if np.isfinite(costs[end_cell]):
                return ShortestPaths(costs, predecessors).trace_path(end_cell)
            cost_limit *= 2

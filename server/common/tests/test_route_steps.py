import pytest
import shapely

from common.route_steps import split_into_steps


def test_anchor_indexes_count_vertices_across_gap():
    route = shapely.MultiLineString([[(0, 0), (0, 0.01)], [(1, 0), (1, 0.01), (1, 0.02)]])

    steps = split_into_steps(route, [(0, 0), (3, 3000), (4, 4200)])

    assert steps.lengths_m == pytest.approx([1500, 1500, 1200])

import pytest
import shapely

from common.route_steps import measure_route
from importers.trails import simplification
from importers.trails.simplification import simplify_route

ZIGZAG = [(-119.5 + index % 2 * 0.0001, 37.7 + index * 0.0001) for index in range(101)]
STRAIGHT_LINE = [(-119.4, 37.8), (-119.4, 37.81)]
ROUTE = shapely.MultiLineString([ZIGZAG, STRAIGHT_LINE])


def test_short_route_is_unchanged():
    assert simplify_route(ROUTE) == (ROUTE, [])


def test_anchors_hold_distances_along_the_full_route(monkeypatch):
    monkeypatch.setattr(simplification, "MAX_VERTEX_COUNT", 4)
    monkeypatch.setattr(simplification, "VERTICES_PER_ANCHOR", 2)
    _, distances_m = measure_route(ROUTE)

    _, anchors = simplify_route(ROUTE)

    assert dict(anchors) == pytest.approx({0: 0, 2: distances_m[-2], 3: distances_m[-1]}, abs=1)

import math

import pytest

CIRCLE = [[math.cos(index / 100), math.sin(index / 100)] for index in range(600)]


def test_stores_polygon(owner):
    owner.create_map()
    geometry = {"type": "Polygon", "coordinates": [[[0, 0], [1, 0], [1, 1], [0, 0]]]}

    assert owner.create_feature(geometry=geometry).json()["record"]["geometry"] == geometry


@pytest.mark.parametrize(
    ("geometry_type", "coordinates"),
    [
        ("Point", [181, 0]),
        ("Point", ["NaN", 0]),
        ("Point", []),
        ("Point", None),
        ("Point", [None, 0]),
        ("Point", [10**400, 0]),
        ("Point", [{}, 0]),
        ("Point", [0, 0, 0]),
        ("LineString", [[0, 0], [1, 1]]),
        ("Polygon", []),
        ("Polygon", [[[0, 0], [1, 0], [1], [0, 0]]]),
        ("Polygon", [[[0, 0], [1, 1], [0, 0]]]),
        ("Polygon", [[[0, 0], [1, 1], [1, 0], [0, 1], [0, 0]]]),
        ("Polygon", [CIRCLE]),
    ],
)
def test_rejects_invalid_geometry(owner, geometry_type, coordinates):
    owner.create_map()

    response = owner.create_feature(geometry={"type": geometry_type, "coordinates": coordinates})

    assert list(response.json()["fieldErrors"]) == ["geometry"]


def test_rejects_feature_on_map_of_another_user(owner, other_user):
    owner.create_map()

    assert other_user.create_feature().json()["fieldErrors"] == {"mapId": "Its map was deleted."}

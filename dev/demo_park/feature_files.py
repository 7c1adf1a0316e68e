"""Writes the demo park's map features in the formats of the agencies' layers."""

import json
from pathlib import Path
from typing import Any

import shapely
from django.utils.text import slugify
from shapely.geometry import mapping
from shapely.geometry.base import BaseGeometry

from dev.demo_park import layout
from dev.demo_park.grid import convert_to_degrees, create_point
from dev.demo_park.landscape import Landscape

Features = list[tuple[BaseGeometry, dict[str, Any]]]

PERENNIAL_STREAM_CODE, INTERMITTENT_STREAM_CODE = 46006, 46003


def write_features(output_path: Path, features: Features) -> None:
    rows = [
        {
            "type": "Feature",
            "geometry": mapping(convert_to_degrees(geometry)),
            "properties": properties,
        }
        for geometry, properties in features
    ]
    output_path.write_text(json.dumps({"type": "FeatureCollection", "features": rows}))


def write_feature_files(landscape: Landscape, output_directory: Path) -> None:
    write_features(output_directory / "nps_trails.geojson", build_trails(landscape))
    write_features(output_directory / "nps_points.geojson", build_points(landscape))
    write_features(output_directory / "hydrography.geojson", build_streams(landscape))
    (output_directory / "demo_long_trail.geojson").write_text(
        shapely.to_geojson(landscape.long_trail)
    )


def build_trails(landscape: Landscape) -> Features:
    high_trail_names = {*layout.PASS_TRAILS, *(f"{name} Trail" for name in layout.PEAKS)}
    return [
        (
            line,
            {
                "GEOMETRYID": slugify(name),
                "TRLNAME": name,
                "TRLSTATUS": "Existing",
                "TRLUSE": "Hiker/Pedestrian",
                "SEASDESC": "Usually snow-free July to September"
                if name in high_trail_names
                else None,
                "UNITCODE": layout.PARK_CODE.upper(),
                "UNITNAME": layout.PARK_NAME,
            },
        )
        for name, line in landscape.trails.items()
    ]


def build_points(landscape: Landscape) -> Features:
    points = [
        *(
            (name, "Trailhead", create_point(position))
            for name, position in layout.TRAILHEADS.items()
        ),
        *((name, "Viewpoint", point) for name, point in landscape.viewpoints.items()),
        *((name, "Waterfall", point) for name, point in landscape.water.waterfalls.items()),
        *(
            (name, kind, create_point(position))
            for name, (kind, position) in layout.SERVICES.items()
        ),
    ]
    return [
        (point, {"GEOMETRYID": slugify(name), "POINAME": name, "POITYPE": kind})
        for name, kind, point in points
    ]


def build_streams(landscape: Landscape) -> Features:
    return [
        *(
            (
                shapely.LineString(river.positions),
                {"GNIS_Name": river.name, "FCode": PERENNIAL_STREAM_CODE},
            )
            for river in landscape.water.rivers
        ),
        *((line, {"FCode": INTERMITTENT_STREAM_CODE}) for line in landscape.terrain.streams),
    ]

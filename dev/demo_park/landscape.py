"""Generates everything in the demo park that has a shape."""

import itertools
from collections.abc import Iterable
from dataclasses import dataclass

import numpy as np
import shapely
from shapely.geometry.base import BaseGeometry

from dev.demo_park import layout
from dev.demo_park.grid import SIZE, convert_to_degrees, create_point, get_cell_centers, smooth_line
from dev.demo_park.paths import PathFinder
from dev.demo_park.terrain import Terrain, generate_terrain
from dev.demo_park.water import Water, generate_water
from importers.trails.network import TrailNetwork

PEAK_SEARCH_RADIUS_M = 1100
VIEWPOINT_SEARCH_RADIUS_M = 150
SHORE_SETBACK_M = 30


@dataclass
class Landscape:
    water: Water
    terrain: Terrain
    peaks: dict[str, shapely.Point]
    viewpoints: dict[str, shapely.Point]
    trails: dict[str, shapely.LineString]
    # The only geometry that is in degrees.
    long_trail: shapely.LineString


def generate_landscape() -> Landscape:
    random = np.random.default_rng(layout.RANDOM_SEED)
    water = generate_water(random)
    terrain = generate_terrain(water, random)
    peaks = find_high_points(terrain, layout.PEAKS, PEAK_SEARCH_RADIUS_M)
    viewpoints = find_high_points(terrain, layout.VIEWPOINTS, VIEWPOINT_SEARCH_RADIUS_M)
    trailheads = {name: create_point(position) for name, position in layout.TRAILHEADS.items()}
    shores = {
        name: lake.shore.buffer(SHORE_SETBACK_M).boundary for name, lake in water.lakes.items()
    }
    targets: dict[str, BaseGeometry] = {**peaks, **viewpoints, **water.waterfalls, **shores}

    finder = PathFinder(terrain.elevations_m, water, random)
    lake_loop = water.lakes["Larkspur Lake"].shore.buffer(120).buffer(-85).boundary
    trails = {
        "Larkspur Lake Loop": shapely.LineString(lake_loop.coords),
        "Larkspur Lake Trail": finder.find_path(trailheads["Larkspur Meadow Trailhead"], lake_loop),
        "Meadow Boardwalk Loop": smooth_line(np.array(layout.BOARDWALK_COURSE) * 1000, 3),
    }

    def add_branches(destination_names: Iterable[str]) -> None:
        for name in destination_names:
            network = shapely.GeometryCollection([*trailheads.values(), *trails.values()])
            trails[f"{name} Trail"] = finder.find_path(network, targets[name])

    add_branches(layout.TRAIL_DESTINATIONS)
    for name, (start_name, position, end_name) in layout.PASS_TRAILS.items():
        ascent, descent = (
            finder.find_path(trails[f"{lake_name} Trail"], create_point(position))
            for lake_name in (start_name, end_name)
        )
        trails[name] = shapely.LineString([*ascent.coords, *descent.reverse().coords])
    add_branches(layout.PEAKS)
    stops = trailheads | {
        name: trails[name].interpolate(0.5, normalized=True) for name in layout.PASS_TRAILS
    }
    long_trail = route_long_trail(trails, [stops[name] for name in layout.LONG_TRAIL_STOPS])
    return Landscape(water, terrain, peaks, viewpoints, trails, long_trail)


def find_high_points(
    terrain: Terrain, positions: dict[str, layout.Position], radius_m: float
) -> dict[str, shapely.Point]:
    centers = get_cell_centers(np.arange(SIZE * SIZE))
    points = {}
    for name, position in positions.items():
        is_near = np.hypot(*(centers - np.array(position) * 1000).T) <= radius_m
        points[name] = shapely.Point(centers[(terrain.elevations_m.ravel() * is_near).argmax()])
    return points


def route_long_trail(
    trails: dict[str, shapely.LineString], stops: list[shapely.Point]
) -> shapely.LineString:
    network = TrailNetwork([convert_to_degrees(line) for line in trails.values()])
    nodes = [network.find_nearest_node(convert_to_degrees(stop))[0] for stop in stops]
    legs = [
        network.compute_paths(start).trace_path(end) for start, end in itertools.pairwise(nodes)
    ]
    return network.build_line(np.concatenate(legs))

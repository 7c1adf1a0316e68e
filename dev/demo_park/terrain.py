"""Mountains in balance with their drainage: slope falls as the area that drains through grows."""

import itertools
from dataclasses import dataclass

import numpy as np
import shapely
from scipy import ndimage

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
from dev.demo_park.layout import PEAKS, VALLEYS
from dev.demo_park.water import Water
from importers.trails.lines import Floats

EROSION_PASS_COUNT = 11
# Doubling the step this often covers the longest flow path.
DOUBLING_COUNT = 8
MIN_SLOPE = 0.03
CONCAVITY = 0.36
HILLSLOPE_CELL_COUNT = 14
MIN_STREAM_CELL_COUNT = 260
DETAIL_FACTOR = 2
NEIGHBOR_STEPS = np.array([step for step in itertools.product((-1, 0, 1), repeat=2) if any(step)])


@dataclass
class Terrain:
    elevations_m: Floats
    # DETAIL_FACTOR times the resolution of `elevations_m`.
    detailed_elevations_m: Floats
    streams: list[shapely.LineString]


def generate_terrain(water: Water, random: np.random.Generator) -> Terrain:
    base_levels_m, floor_widths_m = rasterize_water(water)
    is_land = np.isnan(base_levels_m)
    distances_m, nearest = ndimage.distance_transform_edt(is_land, CELL_SIZE_M, return_indices=True)
    floor_widths_m = ndimage.gaussian_filter(floor_widths_m[tuple(nearest)], 6)
    steepness = compute_steepness(distances_m, floor_widths_m, random)

    relief_m = generate_initial_relief(distances_m, is_land, random)
    for _ in range(EROSION_PASS_COUNT):
        receivers, steps_m = route_flow(relief_m, is_land, random)
        cell_counts = accumulate_flow(receivers)
        slopes = steepness.ravel() * (1 + cell_counts / HILLSLOPE_CELL_COUNT) ** -CONCAVITY
        relief_m = integrate_rises(receivers, (MIN_SLOPE + slopes) * steps_m)

    is_stream = (cell_counts >= MIN_STREAM_CELL_COUNT) & is_land.ravel()
    elevations_m = blend_base_levels(base_levels_m[tuple(nearest)], distances_m)
    elevations_m += ndimage.gaussian_filter(relief_m, 0.8)
    detailed_elevations_m = add_detail(elevations_m, steepness, water, random)
    return Terrain(
        elevations_m, detailed_elevations_m, trace_streams(receivers, np.flatnonzero(is_stream))
    )


def rasterize_water(water: Water) -> tuple[Floats, Floats]:
    levels_m, floor_widths_m = np.full((SIZE, SIZE), np.nan), np.full((SIZE, SIZE), 260.0)
    for river, valley in zip(water.rivers[::-1], VALLEYS[::-1], strict=True):
        cells = find_cells(shapely.LineString(river.positions))
        levels_m.flat[cells], floor_widths_m.flat[cells] = river.elevations_m, valley.floor_width_m
    for lake in water.lakes.values():
        levels_m[rasterize_geometry(lake.shore)] = lake.elevation_m
    return levels_m, floor_widths_m


def compute_steepness(
    distances_m: Floats, floor_widths_m: Floats, random: np.random.Generator
) -> Floats:
    """Flat valley floors, steep walls with bands of harder rock, and steepest under the peaks."""
    wall_fraction = np.clip(
        distances_m / floor_widths_m - 0.4 + 0.15 * generate_noise(random, 500), 0, 1
    )
    hardness = 0.14 * generate_noise(random, 1600) + 0.16 * generate_noise(random, 350)
    centers_km = get_cell_centers(np.arange(SIZE * SIZE)).reshape(SIZE, SIZE, 2) / 1000
    for position in PEAKS.values():
        hardness += 0.3 * np.exp(-((centers_km - position) ** 2).sum(axis=2))
    upland_factor = np.interp(distances_m, [1300, 3500], [1, 0.4])
    return np.asarray(0.02 + 0.66 * wall_fraction**1.5 * np.exp(hardness) * upland_factor)


def generate_initial_relief(
    distances_m: Floats, is_land: np.ndarray, random: np.random.Generator
) -> Floats:
    """Return a surface without pits whose channels wind around patches of hard rock."""
    slopes = np.exp(0.9 * generate_noise(random, 500) + 0.6 * generate_noise(random, 1400)).ravel()
    relief_m = distances_m
    for _ in range(EROSION_PASS_COUNT):
        receivers, steps_m = route_flow(relief_m, is_land, random)
        relief_m = integrate_rises(receivers, slopes * steps_m)
    return relief_m


def route_flow(
    elevations_m: Floats, is_land: np.ndarray, random: np.random.Generator
) -> tuple[Cells, Floats]:
    """Return each cell's downhill neighbor and its distance. Chance hides the grid's axes."""
    padded = np.pad(elevations_m, 1, constant_values=np.inf)
    lengths_m = np.hypot(*NEIGHBOR_STEPS.T) * CELL_SIZE_M
    slopes = np.stack(
        [
            (elevations_m - padded[1 + row : 1 + row + SIZE, 1 + column : 1 + column + SIZE])
            / length_m
            for (row, column), length_m in zip(NEIGHBOR_STEPS, lengths_m, strict=True)
        ]
    )
    directions = (slopes * random.uniform(0.35, 1, slopes.shape)).argmax(axis=0)
    offsets = (NEIGHBOR_STEPS @ [SIZE, 1])[directions] * is_land
    return np.arange(SIZE * SIZE) + offsets.ravel(), (lengths_m[directions] * is_land).ravel()


def accumulate_flow(receivers: Cells) -> Floats:
    """Return how many cells drain through each land cell."""
    cell_counts = np.ones(len(receivers))
    for _ in range(DOUBLING_COUNT):
        cell_counts += np.bincount(receivers, cell_counts, len(receivers))
        receivers = receivers[receivers]
    return cell_counts


def integrate_rises(receivers: Cells, rises_m: Floats) -> Floats:
    """Return each cell's height above the water that it drains to."""
    for _ in range(DOUBLING_COUNT):
        rises_m = rises_m + rises_m[receivers]
        receivers = receivers[receivers]
    return rises_m.reshape(SIZE, SIZE)


def blend_base_levels(nearest_levels_m: Floats, distances_m: Floats) -> Floats:
    """Follow the water's level beside it, and smooth the steps between neighboring valleys."""
    near_m, far_m = (ndimage.gaussian_filter(nearest_levels_m, sigma) for sigma in (1.5, 12))
    return np.asarray(near_m + (far_m - near_m) * np.clip(distances_m / 700, 0, 1))


def add_detail(
    elevations_m: Floats, steepness: Floats, water: Water, random: np.random.Generator
) -> Floats:
    size = SIZE * DETAIL_FACTOR
    detailed_m, roughness = (
        ndimage.zoom(grid, DETAIL_FACTOR, order=order, mode="nearest", grid_mode=True)
        for grid, order in ((elevations_m, 3), (steepness, 1))
    )
    detailed_m += roughness * 7 * (0.8 - np.abs(generate_noise(random, 130, size)))
    for lake in water.lakes.values():
        detailed_m[rasterize_geometry(lake.shore, size)] = lake.elevation_m
    return np.asarray(detailed_m)


def trace_streams(receivers: Cells, cells: Cells) -> list[shapely.LineString]:
    steps = np.stack([get_cell_centers(cells), get_cell_centers(receivers[cells])], axis=1)
    reaches = shapely.get_parts(
        shapely.line_merge(shapely.MultiLineString(list(steps)), directed=True)
    )
    return [smooth_line(shapely.get_coordinates(reach.simplify(25))) for reach in reaches]

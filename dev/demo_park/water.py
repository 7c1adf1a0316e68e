"""Rivers, lakes and waterfalls. Their elevations are the base level that the terrain erodes to."""

from dataclasses import dataclass, field

import numpy as np
import shapely
from scipy.ndimage import gaussian_filter1d

from dev.demo_park.grid import create_point, smooth_line
from dev.demo_park.layout import VALLEYS, Position, Valley
from importers.trails.lines import Floats

OUTLET_ELEVATION_M = 2150
VERTEX_SPACING_M = 25
# Length in vertices and amplitude in meters.
MEANDER_SCALES = ((20, 110), (3, 20))
WATERFALL_HEIGHT_M = 45
LAKE_ELONGATION = 1.45


@dataclass
class River:
    name: str
    positions: Floats
    elevations_m: Floats

    def find_nearest_index(self, position_km: Position) -> int:
        return int(
            shapely.distance(shapely.points(self.positions), create_point(position_km)).argmin()
        )


@dataclass
class Lake:
    shore: shapely.Polygon
    elevation_m: float


@dataclass
class Water:
    rivers: list[River] = field(default_factory=list)
    lakes: dict[str, Lake] = field(default_factory=dict)
    waterfalls: dict[str, shapely.Point] = field(default_factory=dict)


def generate_water(random: np.random.Generator) -> Water:
    water = Water()
    for valley in VALLEYS:
        add_valley(water, valley, random)
    return water


def add_valley(water: Water, valley: Valley, random: np.random.Generator) -> None:
    course = np.array(valley.course) * 1000.0
    mouth_elevation_m = OUTLET_ELEVATION_M
    if water.rivers:
        main_river = water.rivers[0]
        index = main_river.find_nearest_index(valley.course[0])
        course[0], mouth_elevation_m = main_river.positions[index], main_river.elevations_m[index]
    positions = generate_meanders(course, random)
    river = River(valley.stream_name, positions, np.zeros(len(positions)))
    shores = {
        name: generate_shore(positions, river.find_nearest_index(center), radius_m, random)
        for name, (center, radius_m) in valley.lakes.items()
    }

    # The bed steepens toward the head, is level through lakes and steps up at waterfalls.
    rises_m = np.linspace(0.3, 1, len(positions)) ** 2.5
    for shore in shores.values():
        rises_m[shapely.dwithin(shore, shapely.points(positions), 60)] = 0
    rises_m *= valley.rise_m / rises_m.sum()
    for name, position in valley.waterfalls.items():
        index = river.find_nearest_index(position)
        rises_m[index + 3 : index + 6] += WATERFALL_HEIGHT_M / 3
        water.waterfalls[name] = shapely.Point(positions[index])
    river.elevations_m = mouth_elevation_m + np.cumsum(rises_m)

    water.rivers.append(river)
    for name, (center, _) in valley.lakes.items():
        water.lakes[name] = Lake(shores[name], river.elevations_m[river.find_nearest_index(center)])


def generate_meanders(course: Floats, random: np.random.Generator) -> Floats:
    line = smooth_line(course, 3)
    distances_m = np.arange(0, line.length, VERTEX_SPACING_M)
    positions = shapely.get_coordinates(shapely.line_interpolate_point(line, distances_m))
    for sigma, amplitude_m in MEANDER_SCALES:
        offsets = gaussian_filter1d(random.normal(size=positions.shape), sigma, axis=0)
        positions += (
            offsets / offsets.std() * amplitude_m * np.minimum(distances_m / 400, 1)[:, None]
        )
    return positions


def generate_shore(
    positions: Floats, center_index: int, radius_m: float, random: np.random.Generator
) -> shapely.Polygon:
    """Return an irregular outline, elongated along the river."""
    angles = np.linspace(0, 2 * np.pi, 90, endpoint=False)
    waves = [np.sin(order * angles + random.uniform(0, 7)) * 0.26 / order for order in range(2, 9)]
    radii_m = radius_m * (1 + np.sum(waves, axis=0) * 0.75)
    along = positions[center_index + 15] - positions[center_index - 15]
    along /= np.hypot(*along)
    offsets = np.outer(np.cos(angles), along * LAKE_ELONGATION) + np.outer(
        np.sin(angles), [-along[1], along[0]]
    )
    return shapely.Polygon(positions[center_index] + offsets * radii_m[:, None])

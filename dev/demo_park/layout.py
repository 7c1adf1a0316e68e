"""The fictional Larkspur Basin. Positions are kilometers east and north of the park's center."""

from dataclasses import dataclass, field

Position = tuple[float, float]

CENTER_LON, CENTER_LAT = -109.6, 43.05
RANDOM_SEED = 11
PARK_NAME = "Larkspur Basin Park"
PARK_CODE = "demo"
CREDIT = "Demo data"
WEBSITE_URL = "https://demo.tarnway.example"


@dataclass(frozen=True)
class Valley:
    stream_name: str
    # From the mouth to the head.
    course: list[Position]
    rise_m: float
    floor_width_m: float = 220
    # Center and radius in meters, by name.
    lakes: dict[str, tuple[Position, float]] = field(default_factory=dict)
    waterfalls: dict[str, Position] = field(default_factory=dict)


# fmt: off
VALLEYS = [
    Valley(
        "Larkspur River",
        [(-12, -6), (-8.5, -5), (-5.5, -3.5), (-2.5, -1.7), (0, -0.4), (1.5, 1.0), (3.6, 3.2),
         (6, 6), (9, 9.5)],
        rise_m=620, floor_width_m=620,
        lakes={"Larkspur Lake": ((1.5, 1.0), 400), "Otter Lake": ((-6.8, -4.15), 300)},
    ),
    Valley(
        "Heron Creek", [(-0.7, -0.7), (-1.0, 1.4), (-1.6, 3.6), (-1.2, 6.2), (-2, 8.5)], 760,
        lakes={"Heron Lake": ((-1.0, 1.5), 270), "Sapphire Lake": ((-1.3, 5.8), 330)},
        waterfalls={"Veil Falls": (-1.5, 3.3)},
    ),
    Valley(
        "Marmot Creek", [(0.4, -0.1), (1.6, -1.8), (2.2, -4.2), (4, -6.5), (5, -9)], 820,
        lakes={"Marmot Lake": ((2.2, -4.0), 300), "Frost Lake": ((4.4, -7.5), 260)},
        waterfalls={"Thunder Falls": (1.6, -2.0)},
    ),
    Valley(
        "Aspen Creek", [(-4.5, -2.9), (-5.2, 0), (-6.4, 2.8), (-6.5, 6.5)], 700,
        lakes={"Aspen Lake": ((-5.0, -0.9), 260), "Hidden Lake": ((-6.45, 4.5), 240)},
    ),
    Valley(
        "Granite Creek", [(3.6, 3.2), (6, 1.8), (8, -0.5), (9.5, -3.5)], 600,
        lakes={"Cirque Lake": ((8, -0.5), 320)}, waterfalls={"Lace Falls": (5.4, 2.1)},
    ),
    Valley(
        "Elk Creek", [(-2.5, -1.7), (-2.4, -4.4), (-1.6, -7), (-2, -10)], 680,
        lakes={"Moonrise Lake": ((-1.7, -6.7), 300)}, waterfalls={"Elk Falls": (-2.4, -4)},
    ),
    Valley(
        "Ptarmigan Creek", [(2.8, 2.4), (2.4, 5), (3, 9)], 620,
        lakes={"Ptarmigan Lake": ((2.7, 7), 250)},
    ),
    Valley("Willow Creek", [(-8.5, -5), (-7, -7.5), (-6.5, -10.5)], 520),
    Valley("Sage Creek", [(-10, -5.4), (-9.6, -1), (-10.5, 4), (-9, 9.5)], 800),
    Valley("Bighorn Creek", [(6, 6), (8.5, 5), (10.8, 3.5)], 380),
]

# Each peak is the highest ground near its position.
PEAKS = {
    "Mount Larkspur": (0.6, 4.2), "Sentry Peak": (4.4, -1.6), "Kestrel Peak": (-0.3, -3.6),
    "Anvil Mountain": (-3.6, 2.8), "Sawback Peak": (6.6, -4.4), "Mount Juniper": (-4.8, -6.6),
    "Storm Peak": (-4.2, 7.2),
}
VIEWPOINTS = {
    "Sunrise Point": (0.2, 1.5), "Eagle Overlook": (-0.6, -1.9), "Basin Vista": (2.7, 0.1),
}
TRAILHEADS = {
    "Larkspur Meadow Trailhead": (0.0, 0.0), "Aspen Creek Trailhead": (-5.0, -2.8),
    "Elk Creek Trailhead": (-2.3, -1.25), "Granite Creek Trailhead": (3.7, 2.8),
}
ROAD_NAME = "Basin Road"
ROAD_COURSE = [
    (-11.9, -5.6), (-8.6, -4.6), (-6.9, -3.6), (-5.0, -2.85), (-2.3, -1.3), (0, -0.05), (1.2, 0.0),
    (2.3, 1.1), (3.7, 2.75),
]
TOWNS = {"Larkspur Village": (-1.3, -0.65), "Sage Junction": (-9.0, -4.7)}

# Each trail leaves the existing network at its cheapest point, so order matters.
TRAIL_DESTINATIONS = [
    "Heron Lake", "Veil Falls", "Sapphire Lake", "Thunder Falls", "Marmot Lake", "Frost Lake",
    "Aspen Lake", "Hidden Lake", "Otter Lake", "Elk Falls", "Moonrise Lake", "Lace Falls",
    "Cirque Lake", "Ptarmigan Lake", *VIEWPOINTS,
]
# Each links the trails to two lakes, over a pass.
PASS_TRAILS = {
    "Storm Pass Trail": ("Hidden Lake", (-3.8, 5.0), "Sapphire Lake"),
    "Ptarmigan Pass Trail": ("Sapphire Lake", (0.7, 6.3), "Ptarmigan Lake"),
    "Sawback Pass Trail": ("Cirque Lake", (5.3, -2.9), "Frost Lake"),
    "Moonrise Pass Trail": ("Frost Lake", (0.9, -6.8), "Moonrise Lake"),
}
BOARDWALK_COURSE = [
    (0, 0), (-0.2, -0.05), (-0.5, -0.15), (-0.55, -0.4), (-0.3, -0.42), (0.05, -0.2), (0, 0),
]
LONG_TRAIL_NAME = "Larkspur Highline Trail"
LONG_TRAIL_STOPS = [
    "Aspen Creek Trailhead", "Storm Pass Trail", "Ptarmigan Pass Trail", "Sawback Pass Trail",
    "Moonrise Pass Trail", "Elk Creek Trailhead",
]
# By the point type of the National Park Service layer.
SERVICES = {
    "Granite Creek Ranger Station": ("Ranger Station", (3.5, 2.5)),
    "Frost Lake Patrol Cabin": ("Ranger Station", (4.1, -6.8)),
    "Granite Creek Camp Store": ("Store", (3.3, 2.3)),
    "Larkspur Village Store": ("Store", (-1.3, -0.6)),
    "Larkspur Village Post Office": ("Post Office", (-1.4, -0.7)),
    "Elk Creek Water Tap": ("Drinking Water", (-2.32, -1.22)),
}
# fmt: on

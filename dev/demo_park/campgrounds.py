"""The demo park's campgrounds."""

from dataclasses import dataclass

from dev.demo_park.layout import WEBSITE_URL, Position


@dataclass(frozen=True)
class DemoCampground:
    name: str
    position: Position
    site_count: int
    price_usd: int
    description: str
    # Empty for a campground that takes no reservations.
    facility_id: str = ""
    has_hookups: bool = False

    @property
    def booking_url(self) -> str:
        return f"{WEBSITE_URL}/camping/campgrounds/{self.facility_id}" if self.facility_id else ""


# fmt: off
CAMPGROUNDS = [
    DemoCampground(
        "Larkspur Meadow Campground", (-0.55, -0.95), 36, 28,
        "Three loops among lodgepole pines beside the Larkspur River, a short walk from the "
        "village and the main trailhead.",
        facility_id="900001", has_hookups=True,
    ),
    DemoCampground(
        "Lakeshore Campground", (2.35, 1.35), 18, 24,
        "Quiet sites at the head of Larkspur Lake, with a gravel beach and a view of Sentry Peak.",
        facility_id="900002",
    ),
    DemoCampground(
        "Aspen Creek Campground", (-5.35, -2.9), 12, 14,
        "A small campground in an aspen grove. It often fills by noon on summer weekends.",
    ),
    DemoCampground(
        "Granite Creek Campground", (3.95, 3.2), 9, 12,
        "Tent sites at the end of Basin Road, near the trails to Lace Falls and Cirque Lake.",
    ),
]
# fmt: on
# Position and operational status, by inventory label.
DISPERSED_SITES = {
    "WILLOW FLAT": ((-7.7, -4.9), "OPEN"),
    "RD 412 SITE 3": ((-6.2, -3.2), "OPEN"),
    "SAGE CREEK BENCH": ((-8.1, -4.3), "CLOSED FOR SEASON"),
}

"""Writes the demo park's descriptions as responses of the NPS Data API."""

import json
from pathlib import Path

from django.utils.text import slugify

from dev.demo_park.campgrounds import CAMPGROUNDS, DemoCampground
from dev.demo_park.grid import convert_to_degrees, create_point
from dev.demo_park.layout import PARK_CODE, PARK_NAME, TOWNS, WEBSITE_URL, Position
from importers.readers.nps_api import ApiRow

ALL_YEAR = ["Winter", "Spring", "Summer", "Fall"]
SNOW_FREE = ["Summer", "Fall"]
ACCESSIBILITY_TEXTS = {
    True: "The trail is wheelchair accessible.",
    False: "The trail is not wheelchair accessible.",
    None: "The surface is packed dirt.",
}
# Dogs allowed, accessible and seasons. These facts are unknown for every other hike.
HIKES: dict[str, tuple[bool, bool | None, list[str]]] = {
    "Larkspur Lake": (True, True, ALL_YEAR),
    "Larkspur Lake Loop": (True, True, ALL_YEAR),
    "Heron Lake": (True, False, ALL_YEAR[1:]),
    "Meadow Boardwalk Loop": (False, True, ALL_YEAR),
    "Aspen Lake": (False, False, ALL_YEAR[1:]),
    "Marmot Lake": (True, False, SNOW_FREE),
    "Sapphire Lake": (False, False, SNOW_FREE),
    "Cirque Lake": (False, None, SNOW_FREE),
    "Thunder Falls": (True, False, ALL_YEAR[1:]),
    "Veil Falls": (True, False, ALL_YEAR[1:]),
    "Lace Falls": (True, None, SNOW_FREE),
    "Sunrise Point": (True, False, ALL_YEAR[1:]),
    "Mount Larkspur": (False, False, ["Summer"]),
    "Sentry Peak": (False, False, ["Summer"]),
}
ALERTS = [
    {
        "category": "Park Closure",
        "title": "Sage Creek Road is closed for culvert repairs",
        "description": "Basin Road and all trailheads remain open.",
    },
    {
        "category": "Caution",
        "title": "Bears are active near the lakes",
        "description": "Carry bear spray and keep food in a locker or canister.",
    },
]


def write_park_files(output_directory: Path) -> None:
    responses = {
        "nps_parks": [build_park()],
        "nps_alerts": [
            {
                "id": slugify(alert["title"]),
                "parkCode": PARK_CODE,
                "url": f"{WEBSITE_URL}/alerts",
                **alert,
            }
            for alert in ALERTS
        ],
        "nps_campgrounds": list(map(build_campground, CAMPGROUNDS)),
        "nps_things_to_do": list(map(build_hike, HIKES)),
    }
    for source_key, rows in responses.items():
        response = {"total": str(len(rows)), "data": rows}
        (output_directory / f"{source_key}.json").write_text(json.dumps(response))


def build_listing(name: str, position: Position, description: str, hours: str) -> ApiRow:
    point = convert_to_degrees(create_point(position))
    return {
        "id": slugify(name),
        "parkCode": PARK_CODE,
        "url": f"{WEBSITE_URL}/{slugify(name)}",
        "description": description,
        "longitude": str(point.x),
        "latitude": str(point.y),
        # The numbers 555-0100 to 555-0199 are reserved for fiction.
        "contacts": {"phoneNumbers": [{"type": "Voice", "phoneNumber": "3075550142"}]},
        "operatingHours": [{"description": hours}],
    }


def build_park() -> ApiRow:
    listing = build_listing(
        PARK_NAME,
        TOWNS["Larkspur Village"],
        "A fictional range of glacial valleys, alpine lakes and granite peaks. Its terrain, "
        "trails and campgrounds are generated, so don’t use them to find your way.",
        "Open 24 hours a day, all year. Basin Road is plowed as far as Larkspur Village.",
    )
    return listing | {
        "fullName": PARK_NAME,
        "designation": "Park",
        "states": "WY",
        "entranceFees": [
            {"title": "Entrance - Private Vehicle", "cost": "25.00"},
            {"title": "Entrance - Per Person", "cost": "12.00"},
        ],
    }


def build_campground(campground: DemoCampground) -> ApiRow:
    is_reservable = bool(campground.facility_id)
    listing = build_listing(
        campground.name,
        campground.position,
        campground.description,
        "Open all year." if is_reservable else "Open from late May to the end of September.",
    )
    return listing | {
        "name": campground.name,
        "reservationUrl": campground.booking_url,
        "numberOfSitesReservable": str(campground.site_count if is_reservable else 0),
        "numberOfSitesFirstComeFirstServe": str(0 if is_reservable else campground.site_count),
        "campsites": {"totalSites": str(campground.site_count)},
        "accessibility": {"rvMaxLength": "0"},
        "fees": [{"title": "Nightly fee, all sites", "cost": f"{campground.price_usd}.00"}],
        "amenities": {
            "potableWater": ["Yes - year round" if is_reservable else "Yes - seasonal"],
            "toilets": [f"{'Flush' if is_reservable else 'Vault'} Toilets - year round"],
            "showers": ["Hot - Seasonal" if campground.has_hookups else "None"],
            "foodStorageLockers": "Yes - year round",
            "dumpStation": "Yes - year round" if campground.has_hookups else "No",
        },
    }


def build_hike(name: str) -> ApiRow:
    allows_dogs, is_accessible, seasons = HIKES[name]
    return {
        "id": slugify(name),
        "title": f"Hike {name}",
        "url": f"{WEBSITE_URL}/hikes/{slugify(name)}",
        "activities": [{"name": "Hiking"}],
        "relatedParks": [{"parkCode": PARK_CODE}],
        "arePetsPermitted": str(allows_dogs).lower(),
        "accessibilityInformation": ACCESSIBILITY_TEXTS[is_accessible],
        "season": seasons,
    }

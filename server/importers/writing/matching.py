"""Recognizes a place that another source, or an earlier id of the same source, has created."""

from collections import defaultdict
from collections.abc import Iterator
from dataclasses import dataclass

import numpy as np
import shapely
from django.contrib.gis.db.models.functions import Centroid
from django.contrib.gis.geos import Polygon
from django.db.models import Q
from scipy.spatial import KDTree

from common.geometry import convert_to_shapely
from importers.normalization.text import build_match_key
from importers.records import PlaceRecord
from importers.trails.lines import LineIndex, convert_to_cartesian
from places.models import CampgroundType, Place, PlaceKind

# Recreation.gov and the park put Crane Flat Campground 4.2 km apart.
SAME_NAME_DISTANCE_M = 8000
SIMILAR_NAME_DISTANCE_M = 400
SAME_SOURCE_DISTANCE_M = 1000
DISPERSED_DISTANCE_M = 100
TRAIL_CENTER_DISTANCE_M = 1500
SEARCH_MARGIN_DEGREES = 0.3
MIN_SAME_NAME_COVERAGE = 0.7
MIN_RENAMED_COVERAGE = 0.95
# A name with one of these words is a separate campground beside its namesake.
QUALIFIERS = {
    "cabin", "east", "equestrian", "group", "horse", "lower", "north", "overflow", "south",
    "upper", "west",
}  # fmt: skip


@dataclass
class Candidate:
    place_id: str
    kind: str
    name_key: frozenset[str]
    center: tuple[float, ...]
    booking_url: str
    recreation_gov_id: str
    is_dispersed: bool
    route_type: str | None


def match_records(new_records: dict[str, PlaceRecord], claimed_ids: set[str]) -> dict[str, str]:
    """Map the key of each record that duplicates a place to the id of that place.

    `claimed_ids` are the places that other records of the same import already describe.
    """
    if not new_records:
        return {}
    subjects = [describe_record(place_id, record) for place_id, record in new_records.items()]
    candidates = [*load_candidates(subjects), *subjects]
    positions = convert_to_cartesian(np.array([candidate.center for candidate in candidates]))
    tree = KDTree(positions)
    indexes_by_booking_url = defaultdict(list)
    for index, candidate in enumerate(candidates):
        if candidate.booking_url:
            indexes_by_booking_url[candidate.booking_url].append(index)
    claimed_ids = set(claimed_ids)
    matches = {}
    for index, subject in enumerate(subjects, start=len(candidates) - len(subjects)):
        nearby = tree.query_ball_point(positions[index], SAME_NAME_DISTANCE_M)
        related = np.unique([*nearby, *indexes_by_booking_url[subject.booking_url]])
        earlier = related[related < index]
        distances_m = np.linalg.norm(positions[earlier] - positions[index], axis=1)
        record = new_records[subject.place_id]
        duplicates = [
            (other.name_key != subject.name_key, distance_m, other.place_id)
            for other_index, distance_m in zip(earlier, distances_m, strict=True)
            if (other := candidates[other_index]).kind == subject.kind
            and is_same_place(record, subject, other, distance_m, other.place_id in claimed_ids)
        ]
        if duplicates:
            matches[subject.place_id] = min(duplicates)[-1]
            subject.place_id = matches[subject.place_id]
        claimed_ids.add(subject.place_id)
    return matches


def is_same_place(
    record: PlaceRecord, subject: Candidate, other: Candidate, distance_m: float, is_claimed: bool
) -> bool:
    has_same_name = subject.name_key == other.name_key
    if subject.kind == PlaceKind.CAMPGROUND:
        return is_same_campground(subject, other, distance_m, is_claimed)
    if is_claimed:
        return False
    if subject.kind != PlaceKind.TRAIL:
        return has_same_name
    if distance_m > TRAIL_CENTER_DISTANCE_M or subject.route_type != other.route_type:
        return False
    line = convert_to_shapely(Place.objects.only("geometry").get(id=other.place_id).geometry)
    coverage = min(
        LineIndex([line]).measure_coverage(record.geometry),
        LineIndex([record.geometry]).measure_coverage(line),
    )
    return coverage >= (MIN_SAME_NAME_COVERAGE if has_same_name else MIN_RENAMED_COVERAGE)


def is_same_campground(
    subject: Candidate, other: Candidate, distance_m: float, is_claimed: bool
) -> bool:
    has_same_name = subject.name_key == other.name_key
    is_dispersed = subject.is_dispersed or other.is_dispersed
    if subject.recreation_gov_id and other.recreation_gov_id:
        return False
    if is_claimed:
        return has_same_name and not is_dispersed and distance_m <= SAME_SOURCE_DISTANCE_M
    if is_dispersed:
        return has_same_name and distance_m <= DISPERSED_DISTANCE_M
    has_shared_word = bool(subject.name_key & other.name_key)
    if subject.booking_url and subject.booking_url == other.booking_url and has_shared_word:
        # One mistyped digit puts Recreation.gov's Cape Point Campground 35 km from the park's.
        return has_same_name or distance_m <= SAME_NAME_DISTANCE_M
    has_similar_name = (
        has_shared_word
        and (subject.name_key <= other.name_key or other.name_key <= subject.name_key)
        and not (subject.name_key ^ other.name_key) & QUALIFIERS
    )
    return has_same_name or (has_similar_name and distance_m <= SIMILAR_NAME_DISTANCE_M)


def describe_record(place_id: str, record: PlaceRecord) -> Candidate:
    return Candidate(
        place_id=place_id,
        kind=record.kind,
        name_key=build_match_key(record.facts["name"]),
        center=record.geometry.centroid.coords[0],
        booking_url=record.facts.get("booking_url", ""),
        recreation_gov_id=record.facts.get("recreation_gov_id", ""),
        is_dispersed=record.facts.get("type") == CampgroundType.DISPERSED,
        route_type=record.facts.get("route_type"),
    )


def load_candidates(subjects: list[Candidate]) -> Iterator[Candidate]:
    box = shapely.MultiPoint([subject.center for subject in subjects]).envelope
    booking_urls = {subject.booking_url for subject in subjects} - {""}
    places = Place.objects.filter(
        Q(geometry__bboverlaps=Polygon.from_bbox(box.buffer(SEARCH_MARGIN_DEGREES).bounds))
        | Q(campground__booking_url__in=booking_urls),
        kind__in={subject.kind for subject in subjects},
    )
    for row in places.values(
        "id",
        "kind",
        "name",
        "campground__booking_url",
        "campground__recreation_gov_id",
        "campground__type",
        "trail__route_type",
        center=Centroid("geometry"),
    ):
        yield Candidate(
            place_id=row["id"],
            kind=row["kind"],
            name_key=build_match_key(row["name"]),
            center=convert_to_shapely(row["center"]).coords[0],
            booking_url=row["campground__booking_url"] or "",
            recreation_gov_id=row["campground__recreation_gov_id"] or "",
            is_dispersed=row["campground__type"] == CampgroundType.DISPERSED,
            route_type=row["trail__route_type"],
        )

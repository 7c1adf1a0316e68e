"""Derives each place from its corrections, source records, curated rules and park, in order."""

from collections import defaultdict
from collections.abc import Collection

from django.db import connection, transaction
from django.utils import timezone
from shapely import Point

from common.geometry import WGS84_ELLIPSOID, convert_to_shapely
from importers.models import Correction, SourceRecord
from importers.resolution.corrections import parse_correction
from importers.resolution.curated_rules import apply_curated_rules
from importers.resolution.draft import AMENITY_PREFIX, PlaceDraft, Provenance
from importers.resolution.park_facts import ParkIndex, apply_park_facts, find_places_in_parks
from importers.resolution.place_writer import write_drafts
from importers.source import COMMUNITY_PRIORITY
from places.models import Place, PlaceKind
from places.route_metrics import estimate_minutes, rate_difficulty
from search.indexing import index_places

BATCH_SIZE = 1000
CATALOGUE_LOCK_ID = 7_301_001
# Two points this close can both lie within one large campground.
MAX_AGREEING_DISTANCE_M = 2000


def lock_catalogue() -> None:
    """Serialize the catalogue's writers until the transaction ends. Readers are not blocked."""
    with connection.cursor() as cursor:
        cursor.execute("SELECT pg_advisory_xact_lock(%s)", [CATALOGUE_LOCK_ID])


@transaction.atomic
def resolve_places(place_ids: Collection[str]) -> list[str]:
    """Rebuild `place_ids` and the places inside any parks among them; return the changed ids."""
    lock_catalogue()
    park_records = SourceRecord.objects.filter(kind=PlaceKind.PARK)
    park_ids = set(park_records.values_list("place_id", flat=True)).intersection(place_ids)
    changed_ids = resolve_in_batches(park_ids)
    changed_ids += resolve_in_batches({*place_ids, *find_places_in_parks(park_ids)} - park_ids)
    index_places(changed_ids)
    return changed_ids


def resolve_in_batches(place_ids: set[str]) -> list[str]:
    sorted_ids = sorted(place_ids)
    return [
        place_id
        for start_index in range(0, len(sorted_ids), BATCH_SIZE)
        for place_id in resolve_batch(sorted_ids[start_index : start_index + BATCH_SIZE])
    ]


def resolve_batch(place_ids: list[str]) -> list[str]:
    records_by_place = defaultdict(list)
    listed_records = SourceRecord.objects.filter(place_id__in=place_ids, is_listed=True)
    for record in listed_records.select_related("source").order_by(
        "source__priority", "-checked_at", "-id"
    ):
        records_by_place[record.place_id].append(record)
    corrections_by_place = defaultdict(list)
    for correction in Correction.objects.filter(place_id__in=place_ids):
        corrections_by_place[correction.place_id].append(correction)

    drafts = [
        draft
        for place_id, records in records_by_place.items()
        if (draft := merge_records(records, corrections_by_place[place_id]))
    ]
    parks = ParkIndex(drafts)
    for draft in drafts:
        derive_effort(draft)
        if park := parks.find_park(draft):
            apply_park_facts(draft, park)

    unlisted_ids = set(place_ids) - {draft.id for draft in drafts}
    now = timezone.now()
    Place.objects.filter(id__in=unlisted_ids, removed_at=None).update(
        removed_at=now, updated_at=now
    )
    return [*write_drafts(drafts), *unlisted_ids]


def merge_records(records: list[SourceRecord], corrections: list[Correction]) -> PlaceDraft | None:
    """Return None if no source gives the place a position any longer."""
    primary = next((record for record in records if record.geometry is not None), None)
    if primary is None or primary.geometry is None:
        return None
    park_code = next((record.park_code for record in records if record.park_code), "")
    draft = PlaceDraft(
        primary.place_id,
        primary.kind,
        convert_to_shapely(primary.geometry),
        primary.state_code,
        park_code,
    )
    draft.sources["geometry"] = get_provenance(primary, "geometry")
    if draft.kind == PlaceKind.CAMPGROUND:
        note_location_conflict(draft, records)
    apply_corrections(draft, corrections)
    offer_records(draft, [row for row in records if row.source.priority < COMMUNITY_PRIORITY])
    apply_curated_rules(draft, is_fallback=False)
    offer_records(draft, [row for row in records if row.source.priority >= COMMUNITY_PRIORITY])
    apply_curated_rules(draft, is_fallback=True)
    return draft


def note_location_conflict(draft: PlaceDraft, records: list[SourceRecord]) -> None:
    """Either source can be the wrong one, so the page gives the other position too."""
    position = draft.geometry.centroid
    for record in records:
        if record.geometry is None:
            continue
        lon, lat = record.geometry.centroid.coords
        _, _, distance_m = WGS84_ELLIPSOID.inv(position.x, position.y, lon, lat)
        if distance_m > MAX_AGREEING_DISTANCE_M:
            draft.sources["geometry"] = draft.sources["geometry"]._replace(
                method=f"{record.source_name} lists it somewhere else, at {lat:.5f}, {lon:.5f}."
                " Check the agency’s directions before you go."
            )
            return


def apply_corrections(draft: PlaceDraft, corrections: list[Correction]) -> None:
    for correction in corrections:
        draft.offer_fact(
            correction.field,
            parse_correction(draft.kind, correction.field, correction.value),
            Provenance(
                correction.source_name,
                correction.source_url,
                correction.checked_at,
                "Corrected by Tarnway",
            ),
        )
    if "point" in draft.values and isinstance(draft.geometry, Point):
        draft.geometry, draft.sources["geometry"] = draft.get_point(), draft.sources["point"]


def offer_records(draft: PlaceDraft, records: list[SourceRecord]) -> None:
    for record in records:
        amenities = record.facts.pop("amenities", {})
        amenity_facts = {AMENITY_PREFIX + name: status for name, status in amenities.items()}
        for name, value in (record.facts | amenity_facts).items():
            draft.offer_fact(name, value, get_provenance(record, name))


def get_provenance(record: SourceRecord, fact_name: str) -> Provenance:
    method = record.methods.get(fact_name, "")
    return Provenance(record.source_name, record.source_url, record.checked_at, method)


def derive_effort(draft: PlaceDraft) -> None:
    length_m, gain_m = draft.values.get("length_m"), draft.values.get("gain_m")
    if length_m is not None and gain_m is not None:
        provenance = draft.sources["gain_m"]._replace(
            method="Calculated by Tarnway from distance and climb"
        )
        draft.offer_fact("est_minutes", estimate_minutes(length_m, gain_m), provenance)
        draft.offer_fact("difficulty", rate_difficulty(length_m, gain_m), provenance)

"""Links a place to its park and passes on the park's phone number, page and alerts."""

from collections.abc import Collection

import shapely
from django.db.models import Exists, OuterRef, Q

from common.geometry import convert_to_geos, convert_to_shapely
from importers.models import SourceRecord
from importers.resolution.draft import PlaceDraft, Provenance
from places.models import Place, PlaceKind


class ParkIndex:
    """Finds a draft's park by its National Park Service code, or else by boundary."""

    def __init__(self, drafts: list[PlaceDraft]) -> None:
        members = [draft for draft in drafts if draft.kind != PlaceKind.PARK]
        park_codes = {draft.park_code for draft in members} - {""}
        park_records = SourceRecord.objects.filter(kind=PlaceKind.PARK, park_code__in=park_codes)
        self.ids_by_code = dict(park_records.values_list("park_code", "place_id"))
        points = convert_to_geos(shapely.MultiPoint([draft.get_point() for draft in members]))
        self.parks = list(
            Place.objects.filter(kind=PlaceKind.PARK, removed_at=None)
            .filter(Q(id__in=self.ids_by_code.values()) | Q(geometry__intersects=points))
            .prefetch_related("alerts", "sources")
            .order_by("id")
        )
        self.parks_by_id = {park.id: park for park in self.parks}
        self.boundaries = shapely.STRtree(
            [convert_to_shapely(park.geometry) for park in self.parks]
        )

    def find_park(self, draft: PlaceDraft) -> Place | None:
        if draft.kind == PlaceKind.PARK or not self.parks:
            return None
        if draft.park_code or draft.kind == PlaceKind.LONG_TRAIL:
            return self.parks_by_id.get(self.ids_by_code.get(draft.park_code, ""))
        indexes = self.boundaries.query(draft.get_point(), "within")
        return self.parks[int(indexes.min())] if len(indexes) else None


def find_places_in_parks(park_ids: Collection[str]) -> set[str]:
    """Return the ids of the places that are, or should be, linked to `park_ids`."""
    if not park_ids:
        return set()
    coded_records = SourceRecord.objects.exclude(park_code="")
    park_codes = coded_records.filter(place_id__in=park_ids).values("park_code")
    surrounding_parks = Place.objects.filter(id__in=park_ids, geometry__contains=OuterRef("point"))
    return {
        *coded_records.filter(park_code__in=park_codes).values_list("place_id", flat=True),
        *Place.objects.filter(park_id__in=park_ids).values_list("id", flat=True),
        *Place.objects.filter(Exists(surrounding_parks)).values_list("id", flat=True),
    }


def apply_park_facts(draft: PlaceDraft, park: Place) -> None:
    sources = {
        source.field: Provenance(source.source_name, source.source_url, source.checked_at)
        for source in park.sources.all()
    }
    draft.park_id = park.id
    draft.offer_fact("area_name", park.name, sources["geometry"])
    if park.agency_phone:
        provenance = sources["agencyPhone"]._replace(method="Park’s main number")
        draft.offer_fact("agency_phone", park.agency_phone, provenance)
    if draft.kind == PlaceKind.CAMPGROUND:
        return
    if park.agency_url:
        provenance = sources["agencyUrl"]._replace(method="Park’s official page")
        draft.offer_fact(
            "permit_text", "Check with the park for permits before you go.", provenance
        )
        draft.offer_fact("permit_url", park.agency_url, provenance)
    if "alerts" in sources:
        notices = (f"{alert.title}\n{alert.description}".strip() for alert in park.alerts.all())
        provenance = sources["alerts"]._replace(method="Park-wide notice")
        draft.offer_fact("conditions_text", "\n\n".join(notices), provenance)

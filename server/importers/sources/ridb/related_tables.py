"""The export's tables that describe a facility."""

from collections import defaultdict

from importers.normalization.states import parse_states
from importers.normalization.text import clean_name
from importers.records import Photo
from importers.sources.common_fields import MAX_PHOTO_COUNT, create_photo
from importers.sources.ridb.archive import Export
from importers.sources.ridb.campsites import read_sites


class RelatedTables:
    def __init__(self, export: Export, publisher: str) -> None:
        self.facility_photos, site_photos = read_photos(export, publisher)
        self.sites = read_sites(export, site_photos)
        self.facility_states = read_states(export, "FacilityAddresses")
        self.area_states = read_states(export, "RecAreaAddresses")
        self.area_names = {
            area_id: clean_name(name) for area_id, name in export.read_rows("RecAreas")
        }
        self.agency_names = read_agency_names(export)


def read_states(export: Export, table: str) -> dict[str, tuple[str, ...]]:
    states: dict[str, tuple[str, ...]] = defaultdict(tuple)
    # Some exports have the state and the postal code under each other's header.
    for entity_id, *values in export.read_rows(table):
        states[entity_id] += parse_states(*values)
    return states


def read_agency_names(export: Export) -> dict[str, str]:
    names = {row[0]: row[1] for row in export.read_rows("Organizations")}
    return {
        entity_id: names.get(organization_id, "")
        for entity_id, organization_id, entity_type in export.read_rows("OrgEntities")
        if not is_recreation_area(entity_type)
    }


def is_recreation_area(entity_type: str) -> bool:
    return entity_type.replace(" ", "") == "RecArea"


def read_photos(
    export: Export, publisher: str
) -> tuple[dict[str, list[Photo]], dict[str, list[Photo]]]:
    """Return the photos by facility id and by campsite id, with the primary photo first."""
    facility_photos: dict[str, list[Photo]] = defaultdict(list)
    site_photos: dict[str, list[Photo]] = defaultdict(list)
    for media_type, entity_id, entity_type, url, title, credit, is_primary in export.read_rows(
        "Media"
    ):
        if media_type != "Image" or is_recreation_area(entity_type) or entity_type == "Tour":
            continue
        if photo := create_photo(url, title, credit, publisher):
            photos = (site_photos if entity_type == "Campsite" else facility_photos)[entity_id]
            photos.insert(0 if is_primary == "true" else len(photos), photo)
            del photos[MAX_PHOTO_COUNT:]
    return facility_photos, site_photos

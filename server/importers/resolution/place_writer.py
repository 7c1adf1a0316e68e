"""Writes resolved drafts to the catalogue's tables."""

import re
from collections.abc import Iterator
from functools import cache
from typing import Any

import shapely
from django.db import models
from django.utils import timezone

from common.bulk import copy_rows, upsert_rows
from importers.resolution.draft import AMENITY_PREFIX, PlaceDraft
from importers.trails.simplification import simplify_route
from importers.writing.hashing import compute_hash
from places.models import (
    Amenity,
    Campground,
    Campsite,
    FactSource,
    Park,
    ParkAlert,
    Place,
    PlaceKind,
    Trail,
)

DETAIL_MODELS: dict[str, type[models.Model]] = {
    PlaceKind.TRAIL: Trail,
    PlaceKind.LONG_TRAIL: Trail,
    PlaceKind.CAMPGROUND: Campground,
    PlaceKind.PARK: Park,
}
# Values that are shown under another fact's source, or not at all.
UNCREDITED_FACTS = {
    "agency_name", "area_name", "is_paved", "is_route_calculated", "name", "permit_url", "point",
    "profile", "recreation_gov_id", "route_type", "states", "trailhead_name",
}  # fmt: skip


def write_drafts(drafts: list[PlaceDraft]) -> list[str]:
    """Write the sources of all `drafts` and the changed values; return the changed ids."""
    stored_places = Place.objects.filter(id__in=[draft.id for draft in drafts], removed_at=None)
    stored_hashes = dict(stored_places.values_list("id", "content_hash"))
    hashes = {
        draft.id: compute_hash(
            [draft.values, draft.park_id, draft.state_code], bytes(draft.geometry.wkb)
        )
        for draft in drafts
    }
    changed = [draft for draft in drafts if hashes[draft.id] != stored_hashes.get(draft.id)]
    changed_ids = [draft.id for draft in changed]
    for draft in changed:
        if isinstance(draft.geometry, shapely.MultiLineString):
            draft.geometry, draft.values["distance_anchors"] = simplify_route(draft.geometry)

    upsert_rows(Place, [build_place_values(draft, hashes[draft.id]) for draft in changed], ["id"])
    for kind, model in DETAIL_MODELS.items():
        rows = [build_detail_values(draft) for draft in changed if draft.kind == kind]
        upsert_rows(model, rows, ["place_id"])

    sites = [site for draft in changed for site in build_site_rows(draft)]
    Campsite.objects.filter(campground_id__in=changed_ids).delete()
    copy_rows(Campsite, sites)
    ParkAlert.objects.filter(park_id__in=changed_ids).delete()
    ParkAlert.objects.bulk_create(
        ParkAlert(park_id=draft.id, **alert)
        for draft in changed
        for alert in draft.values.get("alerts", [])
    )
    FactSource.objects.filter(place_id__in=hashes).delete()
    copy_rows(FactSource, (row for draft in drafts for row in build_source_rows(draft)))
    return changed_ids


def build_place_values(draft: PlaceDraft, content_hash: str) -> dict[str, Any]:
    photo = draft.values.get("photos", [{}])[0]
    return draft.values | {
        "id": draft.id,
        "kind": draft.kind,
        "geometry": draft.geometry,
        "point": draft.get_point(),
        "state_code": draft.state_code,
        "park_id": draft.park_id,
        "photo_url": photo.get("url"),
        "photo_credit": photo.get("credit"),
        "content_hash": content_hash,
        "updated_at": timezone.now(),
    }


def build_detail_values(draft: PlaceDraft) -> dict[str, Any]:
    amenities = [
        {"name": name, "status": status}
        for name in Amenity
        if (status := draft.values.get(AMENITY_PREFIX + name))
    ]
    return draft.values | {"place_id": draft.id, "amenities": amenities}


def build_site_rows(draft: PlaceDraft) -> Iterator[dict[str, Any]]:
    for site in draft.values.get("sites", []):
        yield site | {
            "id": f"{draft.id}-{site['recreation_gov_id']}",
            "campground_id": draft.id,
            "price_usd": None if site.get("is_group") else draft.values.get("site_price_usd"),
        }


def build_source_rows(draft: PlaceDraft) -> Iterator[dict[str, Any]]:
    for name, provenance in draft.sources.items():
        if name not in UNCREDITED_FACTS:
            yield {"place_id": draft.id, "field": convert_to_api_name(name), **provenance._asdict()}


@cache
def convert_to_api_name(fact_name: str) -> str:
    return re.sub(r"_(\w)", lambda match: match[1].upper(), fact_name)

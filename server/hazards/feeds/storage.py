"""Replaces the stored hazards of a feed with those of its latest response."""

from dataclasses import dataclass
from typing import Any

import shapely
from django.db import transaction

from common.geometry import convert_to_geos
from hazards.models import FeedName, Hazard
from hazards.polygons import simplify_polygons
from places.models import Place

COARSE_TOLERANCE_DEG = 0.02


@dataclass(frozen=True)
class HazardRecord:
    external_id: str
    polygons: shapely.MultiPolygon
    # Values of the other columns of Hazard.
    values: dict[str, Any]


@transaction.atomic
def replace_hazards(feed_name: FeedName, records: list[HazardRecord]) -> None:
    current_ids = [record.external_id for record in records]
    Hazard.objects.filter(feed_name=feed_name).exclude(external_id__in=current_ids).delete()
    for record in records:
        values = {**record.values, "geometry": None, "coarse_geometry": None}
        places = Place.objects.none()
        if not record.polygons.is_empty:
            coarse_polygons = simplify_polygons(record.polygons, COARSE_TOLERANCE_DEG)
            values["geometry"] = convert_to_geos(record.polygons)
            values["coarse_geometry"] = convert_to_geos(coarse_polygons)
            places = Place.objects.filter(geometry__intersects=values["geometry"])
        hazard, _ = Hazard.objects.update_or_create(
            feed_name=feed_name, external_id=record.external_id, defaults=values
        )
        hazard.places.set(places.only("id"))

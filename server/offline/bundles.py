"""Everything that the phone stores for a downloaded place."""

import base64
from typing import Any

from hazards.reports import build_place_report
from offline.place_index import ENTRY_COLUMNS
from places.queries import get_detailed_places
from search.models import PlaceSummary
from tiles.pictures.cache import get_place_picture


def build_place_bundles(place_ids: list[str]) -> list[dict[str, Any]]:
    entries = PlaceSummary.objects.filter(place_id__in=place_ids).values(*ENTRY_COLUMNS)
    entries_by_id = {entry["place_id"]: entry for entry in entries}
    return [
        {
            "place": place,
            "indexEntry": entries_by_id.get(place.id),
            "hazards": build_place_report(place),
            "heroPicture": base64.b64encode(get_place_picture(place, "hero")).decode(),
            "squarePicture": base64.b64encode(get_place_picture(place, "square")).decode(),
        }
        for place in get_detailed_places().filter(id__in=place_ids)
    ]

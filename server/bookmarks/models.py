from django.db import models

from places.models import Place
from search.models import PlaceSummary
from sync.models import SyncedModel


class Bookmark(SyncedModel):
    """`record_id` is the id of the place."""

    record_kind = "bookmark"

    place = models.ForeignKey(Place, models.PROTECT, related_name="+")

    def get_place_summary(self) -> PlaceSummary:
        place = self.place
        if hasattr(place, "summary"):
            return place.summary
        # A place that its source no longer lists has left the search index.
        return PlaceSummary(
            place_id=place.id,
            kind=place.kind,
            name=place.name,
            area_name=place.area_name,
            state_code=place.state_code,
            lon=place.point.x,
            lat=place.point.y,
        )

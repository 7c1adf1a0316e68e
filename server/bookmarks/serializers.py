from typing import Any

from rest_framework import serializers

from bookmarks.models import Bookmark
from search.serializers.results import PlaceSummarySerializer
from sync.fields import EventTimeField, validate_place_id


class BookmarkSerializer(serializers.ModelSerializer[Bookmark]):
    place = PlaceSummarySerializer(source="get_place_summary", read_only=True)
    createdAt = EventTimeField(source="created_at")
    updatedAt = serializers.DateTimeField(source="updated_at", read_only=True)

    class Meta:
        model = Bookmark
        fields = ["place", "createdAt", "updatedAt"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {**attrs, "place_id": validate_place_id(self.context["record_id"])}

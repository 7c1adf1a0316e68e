from typing import Any

from django.urls import reverse
from rest_framework import serializers

from photos.models import Photo
from reviews.models import Review
from sync.fields import EventTimeField, ParentRecordField
from user_maps.models import MapFeature

MAX_PHOTOS_PER_PARENT = 6


class PhotoPathField(serializers.CharField):
    """The URL of a photo's file, relative to the server's origin."""

    def __init__(self, variant: str) -> None:
        super().__init__(source="id", read_only=True)
        self.variant = variant

    def to_representation(self, value: Any) -> str:
        return reverse("photo-file", args=[value, self.variant])


class PhotoSerializer(serializers.ModelSerializer[Photo]):
    reviewId = ParentRecordField(
        Review, "Its review was deleted.", source="review", required=False, allow_null=True
    )
    featureId = ParentRecordField(
        MapFeature,
        "Its marker or area was deleted.",
        source="map_feature",
        required=False,
        allow_null=True,
    )
    imagePath = PhotoPathField("image")
    createdAt = EventTimeField(source="created_at")

    class Meta:
        model = Photo
        fields = ["reviewId", "featureId", "imagePath", "createdAt"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        parents = [attrs[name] for name in ("review", "map_feature") if attrs.get(name)]
        if len(parents) != 1:
            raise serializers.ValidationError("Exactly one of reviewId and featureId is required.")
        if parents[0].photos.count() >= MAX_PHOTOS_PER_PARENT:
            raise serializers.ValidationError(f"You can add up to {MAX_PHOTOS_PER_PARENT} photos.")
        return attrs


class PublicPhotoSerializer(serializers.Serializer[Photo]):
    id = serializers.UUIDField()
    reviewId = serializers.UUIDField(source="review_id")
    imagePath = PhotoPathField("image")
    thumbnailPath = PhotoPathField("thumbnail")
    authorName = serializers.CharField(source="review.get_author_name")
    createdAt = serializers.DateTimeField(source="created_at")

from typing import Any

from rest_framework import serializers

from photos.serializers import PublicPhotoSerializer
from reviews.models import RATINGS, Review, ReviewBlock, ReviewReport
from sync.fields import EventTimeField, validate_place_id


class ReviewSerializer(serializers.ModelSerializer[Review]):
    rating = serializers.IntegerField(min_value=min(RATINGS), max_value=max(RATINGS))
    text = serializers.CharField(max_length=2000, allow_blank=True)
    isHidden = serializers.BooleanField(source="is_hidden", read_only=True)
    createdAt = EventTimeField(source="created_at")

    class Meta:
        model = Review
        fields = ["rating", "text", "isHidden", "createdAt"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        return {**attrs, "place_id": validate_place_id(self.context["record_id"])}

    def create(self, validated_data: dict[str, Any]) -> Review:
        blocks = ReviewBlock.objects.filter(
            user=validated_data["user"], place_id=validated_data["place_id"]
        )
        return super().create({**validated_data, "is_hidden": blocks.exists()})


class ReviewReportSerializer(serializers.ModelSerializer[ReviewReport]):
    class Meta:
        model = ReviewReport
        fields = ["reason"]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        review_id = serializers.UUIDField().run_validation(self.context["record_id"])
        # The author may have deleted the review while the report was queued.
        return {**attrs, "review": Review.objects.filter(id=review_id).first()}


class PublicReviewSerializer(serializers.Serializer[Review]):
    id = serializers.UUIDField()
    authorName = serializers.CharField(source="get_author_name")
    rating = serializers.IntegerField()
    text = serializers.CharField()
    photos = PublicPhotoSerializer(many=True)
    createdAt = serializers.DateTimeField(source="created_at")


class PageNumberSerializer(serializers.Serializer[Any]):
    page = serializers.IntegerField(min_value=1, max_value=10_000, default=1)


class ReviewPageSerializer(serializers.Serializer[Any]):
    results = PublicReviewSerializer(many=True)
    nextPage = serializers.IntegerField(allow_null=True)


class ReviewSummarySerializer(serializers.Serializer[Any]):
    countsByRating = serializers.ListField(
        child=serializers.IntegerField(), help_text="Review counts for 1 to 5 stars."
    )
    photos = PublicPhotoSerializer(many=True, help_text="The newest photos.")

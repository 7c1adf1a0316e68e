from django.conf import settings
from django.db import models

from places.models import Place
from sync.models import SyncedModel

RATINGS = range(1, 6)


class ReportReason(models.TextChoices):
    SPAM = "spam"
    OFFENSIVE = "offensive"
    DANGEROUS = "dangerous"
    PRIVATE = "private"


class Review(SyncedModel):
    """`record_id` is the id of the place, which makes it one review per user and place."""

    record_kind = "review"

    place = models.ForeignKey(Place, models.PROTECT, related_name="+", db_index=False)
    rating = models.PositiveSmallIntegerField()
    text = models.TextField(blank=True)
    is_hidden = models.BooleanField(default=False, help_text="Shown to its author only.")

    class Meta(SyncedModel.Meta):
        indexes = [models.Index(fields=["place", "-created_at"])]

    def get_author_name(self) -> str:
        return self.user.get_display_name() or "Tarnway hiker"


class ReviewBlock(models.Model):
    """Outlives a hidden review, so that one posted in its place is hidden too."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, related_name="+")
    place = models.ForeignKey(Place, models.CASCADE, related_name="+")

    def __str__(self) -> str:
        return f"{self.user_id}/{self.place_id}"


class ReviewReport(SyncedModel):
    """`record_id` is the public id of the review."""

    record_kind = "reviewReport"

    review = models.ForeignKey(Review, models.SET_NULL, null=True, related_name="reports")
    reason = models.CharField(choices=ReportReason.choices)
    is_resolved = models.BooleanField(default=False)

from functools import partial
from typing import Any

from django.db import models, transaction
from django.db.models.signals import post_delete
from django.dispatch import receiver

from reviews.models import Review
from sync.models import SyncedModel
from user_maps.models import MapFeature


def build_file_name(photo: "Photo", file_name: str) -> str:
    return f"photos/{photo.id.hex[:2]}/{photo.id}-{file_name}"


class Photo(SyncedModel):
    """A photo of a review, which is public, or of a map feature, which is private."""

    record_kind = "photo"

    review = models.ForeignKey(Review, models.CASCADE, null=True, related_name="photos")
    map_feature = models.ForeignKey(MapFeature, models.CASCADE, null=True, related_name="photos")
    image = models.FileField(upload_to=build_file_name)
    thumbnail = models.FileField(upload_to=build_file_name)

    class Meta(SyncedModel.Meta):
        ordering = ["created_at"]


@receiver(post_delete, sender=Photo)
def delete_photo_files(instance: Photo, **kwargs: Any) -> None:
    for file in (instance.image, instance.thumbnail):
        transaction.on_commit(partial(file.delete, save=False))

from django.contrib.gis.db import models

from sync.models import SyncedModel


class UserMap(SyncedModel):
    record_kind = "userMap"

    name = models.CharField(max_length=80)
    is_shown = models.BooleanField(default=True, help_text="Whether the Map tab draws it.")

    class Meta(SyncedModel.Meta):
        verbose_name = "map"


class MapFeature(SyncedModel):
    """A marker (Point) or an area (Polygon)."""

    record_kind = "mapFeature"

    user_map = models.ForeignKey(UserMap, models.CASCADE, related_name="features")
    geometry = models.GeometryField(spatial_index=False)
    name = models.CharField(max_length=80, blank=True)
    note = models.TextField(blank=True)

    class Meta(SyncedModel.Meta):
        verbose_name_plural = "markers and areas"

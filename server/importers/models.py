"""What each source says. `importers.resolution` derives the catalogue from these rows."""

from django.contrib.gis.db import models
from django.utils import timezone

from places.models import DataSource, Place, PlaceKind


class LandmarkKind(models.TextChoices):
    """The labels are shown to users."""

    TRAILHEAD = "trailhead", "Trailhead"
    PEAK = "peak", "Peak"
    LAKE = "lake", "Lake"
    WATERFALL = "waterfall", "Waterfall"
    VIEWPOINT = "viewpoint", "Viewpoint"
    DRINKING_WATER = "drinking_water", "Drinking water"
    SPRING = "spring", "Spring"
    STREAM = "stream", "Stream crossing"
    STORE = "store", "Store"
    POST_OFFICE = "post_office", "Post office"
    TOWN = "town", "Town"
    RANGER_STATION = "ranger_station", "Ranger station"


class SourcedRow(models.Model):
    source = models.ForeignKey(DataSource, models.CASCADE, db_index=False)
    external_id = models.CharField()
    state_code = models.CharField(blank=True)
    content_hash = models.CharField()
    source_name = models.CharField()
    source_url = models.URLField(max_length=500, blank=True)
    checked_at = models.DateTimeField()
    is_listed = models.BooleanField(default=True, help_text="False once the source omits the row.")

    class Meta:
        abstract = True
        constraints = [
            models.UniqueConstraint(fields=["source", "external_id"], name="unique_%(class)s")
        ]

    def __str__(self) -> str:
        return f"{self.source_id}/{self.external_id}"


class SourceRecord(SourcedRow):
    """One source's facts about one place."""

    place = models.ForeignKey(Place, models.CASCADE, related_name="records")
    kind = models.CharField(choices=PlaceKind.choices)
    geometry = models.GeometryField(null=True, help_text="Empty if the record only adds facts.")
    park_code = models.CharField(blank=True, db_index=True)
    facts = models.JSONField()
    methods = models.JSONField()


class Landmark(SourcedRow):
    """A point from which hikes and long-trail waypoints are derived."""

    kind = models.CharField(choices=LandmarkKind.choices)
    name = models.CharField(blank=True)
    geometry = models.PointField()
    is_seasonal = models.BooleanField(null=True)


class Correction(models.Model):
    """An operator's value for one fact, which takes precedence over every source."""

    place = models.ForeignKey(Place, models.CASCADE, related_name="corrections")
    field = models.CharField("fact")
    value = models.TextField(blank=True, help_text="Leave empty to mark the fact as unknown.")
    source_name = models.CharField(help_text="Who confirmed the value. Users see this.")
    source_url = models.URLField(max_length=500, blank=True)
    checked_at = models.DateTimeField(default=timezone.now)

    class Meta:
        constraints = [models.UniqueConstraint(fields=["place", "field"], name="unique_correction")]

    def __str__(self) -> str:
        return f"{self.place_id}.{self.field}"


class LinkCheck(models.Model):
    """The result of fetching a curated link."""

    url = models.URLField(primary_key=True, max_length=500)
    checked_at = models.DateTimeField(null=True, help_text="The last successful fetch.")
    error = models.CharField(blank=True, help_text="Why the latest fetch failed.")

    def __str__(self) -> str:
        return self.url

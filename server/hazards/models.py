"""Our copies of the live feeds."""

from django.contrib.gis.db import models
from django.db.models import Q
from django.utils import timezone

from places.models import Place


class FeedName(models.TextChoices):
    WILDFIRE = "wildfire"
    WEATHER = "weather"
    RADAR = "radar"
    PARK_NOTICES = "park_notices"


class HazardKind(models.TextChoices):
    """Most urgent first."""

    WILDFIRE = "wildfire"
    WEATHER = "weather"
    PRESCRIBED_BURN = "prescribed_burn"
    PARK_NOTICE = "park_notice"


class Feed(models.Model):
    name = models.CharField(primary_key=True, choices=FeedName.choices)
    checked_at = models.DateTimeField(null=True, help_text="The last successful poll.")
    has_failed = models.BooleanField(default=False, help_text="Whether the last poll failed.")

    def __str__(self) -> str:
        return self.name


class HazardQuerySet(models.QuerySet["Hazard"]):
    def filter_active(self) -> "HazardQuerySet":
        return self.filter(Q(ends_at=None) | Q(ends_at__gt=timezone.now()))


class Hazard(models.Model):
    """A fire perimeter or a weather alert."""

    feed_name = models.CharField(choices=FeedName.choices)
    external_id = models.CharField()
    kind = models.CharField(choices=HazardKind.choices)
    title = models.CharField()
    description = models.TextField(blank=True)
    url = models.URLField()
    area_acres = models.FloatField(null=True)
    percent_contained = models.FloatField(null=True)
    updated_at = models.DateTimeField(null=True, help_text="When the agency last changed it.")
    starts_at = models.DateTimeField(null=True)
    ends_at = models.DateTimeField(null=True)
    geometry = models.MultiPolygonField(null=True, help_text="NULL if no zone has resolved.")
    coarse_geometry = models.MultiPolygonField(null=True, spatial_index=False)
    unresolved_zone_ids = models.TextField(blank=True, help_text="Space-separated.")
    places = models.ManyToManyField(Place, related_name="+")

    objects = HazardQuerySet.as_manager()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["feed_name", "external_id"], name="unique_hazard")
        ]

    def __str__(self) -> str:
        return self.title


class WeatherZone(models.Model):
    id = models.CharField(primary_key=True, help_text='Type and code, such as "fire/TXZ196".')
    geometry = models.MultiPolygonField(spatial_index=False)
    fetched_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.id


class RadarFrame(models.Model):
    time = models.DateTimeField(primary_key=True)

    def __str__(self) -> str:
        return self.time.isoformat()


class Forecast(models.Model):
    point = models.CharField(primary_key=True, help_text='"lat,lon", as sent to the service.')
    periods = models.JSONField()
    issued_at = models.DateTimeField()
    checked_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.point

"""The catalogue. A NULL fact is unknown; it never means "no" or zero."""

from django.contrib.gis.db import models
from django.contrib.postgres.fields import ArrayField
from django.utils import timezone

from common.geometry import WEB_MERCATOR_SRID


class PlaceKind(models.TextChoices):
    TRAIL = "trail"
    CAMPGROUND = "campground"
    PARK = "park"
    LONG_TRAIL = "longtrail"


class Difficulty(models.TextChoices):
    EASY = "easy"
    MODERATE = "moderate"
    HARD = "hard"
    STRENUOUS = "strenuous"


class RouteType(models.TextChoices):
    OUT_AND_BACK = "out_and_back"
    LOOP = "loop"
    ONE_WAY = "one_way"


class CampgroundType(models.TextChoices):
    RESERVABLE = "reservable"
    FIRST_COME = "first_come"
    DISPERSED = "dispersed"


class Place(models.Model):
    # The "C" collation orders ids by byte, as SQLite does on the phone.
    id = models.SlugField(primary_key=True, max_length=80, db_collation="C")
    kind = models.CharField(choices=PlaceKind.choices)
    name = models.CharField()
    area_name = models.CharField(blank=True, help_text="The park or forest that holds the place.")
    geometry = models.GeometryField(help_text="For a trail, the whole walk including the return.")
    point = models.PointField(help_text="Where a visitor arrives, such as the trailhead.")
    agency_name = models.CharField(blank=True)
    agency_url = models.URLField(max_length=500, blank=True)
    state_code = models.CharField(max_length=2, blank=True)
    photo_url = models.URLField(max_length=500, blank=True)
    photo_credit = models.CharField(blank=True)
    updated_at = models.DateTimeField(default=timezone.now)
    removed_at = models.DateTimeField(
        null=True, blank=True, help_text="When the source stopped listing the place."
    )

    def __str__(self) -> str:
        return self.name


class Trail(models.Model):
    """Route facts of a trail or long trail."""

    place = models.OneToOneField(Place, models.CASCADE, primary_key=True)
    route_type = models.CharField(choices=RouteType.choices)
    is_route_calculated = models.BooleanField(default=False)
    trailhead_name = models.CharField(blank=True)
    length_m = models.FloatField()
    gain_m = models.FloatField(null=True, blank=True)
    est_minutes = models.PositiveIntegerField(null=True, blank=True)
    difficulty = models.CharField(choices=Difficulty.choices, null=True, blank=True)
    dogs_allowed = models.BooleanField(null=True, blank=True)
    accessible = models.BooleanField(null=True, blank=True)
    profile = ArrayField(
        models.FloatField(),
        default=list,
        blank=True,
        help_text="Elevations in meters, evenly spaced from start to end. Empty when unknown.",
    )
    permit_text = models.TextField(blank=True)
    permit_url = models.URLField(max_length=500, blank=True)
    season_text = models.TextField(blank=True)
    conditions_text = models.TextField(blank=True)

    def __str__(self) -> str:
        return self.place_id


class Campground(models.Model):
    place = models.OneToOneField(Place, models.CASCADE, primary_key=True)
    type = models.CharField(choices=CampgroundType.choices, null=True, blank=True)
    price_usd = models.FloatField(null=True, blank=True, help_text="Lowest nightly fee; 0 is free.")
    site_count = models.PositiveIntegerField(null=True, blank=True)
    booking_url = models.URLField(max_length=500, blank=True)

    def __str__(self) -> str:
        return self.place_id


class FactSource(models.Model):
    place = models.ForeignKey(Place, models.CASCADE, related_name="sources", db_index=False)
    field = models.CharField(help_text="The API name of the fact, such as dogsAllowed.")
    source_name = models.CharField()
    source_url = models.URLField(max_length=500, blank=True)
    method = models.CharField(blank=True, help_text="How a derived fact was obtained.")
    checked_at = models.DateTimeField(
        null=True, blank=True, help_text="When the source was read. Empty for an unfetched link."
    )

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["place", "field"], name="unique_source_per_fact")
        ]

    def __str__(self) -> str:
        return f"{self.place_id}.{self.field}"


class TrailSegment(models.Model):
    """One line of the trail network, as drawn on the map."""

    name = models.CharField(blank=True)
    line = models.GeometryField(srid=WEB_MERCATOR_SRID)

    def __str__(self) -> str:
        return self.name

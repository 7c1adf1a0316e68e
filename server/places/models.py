"""The catalogue. A NULL fact is unknown; it never means "no" or zero."""

from django.contrib.gis.db import models
from django.contrib.postgres.fields import ArrayField
from django.utils import timezone

from common.geometry import WEB_MERCATOR_SRID

PHOTOS_HELP_TEXT = "Objects with url, title and credit."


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


class Amenity(models.TextChoices):
    DRINKING_WATER = "drinkingWater"
    FLUSH_TOILETS = "flushToilets"
    VAULT_TOILETS = "vaultToilets"
    TOILETS = "toilets"
    SHOWERS = "showers"
    FOOD_LOCKERS = "foodLockers"
    FIRE_RINGS = "fireRings"
    PETS = "pets"
    ELECTRIC_HOOKUPS = "electricHookups"
    DUMP_STATION = "dumpStation"
    TRASH_COLLECTION = "trashCollection"
    CELL_SIGNAL = "cellSignal"


class AmenityStatus(models.TextChoices):
    YES = "yes"
    SEASONAL = "seasonal"
    NO = "no"


class CampsiteKind(models.TextChoices):
    TENT = "tent"
    RV = "rv"
    BOTH = "both"


class Hookup(models.TextChoices):
    ELECTRIC = "electric"
    WATER = "water"
    SEWER = "sewer"


class Shade(models.TextChoices):
    NONE = "none"
    PARTIAL = "partial"
    FULL = "full"


class AlertCategory(models.TextChoices):
    """In order of severity."""

    DANGER = "danger"
    CLOSURE = "closure"
    CAUTION = "caution"
    INFORMATION = "information"


class WaypointCategory(models.TextChoices):
    WATER = "water"
    RESUPPLY = "resupply"
    RANGER = "ranger"
    BAILOUT = "bailout"


class Place(models.Model):
    # The "C" collation orders ids by byte, as SQLite does on the phone.
    id = models.SlugField(primary_key=True, max_length=80, db_collation="C")
    kind = models.CharField(choices=PlaceKind.choices)
    name = models.CharField()
    area_name = models.CharField(blank=True, help_text="The park or forest that holds the place.")
    geometry = models.GeometryField(help_text="For a trail, the whole walk including the return.")
    point = models.PointField(help_text="Where a visitor arrives, such as the trailhead.")
    park = models.ForeignKey("self", models.SET_NULL, null=True, blank=True, related_name="+")
    description = models.TextField(blank=True)
    agency_name = models.CharField(blank=True)
    agency_url = models.URLField(max_length=500, blank=True)
    agency_phone = models.CharField(blank=True)
    state_code = models.CharField(max_length=2, blank=True)
    photo_url = models.URLField(max_length=500, blank=True)
    photo_credit = models.CharField(blank=True)
    content_hash = models.CharField(blank=True, editable=False)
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
    distance_anchors = models.JSONField(
        default=list,
        blank=True,
        help_text="For a simplified route, pairs of a vertex's index and its true distance in"
        " meters, from the first vertex to the last. Empty otherwise.",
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
    recreation_gov_id = models.CharField(blank=True)
    max_vehicle_ft = models.PositiveIntegerField(null=True, blank=True)
    check_in_time = models.CharField(blank=True)
    check_out_time = models.CharField(blank=True)
    fee_text = models.TextField(blank=True)
    season_text = models.TextField(blank=True)
    closure_text = models.TextField(blank=True)
    amenities = models.JSONField(
        default=list, blank=True, help_text="Objects with name and status; omits unknown ones."
    )
    photos = models.JSONField(default=list, blank=True, help_text=PHOTOS_HELP_TEXT)

    def __str__(self) -> str:
        return self.place_id


class Campsite(models.Model):
    id = models.CharField(primary_key=True, db_collation="C")
    campground = models.ForeignKey(Campground, models.CASCADE, related_name="sites")
    recreation_gov_id = models.CharField(blank=True)
    site_code = models.CharField()
    loop = models.CharField(blank=True)
    kind = models.CharField(choices=CampsiteKind.choices, null=True, blank=True)
    type_name = models.CharField(blank=True, help_text="A special type, such as Cabin or Walk-in.")
    is_group = models.BooleanField(default=False)
    # A hookup that is in neither list is unknown.
    hookups = ArrayField(models.CharField(choices=Hookup.choices), default=list, blank=True)
    absent_hookups = ArrayField(models.CharField(choices=Hookup.choices), default=list, blank=True)
    price_usd = models.FloatField(null=True, blank=True)
    max_vehicle_ft = models.PositiveIntegerField(null=True, blank=True)
    max_people = models.PositiveIntegerField(null=True, blank=True)
    shade = models.CharField(choices=Shade.choices, null=True, blank=True)
    pets_allowed = models.BooleanField(null=True, blank=True)
    water_available = models.BooleanField(null=True, blank=True)
    accessible = models.BooleanField(null=True, blank=True)
    photos = models.JSONField(default=list, blank=True, help_text=PHOTOS_HELP_TEXT)

    def __str__(self) -> str:
        return self.site_code

    @property
    def booking_url(self) -> str:
        """The site's own page, if its campground is booked on Recreation.gov."""
        base_url, separator, _ = self.campground.booking_url.partition("/camping/campgrounds/")
        return f"{base_url}/camping/campsites/{self.recreation_gov_id}" if separator else ""


class Park(models.Model):
    place = models.OneToOneField(Place, models.CASCADE, primary_key=True, related_name="park_facts")
    designation = models.CharField(blank=True)
    area_acres = models.PositiveIntegerField(null=True, blank=True)
    fee_text = models.TextField(blank=True)
    hours_text = models.TextField(blank=True)

    def __str__(self) -> str:
        return self.place_id


class ParkAlert(models.Model):
    """A park-wide notice. The park's FactSource for `alerts` dates the last successful check."""

    park = models.ForeignKey(Place, models.CASCADE, related_name="alerts")
    title = models.CharField()
    description = models.TextField(blank=True)
    category = models.CharField(choices=AlertCategory.choices)
    url = models.URLField(max_length=500, blank=True)

    class Meta:
        ordering = ["id"]

    def __str__(self) -> str:
        return self.title


class LongTrailPoint(models.Model):
    long_trail = models.ForeignKey(
        Place,
        models.CASCADE,
        related_name="waypoints",
        limit_choices_to={"kind": PlaceKind.LONG_TRAIL},
    )
    external_id = models.CharField(blank=True, editable=False)
    category = models.CharField(choices=WaypointCategory.choices)
    name = models.CharField()
    note = models.CharField(blank=True, help_text="What the point is, such as Spring.")
    is_seasonal = models.BooleanField(null=True, blank=True)
    lon = models.FloatField("longitude")
    lat = models.FloatField("latitude")
    mile_from_start = models.FloatField()
    offset_m = models.FloatField(help_text="Straight-line distance from the trail.")
    source_name = models.CharField()
    source_url = models.URLField(max_length=500, blank=True)
    checked_at = models.DateTimeField(default=timezone.now)
    is_curated = models.BooleanField(default=False, help_text="Imports leave this point alone.")
    is_hidden = models.BooleanField(default=False)

    class Meta:
        ordering = ["mile_from_start", "id"]

    def __str__(self) -> str:
        return self.name


class DataSource(models.Model):
    """A dataset that has been imported, as credited by its latest import."""

    key = models.SlugField(primary_key=True)
    name = models.CharField()
    url = models.URLField(max_length=500, blank=True)
    license = models.CharField()
    supplies = models.CharField()
    priority = models.PositiveSmallIntegerField(help_text="The lowest value wins a conflict.")
    checked_at = models.DateTimeField()
    record_count = models.PositiveIntegerField(default=0)

    class Meta:
        ordering = ["priority", "key"]

    def __str__(self) -> str:
        return self.key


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
    source = models.ForeignKey(DataSource, models.CASCADE, null=True, blank=True)
    external_id = models.CharField(blank=True)
    content_hash = models.CharField(blank=True)

    def __str__(self) -> str:
        return self.name

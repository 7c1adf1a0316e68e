from django.contrib.gis.db import models
from django.contrib.postgres.indexes import GinIndex, GistIndex
from django.contrib.postgres.search import SearchVector, SearchVectorField
from django.db.models import F, Q
from django.db.models.functions import Now

from common.geometry import WEB_MERCATOR_SRID
from places.models import CampgroundType, Difficulty, Place, PlaceKind, RouteType

# Every pin is on the map from this zoom.
ALL_PINS_ZOOM = 12


class PlaceSummary(models.Model):
    """The columns that search, cards and pins read, in a table a tenth of the catalogue's size.

    `search.indexing` derives every row from the catalogue.
    """

    place = models.OneToOneField(Place, models.CASCADE, primary_key=True, related_name="summary")
    kind = models.CharField(choices=PlaceKind.choices)
    name = models.CharField()
    area_name = models.CharField()
    state_code = models.CharField()
    photo_url = models.CharField()
    photo_credit = models.CharField()
    route_type = models.CharField(choices=RouteType.choices, null=True)
    trailhead_name = models.CharField(null=True)
    length_m = models.FloatField(null=True)
    gain_m = models.FloatField(null=True)
    est_minutes = models.PositiveIntegerField(null=True)
    difficulty = models.CharField(choices=Difficulty.choices, null=True)
    dogs_allowed = models.BooleanField(null=True)
    accessible = models.BooleanField(null=True)
    campground_type = models.CharField(choices=CampgroundType.choices, null=True)
    price_usd = models.FloatField(null=True)
    site_count = models.PositiveIntegerField(null=True)

    search_text = models.TextField()
    search_vector = models.GeneratedField(
        # The "english" configuration drops stop words and stems, which breaks prefix matching.
        expression=SearchVector("search_text", config="simple"),
        output_field=SearchVectorField(),
        db_persist=True,
    )

    lon = models.FloatField()
    lat = models.FloatField()
    point = models.PointField(geography=True)
    # `point` as a unit vector: ordering by chord length equals ordering by spherical distance.
    x = models.FloatField()
    y = models.FloatField()
    z = models.FloatField()

    pin = models.PointField(srid=WEB_MERCATOR_SRID)
    pin_priority = models.FloatField()
    pin_min_zoom = models.PositiveSmallIntegerField(default=ALL_PINS_ZOOM)

    indexed_at = models.DateTimeField(help_text="When the copied values last changed.")

    class Meta:
        indexes = [
            GinIndex(fields=["search_vector"], name="summary_text", fastupdate=False),
            # Most places are trails, so an index on that kind costs more to read than it saves.
            models.Index(
                fields=["kind"], condition=~Q(kind=PlaceKind.TRAIL), name="summary_rare_kind"
            ),
            models.Index(fields=["difficulty", "dogs_allowed"], name="summary_difficulty"),
            models.Index(fields=["length_m", "gain_m"], name="summary_length_gain"),
            models.Index(fields=["gain_m", "length_m"], name="summary_gain_length"),
            models.Index(fields=["indexed_at", "place"], name="summary_indexed_at"),
            models.Index(fields=["kind"], condition=Q(accessible=True), name="summary_accessible"),
            # GeoDjango ignores `condition` if a geometry column is given in `fields`.
            *(
                GistIndex(F("point"), condition=Q(kind=kind), name=f"summary_point_{kind}")
                for kind in PlaceKind.values
            ),
            *(
                GistIndex(
                    F("pin"), condition=Q(pin_min_zoom__lte=zoom), name=f"summary_pin_z{zoom}"
                )
                for zoom in (5, 8)
            ),
        ]

    def __str__(self) -> str:
        return self.name


class RemovedSummary(models.Model):
    """A tombstone, from which phones learn to drop a place from their index."""

    place = models.OneToOneField(Place, models.CASCADE, primary_key=True, related_name="+")
    removed_at = models.DateTimeField(db_default=Now(), db_index=True)

    def __str__(self) -> str:
        return self.place_id


class SearchWord(models.Model):
    """The vocabulary of all summaries, for spelling correction."""

    word = models.CharField(primary_key=True, db_collation="C")
    place_count = models.PositiveIntegerField()

    def __str__(self) -> str:
        return self.word

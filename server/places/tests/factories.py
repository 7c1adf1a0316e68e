import factory
from django.contrib.gis.geos import LineString, Point
from django.utils import timezone

from places.models import (
    Campground,
    Campsite,
    DataSource,
    FactSource,
    LongTrailPoint,
    Park,
    ParkAlert,
    Place,
    Trail,
)


class PlaceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Place

    class Params:
        lon = -119.55
        lat = 37.73

    id = factory.Sequence(lambda index: f"place-{index:05}")
    kind = "trail"
    name = "Granite Ridge"
    point = factory.LazyAttribute(lambda place: Point(place.lon, place.lat, srid=4326))

    @factory.lazy_attribute
    def geometry(self):
        if self.kind in ("campground", "park"):
            return self.point
        return LineString(self.point.coords, (self.point.x, self.point.y + 0.01), srid=4326)


class TrailFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Trail

    place = factory.SubFactory(PlaceFactory)
    route_type = "one_way"
    length_m = 1112


class CampgroundFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Campground

    place = factory.SubFactory(PlaceFactory, kind="campground", name="Aspen Flat")
    type = "reservable"
    recreation_gov_id = factory.Sequence(lambda index: str(500_000 + index))


class CampsiteFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Campsite

    id = factory.Sequence(lambda index: f"site-{index:05}")
    campground = factory.SubFactory(CampgroundFactory)
    recreation_gov_id = factory.Sequence(lambda index: str(1000 + index))
    site_code = factory.Sequence(lambda index: f"{index:03}")
    kind = "both"


class ParkFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = Park

    place = factory.SubFactory(PlaceFactory, kind="park", name="Granite Park")


class ParkAlertFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = ParkAlert

    park = factory.SubFactory(PlaceFactory, kind="park", name="Granite Park")
    title = "Ridge Road is closed"
    category = "closure"


class LongTrailPointFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = LongTrailPoint

    long_trail = factory.SubFactory(PlaceFactory, kind="longtrail", name="Granite Crest Trail")
    category = "water"
    name = "Cold Spring"
    lon = -119.55
    lat = 37.735
    mile_from_start = 0.3
    offset_m = 0
    source_name = "Test agency"


class DataSourceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = DataSource

    key = factory.Sequence(lambda index: f"source_{index}")
    name = "Test agency"
    license = "Public domain"
    supplies = "Trails"
    priority = 10
    checked_at = factory.LazyFunction(timezone.now)
    record_count = 1


class FactSourceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FactSource

    place = factory.SubFactory(PlaceFactory)
    field = "geometry"
    source_name = "Test agency"
    checked_at = factory.LazyFunction(timezone.now)

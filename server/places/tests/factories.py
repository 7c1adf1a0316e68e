import factory
from django.contrib.gis.geos import LineString, Point
from django.utils import timezone

from places.models import Campground, FactSource, Place, Trail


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


class FactSourceFactory(factory.django.DjangoModelFactory):
    class Meta:
        model = FactSource

    place = factory.SubFactory(PlaceFactory)
    field = "geometry"
    source_name = "Test agency"
    checked_at = factory.LazyFunction(timezone.now)

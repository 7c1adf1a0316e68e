from django.utils import timezone

from places.models import Place, Trail
from places.tests.factories import PlaceFactory, TrailFactory
from search.models import ALL_PINS_ZOOM, PlaceSummary


def test_unchanged_place_keeps_indexed_at(index_catalogue):
    TrailFactory()
    index_catalogue()
    expected_time = PlaceSummary.objects.get().indexed_at

    index_catalogue()

    assert PlaceSummary.objects.get().indexed_at == expected_time


def test_changed_fact_reaches_summary(index_catalogue):
    TrailFactory()
    index_catalogue()
    Trail.objects.update(dogs_allowed=True)

    index_catalogue()

    assert PlaceSummary.objects.get().dogs_allowed is True


def test_removed_place_loses_summary(index_catalogue):
    TrailFactory()
    index_catalogue()
    Place.objects.update(removed_at=timezone.now())

    index_catalogue()

    assert not PlaceSummary.objects.exists()


def test_lower_priority_pin_in_same_cell_is_thinned(index_catalogue):
    park = PlaceFactory(kind="park")
    campground = PlaceFactory(kind="campground")

    index_catalogue()

    assert (park.summary.pin_min_zoom, campground.summary.pin_min_zoom) == (0, ALL_PINS_ZOOM)

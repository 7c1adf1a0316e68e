from importlib import import_module

from django.apps import apps

from places.models import Trail
from places.tests.factories import TrailFactory


def test_stored_long_trail_gets_anchors_at_its_ends(db):
    TrailFactory(place__kind="longtrail", length_m=1200)

    import_module("places.migrations.0003_distance_anchors").anchor_long_trail_ends(apps, None)

    assert Trail.objects.get().distance_anchors == [[0, 0], [1, 1200]]

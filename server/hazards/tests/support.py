import shapely
from django.utils import timezone

from hazards.feeds.storage import HazardRecord, replace_hazards
from hazards.models import Feed

DEFAULT_BOUNDS = (-110.01, 43.05, -109.99, 43.06)


def store_hazard(kind, bounds=DEFAULT_BOUNDS, **values):
    polygons = shapely.MultiPolygon([shapely.box(*bounds)])
    replace_hazards(kind, [HazardRecord("1", polygons, {"kind": kind, "title": "Ridge", **values})])
    Feed.objects.create(name=kind, checked_at=timezone.now())

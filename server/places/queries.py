from django.db.models import Prefetch, QuerySet

from places.models import Campsite, LongTrailPoint, Place


def get_detailed_places() -> QuerySet[Place]:
    """Return places with every relation that PlaceSerializer reads, in a fixed query count."""
    return Place.objects.select_related("trail", "campground", "park_facts").prefetch_related(
        "sources",
        "alerts",
        Prefetch("campground__sites", Campsite.objects.order_by("site_code", "id")),
        Prefetch("waypoints", LongTrailPoint.objects.filter(is_hidden=False)),
    )

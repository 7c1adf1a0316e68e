from django.db.models import QuerySet

from places.models import Place


def get_detailed_places() -> QuerySet[Place]:
    """Return places with every relation that PlaceSerializer reads, in a fixed query count."""
    return Place.objects.select_related("trail").prefetch_related("sources")

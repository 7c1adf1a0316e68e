from django.contrib.gis.db.models import Collect
from django.contrib.gis.db.models.functions import Envelope
from django.db.models import OuterRef, Prefetch, QuerySet, Subquery

from places.models import Campsite, LongTrailPoint, Place


def get_detailed_places() -> QuerySet[Place]:
    """Return places with every relation that PlaceSerializer reads, in a fixed query count."""
    member_envelope = (
        Place.objects.filter(park=OuterRef("pk"), removed_at=None)
        .values("park")
        .annotate(envelope=Envelope(Collect("geometry")))
        .values("envelope")
    )
    return (
        Place.objects.annotate(member_envelope=Subquery(member_envelope))
        .select_related("trail", "campground", "park_facts")
        .prefetch_related(
            "sources",
            "alerts",
            Prefetch("campground__sites", Campsite.objects.order_by("site_code", "id")),
            Prefetch("waypoints", LongTrailPoint.objects.filter(is_hidden=False)),
        )
    )

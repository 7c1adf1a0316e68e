from hazards.models import Hazard, HazardKind

URGENCY_ORDER = HazardKind.values


def get_badge_kinds(place_ids: list[str]) -> dict[str, str]:
    """Return the most urgent kind of hazard over each place that has one."""
    rows = Hazard.objects.filter_active().filter(places__in=place_ids).values_list("places", "kind")
    return dict(sorted(rows, key=lambda row: -URGENCY_ORDER.index(row[1])))

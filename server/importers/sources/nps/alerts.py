from collections import defaultdict
from collections.abc import Iterator

from importers.normalization.text import clean_text, clean_url, strip_html
from importers.readers.nps_api import ApiRow, parse_endpoint
from importers.records import Alert, Item, Rejection, Supplement
from importers.source import ImportContext, Source, SourceError
from importers.sources.attributions import NPS
from importers.sources.nps import parks
from places.models import AlertCategory, PlaceKind

CATEGORIES = {
    "Danger": AlertCategory.DANGER,
    "Park Closure": AlertCategory.CLOSURE,
    "Information": AlertCategory.INFORMATION,
}


def read_items(context: ImportContext) -> Iterator[Item]:
    """Yield a list for every park, so that a park without alerts also has a check date."""
    alerts_by_park = defaultdict(list)
    for result in parse_endpoint("alerts", context, parse_alert):
        # Skipping the row would tell hikers that its park has no such alert.
        if isinstance(result, Rejection):
            raise SourceError(f"alert {result.external_id} is unusable: {result.reason}")
        alerts_by_park[result[0]].append(result[1])
    places = context.scope.get_places(PlaceKind.PARK).filter(records__source_id=parks.SOURCE.key)
    for place_id, park_code, url in places.values_list("id", "records__park_code", "agency_url"):
        alerts = sorted(
            alerts_by_park[park_code],
            key=lambda alert: (AlertCategory.values.index(alert["category"]), alert["title"]),
        )
        yield Supplement(place_id, PlaceKind.PARK, {"alerts": alerts}, url)


def parse_alert(row: ApiRow) -> tuple[str, Alert]:
    return row["parkCode"], {
        "title": clean_text(strip_html(row["title"])),
        "description": clean_text(strip_html(row.get("description"))),
        "category": CATEGORIES.get(row["category"], AlertCategory.CAUTION),
        "url": clean_url(row.get("url")),
    }


SOURCE = Source("nps_alerts", NPS, "Park-wide alerts and closures", 10, read_items)

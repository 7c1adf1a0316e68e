"""Fetches the curated links, and dates the facts that cite those which answer."""

import logging

from django.utils import timezone

from common.http import UpstreamError, fetch_bytes
from importers.models import LinkCheck
from importers.resolution.curated_rules import load_curated_rules
from places.models import FactSource

logger = logging.getLogger(__name__)

MAX_PAGE_BYTES = 10_000_000


def check_curated_links() -> None:
    for rule in load_curated_rules():
        try:
            fetch_bytes(rule.url, max_bytes=MAX_PAGE_BYTES)
        except UpstreamError as error:
            logger.warning("curated link %s failed: %s", rule.url, error)
            LinkCheck.objects.update_or_create(url=rule.url, defaults={"error": str(error)})
        else:
            now = timezone.now()
            LinkCheck.objects.update_or_create(
                url=rule.url, defaults={"checked_at": now, "error": ""}
            )
            FactSource.objects.filter(source_url=rule.url, method=rule.method).update(
                checked_at=now
            )

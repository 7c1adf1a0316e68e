"""Records which curated links answer. A page that loads does not verify the rule citing it."""

import logging

from django.utils import timezone

from common.http import UpstreamError, fetch_bytes
from importers.models import LinkCheck
from importers.resolution.curated_rules import load_curated_rules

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
            LinkCheck.objects.update_or_create(
                url=rule.url, defaults={"checked_at": timezone.now(), "error": ""}
            )

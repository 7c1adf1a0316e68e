"""The worker's scheduled refreshes. Times are UTC."""

import logging

from django.core.management import CommandError, call_command
from procrastinate.contrib.django import app

from importers.link_check import check_curated_links

logger = logging.getLogger(__name__)


@app.periodic(cron="0 8 * * 2")
@app.task(queue="imports", queueing_lock="refresh_catalogue")
def refresh_catalogue(timestamp: int) -> None:
    import_sources()


@app.periodic(cron="10 * * * *")
@app.task(queue="imports", queueing_lock="refresh_park_alerts")
def refresh_park_alerts(timestamp: int) -> None:
    import_sources("nps_alerts")


@app.periodic(cron="30 7 * * *")
@app.task(queue="imports", queueing_lock="check_links")
def check_links(timestamp: int) -> None:
    check_curated_links()


def import_sources(*source_keys: str) -> None:
    try:
        call_command("import_places", *source_keys)
    except CommandError as error:
        logger.error("import_places kept the stored data of %s", error)

"""The worker's scheduled refreshes. Times are UTC."""

import logging

from django.core.management import call_command
from procrastinate.contrib.django import app

from importers.link_check import check_curated_links
from importers.pipeline import run_import
from importers.source import ImportContext, SourceError
from importers.sources.nps import alerts

logger = logging.getLogger(__name__)


@app.periodic(cron="0 8 * * 2")
@app.task(queue="imports", queueing_lock="refresh_catalogue")
def refresh_catalogue(timestamp: int) -> None:
    call_command("import_places")


@app.periodic(cron="10 * * * *")
@app.task(queue="imports", queueing_lock="refresh_park_alerts")
def refresh_park_alerts(timestamp: int) -> None:
    try:
        report = run_import(alerts.SOURCE, ImportContext(alerts.SOURCE.attribution))
    except SourceError as error:
        logger.warning("park alerts were not refreshed: %s", error)
    else:
        logger.info("park alerts: %s", report.format_summary())


@app.periodic(cron="30 7 * * *")
@app.task(queue="imports", queueing_lock="check_links")
def check_links(timestamp: int) -> None:
    check_curated_links()

"""Runs each import of a dataset once. A table of finished steps lets a seed resume."""

import time
from dataclasses import dataclass

from django.db import connection, transaction
from django.utils import timezone

from importers.pipeline import run_import
from importers.source import ImportContext, Source
from importers.waypoints import refresh_waypoints
from places.models import DataSource, Place
from search.indexing import index_places, refresh_aggregates


@dataclass(frozen=True)
class SeedStep:
    label: str
    source: Source
    context: ImportContext


def load_dataset(dataset_name: str, steps: list[SeedStep]) -> None:
    finished_labels = begin_dataset(dataset_name)
    started_at_s = time.monotonic()
    for number, step in enumerate(steps, start=1):
        if step.label in finished_labels:
            continue
        with transaction.atomic(), connection.cursor() as cursor:
            report = run_import(step.source, step.context)
            if step is steps[-1]:
                refresh_waypoints()
            cursor.execute("INSERT INTO dev_seed_step VALUES (%s, %s)", [dataset_name, step.label])
        elapsed_s = time.monotonic() - started_at_s
        print(f"[{number}/{len(steps)}, {elapsed_s:.0f} s] {step.label}: {report.format_summary()}")
    print(
        f"The {dataset_name} dataset has {Place.objects.filter(removed_at=None).count():,} places."
    )


@transaction.atomic
def begin_dataset(dataset_name: str) -> set[str]:
    """Withdraw the places of any other dataset, and return the labels of the finished steps."""
    with connection.cursor() as cursor:
        cursor.execute("CREATE TABLE IF NOT EXISTS dev_seed_step (dataset text, label text)")
        cursor.execute("DELETE FROM dev_seed_step WHERE dataset <> %s", [dataset_name])
        if cursor.rowcount:
            withdraw_catalogue()
        cursor.execute("SELECT label FROM dev_seed_step")
        return {label for (label,) in cursor.fetchall()}


def withdraw_catalogue() -> None:
    """Places are only marked as removed, so bookmarks and reviews survive a switch back."""
    DataSource.objects.all().delete()
    Place.objects.filter(removed_at=None).update(removed_at=timezone.now())
    index_places(Place.objects.values_list("id", flat=True))
    refresh_aggregates()

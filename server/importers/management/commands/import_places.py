from argparse import ArgumentParser, ArgumentTypeError
from datetime import UTC, datetime
from pathlib import Path
from typing import Any

from django.core.management.base import BaseCommand, CommandError
from django.utils import timezone

from common.geometry import Bounds, parse_bounds
from importers.normalization.states import parse_states
from importers.pipeline import run_import
from importers.report import EXAMPLE_COUNT, ImportReport
from importers.source import ImportContext, Scope, Source, SourceError, SourceNotConfiguredError
from importers.sources.registry import SOURCES
from importers.waypoints import refresh_waypoints


def parse_box(text: str) -> Bounds:
    try:
        return parse_bounds(text)
    except ValueError as error:
        raise ArgumentTypeError(str(error)) from error


def parse_state(text: str) -> str:
    if not (state_codes := parse_states(text)):
        raise ArgumentTypeError(f"expected a US state such as CA, got {text!r}")
    return state_codes[0]


def parse_path(text: str) -> Path:
    if not (path := Path(text).resolve()).exists():
        raise ArgumentTypeError(f"{path} does not exist")
    return path


def parse_date(text: str) -> datetime:
    try:
        date = datetime.strptime(text, "%Y-%m-%d").replace(tzinfo=UTC)
    except ValueError as error:
        raise ArgumentTypeError(f"expected YYYY-MM-DD, got {text!r}") from error
    if date > timezone.now():
        raise ArgumentTypeError(f"{text} is in the future")
    # Noon UTC falls on the same date in every state.
    return min(date.replace(hour=12), timezone.now())


class Command(BaseCommand):
    help = "Imports trails, campgrounds and parks from their official addresses or from files."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument(
            "sources", nargs="*", metavar="SOURCE", help=f"default: all of {', '.join(SOURCES)}"
        )
        parser.add_argument("--state", type=parse_state, help="import only this state")
        parser.add_argument(
            "--bbox", type=parse_box, help="import only --bbox=WEST,SOUTH,EAST,NORTH"
        )
        parser.add_argument(
            "--file", type=parse_path, nargs="+", action="extend", help="read one SOURCE from files"
        )
        parser.add_argument(
            "--checked-at",
            type=parse_date,
            help="when the files were downloaded (default: their modification time)",
        )
        parser.add_argument(
            "--remove-missing",
            action="store_true",
            help="treat the input as complete and remove every stored row that it omits",
        )

    def handle(self, *args: Any, **options: Any) -> None:
        keys = options["sources"]
        if unknown_keys := [key for key in keys if key not in SOURCES]:
            raise CommandError(
                f"unknown source {unknown_keys[0]!r}; choose from {', '.join(SOURCES)}"
            )
        if options["file"] and len(keys) != 1:
            raise CommandError("--file needs exactly one SOURCE")
        if options["checked_at"] and not options["file"]:
            raise CommandError("--checked-at needs --file")

        sources = [source for source in SOURCES.values() if source.key in keys or not keys]
        reports, failed_keys = [], []
        for number, source in enumerate(sources, start=1):
            self.stdout.write(f"[{number}/{len(sources)}] {source.key}")
            try:
                reports.append(self.import_source(source, options))
            except SourceError as error:
                if isinstance(error, SourceNotConfiguredError) and not keys:
                    self.write_detail(f"skipped: {error}")
                else:
                    self.stderr.write(f"  {source.key} failed and changed nothing: {error}")
                    failed_keys.append(source.key)
        if any(report.has_waypoint_inputs for report in reports):
            self.stdout.write(f"{refresh_waypoints():,} long-trail waypoints")
        if failed_keys:
            raise CommandError(f"failed sources: {', '.join(failed_keys)}")

    def import_source(self, source: Source, options: dict[str, Any]) -> ImportReport:
        paths = tuple(options["file"] or ())
        file_dates = (datetime.fromtimestamp(path.stat().st_mtime, UTC) for path in paths)
        context = ImportContext(
            attribution=source.attribution,
            paths=paths,
            checked_at=options["checked_at"] or min([*file_dates, timezone.now()]),
            scope=Scope(options["state"] or "", options["bbox"]),
            remove_missing=options["remove_missing"],
        )
        report = run_import(source, context, self.write_detail)
        self.write_detail(report.format_summary())
        for line in report.format_details(None if options["verbosity"] > 1 else EXAMPLE_COUNT):
            self.write_detail(line)
        return report

    def write_detail(self, message: str) -> None:
        self.stdout.write(f"  {message}")

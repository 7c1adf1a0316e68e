from datetime import UTC, datetime
from pathlib import Path

import pytest
import shapely

from common.http import UpstreamError
from importers.records import Rejection
from importers.source import Scope, SourceError
from importers.tests.support import build_campground, import_items, list_place_names
from places.models import Campground, DataSource, FactSource, Place
from search.models import PlaceSummary

pytestmark = pytest.mark.django_db

OLD_DATE = datetime(2021, 8, 1, tzinfo=UTC)


def build_campgrounds(count):
    return [build_campground(str(index), f"Flat {index}") for index in range(count)]


def build_nevada_campground():
    record = build_campground("nevada", "Sage Flat")
    record.geometry = shapely.Point(-116.5, 39.5)
    return record


def test_imported_place_is_searchable_with_its_state():
    import_items([build_campground()])

    assert PlaceSummary.objects.values_list("name", "state_code").get() == ("Aspen Flat", "CA")


def test_fact_is_dated_by_its_input_not_by_the_import():
    import_items([build_campground(price_usd=12)], checked_at=OLD_DATE)

    assert FactSource.objects.get(field="priceUsd").checked_at == OLD_DATE


def test_unknown_fact_has_no_value_and_no_source():
    import_items([build_campground(price_usd=None)])

    assert Campground.objects.get().price_usd is None
    assert not FactSource.objects.filter(field="priceUsd").exists()


def test_second_import_leaves_the_place_unchanged():
    import_items([build_campground()])
    expected_row = Place.objects.values().get()

    report = import_items([build_campground()])

    assert (report.unchanged_count, Place.objects.values().get()) == (1, expected_row)


def test_newer_download_renews_the_check_date():
    import_items([build_campground()], checked_at=OLD_DATE)

    import_items([build_campground()])

    assert FactSource.objects.get().checked_at > OLD_DATE


def test_renamed_place_keeps_its_id():
    import_items([build_campground()])
    place_id = Place.objects.get().id

    import_items([build_campground(name="Cedar Flat")])

    assert Place.objects.values_list("id", "name").get() == (place_id, "Cedar Flat")


def test_place_missing_from_a_download_is_marked_removed_and_leaves_search():
    import_items(build_campgrounds(20))

    import_items(build_campgrounds(19))

    assert Place.objects.exclude(removed_at=None).get().name == "Flat 19"
    assert PlaceSummary.objects.count() == DataSource.objects.get().record_count == 19


def test_relisted_place_is_restored():
    for count in (20, 19, 20):
        import_items(build_campgrounds(count))

    assert Place.objects.count() == len(list_place_names()) == 20


@pytest.mark.parametrize("row_count", [0, 10])
def test_empty_or_truncated_download_removes_nothing(row_count):
    import_items(build_campgrounds(20))

    import_items(build_campgrounds(row_count))

    assert len(list_place_names()) == 20


@pytest.mark.parametrize(("remove_missing", "expected_count"), [(False, 20), (True, 19)])
def test_file_removes_places_only_on_request(remove_missing, expected_count):
    import_items(build_campgrounds(20))

    import_items(build_campgrounds(19), paths=(Path("part.json"),), remove_missing=remove_missing)

    assert len(list_place_names()) == expected_count


def test_row_that_turns_unusable_keeps_its_place():
    import_items(build_campgrounds(20))

    import_items([*build_campgrounds(19), Rejection("19", "no coordinates")])

    assert len(list_place_names()) == 20


def test_download_that_fails_midway_writes_nothing():
    def read_items():
        yield build_campground()
        raise UpstreamError("agency.example returned HTTP 503")

    with pytest.raises(SourceError, match="503"):
        import_items(read_items())

    assert not Place.objects.exists()


def test_interrupt_while_writing_leaves_the_catalogue_whole(monkeypatch):
    def interrupt(place_ids):
        raise KeyboardInterrupt

    import_items([build_campground()])
    monkeypatch.setattr("importers.resolution.resolver.index_places", interrupt)

    with pytest.raises(KeyboardInterrupt):
        import_items(build_campgrounds(3))

    assert list_place_names() == ["Aspen Flat"]


@pytest.mark.parametrize("scope", [Scope("NV"), Scope(box=(-117, 39, -116, 40))])
def test_scope_limits_what_is_created(scope):
    import_items([build_campground(), build_nevada_campground()], scope=scope)

    assert list_place_names() == ["Sage Flat"]


def test_scope_limits_what_is_removed():
    import_items([build_campground(), build_nevada_campground()])

    import_items([build_nevada_campground()], scope=Scope("NV"), remove_missing=True)

    assert list_place_names() == ["Aspen Flat", "Sage Flat"]


def test_report_groups_rejections_by_reason():
    report = import_items(
        [build_campground(), build_campground("2", ""), build_campground("3", "")]
    )

    assert report.format_details() == ["2 rejected: no name (2, 3)"]

import csv
import io
import zipfile

import pytest

from importers.pipeline import run_import
from importers.source import ImportContext, SourceError
from importers.sources.ridb.archive import EXPORT_URL, TABLE_COLUMNS
from importers.sources.ridb.facilities import SOURCE
from places.models import Campground, Campsite, Place

FACILITY = ("7", "1", "ASPEN FLAT", "Campground", "", "", "-119.5", "37.7", "true", "true")


def build_site_row(site_id="1", site_type="STANDARD", use="Overnight"):
    return (site_id, "7", f"A{site_id}", site_type, use, "", "false")


@pytest.fixture
def write_export(tmp_path):
    def write(**tables):
        tables = {"Facilities": [FACILITY], "Campsites": [build_site_row()]} | tables
        with zipfile.ZipFile(tmp_path / "export.zip", "w") as archive:
            for table, columns in TABLE_COLUMNS.items():
                content = io.StringIO()
                csv.writer(content).writerows([columns, *tables.get(table, [])])
                archive.writestr(f"{table}_API_v1.csv", content.getvalue())
        return tmp_path / "export.zip"

    return write


@pytest.fixture
def import_export(import_file, write_export):
    return lambda **tables: import_file(SOURCE, write_export(**tables))


@pytest.mark.django_db
def test_downloads_the_export_from_its_official_address(respx_mock, write_export):
    respx_mock.get(EXPORT_URL).respond(content=write_export().read_bytes())

    run_import(SOURCE, ImportContext(SOURCE.attribution))

    assert (
        Campground.objects.get().booking_url == "https://www.recreation.gov/camping/campgrounds/7"
    )


@pytest.mark.parametrize(
    ("name", "value", "column", "expected_value"),
    [
        ("Pets Allowed", "Pets Allowed", "pets_allowed", True),
        ("Pets Allowed", "No", "pets_allowed", False),
        ("Pets Allowed", "Horse", "pets_allowed", None),
        ("Shade ", "Yes", "shade", "partial"),
        ("Shade", "Full", "shade", "full"),
        ("Shade", "", "shade", None),
        ("Electricity Hookup", "30 amp", "hookups", ["electric"]),
        ("Electricity Hookup", "N/A", "hookups", []),
        ("Full Hookup", "20/30/50", "hookups", ["electric", "water", "sewer"]),
        ("Water Hookup", "No", "absent_hookups", ["water"]),
        ("Water Spigot", "Y", "water_available", True),
        ("Proximity to Water", "Riverfront", "water_available", None),
        ("Max Vehicle Length", "35", "max_vehicle_ft", 35),
        ("Max Vehicle Length", "0", "max_vehicle_ft", None),
    ],
)
def test_reads_site_attributes(import_export, name, value, column, expected_value):
    import_export(CampsiteAttributes=[("1", name, value)])

    assert getattr(Campsite.objects.get(), column) == expected_value


@pytest.mark.parametrize("rv_row", [("1", "FIFTH WHEEL", "27.0"), ("1", "27.0", "FIFTH WHEEL")])
def test_reads_equipment_with_its_columns_in_either_order(import_export, rv_row):
    import_export(PermittedEquipment=[rv_row, ("1", "Tent", "0")])

    assert Campsite.objects.values_list("kind", "max_vehicle_ft").get() == ("both", 27)


def test_skips_management_and_day_use_sites(import_export):
    import_export(
        Campsites=[
            build_site_row(),
            build_site_row("2", "MANAGEMENT"),
            build_site_row("3", use="Day"),
        ]
    )

    assert Campsite.objects.get().site_code == "A1"


def test_site_keeps_its_id_when_its_campground_changes(import_export):
    import_export()
    site_id = Campsite.objects.get().id

    import_export(Campsites=[build_site_row("2"), build_site_row()])

    assert Campsite.objects.get(site_code="A1").id == site_id


def test_site_photo_without_a_credit_is_credited_to_the_publisher(import_export):
    import_export(
        Media=[("Image", "1", "Campsite", "https://cdn.example/1.jpg", "Pad", "", "true")]
    )

    assert Campsite.objects.get().photos[0]["credit"] == "Recreation.gov"


def test_unreservable_campground_has_an_unknown_type(import_export):
    import_export(Facilities=[(*FACILITY[:-2], "false", "true")])

    assert Campground.objects.values_list("type", "booking_url").get() == (None, "")


def test_state_under_the_postal_code_header_confirms_a_repair(import_export):
    import_export(
        Facilities=[(*FACILITY[:6], "119.5", *FACILITY[7:])],
        RecAreaAddresses=[("1", "95389", "CA")],
    )

    assert Place.objects.get().point.x == -119.5


def test_table_cut_in_the_middle_of_a_row_fails_the_import(import_export):
    with pytest.raises(SourceError, match=r"Campsites_API_v1\.csv is truncated at line 3"):
        import_export(Campsites=[build_site_row(), ("2", "7")])

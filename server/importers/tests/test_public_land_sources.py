import pytest
from django.utils import timezone

from importers.link_check import check_curated_links
from importers.models import LinkCheck
from importers.records import Supplement
from importers.resolution.curated_rules import CuratedRule
from importers.source import COMMUNITY_PRIORITY
from importers.sources.usfs.sites import name_dispersed_site, parse_water
from importers.tests.support import (
    build_campground,
    build_feature,
    create_line,
    create_point,
    import_items,
    list_place_names,
)
from places.models import Campground, FactSource, Park, Place, Trail

FOREST_TRAIL = build_feature(
    create_line((0, 0), (0, 1000)),
    trail_cn="5330.003221",
    trail_name="GOAT LAKE",
    trail_type="TERRA",
    allowed_terra_use="321",
    admin_org="041404",
    hiker_pedestrian_managed="06/01-09/30",
)


def build_forest_site(**properties):
    defaults = {"site_cn": "1", "site_name": "LOST CREEK", "site_type": "CAMPGROUND"}
    return build_feature(create_point(), **defaults | properties)


def build_parcel(x_m, radius_deg=0.004, state_code="CA"):
    boundary = create_point(x_m).buffer(radius_deg)
    return build_feature(
        boundary, Unit_Nm="Oak State Park", State_Nm=state_code, Des_Tp="SP", GIS_Acres=120
    )


def test_forest_trail_gets_a_readable_name_forest_and_season(import_features):
    import_features("usfs_trails", FOREST_TRAIL)

    assert Place.objects.values_list("name", "area_name", "trail__season_text").get() == (
        "Goat Lake Trail",
        "Sawtooth National Forest",
        "Managed for hiking June 1 to September 30",
    )


def test_agency_wide_dog_rule_is_labeled_as_one(import_features):
    import_features("usfs_trails", FOREST_TRAIL)

    assert Trail.objects.get().dogs_allowed is True
    assert FactSource.objects.get(field="dogsAllowed").method.startswith("Agency-wide rule")


def test_curated_rule_stays_unverified_after_its_link_loads(import_features, respx_mock):
    import_features("usfs_trails", FOREST_TRAIL)
    respx_mock.get().respond(200)

    check_curated_links()

    source = FactSource.objects.get(field="permitText")
    assert (source.source_name, source.checked_at) == ("Tarnway’s summary", None)


def test_verified_rule_is_dated_and_credited_to_its_publisher():
    verified_at = timezone.now()

    rule = CuratedRule({}, {}, "Test agency", "https://agency.example", verified_at=verified_at)

    assert (rule.provenance.source_name, rule.provenance.checked_at) == ("Test agency", verified_at)


@pytest.mark.parametrize(("status_code", "expected_has_error"), [(200, False), (404, True)])
def test_link_check_records_a_failure(db, respx_mock, status_code, expected_has_error):
    respx_mock.get().respond(status_code)

    check_curated_links()

    assert {bool(check.error) for check in LinkCheck.objects.all()} == {expected_has_error}


def test_community_dog_ban_overrides_the_agency_wide_rule(import_features):
    import_features("usfs_trails", FOREST_TRAIL)
    dog_ban = Supplement(Place.objects.get().id, "trail", {"dogs_allowed": False})

    import_items([dog_ban], key="community", priority=COMMUNITY_PRIORITY)

    assert Trail.objects.get().dogs_allowed is False


@pytest.mark.parametrize(
    ("site_type", "expected_price"), [("CAMPING AREA", 0), ("CAMPGROUND", None)]
)
def test_no_fee_flag_makes_only_a_dispersed_site_free(import_features, site_type, expected_price):
    import_features("usfs_sites", build_forest_site(site_type=site_type, fee_charged="N"))

    assert Campground.objects.get().price_usd == expected_price


def test_closed_site_is_marked_with_the_reason(import_features):
    site = build_forest_site(seasonal_operational_status="CLOSED", op_status_reason="FLOOD DAMAGE")

    import_features("usfs_sites", site)

    assert Campground.objects.get().closure_text == "Closed: flood damage"


@pytest.mark.parametrize(
    ("label", "expected_name"),
    [
        ("POW369RD-007", "Forest Road 369 Dispersed Site 7"),
        ("RD 413 SITE 19", "Forest Road 413 Dispersed Site 19"),
        ("FS ROAD 2667 SPUR (@ 48.6, -116.5)", "Forest Road 2667 Dispersed Site"),
        ("FIRE PREV. DISP. SITE #76G", "Dispersed Site 76G"),
        ("BOTTLE BAY-001", "Bottle Bay 1"),
        ("", "Dispersed Site"),
    ],
)
def test_names_a_dispersed_site_from_its_inventory_label(label, expected_name):
    assert name_dispersed_site(label) == expected_name


@pytest.mark.parametrize(
    ("text", "expected_status"),
    [
        ("Yes, drinking water is available from a hand pump", "yes"),
        ("Potable water is typically available June through September", "seasonal"),
        ("No; drinking water is available at nearby campgrounds", "no"),
        ("Drinking water not available", "no"),
        ("Non-potable water", "no"),
        ("There is no potable water", "no"),
        ("No Data", None),
    ],
)
def test_reads_water_availability(text, expected_status):
    assert parse_water(text) == expected_status


def test_website_listing_adds_its_fee_to_the_inventorys_campground(import_features):
    import_features("usfs_sites", build_forest_site())
    listing = build_feature(
        create_point(60),
        recareaname="Lost Creek Campground",
        markeractivity="Campground Camping",
        feedescription="$24&nbsp;per site<br />$5 for extra vehicle",
    )

    import_features("usfs_opportunities", listing)

    assert Campground.objects.get().price_usd == 24


def test_blm_pitches_in_a_spreadsheet_export_become_one_campground(import_file, tmp_path):
    subtype = "Campsite - Primitive - Non Reservable - No Fee"
    rows = [
        f"{subtype},Loon Lake Site {number},CA,{{{number}}},-119.50{number},37.7"
        for number in (1, 2)
    ]
    header = "Feature Subtype,Feature Name,Administrative State,Original_GlobalID,x,y"
    (tmp_path / "sites.csv").write_text("\r\n".join([header, *rows]), encoding="utf-8-sig")

    import_file("blm_sites", tmp_path / "sites.csv")

    row = Campground.objects.values_list("place__name", "type", "price_usd", "site_count").get()
    assert row == ("Loon Lake", "dispersed", 0, 2)


def test_parcels_of_one_state_park_are_merged(import_features):
    import_features("state_parks", build_parcel(0), build_parcel(2000))

    assert (list_place_names(), Park.objects.get().area_acres) == (["Oak State Park"], 240)


@pytest.mark.parametrize(("radius_deg", "expected_park_count"), [(0.0005, 1), (0.003, 2)])
def test_parcel_across_a_state_line_is_a_park_unless_it_is_a_sliver(
    import_features, radius_deg, expected_park_count
):
    import_features("state_parks", build_parcel(0), build_parcel(380, radius_deg, "NV"))

    assert Park.objects.count() == expected_park_count


def test_campground_inside_a_state_park_is_found_by_the_parks_name(import_features, api_client):
    import_items([build_campground()])

    import_features("state_parks", build_parcel(0))

    response = api_client.get("/api/v1/places/", {"q": "oak state park", "kind": "campground"})
    assert [row["name"] for row in response.json()["results"]] == ["Aspen Flat"]

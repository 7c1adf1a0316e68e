import pytest
import shapely

from importers.normalization.fees import parse_nightly_fee
from importers.normalization.states import parse_states, validate_point
from importers.normalization.text import clean_name, clean_url, format_phone, summarize_html
from importers.records import RowError


@pytest.mark.parametrize(
    ("text", "expected_name"),
    [
        ("UPPER PINES", "Upper Pines"),
        ("PARKSVILLE LAKE RV CAMPGROUND", "Parksville Lake RV Campground"),
        ("ABRAM'S CREEK CG", "Abram's Creek Campground"),
        ("OVERLOOK (KS)", "Overlook"),
        ("ELK CREEK (CLEARWATER NF)", "Elk Creek"),
        ("Mount Hunt Trail Trail", "Mount Hunt Trail"),
        ("McGurk  Meadow ", "McGurk Meadow"),
        ("No Data", ""),
    ],
)
def test_cleans_names(text, expected_name):
    assert clean_name(text) == expected_name


def test_summary_is_the_first_section_as_plain_text():
    markup = "<h2>Overview</h2><p>Oak &amp; pine<script>x()</script></p><h2>Rules</h2>None"

    assert summarize_html(markup) == "Oak & pine"


@pytest.mark.parametrize("url", ["javascript:alert(1)", "http://localhost:3000/api", "see office"])
def test_drops_links_that_are_not_public_web_pages(url):
    assert clean_url(url) == ""


@pytest.mark.parametrize("text", ["2093720200", "209/372-0200", "+1 209.372.0200 (office)"])
def test_formats_phone_numbers(text):
    assert format_phone(text) == "(209) 372-0200"


@pytest.mark.parametrize(
    ("text", "expected_fee"),
    [
        ("No fee.", 0),
        ("$28", 28),
        ("Overnight Use:\nSingle Site: $6 per night\nDouble Site: $12 per night", 6),
        ("$5 per extra vehicle per night, $12.50 per site", 12.5),
        ("Day Use:\n$3 per vehicle per day", None),
        ("No fee in winter", None),
    ],
)
def test_reads_the_standard_nightly_fee(text, expected_fee):
    assert parse_nightly_fee(text) == expected_fee


def test_reads_states_by_code_or_name():
    assert parse_states("Oregon", "MONTANA", " ca", "STATE MAPPING BROKEN") == ("OR", "MT", "CA")


@pytest.mark.parametrize("position", [(113.64, 37.38), (37.38, -113.64), (37.38, -66.36)])
def test_repairs_a_coordinate_that_its_state_confirms(position):
    point, _ = validate_point(shapely.Point(position), ("UT",))

    assert (point.x, point.y) == pytest.approx((-113.64, 37.38))


@pytest.mark.parametrize(
    ("position", "states", "expected_reason"),
    [
        ((0, 0), ("UT",), "no coordinates"),
        ((113.64, 37.38), (), "outside the United States"),
        ((113.64, 37.38), ("ME",), "outside its state"),
        ((-113.64, 37.38), ("ME",), "outside its state"),
    ],
)
def test_rejects_a_coordinate_that_no_state_confirms(position, states, expected_reason):
    with pytest.raises(RowError, match=expected_reason):
        validate_point(shapely.Point(position), states)


@pytest.mark.parametrize(
    ("position", "states", "expected_state"),
    [
        ((144.7, 13.45), ("GU",), "GU"),
        ((-110.5, 44.6), ("ID", "MT", "WY"), "WY"),
        ((-119.8, 39.3), ("CA",), "NV"),
        ((-114.494, 32.896), ("AZ",), "CA"),
    ],
)
def test_state_is_the_one_that_holds_the_point(position, states, expected_state):
    assert validate_point(shapely.Point(position), states)[1] == expected_state

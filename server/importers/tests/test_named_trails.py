import pytest

from importers.tests.support import (
    build_feature,
    build_nps_point,
    build_nps_segment,
    create_line,
    list_place_names,
)
from places.models import Place, Trail, TrailSegment

RIDGE = build_nps_segment("Ridge Trail", (0, 0), (0, 1000))


def test_segments_whose_ends_are_within_25_m_are_stitched(import_features):
    import_features("nps_trails", RIDGE, build_nps_segment("RIDGE TRAIL", (0, 2000), (0, 1020)))

    assert Trail.objects.get().length_m == pytest.approx(2000, rel=0.01)


def test_short_segment_with_another_name_continues_a_trail(import_features):
    bridge = build_nps_segment("Creek Bridge", (0, 1000), (0, 1100))

    import_features(
        "nps_trails", RIDGE, bridge, build_nps_segment("Ridge Trail", (0, 1100), (0, 2000))
    )

    assert list_place_names() == ["Ridge Trail"]


def test_disconnected_pieces_become_sections(import_features):
    import_features("nps_trails", RIDGE, build_nps_segment("Ridge Trail", (0, 1200), (0, 2000)))

    assert list_place_names() == ["Ridge Trail (section 1)", "Ridge Trail (section 2)"]


def test_ring_with_a_stem_is_a_loop_that_walks_the_stem_twice(import_features):
    ring = build_nps_segment(
        "Ridge Trail", (0, 1000), (900, 1000), (900, 1900), (0, 1900), (0, 1000)
    )

    import_features("nps_trails", RIDGE, ring)

    trail = Trail.objects.get()
    assert (trail.route_type, trail.length_m) == ("loop", pytest.approx(5600, rel=0.01))


def test_line_surveyed_twice_is_not_a_loop(import_features):
    import_features("nps_trails", RIDGE, build_nps_segment("Ridge Trail", (8, 0), (8, 1000)))

    assert Trail.objects.get().route_type == "one_way"


def test_trail_starts_at_its_trailhead(import_features):
    import_features("nps_points", build_nps_point("North Trailhead", "Trailhead", 0, 1000))

    import_features("nps_trails", RIDGE)

    assert Place.objects.get().point.y == pytest.approx(RIDGE["geometry"]["coordinates"][-1][1])


@pytest.mark.parametrize(
    "properties",
    [{"TRLSTATUS": "Temporarily Closed"}, {"TRLUSE": "Bicycle"}, {"TRLTYPE": "Water Trail"}],
)
def test_closed_and_non_hiking_segments_are_not_drawn(import_features, properties):
    import_features("nps_trails", RIDGE, build_nps_segment("Other", (0, 0), (900, 0), **properties))

    assert TrailSegment.objects.get().name == "Ridge Trail"


@pytest.mark.parametrize(("name", "length_m"), [("Overlook Trail", 300), ("Bike Path", 2000)])
def test_stub_or_service_path_is_drawn_but_not_listed(import_features, name, length_m):
    import_features("nps_trails", build_nps_segment(name, (0, 0), (0, length_m)))

    assert (TrailSegment.objects.count(), Place.objects.count()) == (1, 0)


def test_gain_and_profile_come_from_the_elevation_source(import_features, set_terrain):
    set_terrain(lambda x_m, y_m: 2000 + y_m / 10)

    import_features("nps_trails", RIDGE)

    trail = Trail.objects.get()
    assert (trail.gain_m, len(trail.profile)) == (pytest.approx(100, abs=1), 21)


def test_trail_partly_outside_the_elevation_source_has_unknown_effort(import_features, set_terrain):
    set_terrain(lambda x_m, y_m: 2000 + y_m / 10)

    import_features("nps_trails", build_nps_segment("Ridge Trail", (0, 0), (0, 5000)))

    assert Trail.objects.values_list("gain_m", "est_minutes", "difficulty").get() == (None,) * 3


def test_resurveyed_trail_keeps_its_id_and_is_drawn_once(import_features):
    import_features("nps_trails", RIDGE)
    place_id = Place.objects.get().id

    import_features("nps_trails", build_nps_segment("Ridge Trail", (10, -200), (10, 1000)))

    assert (Place.objects.get().id, TrailSegment.objects.count()) == (place_id, 1)


def test_usgs_trail_is_imported_only_where_no_agency_line_exists(import_features):
    import_features("nps_trails", RIDGE)

    import_features(
        "usgs_trails",
        build_feature(create_line((5, 0), (5, 1000)), name="Old Ridge Route"),
        build_feature(create_line((900, 0), (900, 1000)), name="County Trail"),
    )

    assert list_place_names() == ["County Trail", "Ridge Trail"]
    assert TrailSegment.objects.count() == 2

import numpy as np
import pytest

from importers.tests.support import build_nps_point, build_nps_segment, list_place_names
from places.models import Trail

TRAILHEAD = build_nps_point("Valley Trailhead", "Trailhead", 0, 0)
VIEWPOINT = build_nps_point("Eagle Point", "Viewpoint", 1000, 1000)
# The spur joins the middle of the unnamed line.
SEGMENTS = (
    build_nps_segment(None, (0, 0), (0, 2500)),
    build_nps_segment("Eagle Point Trail", (15, 1000), (1000, 1000)),
)


@pytest.fixture
def derive_hikes(import_features):
    def derive(*points, segments=SEGMENTS):
        import_features("nps_points", TRAILHEAD, *points)
        import_features("nps_trails", *segments)
        return Trail.objects.filter(is_route_calculated=True)

    return derive


def test_hike_goes_from_the_trailhead_to_the_destination_and_back(derive_hikes):
    hike = derive_hikes(VIEWPOINT).get()

    assert (hike.trailhead_name, hike.route_type) == ("Valley Trailhead", "out_and_back")
    assert hike.length_m == pytest.approx(4000, rel=0.02)


def test_hike_replaces_the_trail_that_is_only_its_last_stretch(derive_hikes):
    derive_hikes(VIEWPOINT)

    assert list_place_names() == ["Eagle Point"]


def test_route_turns_where_two_lines_cross(derive_hikes):
    segments = (SEGMENTS[0], build_nps_segment(None, (-700, 1000), (1000, 1000)))

    assert derive_hikes(VIEWPOINT, segments=segments).count() == 1


def test_route_does_not_use_a_closed_segment(derive_hikes):
    closed_spur = build_nps_segment(None, (0, 1000), (1000, 1000), TRLSTATUS="Temporarily Closed")

    assert not derive_hikes(VIEWPOINT, segments=(SEGMENTS[0], closed_spur))


def test_destination_far_from_any_trail_has_no_hike(derive_hikes):
    assert not derive_hikes(build_nps_point("Far Point", "Viewpoint", 1200, 1000))


@pytest.mark.parametrize(("cliff_height_m", "expected_count"), [(200, 0), (-80, 1)])
def test_waterfall_is_reached_at_its_top_but_not_from_far_below(
    derive_hikes, set_terrain, cliff_height_m, expected_count
):
    set_terrain(lambda x_m, y_m: np.where(x_m > 1040, 2000 + cliff_height_m, 2000))

    hikes = derive_hikes(build_nps_point("High Fall", "Waterfall", 1080, 1000))

    assert hikes.count() == expected_count


def test_approach_on_other_trails_is_named_by_its_trailhead(derive_hikes):
    segments = (*SEGMENTS, build_nps_segment(None, (1000, 1000), (4000, 1000)))

    derive_hikes(
        VIEWPOINT, build_nps_point("East Trailhead", "Trailhead", 4000, 1000), segments=segments
    )

    assert list_place_names() == ["Eagle Point", "Eagle Point from East Trailhead"]


def test_approach_that_mostly_repeats_a_shorter_one_is_dropped(derive_hikes):
    hikes = derive_hikes(VIEWPOINT, build_nps_point("Upper Trailhead", "Trailhead", 0, 1300))

    assert hikes.get().trailhead_name == "Upper Trailhead"


def test_hike_keeps_its_id_when_the_trail_is_rerouted(derive_hikes):
    place_id = derive_hikes(VIEWPOINT).get().place_id

    hikes = derive_hikes(VIEWPOINT, segments=[build_nps_segment(None, (0, 0), (1000, 1000))])

    assert hikes.get().place_id == place_id

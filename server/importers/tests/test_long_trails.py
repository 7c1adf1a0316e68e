import pytest

from importers.readers.features import Layer
from importers.source import SourceError
from importers.sources.attributions import NPS
from importers.tests.support import (
    build_feature,
    build_nps_point,
    convert_to_degrees,
    create_line,
    create_point,
)
from importers.trails.long_trail import LongTrail, Terminus
from importers.waypoints import refresh_waypoints
from places.models import LongTrailPoint, Place, Trail
from places.tests.factories import LongTrailPointFactory


@pytest.fixture
def import_long_trail(import_features):
    def run(*parts, is_loop=False):
        trail = LongTrail(
            key="crest_trail",
            name="Crest Trail",
            area_name="",
            attribution=NPS,
            read_features=Layer("https://agency.example").read_features,
            agency_name=NPS.name,
            agency_url=NPS.url,
            start=Terminus("South End", *convert_to_degrees(0, 0)),
            end=None if is_loop else Terminus("North End", *convert_to_degrees(0, 40_000)),
        )
        import_features(
            trail.create_source(), *(build_feature(create_line(*part)) for part in parts)
        )

    return run


@pytest.fixture
def long_trail(import_long_trail):
    import_long_trail([(0, 0), (0, 40_000)])
    return Place.objects.get()


def test_shuffled_and_reversed_parts_are_stitched_without_side_trails(import_long_trail):
    import_long_trail([(0, 40_000), (0, 9000)], [(0, 9000), (3000, 9000)], [(0, 0), (0, 9000)])

    [line] = Place.objects.get().geometry.coords
    assert line == (convert_to_degrees(0, 0), pytest.approx(convert_to_degrees(0, 40_000)))


def test_gap_splits_the_line_and_adds_no_distance(import_long_trail):
    import_long_trail([(0, 0), (0, 9000)], [(0, 12_000), (0, 40_000)])

    assert len(Place.objects.get().geometry) == 2
    assert Trail.objects.get().length_m == pytest.approx(37_000, rel=0.01)


def test_loop_runs_clockwise_from_its_start(import_long_trail):
    import_long_trail(
        [(0, 0), (5000, 0), (5000, 5000)], [(5000, 5000), (0, 5000), (0, 0)], is_loop=True
    )

    [line] = Place.objects.get().geometry.coords
    assert line[1] == pytest.approx(convert_to_degrees(0, 5000))


def test_line_that_ends_far_from_a_terminus_is_refused(import_long_trail):
    with pytest.raises(SourceError, match="truncated 31 km from North End"):
        import_long_trail([(0, 0), (0, 9000)])


def test_nearby_points_become_waypoints_by_mile(long_trail, import_features):
    import_features(
        "nps_points",
        build_nps_point("Pass Trailhead", "Trailhead", 100, 16_120),
        build_nps_point("Lake Store", "Store", 2000, 8060),
        build_nps_point("Distant Ranger Station", "Ranger Station", 9000, 0),
    )

    refresh_waypoints()

    assert list(long_trail.waypoints.values_list("category", "mile_from_start")) == [
        ("resupply", pytest.approx(5, abs=0.02)),
        ("bailout", pytest.approx(10, abs=0.02)),
    ]


@pytest.mark.parametrize(
    ("code", "expected_seasonality"), [(46006, [False]), (46003, [True]), (46007, []), (55800, [])]
)
def test_stream_crossing_is_listed_by_its_kind_of_flow(
    long_trail, import_features, code, expected_seasonality
):
    import_features("hydrography", build_feature(create_line((-500, 900), (500, 900)), FCode=code))

    refresh_waypoints()

    assert [point.is_seasonal for point in long_trail.waypoints.all()] == expected_seasonality


def test_second_refresh_changes_nothing(long_trail, import_features):
    import_features("hydrography", build_feature(create_point(50, 900), FCode=45800))
    refresh_waypoints()
    expected_rows = (Place.objects.values().get(), LongTrailPoint.objects.values().get())

    refresh_waypoints()

    assert (Place.objects.values().get(), LongTrailPoint.objects.values().get()) == expected_rows


def test_curated_waypoint_survives_a_refresh(long_trail, import_features):
    import_features("hydrography", build_feature(create_point(50, 900), FCode=45800))
    refresh_waypoints()
    LongTrailPoint.objects.update(is_curated=True, is_hidden=True)

    refresh_waypoints()

    assert LongTrailPoint.objects.get().is_hidden


def test_reroute_changes_the_mile_of_a_curated_waypoint(long_trail, import_long_trail):
    lon, lat = convert_to_degrees(0, 40_000)
    LongTrailPointFactory(
        long_trail=long_trail, lon=lon, lat=lat, mile_from_start=24.8, is_curated=True
    )
    import_long_trail([(0, 0), (15_000, 20_000), (0, 40_000)])

    refresh_waypoints()

    assert LongTrailPoint.objects.get().mile_from_start == pytest.approx(31, abs=0.1)


def test_new_waypoint_marks_the_trail_as_updated(long_trail, import_features):
    import_features("hydrography", build_feature(create_point(50, 900), FCode=45800))

    refresh_waypoints()

    assert Place.objects.get().updated_at > long_trail.updated_at

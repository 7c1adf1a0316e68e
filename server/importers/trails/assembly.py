"""Turns the segments of a trail layer into map lines, named trails and hikes."""

from collections import defaultdict
from collections.abc import Callable, Iterable, Iterator, Sequence
from dataclasses import replace

import shapely
from django.contrib.gis.geos import Polygon

from importers.models import Landmark, LandmarkKind
from importers.normalization.text import build_match_key
from importers.readers.basemap import read_destinations
from importers.readers.features import Feature, Layer
from importers.records import Facts, Item, MapLine, PlaceRecord, Rejection
from importers.source import ImportContext, Scope
from importers.trails.hikes import MAX_TRAILHEAD_OFFSET_M, derive_hikes
from importers.trails.lines import METERS_PER_DEGREE, LineIndex, cluster_by_distance
from importers.trails.named_trails import ConnectorIndex, TrailheadIndex, stitch_named_trail
from importers.trails.route_facts import compute_route_facts, describe_route_methods
from importers.trails.segment_network import SegmentNetwork
from importers.trails.types import Area, Destination, Route, Segment, Trailhead
from places.models import PlaceKind

# Segments further apart than these distances belong to different networks or trails.
NETWORK_SEPARATION_M = 5000
NAMESAKE_SEPARATION_M = 5000
# A service is read this far beyond the scope, so that trails which cross its edge stay whole.
SCOPE_MARGIN_DEGREES = 0.5
LANDMARK_MARGIN_DEGREES = 0.01
MIN_DUPLICATE_COVERAGE = 0.8
DESTINATION_KINDS = (LandmarkKind.PEAK, LandmarkKind.WATERFALL, LandmarkKind.VIEWPOINT)


def read_trail_layer(
    layer: Layer, context: ImportContext, parse_segment: Callable[[Feature], Segment | None]
) -> Iterator[Item]:
    if bounds := context.scope.bounds:
        wider_scope = Scope(box=shapely.box(*bounds).buffer(SCOPE_MARGIN_DEGREES).bounds)
        context = replace(context, scope=wider_scope)
    return assemble_trails(layer.parse_features(context, parse_segment))


def assemble_trails(rows: Iterable[Segment | Rejection]) -> Iterator[Item]:
    segments_by_area = defaultdict(list)
    for row in rows:
        if isinstance(row, Rejection):
            yield row
        else:
            segments_by_area[row.area.key].append(row)
    for segments in segments_by_area.values():
        segments.sort(key=lambda segment: segment.external_id)
        for cluster in cluster_segments(segments, NETWORK_SEPARATION_M):
            yield from assemble_network(cluster[0].area, cluster)


def cluster_segments(segments: Sequence[Segment], distance_m: float) -> list[list[Segment]]:
    boxes = [shapely.box(*shapely.total_bounds(segment.lines)) for segment in segments]
    return cluster_by_distance(segments, boxes, distance_m)


def assemble_network(area: Area, segments: list[Segment]) -> Iterator[Item]:
    lines = [line for segment in segments for line in segment.lines]
    trailheads, destinations = load_landmarks(lines)
    hikes_by_destination = defaultdict(list)
    if trailheads:
        destinations += read_destinations(lines)
        for result in derive_hikes(SegmentNetwork(segments), trailheads, destinations):
            if isinstance(result, Rejection):
                yield result
            elif any(segment.is_managed for segment in result.segments):
                hikes_by_destination[build_match_key(result.destination_name)].append(result)
                yield build_record(area, result)

    trailhead_index, connectors = TrailheadIndex(trailheads), ConnectorIndex(segments)
    for group in group_by_trail(segments):
        merged_line = shapely.line_merge(
            shapely.MultiLineString([line for segment in group for line in segment.lines])
        )
        yield MapLine([segment.external_id for segment in group], group[0].name, merged_line)
        managed_segments = [segment for segment in group if segment.is_managed]
        if group[0].name and managed_segments:
            routes = stitch_named_trail(
                connectors.add_connectors(managed_segments), trailhead_index
            )
            if not routes:
                yield Rejection(group[0].name, "stub or service path, drawn on the map only")
            for route in routes:
                hikes = hikes_by_destination[build_match_key(route.name)]
                if not any(is_part_of_hike(route, hike) for hike in hikes):
                    yield build_record(area, route)


def group_by_trail(segments: list[Segment]) -> Iterator[list[Segment]]:
    segments_by_name = defaultdict(list)
    for segment in segments:
        if segment.name:
            segments_by_name[build_match_key(segment.name)].append(segment)
        else:
            yield [segment]
    for namesakes in segments_by_name.values():
        yield from cluster_segments(namesakes, NAMESAKE_SEPARATION_M)


def load_landmarks(lines: list[shapely.LineString]) -> tuple[list[Trailhead], list[Destination]]:
    network = shapely.MultiLineString(lines)
    shapely.prepare(network)
    box = Polygon.from_bbox(network.envelope.buffer(LANDMARK_MARGIN_DEGREES).bounds)
    landmarks = Landmark.objects.filter(geometry__bboverlaps=box, is_listed=True).exclude(name="")
    # Generous, because a degree of longitude shrinks; the network measures the true offset.
    max_offset_degrees = 3 * MAX_TRAILHEAD_OFFSET_M / METERS_PER_DEGREE
    trailheads, destinations = [], []
    for landmark in landmarks.order_by("source__priority", "name", "external_id"):
        point = shapely.Point(landmark.geometry.coords)
        if landmark.kind in DESTINATION_KINDS:
            destinations.append(Destination(landmark.name, landmark.kind, point))
        elif landmark.kind == LandmarkKind.TRAILHEAD and network.dwithin(point, max_offset_degrees):
            trailheads.append(Trailhead(landmark.name, point))
    return trailheads, destinations


def is_part_of_hike(route: Route, hike: Route) -> bool:
    """Whether `route` is only the last stretch of `hike`, as Half Dome Trail is of Half Dome."""
    return LineIndex([hike.line]).measure_coverage(route.line) >= MIN_DUPLICATE_COVERAGE


def build_record(area: Area, route: Route) -> PlaceRecord:
    is_calculated = bool(route.destination_name)
    facts: Facts = {
        "name": route.name,
        "area_name": area.name,
        "agency_name": area.agency_name,
        "agency_url": area.agency_url,
        "route_type": route.route_type,
        "is_route_calculated": is_calculated,
        "trailhead_name": route.trailhead_name,
        "is_paved": all(segment.is_paved for segment in route.segments),
        "dogs_allowed": combine_permissions([segment.dogs_allowed for segment in route.segments]),
        "accessible": combine_permissions([segment.accessible for segment in route.segments]),
        "season_text": combine_seasons({segment.season_text for segment in route.segments}),
    }
    return PlaceRecord(
        external_id=f"{area.key}/{route.external_id}",
        kind=PlaceKind.TRAIL,
        geometry=route.line,
        facts=facts | compute_route_facts(route.line),
        methods=describe_route_methods(
            "Shortest route calculated along mapped trails" if is_calculated else ""
        ),
        park_code=area.park_code,
    )


def combine_permissions(values: list[bool | None]) -> bool | None:
    """A route permits something only if every segment does, and forbids it if any does."""
    if False in values:
        return False
    return True if all(values) else None


def combine_seasons(texts: set[str]) -> str:
    if len(texts) == 1:
        return next(iter(texts))
    return "\n".join(f"Part of the route: {text}" for text in sorted(texts) if text)

from django.http import Http404, HttpRequest, HttpResponse
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from common.http import UpstreamError
from common.serializers import ErrorSerializer, validate_input
from common.views import PublicAPIView
from hazards import serializers
from hazards.feed_status import get_feed_status, get_source_name
from hazards.feeds import radar
from hazards.feeds.forecast import get_forecast
from hazards.feeds.polling import record_feed_failure
from hazards.models import FeedName, Hazard, RadarFrame
from hazards.overlays import list_hazard_areas
from hazards.reports import build_place_report
from places.models import Place
from places.views import get_place_or_404
from tiles.grid import Tile
from tiles.views import create_content_response


class PlaceHazardsView(PublicAPIView):
    @extend_schema(
        operation_id="getPlaceHazards",
        responses={200: serializers.HazardReportSerializer, 404: ErrorSerializer},
    )
    def get(self, request: Request, place_id: str) -> Response:
        """Return the fires within 10 miles, weather alerts and park closures of a place."""
        report = build_place_report(get_place_or_404(Place.objects.all(), place_id))
        return Response(serializers.HazardReportSerializer(report).data)


class PlaceForecastView(PublicAPIView):
    @extend_schema(
        operation_id="getPlaceForecast",
        responses={200: serializers.ForecastSerializer, 404: ErrorSerializer},
    )
    def get(self, request: Request, place_id: str) -> Response:
        """Return the forecast at a place's trailhead or entrance."""
        point = get_place_or_404(Place.objects.only("point"), place_id).point
        forecast = get_forecast(point.x, point.y)
        body = {
            "sourceName": get_source_name(FeedName.WEATHER),
            "url": f"https://forecast.weather.gov/MapClick.php?lat={point.y:.4f}&lon={point.x:.4f}",
            "issuedAt": forecast.issued_at if forecast else None,
            "periods": forecast.periods if forecast else [],
        }
        return Response(serializers.ForecastSerializer(body).data)


class HazardOverlayView(PublicAPIView):
    @extend_schema(
        operation_id="listHazardAreas",
        parameters=[serializers.HazardOverlayQuerySerializer],
        responses={200: serializers.HazardOverlaySerializer, 400: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Return one feed's areas within a box; none while the feed has failed or is stale."""
        query = validate_input(serializers.HazardOverlayQuerySerializer, request.query_params)
        feed = get_feed_status(FeedName(query["feed"]))
        areas = (
            list_hazard_areas(feed.name, query["bbox"], query["zoom"]) if feed.is_current else []
        )
        return Response(serializers.HazardOverlaySerializer({"feed": feed, "areas": areas}).data)


class HazardView(PublicAPIView):
    @extend_schema(
        operation_id="getHazard",
        responses={200: serializers.HazardSerializer, 404: ErrorSerializer},
    )
    def get(self, request: Request, hazard_id: int) -> Response:
        """Return the details of one area."""
        hazard = Hazard.objects.filter_active().filter(id=hazard_id).first()
        if hazard is None:
            raise NotFound("The agency no longer lists this.")
        return Response(serializers.HazardSerializer(hazard).data)


class RadarLoopView(PublicAPIView):
    @extend_schema(operation_id="getRadarLoop", responses=serializers.RadarLoopSerializer)
    def get(self, request: Request) -> Response:
        """Return recent radar frames, oldest first; none while the feed has failed or is stale."""
        feed = get_feed_status(FeedName.RADAR)
        frames = [
            {"time": time, "tilePath": f"/map/{radar.get_frame_path(time)}/{{z}}/{{x}}/{{y}}"}
            for time in (radar.list_loop_times() if feed.is_current else [])
        ]
        body = {"feed": feed, "maxZoom": radar.MAX_RADAR_ZOOM, "frames": frames}
        return Response(serializers.RadarLoopSerializer(body).data)


@require_safe
def serve_radar_tile(
    request: HttpRequest, timestamp: int, zoom: int, x: int, y: int
) -> HttpResponse:
    times = RadarFrame.objects.values_list("time", flat=True)
    time = next((time for time in times if round(time.timestamp()) == timestamp), None)
    if time is None or zoom > radar.MAX_RADAR_ZOOM or max(x, y) >= 1 << zoom:
        raise Http404
    try:
        content = radar.get_radar_tile(time, Tile(zoom, x, y))
    except UpstreamError:
        # The app counts a failed tile against the base map, so the feed carries the failure.
        record_feed_failure(FeedName.RADAR)
        return create_content_response(b"", "image/png", max_age_s=0)
    return create_content_response(content, "image/png", int(radar.FRAME_RETENTION.total_seconds()))

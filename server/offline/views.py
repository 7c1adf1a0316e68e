from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.serializers import ErrorSerializer, validate_input
from common.views import PublicAPIView
from offline import serializers
from offline.bundles import build_place_bundles
from offline.estimates import estimate_region, filter_region_places
from offline.place_index import IndexCursor, list_index_changes


class RegionEstimateView(PublicAPIView):
    @extend_schema(
        operation_id="estimateRegion",
        parameters=[serializers.RegionQuerySerializer],
        responses={200: serializers.RegionEstimateSerializer, 400: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Estimate the download size of a box."""
        query = validate_input(serializers.RegionQuerySerializer, request.query_params)
        return Response(serializers.RegionEstimateSerializer(estimate_region(query["bbox"])).data)


class RegionManifestView(PublicAPIView):
    @extend_schema(
        operation_id="getRegionManifest",
        parameters=[serializers.RegionQuerySerializer],
        responses={200: serializers.RegionManifestSerializer, 400: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """List the places that a download of a box includes."""
        query = validate_input(serializers.RegionQuerySerializer, request.query_params)
        places = filter_region_places(query["bbox"])
        return Response({"placeIds": list(places.values_list("id", flat=True))})


class PlaceBundlesView(PublicAPIView):
    @extend_schema(
        operation_id="listPlaceBundles",
        parameters=[serializers.BundleQuerySerializer],
        responses={200: serializers.PlaceBundleSerializer(many=True), 400: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Return the page, hazards and pictures of each place."""
        query = validate_input(serializers.BundleQuerySerializer, request.query_params)
        bundles = build_place_bundles(query["id"])
        return Response(serializers.PlaceBundleSerializer(bundles, many=True).data)


class IndexChangesView(PublicAPIView):
    @extend_schema(
        operation_id="listIndexChanges",
        parameters=[serializers.IndexQuerySerializer],
        responses={200: serializers.IndexChangesSerializer, 400: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Return one page of changes to the offline search index; without a cursor, all of it."""
        query = validate_input(serializers.IndexQuerySerializer, request.query_params)
        changes = list_index_changes(query.get("cursor", IndexCursor()))
        return Response(serializers.IndexChangesSerializer(changes).data)

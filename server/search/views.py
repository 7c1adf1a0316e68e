from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response

from common.serializers import ErrorSerializer, validate_input
from common.views import PublicAPIView
from search.queries import count_matches, find_page
from search.serializers.criteria import SearchCriteriaSerializer
from search.serializers.results import MatchCountSerializer, SearchPageSerializer


class SearchView(PublicAPIView):
    @extend_schema(
        operation_id="listPlaces",
        parameters=[SearchCriteriaSerializer],
        responses={200: SearchPageSerializer, 400: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Return one page of matching places, nearest to `lat` and `lon` first."""
        criteria = validate_input(SearchCriteriaSerializer, request.query_params)
        return Response(SearchPageSerializer(find_page(criteria)).data)


class MatchCountView(PublicAPIView):
    @extend_schema(
        operation_id="countPlaces",
        parameters=[SearchCriteriaSerializer],
        responses={200: MatchCountSerializer, 400: ErrorSerializer},
    )
    def get(self, request: Request) -> Response:
        """Return the number of matching places."""
        criteria = validate_input(SearchCriteriaSerializer, request.query_params)
        return Response({"count": count_matches(criteria)})

from django.db.models import QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from common.serializers import ErrorSerializer
from common.views import PublicAPIView
from places.models import DataSource, Place
from places.queries import get_detailed_places
from places.serializers import DataSourceSerializer, PlaceSerializer


def get_place_or_404(places: QuerySet[Place], place_id: str) -> Place:
    place = places.filter(id=place_id).first()
    if place is None:
        raise NotFound("We couldn’t find that place.")
    return place


class PlaceView(PublicAPIView):
    @extend_schema(operation_id="getPlace", responses={200: PlaceSerializer, 404: ErrorSerializer})
    def get(self, request: Request, place_id: str) -> Response:
        """Return everything that the page of a place shows."""
        place = get_place_or_404(get_detailed_places(), place_id)
        return Response(PlaceSerializer(place).data)


class DataSourceListView(PublicAPIView):
    @extend_schema(operation_id="listDataSources", responses=DataSourceSerializer(many=True))
    def get(self, request: Request) -> Response:
        """Return the datasets that the catalogue holds records from."""
        sources = DataSource.objects.filter(record_count__gt=0)
        return Response(DataSourceSerializer(sources, many=True).data)

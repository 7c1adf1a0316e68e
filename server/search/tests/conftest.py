import pytest

from places.models import Place
from search.indexing import index_places, refresh_aggregates


@pytest.fixture
def index_catalogue(db):
    def index_all_places():
        index_places(Place.objects.values_list("id", flat=True))
        refresh_aggregates()

    return index_all_places


@pytest.fixture
def search_names(api_client, index_catalogue):
    def get_result_names(**parameters):
        index_catalogue()
        response = api_client.get("/api/v1/places/", parameters)
        return [row["name"] for row in response.json()["results"]]

    return get_result_names

import psycopg
import pytest
from django.db import connection
from django.utils import timezone

from offline import place_index
from places.models import Place
from places.tests.factories import PlaceFactory
from search.indexing import index_places

pytestmark = pytest.mark.django_db


def fetch_changes(client, previous_changes=None):
    parameters = {"cursor": previous_changes["cursor"]} if previous_changes else {}
    return client.get("/api/v1/offline/place-index/", parameters).json()


def list_ids(changes):
    return [entry["id"] for entry in changes["entries"]]


@pytest.fixture
def place_ids():
    ids = [place.id for place in PlaceFactory.create_batch(3)]
    index_places(ids)
    return ids


def test_pages_list_every_place_once(client, place_ids, monkeypatch):
    monkeypatch.setattr(place_index, "PAGE_SIZE", 2)

    first_page = fetch_changes(client)

    assert list_ids(first_page) + list_ids(fetch_changes(client, first_page)) == place_ids


def test_difference_holds_changed_place_only(client, place_ids):
    full_index = fetch_changes(client)
    Place.objects.filter(id=place_ids[0]).update(name="Renamed")
    index_places(place_ids)

    assert list_ids(fetch_changes(client, full_index)) == place_ids[:1]


def test_difference_lists_removed_place(client, place_ids):
    full_index = fetch_changes(client)
    Place.objects.filter(id=place_ids[0]).update(removed_at=timezone.now())
    index_places(place_ids)

    assert fetch_changes(client, full_index)["removedIds"] == place_ids[:1]


def test_cursor_stops_before_start_of_open_transaction():
    with psycopg.connect(**connection.get_connection_params()) as importer:
        (start_time,) = importer.execute("SELECT now()").fetchone()

        changes = place_index.list_index_changes(place_index.IndexCursor())

    assert changes.cursor.indexed_at <= start_time

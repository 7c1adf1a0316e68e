from django.utils import timezone

from bookmarks.tasks import refresh_outdated_bookmarks
from places.models import Place
from places.tests.factories import PlaceFactory, TrailFactory
from search.indexing import index_places


def test_bookmark_carries_card_of_place(owner):
    TrailFactory(place__id="ridge", length_m=1234)
    index_places(["ridge"])

    assert owner.create_record("bookmarks/ridge").json()["record"]["place"]["lengthM"] == 1234


def test_bookmark_of_unlisted_place_keeps_its_name(owner):
    PlaceFactory(id="ridge", name="Old Ridge", removed_at=timezone.now())

    assert owner.create_record("bookmarks/ridge").json()["record"]["place"]["name"] == "Old Ridge"


def test_place_can_be_bookmarked_again(owner):
    PlaceFactory(id="ridge")
    owner.create_record("bookmarks/ridge")
    owner.delete_record("bookmarks/ridge")

    assert owner.create_record("bookmarks/ridge").json()["record"] is not None


def test_rejects_unknown_place(owner):
    assert owner.create_record("bookmarks/none").json()["detail"] == "We couldn’t find that place."


def test_changed_place_is_pulled_again(owner):
    PlaceFactory(id="ridge")
    cursor = owner.create_record("bookmarks/ridge").json()["version"]
    Place.objects.update(name="New Ridge", updated_at=timezone.now())

    refresh_outdated_bookmarks(timestamp=0)

    assert owner.pull_changes(cursor)["changes"][0]["record"]["place"]["name"] == "New Ridge"

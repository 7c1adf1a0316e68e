import pytest

from places.tests.factories import PlaceFactory
from reviews.models import Review


@pytest.fixture
def map_photo_path(owner):
    owner.create_map()
    owner.create_feature()
    return owner.upload_photo(featureId="spring").json()["record"]["imagePath"]


def test_serves_map_photo_to_owner_only(map_photo_path, owner, other_user, api_client):
    statuses = [
        client.get(map_photo_path).status_code for client in (owner, other_user, api_client)
    ]

    assert statuses == [200, 404, 404]


@pytest.mark.parametrize(("is_hidden", "expected_status"), [(False, 200), (True, 404)])
def test_serves_review_photo_unless_hidden(owner, api_client, is_hidden, expected_status):
    PlaceFactory(id="ridge")
    owner.create_record("reviews/ridge", rating=5, text="")
    path = owner.upload_photo(reviewId="ridge").json()["record"]["imagePath"]
    Review.objects.update(is_hidden=is_hidden)

    assert api_client.get(path, HTTP_ACCEPT="image/*").status_code == expected_status


def test_missing_file_is_not_found(map_photo_path, owner, settings):
    next(settings.MEDIA_ROOT.rglob("*-image.jpg")).unlink()

    assert owner.get(map_photo_path).status_code == 404


def test_repeated_upload_stores_no_second_copy(map_photo_path, owner, settings):
    owner.upload_photo(featureId="spring")

    assert len(list(settings.MEDIA_ROOT.rglob("*-image.jpg"))) == 1


def test_deleting_marker_deletes_photo_files(
    map_photo_path, owner, settings, django_capture_on_commit_callbacks
):
    with django_capture_on_commit_callbacks(execute=True):
        owner.delete_record("map-features/spring")

    assert list(settings.MEDIA_ROOT.rglob("*.jpg")) == []


def test_rejects_seventh_photo(map_photo_path, owner):
    statuses = [owner.upload_photo(index, featureId="spring").status_code for index in range(6)]

    assert statuses == [200] * 5 + [400]


def test_rejects_photo_for_marker_of_another_user(map_photo_path, other_user):
    assert other_user.upload_photo(featureId="spring").status_code == 400


def test_rejects_photo_without_parent(owner):
    assert owner.upload_photo().status_code == 400

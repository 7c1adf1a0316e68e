import pytest

from accounts.tests.fixtures import THREAD_COUNT
from sync.models import log_changes
from user_maps.models import MapFeature, UserMap


@pytest.fixture(autouse=True)
def create_marker(owner):
    owner.create_map()
    owner.create_feature()


def copy_marker(count):
    marker = MapFeature.objects.get()
    fields = {"user": marker.user, "user_map": marker.user_map, "geometry": marker.geometry}
    record_ids = [str(index) for index in range(count)]
    MapFeature.objects.bulk_create(MapFeature(record_id=id, **fields) for id in record_ids)
    log_changes(marker.user_id, "mapFeature", record_ids)


def pull_all_pages(client):
    pages = [client.pull_changes()]
    while pages[-1]["hasMore"]:
        pages.append(client.pull_changes(pages[-1]["cursor"]))
    return pages


def test_repeated_request_does_not_undo_later_edit(owner):
    owner.send_mutation("patch", "map-features/spring", {"note": "First"}, mutation_id="first")
    owner.update_record("map-features/spring", note="Second")

    response = owner.send_mutation("patch", "map-features/spring", {"note": "First"}, "first")

    assert response.json()["record"]["note"] == "Second"


def test_rejected_mutation_id_can_be_reused(owner):
    owner.send_mutation("patch", "user-maps/trip", {"name": ""}, mutation_id="first")

    response = owner.send_mutation("patch", "user-maps/trip", {"name": "Fixed"}, "first")

    assert response.json()["record"]["name"] == "Fixed"


def test_edits_to_different_fields_are_both_kept(owner):
    owner.update_record("map-features/spring", name="Seep")
    owner.update_record("map-features/spring", note="Dry")

    marker = owner.pull_records("mapFeature")["spring"]

    assert (marker["name"], marker["note"]) == ("Seep", "Dry")


def test_update_does_not_restore_deleted_record(owner):
    owner.delete_record("map-features/spring")

    assert owner.update_record("map-features/spring", note="Late").json()["record"] is None


@pytest.mark.parametrize("feature_id", ["spring", "never-created"])
def test_create_does_not_restore_deleted_record(owner, feature_id):
    owner.delete_record(f"map-features/{feature_id}")

    assert owner.create_feature(feature_id).json()["record"] is None


def test_deleting_map_leaves_tombstones_for_its_features_and_photos(owner):
    owner.upload_photo(featureId="spring")
    cursor = owner.pull_changes()["cursor"]

    owner.delete_record("user-maps/trip")

    changes = owner.pull_changes(cursor)["changes"]
    assert {change["id"]: change["record"] for change in changes} == dict.fromkeys(
        ["trip", "spring", "view"]
    )


def test_pull_pages_through_each_record_once(owner):
    copy_marker(600)

    ids = [change["id"] for page in pull_all_pages(owner) for change in page["changes"]]

    assert len(ids) == len(set(ids)) == 603


def test_one_edit_to_map_of_2000_features_pulls_one_change(owner):
    copy_marker(1999)
    cursor = pull_all_pages(owner)[-1]["cursor"]

    owner.update_record("map-features/1000", note="Edited")

    assert [change["id"] for change in owner.pull_changes(cursor)["changes"]] == ["1000"]


def test_concurrent_repeats_create_one_record(owner, run_concurrently):
    statuses = run_concurrently(lambda _: owner.create_feature("lake").status_code)

    assert statuses == [200] * THREAD_COUNT
    assert MapFeature.objects.filter(record_id="lake").count() == 1


def test_rejects_record_past_account_limit(owner):
    UserMap.objects.bulk_create(UserMap(user=owner.user, record_id=index) for index in range(499))

    assert owner.create_map("extra").json()["detail"] == "An account can hold up to 500 maps."

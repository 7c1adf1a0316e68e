"""Access, bad input and query counts, for every private operation in the OpenAPI file."""

import io
import re
import zipfile
from datetime import timedelta
from pathlib import Path

import pytest
import yaml
from django.db import connection
from django.test.utils import CaptureQueriesContext
from django.utils import timezone

from places.tests.factories import CampgroundFactory
from search.indexing import index_places
from sync.resources import JSON_RESOURCES, RESOURCES
from watches.models import VacancyAlert, Watch

FIRST_ID = "00000000-0000-4000-8000-000000000001"
SECOND_ID = "00000000-0000-4000-8000-000000000002"
SCHEMA = yaml.safe_load((Path(__file__).parents[2] / "openapi.yaml").read_text())
PRIVATE_OPERATIONS = [
    (method, re.sub(r"{\w+}", FIRST_ID, path))
    for path, operations in SCHEMA["paths"].items()
    for method, operation in operations.items()
    if {} not in operation["security"]
]
LIST_PATHS = ["/api/v1/changes/", "/api/v1/notices/", "/api/v1/watch-states/"]


def build_fields(record_id):
    """Return one body that is valid for every resource, since each ignores the others' fields."""
    now = timezone.now()
    point = {"type": "Point", "coordinates": [-119.5, 37.7]}
    return {
        **dict.fromkeys(["mapId", "shareId", "campgroundId", "placeId"], record_id),
        **dict.fromkeys(["displayName", "name", "title", "text", "note", "message"], "Text"),
        **dict.fromkeys(["createdAt", "at", "locatedAt", "expectedReturn"], now),
        **dict.fromkeys(["plannedRoute", "messengerKind", "messengerFeedId", "stoppedAt"]),
        **dict.fromkeys(["isShown", "requiresWholeStay"], True),
        **dict.fromkeys(["geometry", "point"], point),
        **dict.fromkeys(["rating", "accuracyM"], 5),
        "reason": "spam",
        "dateFrom": now.date(),
        "dateTo": now.date() + timedelta(days=2),
        "siteFilter": {},
    }


def create_one_of_each(client, record_id):
    CampgroundFactory(place__id=record_id)
    index_places([record_id])
    for resource in JSON_RESOURCES:
        if "put" in resource.methods:
            path = f"{resource.path}/{record_id}"
            assert client.create_record(path, **build_fields(record_id)).status_code == 200
    client.upload_photo(record_id, featureId=record_id)
    VacancyAlert.objects.create(watch=Watch.objects.get(record_id=record_id), sites=[{"code": "1"}])


def count_queries(client, path):
    with CaptureQueriesContext(connection) as queries:
        client.get(path)
    return len(queries)


def test_every_record_operation_is_private():
    assert {
        (method, f"/api/v1/{resource.path}/{FIRST_ID}/")
        for resource in RESOURCES
        for method in resource.methods
    } <= set(PRIVATE_OPERATIONS)


@pytest.mark.parametrize(("method", "path"), PRIVATE_OPERATIONS)
def test_guest_gets_401(api_client, method, path):
    assert getattr(api_client, method)(path).status_code == 401


@pytest.mark.parametrize(("method", "path"), [op for op in PRIVATE_OPERATIONS if op[0] != "get"])
def test_another_user_cannot_change_records(owner, other_user, method, path):
    create_one_of_each(owner, FIRST_ID)
    expected_changes = owner.pull_changes()

    getattr(other_user, method)(f"{path}?mutationId=1", build_fields(FIRST_ID), format="json")

    assert owner.pull_changes() == expected_changes


@pytest.mark.parametrize("path", [path for method, path in PRIVATE_OPERATIONS if method == "get"])
def test_another_user_cannot_read_records(owner, other_user, path):
    create_one_of_each(owner, FIRST_ID)

    def read_body(client):
        body = client.get(path).getvalue()
        return zipfile.ZipFile(io.BytesIO(body)).read("account.json") if "export" in path else body

    assert FIRST_ID.encode() in read_body(owner)
    assert FIRST_ID.encode() not in read_body(other_user)


@pytest.mark.parametrize("path", [path for method, path in PRIVATE_OPERATIONS if method == "patch"])
def test_update_does_not_reveal_record_of_another_user(owner, other_user, path):
    create_one_of_each(owner, FIRST_ID)

    assert other_user.patch(f"{path}?mutationId=1", {}, format="json").status_code == 404


@pytest.mark.parametrize("path", LIST_PATHS)
def test_list_query_count_does_not_grow(owner, path):
    create_one_of_each(owner, FIRST_ID)
    expected_count = count_queries(owner, path)

    create_one_of_each(owner, SECOND_ID)

    assert count_queries(owner, path) == expected_count


@pytest.mark.parametrize("value", [[[]], {"type": []}, "\0", "0001-01-01T00:00:00+23:00" * 100])
def test_invalid_values_get_400(owner, value):
    create_one_of_each(owner, FIRST_ID)
    fields = dict.fromkeys(build_fields(SECOND_ID), value)

    statuses = {
        owner.create_record(f"{resource.path}/{SECOND_ID}", **fields).status_code
        for resource in JSON_RESOURCES
        if "put" in resource.methods
    }

    assert statuses == {400}


def test_deleting_account_deletes_every_kind_of_record(owner):
    create_one_of_each(owner, FIRST_ID)

    owner.delete("/api/v1/account/")

    assert [resource.kind for resource in RESOURCES if resource.model.objects.exists()] == []

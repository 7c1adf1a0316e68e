"""Signed-in API clients, for the tests of every app that stores users' records."""

import io
import uuid
from concurrent.futures import ThreadPoolExecutor
from threading import Barrier

import pytest
from django.db import connection
from django.utils import timezone
from knox.models import AuthToken
from PIL import Image
from rest_framework.test import APIClient

from accounts.models import PROFILE_RECORD_ID, Profile, User

THREAD_COUNT = 8


def encode_image(size=(60, 40), image_format="JPEG", **options):
    output = io.BytesIO()
    Image.new("RGB", size, "green").save(output, image_format, **options)
    return output.getvalue()


class AccountClient(APIClient):
    """The client of a new account. `path` is a record's, such as "user-maps/trip"."""

    def __init__(self, email):
        super().__init__()
        self.user = User.objects.create(email=email)
        Profile.objects.create(user=self.user, record_id=PROFILE_RECORD_ID)
        _, token = AuthToken.objects.create(self.user)
        self.credentials(HTTP_AUTHORIZATION=f"Bearer {token}")

    def send_mutation(self, method, path, fields=None, mutation_id=None):
        url = f"/api/v1/{path}/?mutationId={mutation_id or uuid.uuid4()}"
        return getattr(self, method)(url, fields, format="json")

    def create_record(self, path, **fields):
        return self.send_mutation("put", path, {"createdAt": timezone.now(), **fields})

    def update_record(self, path, **fields):
        return self.send_mutation("patch", path, fields)

    def delete_record(self, path):
        return self.send_mutation("delete", path)

    def create_map(self, map_id="trip"):
        return self.create_record(f"user-maps/{map_id}", name="Trip", isShown=True)

    def create_feature(self, feature_id="spring", **fields):
        geometry = {"type": "Point", "coordinates": [-119.5, 37.7]}
        defaults = {"mapId": "trip", "geometry": geometry, "name": "Spring", "note": ""}
        return self.create_record(f"map-features/{feature_id}", **defaults | fields)

    def upload_photo(self, photo_id="view", content=None, **parent):
        return self.put(
            f"/api/v1/photos/{photo_id}/",
            encode_image() if content is None else content,
            content_type="application/octet-stream",
            query_params={"mutationId": uuid.uuid4(), "createdAt": timezone.now(), **parent},
        )

    def pull_changes(self, cursor=0):
        return self.get("/api/v1/changes/", {"cursor": cursor}).json()

    def pull_records(self, kind):
        """Return the records of `kind` by id, with None for a tombstone."""
        changes = self.pull_changes()["changes"]
        return {change["id"]: change["record"] for change in changes if change["kind"] == kind}


@pytest.fixture
def owner(db):
    return AccountClient("owner@example.com")


@pytest.fixture
def other_user(db):
    return AccountClient("other@example.com")


@pytest.fixture
def run_concurrently(transactional_db):
    """Call a function on THREAD_COUNT threads at once, with each one's index."""

    def run_on_threads(function):
        barrier = Barrier(THREAD_COUNT)

        def run_on_thread(index):
            barrier.wait()
            try:
                return function(index)
            finally:
                connection.close()

        with ThreadPoolExecutor(THREAD_COUNT) as executor:
            return list(executor.map(run_on_thread, range(THREAD_COUNT)))

    return run_on_threads

import io
import json
import zipfile

import pytest

from accounts.models import User


@pytest.fixture(autouse=True)
def create_marker_with_photo(owner):
    owner.create_map()
    owner.create_feature(note="Cold water")
    owner.upload_photo(featureId="spring")


def download_export(client, part=1):
    response = client.get("/api/v1/account/export/", {"part": part})
    return zipfile.ZipFile(io.BytesIO(response.getvalue()))


def test_export_holds_records(owner):
    account = json.loads(download_export(owner).read("account.json"))

    assert account["map-features"][0]["note"] == "Cold water"


def test_export_splits_photos_into_parts(owner, monkeypatch):
    monkeypatch.setattr("sync.export.PHOTOS_PER_PART", 1)
    owner.upload_photo("lake", featureId="spring")

    assert [download_export(owner, part).namelist() for part in (1, 2)] == [
        ["account.json", "photos/view.jpg"],
        ["account.json", "photos/lake.jpg"],
    ]


def test_deleting_account_deletes_its_files(owner, settings, django_capture_on_commit_callbacks):
    with django_capture_on_commit_callbacks(execute=True):
        owner.delete("/api/v1/account/")

    assert not User.objects.exists()
    assert list(settings.MEDIA_ROOT.rglob("*.jpg")) == []


def test_rejects_email_address_as_display_name(owner):
    assert owner.update_record("profiles/me", displayName="me@example.com").status_code == 400

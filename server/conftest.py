import gzip
import os
from pathlib import Path

import pytest
from django.core.cache import cache
from rest_framework.test import APIClient

from common.http import download_file

pytest_plugins = ["accounts.tests.fixtures"]


@pytest.fixture
def api_client():
    return APIClient()


@pytest.fixture(autouse=True)
def isolate_settings(settings, tmp_path):
    settings.ELEVATION_SOURCE = ""
    settings.BASEMAP_ARCHIVE = ""
    settings.UPSTREAM_MIRROR_URL = ""
    settings.MEDIA_ROOT = tmp_path / "media"
    settings.STATIC_ROOT = None
    tile_storage = {**settings.STORAGES["tiles"], "OPTIONS": {"location": tmp_path / "tiles"}}
    settings.STORAGES = {**settings.STORAGES, "tiles": tile_storage}
    cache.clear()


@pytest.fixture(autouse=True)
def mock_upstream_requests(respx_mock, monkeypatch):
    """Fail any outbound request that a test has not mocked, and retry without delay."""
    monkeypatch.setattr(download_file.retry, "sleep", lambda delay_s: None)


@pytest.fixture
def read_recording():
    directory = Path(os.environ.get("SOURCE_DATA_DIRECTORY", ""), "feeds")
    if not directory.is_dir():
        pytest.skip("SOURCE_DATA_DIRECTORY has no feed recordings")

    def read_file(name):
        content = (directory / name).read_bytes()
        return gzip.decompress(content) if name.endswith(".gz") else content

    return read_file

import httpx
import pytest

from common.http import UpstreamError, fetch_bytes, fetch_json

URL = "https://agency.example/data"


def test_retries_after_server_error(respx_mock):
    respx_mock.get(URL).side_effect = [httpx.Response(504), httpx.Response(200, json=[1])]

    assert fetch_json(URL) == [1]


def test_retries_after_timeout(respx_mock):
    respx_mock.get(URL).side_effect = [httpx.ReadTimeout, httpx.Response(200, json=[1])]

    assert fetch_json(URL) == [1]


def test_does_not_retry_client_error(respx_mock):
    route = respx_mock.get(URL).respond(429)

    with pytest.raises(UpstreamError, match="HTTP 429"):
        fetch_bytes(URL)
    assert route.call_count == 1


def test_rejects_body_over_max_bytes(respx_mock):
    respx_mock.get(URL).respond(content=b"x" * 11)

    with pytest.raises(UpstreamError, match="max_bytes=10"):
        fetch_bytes(URL, max_bytes=10)


def test_rejects_body_that_is_not_json(respx_mock):
    respx_mock.get(URL).respond(text="<html>")

    with pytest.raises(UpstreamError, match="not JSON"):
        fetch_json(URL)


def test_sends_request_to_mirror_when_configured(respx_mock, settings):
    settings.UPSTREAM_MIRROR_URL = "https://mirror.example"
    respx_mock.get("https://mirror.example/agency.example/data").respond(content=b"mirrored")

    assert fetch_bytes(URL) == b"mirrored"

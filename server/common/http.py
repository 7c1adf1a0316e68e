"""Every outbound HTTP request: timeout, size limit, backoff and User-Agent."""

import io
import json
from collections.abc import Mapping
from typing import IO, Any

import httpx
from django.conf import settings
from tenacity import retry, retry_if_exception, stop_after_attempt, wait_exponential

TIMEOUT_S = 30
MAX_ATTEMPT_COUNT = 3
DEFAULT_MAX_BYTES = 100_000_000

client = httpx.Client(timeout=TIMEOUT_S, follow_redirects=True)


class UpstreamError(Exception):
    """An upstream service gave no usable response."""

    def __init__(self, message: str, status_code: int | None = None) -> None:
        super().__init__(message)
        self.status_code = status_code


def is_transient_error(error: BaseException) -> bool:
    is_server_error = isinstance(error, UpstreamError) and (error.status_code or 0) >= 500
    return is_server_error or isinstance(error.__cause__, httpx.TransportError)


def resolve_url(url: str) -> str:
    if not settings.UPSTREAM_MIRROR_URL:
        return url
    return f"{settings.UPSTREAM_MIRROR_URL}/{url.partition('://')[2]}"


@retry(
    retry=retry_if_exception(is_transient_error),
    stop=stop_after_attempt(MAX_ATTEMPT_COUNT),
    wait=wait_exponential(multiplier=0.5),
    reraise=True,
)
def download_file(
    url: str,
    output_file: IO[bytes],
    *,
    params: Mapping[str, str | int] | None = None,
    headers: Mapping[str, str] | None = None,
    max_bytes: int = DEFAULT_MAX_BYTES,
    timeout_s: float = TIMEOUT_S,
) -> None:
    """Replace the contents of `output_file` with the response body of `url`."""
    # Messages name the host only, because a path can hold a user's feed identifier.
    host = httpx.URL(url).host
    output_file.seek(0)
    output_file.truncate()
    try:
        with client.stream(
            "GET",
            resolve_url(url),
            params=params,
            headers={"User-Agent": settings.USER_AGENT, **(headers or {})},
            timeout=timeout_s,
        ) as response:
            if not response.is_success:
                status_code = response.status_code
                raise UpstreamError(f"{host} returned HTTP {status_code}", status_code)
            for chunk in response.iter_bytes():
                output_file.write(chunk)
                if output_file.tell() > max_bytes:
                    raise UpstreamError(f"response from {host} exceeds max_bytes={max_bytes}")
    except httpx.HTTPError as error:
        raise UpstreamError(f"request to {host} failed: {type(error).__name__}") from error


def fetch_bytes(url: str, **options: Any) -> bytes:
    """Return the response body of `url`. `options` are those of `download_file`."""
    buffer = io.BytesIO()
    download_file(url, buffer, **options)
    return buffer.getvalue()


def fetch_json(url: str, **options: Any) -> Any:
    """Return the decoded JSON body of `url`. `options` are those of `download_file`."""
    try:
        return json.loads(fetch_bytes(url, **options))
    except ValueError as error:
        raise UpstreamError(f"response from {httpx.URL(url).host} is not JSON") from error

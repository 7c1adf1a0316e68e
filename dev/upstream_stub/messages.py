import json
from dataclasses import dataclass
from typing import Any


@dataclass(frozen=True)
class StubRequest:
    path: str
    query: dict[str, str]
    # The last JSON object that was PUT to /_state/HOST.
    state: dict[str, Any]


@dataclass(frozen=True)
class StubResponse:
    body: bytes = b""
    content_type: str = "application/json"
    status_code: int = 200


def create_json_response(value: Any) -> StubResponse:
    return StubResponse(json.dumps(value).encode())

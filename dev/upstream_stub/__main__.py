"""Stands in for the upstream services, as the server's UPSTREAM_MIRROR_URL.

GET /api.weather.gov/PATH calls `handle_request` in hosts/api_weather_gov.py.
PUT /_state/api.weather.gov replaces that host's state; {"statusCode": 503} makes it fail.
"""

import importlib
import json
import pkgutil
import re
import sys
from http.server import BaseHTTPRequestHandler, ThreadingHTTPServer
from typing import Any
from urllib.parse import parse_qsl, urlsplit

import django

from dev.upstream_stub import hosts
from dev.upstream_stub.messages import StubRequest, StubResponse

# Host modules may read the catalogue.
django.setup()

HOST_MODULES = {
    module.name: importlib.import_module(f"{hosts.__name__}.{module.name}")
    for module in pkgutil.iter_modules(hosts.__path__)
}
state_by_host: dict[str, dict[str, Any]] = {}


class StubRequestHandler(BaseHTTPRequestHandler):
    def do_GET(self) -> None:
        url = urlsplit(self.path)
        host, _, path = url.path.removeprefix("/").partition("/")
        state = state_by_host.get(host, {})
        module = HOST_MODULES.get(re.sub(r"\W", "_", host))
        if module is None or "statusCode" in state:
            self.write_response(StubResponse(status_code=state.get("statusCode", 404)))
        else:
            request = StubRequest(f"/{path}", dict(parse_qsl(url.query)), state)
            self.write_response(module.handle_request(request))

    def do_PUT(self) -> None:
        body = self.rfile.read(int(self.headers["Content-Length"]))
        state_by_host[self.path.removeprefix("/_state/")] = json.loads(body)
        self.write_response(StubResponse(status_code=204))

    def do_POST(self) -> None:
        """The dev panel posts, because a browser sends no cross-origin PUT without CORS."""
        self.do_PUT()

    def write_response(self, response: StubResponse) -> None:
        self.send_response_only(response.status_code)
        self.send_header("Content-Type", response.content_type)
        self.send_header("Content-Length", str(len(response.body)))
        self.end_headers()
        self.wfile.write(response.body)


if __name__ == "__main__":
    ThreadingHTTPServer(("127.0.0.1", int(sys.argv[1])), StubRequestHandler).serve_forever()

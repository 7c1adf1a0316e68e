"""Web pages whose only credential is the token in their URL."""

import logging
import re
from typing import Any

from django.http import HttpRequest, HttpResponse
from django.template.loader import render_to_string

TOKEN_PATH_PATTERN = re.compile(r"(/follow/|/alerts/stop/)[\w-]+")
PAGE_HEADERS = {
    "Cache-Control": "no-store",
    "Content-Security-Policy": (
        "default-src 'none'; script-src 'self'; style-src 'self'; connect-src 'self'; "
        "worker-src 'self'; img-src 'self' data: blob:; form-action 'self'; base-uri 'none'; "
        "frame-ancestors 'none'"
    ),
    "Referrer-Policy": "no-referrer",
    "X-Robots-Tag": "noindex, nofollow, noarchive",
}


def render_link_page(
    request: HttpRequest, template_name: str, context: dict[str, Any], status: int = 200
) -> HttpResponse:
    content = render_to_string(template_name, context, request)
    return HttpResponse(content, status=status, headers=PAGE_HEADERS)


def redact_tokens(record: logging.LogRecord) -> bool:
    message, token_count = TOKEN_PATH_PATTERN.subn(r"\1[redacted]", record.getMessage())
    if token_count:
        record.msg, record.args = message, None
    # The JSON formatter would write the request's repr, which holds its path.
    record.__dict__.pop("request", None)
    return True


def install_token_redaction() -> None:
    for handler in logging.getLogger().handlers:
        handler.addFilter(redact_tokens)
    # Gunicorn's loggers do not propagate to the root handlers.
    for logger_name in ("gunicorn.access", "gunicorn.error"):
        logging.getLogger(logger_name).addFilter(redact_tokens)

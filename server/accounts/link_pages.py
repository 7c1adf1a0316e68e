"""Web pages whose only credential is the token in their URL."""

from typing import Any

from django.http import HttpRequest, HttpResponse
from django.template.loader import render_to_string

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

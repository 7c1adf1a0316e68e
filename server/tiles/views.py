"""Map resources. None sends must-revalidate, which makes an expired copy unusable offline."""

import mimetypes
from pathlib import Path

from django.conf import settings
from django.http import Http404, HttpRequest, HttpResponse
from django.shortcuts import get_object_or_404
from django.utils.cache import patch_cache_control
from django.views.decorators.gzip import gzip_page
from django.views.decorators.http import require_safe
from drf_spectacular.utils import extend_schema
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle

from common.views import PublicAPIView
from places.models import Place
from tiles.grid import Tile
from tiles.ip_location import locate_ip_address
from tiles.pictures.cache import get_place_picture
from tiles.pictures.framing import LAYOUTS
from tiles.serializers import MapConfigSerializer
from tiles.tilesets import DAY_S, TILESETS, VECTOR_TILE_TYPE

# Written by `npm run build:assets`.
ASSET_DIRECTORY = Path(__file__).parent / "assets"


@require_safe
def serve_tile(request: HttpRequest, tileset_name: str, zoom: int, x: int, y: int) -> HttpResponse:
    tile, tileset = Tile(zoom, x, y), TILESETS.get(tileset_name)
    if tileset is None or not tileset.contains_tile(tile):
        raise Http404
    content = tileset.get_content(tile)
    response = create_content_response(content, tileset.content_type, tileset.max_age_s)
    if content and tileset.content_type == VECTOR_TILE_TYPE:
        response["Content-Encoding"] = "gzip"
    return response


@require_safe
def serve_picture(request: HttpRequest, place_id: str, layout_name: str) -> HttpResponse:
    if layout_name not in LAYOUTS:
        raise Http404
    place = get_object_or_404(Place.objects.defer("geometry"), id=place_id)
    return create_content_response(get_place_picture(place, layout_name), "image/webp", DAY_S)


def create_content_response(content: bytes, content_type: str, max_age_s: int) -> HttpResponse:
    """Empty content gives 204, which MapLibre does not count as a tile failure."""
    response = HttpResponse(content, content_type, status=200 if content else 204)
    patch_cache_control(response, public=True, max_age=max_age_s)
    return response


@require_safe
@gzip_page
def serve_style(request: HttpRequest, color_scheme: str) -> HttpResponse:
    template = (ASSET_DIRECTORY / "styles" / f"{color_scheme}.json").read_text(encoding="utf-8")
    style = template.replace("{serverUrl}", request.build_absolute_uri("/").removesuffix("/"))
    return create_content_response(style.encode(), "application/json", DAY_S)


@require_safe
@gzip_page
def serve_glyphs(request: HttpRequest, font_name: str, glyph_range: str) -> HttpResponse:
    path = ASSET_DIRECTORY / "glyphs" / font_name / f"{glyph_range}.pbf"
    content = path.read_bytes() if path.exists() else b""
    return create_content_response(content, "application/x-protobuf", 30 * DAY_S)


@require_safe
@gzip_page
def serve_asset(request: HttpRequest, path: str) -> HttpResponse:
    asset_path = ASSET_DIRECTORY / path
    if not asset_path.is_file():
        raise Http404
    content_type, _ = mimetypes.guess_type(path)
    return create_content_response(asset_path.read_bytes(), str(content_type), DAY_S)


class MapConfigView(PublicAPIView):
    @extend_schema(operation_id="getMapConfig", responses=MapConfigSerializer)
    def get(self, request: Request) -> Response:
        """Return the map's credit line, and where to center it without a GPS position."""
        location = locate_ip_address(BaseThrottle().get_ident(request) or "")
        return Response(
            {"credit": settings.MAP_CREDIT, "approximateLocation": location},
            headers={"Cache-Control": "private"},
        )

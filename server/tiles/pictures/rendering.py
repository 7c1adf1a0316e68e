"""The relief picture of a place or an area, as WebP."""

import io

import numpy as np
import shapely
from numpy.typing import NDArray
from PIL import Image, ImageDraw

from common.geometry import TO_WEB_MERCATOR
from places.models import Place, PlaceKind, RouteType
from tiles.elevation import sample_elevations
from tiles.pictures.framing import (
    PictureLayout,
    Projection,
    fit_projection,
    fit_route_projection,
    get_route_parts,
)
from tiles.pictures.relief import render_relief

ROUTE_COLOR = "#5BE06A"
ROUTE_CASING_COLOR = "#0F3D1E"
SUPERSAMPLING_FACTOR = 3
WEBP_QUALITY = 70
VIEW_WIDTH_M_BY_KIND: dict[str, float] = {PlaceKind.CAMPGROUND: 7000, PlaceKind.PARK: 14000}


def render_place_picture(place: Place, layout: PictureLayout) -> bytes:
    """Return the picture; empty where the elevation is unknown."""
    if place.kind in VIEW_WIDTH_M_BY_KIND:
        view_width_m = VIEW_WIDTH_M_BY_KIND[place.kind]
        return render_area_picture(place.point.x, place.point.y, view_width_m, layout)
    parts = get_route_parts(place)
    if not parts:
        return b""
    projection = fit_route_projection(place, parts, layout)
    picture = render_relief(projection, layout, float(np.vstack(parts)[:, 2].mean()))
    if picture is not None:
        route_layer = draw_route(parts, place.trail.route_type, projection, layout)
        picture.paste(route_layer, mask=route_layer)
    return encode_picture(picture)


def render_area_picture(
    lon: float, lat: float, view_width_m: float, layout: PictureLayout
) -> bytes:
    """Return the picture centered on `lon` and `lat`; empty where the elevation is unknown."""
    (elevation_m,) = sample_elevations(np.array([[lon, lat]]))
    if np.isnan(elevation_m):
        return b""
    center = np.array([[*TO_WEB_MERCATOR.transform(lon, lat), elevation_m]])
    projection = fit_projection(center, lat, view_width_m, layout)
    return encode_picture(render_relief(projection, layout, elevation_m))


def encode_picture(picture: Image.Image | None) -> bytes:
    output = io.BytesIO()
    if picture is not None:
        picture.save(output, "WEBP", quality=WEBP_QUALITY, method=2)
    return output.getvalue()


def draw_route(
    parts: list[NDArray[np.float64]], route_type: str, projection: Projection, layout: PictureLayout
) -> Image.Image:
    size = (layout.width * SUPERSAMPLING_FACTOR, layout.height * SUPERSAMPLING_FACTOR)
    layer = Image.new("RGBA", size)
    draw = ImageDraw.Draw(layer)
    width = layout.route_width * SUPERSAMPLING_FACTOR
    lines = [
        shapely.LineString(
            np.column_stack(projection.project_points(*part.T)) * SUPERSAMPLING_FACTOR
        ).simplify(SUPERSAMPLING_FACTOR, preserve_topology=False)
        for part in parts
    ]
    for color, line_width in ((ROUTE_CASING_COLOR, width * 1.8), (ROUTE_COLOR, width)):
        for line in lines:
            draw.line(list(line.coords), color, round(line_width), joint="curve")
    outline_width = round(width * 0.6)
    end_fraction = 0.5 if route_type == RouteType.OUT_AND_BACK else 1
    end_point = lines[-1].interpolate(end_fraction, normalized=True)
    draw.circle(end_point.coords[0], width * 1.6, ROUTE_CASING_COLOR, "white", outline_width)
    draw.circle(lines[0].coords[0], width * 1.7, "white", ROUTE_CASING_COLOR, outline_width)
    return layer.reduce(SUPERSAMPLING_FACTOR)

from places.models import Place
from tiles.pictures.framing import LAYOUTS
from tiles.pictures.rendering import render_place_picture
from tiles.storage import read_or_render


def get_place_picture(place: Place, layout_name: str) -> bytes:
    # Not `updated_at`: that also changes with hourly conditions, which the picture does not show.
    length_m = place.trail.length_m if hasattr(place, "trail") else 0
    version = f"{place.point.x:.5f}_{place.point.y:.5f}_{length_m:.0f}"
    return read_or_render(
        f"pictures/{place.id}/{layout_name}_{version}",
        lambda: render_place_picture(place, LAYOUTS[layout_name]),
    )

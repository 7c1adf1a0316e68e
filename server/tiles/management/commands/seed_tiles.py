from argparse import ArgumentParser
from typing import Any

from django.contrib.gis.geos import Polygon
from django.core.management.base import BaseCommand, CommandError

from common.geometry import parse_bounds
from places.models import Place
from tiles.grid import iterate_tiles
from tiles.pictures.cache import get_place_picture
from tiles.pictures.framing import LAYOUTS
from tiles.tilesets import TILESETS


class Command(BaseCommand):
    help = "Render and store the terrain tiles, contour tiles and place pictures of an area."

    def add_arguments(self, parser: ArgumentParser) -> None:
        parser.add_argument("--bbox", required=True, help="as --bbox=WEST,SOUTH,EAST,NORTH")

    def handle(self, *args: Any, bbox: str, **options: Any) -> None:
        try:
            bounds = parse_bounds(bbox)
        except ValueError as error:
            raise CommandError(error) from error
        for name in ("terrain", "contours"):
            tileset = TILESETS[name]
            for zoom in range(tileset.min_zoom, tileset.max_zoom + 1):
                sizes = [len(tileset.get_content(tile)) for tile in iterate_tiles(bounds, zoom)]
                self.stdout.write(f"{name} z{zoom}: {len(sizes)} tiles, {sum(sizes)} bytes")
        places = Place.objects.filter(point__within=Polygon.from_bbox(bounds), removed_at=None)
        for place in places.select_related("trail").iterator(chunk_size=100):
            for layout_name in LAYOUTS:
                get_place_picture(place, layout_name)
        self.stdout.write(f"pictures: {places.count()} places")

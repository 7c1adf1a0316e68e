"""Reads an OpenStreetMap extract (.osm.pbf or .osm) through GDAL."""

import re
from collections.abc import Iterator
from pathlib import Path

from django.conf import settings

from importers.readers.features import Feature, read_file
from importers.source import ImportContext, SourceNotConfiguredError

# GDAL puts the tags that have no column into other_tags, as "key"=>"value" pairs.
TAG_PATTERN = re.compile(r'"((?:[^"\\]|\\.)*)"=>"((?:[^"\\]|\\.)*)"')


def get_extract_paths(context: ImportContext) -> tuple[Path, ...]:
    if not (context.paths or settings.OPENSTREETMAP_EXTRACT):
        raise SourceNotConfiguredError("OPENSTREETMAP_EXTRACT is not set")
    return context.paths or (Path(settings.OPENSTREETMAP_EXTRACT),)


def read_layer(path: Path, layer: str, where: str) -> Iterator[Feature]:
    """Yield the matching features with every tag as a property."""
    for feature in read_file(path, layer=layer, where=where):
        for key, value in TAG_PATTERN.findall(feature.properties.pop("other_tags", "")):
            feature.properties[key] = re.sub(r"\\(.)", r"\1", value)
        yield feature


def read_route(name: str, context: ImportContext) -> Iterator[Feature]:
    """Yield the route relation called `name` from an extract, or all ways of any other file."""
    for path in get_extract_paths(context):
        if path.suffix in (".osm", ".pbf"):
            routes = read_layer(
                path, "multilinestrings", """other_tags LIKE '%"route"=>"hiking"%'"""
            )
            yield from (route for route in routes if route.get("name") == name)
        else:
            yield from read_file(path)

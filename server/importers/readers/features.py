"""Reads geographic features from files or from an ArcGIS layer."""

import math
from collections.abc import Callable, Iterator, Mapping
from dataclasses import dataclass
from pathlib import Path
from typing import Any

import numpy as np
import pyogrio.raw
import shapely
from pyogrio.errors import DataLayerError, DataSourceError
from pyproj import Transformer
from shapely.geometry import shape
from shapely.geometry.base import BaseGeometry

from common.geometry import WGS84_SRID
from importers.readers.arcgis import fetch_layer
from importers.records import Parsed, Rejection, RowError, parse_rows
from importers.source import ImportContext, SourceError

# About 0.5 m. Survey-grade lines carry several times the vertices that this keeps.
LINE_TOLERANCE_DEGREES = 0.000005


@dataclass
class Feature:
    # Names are lowercase, values are text, and a null is "".
    properties: dict[str, str]
    geometry: BaseGeometry | None

    def get(self, *names: str) -> str:
        """Return the first value among the optional fields `names`."""
        return next(filter(None, map(self.properties.get, names)), "")

    def require(self, *names: str) -> str:
        """Like `get`, but raise KeyError if the layer has none of the fields."""
        if self.properties.keys().isdisjoint(names):
            raise KeyError(names[0])
        return self.get(*names)

    def get_point(self) -> shapely.Point:
        if self.geometry is None or self.geometry.is_empty:
            raise RowError("no coordinates")
        return self.geometry.representative_point()

    def get_lines(self) -> list[shapely.LineString]:
        parts = shapely.simplify(
            shapely.get_parts(self.geometry), LINE_TOLERANCE_DEGREES, preserve_topology=False
        )
        lines = [part for part in parts if isinstance(part, shapely.LineString) and part.length]
        if not lines:
            raise RowError("no line geometry")
        return lines


@dataclass(frozen=True)
class Layer:
    url: str
    # Alternative names of the field that identifies a row.
    id_fields: tuple[str, ...] = ("objectid",)
    where: str = "1=1"

    def get_id(self, feature: Feature) -> str:
        return feature.get(*self.id_fields).strip("{}").lower()

    def read_features(self, context: ImportContext) -> Iterator[Feature]:
        """Yield the features of `context.paths`, or else those of the service."""
        for path in context.paths:
            if not (features := read_file(path)):
                raise SourceError(f"{path} has no features")
            yield from features
        if not context.paths:
            for row in fetch_layer(self.url, self.where, context.scope.bounds):
                yield create_feature(row.get("properties") or {}, parse_geometry(row))

    def parse_features(
        self, context: ImportContext, parse_feature: Callable[[Feature], Parsed | None]
    ) -> Iterator[Parsed | Rejection]:
        return parse_rows(self.read_features(context), parse_feature, self.get_id)


def parse_geometry(row: Mapping[str, Any]) -> BaseGeometry | None:
    try:
        return shapely.force_2d(shape(row["geometry"])) if row.get("geometry") else None
    except (shapely.errors.ShapelyError, TypeError, ValueError):
        return None


def read_file(path: Path, **options: Any) -> list[Feature]:
    """Read any vector format that GDAL opens, gzipped or not, as EPSG:4326."""
    try:
        return read_dataset(f"/vsigzip/{path}" if path.suffix == ".gz" else str(path), **options)
    except (DataLayerError, DataSourceError, UnicodeDecodeError) as error:
        raise SourceError(f"cannot read {path}: {error}") from error


def read_dataset(dataset: str | bytes, **options: Any) -> list[Feature]:
    metadata, ids, wkb_values, columns = pyogrio.raw.read(
        dataset, force_2d=True, return_fids=True, datetime_as_string=True, **options
    )
    geometries = shapely.from_wkb(
        np.full(len(ids), None) if wkb_values is None else wkb_values, on_invalid="ignore"
    )
    if metadata["crs"] not in (None, f"EPSG:{WGS84_SRID}"):
        transformer = Transformer.from_crs(metadata["crs"], WGS84_SRID, always_xy=True)
        geometries = shapely.transform(
            geometries, lambda positions: np.column_stack(transformer.transform(*positions.T))
        )
    names = ["objectid", *metadata["fields"]]
    return [
        create_feature(dict(zip(names, values, strict=True)), geometry)
        for geometry, *values in zip(geometries, ids, *columns, strict=True)
    ]


def create_feature(properties: Mapping[str, Any], geometry: BaseGeometry | None) -> Feature:
    return Feature(
        {name.lower(): format_value(value) for name, value in properties.items()}, geometry
    )


def format_value(value: Any) -> str:
    # GDAL returns an integer column that has nulls as floats with NaN.
    if isinstance(value, float | np.floating):
        return "" if math.isnan(value) else str(value).removesuffix(".0")
    return "" if value is None else str(value).strip()

"""Writes a GDAL virtual raster over elevation files that are in degrees."""

import math
from collections.abc import Sequence
from pathlib import Path
from xml.sax.saxutils import escape

import rasterio

NO_DATA = -9999


def write_mosaic(output_path: Path, raster_paths: Sequence[Path]) -> None:
    """The mosaic has the pixel grid of the first raster. Later rasters cover earlier ones."""
    rasters = [rasterio.open(path) for path in raster_paths]
    origin, (width, height) = rasters[0].bounds, rasters[0].res
    west = origin.left - width * math.ceil(
        (origin.left - min(raster.bounds.left for raster in rasters)) / width
    )
    north = origin.top + height * math.ceil(
        (max(raster.bounds.top for raster in rasters) - origin.top) / height
    )
    column_count = round((max(raster.bounds.right for raster in rasters) - west) / width)
    row_count = round((north - min(raster.bounds.bottom for raster in rasters)) / height)

    sources = []
    for raster in rasters:
        with raster:
            left, bottom, right, top = raster.bounds
            sources.append(f"""
    <ComplexSource resampling="bilinear">
      <SourceFilename>{escape(raster.name)}</SourceFilename>
      <SrcRect xOff="0" yOff="0" xSize="{raster.width}" ySize="{raster.height}"/>
      <DstRect xOff="{(left - west) / width:.4f}" yOff="{(north - top) / height:.4f}"
        xSize="{(right - left) / width:.4f}" ySize="{(top - bottom) / height:.4f}"/>
      <NODATA>{NO_DATA if raster.nodata is None else raster.nodata}</NODATA>
    </ComplexSource>""")
    document = f"""<VRTDataset rasterXSize="{column_count}" rasterYSize="{row_count}">
  <SRS>EPSG:4326</SRS>
  <GeoTransform>{west}, {width}, 0, {north}, 0, {-height}</GeoTransform>
  <VRTRasterBand dataType="Float32" band="1">
    <NoDataValue>{NO_DATA}</NoDataValue>{"".join(sources)}
  </VRTRasterBand>
  <OverviewList resampling="average">2 4 8 16 32</OverviewList>
</VRTDataset>
"""
    # A running server may be reading the file.
    if not output_path.exists() or output_path.read_text() != document:
        output_path.parent.mkdir(parents=True, exist_ok=True)
        output_path.write_text(document)

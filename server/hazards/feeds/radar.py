"""NOAA's radar mosaic of the contiguous US."""

import shutil
from datetime import datetime, timedelta

from defusedxml import ElementTree
from django.core.files.storage import storages
from django.utils import timezone

from common.http import UpstreamError, fetch_bytes
from hazards.models import RadarFrame
from tiles.grid import Tile
from tiles.storage import read_or_render

WMS_URL = "https://opengeo.ncep.noaa.gov/geoserver/conus/conus_bref_qcd/ows"
FRAME_INTERVAL_S = 600
LOOP_FRAME_COUNT = 5
MAX_FRAME_AGE = timedelta(minutes=30)
FRAME_RETENTION = timedelta(hours=2)
MAX_RADAR_ZOOM = 9
PNG_SIGNATURE = b"\x89PNG"


def update_radar_frames() -> None:
    parameters = {"service": "WMS", "version": "1.3.0", "request": "GetCapabilities"}
    capabilities = ElementTree.fromstring(fetch_bytes(WMS_URL, params=parameters))
    time_list = capabilities.findtext(".//{*}Dimension[@name='time']")
    if not time_list:
        raise UpstreamError("radar capabilities have no time dimension")
    times = [datetime.fromisoformat(text.strip()) for text in time_list.split(",")]
    if max(times) < timezone.now() - MAX_FRAME_AGE:
        raise UpstreamError(f"newest radar frame is from {max(times)}")
    RadarFrame.objects.bulk_create((RadarFrame(time=time) for time in times), ignore_conflicts=True)
    for frame in RadarFrame.objects.filter(time__lt=timezone.now() - FRAME_RETENTION):
        shutil.rmtree(storages["tiles"].path(get_frame_path(frame.time)), ignore_errors=True)
        frame.delete()


def get_frame_path(time: datetime) -> str:
    return f"radar/{time.timestamp():.0f}"


def list_loop_times() -> list[datetime]:
    """Return the first frame of each recent interval, then the newest frame.

    Fixed intervals keep the earlier frames, and so their cached tiles, the same between polls.
    """
    times = list(RadarFrame.objects.order_by("-time").values_list("time", flat=True))
    first_time_by_interval = {time.timestamp() // FRAME_INTERVAL_S: time for time in times}
    return sorted({*first_time_by_interval.values(), *times[:1]})[-LOOP_FRAME_COUNT:]


def get_radar_tile(time: datetime, tile: Tile) -> bytes:
    name = "{}/{}/{}/{}".format(get_frame_path(time), *tile)
    return read_or_render(name, lambda: fetch_radar_tile(time, tile))


def fetch_radar_tile(time: datetime, tile: Tile) -> bytes:
    parameters = {
        "service": "WMS",
        "version": "1.1.1",
        "request": "GetMap",
        "layers": "conus_bref_qcd",
        "styles": "",
        "format": "image/png",
        "transparent": "true",
        "srs": "EPSG:3857",
        "width": 256,
        "height": 256,
        "bbox": ",".join(map(str, tile.get_bounds())),
        "time": time.strftime("%Y-%m-%dT%H:%M:%S.000Z"),
    }
    content = fetch_bytes(WMS_URL, params=parameters, timeout_s=5, max_bytes=1_000_000)
    # The service reports errors as XML with HTTP 200.
    if not content.startswith(PNG_SIGNATURE):
        raise UpstreamError("radar tile response is not a PNG")
    return content

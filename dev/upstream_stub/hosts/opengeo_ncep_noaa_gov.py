"""Generated radar: bands of showers that drift east."""

import io
import time
from datetime import UTC, datetime

import numpy as np
from PIL import Image

from dev.upstream_stub.messages import StubRequest, StubResponse

FRAME_INTERVAL_S = 120
INTENSITY_THRESHOLDS = [0.5, 0.9, 1.4, 1.8]
INTENSITY_COLORS = np.array(
    [(0, 0, 0, 0), (94, 173, 207, 255), (17, 178, 24, 255), (255, 226, 0, 255), (230, 0, 0, 255)],
    np.uint8,
)


def handle_request(request: StubRequest) -> StubResponse:
    if request.query["request"] == "GetCapabilities":
        return StubResponse(build_capabilities().encode(), "text/xml")
    west, south, east, north = map(float, request.query["bbox"].split(","))
    drift_m = datetime.fromisoformat(request.query["time"]).timestamp() * 8
    x, y = np.meshgrid(
        (np.linspace(west, east, 256) - drift_m) / 1e4, np.linspace(north, south, 256) / 1e4
    )
    intensity = (
        np.sin(x / 3 + 2 * np.sin(y / 5)) * np.sin(y / 4 + np.sin(x / 7))
        + 0.7 * np.sin(x / 41 + y / 29)
        + 0.4 * np.sin(x * 1.3 + np.sin(y * 1.7)) * np.sin(y * 1.1)
    )
    output = io.BytesIO()
    Image.fromarray(INTENSITY_COLORS[np.digitize(intensity, INTENSITY_THRESHOLDS)]).save(
        output, "PNG"
    )
    return StubResponse(output.getvalue(), "image/png")


def build_capabilities() -> str:
    newest_s = time.time() // FRAME_INTERVAL_S * FRAME_INTERVAL_S
    times = ",".join(
        f"{datetime.fromtimestamp(newest_s - index * FRAME_INTERVAL_S, UTC):%Y-%m-%dT%H:%M:%S.000Z}"
        for index in reversed(range(30))
    )
    return (
        '<WMS_Capabilities version="1.3.0" xmlns="http://www.opengis.net/wms"><Capability><Layer>'
        f'<Dimension name="time">{times}</Dimension></Layer></Capability></WMS_Capabilities>'
    )

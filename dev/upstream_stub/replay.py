"""Recorded feed responses, moved to the present."""

import gzip
import json
import math
import os
import re
from datetime import UTC, datetime, timedelta
from pathlib import Path
from typing import Any

TIMESTAMP_PATTERN = re.compile(r"\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d[+-]\d\d:\d\d")


def has_recordings() -> bool:
    return os.environ["SEED_DATASET"] == "real"


def read_recording(relative_path: str) -> bytes | None:
    path = Path(os.environ["SOURCE_DATA_DIRECTORY"], "feeds", relative_path)
    if not path.exists():
        return None
    return gzip.decompress(path.read_bytes()) if path.suffix == ".gz" else path.read_bytes()


def replay_json(relative_path: str, recorded_at: str, resolution: timedelta) -> Any:
    """Return a recording with its timestamps advanced by its age, in steps of `resolution`."""
    age = datetime.now(UTC) - datetime.fromisoformat(recorded_at)
    shift = age // resolution * resolution
    return json.loads(
        TIMESTAMP_PATTERN.sub(
            lambda match: (datetime.fromisoformat(match[0]) + shift).isoformat(),
            (read_recording(relative_path) or b"{}").decode(),
        )
    )


def generate_polygon(lon: float, lat: float, radius_deg: float) -> dict[str, Any]:
    """Return an irregular GeoJSON polygon around a point."""
    ring = []
    for index in range(120):
        angle = index * math.tau / 120
        radius = radius_deg * (
            1
            + 0.2 * math.sin(3 * angle)
            + 0.1 * math.sin(7 * angle + 1)
            + 0.04 * math.sin(19 * angle)
        )
        ring.append([lon + 1.35 * radius * math.cos(angle), lat + radius * math.sin(angle)])
    return {"type": "Polygon", "coordinates": [[*ring, ring[0]]]}

"""Point forecasts from the National Weather Service, fetched on demand and stored."""

import logging
from datetime import datetime, timedelta
from typing import Any
from urllib.parse import urlsplit

from django.utils import timezone

from common.http import UpstreamError, fetch_json
from common.upstream_parsing import reject_malformed_response
from hazards.feeds.weather_zones import NWS_API_URL
from hazards.models import Forecast

logger = logging.getLogger(__name__)

MAX_FORECAST_AGE = timedelta(hours=1)
# A user is waiting for these requests.
REQUEST_TIMEOUT_S = 2.5


def get_forecast(lon: float, lat: float) -> Forecast | None:
    """Return a current forecast or, if the service fails, the last stored one."""
    point = f"{round(lat, 3):g},{round(lon, 3):g}"
    stored_forecast = Forecast.objects.filter(point=point).first()
    if stored_forecast and stored_forecast.checked_at > timezone.now() - MAX_FORECAST_AGE:
        return stored_forecast
    try:
        return fetch_forecast(point)
    except UpstreamError as error:
        logger.warning("forecast for point %s is unavailable: %s", point, error)
        return stored_forecast


def fetch_properties(path: str) -> Any:
    return fetch_json(f"{NWS_API_URL}{path}", timeout_s=REQUEST_TIMEOUT_S)["properties"]


@reject_malformed_response("National Weather Service")
def fetch_forecast(point: str) -> Forecast:
    grid_path = urlsplit(fetch_properties(f"/points/{point}")["forecast"] or "").path
    properties = fetch_properties(grid_path)
    forecast, _ = Forecast.objects.update_or_create(
        point=point,
        defaults={
            "periods": [read_period(period) for period in properties["periods"]],
            "issued_at": datetime.fromisoformat(properties["updateTime"]),
            "checked_at": timezone.now(),
        },
    )
    return forecast


def read_period(period: dict[str, Any]) -> dict[str, Any]:
    end_time = datetime.fromisoformat(period["endTime"])
    return {
        # A night ends the next morning, and belongs to the day before it.
        "date": (end_time - timedelta(hours=12)).date().isoformat(),
        "endsAt": period["endTime"],
        "isDaytime": period["isDaytime"],
        "temperatureF": period["temperature"],
        "precipitationPercent": period["probabilityOfPrecipitation"]["value"],
        "summary": period["shortForecast"],
    }

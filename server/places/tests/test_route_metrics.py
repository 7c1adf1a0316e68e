import json

import pytest
from django.conf import settings

from places.route_metrics import compute_elevation_gain, estimate_minutes, rate_difficulty

VECTORS = json.loads((settings.BASE_DIR.parent / "test/route-metrics-vectors.json").read_text())


@pytest.mark.parametrize("case", VECTORS["elevationGain"], ids=lambda case: case["name"])
def test_computes_elevation_gain(case):
    assert compute_elevation_gain(case["elevationsM"]) == pytest.approx(case["expectedGainM"])


@pytest.mark.parametrize("case", VECTORS["estimatedTime"])
def test_estimates_minutes(case):
    assert estimate_minutes(case["lengthM"], case["gainM"]) == case["expectedDisplayMinutes"]


@pytest.mark.parametrize("case", VECTORS["difficulty"])
def test_rates_difficulty(case):
    assert rate_difficulty(case["lengthM"], case["gainM"]) == case["expectedDifficulty"]

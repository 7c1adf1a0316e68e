import re
import uuid

import pytest
from django.urls import reverse


@pytest.mark.parametrize("route_name", ["follow", "stop-watch"])
def test_nginx_does_not_log_link_page(settings, route_name):
    configuration = (settings.BASE_DIR / "deploy/nginx.conf").read_text()

    [unlogged_pattern] = re.findall(r"location ~ (\S+) {[^}]*access_log off", configuration)

    assert re.match(unlogged_pattern, reverse(route_name, args=[uuid.uuid4()]))

import io

import pytest
from PIL import Image, ImageColor

from common.geometry import TO_WEB_MERCATOR
from places.tests.factories import CampgroundFactory, TrailFactory
from tiles.pictures.rendering import ROUTE_COLOR

pytestmark = pytest.mark.usefixtures("db", "sloped_elevation")


def test_published_projection_locates_route_in_hero_picture(client):
    trail = TrailFactory(profile=[1700, 1800])
    projection = client.get(f"/api/v1/places/{trail.pk}/").json()["picture"]["projection"]
    picture = Image.open(io.BytesIO(client.get(f"/map/pictures/{trail.pk}/hero.webp").content))

    x, y = TO_WEB_MERCATOR.transform(-119.55, 37.735)
    column = projection["offsetX"] + x * projection["scaleX"]
    row = projection["offsetY"] + y * projection["scaleY"] + 1750 * projection["scaleElevation"]
    assert picture.getpixel((column, row)) == pytest.approx(ImageColor.getrgb(ROUTE_COLOR), abs=25)


def test_campground_inside_elevation_source_has_picture(client):
    campground = CampgroundFactory()

    assert client.get(f"/map/pictures/{campground.pk}/square.webp").status_code == 200


def test_campground_outside_elevation_source_gets_204(client):
    campground = CampgroundFactory(place__lon=-80)

    assert client.get(f"/map/pictures/{campground.pk}/square.webp").status_code == 204


def test_trail_without_profile_gets_204(client):
    assert client.get(f"/map/pictures/{TrailFactory().pk}/card.webp").status_code == 204

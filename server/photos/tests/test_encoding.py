import io

import pytest
from PIL import ExifTags, Image

from accounts.tests.fixtures import encode_image
from photos.encoding import MAX_UPLOAD_BYTES, InvalidPhotoError, encode_photo


def open_encoded_images(content):
    return [Image.open(io.BytesIO(encoded)) for encoded in encode_photo(content)]


def test_applies_orientation():
    exif = Image.Exif()
    exif[ExifTags.Base.Orientation] = 6

    image, _ = open_encoded_images(encode_image((60, 40), exif=exif))

    assert image.size == (40, 60)


def test_strips_metadata():
    exif = Image.Exif()
    exif[ExifTags.IFD.GPSInfo] = {ExifTags.GPS.GPSMapDatum: "private"}
    content = encode_image(exif=exif, comment=b"private", xmp=b"private")
    assert content.count(b"private") == 3

    assert b"private" not in b"".join(encode_photo(content))


def test_reduces_image_and_thumbnail():
    images = open_encoded_images(encode_image((4096, 2048)))

    assert [image.size for image in images] == [(2048, 1024), (400, 200)]


@pytest.mark.parametrize("image_format", ["PNG", "WEBP"])
def test_converts_to_jpeg(image_format):
    image, _ = open_encoded_images(encode_image(image_format=image_format))

    assert image.format == "JPEG"


@pytest.mark.parametrize(
    "content",
    [b"", b"<svg/>", encode_image((600, 400))[:1000], encode_image(image_format="TIFF")],
    ids=["empty", "svg", "truncated", "tiff"],
)
def test_rejects_unreadable_content(content):
    with pytest.raises(InvalidPhotoError, match="couldn’t read"):
        encode_photo(content)


def test_rejects_too_many_bytes():
    with pytest.raises(InvalidPhotoError, match="20 MB"):
        encode_photo(bytes(MAX_UPLOAD_BYTES + 1))


def test_rejects_too_many_pixels():
    output = io.BytesIO()
    Image.new("1", (6000, 6000)).save(output, "PNG")

    with pytest.raises(InvalidPhotoError, match="too many pixels"):
        encode_photo(output.getvalue())

"""Turns an upload into upright JPEG files without metadata."""

import io
from typing import NamedTuple

from PIL import Image, ImageOps

MAX_UPLOAD_BYTES = 20_000_000
# A JPEG is decoded at a reduced scale, so it takes less memory per pixel than other formats.
MAX_PIXEL_COUNT_BY_FORMAT = {
    "JPEG": 70_000_000,
    "MPO": 70_000_000,  # A JPEG with a depth or gain map.
    "PNG": 25_000_000,
    "WEBP": 25_000_000,
}
IMAGE_SIZE_PX = 2048
THUMBNAIL_SIZE_PX = 400
JPEG_QUALITY = 82


class InvalidPhotoError(Exception):
    """The message is for the user."""


class EncodedPhoto(NamedTuple):
    image: bytes
    thumbnail: bytes


def encode_photo(content: bytes) -> EncodedPhoto:
    if len(content) > MAX_UPLOAD_BYTES:
        raise InvalidPhotoError(f"A photo can be up to {MAX_UPLOAD_BYTES // 10**6} MB.")
    try:
        image = decode_image(content)
    except Image.DecompressionBombError as error:
        raise InvalidPhotoError("That photo has too many pixels. Choose a smaller one.") from error
    # Pillow's decoders raise many unrelated exception types for corrupt input.
    except Exception as error:
        raise InvalidPhotoError("We couldn’t read that photo. Use JPEG, PNG or WebP.") from error
    thumbnail = image.copy()
    thumbnail.thumbnail((THUMBNAIL_SIZE_PX, THUMBNAIL_SIZE_PX))
    return EncodedPhoto(encode_jpeg(image), encode_jpeg(thumbnail))


def decode_image(content: bytes) -> Image.Image:
    source = Image.open(io.BytesIO(content), formats=["JPEG", "PNG", "WEBP"])
    if source.width * source.height > MAX_PIXEL_COUNT_BY_FORMAT[str(source.format)]:
        raise Image.DecompressionBombError(f"size {source.size} exceeds the {source.format} limit")
    source.thumbnail((IMAGE_SIZE_PX, IMAGE_SIZE_PX), reducing_gap=1)
    image = ImageOps.exif_transpose(source).convert("RGB")
    # Only the color profile is kept: without it, a Display P3 photo looks desaturated.
    image.info = {"icc_profile": source.info.get("icc_profile") if source.mode == "RGB" else None}
    return image


def encode_jpeg(image: Image.Image) -> bytes:
    output = io.BytesIO()
    image.save(output, "JPEG", quality=JPEG_QUALITY, icc_profile=image.info["icc_profile"])
    return output.getvalue()

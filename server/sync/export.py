"""A copy of everything that the server holds for an account."""

import json
import zipfile
from typing import IO, Any

from accounts.models import User
from photos.models import Photo
from sync.resources import RESOURCES

# The phone holds one part in memory, and a photo is about 0.5 MB.
PHOTOS_PER_PART = 50


def serialize_account(user: User) -> dict[str, Any]:
    account: dict[str, Any] = {"email": user.email, "createdAt": user.created_at.isoformat()}
    for resource in RESOURCES:
        serializer = resource.serializer_class()
        account[resource.path] = [
            {"id": record.record_id, **serializer.to_representation(record)}
            for record in resource.filter_records(user).order_by("created_at").iterator()
        ]
    return account


def write_export(user: User, part_number: int, output_file: IO[bytes]) -> None:
    """Write a zip archive of the account's records and one part of its photos."""
    start_index = (part_number - 1) * PHOTOS_PER_PART
    photos = Photo.objects.filter(user=user).order_by("created_at", "id")
    with zipfile.ZipFile(output_file, "w") as archive:
        account_json = json.dumps(serialize_account(user), ensure_ascii=False, indent=2)
        archive.writestr("account.json", account_json, zipfile.ZIP_DEFLATED)
        for photo in photos[start_index : start_index + PHOTOS_PER_PART]:
            with photo.image.open() as image_file:
                archive.writestr(f"photos/{photo.record_id}.jpg", image_file.read())

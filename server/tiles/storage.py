import tempfile
from collections.abc import Callable
from pathlib import Path

from django.core.files import File
from django.core.files.base import ContentFile
from django.core.files.storage import FileSystemStorage, storages


class AtomicFileSystemStorage(FileSystemStorage):
    """Replaces files by rename, so that a concurrent request never reads a partial tile."""

    def get_available_name(self, name: str, max_length: int | None = None) -> str:
        return name

    def _save(self, name: str, content: "File[bytes]") -> str:
        path = Path(self.path(name))
        path.parent.mkdir(parents=True, exist_ok=True)
        with tempfile.NamedTemporaryFile(dir=path.parent, delete=False) as temporary_file:
            temporary_file.writelines(content.chunks())
        Path(temporary_file.name).replace(path)
        return name


def read_or_render(name: str, render_content: Callable[[], bytes]) -> bytes:
    """Return the stored file `name`, rendering and storing it on first use."""
    storage = storages["tiles"]
    try:
        with storage.open(name) as file:
            return bytes(file.read())
    except FileNotFoundError:
        content = render_content()
    # Empty results are not stored: requests outside the data would fill the disk with files.
    if content:
        storage.save(name, ContentFile(content))
    return content

"""The tutorial catalog and its media files, which `npm run record:tutorials` writes."""

from functools import cache
from hashlib import sha256
from pathlib import Path

from pydantic import TypeAdapter

from binstead.tutorials.schemas import CatalogEntry, Tutorial

CATALOG_PATH = Path(__file__).with_name("catalog.json")
MEDIA_DIRECTORY = Path(__file__).with_name("media")
MEDIA_URL_PREFIX = "/tutorials/media"


@cache
def list_tutorials() -> list[Tutorial]:
    entries = TypeAdapter(list[CatalogEntry]).validate_json(CATALOG_PATH.read_bytes())
    return [
        Tutorial(
            **entry.model_dump(),
            video_url=_build_media_url(f"{entry.id}.mp4"),
            thumb_url=_build_media_url(f"{entry.id}.jpg"),
            order=order,
        )
        for order, entry in enumerate(entries, start=1)
    ]


def _build_media_url(file_name: str) -> str:
    """Build a URL with no host, so it is valid at every address that reaches the server."""
    # A new recording gets a new URL, so no cache serves the previous one.
    content_hash = sha256((MEDIA_DIRECTORY / file_name).read_bytes()).hexdigest()
    return f"{MEDIA_URL_PREFIX}/{file_name}?v={content_hash[:12]}"

from hashlib import sha256

import pytest

from binstead.tutorials.service import list_tutorials
from tests.farm_client import get_error

for_each_tutorial = pytest.mark.parametrize(
    "tutorial", list_tutorials(), ids=lambda tutorial: tutorial.id
)

VIDEO_URL = list_tutorials()[0].video_url


@pytest.fixture
def fetch_media(client):
    # A buffered response closes its file.
    return lambda url, headers=None: client.get(url, headers=headers, buffered=True)


def test_tutorials_are_listed_in_viewing_order(client):
    tutorials = client.get("/tutorials").json

    assert [(tutorial["order"], tutorial["id"]) for tutorial in tutorials] == [
        (1, "first-farm"),
        (2, "drawing-a-yard"),
        (3, "setting-up-a-bin"),
        (4, "logging-loads"),
        (5, "calculator"),
        (6, "sharing"),
    ]


def test_media_urls_name_no_host(client):
    tutorial = client.get("/tutorials").json[0]

    assert tutorial["videoUrl"].startswith("/tutorials/media/first-farm.mp4")
    assert tutorial["thumbUrl"].startswith("/tutorials/media/first-farm.jpg")


@for_each_tutorial
def test_video_is_h264_with_fast_start(fetch_media, tutorial):
    response = fetch_media(tutorial.video_url)

    assert response.mimetype == "video/mp4"
    assert response.data.index(b"moov") < response.data.index(b"avcC")
    assert response.data.index(b"avcC") < response.data.index(b"mdat")


@for_each_tutorial
def test_thumbnail_is_a_jpeg(fetch_media, tutorial):
    response = fetch_media(tutorial.thumb_url)

    assert response.mimetype == "image/jpeg"


def test_range_request_gets_only_those_bytes(fetch_media):
    video = fetch_media(VIDEO_URL).data

    response = fetch_media(VIDEO_URL, {"Range": "bytes=100-1099", "Accept-Encoding": "gzip"})

    assert response.status_code == 206
    assert response.headers["Content-Range"] == f"bytes 100-1099/{len(video)}"
    assert response.data == video[100:1100]


def test_range_past_the_end_reports_the_file_size(fetch_media):
    byte_count = len(fetch_media(VIDEO_URL).data)

    response = fetch_media(VIDEO_URL, {"Range": f"bytes={byte_count}-"})

    assert response.status_code == 416
    assert response.headers["Content-Range"] == f"bytes */{byte_count}"


def test_media_is_cached_for_a_year_under_its_content_hash(fetch_media):
    response = fetch_media(VIDEO_URL)

    assert response.headers["Cache-Control"] == "public, max-age=31536000"
    assert VIDEO_URL.endswith(sha256(response.data).hexdigest()[:12])


@pytest.mark.parametrize("name", ["missing.mp4", "..", "..%2Fcatalog.json", "a" * 300])
def test_name_outside_the_media_directory_is_not_found(fetch_media, name):
    response = fetch_media(f"/tutorials/media/{name}")

    assert get_error(response) == (404, "notFound")

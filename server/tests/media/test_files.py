import errno
import io
import shutil
from unittest.mock import patch

import pytest
from sqlalchemy.exc import OperationalError
from sqlmodel import Session

from roadstead.auth.models import User
from roadstead.media.images import process_image
from roadstead.media.models import Media
from roadstead.media.store import ImageStore
from roadstead.places.models import Place
from tests.support.contributions import JPEG, post_photo, update_row
from tests.support.images import decode_image, encode_image

COMMIT_ERROR = OperationalError("COMMIT", None, Exception("connection lost"))


@pytest.fixture(autouse=True)
def empty_media_directory(settings):
    shutil.rmtree(settings.media_directory, ignore_errors=True)


@pytest.fixture
def photo(client, member, place):
    return post_photo(client, member, place, file=encode_image((1280, 960))).json()


def count_files(settings):
    return len(list(settings.media_directory.rglob("*.jpg")))


def count_photos(client, place):
    return len(client.get(f"/places/{place.id}/media/photo").json()["items"])


@pytest.mark.parametrize(("suffix", "expected_width"), [("", 1280), ("/thumbnail", 640)])
def test_guest_gets_a_cacheable_jpeg(client, photo, suffix, expected_width):
    response = client.get(f"/media/{photo['storageKey']}{suffix}")

    assert decode_image(response.content).width == expected_width
    assert response.headers["content-type"] == "image/jpeg"
    assert "immutable" in response.headers["cache-control"]


@pytest.mark.parametrize("suffix", ["", "/thumbnail"])
def test_hidden_photo_is_served_to_moderators_only(
    client, factory, database, member, photo, suffix
):
    update_row(database, Media, photo["id"], status="hidden")
    url = f"/media/{photo['storageKey']}{suffix}"

    moderator_response = client.get(url, headers=factory.create_moderator().headers)

    assert moderator_response.headers["cache-control"] == "no-store"
    assert client.get(url, headers=member.headers).status_code == 404
    assert client.get(url).status_code == 404


def test_photo_of_a_hidden_place_is_not_served(client, database, place, photo):
    update_row(database, Place, place.id, status="hidden")

    assert client.get(f"/media/{photo['storageKey']}").status_code == 404


def test_avatar_is_served(client, database, settings, member):
    with database.begin_transaction() as session:
        store = ImageStore(session, settings.media_directory)
        user = session.get_one(User, member.id)
        user.avatar_key = store.save_image(process_image(io.BytesIO(JPEG)))

    assert client.get(user.avatar_url).status_code == 200


@pytest.mark.parametrize("key", ["..%2Foutside", "%2E%2E", "a" * 31, "a" * 32 + "%0A", "%00"])
def test_malformed_key_is_rejected(client, key):
    assert client.get(f"/media/{key}").status_code in {404, 422}


def test_deleting_a_photo_deletes_its_files(client, settings, member, photo):
    client.delete(f"/media/{photo['id']}", headers=member.headers)

    assert count_files(settings) == 0


def test_full_disk_leaves_no_row_or_file(client, settings, member, place):
    with patch("os.fsync", side_effect=[None, OSError(errno.ENOSPC, "No space left on device")]):
        response = post_photo(client, member, place)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")
    assert (count_photos(client, place), count_files(settings)) == (0, 0)


def test_rejected_place_leaves_no_file(client, factory, settings, member):
    response = post_photo(client, member, factory.create_place(status="hidden"))

    assert (response.status_code, count_files(settings)) == (404, 0)


def test_failed_commit_leaves_no_row_or_file(client, settings, member, place):
    with patch.object(Session, "commit", side_effect=COMMIT_ERROR):
        response = post_photo(client, member, place)

    assert response.status_code == 503
    assert (count_photos(client, place), count_files(settings)) == (0, 0)


def test_failed_delete_keeps_the_files(client, settings, member, photo):
    with patch.object(Session, "commit", side_effect=COMMIT_ERROR):
        client.delete(f"/media/{photo['id']}", headers=member.headers)

    assert count_files(settings) == 2


def test_full_temporary_directory_gives_a_retryable_error(client, member, place):
    error = OSError(errno.ENOSPC, "No space left on device")
    with patch("tempfile.SpooledTemporaryFile.write", side_effect=error):
        response = post_photo(client, member, place)

    assert (response.status_code, response.json()["code"]) == (503, "storage_unavailable")


def test_row_without_a_file_gives_404(client, settings, photo):
    shutil.rmtree(settings.media_directory)

    assert client.get(f"/media/{photo['storageKey']}").json()["code"] == "media_not_found"


def test_malformed_range_header_is_ignored(client, photo):
    response = client.get(f"/media/{photo['storageKey']}", headers={"Range": "bytes=9-1"})

    assert decode_image(response.content).width == 1280

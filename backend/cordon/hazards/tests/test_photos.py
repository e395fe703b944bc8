from io import BytesIO

import pytest
from botocore.exceptions import EndpointConnectionError
from django.core.files.storage import default_storage
from PIL import Image

from cordon.hazards.tests.factories import PhotoFactory
from cordon.hazards.tests.site import (
    Site,
    build_jpeg,
    create_client,
    create_id,
    get_hazard,
    post_photo,
)


@pytest.fixture
def photo(site):
    return PhotoFactory(hazard=site.create_hazard())


def upload(photo, user=None, **values):
    ids = {"photo_id": photo.id, "hazard_id": photo.hazard_id}
    return post_photo(user or photo.author, **{**ids, **values})


def download(photo, query=""):
    return create_client(photo.author).get(f"/photos/{photo.id}{query}", HTTP_ACCEPT="image/*")


def test_upload_returns_the_remote_id(photo):
    assert upload(photo).json() == {"remoteId": str(photo.id)}


def test_upload_resends_the_hazard_without_a_new_version(photo):
    upload(photo)

    hazard = get_hazard(photo.author, photo.hazard_id).json()
    assert (hazard["photos"][0]["uploaded"], hazard["version"]) == (True, 1)
    assert hazard["revision"] > photo.hazard.change_sequence


@pytest.mark.parametrize(
    ("query", "expected_size"), [("", (800, 600)), ("?size=thumbnail", (400, 300))]
)
def test_download_returns_the_requested_size(photo, query, expected_size):
    upload(photo, content=build_jpeg((800, 600)))

    assert Image.open(BytesIO(download(photo, query).content)).size == expected_size


def test_repeated_upload_succeeds_and_does_not_replace_the_evidence(photo):
    upload(photo)
    first_content = download(photo).content

    response = upload(photo, content=build_jpeg(colour="blue"))

    assert (response.status_code, download(photo).content) == (200, first_content)


def test_undeclared_photo_is_not_found(photo):
    assert upload(photo, photo_id=create_id()).status_code == 404


def test_only_the_author_may_upload(site, photo):
    assert upload(photo, site.ehs).status_code == 403


def test_upload_outside_the_scope_is_not_found(photo):
    assert upload(photo, Site().ehs).status_code == 404


def test_kind_must_match_the_declaration(photo):
    assert list(upload(photo, kind="after").json()["error"]["fields"]) == ["kind"]


def test_refused_content_leaves_the_photo_pending(photo):
    response = upload(photo, content=b"not an image")

    assert response.status_code == 422
    assert download(photo).json()["error"]["code"] == "photo_not_uploaded"


def test_photo_whose_file_is_lost_is_not_found(photo):
    upload(photo)
    photo.refresh_from_db()
    default_storage.delete(photo.file.name)

    assert download(photo).status_code == 404


@pytest.mark.parametrize(
    "error", [OSError("No space left on device"), EndpointConnectionError(endpoint_url="s3")]
)
def test_storage_failure_answers_503_and_leaves_the_photo_pending(photo, monkeypatch, error):
    def fail(*args):
        raise error

    monkeypatch.setattr(default_storage, "save", fail)

    assert (upload(photo).status_code, download(photo).status_code) == (503, 404)

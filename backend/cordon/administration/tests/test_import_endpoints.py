import pytest
from django.core.files.uploadedfile import SimpleUploadedFile

from cordon.accounts.models import User
from cordon.administration.tests.helpers import get_error_code

VALID_CSV = b"Name,Email\nAna Reyes,ana@example.test\n"
INVALID_CSV = b"Name,Email\nAna Reyes,ana\n"


def upload(client, path, content):
    return client.post(path, {"file": SimpleUploadedFile("staff.csv", content)}, format="multipart")


def test_preview_lists_changes(client):
    [change] = upload(client, "/admin/imports/users/preview", VALID_CSV).json()["changes"]

    assert (change["action"], change["targetName"]) == ("created", "Ana Reyes")


def test_preview_lists_issues(client):
    [issue] = upload(client, "/admin/imports/users/preview", INVALID_CSV).json()["issues"]

    assert (issue["row"], issue["column"], issue["value"]) == (2, "Email", "ana")


def test_apply_stores_rows(client):
    upload(client, "/admin/imports/users", VALID_CSV)

    assert User.objects.filter(email="ana@example.test").exists()


def test_apply_refuses_file_with_issues(client):
    assert (
        get_error_code(upload(client, "/admin/imports/users", INVALID_CSV)) == "import_has_errors"
    )


@pytest.mark.parametrize("extension", ["csv", "xlsx"])
@pytest.mark.parametrize("kind", ["users", "locations"])
def test_importer_recognises_header_of_template(client, kind, extension):
    template = client.get(f"/admin/imports/{kind}/template.{extension}").content

    [issue] = upload(client, f"/admin/imports/{kind}/preview", template).json()["issues"]

    assert issue["code"] == "no_rows"

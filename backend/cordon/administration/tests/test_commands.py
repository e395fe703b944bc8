import pytest
from django.core.management import CommandError, call_command

from cordon.accounts.models import User
from cordon.accounts.tests.factories import UserFactory

pytestmark = pytest.mark.django_db


@pytest.fixture
def users_path(tmp_path):
    path = tmp_path / "users.csv"
    path.write_text("Name,Email\nAna Reyes,ana@example.test\n")
    return path


def test_create_first_admin_creates_admin():
    call_command("create_first_admin", email=" Ada@Example.test", name="Ada")

    assert User.objects.get(email="ada@example.test").roles == ["reporter", "ehs", "admin"]


def test_create_first_admin_promotes_imported_user():
    UserFactory(email="ada@example.test", roles=["hod"])

    call_command("create_first_admin", email="ada@example.test", name="Ada")

    assert User.objects.get().roles == ["reporter", "ehs", "hod", "admin"]


def test_create_first_admin_refuses_second_admin(admin):
    with pytest.raises(CommandError, match="An active admin exists"):
        call_command("create_first_admin", email="bo@example.test", name="Bo")


def test_create_first_admin_refuses_invalid_email():
    with pytest.raises(CommandError, match="not an email address"):
        call_command("create_first_admin", email="ada", name="Ada")


def test_import_file_previews_by_default(users_path, capsys):
    call_command("import_file", "users", users_path)

    assert "created user Ana Reyes" in capsys.readouterr().out
    assert not User.objects.exists()


def test_import_file_stores_with_apply(users_path):
    call_command("import_file", "users", users_path, "--apply")

    assert User.objects.get().name == "Ana Reyes"


def test_import_file_fails_with_row_and_column(users_path):
    users_path.write_text("Name,Email\nAna Reyes,\n")

    with pytest.raises(CommandError, match="Row 2, column Email: A value is required"):
        call_command("import_file", "users", users_path, "--apply")


def test_import_file_names_missing_file(tmp_path):
    with pytest.raises(CommandError, match=r"Cannot read .*absent\.csv"):
        call_command("import_file", "users", tmp_path / "absent.csv")

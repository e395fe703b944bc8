"""Files as people save them give the same result, or a message that names the cause."""

import pytest

from cordon.accounts.models import User
from cordon.administration.errors import MAX_FILE_BYTES, MAX_ROW_COUNT
from cordon.administration.tests.helpers import build_workbook, import_content, list_issues

pytestmark = pytest.mark.django_db

HEADER = ["Name", "Email", "Roles", "Phone"]
ROW = ["José Peña", "jose@example.test", "assignee", "5550100123"]
CSV = f"{','.join(HEADER)}\n{','.join(ROW)}\n"

EQUIVALENT_FILES = {
    "plain": CSV,
    "semicolons": CSV.replace(",", ";"),
    "tabs": CSV.replace(",", "\t"),
    "bom": "\ufeff" + CSV,
    "crlf": CSV.replace("\n", "\r\n"),
    "quoted": '"Name";"Email";"Roles";"Phone"\n"' + '";"'.join(ROW) + '"\n',
    "case_and_spaces": " NAME , e-mail ,Role,phone (mobile)\n"
    " José\u00a0 Peña , JOSE@Example.test , Assignee , 5550100123 \n",
    "decomposed_accents": CSV.replace("é", "e\u0301"),
    "empty_rows": CSV.replace("\n", "\n\n,,,\n"),
    "title": "Staff list, January\n\n" + CSV,
    "separator_hint": "sep=;\n" + CSV.replace(",", ";"),
    "repeated_header_and_row": CSV + CSV,
    "decimal_phone": CSV.replace("5550100123", "5550100123.0"),
    "exact_exponent_phone": CSV.replace("5550100123", "5.550100123E+09"),
    "text_marked_phone": CSV.replace("5550100123", "'5550100123"),
    "xlsx": build_workbook(Staff=[HEADER, ROW]),
    "xlsx_numeric_phone": build_workbook(Staff=[HEADER, [*ROW[:3], 5550100123.0]]),
    "xlsx_title_and_cover": build_workbook(Cover=[["Notes"]], Staff=[["Staff"], [], HEADER, ROW]),
}

REFUSED_FILES = {
    "windows_1252": (CSV.encode("cp1252"), (None, None, "not_utf8")),
    "utf_16": (CSV.encode("utf-16"), (None, None, "not_utf8")),
    "empty": ("", (None, None, "missing_header")),
    "header_only": ("Name,Email\n", (None, None, "no_rows")),
    "two_email_columns": ("Name,Email,Work email\n", (1, None, "duplicate_column")),
    "unclosed_quote": (
        CSV + '"Ana,a@example.test\nBo,b@example.test',
        (3, None, "unbalanced_quotes"),
    ),
    "unquoted_comma": ("Email,Name\na@example.test,Reyes, Ana\n", (2, None, "extra_cells")),
    "unencodable_domain": (f"Name,Email\nAna,a@{'ü危' * 30}.test", (2, "Email", "invalid_email")),
    "rounded_phone": (CSV.replace("5550100123", "9.19877E+11"), (2, "Phone", "rounded_phone")),
    "formula_error": (CSV.replace("José Peña", "#REF!"), (2, "Name", "cell_error")),
    "two_sheets": (
        build_workbook(A=[HEADER, ROW], B=[HEADER, ROW]),
        (None, None, "ambiguous_sheet"),
    ),
    "truncated_xlsx": (build_workbook(A=[HEADER, ROW])[:900], (None, None, "unreadable_workbook")),
}


@pytest.mark.parametrize("name", EQUIVALENT_FILES)
def test_file_gives_same_user(name):
    import_content("users", EQUIVALENT_FILES[name])

    assert list(User.objects.values_list("name", "email", "roles", "phone")) == [
        ("José Peña", "jose@example.test", ["assignee"], "5550100123")
    ]


@pytest.mark.parametrize("name", REFUSED_FILES)
def test_file_is_refused_with_cause(name):
    content, expected_issue = REFUSED_FILES[name]

    assert list_issues(import_content("users", content)) == [expected_issue]


def test_issue_has_row_number_shown_by_spreadsheet():
    result = import_content("users", "Staff\n\nName,Email\n\nAna,not-an-address\n")

    assert list_issues(result) == [(5, "Email", "invalid_email")]


def test_name_with_sql_and_copy_syntax_is_stored_verbatim():
    name = r"\N O'Brien \. %s {x}"

    import_content("users", f"Name,Email\n{name},ana@example.test\n")

    assert User.objects.get().name == name


def test_unknown_columns_are_reported():
    result = import_content("users", "Name,Email,Shift\nAna,ana@example.test,Night\n")

    assert result.ignored_columns == ["Shift"]


def test_file_over_size_limit_is_refused():
    result = import_content("users", b" " * (MAX_FILE_BYTES + 1))

    assert list_issues(result) == [(None, None, "file_too_large")]


def test_file_over_row_limit_is_refused():
    result = import_content("users", "Name,Email\n" + "A,a@example.test\n" * (MAX_ROW_COUNT + 1))

    assert list_issues(result) == [(None, None, "too_many_rows")]

import io

from openpyxl import Workbook

from cordon.administration.imports.importer import import_file


def get_error_code(response):
    return response.json()["error"]["code"]


def import_content(kind, content, *, actor=None, is_preview=False):
    content = content.encode() if isinstance(content, str) else content
    return import_file(
        kind=kind, content=content, file_name="test.csv", actor=actor, is_preview=is_preview
    )


def list_issues(result):
    return [(issue.row, issue.column, issue.code.value) for issue in result.issues]


def build_workbook(**rows_by_sheet_name):
    workbook = Workbook(write_only=True)
    for sheet_name, rows in rows_by_sheet_name.items():
        sheet = workbook.create_sheet(sheet_name)
        for row in rows:
            sheet.append(row)
    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()

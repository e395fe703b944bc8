"""Empty import files. They have no example rows, which someone would import by accident."""

import io
from collections.abc import Sequence

from cordon.administration.imports.tables import Column

COLUMN_WIDTH = 26
DESCRIPTION_WIDTH = 90
TEXT_NUMBER_FORMAT = "@"


def create_csv_template(columns: Sequence[Column]) -> bytes:
    # The byte-order mark makes Excel save the file as UTF-8 again.
    return (",".join(column.title for column in columns) + "\r\n").encode("utf-8-sig")


def create_xlsx_template(columns: Sequence[Column]) -> bytes:
    # Imported lazily to keep server processes small.
    from openpyxl import Workbook
    from openpyxl.styles import Font
    from openpyxl.utils import get_column_letter

    workbook = Workbook()
    workbook.remove(workbook.worksheets[0])
    data_sheet = workbook.create_sheet("Data")
    data_sheet.freeze_panes = "A2"
    for column_number, column in enumerate(columns, start=1):
        data_sheet.cell(1, column_number, column.title).font = Font(bold=True)
        dimension = data_sheet.column_dimensions[get_column_letter(column_number)]
        dimension.width = COLUMN_WIDTH
        # A text column keeps the plus sign and leading zeros of a phone number.
        dimension.number_format = TEXT_NUMBER_FORMAT

    help_sheet = workbook.create_sheet("Help")
    help_sheet.column_dimensions["A"].width = DESCRIPTION_WIDTH
    for column in columns:
        requirement = " (required)" if column.is_required else ""
        help_sheet.append([f"{column.title}{requirement}: {column.description}"])

    output = io.BytesIO()
    workbook.save(output)
    return output.getvalue()

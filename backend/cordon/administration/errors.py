from dataclasses import dataclass

from django.db import models

from cordon.common.errors import ApiError

MAX_FILE_BYTES = 10 * 1024 * 1024
MAX_ROW_COUNT = 50_000
MAX_QUOTED_VALUE_LENGTH = 120


class ErrorCode(models.TextChoices):
    """Each label is the API's and the command's message. The app translates the code."""

    FILE_TOO_LARGE = "file_too_large", "The file exceeds 10 MB. Split it into smaller files."
    TOO_MANY_ROWS = "too_many_rows", "The file exceeds 50,000 rows. Split it into smaller files."
    NOT_UTF8 = "not_utf8", "The file is not UTF-8 text. Save it as 'CSV UTF-8' or as XLSX."
    UNREADABLE_WORKBOOK = (
        "unreadable_workbook",
        "The file is not a readable XLSX workbook. Save it as XLSX, without a password.",
    )
    UNBALANCED_QUOTES = (
        "unbalanced_quotes",
        "A quotation mark is unclosed or misplaced. Correct it, or save the file as XLSX.",
    )
    MISSING_HEADER = "missing_header", "No header row has the columns {value}. Use the template."
    DUPLICATE_COLUMN = "duplicate_column", "The columns {value} have the same meaning. Remove one."
    AMBIGUOUS_SHEET = "ambiguous_sheet", "The sheets {value} all have importable rows. Keep one."
    NO_ROWS = "no_rows", "The file has no rows below its header."
    EXTRA_CELLS = (
        "extra_cells",
        "'{value}' is beyond the last column. Quote the cells that contain the delimiter.",
    )
    CELL_ERROR = "cell_error", "The cell holds the formula error {value}. Enter a value."
    REQUIRED = "required", "A value is required."
    TOO_LONG = "too_long", "The value exceeds {value} characters."
    INVALID_EMAIL = "invalid_email", "'{value}' is not an email address."
    INVALID_PHONE = "invalid_phone", "'{value}' is not a phone number."
    ROUNDED_PHONE = (
        "rounded_phone",
        "'{value}' was rounded by a spreadsheet. Format the column as text and enter it again.",
    )
    INVALID_BOOLEAN = "invalid_boolean", "'{value}' is neither yes nor no."
    UNKNOWN_ROLE = (
        "unknown_role",
        "'{value}' is not one of reporter, assignee, ehs, hod, management, admin.",
    )
    UNKNOWN_PLANT_TYPE = (
        "unknown_plant_type",
        "'{value}' is not one of plant, farm, processing, office.",
    )
    UNKNOWN_TIME_ZONE = (
        "unknown_time_zone",
        "'{value}' is not an IANA time zone name such as Asia/Kolkata.",
    )
    UNKNOWN_PLANT = "unknown_plant", "No plant is named '{value}'. Import locations first."
    UNKNOWN_ZONE = "unknown_zone", "The user's plants have no zone named '{value}'."
    AMBIGUOUS_ZONE = (
        "ambiguous_zone",
        "Several zones are named '{value}'. Write it as Plant / Area / Zone.",
    )
    UNKNOWN_HOD = "unknown_hod", "No user has the email address '{value}'."
    CONFLICTING_ROW = "conflicting_row", "Row {value} gives another value for the same record."
    ADMIN_REQUIRES_EHS = "admin_requires_ehs", "The admin role requires the ehs role."
    LAST_ADMIN = "last_admin", "The last active admin cannot be deactivated or demoted."
    HOD_IS_SELF = "hod_is_self", "A user cannot be their own HOD."
    HOD_NOT_ELIGIBLE = "hod_not_eligible", "The HOD must be an active user with the hod role."
    ZONES_REQUIRE_ASSIGNEE = (
        "zones_require_assignee",
        "A zone in-charge must have the assignee role.",
    )
    ZONE_OUTSIDE_PLANTS = (
        "zone_outside_plants",
        "The user is in charge of a zone outside their plants.",
    )
    IN_CHARGE_NOT_ELIGIBLE = (
        "in_charge_not_eligible",
        "An in-charge must be an active assignee of the zone's plant.",
    )
    ASSIGNEE_NOT_ELIGIBLE = (
        "assignee_not_eligible",
        "The new assignee must be another active assignee of the hazard's plant.",
    )
    UNKNOWN_ID = "unknown_id", "No record has this id."
    NAME_TAKEN = "name_taken", "Another location with the same parent has this name."
    EMAIL_TAKEN = "email_taken", "Another user has this email address."
    IN_USE = "in_use", "Other records refer to this one. Deactivate it instead."
    NO_ACTIVE_ZONES = "no_active_zones", "The plant has no active zone."
    ACK_AFTER_CLOSE = "ack_after_close", "ackHours must not exceed closeHours."
    IMPORT_HAS_ERRORS = "import_has_errors", "The file has errors. Its preview lists them."


class RuleViolationError(ApiError):
    """A refused admin change. `field` is the JSON name of the input that caused it."""

    def __init__(self, code: ErrorCode, field: str | None = None) -> None:
        fields = {field: [code.label]} if field else None
        super().__init__(code=code.value, message=code.label, fields=fields)


@dataclass(frozen=True)
class ImportIssue:
    """An error in a file. `row` and `column` are None when it concerns the whole file."""

    code: ErrorCode
    value: str = ""
    row: int | None = None
    column: str | None = None

    @property
    def message(self) -> str:
        return self.code.label.format(value=self.value)


class InvalidFileError(Exception):
    """No row of the file can be read."""

    def __init__(self, code: ErrorCode, value: str = "", row: int | None = None) -> None:
        self.issue = ImportIssue(code, value[:MAX_QUOTED_VALUE_LENGTH], row)
        super().__init__(self.issue.message)


class InvalidValueError(Exception):
    """A cell's or a field's text cannot be parsed."""

    def __init__(self, code: ErrorCode, value: str = "") -> None:
        self.code = code
        self.value = value[:MAX_QUOTED_VALUE_LENGTH]
        super().__init__(code.label.format(value=self.value))

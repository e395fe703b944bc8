"""Parsers for the ways that spreadsheets store values."""

import re
from collections.abc import Mapping
from typing import TypeVar

from cordon.accounts.models import Role
from cordon.administration.errors import ErrorCode, InvalidValueError
from cordon.administration.text import compute_keyword_key, compute_match_key
from cordon.administration.values import extract_digits, parse_phone
from cordon.locations.models import PlantType

T = TypeVar("T")

BOOLEANS_BY_KEY = {
    **dict.fromkeys(("yes", "y", "true", "1", "active", "sí", "si", "verdadero"), True),
    **dict.fromkeys(("no", "n", "false", "0", "inactive", "falso"), False),
}
ROLES_BY_KEY = {
    **{role: role for role in Role.values},
    **dict.fromkeys(("supervisor", "incharge", "zoneincharge"), Role.ASSIGNEE.value),
    "ehsreviewer": Role.EHS.value,
    "headofdepartment": Role.HOD.value,
    "administrator": Role.ADMIN.value,
}
PLANT_TYPES_BY_KEY = {
    **{plant_type: plant_type for plant_type in PlantType.values},
    "processingsite": PlantType.PROCESSING.value,
    "foodprocessing": PlantType.PROCESSING.value,
}

LIST_SEPARATORS = (re.compile(r"[;|\r\n]"), re.compile(","))
SCIENTIFIC_NOTATION = re.compile(r"([0-9](?:[.,][0-9]+)?)E\+?([0-9]{1,3})", re.IGNORECASE)
# 5550100.0, or 5,550,100 with optional decimals
FORMATTED_INTEGER = re.compile(r"([0-9]{1,3}(?:,[0-9]{2,3})*,[0-9]{3}|[0-9]+)(?:[.,]0{1,2})?")
# '0155 and ="0155" are how spreadsheets mark a number as text
TEXT_MARKER = re.compile(r"""^'|^="|"$""")


def _look_up_keyword(text: str, values_by_key: Mapping[str, T], code: ErrorCode) -> T:
    key = compute_keyword_key(text)
    if key not in values_by_key:
        raise InvalidValueError(code, text.strip())
    return values_by_key[key]


def parse_boolean(text: str) -> bool:
    return _look_up_keyword(text, BOOLEANS_BY_KEY, ErrorCode.INVALID_BOOLEAN)


def parse_plant_type(text: str) -> str:
    return _look_up_keyword(text, PLANT_TYPES_BY_KEY, ErrorCode.UNKNOWN_PLANT_TYPE)


def parse_roles(text: str) -> frozenset[str]:
    return parse_name_list(text, ROLES_BY_KEY, ErrorCode.UNKNOWN_ROLE, is_keyword=True)


def parse_name_list(
    text: str, values_by_key: Mapping[str, T], code: ErrorCode, *, is_keyword: bool = False
) -> frozenset[T]:
    """Return the values that `text` lists. A separator inside a known name does not split it."""
    compute_key = compute_keyword_key if is_keyword else compute_match_key
    names = [text]
    for separator in LIST_SEPARATORS:
        names = [
            part
            for name in names
            for part in ([name] if compute_key(name) in values_by_key else separator.split(name))
            if part.strip()
        ]
    unknown_names = [name for name in names if compute_key(name) not in values_by_key]
    if unknown_names or not names:
        raise InvalidValueError(code, (unknown_names or [text])[0].strip())
    return frozenset(values_by_key[compute_key(name)] for name in names)


def parse_phone_cell(text: str) -> str:
    text = TEXT_MARKER.sub("", text)
    if number := SCIENTIFIC_NOTATION.fullmatch(text):
        digits, exponent = extract_digits(number[1]), int(number[2])
        if len(digits) <= exponent:
            raise InvalidValueError(ErrorCode.ROUNDED_PHONE, text)
        return parse_phone(digits[: exponent + 1])
    if number := FORMATTED_INTEGER.fullmatch(text):
        return parse_phone(extract_digits(number[1]))
    return parse_phone(text)


def merge_phone(stored: str, imported: str | None) -> str:
    """Keep the stored number when a numeric cell only lost its plus sign, zeros or spaces."""
    if imported is None:
        return stored
    is_same_number = imported.isdigit() and (
        extract_digits(stored).lstrip("0") == imported.lstrip("0")
    )
    return stored if is_same_number else imported

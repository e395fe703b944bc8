"""Parsers of single values, shared by the admin forms and the importer."""

import re
from functools import cache
from importlib import resources

from django.core.exceptions import ValidationError
from django.core.validators import validate_email
from django.utils.encoding import punycode

from cordon.accounts.models import normalize_email
from cordon.administration.errors import ErrorCode, InvalidValueError
from cordon.administration.text import collapse_whitespace, compute_keyword_key, fold_typography
from cordon.locations.models import MAX_NAME_LENGTH

MAX_EMAIL_LENGTH = 254
MAX_PHONE_LENGTH = 32
MIN_PHONE_DIGIT_COUNT = 3  # Emergency numbers such as 112.
PHONE_PATTERN = re.compile(r"\(?\+?[0-9 ()./-]+")


def parse_name(text: str) -> str:
    name = collapse_whitespace(text)
    if not name:
        raise InvalidValueError(ErrorCode.REQUIRED)
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidValueError(ErrorCode.TOO_LONG, str(MAX_NAME_LENGTH))
    return name


def parse_email(text: str) -> str:
    email = normalize_email(text)
    if len(email) > MAX_EMAIL_LENGTH:
        raise InvalidValueError(ErrorCode.TOO_LONG, str(MAX_EMAIL_LENGTH))
    try:
        validate_email(email)
        if not email.isascii():
            # validate_email accepts domains that have no IDNA form, which SMTP needs.
            punycode(email.rpartition("@")[2])
    except (ValidationError, UnicodeError) as error:
        raise InvalidValueError(ErrorCode.INVALID_EMAIL, text) from error
    return email


def parse_phone(text: str) -> str:
    phone = fold_typography(text)
    if (
        not PHONE_PATTERN.fullmatch(phone)
        or len(phone) > MAX_PHONE_LENGTH
        or len(extract_digits(phone)) < MIN_PHONE_DIGIT_COUNT
    ):
        raise InvalidValueError(ErrorCode.INVALID_PHONE, text)
    return phone


def extract_digits(text: str) -> str:
    return re.sub("[^0-9]", "", text)


@cache
def list_time_zone_names() -> list[str]:
    """Return the Region/City names and UTC. Names such as EST ignore daylight saving time."""
    names = resources.files("tzdata").joinpath("zones").read_text().split()
    return sorted(name for name in names if name == "UTC" or _is_regional_time_zone(name))


def _is_regional_time_zone(name: str) -> bool:
    return "/" in name and not name.startswith("Etc/")


@cache
def _get_time_zone_names_by_key() -> dict[str, str]:
    return {compute_keyword_key(name): name for name in list_time_zone_names()}


def parse_time_zone(text: str) -> str:
    name = _get_time_zone_names_by_key().get(compute_keyword_key(text))
    if name is None:
        raise InvalidValueError(ErrorCode.UNKNOWN_TIME_ZONE, text)
    return name

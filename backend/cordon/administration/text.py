"""Normalisation of the names and phone numbers that admins type or import."""

import re
import unicodedata

# Zero-width joiners (U+200C, U+200D) are kept: they change how Devanagari is spelt.
INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1b\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]"
)


def remove_invisible_characters(text: str) -> str:
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).strip()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def compute_match_key(name: str) -> str:
    """Return a key that is equal for names differing only in letter case or spacing."""
    return collapse_whitespace(name).casefold()


def compute_keyword_key(keyword: str) -> str:
    """Return a key that also ignores punctuation, so "E-mail" matches "email"."""
    return re.sub(r"[\W_]+", "", keyword).casefold()

"""Normalisation of the names and phone numbers that admins type or import."""

import re
import unicodedata
from functools import lru_cache

# Zero-width joiners (U+200C, U+200D) are kept: they change how Devanagari is spelt.
INVISIBLE_CHARACTERS = re.compile(
    "[\x00-\x08\x0e-\x1b\x7f\u00ad\u200b\u200e\u200f\u202a-\u202e\u2060\ufeff]"
)
# Autocorrect replaces apostrophes and hyphens with these.
ASCII_PUNCTUATION = str.maketrans("\u2018\u2019\u2010\u2013\u2014\u2212", "''----")


def remove_invisible_characters(text: str) -> str:
    return unicodedata.normalize("NFC", INVISIBLE_CHARACTERS.sub("", text)).strip()


def collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def fold_typography(text: str) -> str:
    """Replace full-width forms, typographic punctuation and runs of spaces with plain ones."""
    return collapse_whitespace(unicodedata.normalize("NFKC", text).translate(ASCII_PUNCTUATION))


# An import repeats a few plant names and keywords on every row.
@lru_cache(maxsize=1024)
def compute_match_key(name: str) -> str:
    """Return a key that is equal for names differing only in case, typography or a final stop."""
    return fold_typography(name).rstrip(".").casefold()


@lru_cache(maxsize=1024)
def compute_keyword_key(keyword: str) -> str:
    """Return a key that also ignores punctuation, so "E-mail" matches "email"."""
    return re.sub(r"[\W_]+", "", keyword).casefold()

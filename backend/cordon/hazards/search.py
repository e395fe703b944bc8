import re

from django.contrib.postgres.search import SearchQuery
from django.db.models import Q

from cordon.hazards.models.hazard import SEARCH_CONFIG

REF_NO_PATTERN = re.compile(r"#?(?P<prefix>h[\s-]*)?(?P<number>[0-9]{1,15})", re.IGNORECASE)


def build_search_condition(text: str) -> Q:
    """Match a reference number however it is typed, or descriptions with every word's prefix."""
    terms = " & ".join(f"{_quote_lexeme(word)}:*" for word in text.split())
    condition = Q(search_vector=SearchQuery(terms, search_type="raw", config=SEARCH_CONFIG))
    if match := REF_NO_PATTERN.fullmatch(text):
        has_ref_number = Q(ref_number=int(match["number"]))
        # A bare number can also be a word of the description, as in "conveyor 12".
        return has_ref_number if match["prefix"] else has_ref_number | condition
    return condition


def _quote_lexeme(word: str) -> str:
    escaped = word.replace("\\", "\\\\").replace("'", "''")
    return f"'{escaped}'"

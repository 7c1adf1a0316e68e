"""Tokens of place names and queries."""

import re
import unicodedata

SYNONYM_GROUPS = [
    ("mount", "mt"),
    ("mountain", "mtn"),
    ("saint", "st"),
    ("fort", "ft"),
    ("point", "pt"),
    ("lake", "lk"),
    ("creek", "crk"),
    ("fall", "falls"),
    ("campground", "cg"),
]
SYNONYMS_BY_TOKEN = {token: group for group in SYNONYM_GROUPS for token in group}
ACCENT_OR_APOSTROPHE_PATTERN = re.compile("[\u0300-\u036f'\u2018\u2019\u02bb]")


def tokenize_text(text: str) -> list[str]:
    """Return the lowercase alphanumeric tokens of `text`, without accents or apostrophes."""
    decomposed_text = unicodedata.normalize("NFKD", text).lower()
    return re.findall(r"[^\W_]+", ACCENT_OR_APOSTROPHE_PATTERN.sub("", decomposed_text))


def build_search_text(*names: str) -> str:
    """Return the distinct tokens of `names` with their synonyms, so queries need no expansion."""
    tokens = tokenize_text(" ".join(names))
    words = (word for token in tokens for word in SYNONYMS_BY_TOKEN.get(token, (token,)))
    return " ".join(dict.fromkeys(words))


def build_acronym(name: str) -> str:
    return "".join(token[0] for token in tokenize_text(name))

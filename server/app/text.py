"""Normalization of typed text."""

import re
import unicodedata


def normalize_multiline_text(text: str) -> str:
    return unicodedata.normalize("NFC", text).strip()


def normalize_line(text: str) -> str:
    """Return text in NFC with each run of whitespace replaced by one space."""
    return " ".join(normalize_multiline_text(text).split())


def build_search_key(text: str) -> str:
    """Return the words of text in lower case, without accents or punctuation."""
    decomposed = unicodedata.normalize("NFKD", text.casefold())
    unaccented = "".join(char for char in decomposed if not unicodedata.combining(char))
    return " ".join(re.findall(r"[^\W_]+", unaccented))

"""Turns agency text into what the app shows."""

import html
import math
import re
from typing import Any

import nh3
import phonenumbers
from titlecase import titlecase

from search.text import SYNONYMS_BY_TOKEN, tokenize_text

MAX_URL_LENGTH = 500
MAX_SUMMARY_LENGTH = 700
MAX_COUNT = 100_000_000
NULL_SPELLINGS = {"", "<null>", "n/a", "na", "no data", "none", "null", "unknown", "unnamed"}
ACRONYMS = {
    "ADA", "ATV", "BLM", "CCC", "CDNST", "FS", "II", "III", "IV", "NF", "NRA", "NRT", "NST",
    "OHV", "ORV", "PCT", "RV", "US", "USFS",
}  # fmt: skip
ABBREVIATIONS = {"CG": "Campground", "CR": "Creek", "CRK": "Creek", "LK": "Lake", "MTN": "Mountain"}
# Words that one source includes in a name and another omits.
GENERIC_TOKENS = {
    "and", "area", "camp", "campground", "camping", "campsite", "rec", "recreation", "site", "the",
    "trail", "trailhead",
}  # fmt: skip
ABBREVIATION_PATTERN = re.compile(rf"(?<= )({'|'.join(ABBREVIATIONS)})\b(?!\.? ?\d)\.?", re.I)
# Recreation.gov distinguishes equal names by a state code or a forest in parentheses.
DISAMBIGUATION_PATTERN = re.compile(r"\s*\(([A-Z]{2}|[^()]*\b(?i:nf|natl|national)\b[^()]*)\)$")
BLOCK_END_PATTERN = re.compile(r"<br\s*/?>|</(?:p|div|li|tr|h\d)>", re.I)
HEADING_PATTERN = re.compile(r"<h\d[^>]*>.*?</h\d>", re.I | re.S)


def clean_text(text: str | None) -> str:
    """Collapse whitespace, and return "" for the spellings of null."""
    cleaned_text = " ".join((text or "").replace("\0", "").split())
    return "" if cleaned_text.lower() in NULL_SPELLINGS else cleaned_text


def clean_name(text: str | None) -> str:
    name = DISAMBIGUATION_PATTERN.sub("", clean_text(html.unescape(text or "")))
    name = "".join(map(convert_to_title_case, re.split(r"(\(.*?\)| - )", name)))
    name = ABBREVIATION_PATTERN.sub(lambda match: ABBREVIATIONS[match[1].upper()], name)
    return re.sub(r"\b(Trail|Campground) \1$", r"\1", name.replace(" campground", " Campground"))


def convert_to_title_case(text: str) -> str:
    """Convert `text` unless it is already in mixed case."""
    uppercase_count = sum(map(str.isupper, text))
    if uppercase_count and uppercase_count <= sum(map(str.islower, text)):
        return text
    return str(titlecase(text.lower(), callback=keep_acronym))


def keep_acronym(word: str, **options: Any) -> str | None:
    is_code = re.search(r"\d", word) and not re.fullmatch(r"\d+(st|nd|rd|th)|[a-z]{4,}-\w+", word)
    return word.upper() if is_code or word.strip("().,").upper() in ACRONYMS else None


def build_match_key(name: str) -> frozenset[str]:
    """Return the distinctive words of `name`, for comparing names across sources."""
    tokens = (SYNONYMS_BY_TOKEN.get(token, (token,))[0] for token in tokenize_text(name))
    return frozenset(token.removesuffix("s") for token in tokens) - GENERIC_TOKENS


def strip_html(markup: str | None) -> str:
    """Return the text of `markup`, one line a block."""
    text = html.unescape(nh3.clean(BLOCK_END_PATTERN.sub("\n", markup or ""), tags=set()))
    return "\n".join(filter(None, map(clean_text, text.splitlines())))


def summarize_html(markup: str | None) -> str:
    """Return the first section of `markup` as text, cut at the end of a sentence."""
    sections = map(strip_html, HEADING_PATTERN.split(markup or ""))
    text = next(filter(None, sections), "")
    if len(text) <= MAX_SUMMARY_LENGTH:
        return text
    sentences = re.match(r".*\w{3}[.!?](?=\s)", text[:MAX_SUMMARY_LENGTH], re.S)
    return sentences[0] if sentences else f"{text[:MAX_SUMMARY_LENGTH].rpartition(' ')[0]}…"


def clean_url(text: str | None) -> str:
    """Return `text` if it is a web address on a named host, else ""."""
    url = clean_text(text).replace(" ", "%20")
    is_valid = re.match(r"https?://[\w.-]+\.[a-z]{2,}([/?#]|$)", url, re.I)
    return url if is_valid and len(url) <= MAX_URL_LENGTH else ""


def format_phone(text: str | None) -> str:
    """Return the first valid US number in `text` as (209) 372-0200, else ""."""
    for match in phonenumbers.PhoneNumberMatcher((text or "").replace("/", "-"), "US"):
        return phonenumbers.format_number(match.number, phonenumbers.PhoneNumberFormat.NATIONAL)
    return ""


def parse_number(text: str | None) -> float | None:
    try:
        number = float(text or "")
    except ValueError:
        return None
    return number if math.isfinite(number) else None


def parse_count(text: str | None) -> int | None:
    """Return a positive whole number. Agencies write 0 where they have no value."""
    number = round(parse_number(text) or 0)
    return number if 0 < number < MAX_COUNT else None


def parse_boolean(text: str | None) -> bool | None:
    word = (text or "").strip().lower()
    return True if word in ("y", "yes", "true") else False if word in ("n", "no", "false") else None

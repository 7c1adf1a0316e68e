"""Reads the standard nightly fee from an agency's prose."""

import re

FREE_PATTERN = re.compile(r"(free|no|no charge|no fees?( are required for this site)?)\.?", re.I)
AMOUNT_PATTERN = re.compile(r"\$\s?(\d[\d,]*(?:\.\d\d)?)")
CLAUSE_SEPARATOR_PATTERN = re.compile(r"\n|[.,;]\s")
NIGHTLY_PATTERN = re.compile(r"night|site|camp|single|^\$[\d.]+$", re.I)
OTHER_FEE_PATTERN = re.compile(
    r"extra|additional|vehicle|day[ -]use|discount|senior|access|golden|pass\b|increase|dump|"
    r"shower|lottery|child|service fee|cancel|firewood|picnic",
    re.I,
)


def parse_nightly_fee(text: str) -> float | None:
    """Return the first nightly fee in `text`, 0 if it says only that there is none, else None."""
    if FREE_PATTERN.fullmatch(text):
        return 0
    for clause in CLAUSE_SEPARATOR_PATTERN.split(text):
        amount = AMOUNT_PATTERN.search(clause)
        if amount and NIGHTLY_PATTERN.search(clause) and not OTHER_FEE_PATTERN.search(clause):
            return float(amount[1].replace(",", ""))
    return None

"""Applies curated_rules.toml: permit links and summaries of rules that no dataset carries."""

import re
import tomllib
from collections.abc import Mapping
from dataclasses import dataclass
from datetime import datetime
from functools import cache
from pathlib import Path
from typing import Any

from importers.resolution.draft import PlaceDraft, Provenance
from places.models import PlaceKind


@dataclass(frozen=True)
class CuratedRule:
    when: dict[str, Any]
    facts: dict[str, Any]
    publisher: str
    url: str
    method: str = ""
    except_names: str = ""
    is_fallback: bool = False
    verified_at: datetime | None = None

    @property
    def provenance(self) -> Provenance:
        """The publisher is credited only for a rule that has been compared with its page."""
        source_name = self.publisher if self.verified_at else "Tarnway’s summary"
        return Provenance(source_name, self.url, self.verified_at, self.method)

    def applies_to(self, values: Mapping[str, Any]) -> bool:
        is_excepted = self.except_names and re.search(self.except_names, values.get("name", ""))
        return not is_excepted and all(values.get(name) == self.when[name] for name in self.when)


@cache
def load_curated_rules() -> list[CuratedRule]:
    document = tomllib.loads(Path(__file__).with_suffix(".toml").read_text(encoding="utf-8"))
    return [CuratedRule(**rule) for rule in document["rules"]]


def apply_curated_rules(draft: PlaceDraft, *, is_fallback: bool) -> None:
    if draft.kind not in (PlaceKind.TRAIL, PlaceKind.LONG_TRAIL):
        return
    values = {**draft.values, "kind": draft.kind, "park_code": draft.park_code}
    for rule in load_curated_rules():
        if rule.is_fallback == is_fallback and rule.applies_to(values):
            for name, value in rule.facts.items():
                draft.offer_fact(name, value, rule.provenance)
            if "permit_text" in rule.facts:
                draft.offer_fact("permit_url", rule.url, rule.provenance)

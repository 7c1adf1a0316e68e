from collections import defaultdict
from dataclasses import dataclass, field

from importers.records import Rejection

EXAMPLE_COUNT = 3


@dataclass
class ImportReport:
    created_count: int = 0
    updated_count: int = 0
    merged_count: int = 0
    unchanged_count: int = 0
    removed_count: int = 0
    # Stored rows that the input omits and that were left in place.
    retained_count: int = 0
    # Whether the input held a landmark or a long trail, from which waypoints are derived.
    has_waypoint_inputs: bool = False
    rejections: list[Rejection] = field(default_factory=list)

    @property
    def rejected_ids(self) -> set[str]:
        return {rejection.external_id for rejection in self.rejections}

    def format_summary(self) -> str:
        return (
            f"{self.created_count:,} created, {self.updated_count:,} updated, "
            f"{self.merged_count:,} merged, {self.unchanged_count:,} unchanged, "
            f"{self.removed_count:,} removed, {len(self.rejections):,} rejected"
        )

    def format_details(self, example_count: int | None = EXAMPLE_COUNT) -> list[str]:
        ids_by_reason = defaultdict(list)
        for rejection in self.rejections:
            ids_by_reason[rejection.reason].append(rejection.external_id)
        lines = [
            f"{len(ids):,} rejected: {reason} ({', '.join(ids[:example_count])})"
            for reason, ids in sorted(ids_by_reason.items(), key=lambda item: -len(item[1]))
        ]
        if self.retained_count:
            lines.append(
                f"{self.retained_count:,} stored rows are not in the input and were kept; "
                "pass --remove-missing if the input is complete"
            )
        return lines

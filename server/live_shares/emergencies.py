"""What a share's satellite messenger has reported about an SOS or a help request."""

from dataclasses import dataclass
from datetime import datetime

from django.db.models import QuerySet

from live_shares.models import CheckIn, CheckInKind

# Most urgent first.
END_KIND_BY_KIND = {
    CheckInKind.SOS: CheckInKind.SOS_ENDED,
    CheckInKind.HELP: CheckInKind.HELP_CANCELED,
}


@dataclass
class Emergency:
    """Consecutive reports of one kind. A device repeats its report every few minutes."""

    kind: CheckInKind
    first_reported_at: datetime
    last_reported_at: datetime
    # The newest text among the reports; most of them have none.
    message: str = ""
    ended_at: datetime | None = None


def find_emergency(check_ins: QuerySet[CheckIn]) -> Emergency | None:
    """Return the latest SOS, or else the latest help request."""
    for kind in END_KIND_BY_KIND:
        if emergency := find_latest_emergency(check_ins, kind):
            return emergency
    return None


def find_latest_emergency(check_ins: QuerySet[CheckIn], kind: CheckInKind) -> Emergency | None:
    emergency = None
    reports = check_ins.filter(kind__in=[kind, END_KIND_BY_KIND[kind]])
    for report in reports.order_by("created_at"):
        if report.kind == kind:
            if emergency is None or emergency.ended_at:
                emergency = Emergency(kind, report.created_at, report.created_at)
            emergency.last_reported_at = report.created_at
            emergency.message = report.message or emergency.message
        elif emergency and not emergency.ended_at:
            emergency.ended_at = report.created_at
    return emergency

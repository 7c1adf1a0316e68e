"""Writes and sends the emails of queued alerts."""

import logging
from datetime import date, timedelta
from smtplib import SMTPDataError, SMTPRecipientsRefused
from urllib.parse import urlsplit

from django.conf import settings
from django.core.mail import EmailMessage, get_connection
from django.core.mail.backends.base import BaseEmailBackend
from django.db import transaction
from django.urls import reverse
from django.utils import dateformat, timezone

from accounts.emails import build_email
from common.time_zones import find_time_zone
from watches.models import VacancyAlert

MAX_LISTED_SITE_COUNT = 20
MAX_RETRY_DELAY_MINUTES = 15

logger = logging.getLogger(__name__)


def format_headline(alert: VacancyAlert) -> str:
    site_count = len(alert.sites)
    subject = f"Site {alert.sites[0]['code']}" if site_count == 1 else f"{site_count} sites"
    return f"{subject} opened up at {alert.watch.campground.place.name}"


def build_alert_email(alert: VacancyAlert) -> EmailMessage:
    watch = alert.watch
    place = watch.campground.place
    stop_url = settings.PUBLIC_URL + reverse("stop-watch", args=[watch.id])
    found_at = alert.created_at.astimezone(find_time_zone(*place.point.coords))
    sites = sorted(alert.sites, key=lambda site: (-len(site["nights"]), site["code"]))
    context = {
        "watch": watch,
        "place": place,
        "sites": [
            {"code": site["code"], "nights": [date.fromisoformat(day) for day in site["nights"]]}
            for site in sites[:MAX_LISTED_SITE_COUNT]
        ],
        "unlisted_site_count": len(sites[MAX_LISTED_SITE_COUNT:]),
        "booking_url": watch.campground.booking_url or place.agency_url,
        "source_name": settings.AVAILABILITY_SOURCE_NAME,
        "found_at": dateformat.format(found_at, "M j, g:i A T"),
        "stop_url": stop_url,
    }
    message = build_email(watch.user.email, format_headline(alert), "watches/alert_email", context)
    message.extra_headers = {
        # A retry after a crash repeats the id, which lets the mailbox drop the duplicate.
        "Message-ID": (
            f"<vacancy-{alert.id}-{alert.created_at:%Y%m%d%H%M%S}"
            f"@{urlsplit(settings.PUBLIC_URL).hostname}>"
        ),
        "List-Unsubscribe": f"<{stop_url}>",
        "List-Unsubscribe-Post": "List-Unsubscribe=One-Click",
    }
    return message


def send_due_alerts() -> None:
    """Send until no alert is due or the SMTP server fails. Workers may run this concurrently."""
    smtp_connection = get_connection()
    try:
        while send_next_alert(smtp_connection):
            pass
    finally:
        smtp_connection.close()


@transaction.atomic
def send_next_alert(smtp_connection: BaseEmailBackend) -> bool:
    """Return whether to continue. An alert is marked sent only after SMTP has accepted it."""
    now = timezone.now()
    alert = (
        VacancyAlert.objects.select_for_update(skip_locked=True, of=["self"])
        .filter(sent_at=None, next_attempt_at__lte=now, watch__expires_at__gt=now)
        .select_related("watch__user", "watch__campground__place")
        .order_by("next_attempt_at")
        .first()
    )
    if alert is None:
        return False
    try:
        smtp_connection.open()
        smtp_connection.send_messages([build_alert_email(alert)])
    except OSError as error:
        logger.warning("sending alert %s failed: %s", alert.id, type(error).__name__)
        alert.failure_count += 1
        delay_minutes = min(alert.failure_count, MAX_RETRY_DELAY_MINUTES)
        alert.next_attempt_at = now + timedelta(minutes=delay_minutes)
        alert.save()
        # These two concern one message; any other error concerns the server.
        return isinstance(error, SMTPRecipientsRefused | SMTPDataError)
    alert.sent_at = timezone.now()
    alert.save()
    return True

"""Compares watches with current availability and queues their alerts.

All progress is in the database, so after a crash a campground is simply still due.
"""

import logging
from datetime import timedelta
from typing import Any

from django.db import transaction
from django.db.models import Min, Q, QuerySet
from django.utils import timezone

from common.http import UpstreamError
from common.time_zones import find_time_zone
from places.models import Campground
from watches.availability import (
    Calendars,
    find_vacancies,
    list_months,
    list_nights,
    merge_calendars,
)
from watches.models import ProviderResponse, VacancyAlert, Watch
from watches.provider_cache import POLL_INTERVAL, QuotaExhaustedError, load_response
from watches.site_filter import filter_calendars, load_sites_by_provider_id

EMAIL_INTERVAL = timedelta(hours=6)
RETRY_DELAY = timedelta(minutes=5)
POLLING_FIELDS = ["next_poll_at", "checked_at", "has_check_failed", "reported_vacancies"]

logger = logging.getLogger(__name__)


def filter_active_watches() -> QuerySet[Watch]:
    return Watch.objects.filter(expires_at__gt=timezone.now())


def list_due_campground_ids() -> list[str]:
    """Return the campgrounds that have a due watch, most overdue first."""
    due_watches = filter_active_watches().filter(next_poll_at__lte=timezone.now())
    campgrounds = due_watches.values("campground_id").annotate(due_at=Min("next_poll_at"))
    return [campground["campground_id"] for campground in campgrounds.order_by("due_at")]


def poll_campground(campground_id: str) -> None:
    campground = Campground.objects.select_related("place").get(pk=campground_id)
    today = timezone.localdate(timezone=find_time_zone(*campground.place.point.coords))
    nights_by_watch_id = {
        watch.id: list_nights(max(watch.date_from, today), watch.date_to)
        for watch in filter_active_watches().filter(campground=campground)
    }
    months = list_months(night for nights in nights_by_watch_id.values() for night in nights)
    try:
        responses = load_months(campground, months)
    except QuotaExhaustedError:
        return  # The watches stay due.
    calendars = merge_calendars(response.content for response in responses.values())
    sites = load_sites_by_provider_id(campground)

    with transaction.atomic():
        watches = list(
            Watch.objects.filter(id__in=nights_by_watch_id).order_by("id").select_for_update()
        )
        is_recent = Q(sent_at=None) | Q(sent_at__gt=timezone.now() - EMAIL_INTERVAL)
        recent_alerts = VacancyAlert.objects.filter(is_recent, watch__in=watches)
        throttled_watch_ids = set(recent_alerts.values_list("watch_id", flat=True))
        for watch in watches:
            nights = nights_by_watch_id[watch.id]
            record_check(watch, [responses.get(month) for month in list_months(nights)])
            report_vacancies(
                watch,
                filter_calendars(calendars, sites, watch.site_filter),
                nights,
                is_throttled=watch.id in throttled_watch_ids,
            )
        Watch.objects.bulk_update(watches, POLLING_FIELDS, batch_size=200)


def load_months(campground: Campground, months: list[str]) -> dict[str, ProviderResponse]:
    """Return the current responses by month, omitting the months that failed."""
    responses = {}
    for month in months:
        try:
            responses[month] = load_response(campground, month, "poll")
        except QuotaExhaustedError:
            raise
        except UpstreamError as error:
            logger.warning("availability of %s in %s failed: %s", campground.pk, month, error)
    return responses


def record_check(watch: Watch, responses: list[ProviderResponse | None]) -> None:
    check_times = [response.checked_at for response in responses if response]
    watch.has_check_failed = len(check_times) < len(responses)
    if watch.has_check_failed:
        watch.next_poll_at = timezone.now() + RETRY_DELAY
    elif check_times:
        watch.checked_at = min(check_times)
        watch.next_poll_at = watch.checked_at + POLL_INTERVAL
    else:  # On the departure day no night is left to check.
        watch.next_poll_at = watch.expires_at


def report_vacancies(
    watch: Watch, calendars: Calendars, nights: list[str], *, is_throttled: bool
) -> None:
    """Queue an alert if `calendars` has a vacancy that `watch` has not reported."""
    vacancies = find_vacancies(calendars, nights, requires_whole_stay=watch.requires_whole_stay)
    vacancy_keys = {f"{site_id}:{night}" for site_id in vacancies for night in vacancies[site_id]}
    reported_keys = set(watch.reported_vacancies)
    if not watch.has_check_failed:
        # A night that was booked and is then freed again counts as new.
        reported_keys &= vacancy_keys
    sites = [
        {"code": calendars[site_id]["code"], "nights": available_nights}
        for site_id, available_nights in vacancies.items()
    ]
    if vacancy_keys - reported_keys:
        if queue_alert(watch, sites, is_throttled=is_throttled):
            reported_keys |= vacancy_keys
    elif reported_keys < set(watch.reported_vacancies):
        revise_unsent_alert(watch, sites)
    watch.reported_vacancies = sorted(reported_keys)


def queue_alert(watch: Watch, sites: list[Any], *, is_throttled: bool) -> bool:
    """Return whether an email will list `sites`. A throttled watch can revise its unsent one."""
    if not is_throttled:
        watch.alerts.create(sites=sites)
        return True
    if watch.has_check_failed:  # `sites` may lack a month that the unsent email lists.
        return False
    return revise_unsent_alert(watch, sites)


def revise_unsent_alert(watch: Watch, sites: list[Any]) -> bool:
    """Return whether an unsent email now lists `sites`. With no sites, it is withdrawn."""
    unsent_alerts = watch.alerts.filter(sent_at=None)
    if not sites:
        unsent_alerts.delete()
        return False
    return bool(unsent_alerts.update(sites=sites, created_at=timezone.now()))

from contextlib import suppress
from datetime import timedelta

from django.utils import timezone
from procrastinate.contrib.django import app
from procrastinate.exceptions import AlreadyEnqueued

from watches.alert_emails import send_due_alerts
from watches.models import ProviderResponse, Watch
from watches.polling import list_due_campground_ids, poll_campground
from watches.provider_cache import NEVER

RETENTION = timedelta(days=30)


@app.task
def check_campground(campground_id: str) -> None:
    poll_campground(campground_id)
    send_due_alerts()


@app.periodic(cron="* * * * *")
@app.task(queueing_lock="schedule_campground_checks")
def schedule_campground_checks(timestamp: int) -> None:
    for campground_id in list_due_campground_ids():
        with suppress(AlreadyEnqueued):
            job = check_campground.configure(queueing_lock=f"check_campground:{campground_id}")
            job.defer(campground_id=campground_id)
    # Picks up the alerts that an SMTP failure or a crash left unsent.
    send_due_alerts()


@app.periodic(cron="30 9 * * *")
@app.task
def delete_old_watches(timestamp: int) -> None:
    cutoff = timezone.now() - RETENTION
    for watch in Watch.objects.filter(expires_at__lt=cutoff).iterator():
        watch.delete()
    ProviderResponse.objects.filter(checked_at__gt=NEVER, checked_at__lt=cutoff).delete()

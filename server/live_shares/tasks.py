from datetime import timedelta

from django.utils import timezone
from procrastinate.contrib.django import app

from live_shares.messengers.polling import poll_due_feeds
from live_shares.models import LiveShare, MessengerKind

RETENTION = timedelta(days=30)
# A feed can hold an SOS, so these jobs run before all other queued jobs.
MESSENGER_PRIORITY = 100


@app.periodic(cron="* * * * *")
@app.task(queueing_lock="poll_inreach_feeds", priority=MESSENGER_PRIORITY)
def poll_inreach_feeds(timestamp: int) -> None:
    poll_due_feeds(MessengerKind.INREACH)


@app.periodic(cron="* * * * *")
@app.task(queueing_lock="poll_spot_feeds", priority=MESSENGER_PRIORITY)
def poll_spot_feeds(timestamp: int) -> None:
    poll_due_feeds(MessengerKind.SPOT)


@app.periodic(cron="35 * * * *")
@app.task
def expire_shares(timestamp: int) -> None:
    """Delete shares stopped RETENTION ago, and stop those whose return was RETENTION ago."""
    now = timezone.now()
    for share in LiveShare.objects.filter(stopped_at__lt=now - RETENTION):
        share.delete()
    for share in LiveShare.objects.filter(stopped_at=None, expected_return__lt=now - RETENTION):
        share.stopped_at = now
        share.save(update_fields=["stopped_at"])

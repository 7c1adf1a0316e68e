from django.db import transaction
from django.db.models import F
from django.utils import timezone
from procrastinate.contrib.django import app

from bookmarks.models import Bookmark
from sync.models import log_changes


@app.periodic(cron="25 * * * *")
@app.task
def refresh_outdated_bookmarks(timestamp: int) -> None:
    """Log the bookmarks whose place has changed, so that phones pull its new facts."""
    outdated_bookmarks = Bookmark.objects.filter(place__updated_at__gt=F("updated_at"))
    for bookmark in outdated_bookmarks.iterator():
        with transaction.atomic():
            log_changes(bookmark.user_id, Bookmark.record_kind, [bookmark.record_id])
            # save() would restore a bookmark that was deleted since the query.
            Bookmark.objects.filter(id=bookmark.id).update(updated_at=timezone.now())

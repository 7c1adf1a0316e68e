from typing import Any

from django.core.management.base import BaseCommand

from hazards.feed_status import get_feed_status
from hazards.feeds.polling import UPDATE_FUNCTIONS, poll_feed


class Command(BaseCommand):
    help = "Poll the wildfire, weather alert and radar feeds once, as the worker does on schedule."

    def handle(self, *args: Any, **options: Any) -> None:
        for feed_name in UPDATE_FUNCTIONS:
            poll_feed(feed_name)
            outcome = "updated" if get_feed_status(feed_name).is_current else "failed"
            self.stdout.write(f"{feed_name}: {outcome}")

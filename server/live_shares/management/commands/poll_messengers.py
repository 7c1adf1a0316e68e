from typing import Any

from django.core.management.base import BaseCommand

from live_shares.messengers.polling import poll_due_feeds
from live_shares.models import MessengerKind


class Command(BaseCommand):
    help = "Poll the satellite messenger feeds that are due, without waiting for the worker."

    def handle(self, *args: Any, **options: Any) -> None:
        for kind in MessengerKind:
            poll_due_feeds(kind)

from typing import Any

from django.core.management.base import BaseCommand

from watches.alert_emails import send_due_alerts
from watches.models import ProviderResponse
from watches.polling import filter_active_watches, poll_campground
from watches.provider_cache import NEVER


class Command(BaseCommand):
    help = "Discard cached availability, check every active watch now, and send the alerts."

    def handle(self, *args: Any, **options: Any) -> None:
        ProviderResponse.objects.update(checked_at=NEVER)
        for campground_id in set(filter_active_watches().values_list("campground_id", flat=True)):
            poll_campground(campground_id)
        send_due_alerts()

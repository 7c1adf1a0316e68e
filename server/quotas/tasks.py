from django.utils import timezone
from procrastinate.contrib.django import app

from quotas.models import QuotaWindow


@app.periodic(cron="10 * * * *")
@app.task
def delete_expired_windows(timestamp: int) -> None:
    QuotaWindow.objects.filter(expires_at__lt=timezone.now()).delete()

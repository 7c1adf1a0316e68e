from django.utils import timezone
from procrastinate.contrib.django import app

from accounts.models import SignInCode


@app.periodic(cron="15 * * * *")
@app.task
def delete_expired_codes(timestamp: int) -> None:
    SignInCode.objects.filter(expires_at__lt=timezone.now()).delete()

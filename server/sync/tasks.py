from datetime import timedelta

from django.utils import timezone
from procrastinate.contrib.django import app

from sync.models import AppliedMutation

MUTATION_RETENTION = timedelta(days=365)


@app.periodic(cron="20 9 * * *")
@app.task
def delete_old_mutations(timestamp: int) -> None:
    AppliedMutation.objects.filter(applied_at__lt=timezone.now() - MUTATION_RETENTION).delete()

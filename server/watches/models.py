from django.contrib.postgres.fields import ArrayField
from django.db import models
from django.utils import timezone

from places.models import Campground
from sync.models import SyncedModel


class WatchStatus(models.TextChoices):
    ACTIVE = "active"
    NOTIFIED = "notified"
    EXPIRED = "expired"


class ProviderResponse(models.Model):
    """The latest parsed response for one month of a campground, or for its prices."""

    campground = models.ForeignKey(Campground, models.CASCADE, related_name="+", db_index=False)
    key = models.CharField(help_text='A month, such as "2027-06", or "prices".')
    content = models.JSONField(default=dict)
    checked_at = models.DateTimeField()

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["campground", "key"], name="unique_provider_response")
        ]

    def __str__(self) -> str:
        return f"{self.campground_id}/{self.key}"


class Watch(SyncedModel):
    """A cancellation watch for the nights from `date_from` up to the departure day, `date_to`."""

    record_kind = "watch"

    campground = models.ForeignKey(Campground, models.PROTECT, related_name="+")
    date_from = models.DateField()
    date_to = models.DateField()
    site_filter = models.JSONField(default=dict)
    requires_whole_stay = models.BooleanField()
    expires_at = models.DateTimeField(db_index=True)

    # Polling state. It changes every 15 minutes, so it is not part of the synced record.
    next_poll_at = models.DateTimeField(default=timezone.now)
    checked_at = models.DateTimeField(null=True)
    has_check_failed = models.BooleanField(default=False)
    reported_vacancies = ArrayField(
        models.CharField(), default=list, help_text="Emailed and still open, as SITE_ID:NIGHT."
    )

    class Meta(SyncedModel.Meta):
        verbose_name_plural = "alerts"


class VacancyAlert(models.Model):
    """An email about vacancies. The row is the outbox entry until `sent_at` is set."""

    watch = models.ForeignKey(Watch, models.CASCADE, related_name="alerts")
    sites = models.JSONField(help_text="Objects with code and nights.")
    created_at = models.DateTimeField(default=timezone.now)
    failure_count = models.PositiveIntegerField(default=0)
    next_attempt_at = models.DateTimeField(default=timezone.now)
    sent_at = models.DateTimeField(null=True)

    class Meta:
        indexes = [
            models.Index(
                fields=["next_attempt_at"], condition=models.Q(sent_at=None), name="unsent_alerts"
            )
        ]

    def __str__(self) -> str:
        return f"{self.watch_id}@{self.created_at}"

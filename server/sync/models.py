"""The change log that phones pull, and the base of every model that it covers."""

import uuid
from collections.abc import Collection
from typing import Any, ClassVar

from django.conf import settings
from django.contrib.auth import get_user_model
from django.db import models, transaction
from django.utils import timezone

MAX_RECORD_ID_LENGTH = 80


class ChangeLogEntry(models.Model):
    """The latest change to a record. An entry whose record does not exist is a tombstone."""

    version = models.BigAutoField(primary_key=True)
    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, db_index=False)
    kind = models.CharField()
    record_id = models.CharField(max_length=MAX_RECORD_ID_LENGTH)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "kind", "record_id"], name="unique_log_entry")
        ]
        indexes = [models.Index(fields=["user", "version"])]

    def __str__(self) -> str:
        return f"{self.kind}/{self.record_id}@{self.version}"


class AppliedMutation(models.Model):
    """Marks a request as applied, so that a repeat of it changes nothing."""

    user = models.ForeignKey(settings.AUTH_USER_MODEL, models.CASCADE, db_index=False)
    mutation_id = models.CharField()
    applied_at = models.DateTimeField(auto_now_add=True, db_index=True)

    class Meta:
        constraints = [
            models.UniqueConstraint(fields=["user", "mutation_id"], name="unique_mutation")
        ]

    def __str__(self) -> str:
        return self.mutation_id


def lock_account(user_id: uuid.UUID) -> bool:
    """Serialize one account's writes until the transaction ends. Return whether it exists.

    Versions are drawn under this lock, so they commit in order and a cursor never skips one.
    """
    return get_user_model().objects.select_for_update(no_key=True).filter(id=user_id).exists()


@transaction.atomic(savepoint=False)
def log_changes(user_id: uuid.UUID, kind: str, record_ids: Collection[str]) -> None:
    lock_account(user_id)
    ChangeLogEntry.objects.filter(user_id=user_id, kind=kind, record_id__in=record_ids).delete()
    ChangeLogEntry.objects.bulk_create(
        ChangeLogEntry(user_id=user_id, kind=kind, record_id=record_id) for record_id in record_ids
    )


class SyncedModel(models.Model):
    """A user's record. `save` and `delete` log the change; bulk operations do not."""

    record_kind: ClassVar[str]

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    user = models.ForeignKey(
        settings.AUTH_USER_MODEL, models.CASCADE, related_name="+", db_index=False
    )
    record_id = models.CharField(
        max_length=MAX_RECORD_ID_LENGTH, help_text="Chosen by the phone; unique per user and kind."
    )
    created_at = models.DateTimeField(default=timezone.now)
    updated_at = models.DateTimeField(auto_now=True)

    class Meta:
        abstract = True
        constraints = [
            models.UniqueConstraint(fields=["user", "record_id"], name="unique_%(class)s_record")
        ]

    def __str__(self) -> str:
        return f"{self.record_kind}/{self.record_id}"

    def save(self, *args: Any, **kwargs: Any) -> None:
        with transaction.atomic(savepoint=False):
            log_changes(self.user_id, self.record_kind, [self.record_id])
            super().save(*args, **kwargs)

    def delete(self, *args: Any, **kwargs: Any) -> tuple[int, dict[str, int]]:
        """Delete the record and its dependents, leaving a tombstone for each."""
        with transaction.atomic(savepoint=False):
            lock_account(self.user_id)
            log_deletions(self.user_id, type(self)._default_manager.filter(pk=self.pk))
            return super().delete(*args, **kwargs)


def log_deletions(user_id: uuid.UUID, records: models.QuerySet[SyncedModel]) -> None:
    """Log `records`, and every synced record that their deletion cascades to."""
    record_ids = list(records.values_list("record_id", flat=True))
    if not record_ids:
        return
    log_changes(user_id, records.model.record_kind, record_ids)
    for relation in records.model._meta.related_objects:
        model = relation.field.model
        if issubclass(model, SyncedModel) and relation.on_delete is models.CASCADE:
            dependents = model._default_manager.filter(**{f"{relation.field.name}__in": records})
            log_deletions(user_id, dependents)

"""Idempotent writes to one record. Each responds with the record's current state."""

from collections.abc import Callable
from typing import Any

from django.db import transaction
from django.db.models import QuerySet
from django.urls import URLPattern, re_path
from drf_spectacular.utils import extend_schema, extend_schema_view
from rest_framework.exceptions import NotAuthenticated, NotFound, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.schema import describe_errors
from accounts.views import PrivateAPIView
from common.serializers import validate_input
from sync.changes import serialize_changes
from sync.models import (
    MAX_RECORD_ID_LENGTH,
    AppliedMutation,
    ChangeLogEntry,
    SyncedModel,
    lock_account,
    log_changes,
)
from sync.resources import Resource
from sync.serializers import CHANGE_SERIALIZER_BY_KIND, MutationSerializer

VERB_BY_METHOD = {"put": "create", "patch": "update", "delete": "delete"}


class RecordView(PrivateAPIView):
    resource: Resource

    @property
    def record_id(self) -> str:
        return str(self.kwargs["record_id"])

    def put(self, request: Request, record_id: str) -> Response:
        """Create the record."""
        data = request.data
        return self.apply_mutation(lambda record: self.create_record(record, data))

    def patch(self, request: Request, record_id: str) -> Response:
        """Change the given fields. A deleted record stays deleted."""
        data = request.data
        return self.apply_mutation(lambda record: self.update_record(record, data))

    def delete(self, request: Request, record_id: str) -> Response:
        """Delete the record and its dependents."""
        return self.apply_mutation(self.delete_record)

    @transaction.atomic
    def apply_mutation(self, mutate: Callable[[SyncedModel | None], None]) -> Response:
        """Call `mutate` under the account's lock. Read the body first: a client can be slow."""
        mutation_id = validate_input(MutationSerializer, self.request.query_params)["mutationId"]
        if not lock_account(self.user.id):
            raise NotAuthenticated
        _, is_new = AppliedMutation.objects.get_or_create(user=self.user, mutation_id=mutation_id)
        if is_new:
            records = self.resource.filter_records(self.user).select_for_update(of=["self"])
            mutate(records.filter(record_id=self.record_id).first())
        changes = serialize_changes(self.user, list(self.filter_log_entries()))
        if not changes:
            raise NotFound("We couldn’t find that in your account.")
        return Response(changes[0])

    def filter_log_entries(self) -> QuerySet[ChangeLogEntry]:
        return ChangeLogEntry.objects.filter(
            user=self.user, kind=self.resource.kind, record_id=self.record_id
        )

    def create_record(self, record: SyncedModel | None, data: Any, **attributes: Any) -> None:
        if not self.resource.is_id_reusable and self.filter_log_entries().exists():
            return
        max_count = self.resource.max_count_per_user
        if record is None and self.resource.filter_records(self.user).count() >= max_count:
            plural_name = self.resource.model._meta.verbose_name_plural
            raise ValidationError(f"An account can hold up to {max_count:,} {plural_name}.")
        self.save_record(record, data, is_partial=False, **attributes)

    def update_record(self, record: SyncedModel | None, data: Any) -> None:
        if record is not None:
            self.save_record(record, data, is_partial=True)

    def delete_record(self, record: SyncedModel | None) -> None:
        if record is not None:
            record.delete()
        else:
            # The tombstone blocks a create request that is still in transit.
            log_changes(self.user.id, self.resource.kind, [self.record_id])

    def save_record(
        self, record: SyncedModel | None, data: Any, *, is_partial: bool, **attributes: Any
    ) -> None:
        identity = {"user": self.user, "record_id": self.record_id}
        serializer = self.resource.serializer_class(
            record, data=data, partial=is_partial, context=identity
        )
        serializer.is_valid(raise_exception=True)
        serializer.save(**identity, **attributes)


def build_record_route(resource: Resource, base_view: type[RecordView] = RecordView) -> URLPattern:
    """Return the route of `resource`, with a view class that carries its OpenAPI schema."""
    model_name = resource.model.__name__
    schemas = {
        method: extend_schema(
            operation_id=f"{VERB_BY_METHOD[method]}{model_name}",
            parameters=[MutationSerializer],
            responses={
                200: CHANGE_SERIALIZER_BY_KIND[resource.kind],
                **describe_errors(400, 401, 404),
            },
        )
        for method in resource.methods
    }
    attributes = {
        "resource": resource,
        "serializer_class": resource.serializer_class,
        "http_method_names": resource.methods,
    }
    view: type[RecordView] = extend_schema_view(**schemas)(
        type(f"{model_name}View", (base_view,), attributes)
    )
    id_pattern = f"[A-Za-z0-9_-]{{1,{MAX_RECORD_ID_LENGTH}}}"
    return re_path(f"^{resource.path}/(?P<record_id>{id_pattern})/$", view.as_view())

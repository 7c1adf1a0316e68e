from typing import Any

from drf_spectacular.utils import PolymorphicProxySerializer, inline_serializer
from rest_framework import serializers

from sync.resources import RESOURCES

MAX_VERSION = 2**53 - 1

# These describe the output of `sync.changes.serialize_changes` in the OpenAPI schema.
CHANGE_SERIALIZER_BY_KIND: dict[str, Any] = {
    resource.kind: inline_serializer(
        f"{resource.model.__name__}Change",
        {
            "kind": serializers.ChoiceField([resource.kind]),
            "id": serializers.CharField(),
            "version": serializers.IntegerField(),
            "record": resource.serializer_class(allow_null=True, help_text="Null once deleted."),
        },
    )
    for resource in RESOURCES
}


class ChangePageSerializer(serializers.Serializer[Any]):
    changes = PolymorphicProxySerializer(
        component_name="Change",
        serializers=CHANGE_SERIALIZER_BY_KIND,
        resource_type_field_name="kind",
        many=True,
    )
    cursor = serializers.IntegerField()
    hasMore = serializers.BooleanField()


class CursorSerializer(serializers.Serializer[Any]):
    cursor = serializers.IntegerField(min_value=0, max_value=MAX_VERSION, default=0)


class MutationSerializer(serializers.Serializer[Any]):
    mutationId = serializers.SlugField(
        max_length=64, help_text="A request that repeats an applied id changes nothing."
    )


class ExportPartSerializer(serializers.Serializer[Any]):
    part = serializers.IntegerField(min_value=1, max_value=1000, default=1)

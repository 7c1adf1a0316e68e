from datetime import datetime, timedelta
from typing import Any

from django.utils import timezone
from drf_spectacular.utils import extend_schema_field
from rest_framework import serializers

from common.serializers import FiniteFloatField, build_geometry_schema
from live_shares.models import (
    MAX_MESSAGE_LENGTH,
    CheckIn,
    LiveShare,
    MessengerKind,
    MessengerStatus,
)
from sync.fields import EventTimeField, ParentRecordField, WritableGeometryField, validate_place_id

MAX_RETURN_OFFSET = timedelta(days=366)


@extend_schema_field(build_geometry_schema("MultiLineString"))
class RouteField(WritableGeometryField):
    geometry_types = ["MultiLineString"]
    max_position_count = 20_000


@extend_schema_field(build_geometry_schema("Point"))
class PointField(WritableGeometryField):
    geometry_types = ["Point"]
    max_position_count = 1


class LiveShareSerializer(serializers.ModelSerializer[LiveShare]):
    url = serializers.CharField(source="get_url", read_only=True)
    placeId = serializers.SlugField(source="place_id", max_length=80, allow_null=True)
    plannedRoute = RouteField(source="planned_route", allow_null=True)
    routeLengthM = FiniteFloatField(
        source="route_length_m", min_value=0, max_value=1e8, allow_null=True, required=False
    )
    expectedReturn = serializers.DateTimeField(source="expected_return")
    messengerKind = serializers.ChoiceField(
        MessengerKind.choices, source="messenger_kind", allow_null=True
    )
    messengerFeedId = serializers.SlugField(
        source="messenger_feed_id",
        max_length=64,
        allow_null=True,
        error_messages={"invalid": "Enter the feed’s name or ID, not a link."},
    )
    messengerStatus = serializers.ChoiceField(
        MessengerStatus.choices, source="messenger_status", read_only=True
    )
    createdAt = EventTimeField(source="created_at")
    stoppedAt = EventTimeField(source="stopped_at", allow_null=True)

    class Meta:
        model = LiveShare
        fields = [
            "url",
            "title",
            "placeId",
            "plannedRoute",
            "routeLengthM",
            "expectedReturn",
            "messengerKind",
            "messengerFeedId",
            "messengerStatus",
            "createdAt",
            "stoppedAt",
        ]

    def validate_placeId(self, place_id: str | None) -> str | None:
        return place_id and validate_place_id(place_id)

    def validate_expectedReturn(self, expected_return: datetime) -> datetime:
        # A past time is valid: the request may have been queued until after it.
        if abs(expected_return - timezone.now()) > MAX_RETURN_OFFSET:
            raise serializers.ValidationError("Choose a return time within a year.")
        return expected_return

    def to_representation(self, instance: LiveShare) -> dict[str, Any]:
        fields = super().to_representation(instance)
        return {**fields, "plannedRoute": None} if instance.stopped_at else fields

    def update(self, instance: LiveShare, validated_data: dict[str, Any]) -> LiveShare:
        """Only the return time and the stop can change, and a stop is final."""
        if instance.stopped_at is None:
            instance.expected_return = validated_data.get(
                "expected_return", instance.expected_return
            )
            instance.stopped_at = validated_data.get("stopped_at")
            instance.save()
        return instance


class CheckInSerializer(serializers.ModelSerializer[CheckIn]):
    shareId = ParentRecordField(LiveShare, "Its shared hike was deleted.", source="share")
    message = serializers.CharField(max_length=MAX_MESSAGE_LENGTH, allow_blank=True)
    point = PointField(allow_null=True)
    accuracyM = FiniteFloatField(source="accuracy_m", min_value=0, max_value=1e8, allow_null=True)
    locatedAt = EventTimeField(source="located_at", allow_null=True)
    at = EventTimeField(source="created_at")

    class Meta:
        model = CheckIn
        fields = ["shareId", "source", "kind", "message", "point", "accuracyM", "locatedAt", "at"]
        read_only_fields = ["source", "kind"]

    def to_representation(self, instance: CheckIn) -> dict[str, Any]:
        """After a stop, no response holds a share's locations, not even one to its owner."""
        fields = super().to_representation(instance)
        return {**fields, "point": None} if instance.share.stopped_at else fields

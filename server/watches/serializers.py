from datetime import date, datetime, time, timedelta
from typing import Any

from django.utils import timezone
from rest_framework import serializers

from common.time_zones import find_time_zone
from places.models import Campground, CampsiteKind, Hookup
from search.serializers.results import PlaceSummarySerializer
from watches.availability import CampgroundStatus, SiteStatus, list_nights
from watches.models import Watch, WatchStatus
from watches.polling import filter_active_watches
from watches.providers import has_live_availability

MAX_ACTIVE_WATCH_COUNT = 10
MAX_NIGHT_COUNT = 30
MAX_LEAD_TIME = timedelta(days=366)


def validate_stay(date_from: date, date_to: date) -> None:
    today = timezone.localdate()
    if not 1 <= (date_to - date_from).days <= MAX_NIGHT_COUNT:
        raise serializers.ValidationError(f"Choose 1 to {MAX_NIGHT_COUNT} nights.")
    if date_to < today:
        raise serializers.ValidationError("Those dates have passed.")
    if date_from > today + MAX_LEAD_TIME:
        raise serializers.ValidationError("Choose dates within the next year.")


class SiteFilterSerializer(serializers.Serializer[Any]):
    kind = serializers.ChoiceField([CampsiteKind.TENT.value, CampsiteKind.RV.value], required=False)
    hookups = serializers.ListField(
        child=serializers.ChoiceField(Hookup.choices), max_length=len(Hookup), required=False
    )
    minVehicleFt = serializers.IntegerField(min_value=1, max_value=200, required=False)
    shade = serializers.BooleanField(required=False)
    petsAllowed = serializers.BooleanField(required=False)
    waterAvailable = serializers.BooleanField(required=False)


class StaySerializer(SiteFilterSerializer):
    dateFrom = serializers.DateField()
    dateTo = serializers.DateField(help_text="The departure day.")

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        date_from, date_to = attrs.pop("dateFrom"), attrs.pop("dateTo")
        validate_stay(date_from, date_to)
        return {"nights": list_nights(date_from, date_to), "site_filter": attrs}


class WatchSerializer(serializers.ModelSerializer[Watch]):
    campgroundId = serializers.SlugField(source="campground_id", max_length=80)
    campgroundName = serializers.CharField(source="campground.place.name", read_only=True)
    dateFrom = serializers.DateField(source="date_from")
    dateTo = serializers.DateField(source="date_to", help_text="The departure day.")
    siteFilter = SiteFilterSerializer(source="site_filter")
    requiresWholeStay = serializers.BooleanField(source="requires_whole_stay")
    expiresAt = serializers.DateTimeField(source="expires_at", read_only=True)

    class Meta:
        model = Watch
        fields = [
            "campgroundId",
            "campgroundName",
            "dateFrom",
            "dateTo",
            "siteFilter",
            "requiresWholeStay",
            "expiresAt",
        ]

    def validate(self, attrs: dict[str, Any]) -> dict[str, Any]:
        validate_stay(attrs["date_from"], attrs["date_to"])
        campground = Campground.objects.filter(pk=attrs["campground_id"]).first()
        if campground is None or not has_live_availability(campground):
            raise serializers.ValidationError(
                "Live availability isn’t connected for this campground."
            )
        # RecordView holds the account's lock, so concurrent requests cannot pass the limit.
        active_count = filter_active_watches().filter(user=self.context["user"]).count()
        if active_count >= MAX_ACTIVE_WATCH_COUNT:
            raise serializers.ValidationError(
                f"You can have {MAX_ACTIVE_WATCH_COUNT} active alerts. Delete one to add another."
            )
        time_zone = find_time_zone(*campground.place.point.coords)
        expires_at = datetime.combine(attrs["date_to"] + timedelta(days=1), time.min, time_zone)
        return {**attrs, "expires_at": expires_at}


class SiteAvailabilitySerializer(serializers.Serializer[Any]):
    siteId = serializers.CharField()
    status = serializers.ChoiceField([status.value for status in SiteStatus])
    priceRangeUsd = serializers.ListField(
        child=serializers.FloatField(), allow_null=True, help_text="Lowest and highest, per night."
    )


class AvailabilitySummarySerializer(serializers.Serializer[Any]):
    status = serializers.ChoiceField(
        [status.value for status in CampgroundStatus], source="stay.status"
    )
    availableSiteCount = serializers.IntegerField(source="stay.available_site_count")
    checkedAt = serializers.DateTimeField(source="stay.checked_at", allow_null=True)
    sourceName = serializers.CharField()


class AvailabilitySerializer(AvailabilitySummarySerializer):
    sites = SiteAvailabilitySerializer(many=True)


class AlternativeCampgroundSerializer(serializers.Serializer[Any]):
    place = PlaceSummarySerializer()
    availability = AvailabilitySummarySerializer(allow_null=True, help_text="Null if dispersed.")


class WatchStateSerializer(serializers.Serializer[Any]):
    watchId = serializers.CharField(source="record_id")
    status = serializers.ChoiceField(WatchStatus.choices)
    checkedAt = serializers.DateTimeField(source="checked_at", allow_null=True)
    lastNotifiedAt = serializers.DateTimeField(source="last_notified_at", allow_null=True)
    hasCheckFailed = serializers.BooleanField(source="has_check_failed")
    hasEmailFailed = serializers.BooleanField(source="has_email_failed")


class NoticeSerializer(serializers.Serializer[Any]):
    id = serializers.IntegerField()
    text = serializers.CharField()
    placeId = serializers.CharField()

from datetime import timedelta
from uuid import UUID

from django.db import transaction
from django.db.models import Case, Exists, Max, OuterRef, Value, When
from django.http import HttpRequest, HttpResponse
from django.utils import timezone
from django.views.decorators.csrf import csrf_exempt
from django.views.decorators.http import require_http_methods
from drf_spectacular.utils import extend_schema
from rest_framework.exceptions import NotFound
from rest_framework.request import Request
from rest_framework.response import Response

from accounts.link_pages import render_link_page
from accounts.schema import describe_errors
from accounts.views import PrivateAPIView
from common.serializers import validate_input
from common.views import PublicAPIView
from places.models import Campground
from sync.models import lock_account
from watches import serializers
from watches.alert_emails import format_headline
from watches.models import VacancyAlert, Watch, WatchStatus
from watches.stays import (
    build_availability_summary,
    check_stay,
    find_alternatives,
    list_priced_sites,
)

NOTICE_MAX_AGE = timedelta(hours=6)


def get_campground(place_id: str) -> Campground:
    campground = Campground.objects.select_related("place").filter(pk=place_id).first()
    if campground is None:
        raise NotFound("We couldn’t find that campground.")
    return campground


class AvailabilityView(PublicAPIView):
    @extend_schema(
        operation_id="getAvailability",
        parameters=[serializers.StaySerializer],
        responses={200: serializers.AvailabilitySerializer, **describe_errors(400, 404)},
    )
    def get(self, request: Request, place_id: str) -> Response:
        """Return whether a matching site is free for a stay, and the status of every site."""
        criteria = validate_input(serializers.StaySerializer, request.query_params)
        campground = get_campground(place_id)
        stay = check_stay(campground, **criteria)
        availability = {
            **build_availability_summary(stay),
            "sites": list_priced_sites(campground, stay),
        }
        return Response(serializers.AvailabilitySerializer(availability).data)


class AlternativeListView(PublicAPIView):
    @extend_schema(
        operation_id="listAlternativeCampgrounds",
        parameters=[serializers.StaySerializer],
        responses={
            200: serializers.AlternativeCampgroundSerializer(many=True),
            **describe_errors(400, 404),
        },
    )
    def get(self, request: Request, place_id: str) -> Response:
        """Return nearby open or dispersed campgrounds that fit the same stay and filter."""
        criteria = validate_input(serializers.StaySerializer, request.query_params)
        alternatives = find_alternatives(get_campground(place_id), **criteria)
        return Response(serializers.AlternativeCampgroundSerializer(alternatives, many=True).data)


class WatchStateListView(PrivateAPIView):
    @extend_schema(
        operation_id="listWatchStates",
        responses={200: serializers.WatchStateSerializer(many=True), **describe_errors(401)},
    )
    def get(self, request: Request) -> Response:
        """Return the outcome of the latest check and email of each of the caller's watches."""
        failed_alerts = VacancyAlert.objects.filter(sent_at=None, failure_count__gt=0)
        watches = Watch.objects.filter(user=self.user).annotate(
            last_notified_at=Max("alerts__sent_at"),
            has_email_failed=Exists(failed_alerts.filter(watch=OuterRef("id"))),
            status=Case(
                When(expires_at__lte=timezone.now(), then=Value(WatchStatus.EXPIRED)),
                When(last_notified_at__isnull=False, then=Value(WatchStatus.NOTIFIED)),
                default=Value(WatchStatus.ACTIVE),
            ),
        )
        return Response(serializers.WatchStateSerializer(watches, many=True).data)


class NoticeListView(PrivateAPIView):
    @extend_schema(
        operation_id="listNotices",
        responses={200: serializers.NoticeSerializer(many=True), **describe_errors(401)},
    )
    def get(self, request: Request) -> Response:
        """Return the caller's messages of the last 6 hours, oldest first."""
        alerts = VacancyAlert.objects.filter(
            watch__user=self.user, created_at__gt=timezone.now() - NOTICE_MAX_AGE
        )
        notices = [
            {"id": alert.id, "text": format_headline(alert), "placeId": alert.watch.campground_id}
            for alert in alerts.select_related("watch__campground__place").order_by("id")
        ]
        return Response(serializers.NoticeSerializer(notices, many=True).data)


@csrf_exempt  # The random id in the URL is the credential, and mail clients post without a cookie.
@require_http_methods(["GET", "POST"])
def stop_watch(request: HttpRequest, watch_id: UUID) -> HttpResponse:
    """GET only asks, because mail scanners open every link."""
    watch = Watch.objects.select_related("campground__place").filter(id=watch_id).first()
    if watch and request.method == "POST":
        with transaction.atomic():
            # The lock keeps a poll from adding an alert that the deletion would not cascade to.
            lock_account(watch.user_id)
            for locked_watch in Watch.objects.select_for_update().filter(id=watch_id):
                locked_watch.delete()
        watch = None
    return render_link_page(request, "watches/stop_page.html", {"watch": watch})

"""Moderation. Reviews with open reports come first."""

import base64

from django.contrib import admin
from django.db import transaction
from django.db.models import Count, Q, QuerySet
from django.http import HttpRequest
from django.utils.html import format_html_join

from reviews.models import Review, ReviewBlock
from sync.models import log_changes


@admin.register(Review)
class ReviewAdmin(admin.ModelAdmin[Review]):
    list_display = ["text", "place", "rating", "list_open_reports", "render_photos", "is_hidden"]
    list_filter = ["is_hidden", "rating"]
    search_fields = ["text", "place__name"]
    fields = readonly_fields = ("place", "user", "rating", "text", "render_photos", "is_hidden")
    actions = ["hide_reviews", "approve_reviews"]

    def get_queryset(self, request: HttpRequest) -> QuerySet[Review]:
        return (
            Review.objects.alias(
                open_report_count=Count("reports", filter=Q(reports__is_resolved=False))
            )
            .select_related("place")
            .defer("place__geometry")
            .prefetch_related("reports", "photos")
            .order_by("-open_report_count", "-created_at")
        )

    def has_add_permission(self, request: HttpRequest) -> bool:
        return False

    def has_delete_permission(self, request: HttpRequest, obj: Review | None = None) -> bool:
        return False

    @admin.display(description="Open reports")
    def list_open_reports(self, review: Review) -> str:
        return ", ".join(report.reason for report in review.reports.all() if not report.is_resolved)

    @admin.display(description="Photos")
    def render_photos(self, review: Review) -> str:
        # The thumbnails are inlined, because the API serves a hidden review's to its author only.
        encoded_thumbnails = []
        for photo in review.photos.all():
            with photo.thumbnail.open() as file:
                encoded_thumbnails.append([base64.b64encode(file.read()).decode()])
        template = '<img src="data:image/jpeg;base64,{}" height="120" alt="Review photo">'
        return format_html_join(" ", template, encoded_thumbnails)

    @admin.action(description="Hide, and close reports", permissions=["change"])
    def hide_reviews(self, request: HttpRequest, reviews: QuerySet[Review]) -> None:
        for review in reviews:
            moderate_review(review, is_hidden=True)

    @admin.action(description="Show, and close reports", permissions=["change"])
    def approve_reviews(self, request: HttpRequest, reviews: QuerySet[Review]) -> None:
        for review in reviews:
            moderate_review(review, is_hidden=False)


@transaction.atomic
def moderate_review(review: Review, *, is_hidden: bool) -> None:
    log_changes(review.user_id, Review.record_kind, [review.record_id])
    Review.objects.filter(id=review.id).update(is_hidden=is_hidden)
    review.reports.update(is_resolved=True)
    ReviewBlock.objects.filter(user=review.user, place=review.place).delete()
    if is_hidden:
        ReviewBlock.objects.create(user=review.user, place=review.place)

from django.db.models import Count, QuerySet
from drf_spectacular.utils import extend_schema
from rest_framework.permissions import AllowAny
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.views import APIView

from accounts.schema import describe_errors
from common.serializers import validate_input
from common.views import PublicAPIView
from photos.models import Photo
from reviews.models import RATINGS, Review
from reviews.serializers import PageNumberSerializer, ReviewPageSerializer, ReviewSummarySerializer

PAGE_SIZE = 20
GALLERY_SIZE = 60


def filter_visible_reviews(place_id: str) -> QuerySet[Review]:
    return Review.objects.filter(place_id=place_id, is_hidden=False)


class ReviewListView(APIView):
    permission_classes = [AllowAny]

    @extend_schema(
        operation_id="listReviews",
        parameters=[PageNumberSerializer],
        responses={200: ReviewPageSerializer, **describe_errors(400, 401, 404)},
    )
    def get(self, request: Request, place_id: str) -> Response:
        """Return other users' reviews, newest first. The caller's own arrives by sync."""
        page_number = validate_input(PageNumberSerializer, request.query_params)["page"]
        reviews = filter_visible_reviews(place_id).order_by("-created_at", "id")
        if request.user.is_authenticated:
            reviews = reviews.exclude(user=request.user)
        reviews = reviews.select_related("user__profile").prefetch_related("photos")
        start_index = (page_number - 1) * PAGE_SIZE
        rows = list(reviews[start_index : start_index + PAGE_SIZE + 1])
        next_page = page_number + 1 if len(rows) > PAGE_SIZE else None
        page = {"results": rows[:PAGE_SIZE], "nextPage": next_page}
        return Response(ReviewPageSerializer(page).data)


class ReviewSummaryView(PublicAPIView):
    @extend_schema(
        operation_id="getReviewSummary",
        responses={200: ReviewSummarySerializer, **describe_errors(404)},
    )
    def get(self, request: Request, place_id: str) -> Response:
        """Return the distribution of a place's ratings, and its gallery."""
        reviews = filter_visible_reviews(place_id)
        counts = dict(reviews.values_list("rating").annotate(Count("id")))
        photos = Photo.objects.filter(review__in=reviews).select_related("review__user__profile")
        summary = {
            "countsByRating": [counts.get(rating, 0) for rating in RATINGS],
            "photos": photos.order_by("-created_at")[:GALLERY_SIZE],
        }
        return Response(ReviewSummarySerializer(summary).data)

from django.urls import path

from reviews.views import ReviewListView, ReviewSummaryView

urlpatterns = [
    path("places/<slug:place_id>/review-summary/", ReviewSummaryView.as_view()),
    path("places/<slug:place_id>/reviews/", ReviewListView.as_view()),
]

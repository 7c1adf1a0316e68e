from django.urls import path

from search.views import MatchCountView, SearchView

urlpatterns = [
    path("places/", SearchView.as_view()),
    path("place-count/", MatchCountView.as_view()),
]

import pytest

from accounts.models import User
from accounts.tests.fixtures import AccountClient
from places.tests.factories import PlaceFactory
from reviews.models import Review

LIST_PATH = "/api/v1/places/ridge/reviews/"
SUMMARY_PATH = "/api/v1/places/ridge/review-summary/"
ADMIN_PATH = "/admin/reviews/review/"


def post_review(client, rating=4, text="Steep"):
    response = client.create_record("reviews/ridge", rating=rating, text=text)
    client.upload_photo(reviewId="ridge")
    return response


@pytest.fixture(autouse=True)
def review(owner):
    PlaceFactory(id="ridge")
    post_review(owner)
    return Review.objects.get()


@pytest.fixture
def moderator(client):
    client.force_login(User.objects.create(email="m@example.com", is_staff=True, is_superuser=True))
    return client


def test_second_review_of_place_replaces_first(owner):
    post_review(owner, text="Changed")

    assert Review.objects.get().text == "Changed"


@pytest.mark.parametrize(
    ("fields", "expected_status"),
    [
        ({"rating": 0}, 400),
        ({"rating": 6}, 400),
        ({"text": "x" * 2000}, 200),
        ({"text": "x" * 2001}, 400),
    ],
)
def test_validates_rating_and_length(owner, fields, expected_status):
    assert owner.update_record("reviews/ridge", **fields).status_code == expected_status


def test_lists_review_under_display_name(owner, api_client):
    owner.update_record("profiles/me", displayName="Robin")

    assert api_client.get(LIST_PATH).json()["results"][0]["authorName"] == "Robin"


@pytest.mark.parametrize("path", [LIST_PATH, SUMMARY_PATH])
def test_never_shows_email_address(api_client, path):
    body = api_client.get(path).text

    assert "Tarnway hiker" in body
    assert "owner" not in body


def test_list_omits_own_review(owner):
    assert owner.get(LIST_PATH).json()["results"] == []


def test_list_pages_newest_first(other_user, api_client, monkeypatch):
    monkeypatch.setattr("reviews.views.PAGE_SIZE", 1)
    post_review(other_user, text="Newer")

    pages = [api_client.get(LIST_PATH, {"page": number}).json() for number in (1, 2)]

    assert [(page["results"][0]["text"], page["nextPage"]) for page in pages] == [
        ("Newer", 2),
        ("Steep", None),
    ]


def test_summary_counts_ratings(other_user, api_client):
    post_review(other_user, rating=1)

    assert api_client.get(SUMMARY_PATH).json()["countsByRating"] == [1, 0, 0, 1, 0]


@pytest.mark.parametrize("path", [LIST_PATH, SUMMARY_PATH])
def test_takes_2_queries_for_many_reviews(api_client, django_assert_num_queries, path):
    for index in range(4):
        post_review(AccountClient(f"{index}@example.com"))

    with django_assert_num_queries(2):
        api_client.get(path)


def test_admin_lists_report(review, other_user, moderator):
    other_user.create_record(f"review-reports/{review.id}", reason="dangerous")

    assert "dangerous" in moderator.get(ADMIN_PATH).text


def test_admin_shows_photos_of_review(review, moderator):
    assert "data:image/jpeg" in moderator.get(f"{ADMIN_PATH}{review.id}/change/").text


def test_hidden_review_is_visible_to_author_only(review, owner, moderator, api_client):
    moderator.post(ADMIN_PATH, {"action": "hide_reviews", "_selected_action": review.id})

    assert api_client.get(LIST_PATH).json()["results"] == []
    assert owner.pull_records("review")["ridge"]["isHidden"]


def test_hidden_review_stays_hidden_when_deleted_and_reposted(review, owner, moderator):
    moderator.post(ADMIN_PATH, {"action": "hide_reviews", "_selected_action": review.id})
    review.delete()

    post_review(owner)

    assert Review.objects.get().is_hidden

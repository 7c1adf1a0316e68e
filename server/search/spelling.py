"""Spelling correction against the catalogue's own vocabulary."""

from django.db.models import Func, IntegerField, Value

from search.models import SearchWord

MIN_CORRECTABLE_LENGTH = 4
MAX_EDIT_DISTANCE = 2
# Each edit makes a candidate this many times less likely.
EDIT_PENALTY = 50


def correct_token(token: str) -> str:
    """Return the likeliest known word for `token`, or `token` if it is a known prefix."""
    if len(token) < MIN_CORRECTABLE_LENGTH or not token.isalpha():
        return token
    if SearchWord.objects.filter(word__startswith=token).exists():
        return token
    edit_distance = Func(
        "word",
        Value(token),
        Value(MAX_EDIT_DISTANCE),
        function="levenshtein_less_equal",
        output_field=IntegerField(),
    )
    candidates = (
        SearchWord.objects.filter(word__startswith=token[0])
        .annotate(edit_distance=edit_distance)
        .filter(edit_distance__lte=MAX_EDIT_DISTANCE)
        .order_by("word")
    )
    score_by_word = {}
    for candidate in candidates:
        # Levenshtein distance counts a transposition as 2 edits, but it is one typing error.
        is_transposition = sorted(candidate.word) == sorted(token)
        edit_count = 1 if is_transposition else candidate.edit_distance
        score_by_word[candidate.word] = candidate.place_count / EDIT_PENALTY**edit_count
    return max(score_by_word, key=lambda word: score_by_word[word], default=token)

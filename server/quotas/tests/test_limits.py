from datetime import timedelta

from django.utils import timezone

from quotas.limits import consume_quota, is_backing_off, start_backoff

MINUTE = timedelta(minutes=1)


def test_refuses_use_past_limit(db):
    assert [consume_quota("key", 2, MINUTE) for _ in range(3)] == [True, True, False]


def test_allows_use_in_next_window(db, time_machine):
    consume_quota("key", 1, MINUTE)

    time_machine.move_to(timezone.now() + MINUTE)

    assert consume_quota("key", 1, MINUTE)


def test_backoff_ends_after_its_duration(db, time_machine):
    start_backoff("key", MINUTE)
    assert is_backing_off("key")

    time_machine.move_to(timezone.now() + MINUTE)

    assert not is_backing_off("key")

"""Copies messenger feeds into check-ins, within the vendors' rate limits."""

import logging
from datetime import timedelta
from time import sleep

from django.contrib.gis.geos import Point
from django.db import transaction
from django.db.models import F, Max, Q, QuerySet
from django.db.models.functions import Greatest
from django.utils import timezone
from django.utils.crypto import salted_hmac
from django.utils.text import Truncator

from common.geometry import WGS84_SRID
from common.http import UpstreamError
from live_shares.messengers import inreach, spot
from live_shares.messengers.messages import FeedMessage
from live_shares.models import (
    MAX_MESSAGE_LENGTH,
    CheckIn,
    CheckInKind,
    CheckInSource,
    LiveShare,
    MessengerKind,
    MessengerStatus,
)
from quotas.limits import consume_quota, is_backing_off, start_backoff
from sync.models import lock_account, log_changes

# SPOT allows a call per feed every 150 s, with 2 s between feeds. Garmin allows 2,000 an hour.
FEED_INTERVAL = timedelta(seconds=150)
REQUEST_INTERVAL = timedelta(seconds=2)
BACKOFF_DURATION = timedelta(minutes=10)
# A device uploads stored points when it sees the sky again, so ranges overlap by this much.
LATE_MESSAGE_WINDOW = timedelta(hours=24)
MAX_FEEDS_PER_RUN = 30

logger = logging.getLogger(__name__)


def filter_linked_shares(kind: str) -> QuerySet[LiveShare]:
    return LiveShare.objects.filter(
        stopped_at=None, messenger_kind=kind, messenger_feed_id__isnull=False
    )


def poll_due_feeds(kind: str) -> None:
    due_shares = (
        filter_linked_shares(kind)
        .exclude(messenger_polled_at__gt=timezone.now() - FEED_INTERVAL)
        .order_by(F("messenger_polled_at").asc(nulls_first=True))
    )
    feed_ids = due_shares.values_list("messenger_feed_id", flat=True)[:MAX_FEEDS_PER_RUN]
    for feed_id in dict.fromkeys(feed_ids):
        while not consume_quota(f"messenger:{kind}", 1, REQUEST_INTERVAL):
            sleep(0.2)
        if consume_quota(f"messenger:{kind}:{feed_id}", 1, FEED_INTERVAL):
            poll_feed(kind, str(feed_id))


def poll_feed(kind: str, feed_id: str) -> None:
    is_from_messenger = Q(check_ins__source=CheckInSource.MESSENGER)
    last_message_time = Max("check_ins__created_at", filter=is_from_messenger)
    shares = (
        filter_linked_shares(kind)
        .filter(messenger_feed_id=feed_id)
        .annotate(since=Greatest("created_at", last_message_time - LATE_MESSAGE_WINDOW))
    )
    if not shares:
        return
    fetch_messages = spot.fetch_messages if kind == MessengerKind.SPOT else inreach.fetch_messages
    messages: list[FeedMessage] = []
    status = MessengerStatus.CHECK_FAILED
    try:
        if not is_backing_off(kind):
            messages = fetch_messages(feed_id, min(share.since for share in shares))
            status = MessengerStatus.RECEIVING if messages else MessengerStatus.NO_MESSAGES
    except UpstreamError as error:
        logger.warning("polling a %s feed failed: %s", kind, error)
        if error.status_code in (401, 404):
            status = MessengerStatus.INACCESSIBLE
        elif error.status_code == 429:
            start_backoff(kind, BACKOFF_DURATION)
    for share in shares:
        store_poll_result(share, messages, status)


@transaction.atomic
def store_poll_result(
    share: LiveShare, messages: list[FeedMessage], status: MessengerStatus
) -> None:
    lock_account(share.user_id)
    # The share may have been stopped during the request.
    active_share = LiveShare.objects.filter(id=share.id, stopped_at=None)
    if not active_share.update(messenger_status=status, messenger_polled_at=timezone.now()):
        return
    if status != share.messenger_status:
        log_changes(share.user_id, LiveShare.record_kind, [share.record_id])

    messages_by_record_id = {
        derive_record_id(share, message): message
        for message in messages
        if message.sent_at >= share.created_at
    }
    stored_ids = set(share.check_ins.values_list("record_id", flat=True))
    check_ins = CheckIn.objects.bulk_create(
        build_check_in(share, record_id, message)
        for record_id, message in messages_by_record_id.items()
        if record_id not in stored_ids
    )
    # Track points stay on the server: there are many, and the app does not show them.
    synced_ids = [item.record_id for item in check_ins if item.kind != CheckInKind.TRACK_POINT]
    synced_ids += revise_sos_ends(share, messages_by_record_id)
    log_changes(share.user_id, CheckIn.record_kind, synced_ids)


def revise_sos_ends(share: LiveShare, messages_by_record_id: dict[str, FeedMessage]) -> list[str]:
    """Withdraw each stored end that an SOS uploaded late contradicts, and return their ids."""
    messages = messages_by_record_id.values()
    sos_times = [message.sent_at for message in messages if message.kind == CheckInKind.SOS]
    if not sos_times:
        return []
    revised_ids = []
    for check_in in share.check_ins.filter(
        kind=CheckInKind.SOS_ENDED, created_at__gt=min(sos_times)
    ):
        message = messages_by_record_id.get(check_in.record_id)
        if message and message.kind != check_in.kind:
            CheckIn.objects.filter(id=check_in.id).update(kind=message.kind)
            revised_ids.append(check_in.record_id)
    return revised_ids


def derive_record_id(share: LiveShare, message: FeedMessage) -> str:
    # A feed can repeat an id for different messages, so the time is part of the identity.
    identity = f"{message.id}:{message.sent_at.timestamp()}"
    return salted_hmac("check-in", identity, secret=share.token, algorithm="sha256").hexdigest()


def build_check_in(share: LiveShare, record_id: str, message: FeedMessage) -> CheckIn:
    return CheckIn(
        user_id=share.user_id,
        record_id=record_id,
        share=share,
        source=CheckInSource.MESSENGER,
        kind=message.kind,
        message=Truncator(message.text).chars(MAX_MESSAGE_LENGTH),
        point=Point(message.position, srid=WGS84_SRID) if message.position else None,
        located_at=message.sent_at if message.position else None,
        created_at=message.sent_at,
    )

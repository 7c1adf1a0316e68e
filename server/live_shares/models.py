import secrets

from django.conf import settings
from django.contrib.gis.db import models
from django.urls import reverse

from places.models import Place
from sync.models import SyncedModel

TOKEN_BYTES = 16
MAX_MESSAGE_LENGTH = 140


def generate_token() -> str:
    # Hexadecimal, because some messaging apps end a link at "-" or "_".
    return secrets.token_hex(TOKEN_BYTES)


class MessengerKind(models.TextChoices):
    INREACH = "inreach"
    SPOT = "spot"


class MessengerStatus(models.TextChoices):
    UNCHECKED = "unchecked"
    RECEIVING = "receiving"
    NO_MESSAGES = "no_messages"
    INACCESSIBLE = "inaccessible"
    CHECK_FAILED = "check_failed"


class CheckInSource(models.TextChoices):
    PHONE = "phone"
    MESSENGER = "messenger"


class CheckInKind(models.TextChoices):
    CHECK_IN = "check_in", "Checked in"
    TRACK_POINT = "track_point", "Position update"
    SOS = "sos", "SOS"
    SOS_ENDED = "sos_ended", "No longer in SOS mode"
    HELP = "help", "Asked for help"
    HELP_CANCELED = "help_canceled", "Canceled the help request"


class LiveShare(SyncedModel):
    """`created_at` is the start of the share."""

    record_kind = "liveShare"

    token = models.CharField(unique=True, default=generate_token, editable=False)
    title = models.CharField(max_length=200)
    place = models.ForeignKey(Place, models.PROTECT, null=True, related_name="+")
    planned_route = models.GeometryField(
        null=True, spatial_index=False, help_text="When empty, the route is that of `place`."
    )
    route_length_m = models.FloatField(
        null=True, help_text="The length of `planned_route` before the phone simplified it."
    )
    expected_return = models.DateTimeField()
    stopped_at = models.DateTimeField(null=True)
    messenger_kind = models.CharField(choices=MessengerKind.choices, null=True)
    messenger_feed_id = models.CharField(null=True)
    messenger_status = models.CharField(
        choices=MessengerStatus.choices, default=MessengerStatus.UNCHECKED
    )
    messenger_polled_at = models.DateTimeField(null=True)

    class Meta(SyncedModel.Meta):
        verbose_name_plural = "shared hikes"

    def get_url(self) -> str:
        return settings.PUBLIC_URL + reverse("follow", args=[self.token])


class CheckIn(SyncedModel):
    """`created_at` is when the hiker sent it, however much later it arrived."""

    record_kind = "checkIn"

    share = models.ForeignKey(LiveShare, models.CASCADE, related_name="check_ins")
    source = models.CharField(choices=CheckInSource.choices, default=CheckInSource.PHONE)
    kind = models.CharField(choices=CheckInKind.choices, default=CheckInKind.CHECK_IN)
    message = models.CharField(blank=True)
    point = models.PointField(null=True, spatial_index=False)
    accuracy_m = models.FloatField(null=True)
    located_at = models.DateTimeField(null=True, help_text="When `point` was measured.")

    class Meta(SyncedModel.Meta):
        verbose_name_plural = "check-ins"

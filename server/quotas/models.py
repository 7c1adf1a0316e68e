from django.db import models


class QuotaWindow(models.Model):
    """The uses of one quota in its current window."""

    key_hash = models.CharField(primary_key=True)
    use_count = models.PositiveIntegerField()
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.key_hash

import uuid

from django.contrib.auth.base_user import AbstractBaseUser, BaseUserManager
from django.contrib.auth.models import PermissionsMixin
from django.db import models

from sync.models import SyncedModel

PROFILE_RECORD_ID = "me"


class UserManager(BaseUserManager["User"]):
    def create_superuser(self, email: str, password: str) -> "User":
        user = self.model(email=email.lower(), is_staff=True, is_superuser=True)
        user.set_password(password)
        user.save()
        return user


class User(AbstractBaseUser, PermissionsMixin):
    """An account. Only staff have a password, which they use for the admin site."""

    id = models.UUIDField(primary_key=True, default=uuid.uuid4, editable=False)
    email = models.EmailField(unique=True)
    is_staff = models.BooleanField(default=False)
    created_at = models.DateTimeField(auto_now_add=True)

    objects = UserManager()

    USERNAME_FIELD = "email"

    def get_display_name(self) -> str:
        """Return the public name, which is empty until the user sets one."""
        return self.profile.display_name if hasattr(self, "profile") else ""


class Units(models.TextChoices):
    METRIC = "metric"
    IMPERIAL = "imperial"


class Profile(SyncedModel):
    """The part of an account that its user edits. The first sign-in creates it."""

    record_kind = "profile"

    user = models.OneToOneField(User, models.CASCADE, related_name="profile")
    display_name = models.CharField(max_length=40, blank=True)
    units = models.CharField(choices=Units.choices, default=Units.IMPERIAL)


class SignInCode(models.Model):
    """The latest code sent to an address."""

    email = models.EmailField(primary_key=True)
    code_hash = models.CharField()
    wrong_guess_count = models.PositiveSmallIntegerField(default=0)
    expires_at = models.DateTimeField()

    def __str__(self) -> str:
        return self.email

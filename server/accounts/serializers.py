import re
from typing import Any

from rest_framework import serializers

from accounts.models import Profile, Units
from accounts.sign_in import CODE_LENGTH

# Quoting, encoded words and Unicode case folding can make two spellings reach one mailbox.
PLAIN_ADDRESS_PATTERN = re.compile(r"[\w.+'&=-]+@[\w-]+(\.[\w-]+)+", re.ASCII)


class CodeDeliverySerializer(serializers.Serializer[Any]):
    email = serializers.EmailField(max_length=254)

    def validate_email(self, email: str) -> str:
        if not PLAIN_ADDRESS_PATTERN.fullmatch(email):
            raise serializers.ValidationError("Enter a valid email address.")
        return email.lower()


class SignInSerializer(CodeDeliverySerializer):
    code = serializers.RegexField(rf"^[0-9]{{{CODE_LENGTH}}}$")
    units = serializers.ChoiceField(
        Units.choices, default=Units.IMPERIAL, help_text="The units of a new account."
    )


class SessionSerializer(serializers.Serializer[Any]):
    token = serializers.CharField()
    userId = serializers.UUIDField(source="user.id")
    email = serializers.CharField(source="user.email")


class ProfileSerializer(serializers.ModelSerializer[Profile]):
    displayName = serializers.CharField(source="display_name", max_length=40, allow_blank=True)
    units = serializers.ChoiceField(Units.choices)

    class Meta:
        model = Profile
        fields = ["displayName", "units"]

    def validate_displayName(self, display_name: str) -> str:
        if "@" in display_name:
            raise serializers.ValidationError("Your name is public, so it can’t contain an @.")
        return display_name

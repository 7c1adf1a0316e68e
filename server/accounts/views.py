import logging
from typing import cast

from django.db import transaction
from drf_spectacular.utils import extend_schema
from knox.models import AuthToken
from rest_framework.exceptions import Throttled, ValidationError
from rest_framework.request import Request
from rest_framework.response import Response
from rest_framework.throttling import BaseThrottle
from rest_framework.views import APIView

from accounts import sign_in
from accounts.emails import is_recipient_rejected
from accounts.models import PROFILE_RECORD_ID, Profile, User
from accounts.schema import describe_errors
from accounts.serializers import CodeDeliverySerializer, SessionSerializer, SignInSerializer
from common.serializers import validate_input
from common.views import PublicAPIView
from sync.models import lock_account

logger = logging.getLogger(__name__)


class PrivateAPIView(APIView):
    """An endpoint for signed-in users, which the default permission class enforces."""

    @property
    def user(self) -> User:
        return cast(User, self.request.user)

    @property
    def default_response_headers(self) -> dict[str, str]:
        return {**super().default_response_headers, "Cache-Control": "no-store"}


def get_ip_address(request: Request) -> str:
    return BaseThrottle().get_ident(request) or ""


class SignInCodeView(PublicAPIView):
    @extend_schema(
        operation_id="sendSignInCode",
        request=CodeDeliverySerializer,
        responses={204: None, **describe_errors(400, 429, 503)},
    )
    def post(self, request: Request) -> Response:
        """Email a one-time code."""
        email = validate_input(CodeDeliverySerializer, request.data)["email"]
        if not sign_in.consume_code_quota(email, get_ip_address(request)):
            raise Throttled(detail="Too many codes were requested. Try again later.")
        try:
            sign_in.send_code(email)
        except OSError as error:
            if is_recipient_rejected(error):
                raise ValidationError({"email": "We can’t send email to that address."}) from error
            logger.error("sending a sign-in code failed: %s", type(error).__name__)
            return Response({"detail": "We couldn’t send the email."}, status=503)
        return Response(status=204)


class SessionListView(PublicAPIView):
    @extend_schema(
        operation_id="createSession",
        request=SignInSerializer,
        responses={201: SessionSerializer, **describe_errors(400, 429)},
    )
    def post(self, request: Request) -> Response:
        """Exchange a code for a bearer token. The first sign-in creates the account."""
        fields = validate_input(SignInSerializer, request.data)
        if not sign_in.consume_guess_quota(get_ip_address(request)):
            raise Throttled(detail="Too many attempts. Try again later.")
        if not sign_in.redeem_code(fields["email"], fields["code"]):
            raise ValidationError("That code is wrong or has expired. Check it, or send a new one.")
        user, _ = User.objects.get_or_create(email=fields["email"])
        Profile.objects.get_or_create(
            user=user, record_id=PROFILE_RECORD_ID, defaults={"units": fields["units"]}
        )
        _, token = AuthToken.objects.create(user)
        return Response(SessionSerializer({"token": token, "user": user}).data, status=201)


class CurrentSessionView(PrivateAPIView):
    @extend_schema(operation_id="deleteSession", responses={204: None, **describe_errors(401)})
    def delete(self, request: Request) -> Response:
        """Revoke the request's token."""
        cast(AuthToken, request.auth).delete()
        return Response(status=204)


class AccountView(PrivateAPIView):
    @extend_schema(operation_id="deleteAccount", responses={204: None, **describe_errors(401)})
    @transaction.atomic
    def delete(self, request: Request) -> Response:
        """Delete the account with all of its records and files."""
        lock_account(self.user.id)
        self.user.delete()
        return Response(status=204)
